import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Listing } from '@ticket-inventory/core';
import { emptyShelf, plainShelf } from '../storage/plain';
import { pack, unpack, type PackedRows } from './packing';

const ROOT = 'inventory:';
/** Raise this when a listing's shape changes, so that a new app never draws an old one. */
const FORMAT = 1;
/** Even with the longest notes, this many rows make an entry that Android can read back. */
const ROWS_IN_A_CHUNK = 250;

/** What is known of a copy without reading its rows. */
export interface CopyLabel {
  /** When its first row was asked for, on this device's clock. */
  takenAt: number;
  /** It holds the listings of events on this day and later. */
  from: string;
  /** The last events did not fit. */
  cutShort: boolean;
  chunks: number;
}

const prefixFor = (userId: string): string => `${ROOT}${FORMAT}:${userId}:`;

export function chunksOf(listings: readonly Listing[]): string[] {
  return Array.from({ length: Math.ceil(listings.length / ROWS_IN_A_CHUNK) }, (_, index) =>
    JSON.stringify(pack(listings.slice(index * ROWS_IN_A_CHUNK, (index + 1) * ROWS_IN_A_CHUNK))),
  );
}

/** One write replaces the label and the chunks together, so that no copy is half old and half new. */
export async function storeCopy(userId: string, label: Omit<CopyLabel, 'chunks'>, chunks: string[]): Promise<void> {
  const entries = new Map(chunks.map((text, index) => [prefixFor(userId) + index, text]));
  entries.set(`${prefixFor(userId)}label`, JSON.stringify({ ...label, chunks: chunks.length }));
  await AsyncStorage.multiSet([...entries]);
  const leftOver = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ROOT) && !entries.has(key));
  await Promise.all(leftOver.map((key) => AsyncStorage.removeItem(key)));
}

export function readCopyLabel(userId: string): Promise<CopyLabel | null> {
  return plainShelf(prefixFor(userId)).get<CopyLabel>('label');
}

export async function readCopy(userId: string): Promise<(CopyLabel & { listings: Listing[] }) | null> {
  const label = await readCopyLabel(userId);
  if (!label) return null;
  const shelf = plainShelf(prefixFor(userId));
  const chunks = await Promise.all(
    Array.from({ length: label.chunks }, (_, index) => shelf.get<PackedRows>(`${index}`)),
  );
  return { ...label, listings: chunks.flatMap((chunk) => (chunk ? unpack<Listing>(chunk) : [])) };
}

export function eraseCopy(): Promise<void> {
  return emptyShelf(plainShelf(ROOT));
}
