import { hoursToMilliseconds, subHours } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import { eraseAccount } from '../accounts';
import { accounts } from '../platform/database/schema';
import type { Chore } from '../platform/feature';

const KEPT_HOURS = 7 * 24;

export const deleteOldSamples: Chore = {
  name: 'delete old sample accounts',
  everyMs: hoursToMilliseconds(1),
  async run({ db, now, transact }) {
    const old = and(eq(accounts.sample, true), lte(accounts.createdAt, subHours(now(), KEPT_HOURS)));
    for (const { id } of await db.select({ id: accounts.id }).from(accounts).where(old)) {
      await transact((unit) => eraseAccount(unit, id));
    }
  },
};
