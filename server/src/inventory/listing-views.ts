import { type Listing, MARKETPLACE_NAMES, type MarketplaceListing, moneyText } from '@ticket-inventory/core';
import { and, eq, getTableColumns, inArray, ne } from 'drizzle-orm';
import type { Db } from '../platform/database/database';
import { connections, type ListingRow, type OfferRow, offers } from '../platform/database/schema';
import { eventSummary, isOnOffer, type StockedListing } from '../stock';

type ShownOffer = OfferRow & { simulated: boolean };

/** The listings' offers on the marketplaces that are still connected. */
export function offersOf(db: Db, listingIds: string[]): Promise<ShownOffer[]> {
  return db
    .select({ ...getTableColumns(offers), simulated: connections.simulated })
    .from(offers)
    .innerJoin(connections, eq(connections.id, offers.connectionId))
    .where(and(inArray(offers.listingId, listingIds), ne(connections.status, 'disconnected')))
    .orderBy(offers.marketplace);
}

export function listingView(listing: StockedListing, itsOffers: readonly OfferRow[]): Listing {
  const { id, accountId, eventId, section, row, priceLevel, seatFrom, seatTo, quantityTotal } = listing;
  const { quantityAvailable, split, ticketType, notes, pricingRuleId, paused, state, targets, version } = listing;
  return {
    ...{ id, accountId, eventId, section, row, priceLevel, seatFrom, seatTo, quantityTotal, quantityAvailable },
    ...{ split, ticketType, notes, pricingRuleId, paused, state, targets, version },
    event: eventSummary(listing.event),
    costEach: moneyText(listing.costEach),
    price: moneyText(listing.price),
    floor: moneyText(listing.floor),
    ceiling: listing.ceiling === null ? null : moneyText(listing.ceiling),
    liveOn: itsOffers.filter((offer) => offer.state === 'live').map((offer) => offer.marketplace),
    failingOn: itsOffers.filter((offer) => failureOf(offer) !== null).map((offer) => offer.marketplace),
    updatedAt: listing.updatedAt.toISOString(),
  };
}

export function offerView(listing: ListingRow, offer: ShownOffer): MarketplaceListing {
  const { id, listingId, marketplace, simulated, externalId, state, pushedQuantity } = offer;
  return {
    ...{ id, listingId, marketplace, simulated, externalId, state, pushedQuantity },
    pushedPrice: offer.pushedPrice === null ? null : moneyText(offer.pushedPrice),
    error: failureOf(offer),
    warning: oversellWarning(listing, offer),
  };
}

function failureOf({ failures }: OfferRow): string | null {
  return failures.cut ?? failures.publish ?? failures.price ?? null;
}

function oversellWarning(
  listing: ListingRow,
  { failures, listed, marketplace, pushedQuantity }: OfferRow,
): string | null {
  if (failures.cut === undefined || !listed) return null;
  const offering = `Still offering ${pushedQuantity} on ${MARKETPLACE_NAMES[marketplace]}`;
  if (listing.deleted) return `${offering}; you deleted this listing`;
  if (pushedQuantity > listing.quantityAvailable) return `${offering}; you hold ${listing.quantityAvailable}`;
  return isOnOffer(listing, marketplace) ? null : `${offering}; you took this listing off sale there`;
}
