import type { NoticeType } from '@ticket-inventory/core';
import { eventually, type Seller, type TestServer } from '../../testing';
import { QUEUES, queueNotice } from '../queues';

export function notify(
  { context }: TestServer,
  seller: Seller,
  title: string,
  type: NoticeType = 'new_order',
  body = 'Two seats',
): Promise<void> {
  return context.transact((unit) =>
    queueNotice(unit, { accountId: seller.session.account.id, title, body, data: { type } }),
  );
}

/** Waits until every notice and message that is due has been tried. Retries and receipts that wait are left. */
export async function noticesSettled({ context }: TestServer): Promise<void> {
  const due = `select name, state from pgboss.job where name = any($1::text[])
    and (state = 'active' or (state < 'active' and start_after <= now()))`;
  await eventually(
    () => context.db.run(due, [Object.values(QUEUES)]),
    ({ length }) => length === 0,
  );
}

/** pg-boss keeps the database's time, which a test cannot move, so the waiting jobs are brought forward instead. */
export async function skipWaits(server: TestServer): Promise<void> {
  await server.context.db.run(`update pgboss.job set start_after = now() where state < 'active'`);
  await noticesSettled(server);
}

export async function loggedFor(seller: Seller): Promise<string[]> {
  const { items } = await seller.call('listNotifications');
  return items.map(({ type, channel, status }) => `${type} ${channel} ${status}`);
}
