import { and, eq } from 'drizzle-orm';
import { dropClaims } from '../orders';
import { members } from '../platform/database/schema';
import type { Handler } from '../platform/http/handlers';
import { wholeList } from '../platform/http/paging';
import { conflict, found } from '../platform/http/refusals';
import { memberView } from './profile';

export const listMembers: Handler<'listMembers'> = async ({ context, actor }) => {
  const rows = await context.db
    .select()
    .from(members)
    .where(eq(members.accountId, actor.accountId))
    .orderBy(members.createdAt, members.id);
  return wholeList(rows.map(memberView));
};

/** Their sessions, and the push tokens on them, go with the row. */
export const removeMember: Handler<'removeMember'> = ({ actor: { accountId }, params, commit }) =>
  commit(async (unit) => {
    const theirs = and(eq(members.id, params.id), eq(members.accountId, accountId));
    const [member] = await unit.tx.select().from(members).where(theirs).for('update');
    if (found(member, 'member').role === 'owner') {
      throw conflict('conflict', 'The owner cannot be removed. To leave, delete the account.');
    }
    await dropClaims(unit, accountId, params.id);
    await unit.tx.delete(members).where(theirs);
    return {};
  });
