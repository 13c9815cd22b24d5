import { zonedDay } from '@ticket-inventory/core';
import { addHours } from 'date-fns';
import { and, between, eq, gte, lte, notInArray, type SQL } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { type EventRow, events, listings } from '../platform/database/schema';
import { venueStamp } from '../platform/zone-stamp';

const WIDEST_OFFSET_HOURS = 14;

/**
 * Keeps the listings whose event is on these days at its venue. An index narrows them to instants that could be, and the
 * few events near either end are judged here, because the database's list of time zones may differ from ours.
 */
export async function onVenueDays(db: Db, accountId: string, from?: string, to?: string): Promise<SQL | undefined> {
  const outsideNear = async (midnight: Date): Promise<SQL> => {
    const near = await db
      .select()
      .from(events)
      .where(and(eq(events.accountId, accountId), between(events.startsAt, earliest(midnight), latest(midnight))));
    const outside = near.filter((event) => (from && venueDay(event) < from) || (to && venueDay(event) > to));
    return notInArray(
      listings.eventId,
      outside.map((event) => event.id),
    );
  };
  const start = from ? new Date(from) : undefined;
  const end = to ? addHours(new Date(to), 24) : undefined;
  return and(
    start && and(gte(listings.eventStartsAt, earliest(start)), await outsideNear(start)),
    end && and(lte(listings.eventStartsAt, latest(end)), await outsideNear(end)),
  );
}

const earliest = (midnight: Date): Date => addHours(midnight, -WIDEST_OFFSET_HOURS);
const latest = (midnight: Date): Date => addHours(midnight, WIDEST_OFFSET_HOURS);

function venueDay({ startsAt, venueTimeZone }: EventRow): string {
  return zonedDay(startsAt, venueStamp(startsAt, venueTimeZone));
}
