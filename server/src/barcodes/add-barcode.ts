import { type Barcode, barcodeEnding, type Parsed, seatsOf } from '@ticket-inventory/core';
import { and, eq, ne } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import type { Db } from '../platform/database/database';
import { barcodes, type ListingRow, orders } from '../platform/database/schema';
import { conflict, found, invalid } from '../platform/http/refusals';
import { newId } from '../platform/ids';
import { lockListing } from '../stock';
import { barcodeView, findBarcode, hashOfCode, ownBarcode } from './read-barcodes';

type Reading = Parsed<'replaceBarcode', 'body'>;

export async function addBarcode(unit: Unit, accountId: string, input: Parsed<'addBarcode', 'body'>): Promise<Barcode> {
  const listing = found(await lockListing(unit.tx, accountId, input.listingId), 'listing');
  if (listing.deleted) throw conflict('wrong_state', 'This listing has been deleted, so it takes no more barcodes.');
  // Before the seat, since a ticket scanned twice is the likeliest reason for a seat to be taken.
  await refuseDuplicate(unit, accountId, input.code);
  return storeCode(unit, listing, await chooseSeat(unit.tx, listing, input.seat ?? null), input);
}

export async function replaceBarcode(unit: Unit, accountId: string, id: string, reading: Reading): Promise<Barcode> {
  const { tx } = unit;
  const { listingId } = await ownBarcode(tx, accountId, id);
  const listing = found(await lockListing(tx, accountId, listingId), 'listing');
  const { status, seat, orderId } = await ownBarcode(tx, accountId, id);
  if (status === 'retired') throw conflict('wrong_state', 'This code has already been replaced.');
  if (status === 'unused')
    throw conflict('wrong_state', 'This code has not been delivered. Remove it and add the new one.');
  if (orderId && (await tx.$count(orders, and(eq(orders.id, orderId), eq(orders.deliveryStatus, 'sending'))))) {
    throw conflict('wrong_state', 'This code is still being sent. Wait for the marketplace’s answer, then try again.');
  }
  await tx.update(barcodes).set({ status: 'retired' }).where(eq(barcodes.id, id));
  return storeCode(unit, listing, seat, reading);
}

async function chooseSeat(tx: Db, listing: ListingRow, asked: number | null): Promise<number | null> {
  const { id, seatFrom, seatTo, quantityTotal } = listing;
  const current = await tx
    .select({ seat: barcodes.seat })
    .from(barcodes)
    .where(and(eq(barcodes.listingId, id), ne(barcodes.status, 'retired')));
  const seats = seatFrom === null || seatTo === null ? [] : seatsOf([[seatFrom, seatTo]]);
  const taken = new Set(current.map(({ seat }) => seat));
  if (asked !== null && !seats.includes(asked)) {
    const range =
      seatFrom === null ? 'is general admission, with no seat numbers' : `has seats ${seatFrom} to ${seatTo}`;
    throw invalid({ seat: `This listing ${range}.` });
  }
  if (asked !== null && taken.has(asked)) {
    const message = `Seat ${asked} already has a barcode. Remove it first, or choose another seat.`;
    throw conflict('conflict', message, { fields: { seat: message } });
  }
  if (current.length >= quantityTotal) {
    throw conflict('conflict', 'Every ticket in this listing already has a barcode. Remove one to add another.');
  }
  return asked ?? seats.find((seat) => !taken.has(seat)) ?? null;
}

async function storeCode(unit: Unit, listing: ListingRow, seat: number | null, reading: Reading): Promise<Barcode> {
  const { tx, secrets } = unit;
  const { accountId } = listing;
  const { code, format } = reading;
  const [stored] = await tx
    .insert(barcodes)
    .values({
      id: newId(),
      accountId,
      listingId: listing.id,
      seat,
      sealedCode: secrets.seal(code),
      codeHash: hashOfCode(secrets, accountId, code),
      codeEnding: barcodeEnding(code),
      format: format || 'manual',
      status: 'unused',
    })
    .onConflictDoNothing({ target: [barcodes.accountId, barcodes.codeHash] })
    .returning();
  if (stored) return barcodeView(stored);
  await refuseDuplicate(unit, accountId, code);
  throw conflict('conflict', 'This code was on another listing a moment ago. Add it again.');
}

async function refuseDuplicate({ tx, secrets }: Unit, accountId: string, code: string): Promise<void> {
  const match = await findBarcode(tx, secrets, accountId, code);
  if (!match) return;
  const standing = match.barcode.status === 'unused' ? 'is already on' : 'has already been delivered for';
  const message = `Duplicate: this code ${standing} ${match.place}. It was not saved.`;
  throw conflict('duplicate_barcode', message, { fields: { code: message }, current: match.barcode });
}
