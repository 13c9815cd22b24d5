import type { Page } from '@ticket-inventory/core';
import type { ZodType } from 'zod';
import { invalid } from './refusals';

/** Makes a page from a query that asked for `limit + 1` rows. The cursor is the last row's sort key. */
export function toPage<Row, Item>(
  rows: readonly Row[],
  limit: number,
  sortKey: (row: Row) => readonly (string | number)[],
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? Buffer.from(sortKey(last).join('|')).toString('base64url') : null,
  };
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** `shape` is a tuple that checks each part of the sort key, as text. */
export function readCursor<Key>(cursor: string | undefined, shape: ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  const key = shape.safeParse(Buffer.from(cursor, 'base64url').toString().split('|'));
  if (!key.success) throw invalid({ cursor: 'This cursor is not from this list. Start again from the first page.' });
  return key.data;
}

/** A LIKE pattern in which the person's text matches as typed. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
