import { type Barcode, barcodeIdentity } from '@ticket-inventory/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import type { Db } from '../platform/database/database';
import { type BarcodeRow, barcodes, events, listings } from '../platform/database/schema';
import type { Actor } from '../platform/http/handlers';
import { found } from '../platform/http/refusals';
import type { Secrets } from '../platform/secrets';

export async function listBarcodes(db: Db, accountId: string, listingId: string): Promise<Barcode[]> {
  const [listing] = await db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.id, listingId), eq(listings.accountId, accountId)));
  const rows = await db
    .select()
    .from(barcodes)
    .where(eq(barcodes.listingId, found(listing, 'listing').id))
    .orderBy(barcodes.seat, barcodes.id);
  return rows.map(barcodeView);
}

export async function findBarcode(
  db: Db,
  secrets: Secrets,
  accountId: string,
  code: string,
): Promise<{ barcode: Barcode; place: string } | null> {
  const [match] = await db
    .select({ barcode: barcodes, eventName: events.name, section: listings.section, row: listings.row })
    .from(barcodes)
    .innerJoin(listings, eq(listings.id, barcodes.listingId))
    .innerJoin(events, eq(events.id, listings.eventId))
    .where(and(eq(barcodes.accountId, accountId), eq(barcodes.codeHash, hashOfCode(secrets, accountId, code))));
  if (!match) return null;
  const { barcode, eventName, section, row } = match;
  const place = [eventName, `section ${section}`, row && `row ${row}`, barcode.seat !== null && `seat ${barcode.seat}`];
  return { barcode: barcodeView(barcode), place: place.filter(Boolean).join(', ') };
}

export async function revealBarcode(
  { tx, now, secrets }: Unit,
  { accountId, name }: Actor,
  id: string,
): Promise<Barcode & { code: string }> {
  const reveal = JSON.stringify([{ by: name, at: now }]);
  const [row] = await tx
    .update(barcodes)
    .set({ reveals: sql`${barcodes.reveals} || ${reveal}::text::jsonb` })
    .where(and(eq(barcodes.id, id), eq(barcodes.accountId, accountId)))
    .returning();
  const barcode = found(row, 'barcode');
  return { ...barcodeView(barcode), code: secrets.open(barcode.sealedCode) };
}

export async function ownBarcode(db: Db, accountId: string, id: string): Promise<BarcodeRow> {
  const [row] = await db
    .select()
    .from(barcodes)
    .where(and(eq(barcodes.id, id), eq(barcodes.accountId, accountId)));
  return found(row, 'barcode');
}

/** With the account in it, the stored hashes do not show that two sellers hold the same code. */
export function hashOfCode(secrets: Secrets, accountId: string, code: string): string {
  return secrets.hash(`${accountId} ${barcodeIdentity(code)}`);
}

export function barcodeView({
  id,
  listingId,
  seat,
  codeEnding,
  format,
  status,
  orderId,
  reveals,
}: BarcodeRow): Barcode {
  return { id, listingId, seat, codeEnding, format, status, orderId, reveals };
}
