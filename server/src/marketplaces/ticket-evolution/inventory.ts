import { seatsOf, type TicketType } from '@ticket-inventory/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { events, listings } from '../../platform/database/schema';
import type { Offer, OfferRef, OfferTerms, Published } from '../adapter';
import type { RemoteApi } from '../remote/api';
import { dollarNumber, remoteId } from '../remote/fields';
import { venueStart } from '../remote/venue-time';
import { findEventId, ticketGroups } from './events';
import type { Office } from './office';
import { remoteNumberOf } from './remote-number';

const FORMATS: Record<TicketType, string> = { mobile: 'TM_mobile', barcode: 'Eticket', physical: 'Physical' };

const created = z.object({ inventory: z.object({ id: remoteId }) });
const counted = z.object({ available_quantity: z.int().min(0) });

export async function publish({ api, officeId }: Office, offer: Offer): Promise<Published> {
  const eventId = await findEventId(api, offer.event);
  if (!eventId) throw api.refusal('has no one event with this name, venue and start time. Match them to its site.');
  const { section, row, ticketType, price, event } = offer;
  const ticket = {
    section,
    row: row || 'GA',
    format: FORMATS[ticketType],
    price: dollarNumber(price),
    ...stockOf(offer),
  };

  const existing = await findOurs(api, eventId, offer);
  if (existing && (await change(api, existing, ticket))) return { externalId: existing };
  // What is left under the old id is sold out, or belongs to an event that the listing has since left.
  if (offer.externalId) await remove(api, offer.externalId);
  const { day, time } = venueStart(event);
  const inventory = {
    event: { id: Number(eventId), name: event.name, occurs_at_date: day, occurs_at_time: time },
    venue: { name: event.venue },
    office: { id: officeId },
    ticket: { ...ticket, type: 'EVENT', remote_id: remoteNumberOf(offer.number) },
  };
  return { externalId: (await api.read(created, 'POST', '/inventory', { body: { inventory } })).inventory.id };
}

export async function lowerQuantity(office: Office, offer: OfferTerms): Promise<number> {
  const { api } = office;
  const { externalId, quantity } = offer;
  const theirs = externalId ? await api.find(counted, `/listings/${externalId}`) : null;
  if (theirs && theirs.available_quantity < quantity) return theirs.available_quantity;
  if (externalId && theirs && quantity > 0 && (await change(api, externalId, stockOf(offer)))) return quantity;
  // A listing whose count cannot be read must not stay on sale with the old one.
  await delist(office, offer);
  return 0;
}

export async function reprice({ api }: Office, { externalId, price }: OfferTerms): Promise<void> {
  if (externalId && (await change(api, externalId, { price: dollarNumber(price) }))) return;
  throw api.refusal('no longer has this listing. Pause and resume it to list it again.');
}

export async function delist({ api, context }: Office, offer: OfferRef): Promise<void> {
  if (offer.externalId && (await remove(api, offer.externalId))) return;
  // A publish whose answer was lost leaves a listing under an id that we never learned.
  const [listed] = await context.db
    .select({ event: events })
    .from(listings)
    .innerJoin(events, eq(events.id, listings.eventId))
    .where(eq(listings.id, offer.listingId));
  const eventId = listed && (await findEventId(api, { ...listed.event, externalId: null }));
  const unknown = eventId && (await findOurs(api, eventId, offer));
  if (unknown) await remove(api, unknown);
}

async function findOurs(
  api: RemoteApi,
  eventId: string,
  { number, externalId }: OfferRef,
): Promise<string | undefined> {
  const owned = await ticketGroups(api, eventId, { owned: true });
  return owned.find(({ id, remote_id: remote }) => id === externalId || remote === String(remoteNumberOf(number)))?.id;
}

async function change(api: RemoteApi, id: string, ticket: object): Promise<boolean> {
  return (await api.callIfThere('PATCH', `/inventory/${id}`, { body: { inventory: { ticket } } })) !== null;
}

async function remove(api: RemoteApi, id: string): Promise<boolean> {
  return (await api.callIfThere('DELETE', `/inventory/${id}`)) !== null;
}

/** Its splits are a list of quantities, so they are sent again whenever the quantity changes. */
function stockOf({ quantity, run, split }: OfferTerms): object {
  const pairs = seatsOf([[1, quantity]]).filter((count) => count % 2 === 0);
  const sizes = split === 'pairs' && pairs.length > 0 ? pairs : [quantity];
  return {
    quantity,
    ...(run && { seats: seatsOf([run]).map((seat) => ({ seat })) }),
    ...(split === 'any' ? { split_type: 'ANY' } : { split_type: 'CUSTOM', split_override: sizes }),
  };
}
