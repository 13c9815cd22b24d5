import { deliveryOf } from '../fulfilment';
import { orderRef } from '../marketplaces';
import { recordOutcomes, type SendOutcome, unsentOrders } from '../orders';
import { anyId } from '../platform/database/prepared';
import type { OrderRow } from '../platform/database/schema';
import { attempt, type Lane } from './lane';

const MARK_UNANSWERED = `
  update orders set delivery_unanswered = true
  where id = any(array(select id from orders where id = ${anyId('$1')} order by id for no key update))`;

/** Hands a batch of waiting accepts, rejects and deliveries to the marketplace. */
export async function sendOrders(lane: Lane): Promise<boolean> {
  const { context, connection, adapter } = lane;
  const due = await unsentOrders(context.db, connection.id, context.now(), adapter.concurrency);
  // Stored before anything goes out, so that after a crash the delivery is read back and not sent twice.
  const delivering = due.filter(({ deliveryStatus }) => deliveryStatus === 'sending').map(({ id }) => id);
  if (delivering.length > 0) await context.db.run(MARK_UNANSWERED, [delivering]);
  const outcomes = await Promise.all(due.map((order) => send(lane, order)));
  await context.transact((unit) => recordOutcomes(unit, outcomes));
  const freesTickets = outcomes.some(({ sent, failure }) => failure || sent.state === 'rejected');
  context.hints.send(connection.accountId, freesTickets ? ['orders', 'listings', 'barcodes'] : ['orders']);
  return due.length === adapter.concurrency;
}

async function send(lane: Lane, sent: OrderRow): Promise<SendOutcome> {
  const { adapter, context } = lane;
  const order = orderRef(sent);
  let accepted = false;
  const failure = await attempt(lane, async () => {
    if (sent.state === 'rejected') return adapter.reject(order, sent.rejectReason ?? 'other');
    if (sent.acceptance !== 'confirmed') await adapter.accept(order);
    accepted = true;
    if (sent.deliveryStatus !== 'sending') return;
    const delivery = await deliveryOf(context, sent);
    if (!sent.deliveryUnanswered || !(await adapter.hasDelivery(order, delivery)))
      await adapter.deliver(order, delivery);
  });
  return { sent, accepted, failure };
}
