import { id, instantInput, type Page, type Parsed, type PayableOrder } from '@ticket-inventory/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../platform/database/database';
import { IS_SALE, orders } from '../platform/database/schema';
import { readCursor, toPage } from '../platform/http/paging';
import { PAYABLE_COLUMNS, payableView } from './payout-orders';
import { ownPayout } from './read-payouts';

const orderCursor = z.tuple([instantInput, id]);

/** Oldest first, as marketplaces pay. */
export async function listPayableOrders(
  db: Db,
  accountId: string,
  payoutId: string,
  { cursor, limit }: Parsed<'listPayableOrders', 'query'>,
): Promise<Page<PayableOrder>> {
  const { connectionId } = await ownPayout(db, accountId, payoutId);
  const after = readCursor(cursor, orderCursor);
  const rows = await db
    .select({ ...PAYABLE_COLUMNS, createdAt: orders.createdAt })
    .from(orders)
    .where(
      and(
        eq(orders.connectionId, connectionId),
        IS_SALE,
        isNull(orders.payoutId),
        after && sql`(${orders.createdAt}, ${orders.id}) > (${after[0].toISOString()}, ${after[1]})`,
      ),
    )
    .orderBy(orders.createdAt, orders.id)
    .limit(limit + 1);
  return toPage(rows, limit, (order) => [order.createdAt.toISOString(), order.id], payableView);
}
