import * as z from 'zod';
import type { Endpoint } from './endpoint';
import {
  id,
  instant,
  instantInput,
  marketplaceId,
  optionalText,
  pageOf,
  pageQuery,
  requiredText,
  zoneStamp,
} from './fields';

/** What a listing or an order shows of its event. */
export const eventSummary = z.object({
  id,
  name: z.string(),
  venue: z.string(),
  venueTimeZone: z.string(),
  startsAt: instant,
  startsAtZone: zoneStamp,
});
export type EventSummary = z.infer<typeof eventSummary>;

const ticketEvent = eventSummary.extend({
  accountId: id,
  venueCity: z.string().nullable(),
  externalIds: z.partialRecord(marketplaceId, z.string()),
});
export type TicketEvent = z.infer<typeof ticketEvent>;

export const eventInput = z.object({
  /** Chosen by the app, so that a listing made offline can name its event. */
  id: id.optional(),
  name: requiredText(200, 'Enter the event’s name.'),
  venue: requiredText(200, 'Enter the venue.'),
  venueCity: optionalText(100).nullish(),
  venueTimeZone: requiredText(64, 'Choose the venue’s time zone.'),
  startsAt: instantInput,
});

export const eventEndpoints = {
  listEvents: {
    method: 'GET',
    path: '/events',
    summary: 'Events, searched by name or venue',
    access: 'member',
    query: pageQuery.extend({ q: optionalText(200).optional() }),
    answer: pageOf(ticketEvent),
  },
  createEvent: {
    method: 'POST',
    path: '/events',
    summary: 'Adds an event',
    access: 'member',
    body: eventInput,
    answer: ticketEvent,
    changes: ['listings'],
  },
} as const satisfies Record<string, Endpoint>;
