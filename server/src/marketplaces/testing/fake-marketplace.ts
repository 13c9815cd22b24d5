import type { FakeHost } from './fake-host';

export const LABEL_PDF = Buffer.from('%PDF-1.4\n% a shipping label\n%%EOF\n');

export interface Offered {
  quantity: number;
  price: number;
  seats: number[];
}

/** What a test can make any live marketplace's fake do. It holds one seller, with one listing unless said otherwise. */
export interface FakeMarketplace {
  host: FakeHost;
  /** Forgets the last seller, and answers with a new one's credentials. */
  newSeller(): Record<string, string>;
  /** Answers with credentials that work instead. */
  revoke(): Record<string, string>;
  offered(): Offered | null;
  /** Sells the lowest seats, and answers with the order's number. */
  sell(quantity: number): string;
  sellListingMadeElsewhere(): string;
  standing(orderId: string): 'open' | 'accepted' | 'delivered' | 'cancelled';
  cancel(orderId: string): void;
  complete(orderId: string): void;
  setUnknownStatus(orderId: string): void;
  changeBuyerEmail(orderId: string, email: string): void;
  /** Makes the order's quantity unreadable. */
  garble(orderId: string): void;
  pay(orderId: string): void;
}

export function must<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Error('The fake marketplace has no such record.');
  return value;
}
