import { isDeepStrictEqual } from 'node:util';
import { type ListingDetail, listingProblems, type Parsed } from '@ticket-inventory/core';
import { eq } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import { type ListingRow, listings, priceChanges } from '../platform/database/schema';
import { conflict, found, refuseProblems } from '../platform/http/refusals';
import { newId } from '../platform/ids';
import { lockListing, publishListings, requestPushes } from '../stock';
import { ownEvent } from './events';
import { checkRuleChoice, checkVersion, type Editor } from './guards';
import { readListing } from './read-listing';
import { checkSeatChange } from './seat-change';
import { layOutTickets } from './ticket-rows';

type Field = keyof ListingRow;

const TICKET_FIELDS: Field[] = ['eventId', 'section', 'row', 'seatFrom', 'seatTo', 'quantityTotal', 'ticketType'];
const PUBLISHED_FIELDS: Field[] = [...TICKET_FIELDS, 'split', 'targets', 'paused'];

export async function editListing(
  unit: Unit,
  editor: Editor,
  id: string,
  { version, ...edit }: Parsed<'editListing', 'body'>,
): Promise<ListingDetail> {
  const { tx, now } = unit;
  const { accountId } = editor;
  const before = found(await lockListing(tx, accountId, id), 'listing');
  const after = { ...before, ...edit };
  if (differ(before, after, ['pricingRuleId'])) await checkRuleChoice(tx, editor, after.pricingRuleId);
  if (before.deleted) throw conflict('wrong_state', 'This listing has been deleted, so it cannot be changed.');
  await checkVersion(tx, before, version);
  refuseProblems(listingProblems(after));
  const event = after.eventId === before.eventId ? before.event : await ownEvent(tx, accountId, after.eventId);

  if (differ(before, after, TICKET_FIELDS)) await layOutTickets(tx, after, await checkSeatChange(tx, before, after));
  await tx
    .update(listings)
    .set({
      ...edit,
      eventStartsAt: event.startsAt,
      priceLevel: after.priceLevel || null,
      notes: after.notes || null,
      version: version + 1,
      updatedAt: now,
    })
    .where(eq(listings.id, id));
  if (after.price !== before.price) {
    const prices = { oldPrice: before.price, newPrice: after.price };
    await tx
      .insert(priceChanges)
      .values({ id: newId(), listingId: id, ...prices, reason: `Set by ${editor.name}`, at: now });
  }
  await pushEdit(unit, before, after);
  return readListing(tx, accountId, id);
}

async function pushEdit(unit: Unit, before: ListingRow, after: ListingRow): Promise<void> {
  const scope = { accountId: before.accountId, listingIds: [before.id] };
  if (mayTakeTicketsOffSale(before, after)) await requestPushes(unit, 'cut', scope);
  if (differ(before, after, PUBLISHED_FIELDS)) await publishListings(unit, scope);
  else if (after.price !== before.price) await requestPushes(unit, 'price', scope);
}

function mayTakeTicketsOffSale(before: ListingRow, after: ListingRow): boolean {
  return (
    (after.paused && !before.paused) ||
    after.quantityTotal < before.quantityTotal ||
    differ(before, after, ['seatFrom', 'seatTo']) ||
    before.targets.some((target) => !after.targets.includes(target))
  );
}

function differ(before: ListingRow, after: ListingRow, fields: readonly Field[]): boolean {
  return fields.some((field) => !isDeepStrictEqual(before[field], after[field]));
}
