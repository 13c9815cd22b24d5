import {
  type Cents,
  dayInput,
  id,
  moneyText,
  type Page,
  type Parsed,
  type Payout,
  type PayoutDetail,
} from '@ticket-inventory/core';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Db } from '../platform/database/database';
import { orders, type PayoutRow, payouts } from '../platform/database/schema';
import { readCursor, toPage } from '../platform/http/paging';
import { found } from '../platform/http/refusals';
import { balanceOf } from './balance';
import { PAYABLE_COLUMNS, payableView } from './payout-orders';

const payoutCursor = z.tuple([dayInput, id]);

export async function listPayouts(
  db: Db,
  accountId: string,
  { marketplace, state, cursor, limit }: Parsed<'listPayouts', 'query'>,
): Promise<Page<Payout>> {
  const after = readCursor(cursor, payoutCursor);
  const rows = await db
    .select()
    .from(payouts)
    .where(
      and(
        eq(payouts.accountId, accountId),
        marketplace && eq(payouts.marketplace, marketplace),
        state && eq(payouts.state, state),
        after && sql`(${payouts.receivedAt}, ${payouts.id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(payouts.receivedAt), desc(payouts.id))
    .limit(limit + 1);
  const covered = await db
    .select({
      payoutId: orders.payoutId,
      orderIds: sql<string[]>`json_agg(${orders.id} order by ${orders.id})`,
      payoutExpected: sql`sum(${orders.payoutExpected})`.mapWith(orders.payoutExpected),
    })
    .from(orders)
    .where(
      inArray(
        orders.payoutId,
        rows.map((row) => row.id),
      ),
    )
    .groupBy(orders.payoutId);
  const byPayout = new Map(covered.map((sum) => [sum.payoutId, sum]));
  return toPage(
    rows,
    limit,
    (row) => [row.receivedAt, row.id],
    (row) => {
      const sum = byPayout.get(row.id);
      return payoutView(row, sum?.orderIds ?? [], sum ? [sum] : []);
    },
  );
}

export async function readPayout(db: Db, accountId: string, payoutId: string): Promise<PayoutDetail> {
  const payout = await ownPayout(db, accountId, payoutId);
  const covered = await db.select(PAYABLE_COLUMNS).from(orders).where(eq(orders.payoutId, payoutId)).orderBy(orders.id);
  return {
    ...payoutView(
      payout,
      covered.map((order) => order.id),
      covered,
    ),
    orders: covered.map(payableView),
  };
}

export async function ownPayout(db: Db, accountId: string, payoutId: string): Promise<PayoutRow> {
  const [payout] = await db.select().from(payouts).where(isOwn(accountId, payoutId));
  return found(payout, 'payout');
}

export async function lockPayout(tx: Db, accountId: string, payoutId: string): Promise<PayoutRow> {
  const [payout] = await tx.select().from(payouts).where(isOwn(accountId, payoutId)).for('no key update');
  return found(payout, 'payout');
}

function isOwn(accountId: string, payoutId: string): SQL | undefined {
  return and(eq(payouts.id, payoutId), eq(payouts.accountId, accountId));
}

function payoutView(row: PayoutRow, orderIds: string[], covered: readonly { payoutExpected: Cents }[]): Payout {
  const { accountId, marketplace, simulated, externalPayoutId, receivedAt, adjustments, state, note } = row;
  const { expected, difference } = balanceOf(row.amount, covered);
  return {
    ...{ id: row.id, accountId, marketplace, simulated, externalPayoutId, receivedAt, adjustments, state, note },
    amount: moneyText(row.amount),
    expected: moneyText(expected),
    difference: moneyText(difference),
    orderIds,
  };
}
