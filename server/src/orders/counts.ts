import { DUE_SOON_HOURS, ORDER_COUNT_CAP, type OrderCounts } from '@ticket-inventory/core';
import { addHours } from 'date-fns';
import type { Context } from '../platform/context';
import { found } from '../platform/http/refusals';
import { FIRST_DEADLINE } from './queue';

const open = (state: string): string => `state = '${state}' and queue_at is not null`;

const FILTERS: Record<keyof OrderCounts, string> = {
  new: open('new'),
  accepted: open('accepted'),
  fulfilled: `closed_tab = 'fulfilled'`,
  rejected: `closed_tab = 'rejected'`,
  completed: `closed_tab = 'completed'`,
  refused: `queue_at < '${FIRST_DEADLINE}'`,
  overdue: `queue_at between '${FIRST_DEADLINE}' and $2`,
  dueSoon: 'queue_at > $2 and queue_at <= $3',
  attention: 'queue_at <= $3',
};

const COUNT = `select ${Object.entries(FILTERS)
  .map(
    ([name, filter]) =>
      `(select count(*)::int from (select from orders where account_id = $1 and ${filter} limit ${ORDER_COUNT_CAP}) capped) as "${name}"`,
  )
  .join()}`;

export async function countOrders({ db, now }: Context, accountId: string): Promise<OrderCounts> {
  const at = now();
  const [counts] = await db.run<OrderCounts>(COUNT, [
    accountId,
    at.toISOString(),
    addHours(at, DUE_SOON_HOURS).toISOString(),
  ]);
  return found(counts, 'account');
}
