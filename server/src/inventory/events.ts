import { id, instantInput, type Page, type Parsed, type TicketEvent, zoneStampAt } from '@ticket-inventory/core';
import { and, desc, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Context, Unit } from '../platform/context';
import type { Db } from '../platform/database/database';
import { type EventRow, events } from '../platform/database/schema';
import { containing, readCursor, toPage } from '../platform/http/paging';
import { conflict, found, invalid } from '../platform/http/refusals';
import { newId } from '../platform/ids';
import { eventSummary } from '../stock';

export async function createEvent(
  { tx }: Unit,
  accountId: string,
  input: Parsed<'createEvent', 'body'>,
): Promise<TicketEvent> {
  const [event] = await tx
    .insert(events)
    .values({
      ...input,
      id: input.id ?? newId(),
      accountId,
      venueCity: input.venueCity || null,
      venueTimeZone: zoneName(input.venueTimeZone, input.startsAt),
    })
    .onConflictDoNothing()
    .returning();
  if (!event) throw conflict('conflict', 'An event with this id already exists.');
  return ticketEvent(event);
}

function zoneName(typed: string, at: Date): string {
  const timeZone = typed.replace(/\s+/g, '_');
  if (!zoneStampAt(at, timeZone)) {
    throw invalid({ venueTimeZone: 'This time zone is not known. Use a name such as America/New_York.' });
  }
  const known = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  // Intl swaps some current names for old ones (Kolkata for Calcutta), so it only mends a name typed in the wrong case.
  return /^[A-Z][a-z]+\/[A-Z][a-z]/.test(timeZone) && known.toLowerCase() !== timeZone.toLowerCase() ? timeZone : known;
}

/** The cursor keeps the first page's "now", so an event that starts between two pages shows once. */
const eventCursor = z.tuple([instantInput, instantInput, id]);

/** Coming events, soonest first, and then past ones, latest first. */
export async function listEvents(
  { db, now }: Context,
  accountId: string,
  { q, cursor, limit }: Parsed<'listEvents', 'query'>,
): Promise<Page<TicketEvent>> {
  const [asOf = now(), lastStart, lastId] = readCursor(cursor, eventCursor) ?? [];
  const key = sql`(${events.startsAt}, ${events.id})`;
  const last = lastStart && sql`(${lastStart.toISOString()}, ${lastId})`;
  const inPast = lastStart !== undefined && lastStart < asOf;
  const select = (...conditions: (SQL | undefined)[]) =>
    db
      .select()
      .from(events)
      .where(and(eq(events.accountId, accountId), q ? eventMatches(q) : undefined, ...conditions))
      .limit(limit + 1);
  const coming = inPast
    ? []
    : await select(gte(events.startsAt, asOf), last && sql`${key} > ${last}`).orderBy(events.startsAt, events.id);
  const past =
    coming.length > limit
      ? []
      : await select(inPast ? sql`${key} < ${last}` : lt(events.startsAt, asOf)).orderBy(
          desc(events.startsAt),
          desc(events.id),
        );
  const sortKey = (event: EventRow): string[] => [asOf.toISOString(), event.startsAt.toISOString(), event.id];
  return toPage([...coming, ...past], limit, sortKey, ticketEvent);
}

/** Every word is in the event's name or venue, in any order. */
export function eventMatches(search: string): SQL | undefined {
  const words = sql`(${events.name} || ' ' || ${events.venue})`;
  return and(...search.split(/\s+/).map((word) => sql`${words} ilike ${containing(word)}`));
}

export async function ownEvent(db: Db, accountId: string, eventId: string): Promise<EventRow> {
  const [event] = await db
    .select()
    .from(events)
    .where(and(eq(events.id, eventId), eq(events.accountId, accountId)));
  return found(event, 'event');
}

function ticketEvent(event: EventRow): TicketEvent {
  const { accountId, venueCity, externalIds } = event;
  return { ...eventSummary(event), accountId, venueCity, externalIds };
}
