import { longestRun, runLength } from '@ticket-inventory/core';
import type { MarketplaceFailure, Offer } from '../marketplaces';
import type { OfferRow, PushKind } from '../platform/database/schema';
import { isOnOffer, offeredEvent } from '../stock';
import { type DueOffer, dueOffers } from './due-offers';
import { attempt, type Lane } from './lane';
import { pollOrders } from './polls';
import { type Pushed, recordPushes } from './push-results';

/** Sends one batch of a kind, with the values that the listings have now. */
export async function pushOffers(lane: Lane, kind: PushKind): Promise<boolean> {
  // A publish can raise a count, so the sales that the marketplace has made come in first.
  const behind = kind === 'publish' ? await pollOrders(lane) : undefined;
  const due = await dueOffers(lane, kind);
  const results = await Promise.all(
    due.map((item) =>
      isOnOffer(item.listing, lane.connection.marketplace) ? push(lane, kind, item, behind) : delist(lane, item),
    ),
  );
  await recordPushes(lane, kind, results);
  return due.length === lane.adapter.concurrency;
}

export async function delist(lane: Lane, due: DueOffer): Promise<Pushed> {
  // A publish that is still owed may have gone out with its answer lost.
  const gone = due.offer.state === 'delisted' && due.requests.every(({ kind }) => kind !== 'publish');
  const failure = gone ? undefined : await attempt(lane, () => lane.adapter.delist(due.offer));
  return failure
    ? { due, failure }
    : { due, settlesAll: true, change: { listed: false, pushedQuantity: 0, pushedRun: null } };
}

async function push(
  lane: Lane,
  kind: PushKind,
  due: DueOffer,
  behind: MarketplaceFailure | undefined,
): Promise<Pushed> {
  if (kind !== 'publish' && !due.offer.listed) return { due, republish: true };
  const { adapter } = lane;
  const offer = offerOf(lane, due);
  let pushed: Pushed = { due };
  const send = async (): Promise<void> => {
    if (kind === 'publish') {
      const { externalId, externalEventId } = await adapter.publish(offer);
      const change = {
        externalId,
        listed: true,
        pushedPrice: offer.price,
        pushedQuantity: offer.quantity,
        pushedRun: offer.run,
      };
      pushed = { due, change, externalEventId, settlesAll: true };
    } else if (kind === 'cut') {
      const pushedQuantity = await adapter.lowerQuantity(offer);
      pushed = { due, change: { pushedQuantity }, republish: adapter.seatsTogether && movedRun(due.offer, offer) };
    } else {
      await adapter.reprice(offer);
      pushed = { due, change: { pushedPrice: offer.price } };
    }
  };
  const failure = behind ?? (await attempt(lane, send));
  return failure ? { due, failure } : pushed;
}

function offerOf({ adapter, connection }: Lane, { offer, listing, event }: DueOffer): Offer {
  const { listingId, number, externalId } = offer;
  const { section, row, split, ticketType, price } = listing;
  const run = longestRun(listing.freeRuns);
  const quantity = adapter.seatsTogether && run ? runLength(run) : listing.quantityAvailable;
  return {
    listingId,
    number,
    externalId,
    event: offeredEvent(event, connection.marketplace),
    section,
    row,
    split,
    ticketType,
    price,
    run,
    quantity,
  };
}

/** The longest run is now other seats, and offering them may raise the count, which a cut never does. */
function movedRun({ pushedRun }: OfferRow, { run }: Offer): boolean {
  return run !== null && pushedRun !== null && (run[0] < pushedRun[0] || run[1] > pushedRun[1]);
}
