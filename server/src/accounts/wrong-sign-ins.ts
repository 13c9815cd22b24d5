import { addMinutes, differenceInSeconds, minutesToMilliseconds } from 'date-fns';
import { and, eq, gt, gte, inArray, lte, sql } from 'drizzle-orm';
import type { Context, Unit } from '../platform/context';
import { wrongSignIns } from '../platform/database/schema';
import type { Chore } from '../platform/feature';
import { TooManyTries } from '../platform/http/rate-limits';

const MAX_WRONG_TRIES = 10;
// Short, because a stranger who knows an email can use up its tries.
const WINDOW_MINUTES = 5;

const { emailHash, count, expiresAt } = wrongSignIns;

/** Limits guesses at one email, from however many addresses and processes they come. */
export async function refuseGuessing({ db, now, secrets }: Context, email: string): Promise<void> {
  const at = now();
  const [spent] = await db
    .select({ expiresAt })
    .from(wrongSignIns)
    .where(and(eq(emailHash, secrets.hash(email)), gte(count, MAX_WRONG_TRIES), gt(expiresAt, at)));
  if (spent) throw new TooManyTries(differenceInSeconds(spent.expiresAt, at, { roundingMethod: 'ceil' }));
}

export async function countWrongSignIn({ db, now, secrets }: Context, email: string): Promise<void> {
  const running = gt(expiresAt, now());
  await db
    .insert(wrongSignIns)
    .values({ emailHash: secrets.hash(email), count: 1, expiresAt: addMinutes(now(), WINDOW_MINUTES) })
    .onConflictDoUpdate({
      target: emailHash,
      set: {
        count: sql`case when ${running} then ${count} + 1 else 1 end`,
        expiresAt: sql`case when ${running} then ${expiresAt} else excluded.expires_at end`,
      },
    });
}

export async function clearWrongSignIns({ tx, secrets }: Unit, emails: readonly string[]): Promise<void> {
  await tx.delete(wrongSignIns).where(
    inArray(
      emailHash,
      emails.map((email) => secrets.hash(email)),
    ),
  );
}

export const forgetWrongSignIns: Chore = {
  name: 'forget wrong sign-ins',
  everyMs: minutesToMilliseconds(WINDOW_MINUTES),
  async run({ db, now }) {
    await db.delete(wrongSignIns).where(lte(expiresAt, now()));
  },
};
