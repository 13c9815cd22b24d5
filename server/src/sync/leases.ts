import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { addSeconds } from 'date-fns';
import type { Context } from '../platform/context';
import type { PushKind } from '../platform/database/schema';
import { conflict } from '../platform/http/refusals';
import { newId } from '../platform/ids';

const LEASE = `now() + interval '15 seconds'`;
const RENEW_MS = 3000;
const WAIT_FOR_LEASE_MS = 60_000;
const UNLEASED = '(lease_until is null or lease_until < now())';
const UNRESERVED = '(reserved_until is null or reserved_until < $1)';

export type Step = PushKind | 'send' | 'pollOrders' | 'pollPayouts';

const pushDue = (kind: PushKind): string =>
  `exists (select from push_requests where connection_id = connections.id and kind = '${kind}' and due_at <= $1)`;

/** In order of urgency. */
const DUE: Record<Step, string> = {
  cut: pushDue('cut'),
  pollOrders: 'poll_orders_at <= $1',
  send: 'exists (select from orders where connection_id = connections.id and send_at <= $1)',
  publish: pushDue('publish'),
  price: pushDue('price'),
  pollPayouts: 'poll_payouts_at <= $1',
};
const STEPS = Object.keys(DUE) as Step[];

const leaseDue = (scope: string): string => `
  update connections set lease_id = $2, lease_until = ${LEASE}
  where id = any(array(
    select id from connections where ${scope} and ${UNLEASED} and ${UNRESERVED} and (${Object.values(DUE).join(' or ')})
    limit 200 for no key update skip locked
  )) returning id, account_id as "accountId"`;
const LEASE_ANY = leaseDue('true');
const LEASE_FOR_ACCOUNTS = leaseDue('account_id = any($3::uuid[])');
const SELECT_DUE = `
  select ${STEPS.map((step) => `${DUE[step]} as "${step}"`).join()} from connections
  where id = $2 and lease_id = $3 and ${UNRESERVED}`;

export interface Lease {
  connectionId: string;
  leaseId: string;
}

/** Takes the lease of each connection that has work due and no worker. */
export async function leaseDueConnections(
  { db, now }: Context,
  accountIds?: string[],
): Promise<(Lease & { accountId: string })[]> {
  const leaseId = newId();
  const values = [now().toISOString(), leaseId];
  const rows = await db.run<{ id: string; accountId: string }>(
    accountIds ? LEASE_FOR_ACCOUNTS : LEASE_ANY,
    accountIds ? [...values, accountIds] : values,
  );
  return rows.map(({ id, accountId }) => ({ connectionId: id, accountId, leaseId }));
}

export async function dueSteps({ db, now }: Context, { connectionId, leaseId }: Lease): Promise<Step[]> {
  const [due] = await db.run<Record<Step, boolean | null>>(SELECT_DUE, [now().toISOString(), connectionId, leaseId]);
  return STEPS.filter((step) => due?.[step]);
}

/** Asks the workers to leave a connection alone, and waits for its lease. */
export async function awaitLease({ db, now }: Context, connectionId: string): Promise<Lease> {
  const leaseId = newId();
  for (let waited = 0; waited < WAIT_FOR_LEASE_MS; waited += 100) {
    const taken = await db.run(
      `update connections set lease_id = $2, lease_until = ${LEASE}, reserved_until = null where id = $1 and ${UNLEASED} returning id`,
      [connectionId, leaseId],
    );
    if (taken.length > 0) return { connectionId, leaseId };
    const until = addSeconds(now(), 2).toISOString();
    await db.run('update connections set reserved_until = $2 where id = $1', [connectionId, until]);
    await setTimeout(100);
  }
  throw conflict('conflict', 'The marketplace is still answering earlier calls. Try again in a minute.');
}

/** Keeps the lease while `work` runs. Its signal is aborted if the lease cannot be renewed, or by `stop`. */
export async function whileLeased<Result>(
  { db }: Context,
  lease: Lease,
  work: (signal: AbortSignal) => Promise<Result>,
  stop = new AbortController(),
): Promise<Result> {
  // Every call in a batch listens.
  setMaxListeners(0, stop.signal);
  const setLease = (until: string): Promise<unknown[]> =>
    db.run(
      `update connections set lease_until = ${until} where id = $1 and lease_id = $2 and lease_until is not null returning id`,
      [lease.connectionId, lease.leaseId],
    );
  const renewal = setInterval(
    () =>
      void setLease(LEASE).then(
        (rows) => rows.length > 0 || stop.abort(),
        () => stop.abort(),
      ),
    RENEW_MS,
  );
  try {
    return await work(stop.signal);
  } finally {
    clearInterval(renewal);
    await setLease('null');
  }
}
