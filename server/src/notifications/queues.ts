import type { PushData } from '@ticket-inventory/core';
import { minutesToMilliseconds } from 'date-fns';
import type { PgBoss } from 'pg-boss';
import type { Unit } from '../platform/context';
import type { Chore } from '../platform/feature';
import { newId } from '../platform/ids';
import { queueJobs } from '../platform/jobs';

/** Something to tell an account's members. It shows on lock screens, so it holds no barcode, reference or buyer. */
export interface Notice {
  accountId: string;
  title: string;
  body: string;
  data: PushData;
}

/** A notice on its way to one phone. `to` is a push token or a phone number. */
export interface Message extends Notice {
  memberId: string;
  to: string;
}

/** A notice becomes one job for each phone and channel, so that a retry repeats only what did not go out. */
export const QUEUES = { notices: 'notices', push: 'push', sms: 'sms', receipts: 'push-receipts' } as const;

// Twelve retries, from 5 seconds to 15 minutes apart, outlast an outage of about an hour and a half.
const RETRIES = { retryLimit: 12, retryDelay: 5, retryBackoff: true, retryDelayMax: 900 };

/** Sent only if the caller's transaction commits. */
export async function queueNotice(unit: Unit, notice: Notice): Promise<void> {
  await queueJobs(unit, QUEUES.notices, [{ data: notice }]);
}

/**
 * Queues the jobs that follow from one in hand. An account deleted meanwhile gets none, and one being deleted now
 * waits, so that `dropNotices` finds them.
 */
export async function queueFollowUps(
  unit: Unit,
  queue: string,
  followUps: readonly { accountId: string }[],
  startAfter?: number,
): Promise<void> {
  if (followUps.length === 0) return;
  const accountIds = [...new Set(followUps.map(({ accountId }) => accountId))];
  const rows = await unit.tx.run<{ id: string }>('select id from accounts where id = any($1::uuid[]) for key share', [
    accountIds,
  ]);
  const present = new Set(rows.map(({ id }) => id));
  const jobs = followUps.filter(({ accountId }) => present.has(accountId)).map((data) => ({ data, startAfter }));
  await queueJobs(unit, queue, jobs);
}

export async function dropNotices({ tx }: Unit, accountId: string): Promise<void> {
  await tx.run(`delete from pgboss.job where name = any($1::text[]) and data->>'accountId' = $2`, [
    Object.values(QUEUES),
    accountId,
  ]);
}

export async function openQueues(jobs: PgBoss): Promise<void> {
  for (const name of Object.values(QUEUES)) {
    // Workers poll, because a NOTIFY with each job would make the commits of incoming orders wait for each other.
    await jobs.createQueue(name, { ...RETRIES, expireInSeconds: 300, heartbeatSeconds: 20 });
    // pg-boss looks a queue up on first use. Inside a transaction the embedded database would never answer that.
    await jobs.findJobs(name, { id: newId() });
  }
}

export const forgetFinishedJobs: Chore = {
  name: 'forget finished notification jobs',
  everyMs: minutesToMilliseconds(1),
  async run({ jobs }) {
    for (const name of Object.values(QUEUES)) await jobs.deleteStoredJobs(name);
  },
};
