import { eq } from 'drizzle-orm';
import { withdrawAccount } from '../connections';
import { dropNotices } from '../notifications';
import type { Unit } from '../platform/context';
import { accounts, members } from '../platform/database/schema';
import type { Handler } from '../platform/http/handlers';
import { clearWrongSignIns } from './wrong-sign-ins';

export const deleteAccount: Handler<'deleteAccount'> = async ({ context, actor: { accountId }, commit }) => {
  const notDelisted = await withdrawAccount(context, accountId);
  return commit(async (unit) => {
    await eraseAccount(unit, accountId);
    return { notDelisted };
  });
};

/** Every record of an account refers to its row, so deleting that takes files and credentials too. */
export async function eraseAccount(unit: Unit, accountId: string): Promise<void> {
  const people = await unit.tx.select({ email: members.email }).from(members).where(eq(members.accountId, accountId));
  await unit.tx.delete(accounts).where(eq(accounts.id, accountId));
  await clearWrongSignIns(
    unit,
    people.map(({ email }) => email),
  );
  await dropNotices(unit, accountId);
  unit.afterCommit(() => unit.context.hints.send(accountId, ['members']));
}
