import { randomUUID } from 'node:crypto';
import { FakeHost } from '../../testing/fake-host';
import { type FakeMarketplace, must, type Offered } from '../../testing/fake-marketplace';
import { serveTicketEvolution } from './fake-routes';

export interface Ticket {
  remote_id: number;
  section: string;
  format: string;
  price: number;
  quantity: number;
  seats?: { seat: number }[];
}

export interface FakeShipment {
  id: number;
  type: string;
  state: string;
  ship_to_name?: string;
  email_address?: { address: string };
  tracking_number?: string;
}

export interface FakeOrder {
  id: number;
  state: string;
  fee: string;
  created_at: string;
  updated_at: string;
  fraud_check_status?: string;
  items: { id: number; quantity: number; price: string; ticket_group: { remote_id: string; format: string } }[];
  shipments: FakeShipment[];
}

/** Ticket Evolution as its SDK and wiki describe it, with a fee of 3%. Where they are silent it shares our guesses. */
export class FakeTicketEvolution implements FakeMarketplace {
  readonly host = new FakeHost();
  keys = { token: '', secret: '' };
  inventory = new Map<string, Ticket>();
  competitors: { id: number; section: string; wholesale_price: number }[] = [];
  orders: FakeOrder[] = [];
  payments: { order_link_id: number }[] = [];
  paperShipment = 'ProvidedAirbill';
  private lastId = 5000;

  constructor() {
    serveTicketEvolution(this);
  }

  nextId(): number {
    return ++this.lastId;
  }

  newSeller(): Record<string, string> {
    Object.assign(this, { inventory: new Map(), competitors: [], orders: [], payments: [] });
    this.paperShipment = 'ProvidedAirbill';
    this.host.heard.length = 0;
    return this.revoke();
  }

  revoke(): Record<string, string> {
    this.keys = { token: randomUUID(), secret: randomUUID() };
    return { ...this.keys, officeId: '116', userId: '42' };
  }

  offered(): Offered | null {
    const [ticket] = this.inventory.values();
    if (!ticket?.quantity) return null;
    return { quantity: ticket.quantity, price: ticket.price, seats: ticket.seats?.map(({ seat }) => seat) ?? [] };
  }

  sell(quantity: number): string {
    const ticket = must([...this.inventory.values()][0]);
    Object.assign(ticket, { quantity: ticket.quantity - quantity, seats: ticket.seats?.slice(quantity) });
    return this.addOrder(ticket, quantity);
  }

  /** Other software in the same office has given its listing the very number that ours has at home. */
  sellListingMadeElsewhere(): string {
    const ticket = must([...this.inventory.values()][0]);
    return this.addOrder({ ...ticket, remote_id: ticket.remote_id % 1_000_000 }, 2);
  }

  standing(id: string): ReturnType<FakeMarketplace['standing']> {
    const { state, shipments } = this.order(id);
    if (state === 'rejected' || state.startsWith('canceled')) return 'cancelled';
    if (state === 'completed' || shipments.some((shipment) => shipment.tracking_number)) return 'delivered';
    return state === 'accepted' ? state : 'open';
  }

  cancel(id: string): void {
    this.change(id, { state: 'canceled_post_acceptance' });
  }

  complete(id: string): void {
    this.change(id, { state: 'completed' });
  }

  setUnknownStatus(id: string): void {
    this.change(id, { state: 'held_for_review' });
  }

  changeBuyerEmail(id: string, address: string): void {
    must(this.change(id, {}).shipments.at(-1)).email_address = { address };
  }

  garble(id: string): void {
    must(this.order(id).items[0]).quantity = -1;
  }

  pay(id: string, fields: object = {}): void {
    const { price, quantity } = must(this.order(id).items[0]);
    const payment = { id: this.nextId(), state: 'completed', amount: (Number(price) * quantity).toFixed(2) };
    this.payments.push({ ...payment, order_link_id: Number(id), ...fields });
  }

  order(id: string): FakeOrder {
    return must(this.orders.find((order) => String(order.id) === id));
  }

  change(id: string, fields: Partial<FakeOrder>): FakeOrder {
    return Object.assign(this.order(id), fields, { updated_at: this.host.now().toISOString() });
  }

  private addOrder({ remote_id: remoteId, format, price }: Ticket, quantity: number): string {
    const [id, at] = [this.nextId(), this.host.now().toISOString()];
    const group = { remote_id: String(remoteId), format };
    const type = format === 'Physical' ? this.paperShipment : 'TBD';
    this.orders.push({
      id,
      state: 'pending',
      fee: (price * quantity * 0.03).toFixed(2),
      created_at: at,
      updated_at: at,
      items: [{ id: this.nextId(), quantity, price: price.toFixed(2), ticket_group: group }],
      shipments: [{ id: this.nextId(), type, state: 'pending' }],
    });
    return String(id);
  }
}
