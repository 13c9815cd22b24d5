import { splitTransferRef } from '@ticket-inventory/core';
import { z } from 'zod';
import type { AirbillFile, Delivery, OrderRef } from '../adapter';
import { nullIfRefused, type RemoteApi } from '../remote/api';
import { bareName, remoteId, sameTracking } from '../remote/fields';
import { airbillPdf } from './airbill-pdf';
import { readOrder, type Shipment } from './order';

/** The two shipment types that have airbill calls. */
export const THEIR_LABEL = 'FedEx';
export const OWN_AIRBILL = 'ProvidedAirbill';

const CARRIERS = ['fedex', 'ups', 'usps', 'dhl'];
const UPLOAD_TIMEOUT_MS = 60_000;
const BASE64_PDF_START = 'JVBERi';

type Airbill = Extract<Delivery, { method: 'physical' }>;

export async function deliver(api: RemoteApi, order: OrderRef, delivery: Delivery): Promise<void> {
  if (delivery.method === 'barcode') throw api.refusal('has no call for barcodes. Deliver them on its site.');
  const { shipment } = await readOrder(api, order);
  if (!shipment) throw api.refusal('has no shipment for this order yet. Try again shortly.');
  if (delivery.method === 'mobile') await completeTransfer(api, shipment, delivery.transferRef);
  else await sendAirbill(api, shipment, delivery);
}

export async function hasDelivery(api: RemoteApi, order: OrderRef, delivery: Delivery): Promise<boolean> {
  const { shipment, status } = await readOrder(api, order);
  if (!shipment || delivery.method === 'barcode') return false;
  if (delivery.method === 'physical') return sameTracking(shipment.tracking_number, delivery.tracking);
  const [link] = splitTransferRef(delivery.transferRef).links;
  return (status === 'completed' || shipment.state === 'delivered') && (!link || link === shipment.tm_mobile_link);
}

export async function shippingLabel(api: RemoteApi, order: OrderRef): Promise<AirbillFile | null> {
  const { shipment } = await readOrder(api, order);
  if (shipment?.type !== THEIR_LABEL) return null;
  const path = `/shipments/${shipment.id}`;
  if (!shipment.tracking_number && !(await api.call('POST', `${path}/airbill`).catch(nullIfRefused))) return null;
  // The field that holds the PDF is not documented, so it is known by its content.
  const fields = await api.find(z.record(z.string(), z.unknown()), `${path}/get_airbill`);
  const pdf = Object.values(fields ?? {}).find((value) => String(value).startsWith(BASE64_PDF_START));
  return typeof pdf === 'string' ? { type: 'application/pdf', content: Buffer.from(pdf, 'base64') } : null;
}

/** Answers with the shipment's id, which is a new one if its type changed. */
export async function setTransferType(api: RemoteApi, shipment: Shipment, type: string): Promise<string> {
  if (shipment.type === type) return shipment.id;
  const body = { mobile_transfer_type: type };
  return (await api.read(z.object({ id: remoteId }), 'PUT', `/shipments/${shipment.id}`, { body })).id;
}

/** A confirmation number has no field there, so only the fact of the transfer is sent. */
async function completeTransfer(api: RemoteApi, shipment: Shipment, reference: string): Promise<void> {
  const { links } = splitTransferRef(reference);
  if (links.length > 1) throw api.refusal('takes one link for an order. Send one link, or transfer to the buyer.');
  const [link] = links;
  const byEmail = shipment.type === 'FlashSeats' ? shipment.type : 'TMMobile';
  const id = await setTransferType(api, shipment, link ? 'TMMobileLink' : byEmail);
  await api.call('PUT', `/shipments/${id}/complete`, { body: { tm_mobile_link: link }, secrets: links });
}

async function sendAirbill(api: RemoteApi, shipment: Shipment, airbill: Airbill): Promise<void> {
  if (shipment.type === THEIR_LABEL) {
    if (sameTracking(shipment.tracking_number, airbill.tracking)) return;
    throw api.refusal('ships this order on its own label. Print it, and enter the tracking number on it.');
  }
  const { file, tracking, carrier } = airbill;
  if (!file || !tracking) throw api.refusal('needs both the tracking number and a photo or PDF of the airbill.');
  const body = {
    file: (await airbillPdf(file)).toString('base64'),
    tracking_number: tracking,
    carrier: CARRIERS.find((known) => known === bareName(carrier ?? '')) ?? 'other',
  };
  await api.call('POST', `/shipments/${shipment.id}/upload_airbill`, { body, timeoutMs: UPLOAD_TIMEOUT_MS });
}
