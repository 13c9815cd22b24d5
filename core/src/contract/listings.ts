import * as z from 'zod';
import {
  LISTING_STATES,
  listingProblems,
  MAX_TICKETS_PER_LISTING,
  OFFER_STATES,
  SPLITS,
  TICKET_TYPES,
} from '../listing-rules';
import type { Endpoint } from './endpoint';
import { eventSummary } from './events';
import {
  byId,
  dayInput,
  id,
  instant,
  marketplaceId,
  money,
  moneyInput,
  optionalText,
  pageOf,
  pageQuery,
  requiredText,
  wholeNumber,
} from './fields';

export const seatNumber = wholeNumber(0, 999_999);

const listing = z.object({
  id,
  accountId: id,
  eventId: id,
  event: eventSummary,
  section: z.string(),
  row: z.string(),
  priceLevel: z.string().nullable(),
  /** Both are null for general admission. */
  seatFrom: z.int().nullable(),
  seatTo: z.int().nullable(),
  quantityTotal: z.int(),
  quantityAvailable: z.int(),
  split: z.enum(SPLITS),
  ticketType: z.enum(TICKET_TYPES),
  costEach: money,
  price: money,
  floor: money,
  ceiling: money.nullable(),
  notes: z.string().nullable(),
  pricingRuleId: id.nullable(),
  paused: z.boolean(),
  state: z.enum(LISTING_STATES),
  targets: z.array(marketplaceId),
  liveOn: z.array(marketplaceId),
  /** The marketplaces whose last push failed. */
  failingOn: z.array(marketplaceId),
  version: z.int(),
  updatedAt: instant,
});
export type Listing = z.infer<typeof listing>;

const marketplaceListing = z.object({
  id,
  listingId: id,
  marketplace: marketplaceId,
  simulated: z.boolean(),
  externalId: z.string().nullable(),
  state: z.enum(OFFER_STATES),
  pushedPrice: money.nullable(),
  pushedQuantity: z.int(),
  error: z.string().nullable(),
  /** "Still offering 4 on viagogo; you hold 2", from the first cut or delist that failed. */
  warning: z.string().nullable(),
});
export type MarketplaceListing = z.infer<typeof marketplaceListing>;

const priceChange = z.object({ id, listingId: id, oldPrice: money, newPrice: money, reason: z.string(), at: instant });
export type PriceChange = z.infer<typeof priceChange>;

const listingDetail = listing.extend({
  freeSeats: z.array(z.int()),
  marketplaces: z.array(marketplaceListing),
  /** The latest 200, oldest first. */
  priceChanges: z.array(priceChange),
});
export type ListingDetail = z.infer<typeof listingDetail>;

const listingFields = z.object({
  eventId: z.guid('Choose an event.').toLowerCase(),
  section: requiredText(60, 'Enter the section.'),
  row: optionalText(20).optional(),
  priceLevel: optionalText(60).nullish(),
  seatFrom: seatNumber.nullish(),
  seatTo: seatNumber.nullish(),
  quantityTotal: wholeNumber(1, MAX_TICKETS_PER_LISTING),
  split: z.enum(SPLITS, 'Choose any, pairs or all.'),
  ticketType: z.enum(TICKET_TYPES, 'Choose mobile, barcode or physical.'),
  costEach: moneyInput,
  price: moneyInput,
  floor: moneyInput,
  ceiling: moneyInput.nullish(),
  notes: optionalText(2000).nullish(),
  targets: z
    .array(marketplaceId, 'Choose the marketplaces.')
    .max(50)
    .transform((targets) => [...new Set(targets)]),
  pricingRuleId: id.nullish(),
});

export const listingInput = listingFields
  .extend({
    /** Chosen by the app, so that edits queued offline can name a listing that the server has not seen. */
    id: id.optional(),
  })
  .superRefine((terms, context) => {
    for (const [field, message] of Object.entries(listingProblems(terms))) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

const listingEdit = listingFields
  .extend({ paused: z.boolean('Use true or false.') })
  .partial()
  .extend({ version: wholeNumber(0, 2_000_000_000) });

export const listingEndpoints = {
  listListings: {
    method: 'GET',
    path: '/listings',
    summary: 'Listings, soonest event first; `from` and `to` are days at the venue',
    access: 'member',
    query: pageQuery.extend({
      eventId: id.optional(),
      state: z.enum(LISTING_STATES).optional(),
      from: dayInput.optional(),
      to: dayInput.optional(),
      q: optionalText(200).optional(),
    }),
    answer: pageOf(listing),
  },
  readListing: {
    method: 'GET',
    path: '/listings/:id',
    summary: 'One listing, with its marketplaces and price history',
    access: 'member',
    params: byId,
    answer: listingDetail,
  },
  createListing: {
    method: 'POST',
    path: '/listings',
    summary: 'Adds a listing and queues its publishing',
    access: 'member',
    body: listingInput,
    answer: listingDetail,
    changes: ['listings'],
  },
  editListing: {
    method: 'PATCH',
    path: '/listings/:id',
    summary: 'Changes the fields given; a stale `version` gets 409 with the server’s copy',
    access: 'member',
    params: byId,
    body: listingEdit,
    answer: listingDetail,
    changes: ['listings', 'rules'],
  },
  deleteListing: {
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Deletes a listing that has no open orders, and delists it everywhere',
    access: 'member',
    params: byId,
    body: listingEdit.pick({ version: true }).partial().nullish(),
    answer: listingDetail,
    changes: ['listings', 'barcodes', 'rules'],
  },
  retryListing: {
    method: 'POST',
    path: '/listings/:id/retry',
    summary: 'Pushes again to each marketplace whose last push failed',
    access: 'member',
    params: byId,
    answer: listingDetail,
    changes: ['listings'],
  },
} as const satisfies Record<string, Endpoint>;
