import { randomInt } from 'node:crypto';
import { type Cents, centsOf, type ListingDetail, venueInstant } from '@ticket-inventory/core';
import { addDays, subDays } from 'date-fns';
import { addBarcode } from '../barcodes';
import { createEvent, createListing, editListing } from '../inventory';
import type { Unit } from '../platform/context';
import type { Actor } from '../platform/http/handlers';
import { EVENTS, type ListingKey, LISTINGS, SAMPLE_MARKETPLACES, type SampleListing } from './catalogue';

export type Stock = Record<ListingKey, ListingDetail>;

const LISTED_DAYS_AGO = 60;
const FLOOR_OVER_COST = 1.15;

export const SAMPLE_RULE = {
  name: 'A dollar under the section',
  strategy: 'undercut_amount',
  step: dollars(1),
  zone: 'section',
  intervalMin: 60,
  active: true,
} as const;

export function dollars(amount: number): Cents {
  return centsOf(amount.toFixed(2));
}

/** Adds the catalogue's events and listings, with their barcodes and price history. */
export async function stockUp(unit: Unit, owner: Actor, ruleId: string): Promise<Stock> {
  const then = { ...unit, now: subDays(unit.now, LISTED_DAYS_AGO) };
  const stock: Partial<Stock> = {};
  for (const [eventKey, { inDays, time, ...event }] of Object.entries(EVENTS)) {
    const startsAt = atVenue(addDays(unit.now, inDays), time, event.venueTimeZone);
    const { id: eventId } = await createEvent(then, owner.accountId, { ...event, startsAt });
    for (const [key, sample] of Object.entries(LISTINGS) as [ListingKey, SampleListing][]) {
      if (sample.event !== eventKey) continue;
      const listing = await createListing(then, owner, {
        ...termsOf(sample),
        eventId,
        pricingRuleId: sample.rivalPrice ? ruleId : null,
      });
      if (sample.ticketType === 'barcode') await addCodes(then, listing);
      stock[key] = await replayEdits(unit, owner, listing, sample);
    }
  }
  return stock as Stock;
}

function termsOf({ place, quantity, cost, prices, ticketType, split = 'any', standing, notes }: SampleListing) {
  const [section, row, seatFrom] = place;
  const seats = { section, row, seatFrom, seatTo: seatFrom && seatFrom + quantity - 1, quantityTotal: quantity };
  const money = {
    costEach: dollars(cost),
    price: dollars(prices[0]),
    floor: dollars(Math.round(cost * FLOOR_OVER_COST)),
  };
  return {
    ...seats,
    ...money,
    ticketType,
    split,
    notes,
    targets: standing === 'draft' ? [] : [...SAMPLE_MARKETPLACES],
  };
}

/** The last seat is left without a code, so that there is one to scan. */
async function addCodes(unit: Unit, { id, accountId, quantityTotal }: ListingDetail): Promise<void> {
  for (let added = 1; added < quantityTotal; added += 1) {
    await addBarcode(unit, accountId, { listingId: id, code: `SAMPLE${randomInt(1e11, 1e12)}`, format: 'code128' });
  }
}

async function replayEdits(
  unit: Unit,
  owner: Actor,
  listed: ListingDetail,
  { prices, standing }: SampleListing,
): Promise<ListingDetail> {
  let listing = listed;
  for (const [step, price] of [...prices.entries()].slice(1)) {
    const now = subDays(unit.now, Math.round(LISTED_DAYS_AGO * (1 - step / prices.length)));
    listing = await editListing({ ...unit, now }, owner, listing.id, {
      version: listing.version,
      price: dollars(price),
    });
  }
  return standing === 'paused'
    ? editListing(unit, owner, listing.id, { version: listing.version, paused: true })
    : listing;
}

function atVenue(day: Date, time: string, timeZone: string): Date {
  const instant = venueInstant(day.toISOString().slice(0, 10), time, timeZone);
  return instant.kind === 'exact' ? instant.at : day;
}
