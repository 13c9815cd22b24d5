import { longestRun, runLength } from '@ticket-inventory/core';
import { inArray } from 'drizzle-orm';
import type { OfferTerms } from '../marketplaces';
import { events, type OfferRow, type PushKind } from '../platform/database/schema';
import { found } from '../platform/http/refusals';
import { isOnOffer, offeredEvent } from '../stock';
import { type DueOffer, dueOffers } from './due-offers';
import { attempt, type Lane } from './lane';
import { pollOrders } from './polls';
import { type Pushed, recordPushes } from './push-results';

type Send = (due: DueOffer, terms: OfferTerms) => Promise<Pushed>;

/** Sends one batch of a kind, with the values that the listings have now. */
export async function pushOffers(lane: Lane, kind: PushKind): Promise<boolean> {
  // A publish can raise a count, so the sales that the marketplace has made come in first.
  const behind = kind === 'publish' ? await pollOrders(lane) : undefined;
  const batch = await dueOffers(lane, kind);
  const send = await SENDERS[kind](lane, batch);
  const push = async (due: DueOffer): Promise<Pushed> => {
    if (!isOnOffer(due.listing, lane.connection.marketplace)) return delist(lane, due);
    if (kind !== 'publish' && !due.offer.listed) return { due, republish: true };
    let pushed: Pushed = { due };
    const failure = behind ?? (await attempt(lane, async () => (pushed = await send(due, termsOf(lane, due)))));
    return failure ? { due, failure } : pushed;
  };
  await recordPushes(lane, kind, await Promise.all(batch.map(push)));
  return batch.length === lane.adapter.concurrency;
}

export async function delist(lane: Lane, due: DueOffer): Promise<Pushed> {
  // A publish that is still owed may have gone out with its answer lost.
  const gone = due.offer.state === 'delisted' && due.requests.every(({ kind }) => kind !== 'publish');
  const failure = gone ? undefined : await attempt(lane, () => lane.adapter.delist(due.offer));
  return failure
    ? { due, failure }
    : { due, settlesAll: true, change: { listed: false, pushedQuantity: 0, pushedRun: null } };
}

const SENDERS: Record<PushKind, (lane: Lane, batch: readonly DueOffer[]) => Send | Promise<Send>> = {
  async publish({ adapter, connection, context }, batch) {
    const eventIds = batch.map(({ listing }) => listing.eventId);
    const rows = await context.db.select().from(events).where(inArray(events.id, eventIds));
    const offered = new Map(rows.map((event) => [event.id, offeredEvent(event, connection.marketplace)]));
    return async (due, terms) => {
      const event = found(offered.get(due.listing.eventId), 'event');
      const { externalId, externalEventId } = await adapter.publish({ ...terms, event });
      const { price: pushedPrice, quantity: pushedQuantity, run: pushedRun } = terms;
      const change = { externalId, listed: true, pushedPrice, pushedQuantity, pushedRun };
      return { due, change, settlesAll: true, ...(externalEventId !== event.externalId && { externalEventId }) };
    };
  },
  cut:
    ({ adapter }) =>
    async (due, terms) => {
      const pushedQuantity = await adapter.lowerQuantity(terms);
      return { due, change: { pushedQuantity }, republish: adapter.seatsTogether && movedRun(due.offer, terms) };
    },
  price:
    ({ adapter }) =>
    async (due, terms) => {
      await adapter.reprice(terms);
      return { due, change: { pushedPrice: terms.price } };
    },
};

function termsOf({ adapter }: Lane, { offer, listing }: DueOffer): OfferTerms {
  const { listingId, number, externalId } = offer;
  const { section, row, split, ticketType, price } = listing;
  const run = longestRun(listing.freeRuns);
  const quantity = adapter.seatsTogether && run ? runLength(run) : listing.quantityAvailable;
  return { listingId, number, externalId, section, row, split, ticketType, price, run, quantity };
}

/** The longest run is now other seats, and offering them may raise the count, which a cut never does. */
function movedRun({ pushedRun }: OfferRow, { run }: OfferTerms): boolean {
  return run !== null && pushedRun !== null && (run[0] < pushedRun[0] || run[1] > pushedRun[1]);
}
