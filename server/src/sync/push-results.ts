import { eq, sql } from 'drizzle-orm';
import { type MarketplaceFailure, nextTry } from '../marketplaces';
import type { Unit } from '../platform/context';
import { bulkInsert, bulkUpdate } from '../platform/database/bulk';
import { events, type OfferRow, offers, type PushKind, pushRequests } from '../platform/database/schema';
import { lockListings, refreshStates } from '../stock';
import type { DueOffer } from './due-offers';
import { announceTrouble } from './health';
import type { Lane } from './lane';

export interface Pushed {
  due: DueOffer;
  failure?: MarketplaceFailure;
  change?: Partial<OfferRow>;
  /** A publish or a delist leaves nothing owed, of any kind. */
  settlesAll?: boolean;
  republish?: boolean;
  /** The marketplace's id for the event, if it is news. */
  externalEventId?: string;
}

const saveOffers = bulkUpdate(offers, [
  'externalId',
  'state',
  'listed',
  'pushedPrice',
  'pushedQuantity',
  'pushedRun',
  'failures',
]);
const addRequests = bulkInsert(pushRequests, ['offerId', 'connectionId', 'kind', 'attempts', 'dueAt']);

export async function recordPushes(
  { context, connection }: Lane,
  kind: PushKind,
  results: readonly Pushed[],
): Promise<void> {
  if (results.length === 0) return;
  const updated = results.map((result) => offerAfter(result, kind));
  const restated = updated
    .filter(({ state }, index) => state !== results[index]?.due.offer.state)
    .map(({ listingId }) => listingId);
  const settled = results.flatMap(({ due, settlesAll }) =>
    due.requests.filter((request) => settlesAll || request.kind === kind),
  );
  const newlyFailed = results.find((result) => result.failure && attemptsOf(result, kind) === 0);

  await context.transact(async (unit) => {
    const { tx, now } = unit;
    if (restated.length > 0) await lockListings(tx, restated);
    await Promise.all([
      saveOffers(tx, updated),
      tx.write('delete from push_requests where id = any($1::bigint[])', [settled.map(({ id }) => id)]),
      addRequests(
        tx,
        results.flatMap((result) => stillOwed(result, kind, now)),
      ),
    ]);
    if (restated.length > 0) await refreshStates(tx, restated);
    for (const result of results) await rememberEvent(unit, result);
    if (newlyFailed?.failure)
      await announceTrouble(unit, connection, newlyFailed.failure.message, newlyFailed.due.offer.listingId);
  });
  context.hints.send(connection.accountId, ['listings']);
}

function offerAfter({ due, failure, change, settlesAll }: Pushed, kind: PushKind): OfferRow {
  const failures = settlesAll ? {} : { ...due.offer.failures, [kind]: failure?.message };
  const offer = { ...due.offer, ...change, failures };
  if (Object.values(failures).some(Boolean)) return { ...offer, state: 'error' };
  return { ...offer, state: offer.listed ? 'live' : settlesAll ? 'delisted' : 'pending' };
}

/** A newer change has made no attempts, which restarts the backoff. */
function attemptsOf({ due }: Pushed, kind: PushKind): number {
  return due.requests.reduce(
    (least, request) => (request.kind === kind ? Math.min(least, request.attempts) : least),
    Infinity,
  );
}

function stillOwed(result: Pushed, kind: PushKind, now: Date): Parameters<typeof addRequests>[1] {
  const { id: offerId, connectionId } = result.due.offer;
  if (result.failure)
    return [{ offerId, connectionId, kind, ...nextTry(result.failure, attemptsOf(result, kind), now) }];
  return result.republish ? [{ offerId, connectionId, kind: 'publish', attempts: 0, dueAt: now }] : [];
}

async function rememberEvent({ tx }: Unit, { due: { listing, offer }, externalEventId }: Pushed): Promise<void> {
  if (!externalEventId) return;
  const externalIds = sql`${events.externalIds} || ${JSON.stringify({ [offer.marketplace]: externalEventId })}::text::jsonb`;
  await tx.update(events).set({ externalIds }).where(eq(events.id, listing.eventId));
}
