import { setTimeout } from 'node:timers/promises';
import { readConnection } from '../marketplaces';
import type { Context } from '../platform/context';
import { connections } from '../platform/database/schema';
import type { Stop } from '../platform/feature';
import { recordHealth } from './health';
import { type Lane, openLane } from './lane';
import { dueSteps, type Lease, leaseDueConnections, type Step, whileLeased } from './leases';
import { pollOrders, pollPayouts } from './polls';
import { pushOffers } from './pushes';
import { sendOrders } from './sends';

const SWEEP_MS = 500;
/** Between rounds, so that a run of sales merges into few pushes. */
const GATHER_MS = 100;
const WAKE_GATHER_MS = 20;

/** Each does one batch, and says whether more is waiting. */
const RUN: Record<Step, (lane: Lane) => Promise<boolean>> = {
  cut: (lane) => pushOffers(lane, 'cut'),
  publish: (lane) => pushOffers(lane, 'publish'),
  price: (lane) => pushOffers(lane, 'price'),
  send: sendOrders,
  pollOrders: (lane) => pollOrders(lane).then(() => false),
  pollPayouts: (lane) => pollPayouts(lane).then(() => false),
};

/** Every connection with work gets a worker of its own, so a slow marketplace delays no other. */
export async function startWorkers(context: Context): Promise<Stop> {
  // The embedded database has one process, so any lease was left by a crash.
  if (!context.settings.databaseUrl) await context.db.update(connections).set({ leaseUntil: null });
  const running = new Map<AbortController, Promise<void>>();
  const woken = new Set<string>();
  const wake = (accountId: string): void => void woken.add(accountId);
  const report = (err: unknown): void => context.log.warn({ err }, 'Marketplace work was interrupted');
  let stopping = false;

  const startDue = async (accountIds?: string[]): Promise<void> => {
    for (const lease of await leaseDueConnections(context, accountIds)) {
      const stop = new AbortController();
      const worker = whileLeased(context, lease, (signal) => workThrough(context, lease, signal, () => stopping), stop)
        .then(
          () => wake(lease.accountId),
          (error: unknown) => void (stop.signal.aborted || report(error)),
        )
        .finally(() => running.delete(stop));
      running.set(stop, worker);
    }
  };

  context.wakeups.on('sync', wake);
  const dispatcher = (async () => {
    for (let sweptAt = -Infinity; !stopping; await setTimeout(WAKE_GATHER_MS)) {
      const sweep = performance.now() - sweptAt > SWEEP_MS;
      if (sweep) sweptAt = performance.now();
      const accountIds = [...woken];
      woken.clear();
      if (sweep || accountIds.length > 0) await startDue(sweep ? undefined : accountIds).catch(report);
    }
  })();

  return async () => {
    stopping = true;
    await dispatcher;
    await Promise.race([Promise.all(running.values()), setTimeout(2000, undefined, { ref: false })]);
    for (const stop of running.keys()) stop.abort();
    await Promise.all(running.values());
  };
}

async function workThrough(
  context: Context,
  lease: Lease,
  signal: AbortSignal,
  stopping: () => boolean,
): Promise<void> {
  while (!stopping()) {
    const [steps, connection] = await Promise.all([
      dueSteps(context, lease),
      readConnection(context.db, lease.connectionId),
    ]);
    if (!connection || steps.length === 0) return;
    const lanes: Lane[] = [];
    let more = false;
    for (const step of steps) {
      const lane = openLane(context, connection, signal);
      lanes.push(lane);
      more = (await RUN[step](lane)) || more;
      if (lane.failures.some(({ retryAfterMs }) => retryAfterMs > 0)) break;
    }
    await recordHealth(context, connection, lanes);
    if (!more) await setTimeout(GATHER_MS);
  }
}
