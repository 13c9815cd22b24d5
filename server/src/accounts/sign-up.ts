import type { NotifyPrefs } from '@ticket-inventory/core';
import type { Unit } from '../platform/context';
import { accounts, type MemberRow, members } from '../platform/database/schema';
import type { Handler } from '../platform/http/handlers';
import { conflict } from '../platform/http/refusals';
import { newId } from '../platform/ids';
import { redeemInvite } from './invites';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

type Person = Pick<MemberRow, 'email' | 'name' | 'passwordHash'>;

const EMAIL_TAKEN = 'This email already has an account. Sign in, or use another email.';

const FIRST_PREFS: NotifyPrefs = {
  new_order: { push: true, sms: false },
  order_deadline: { push: true, sms: false },
  sync_error: { push: true, sms: false },
  price_change: { push: false, sms: false },
  payout_received: { push: true, sms: false },
};

export const signUp: Handler<'signUp'> = async ({ body: { email, name, password, inviteCode }, commit }) => {
  const person = { email, name: name || nameFromEmail(email), passwordHash: await hashPassword(password) };
  return commit(async (unit) => {
    const member = inviteCode
      ? await addMember(unit, {
          ...person,
          id: newId(),
          role: 'assistant',
          accountId: await redeemInvite(unit, inviteCode),
        })
      : await createAccount(unit, person, { name: person.name, sample: false });
    return startSession(unit, member.id);
  });
};

/** Answers with the new account's owner. */
export async function createAccount(
  unit: Unit,
  owner: Person,
  account: { name: string; sample: boolean },
): Promise<MemberRow> {
  const [accountId, ownerUserId] = [newId(), newId()];
  await unit.tx.insert(accounts).values({ ...account, id: accountId, ownerUserId, createdAt: unit.now });
  return addMember(unit, { ...owner, id: ownerUserId, role: 'owner', accountId });
}

async function addMember(
  unit: Unit,
  fields: Person & Pick<MemberRow, 'id' | 'role' | 'accountId'>,
): Promise<MemberRow> {
  const [member] = await unit.tx
    .insert(members)
    .values({ ...fields, notifyPrefs: FIRST_PREFS, createdAt: unit.now })
    .onConflictDoNothing({ target: members.email })
    .returning();
  if (!member) throw conflict('conflict', EMAIL_TAKEN, { fields: { email: EMAIL_TAKEN } });
  if (member.role === 'assistant') unit.afterCommit(() => unit.context.hints.send(member.accountId, ['members']));
  return member;
}

function nameFromEmail(email: string): string {
  return email.slice(0, email.lastIndexOf('@'));
}
