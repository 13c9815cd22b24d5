import { searchedText } from '@ticket-inventory/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { bulkInsert, bulkUpdate } from '../platform/database/bulk';
import type { Db } from '../platform/database/database';
import { packedRow } from '../platform/database/packed';
import { prepared } from '../platform/database/prepared';
import { type OrderRow, orders, orderSearch } from '../platform/database/schema';
import { found } from '../platform/http/refusals';
import { scheduled } from './queue';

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
  return upsertWords(tx, [{ orderId: id, accountId, words: searchedText(externalOrderId, buyer, sold.event.name) }]);
}

const value = sql.placeholder;
const wholeOrders = (db: Db) => db.select({ order: packedRow(orders) }).from(orders);
const unpacked = ({ order }: { order: OrderRow }): OrderRow => order;

const ownOrder = and(eq(orders.id, value('id')), eq(orders.accountId, value('accountId')));
const selectOne = prepared((db) => wholeOrders(db).where(ownOrder));
const lockOne = prepared((db) => wholeOrders(db).where(ownOrder).for('no key update'));
const lockMany = prepared((db) =>
  wholeOrders(db)
    .where(sql`${orders.id} = any(${value('ids')}::uuid[])`)
    .orderBy(orders.id)
    .for('no key update'),
);
const onConnection = eq(orders.connectionId, value('connectionId'));
const selectReported = prepared((db) =>
  wholeOrders(db).where(and(onConnection, eq(orders.externalOrderId, value('externalOrderId')))),
);
const selectUnsent = prepared((db) =>
  wholeOrders(db)
    .where(and(onConnection, sql`${orders.sendAt} <= ${value('now')}`))
    .orderBy(orders.sendAt)
    .limit(value('limit')),
);

export async function readOrder(db: Db, accountId: string, id: string): Promise<OrderRow> {
  return found((await selectOne(db, { accountId, id }))[0]?.order, 'order');
}

export async function lockOrder(tx: Db, accountId: string, id: string): Promise<OrderRow> {
  return found((await lockOne(tx, { accountId, id }))[0]?.order, 'order');
}

export async function lockOrders(tx: Db, ids: readonly string[]): Promise<OrderRow[]> {
  return (await lockMany(tx, { ids })).map(unpacked);
}

export async function findReported(
  db: Db,
  connectionId: string,
  externalOrderId: string,
): Promise<OrderRow | undefined> {
  return (await selectReported(db, { connectionId, externalOrderId }))[0]?.order;
}

/** The orders with a decision or delivery due at a marketplace, oldest first. */
export async function unsentOrders(db: Db, connectionId: string, now: Date, limit: number): Promise<OrderRow[]> {
  return (await selectUnsent(db, { connectionId, now: now.toISOString(), limit })).map(unpacked);
}
