import { addDays, hoursToMilliseconds } from 'date-fns';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context, Unit } from '../context';
import { idempotencyKeys } from '../database/schema';
import type { Chore } from '../feature';
import { conflict } from './refusals';

const KEPT_DAYS = 7;

export interface Attempt {
  memberId: string;
  key: string;
  requestHash: string;
}

export type Commit = <Answer>(work: (unit: Unit) => Promise<Answer>) => Promise<Answer>;

/**
 * Runs a write at most once for its key. A first attempt costs one statement: the key is stored last, in the write's
 * own transaction. A repeat either is refused by the write or finds the key taken, and then gets the stored answer.
 * A write that does more than one transaction is `lookFirst`, since its effects would not all be rolled back.
 */
export async function runOnce(
  context: Context,
  attempt: Attempt,
  lookFirst: boolean,
  handle: (commit: Commit) => Promise<unknown>,
): Promise<unknown> {
  const earlier = lookFirst && (await storedAnswer(context, attempt));
  if (earlier) return earlier.answer;
  let committed = false;
  const commit: Commit = (work) =>
    context.transact(async (unit) => {
      const answer = await work(unit);
      await storeAnswer(unit, attempt, answer);
      committed = true;
      return answer;
    });
  try {
    const answer = await handle(commit);
    return committed ? answer : await commit(async () => answer);
  } catch (error) {
    const first = await storedAnswer(context, attempt);
    if (!first) throw error;
    return first.answer;
  }
}

// Selecting the member stores nothing for the call that deleted them. A key still in use gets a null hash, which the
// table refuses, so the statement can go out together with the commit.
const STORE_ANSWER = `
  insert into idempotency_keys (member_id, key, request_hash, sealed_answer, expires_at)
  select id, $2, $3, $4, $5 from members where id = $1
  on conflict (member_id, key) do update
    set request_hash = case when idempotency_keys.expires_at <= $6 then $3 end, sealed_answer = $4, expires_at = $5`;

async function storeAnswer({ tx, now, secrets }: Unit, attempt: Attempt, answer: unknown): Promise<void> {
  const { memberId, key, requestHash } = attempt;
  const sealedAnswer = secrets.seal(JSON.stringify(answer));
  const expiresAt = addDays(now, KEPT_DAYS).toISOString();
  await tx.write(STORE_ANSWER, [memberId, key, requestHash, sealedAnswer, expiresAt, now.toISOString()]);
}

async function storedAnswer({ db, now, secrets }: Context, attempt: Attempt): Promise<{ answer: unknown } | undefined> {
  const { memberId, key, expiresAt } = idempotencyKeys;
  const [stored] = await db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(memberId, attempt.memberId), eq(key, attempt.key), gt(expiresAt, now())));
  if (stored && stored.requestHash !== attempt.requestHash) {
    throw conflict('idempotency_key_reused', 'This Idempotency-Key was used for a different request. Send a new key.');
  }
  return stored && { answer: JSON.parse(secrets.open(stored.sealedAnswer)) };
}

export const forgetOldKeys: Chore = {
  name: 'forget old idempotency keys',
  everyMs: hoursToMilliseconds(1),
  async run({ db, now }) {
    await db.delete(idempotencyKeys).where(lte(idempotencyKeys.expiresAt, now()));
  },
};
