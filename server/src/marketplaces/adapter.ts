import type { AirbillFileType, Cents, RejectReason, SeatRun, Split, TicketType } from '@ticket-inventory/core';

/**
 * One seller's connection to one marketplace. Only the holder of the connection's lease pushes, polls and sends, so
 * those calls never overlap across processes; `comparables` and `shippingLabel` can come at any time.
 * A call that fails throws `MarketplaceFailure`.
 */
export interface MarketplaceAdapter {
  /** How many calls of one kind may be under way at once. */
  concurrency: number;
  /** It promises buyers adjacent seats, so it is offered the longest run and not everything available. */
  seatsTogether: boolean;
  /** It takes an airbill's file even when it has the tracking number. */
  wantsAirbillFile: boolean;

  /** Creates the listing, or replaces all of it. A repeat after a lost answer must not create a second. */
  publish(offer: Offer): Promise<Published>;
  /** Lowers the marketplace's own count to the offer's, never raising it. Answers with the count it now has. */
  lowerQuantity(offer: OfferTerms): Promise<number>;
  /** Sends the price and no quantity. */
  reprice(offer: OfferTerms): Promise<void>;
  /** A listing that is not there counts as delisted. */
  delist(offer: OfferRef): Promise<void>;

  /** One page of what changed after `cursor`. Absent where orders are handed to us. */
  pollOrders?(cursor: string | null): Promise<Polled<OrderReport>>;
  pollPayouts?(cursor: string | null): Promise<Polled<PayoutReport>>;

  /** Accept and reject succeed if the marketplace already has that answer. */
  accept(order: OrderRef): Promise<void>;
  reject(order: OrderRef, reason: RejectReason): Promise<void>;
  deliver(order: OrderRef, delivery: Delivery): Promise<void>;
  /** Reads back whether the marketplace holds this very delivery, after an answer was lost. */
  hasDelivery(order: OrderRef, delivery: Delivery): Promise<boolean>;
  /** The label that the marketplace issued, or null while it has none. */
  shippingLabel?(order: OrderRef): Promise<AirbillFile | null>;

  /** Other sellers' prices for an event. Absent where the marketplace reports none. */
  comparables?(event: OfferedEvent): Promise<Comparable[]>;
}

export interface OfferRef {
  listingId: string;
  /** Our id for the listing on this marketplace, as a positive integer. */
  number: number;
  /** The marketplace's id, once a publish has answered. */
  externalId: string | null;
}

export interface OfferedEvent {
  id: string;
  name: string;
  venue: string;
  venueCity: string | null;
  venueTimeZone: string;
  startsAt: Date;
  externalId: string | null;
}

export interface Offer extends OfferTerms {
  event: OfferedEvent;
}

export interface OfferTerms extends OfferRef {
  section: string;
  row: string;
  /** What to offer: the run's length where `seatsTogether`, otherwise all that is available. */
  quantity: number;
  /** The longest run of free seats. Null for general admission. */
  run: SeatRun | null;
  split: Split;
  ticketType: TicketType;
  price: Cents;
}

export interface Published {
  externalId: string;
  externalEventId?: string;
}

export interface Polled<Report> {
  reports: Report[];
  /** Stored once the reports are. */
  cursor: string | null;
  more: boolean;
}

export interface OrderReport {
  externalOrderId: string;
  /** Whatever the marketplace says of the listing. A sale that matches none of our offers is left alone. */
  listing: Partial<OfferRef>;
  /** `accepted` means that the marketplace needs no accept from us. An unknown status is `open`. */
  status: 'open' | 'accepted' | 'completed' | 'cancelled';
  quantity: number;
  /** Empty if the marketplace names none. */
  seats: number[];
  /** The whole order, net of fees, in US dollars. */
  payoutExpected: Cents;
  buyerDeliveryName: string;
  buyerTransferEmail: string | null;
  shipAddress: string | null;
  deadlineAt: Date | null;
  soldAt?: Date;
  /** The methods for which the marketplace has no call, so the seller finishes on its site. */
  finishOnSite?: readonly TicketType[];
  marketplaceLabel?: boolean;
  /** The marketplace's words, if it took a delivery and has since found it invalid. */
  lateRefusal?: string;
}

export interface OrderRef {
  externalOrderId: string;
  quantity: number;
  seats: number[];
  row: string;
}

export interface AirbillFile {
  type: AirbillFileType;
  content: Buffer;
}

export type Delivery =
  | { method: 'mobile'; transferRef: string }
  | { method: 'barcode'; barcodes: { seat: number | null; code: string }[] }
  | { method: 'physical'; carrier: string | null; tracking: string | null; file: AirbillFile | null };

export interface PayoutReport {
  externalPayoutId: string;
  amount: Cents;
  /** YYYY-MM-DD */
  receivedAt: string;
  externalOrderIds: string[];
  /** Charges are negative and credits positive. */
  adjustments: { description: string; amount: Cents }[];
}

export interface Comparable {
  section: string;
  priceLevel: string | null;
  price: Cents;
}
