import { type Listing, MARKETPLACE_NAMES, type MarketplaceListing, moneyText } from '@ticket-inventory/core';
import { sql } from 'drizzle-orm';
import { connections, type ListingRow, listings, type OfferRow, offers } from '../platform/database/schema';
import { eventSummary, isOnOffer, type StockedListing } from '../stock';

type OfferStanding = Pick<OfferRow, 'marketplace' | 'state' | 'failures'>;
type ShownOffer = OfferRow & { simulated: boolean };

/** For `packedList`: the selected listing's offers on the marketplaces that are still connected. */
export const CONNECTED_OFFERS = sql`
  from ${offers} join ${connections} on ${connections.id} = ${offers.connectionId}
  where ${offers.listingId} = ${listings.id} and ${connections.accountId} = ${listings.accountId}
    and ${connections.status} <> 'disconnected'
  order by ${offers.marketplace}`;

export function listingView(listing: StockedListing, itsOffers: readonly OfferStanding[]): Listing {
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

function failureOf({ failures }: OfferStanding): string | null {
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
