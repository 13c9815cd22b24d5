import type { Marketplace, OrderDetail, Payout } from '@ticket-inventory/core';
import { eventually, type Seller } from '../../testing';
import { must } from './fake-marketplace';
import type { Live, Rig } from './use-fakes';

const POLL_MS = 11_000;
const PAYOUT_POLL_MS = 600_000;

/** A seller who trades through the whole server. Each wait moves the clock, so that polls and retries come due. */
export class Trader {
  constructor(
    private readonly rig: Rig,
    readonly seller: Seller,
  ) {}

  async connect(id: Live, credentials = this.rig.fakes[id].newSeller()): Promise<void> {
    await this.seller.call('connectMarketplace', { params: { id }, body: { credentials } });
  }

  until<Value>(read: () => Value | Promise<Value>, holds: (value: Value) => boolean, stepMs = POLL_MS): Promise<Value> {
    return eventually(async () => {
      const value = await read();
      if (!holds(value)) await this.rig.server.advance(stepMs);
      return value;
    }, holds);
  }

  async orders(): Promise<OrderDetail[]> {
    const { items } = await this.seller.call('listOrders');
    return Promise.all(items.map(({ id }) => this.seller.orderOnce(id)));
  }

  async order(externalOrderId: string, holds: (order: OrderDetail) => boolean = () => true): Promise<OrderDetail> {
    const read = async (): Promise<OrderDetail | undefined> =>
      (await this.orders()).find((order) => order.externalOrderId === externalOrderId);
    return must(await this.until(read, (order) => order !== undefined && holds(order)));
  }

  delivered(externalOrderId: string, status = 'confirmed'): Promise<OrderDetail> {
    return this.order(externalOrderId, ({ delivery }) => delivery?.status === status);
  }

  async transfer({ id }: OrderDetail, transferRef = 'TM-48213'): Promise<void> {
    await this.seller.call('fulfilOrder', { params: { id }, body: { method: 'mobile', transferRef } });
  }

  async sendBarcodes({ id, listingId, seats }: OrderDetail): Promise<void> {
    const barcodeIds: string[] = [];
    for (const seat of seats) {
      const body = { listingId, seat, code: `${id}-${seat}` };
      barcodeIds.push((await this.seller.call('addBarcode', { body })).id);
    }
    await this.seller.call('fulfilOrder', { params: { id }, body: { method: 'barcode', barcodeIds } });
  }

  async payout(marketplace: Marketplace): Promise<Payout> {
    const read = async (): Promise<Payout[]> =>
      (await this.seller.call('listPayouts', { query: { marketplace } })).items;
    return must((await this.until(read, (payouts) => payouts.length > 0, PAYOUT_POLL_MS))[0]);
  }
}
