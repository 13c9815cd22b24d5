import type { Marketplace, Split, TicketType } from '@ticket-inventory/core';

// The acts, teams and venues are made up.

export const SAMPLE_MARKETPLACES = ['stubhub', 'vividseats', 'seatgeek', 'tickpick'] as const satisfies Marketplace[];
export type SampleMarketplace = (typeof SAMPLE_MARKETPLACES)[number];

const NEW_YORK = { venueCity: 'New York', venueTimeZone: 'America/New_York' };
const CHICAGO = { venueCity: 'Chicago', venueTimeZone: 'America/Chicago' };
const DENVER = { venueCity: 'Denver', venueTimeZone: 'America/Denver' };
const SEATTLE = { venueCity: 'Seattle', venueTimeZone: 'America/Los_Angeles' };

export const EVENTS = {
  hockey: { name: 'Lakeshore Pilots vs. Granite Bay', venue: 'Ironworks Arena', ...CHICAGO, inDays: 2, time: '19:00' },
  tour: { name: 'Velvet Meridian: Afterglow Tour', venue: 'Harborlight Garden', ...NEW_YORK, inDays: 9, time: '20:00' },
  musical: { name: 'The Lantern Keeper', venue: 'Marlowe Street Theatre', ...NEW_YORK, inDays: 16, time: '19:30' },
  final: { name: 'Continental Cup Final', venue: 'Summit Field', ...DENVER, inDays: 30, time: '16:30' },
  festival: { name: 'Driftwood Sound Festival', venue: 'Cedar Point Meadows', ...SEATTLE, inDays: 54, time: '12:00' },
};

export interface SampleListing {
  event: keyof typeof EVENTS;
  ticketType: TicketType;
  /** The section, then the row and first seat unless it is general admission. */
  place: [section: string, row?: string, seatFrom?: number];
  quantity: number;
  /** Dollars a ticket. The floor is a little over the cost. */
  cost: number;
  /** The prices asked over time, today's last. */
  prices: [number, ...number[]];
  /** A competitor's price in the section, which puts the listing under the pricing rule. */
  rivalPrice?: number;
  split?: Split;
  standing?: 'paused' | 'draft';
  notes?: string;
}

export const LISTINGS = {
  rinkside: {
    event: 'hockey',
    ticketType: 'mobile',
    place: ['104', 'C', 5],
    quantity: 8,
    cost: 92,
    prices: [165, 158, 149],
  },
  upperBowl: {
    event: 'hockey',
    ticketType: 'barcode',
    place: ['318', 'J', 1],
    quantity: 10,
    cost: 38,
    prices: [74, 69],
  },
  floor: {
    event: 'tour',
    ticketType: 'mobile',
    place: ['Floor B', '12', 1],
    quantity: 10,
    cost: 160,
    prices: [289, 305, 319, 298, 284],
    rivalPrice: 275,
    split: 'pairs',
  },
  club: { event: 'tour', ticketType: 'mobile', place: ['212', 'A', 9], quantity: 2, cost: 115, prices: [225] },
  terrace: {
    event: 'tour',
    ticketType: 'barcode',
    place: ['415', 'F', 11],
    quantity: 8,
    cost: 59,
    prices: [129, 122, 118],
    rivalPrice: 112,
  },
  orchestra: {
    event: 'musical',
    ticketType: 'physical',
    place: ['Orchestra', 'G', 101],
    quantity: 8,
    cost: 129,
    prices: [215],
  },
  mezzanine: {
    event: 'musical',
    ticketType: 'mobile',
    place: ['Mezzanine', 'B', 1],
    quantity: 4,
    cost: 85,
    prices: [139],
    standing: 'paused',
    notes: 'Held for a regular client until Friday.',
  },
  midfield: {
    event: 'final',
    ticketType: 'physical',
    place: ['122', '18', 7],
    quantity: 6,
    cost: 240,
    prices: [395, 420],
  },
  endZone: {
    event: 'final',
    ticketType: 'mobile',
    place: ['235', '4', 1],
    quantity: 12,
    cost: 110,
    prices: [199, 192, 205, 189],
    rivalPrice: 186,
  },
  suite: {
    event: 'final',
    ticketType: 'mobile',
    place: ['Suite 14', '1', 1],
    quantity: 4,
    cost: 520,
    prices: [850],
    split: 'all',
    standing: 'draft',
    notes: 'Choose marketplaces once the parking passes arrive.',
  },
  lawn: {
    event: 'festival',
    ticketType: 'barcode',
    place: ['General admission'],
    quantity: 12,
    cost: 79,
    prices: [135],
  },
  vip: { event: 'festival', ticketType: 'mobile', place: ['VIP Deck'], quantity: 6, cost: 210, prices: [340, 325] },
} satisfies Record<string, SampleListing>;
export type ListingKey = keyof typeof LISTINGS;

export interface SampleSale {
  listing: ListingKey;
  on: SampleMarketplace;
  quantity: number;
  hoursAgo: number;
  outcome: 'new' | 'accepted' | 'fulfilled' | 'completed' | 'rejected' | 'cancelled';
  /** For an open order: the hours left to deliver it. */
  dueInHours?: number;
  /** The payout that covers it. */
  payout?: keyof typeof PAYOUTS;
}

export const PAYOUTS = {
  settled: { on: 'stubhub', daysAgo: 33, reconciled: true },
  short: { on: 'vividseats', daysAgo: 12, shortBy: 25 },
  ready: { on: 'seatgeek', daysAgo: 4 },
  unnamed: { on: 'tickpick', daysAgo: 1, namesNoOrders: true },
} satisfies Record<string, SamplePayout>;

export interface SamplePayout {
  on: SampleMarketplace;
  daysAgo: number;
  reconciled?: true;
  shortBy?: number;
  namesNoOrders?: true;
}

const DAY = 24;

/** Oldest first. */
export const SALES: SampleSale[] = [
  { listing: 'endZone', on: 'stubhub', quantity: 4, hoursAgo: 56 * DAY, outcome: 'completed', payout: 'settled' },
  { listing: 'floor', on: 'stubhub', quantity: 2, hoursAgo: 44 * DAY + 5, outcome: 'completed', payout: 'settled' },
  {
    listing: 'orchestra',
    on: 'vividseats',
    quantity: 2,
    hoursAgo: 35 * DAY + 2,
    outcome: 'completed',
    payout: 'short',
  },
  { listing: 'rinkside', on: 'seatgeek', quantity: 2, hoursAgo: 29 * DAY + 7, outcome: 'cancelled' },
  { listing: 'lawn', on: 'vividseats', quantity: 4, hoursAgo: 24 * DAY + 3, outcome: 'completed', payout: 'short' },
  { listing: 'rinkside', on: 'seatgeek', quantity: 2, hoursAgo: 19 * DAY + 9, outcome: 'completed', payout: 'ready' },
  { listing: 'vip', on: 'tickpick', quantity: 2, hoursAgo: 15 * DAY + 1, outcome: 'completed', payout: 'unnamed' },
  { listing: 'upperBowl', on: 'seatgeek', quantity: 4, hoursAgo: 11 * DAY + 6, outcome: 'completed', payout: 'ready' },
  { listing: 'endZone', on: 'vividseats', quantity: 2, hoursAgo: 8 * DAY + 4, outcome: 'rejected' },
  { listing: 'floor', on: 'stubhub', quantity: 2, hoursAgo: 6 * DAY + 8, outcome: 'completed' },
  { listing: 'midfield', on: 'stubhub', quantity: 2, hoursAgo: 3 * DAY + 2, outcome: 'fulfilled' },
  { listing: 'club', on: 'seatgeek', quantity: 2, hoursAgo: 2 * DAY, outcome: 'fulfilled' },
  { listing: 'rinkside', on: 'vividseats', quantity: 2, hoursAgo: 26, outcome: 'accepted', dueInHours: -0.7 },
  { listing: 'midfield', on: 'tickpick', quantity: 2, hoursAgo: 20, outcome: 'accepted', dueInHours: 5 * DAY },
  { listing: 'orchestra', on: 'stubhub', quantity: 2, hoursAgo: 5, outcome: 'new', dueInHours: 3 * DAY },
  { listing: 'upperBowl', on: 'seatgeek', quantity: 3, hoursAgo: 3, outcome: 'new', dueInHours: 19 },
  // The listing sold out above, so this one is oversold.
  { listing: 'club', on: 'tickpick', quantity: 2, hoursAgo: 2, outcome: 'new', dueInHours: 2 * DAY },
  { listing: 'floor', on: 'stubhub', quantity: 2, hoursAgo: 0.4, outcome: 'new', dueInHours: 1.6 },
];
