import type { Split, TicketType } from '@ticket-inventory/core';
import { z } from 'zod';
import type { Offer, OfferRef, OfferTerms, Published } from '../adapter';
import type { RemoteApi } from '../remote/api';
import { bareName, dollarNumber, lenient, remoteId, remoteText } from '../remote/fields';
import { venueStart } from '../remote/venue-time';

const SPLIT_TYPES: Record<Split, string> = { any: 'Any', pairs: 'Pairs', all: 'None' };

/** Each event allows only some types, so ours takes the first of these that it does. */
const TICKET_TYPES: Record<TicketType, string[]> = {
  mobile: ['GenericMobileTransfer', 'TicketMasterMobile', 'FlashseatsAXS', 'FlashSeatsTicket', 'ETicketUrl'],
  barcode: ['BarcodeMobile', 'ETicket', 'MobileQRCode'],
  physical: ['PaperTicket', 'Paper'],
};

const constraints = z.object({
  _embedded: lenient(z.object({ ticket_types: z.array(z.object({ type: remoteText })) })),
});
const created = z.object({ id: remoteId, undeliverable: lenient(z.boolean()) });
const counted = z.object({ number_of_tickets: z.int().min(0) });

/** Creating again with the same `external_id` replaces the listing, so a repeat is safe. */
export async function publish(api: RemoteApi, offer: Offer): Promise<Published> {
  const { name, venue, venueCity } = offer.event;
  if (!venueCity) throw api.refusal('needs the venue’s city. Add it to the event.');
  const { day, time, offset } = venueStart(offer.event);
  const place = { event: { name, start_date: `${day}T${time}:00${offset}` }, venue: { name: venue, city: venueCity } };
  const body = {
    ...place,
    external_id: offer.listingId,
    ticket_type: await allowedTicketType(api, place, offer.ticketType),
    split_type: SPLIT_TYPES[offer.split],
    seating: seatingOf(offer),
    number_of_tickets: offer.quantity,
    ticket_price: priceOf(offer),
    published: true,
  };
  const { id, undeliverable } = await api.read(created, 'POST', '/sellerlistings', { body });
  if (!undeliverable) return { externalId: id };
  await delist(api, offer);
  throw api.refusal('will not sell these tickets unless they are uploaded first. List them on its site.');
}

export async function lowerQuantity(api: RemoteApi, offer: OfferTerms): Promise<number> {
  const theirs = (await api.find(counted, pathOf(offer)))?.number_of_tickets ?? 0;
  if (theirs < offer.quantity) return theirs;
  if (offer.quantity === 0) {
    await delist(api, offer);
    return 0;
  }
  // The count can be right while the seats have moved. It is left out then, in case one sells at this very moment.
  const body = { seating: seatingOf(offer), ...(theirs > offer.quantity && { number_of_tickets: offer.quantity }) };
  await api.call('PATCH', pathOf(offer), { body });
  return offer.quantity;
}

export async function reprice(api: RemoteApi, offer: OfferTerms): Promise<void> {
  const changed = await api.callIfThere('PATCH', pathOf(offer), { body: { ticket_price: priceOf(offer) } });
  if (!changed) throw api.refusal('no longer has this listing. Pause and resume it to list it again.');
}

export async function delist(api: RemoteApi, offer: OfferRef): Promise<void> {
  await api.callIfThere('DELETE', pathOf(offer));
}

async function allowedTicketType(api: RemoteApi, place: object, ticketType: TicketType): Promise<string> {
  const { _embedded } = await api.read(constraints, 'PUT', '/listingconstraints', { body: place });
  const allowed = _embedded?.ticket_types.flatMap(({ type }) => type ?? []) ?? [];
  const [chosen] = TICKET_TYPES[ticketType].flatMap((ours) =>
    allowed.filter((type) => bareName(type) === bareName(ours)),
  );
  if (!chosen) throw api.refusal(`does not take ${ticketType} tickets for this event.`);
  return chosen;
}

function pathOf({ listingId }: OfferRef): string {
  return `/externalsellerlistings/${listingId}`;
}

function seatingOf({ section, row, run }: OfferTerms): object {
  return { section, row: row || undefined, ...(run && { seat_from: String(run[0]), seat_to: String(run[1]) }) };
}

function priceOf({ price }: OfferTerms): object {
  return { amount: dollarNumber(price), currency_code: 'USD' };
}
