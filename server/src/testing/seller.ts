import { randomUUID } from 'node:crypto';
import type { CallInput, ListingDetail, Marketplace, OrderDetail, Session, TicketEvent } from '@ticket-inventory/core';
import { Client } from './client';
import { eventually } from './eventually';

export const PASSWORD = 'a long enough password';

type ListingFields = Partial<CallInput<'createListing'>['body']>;
type OrderFields = Partial<CallInput<'simulateOrder'>['body']> & { marketplace?: Marketplace };

/** A signed-in member, with short ways to arrange what a test needs. */
export class Seller extends Client {
  private connected: Marketplace[] = [];

  constructor(
    url: string,
    readonly session: Session,
  ) {
    super(url, session.token);
  }

  static async signUp(url: string, inviteCode?: string): Promise<Seller> {
    const body = { email: `${randomUUID().slice(0, 8)}@example.com`, password: PASSWORD, inviteCode };
    return new Seller(url, await new Client(url).call('signUp', { body }));
  }

  async addAssistant(): Promise<Seller> {
    return Seller.signUp(this.url, (await this.call('createInvite')).code);
  }

  /** Connects simulated marketplaces, which become the default targets of `addListing`. */
  async connect(...marketplaces: Marketplace[]): Promise<this> {
    for (const id of marketplaces) await this.call('connectMarketplace', { params: { id }, body: { simulated: true } });
    this.connected.push(...marketplaces);
    return this;
  }

  addEvent(fields: Partial<CallInput<'createEvent'>['body']> = {}): Promise<TicketEvent> {
    const place = { venue: 'Harbor Arena', venueCity: 'New York', venueTimeZone: 'America/New_York' };
    return this.call('createEvent', {
      body: { name: 'Winter Classic', ...place, startsAt: '2098-03-01T00:30:00Z', ...fields },
    });
  }

  /** Seats 1 to 4 at 100.00 with a floor of 80.00, for a new event, unless `fields` says otherwise. */
  async addListing(fields: ListingFields = {}): Promise<ListingDetail> {
    const { quantityTotal = 4, seatFrom = 1, eventId = (await this.addEvent()).id } = fields;
    const seats = { seatFrom, seatTo: seatFrom === null ? null : seatFrom + quantityTotal - 1, quantityTotal };
    const terms = { split: 'any', ticketType: 'mobile', costEach: '60.00', price: '100.00', floor: '80.00' } as const;
    const body = { eventId, section: '112', row: 'C', ...seats, ...terms, targets: this.connected, ...fields };
    return this.call('createListing', { body });
  }

  async addLiveListing(fields: ListingFields = {}): Promise<ListingDetail> {
    const { id } = await this.addListing(fields);
    return this.listingOnce(id, ({ marketplaces }) => marketplaces.every(({ state }) => state === 'live'));
  }

  /** An order for 2 from the first connected marketplace, unless `fields` says otherwise. */
  sell(
    listingId: string,
    { marketplace = this.connected[0] ?? 'stubhub', ...fields }: OrderFields = {},
  ): Promise<OrderDetail> {
    return this.call('simulateOrder', { params: { marketplace }, body: { listingId, quantity: 2, ...fields } });
  }

  listingOnce(id: string, holds: (listing: ListingDetail) => boolean = () => true): Promise<ListingDetail> {
    return eventually(() => this.call('readListing', { params: { id } }), holds);
  }

  orderOnce(id: string, holds: (order: OrderDetail) => boolean = () => true): Promise<OrderDetail> {
    return eventually(() => this.call('readOrder', { params: { id } }), holds);
  }

  /** Waits until a simulated marketplace offers this many, where a delisted listing counts as none. */
  async offeredOnce(marketplace: Marketplace, listingId: string, quantity: number): Promise<void> {
    const read = async (): Promise<number> => {
      const response = await this.send('readSimulatedListing', { params: { marketplace, listingId } });
      const offer = (await response.json()) as { listed?: boolean; quantity: number };
      return offer.listed ? offer.quantity : 0;
    };
    await eventually(read, (offered) => offered === quantity);
  }

  async behave(marketplace: Marketplace, body: CallInput<'setSimulatorBehaviour'>['body']): Promise<void> {
    await this.call('setSimulatorBehaviour', { params: { marketplace }, body });
  }
}
