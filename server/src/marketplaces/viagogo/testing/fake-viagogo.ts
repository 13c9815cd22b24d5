import { seatsOf } from '@ticket-inventory/core';
import { FakeHost } from '../../testing/fake-host';
import { type FakeMarketplace, must, type Offered } from '../../testing/fake-marketplace';
import { FakeAccount } from './fake-account';
import { serveViagogo } from './fake-routes';

export interface Money {
  amount: number;
  currency_code: string;
}

export interface Listing {
  external_id: string;
  number_of_tickets: number;
  ticket_type: string;
  ticket_price: Money;
  seating: { section: string; row?: string; seat_from?: string; seat_to?: string };
}

export interface SaleRecord {
  updatedAt: Date;
  email: string;
  shipment?: { id: number; tracking_number: string | null };
  sale: Pick<Listing, 'seating'> & {
    id: number;
    status: string;
    created_at: string;
    confirm_by: string;
    ship_by: string;
    external_listing_id: string;
    number_of_tickets: number;
    proceeds: Money;
    barcodes?: { status: string }[];
    _embedded: { delivery_method: { id: number; type: number }; ticket_type: { id: number; type: string } };
  };
}

export const CONFIRM_BY = '2098-02-01T00:00:00.000Z';
export const SHIP_BY = '2098-02-20T00:00:00.000Z';

const STANDINGS: Record<string, ReturnType<FakeMarketplace['standing']>> = {
  'Upload Transfer Receipts': 'accepted',
  'Enter Ticket Barcodes': 'accepted',
  'Print Shipping Label': 'accepted',
  'Processing Transfer': 'delivered',
  'On the Way': 'delivered',
  Cancelled: 'cancelled',
};

/** viagogo or StubHub as its OpenAPI files and guides describe it. It keeps a tenth of each sale. */
export class FakeViagogo implements FakeMarketplace {
  readonly host = new FakeHost();
  readonly account = new FakeAccount(this.host);
  listings = new Map<string, Listing>();
  sales: SaleRecord[] = [];
  payments: { id: number; created_at: string }[] = [];
  undeliverable = false;
  private lastId = 1000;

  constructor() {
    serveViagogo(this);
  }

  nextId(): number {
    return ++this.lastId;
  }

  newSeller(): Record<string, string> {
    Object.assign(this, { listings: new Map(), sales: [], payments: [], undeliverable: false });
    this.host.heard.length = 0;
    this.account.scope = undefined;
    return this.revoke();
  }

  revoke(): Record<string, string> {
    return this.account.issueCredentials();
  }

  offered(): Offered | null {
    const [listing] = this.listings.values();
    if (!listing?.number_of_tickets) return null;
    const { seat_from: from, seat_to: to } = listing.seating;
    const seats = from ? seatsOf([[Number(from), Number(to)]]) : [];
    return { quantity: listing.number_of_tickets, price: listing.ticket_price.amount, seats };
  }

  sell(quantity: number): string {
    const listing = must([...this.listings.values()][0]);
    const { seating } = listing;
    const next = Number(seating.seat_from) + quantity;
    listing.number_of_tickets -= quantity;
    if (!seating.seat_from) return this.addSale(listing, quantity);
    listing.seating = { ...seating, seat_from: String(next) };
    return this.addSale({ ...listing, seating: { ...seating, seat_to: String(next - 1) } }, quantity);
  }

  sellListingMadeElsewhere(): string {
    return this.addSale({ ...must([...this.listings.values()][0]), external_id: '1' }, 2);
  }

  standing(id: string): ReturnType<FakeMarketplace['standing']> {
    return STANDINGS[this.record(id).sale.status] ?? 'open';
  }

  cancel(id: string): void {
    this.change(id, { status: 'Cancelled' });
  }

  complete(id: string): void {
    this.change(id, { status: 'Get Paid' });
  }

  setUnknownStatus(id: string): void {
    this.change(id, { status: 'Billets à envoyer' });
  }

  changeBuyerEmail(id: string, email: string): void {
    Object.assign(this.record(id), { email, updatedAt: this.host.now() });
  }

  garble(id: string): void {
    this.change(id, { number_of_tickets: -1 });
  }

  /** A `charge` is against the sale, and a `credit` is to the account. */
  pay(id: string, { charge = 0, credit = 0 } = {}): void {
    const { id: saleId, proceeds } = this.record(id).sale;
    const money = (amount: number): Money => ({ ...proceeds, amount });
    const sale = {
      proceeds: [{ amount: proceeds, sale_id: saleId }],
      charges: charge ? [{ amount: money(charge), reason_description: 'Late delivery', sale_id: saleId }] : null,
      _embedded: { sale: { id: saleId } },
    };
    const totals = {
      payment_amount: money(proceeds.amount - charge + credit),
      charges: money(charge),
      credits: money(credit),
    };
    const payment = {
      id: this.nextId(),
      created_at: this.host.now().toISOString(),
      ...totals,
      _embedded: { sales: [sale] },
    };
    this.payments.push(payment);
  }

  record(id: string): SaleRecord {
    return must(this.sales.find(({ sale }) => String(sale.id) === id));
  }

  change(id: string, fields: Partial<SaleRecord['sale']>): SaleRecord['sale'] {
    const record = this.record(id);
    record.updatedAt = this.host.now();
    return Object.assign(record.sale, fields);
  }

  private addSale({ external_id, seating, ticket_price, ticket_type }: Listing, quantity: number): string {
    const sale = {
      id: this.nextId(),
      status: 'Confirm Sales',
      created_at: this.host.now().toISOString(),
      confirm_by: CONFIRM_BY,
      ship_by: SHIP_BY,
      external_listing_id: external_id,
      number_of_tickets: quantity,
      seating,
      proceeds: { amount: Math.round(ticket_price.amount * quantity * 90) / 100, currency_code: 'USD' },
      _embedded: {
        delivery_method: { id: 1, type: ticket_type === 'PaperTicket' ? 1 : 3 },
        ticket_type: { id: 1, type: ticket_type },
      },
    };
    this.sales.push({ sale, updatedAt: this.host.now(), email: 'buyer@example.com' });
    return String(sale.id);
  }
}
