import { awaitsDelivery, nextAlertAt } from '@ticket-inventory/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { bulkInsert, bulkUpdate } from '../platform/database/bulk';
import type { Db } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { type OrderRow, orders, orderSearch } from '../platform/database/schema';
import { found } from '../platform/http/refusals';

/** An order that a marketplace turned down is queued this far ahead of its deadline, which puts it on top. */
const REFUSED_HEAD_START_MS = 100 * 365 * 86_400_000;

const STORED = Object.keys(getTableColumns(orders)).filter((key) => key !== 'closedTab') as (keyof OrderRow)[];
// `payoutId` is the payouts feature's to write.
const FIXED = new Set<keyof OrderRow>([
  'id',
  'accountId',
  'connectionId',
  'listingId',
  'eventId',
  'marketplace',
  'simulated',
  'externalOrderId',
  'sold',
  'method',
  'costEach',
  'listedAt',
  'createdAt',
  'payoutId',
]);

const insertRows = bulkInsert(orders, STORED);
const updateRows = bulkUpdate(
  orders,
  STORED.filter((key) => !FIXED.has(key)),
);
const upsertWords = bulkInsert(
  orderSearch,
  ['orderId', 'accountId', 'words'],
  'on conflict (order_id) do update set words = excluded.words',
);

export async function insertOrder(tx: Db, order: OrderRow): Promise<void> {
  await Promise.all([insertRows(tx, [scheduled(order)]), indexOrder(tx, order)]);
}

/** The caller holds the orders' locks. */
export function saveOrders(tx: Db, changed: readonly OrderRow[]): Promise<void> {
  return updateRows(tx, changed.map(scheduled));
}

export function indexOrder(tx: Db, { id, accountId, externalOrderId, buyer, sold }: OrderRow): Promise<void> {
  const words = [externalOrderId, buyer.buyerDeliveryName, buyer.buyerTransferEmail, sold.event.name].join('\n');
  return upsertWords(tx, [{ orderId: id, accountId, words: words.toLowerCase() }]);
}

function scheduled(order: OrderRow): OrderRow {
  if (!awaitsDelivery(order.state, order.deliveryStatus)) return { ...order, queueAt: null, alertDueAt: null };
  const refused = order.deliveryStatus === 'refused' || order.decision?.status === 'failed';
  return {
    ...order,
    queueAt: new Date(order.deadlineAt.getTime() - (refused ? REFUSED_HEAD_START_MS : 0)),
    alertDueAt: nextAlertAt(order.deadlineAt, order.alertedHours),
  };
}

const ownOrder = and(eq(orders.id, sql.placeholder('id')), eq(orders.accountId, sql.placeholder('accountId')));
const selectOne = prepared((db) => db.select().from(orders).where(ownOrder));
const lockOne = prepared((db) => db.select().from(orders).where(ownOrder).for('no key update'));
const lockMany = prepared((db) =>
  db
    .select()
    .from(orders)
    .where(sql`${orders.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .orderBy(orders.id)
    .for('no key update'),
);
const reported = and(
  eq(orders.connectionId, sql.placeholder('connectionId')),
  eq(orders.externalOrderId, sql.placeholder('externalOrderId')),
);
const selectReported = prepared((db) => db.select().from(orders).where(reported));

export async function readOrder(db: Db, accountId: string, id: string): Promise<OrderRow> {
  return found((await selectOne(db, { accountId, id }))[0], 'order');
}

export async function lockOrder(tx: Db, accountId: string, id: string): Promise<OrderRow> {
  return found((await lockOne(tx, { accountId, id }))[0], 'order');
}

export function lockOrders(tx: Db, ids: readonly string[]): Promise<OrderRow[]> {
  return lockMany(tx, { ids });
}

export async function findReported(
  db: Db,
  connectionId: string,
  externalOrderId: string,
): Promise<OrderRow | undefined> {
  return (await selectReported(db, { connectionId, externalOrderId }))[0];
}
