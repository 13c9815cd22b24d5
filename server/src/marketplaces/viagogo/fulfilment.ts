import { splitTransferRef } from '@ticket-inventory/core';
import type { Delivery, OrderRef } from '../adapter';
import type { RemoteApi } from '../remote/api';
import { sameTracking } from '../remote/fields';
import type { Link } from '../remote/link';
import { knownOrder } from './known-order';
import { type Sale, saleShape } from './sale';
import { currentShipment, sendTracking } from './shipments';

export async function accept(api: RemoteApi, order: OrderRef): Promise<void> {
  const { stage } = await readSale(api, order);
  if (stage === 'cancelled') throw api.refusal('has cancelled this sale.');
  if (stage === 'open') await api.call('PATCH', pathOf(order), { body: { confirmed: true } });
}

/** The call takes no reason. */
export async function reject(api: RemoteApi, order: OrderRef): Promise<void> {
  const { stage } = await readSale(api, order);
  if (stage !== 'cancelled') await api.call('DELETE', pathOf(order));
}

export async function deliver(api: RemoteApi, order: OrderRef, delivery: Delivery): Promise<void> {
  if (delivery.method === 'physical') return sendTracking(api, order.externalOrderId, delivery.tracking);
  if (delivery.method === 'mobile') {
    const { links, confirmation } = splitTransferRef(delivery.transferRef);
    const body = confirmation
      ? { transfer_confirmation_number: confirmation }
      : { eticket_urls: links.map((url, index) => ({ url, index })) };
    await api.call('PATCH', pathOf(order), { body, secrets: confirmation ? [confirmation] : links });
    return;
  }
  const barcodes = delivery.barcodes.map(({ seat, code }, index) => ({
    seat_ordinal: index,
    row: order.row || undefined,
    seat: seat?.toString(),
    barcode_values: [code],
  }));
  await api.call('PATCH', pathOf(order), { body: { barcodes }, secrets: delivery.barcodes.map(({ code }) => code) });
}

export async function hasDelivery(link: Link, order: OrderRef, delivery: Delivery): Promise<boolean> {
  const { api } = link;
  if (delivery.method === 'physical') {
    return sameTracking((await currentShipment(api, order.externalOrderId))?.tracking_number, delivery.tracking);
  }
  const { stage, barcodes, codesRefused } = await readSale(api, order);
  // A sale does not echo its transfer reference, so its state is the only evidence, and none for a corrected one.
  if (delivery.method === 'mobile') {
    return stage === 'completed' || (stage === 'sent' && !(await hadOtherReference(link, order, delivery.transferRef)));
  }
  const held = new Set(barcodes.flatMap(({ barcode_values: values }) => values));
  return !codesRefused && delivery.barcodes.every(({ code }) => held.has(code));
}

async function hadOtherReference(link: Link, { externalOrderId }: OrderRef, transferRef: string): Promise<boolean> {
  const history = (await knownOrder(link, externalOrderId))?.history ?? [];
  return history.some(({ sealedDetail }) => sealedDetail && link.context.secrets.open(sealedDetail) !== transferRef);
}

function readSale(api: RemoteApi, order: OrderRef): Promise<Sale> {
  return api.read(saleShape, 'GET', pathOf(order));
}

function pathOf({ externalOrderId }: OrderRef): string {
  return `/sales/${externalOrderId}`;
}
