import { z } from 'zod';
import type { OrderRef, OrderReport } from '../adapter';
import type { RemoteApi } from '../remote/api';
import {
  addressLine,
  decimalDollars,
  lenient,
  remoteId,
  remoteInstant,
  remoteText,
  ticketCount,
} from '../remote/fields';

/** Pending, a proposed cancellation and any unknown state all hold the seats and wait for the seller. */
const STATUSES = new Map<string | null, OrderReport['status']>([
  ['accepted', 'accepted'],
  ['completed', 'completed'],
  ['rejected', 'cancelled'],
  ['pending_substitution', 'cancelled'],
  ['canceled', 'cancelled'],
  ['canceled_open', 'cancelled'],
  ['canceled_post_acceptance', 'cancelled'],
]);

const address = z
  .object({
    street_address: remoteText,
    extended_address: remoteText,
    locality: remoteText,
    region: remoteText,
    postal_code: remoteText,
    country_code: remoteText,
  })
  .transform((parts) => addressLine(Object.values(parts)));

const shipmentShape = z.object({
  id: remoteId,
  type: remoteText,
  state: remoteText,
  ship_to_name: remoteText,
  email_address: lenient(z.union([z.object({ address: remoteText }).transform((email) => email.address), remoteText])),
  address: lenient(address),
  tracking_number: remoteText,
  tm_mobile_link: remoteText,
});
export type Shipment = z.infer<typeof shipmentShape>;

const item = z.object({
  id: remoteId,
  quantity: ticketCount,
  price: lenient(decimalDollars),
  ticket_group: z.object({ remote_id: lenient(remoteId), format: remoteText, seats: z.array(z.unknown()).catch([]) }),
});

export const orderShape = z
  .object({
    id: remoteId,
    state: remoteText,
    fraud_check_status: remoteText,
    created_at: lenient(remoteInstant),
    fee: lenient(decimalDollars),
    items: z.array(item).min(1),
    shipments: z.array(lenient(shipmentShape)).catch([]),
  })
  .transform(({ shipments, ...order }) => ({
    ...order,
    status: STATUSES.get(order.state) ?? 'open',
    // Changing a shipment's type replaces it with a new one.
    shipment: shipments
      .filter((shipment) => shipment !== null)
      .filter(({ state }) => state !== 'canceled')
      .sort((a, b) => Number(b.id) - Number(a.id))[0],
  }));
export type TheirOrder = z.infer<typeof orderShape>;

/** An order of several listings is one order here for each, numbered "order/item". */
export function externalOrderIdOf(order: TheirOrder, itemId: string): string {
  return order.items.length > 1 ? `${order.id}/${itemId}` : order.id;
}

export function theirOrderId(externalOrderId: string): string {
  return externalOrderId.replace(/\/.*/, '');
}

export function readOrder(api: RemoteApi, { externalOrderId }: OrderRef): Promise<TheirOrder> {
  return api.read(orderShape, 'GET', `/orders/${theirOrderId(externalOrderId)}`);
}
