import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { members, sessions } from '../platform/database/schema';
import { OperatorError } from '../platform/operator-error';
import { hashPassword } from './passwords';
import { readableCode } from './readable-code';
import { clearWrongSignIns } from './wrong-sign-ins';

/** Gives a member a new random password, signs them out everywhere, and answers with the password. */
export async function resetPassword(context: Context, typedEmail: string): Promise<string> {
  const email = typedEmail.trim().toLowerCase();
  const password = readableCode(4).toLowerCase();
  const passwordHash = await hashPassword(password);
  await context.transact(async (unit) => {
    const [member] = await unit.tx.update(members).set({ passwordHash }).where(eq(members.email, email)).returning();
    if (!member) throw new OperatorError(`No member has the email ${email}.`);
    await unit.tx.delete(sessions).where(eq(sessions.memberId, member.id));
    await clearWrongSignIns(unit, [email]);
    unit.afterCommit(() => context.hints.send(member.accountId, ['members']));
  });
  return password;
}
