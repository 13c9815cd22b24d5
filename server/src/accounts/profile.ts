import {
  type Member,
  NOTICE_TYPES,
  type NotifyPrefs,
  type Parsed,
  PHONE_NUMBER_HINT,
  type Profile,
  readPhoneNumber,
} from '@ticket-inventory/core';
import { eq } from 'drizzle-orm';
import { channelsOf } from '../notifications';
import type { Db } from '../platform/database/database';
import { accounts, type MemberRow, members } from '../platform/database/schema';
import type { Handler } from '../platform/http/handlers';
import { invalid, notSignedIn } from '../platform/http/refusals';
import type { Settings } from '../platform/settings';

export const readProfile: Handler<'readProfile'> = ({ context, actor }) =>
  profileOf(context.db, context.settings, actor.memberId);

export const editProfile: Handler<'editProfile'> = ({ context, actor, body, commit }) =>
  commit(async ({ tx }) => {
    const own = eq(members.id, actor.memberId);
    const [member] = await tx.select().from(members).where(own).for('no key update');
    if (!member) throw notSignedIn();
    const notifyPrefs = withSwitches(member.notifyPrefs, body.notifyPrefs);
    await tx
      .update(members)
      .set({ name: body.name, phone: phoneToStore(body.phone), notifyPrefs })
      .where(own);
    return profileOf(tx, context.settings, actor.memberId);
  });

export async function profileOf(db: Db, settings: Settings, memberId: string): Promise<Profile> {
  const [row] = await db
    .select({ member: members, account: accounts })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.accountId))
    .where(eq(members.id, memberId));
  if (!row) throw notSignedIn();
  const { member, account } = row;
  return {
    member: memberView(member),
    account: { ...account, createdAt: account.createdAt.toISOString() },
    server: { ...channelsOf(settings, account), simulator: settings.simulator },
  };
}

export function memberView({ id, accountId, email, name, role, phone, notifyPrefs }: MemberRow): Member {
  return { id, accountId, userId: id, email, name, role, phone, notifyPrefs };
}

function phoneToStore(typed: string | null | undefined): string | null | undefined {
  if (typed === undefined) return undefined;
  if (!typed) return null;
  const number = readPhoneNumber(typed);
  if (!number) throw invalid({ phone: PHONE_NUMBER_HINT });
  return number;
}

function withSwitches(prefs: NotifyPrefs, changed: Parsed<'editProfile', 'body'>['notifyPrefs']): NotifyPrefs {
  return Object.fromEntries(NOTICE_TYPES.map((type) => [type, { ...prefs[type], ...changed?.[type] }])) as NotifyPrefs;
}
