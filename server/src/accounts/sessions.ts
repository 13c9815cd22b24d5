import { randomBytes } from 'node:crypto';
import type { Session } from '@ticket-inventory/core';
import { and, eq } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import { members, sessions } from '../platform/database/schema';
import { hashToken } from '../platform/http/authenticate';
import type { Handler } from '../platform/http/handlers';
import { notSignedIn } from '../platform/http/refusals';
import { passwordMatches } from './passwords';
import { profileOf } from './profile';
import { clearWrongSignIns, countWrongSignIn, refuseGuessing } from './wrong-sign-ins';

const NO_MATCH = 'That email and password do not match. Check both and try again.';

export const signIn: Handler<'signIn'> = async ({ context, body: { email, password }, commit }) => {
  await refuseGuessing(context, email);
  const [member] = await context.db.select().from(members).where(eq(members.email, email));
  if (!(await passwordMatches(password, member?.passwordHash)) || !member) {
    await countWrongSignIn(context, email);
    throw notSignedIn(NO_MATCH);
  }
  return commit(async (unit) => {
    // A reset while the password was being checked must not leave a session that the old one opened.
    const unchanged = and(eq(members.id, member.id), eq(members.passwordHash, member.passwordHash));
    const [still] = await unit.tx.select({ id: members.id }).from(members).where(unchanged).for('share');
    if (!still) throw notSignedIn(NO_MATCH);
    await clearWrongSignIns(unit, [email]);
    return startSession(unit, member.id);
  });
};

export const signOut: Handler<'signOut'> = async ({ context, actor }) => {
  await context.db.delete(sessions).where(eq(sessions.tokenHash, actor.tokenHash));
  // Every process answers this hint by closing the sockets of ended sessions.
  context.hints.send(actor.accountId, ['members']);
  return {};
};

export async function startSession({ tx, now, context }: Unit, memberId: string): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await tx.insert(sessions).values({ tokenHash: hashToken(token), memberId, createdAt: now });
  return { token, ...(await profileOf(tx, context.settings, memberId)) };
}
