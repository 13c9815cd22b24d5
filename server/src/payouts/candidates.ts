import { id, instantInput, type Page, type Parsed, type PayableOrder } from '@ticket-inventory/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../platform/database/database';
import { orders } from '../platform/database/schema';
import { readCursor, toPage } from '../platform/http/paging';
import { PAYABLE_COLUMNS, payableView } from './payout-orders';
import { ownPayout } from './read-payouts';

const orderCursor = z.tuple([instantInput, id]);

/** Each kind of sale is spelt as its partial index is, so that years of paid orders are never read. */
const SALES = [
  sql`${orders.state} = 'accepted' and ${orders.queueAt} is not null`,
  sql`${orders.closedTab} = 'fulfilled'`,
  sql`${orders.state} = 'completed'`,
];

/** Oldest first, as marketplaces pay. */
export async function listPayableOrders(
  db: Db,
  accountId: string,
  payoutId: string,
  { cursor, limit }: Parsed<'listPayableOrders', 'query'>,
): Promise<Page<PayableOrder>> {
  const { connectionId } = await ownPayout(db, accountId, payoutId);
  const after = readCursor(cursor, orderCursor);
  const unpaid = and(
    eq(orders.accountId, accountId),
    eq(orders.connectionId, connectionId),
    isNull(orders.payoutId),
    after && sql`(${orders.createdAt}, ${orders.id}) > (${after[0].toISOString()}, ${after[1]})`,
  );
  const kinds = await Promise.all(
    SALES.map((sale) =>
      db
        .select({ ...PAYABLE_COLUMNS, createdAt: orders.createdAt })
        .from(orders)
        .where(and(unpaid, sale))
        .orderBy(orders.createdAt, orders.id)
        .limit(limit + 1),
    ),
  );
  const rows = kinds.flat().sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime() || (a.id < b.id ? -1 : 1));
  return toPage(rows, limit, (order) => [order.createdAt.toISOString(), order.id], payableView);
}
