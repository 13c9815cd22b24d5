import { noticeTypesFor } from '@ticket-inventory/core';
import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { accounts, members, sessions } from '../platform/database/schema';
import { type Channel, channelsOf } from './channels';
import type { Message, Notice } from './queues';

type Recipients = (notice: Notice, channel: Channel) => Pick<Message, 'memberId' | 'to'>[];

/** Who wants each of these notices now, read in one query. */
export async function readRecipients({ db, settings }: Context, notices: readonly Notice[]): Promise<Recipients> {
  const accountIds = [...new Set(notices.map(({ accountId }) => accountId))];
  const reachable = await db
    .select({
      accountId: members.accountId,
      memberId: members.id,
      role: members.role,
      prefs: members.notifyPrefs,
      sample: accounts.sample,
      phone: members.phone,
      pushTokens: sql<string[]>`array_remove(array_agg(${sessions.pushToken}), null)`,
    })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.accountId))
    .leftJoin(sessions, eq(sessions.memberId, members.id))
    .where(and(inArray(members.accountId, accountIds), or(isNotNull(members.phone), isNotNull(sessions.pushToken))))
    .groupBy(members.id, accounts.id);

  return ({ accountId, data }, channel) =>
    reachable
      .filter((member) => member.accountId === accountId && noticeTypesFor(member.role).includes(data.type))
      .filter((member) => member.prefs[data.type][channel] && channelsOf(settings, member)[channel])
      .flatMap(({ memberId, phone, pushTokens }) => {
        const addresses = { push: pushTokens, sms: phone ? [phone] : [] };
        return addresses[channel].map((to) => ({ memberId, to }));
      });
}
