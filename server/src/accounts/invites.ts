import { addHours } from 'date-fns';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { Unit } from '../platform/context';
import { invites } from '../platform/database/schema';
import type { Handler } from '../platform/http/handlers';
import { wholeList } from '../platform/http/paging';
import { conflict, found, invalid } from '../platform/http/refusals';
import { newId } from '../platform/ids';
import type { Secrets } from '../platform/secrets';
import { readableCode } from './readable-code';

const VALID_HOURS = 7 * 24;
const MAX_OPEN_INVITES = 200;

export const createInvite: Handler<'createInvite'> = ({ actor: { accountId }, commit }) =>
  commit(async ({ tx, now, secrets }) => {
    const own = eq(invites.accountId, accountId);
    await tx.delete(invites).where(and(own, lte(invites.expiresAt, now)));
    if ((await tx.$count(invites, own)) >= MAX_OPEN_INVITES) {
      throw conflict('conflict', `An account can have ${MAX_OPEN_INVITES} unused invites. Withdraw one first.`);
    }
    const code = readableCode(3);
    const invite = {
      id: newId(),
      accountId,
      codeHash: hashCode(secrets, code),
      createdAt: now,
      expiresAt: addHours(now, VALID_HOURS),
    };
    await tx.insert(invites).values(invite);
    return { ...inviteView(invite), code };
  });

export const listInvites: Handler<'listInvites'> = async ({ context: { db, now }, actor }) => {
  const rows = await db
    .select()
    .from(invites)
    .where(and(eq(invites.accountId, actor.accountId), gt(invites.expiresAt, now())))
    .orderBy(desc(invites.id));
  return wholeList(rows.map(inviteView));
};

export const revokeInvite: Handler<'revokeInvite'> = ({ actor, params, commit }) =>
  commit(async ({ tx }) => {
    const [invite] = await tx
      .delete(invites)
      .where(and(eq(invites.id, params.id), eq(invites.accountId, actor.accountId)))
      .returning();
    found(invite, 'invite');
    return {};
  });

/** Uses the code up, and answers with the account that it joins. */
export async function redeemInvite({ tx, now, secrets }: Unit, code: string): Promise<string> {
  const [invite] = await tx
    .delete(invites)
    .where(and(eq(invites.codeHash, hashCode(secrets, code)), gt(invites.expiresAt, now)))
    .returning();
  if (!invite)
    throw invalid({ inviteCode: 'This invite code is mistyped, used or expired. Check it, or ask for a new one.' });
  return invite.accountId;
}

function hashCode(secrets: Secrets, typed: string): string {
  return secrets.hash(
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, ''),
  );
}

function inviteView({ id, createdAt, expiresAt }: typeof invites.$inferSelect) {
  return { id, createdAt: createdAt.toISOString(), expiresAt: expiresAt.toISOString() };
}
