import type { ListingDetail, Parsed } from '@ticket-inventory/core';
import type { Unit } from '../platform/context';
import { listings } from '../platform/database/schema';
import { conflict } from '../platform/http/refusals';
import { newId } from '../platform/ids';
import { publishListings } from '../stock';
import { ownEvent } from './events';
import { checkRuleChoice, type Editor } from './guards';
import { readListing } from './read-listing';
import { layOutTickets } from './ticket-rows';

export async function createListing(
  unit: Unit,
  editor: Editor,
  input: Parsed<'createListing', 'body'>,
): Promise<ListingDetail> {
  const { tx, now } = unit;
  const { accountId } = editor;
  // A marketplace that is being connected now must either see this listing or be seen by it.
  await tx.run('select from accounts where id = $1 for key share', [accountId]);
  if (input.pricingRuleId) await checkRuleChoice(tx, editor, input.pricingRuleId);
  const event = await ownEvent(tx, accountId, input.eventId);
  const [listing] = await tx
    .insert(listings)
    .values({
      ...input,
      id: input.id ?? newId(),
      accountId,
      eventStartsAt: event.startsAt,
      row: input.row ?? '',
      priceLevel: input.priceLevel || null,
      notes: input.notes || null,
      quantityAvailable: 0,
      freeRuns: [],
      paused: false,
      deleted: false,
      state: 'draft',
      version: 1,
      createdAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!listing) throw conflict('conflict', 'A listing with this id already exists.');
  await layOutTickets(tx, listing, []);
  await publishListings(unit, { accountId, listingIds: [listing.id] });
  return readListing(tx, accountId, listing.id);
}
