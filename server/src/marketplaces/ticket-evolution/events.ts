import { addHours } from 'date-fns';
import { z } from 'zod';
import type { Comparable, OfferedEvent } from '../adapter';
import type { RemoteApi } from '../remote/api';
import { bareName, decimalDollars, lenient, remoteId, remoteText } from '../remote/fields';
import { venueStart } from '../remote/venue-time';

const eventPage = z.object({
  events: z.array(
    lenient(z.object({ id: remoteId, name: z.string(), occurs_at: z.string(), venue: z.object({ name: z.string() }) })),
  ),
});

const ticketGroup = z.object({
  id: remoteId,
  remote_id: lenient(remoteId),
  section: remoteText,
  wholesale_price: lenient(decimalDollars),
});
type TicketGroup = z.infer<typeof ticketGroup>;

/** The one event at this venue and local time. Null rather than a guess, which would sell seats for another show. */
export async function findEventId(api: RemoteApi, event: OfferedEvent): Promise<string | null> {
  const { day, time } = venueStart(event);
  const dayAt = (hours: number): string => addHours(`${day}T00:00:00Z`, hours).toISOString().slice(0, 10);
  const query = { q: event.name, 'occurs_at.gte': dayAt(-24), 'occurs_at.lt': dayAt(48), per_page: 100 };
  const { events } = await api.read(eventPage, 'GET', '/events', { query });
  // `occurs_at` is the venue's wall clock, although it ends in Z.
  const there = events.filter(
    (theirs) => theirs?.occurs_at.startsWith(`${day}T${time}`) && bareName(theirs.venue.name) === bareName(event.venue),
  );
  const matches = there.length > 1 ? there.filter((one) => bareName(one?.name ?? '') === bareName(event.name)) : there;
  return matches.length === 1 ? (matches[0]?.id ?? null) : null;
}

/** The call is not paged. */
export async function ticketGroups(api: RemoteApi, eventId: string, filter: { owned?: true }): Promise<TicketGroup[]> {
  const shape = z.object({ ticket_groups: z.array(lenient(ticketGroup)) });
  const query = { event_id: eventId, type: 'event', ...filter };
  return (await api.read(shape, 'GET', '/listings', { query })).ticket_groups.filter((group) => group !== null);
}

/** Only `owned=true` has a documented meaning, so the seller's own are fetched and taken away. */
export async function comparables(api: RemoteApi, event: OfferedEvent): Promise<Comparable[]> {
  const eventId = await findEventId(api, event);
  if (!eventId) return [];
  const all = await ticketGroups(api, eventId, {});
  const own = new Set((await ticketGroups(api, eventId, { owned: true })).map(({ id }) => id));
  return all.flatMap(({ id, section, wholesale_price: price }) =>
    section && price && price > 0 && !own.has(id) ? [{ section, priceLevel: null, price }] : [],
  );
}
