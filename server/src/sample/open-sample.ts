import { randomBytes } from 'node:crypto';
import type { Session } from '@ticket-inventory/core';
import { createAccount, eraseAccount, startSession } from '../accounts';
import type { Context } from '../platform/context';
import { hashToken } from '../platform/http/authenticate';
import type { Handlers } from '../platform/http/handlers';
import { SAMPLE_MARKETPLACES } from './catalogue';
import { player } from './play';
import { SAMPLE_RULE, stockUp } from './stock-up';
import { trade } from './trade';

export async function openSample(context: Context, handlers: Partial<Handlers>): Promise<Session> {
  // With no password, nobody can sign in to it again.
  const person = {
    email: `sample-${randomBytes(6).toString('hex')}@example.com`,
    name: 'Sample seller',
    passwordHash: '',
  };
  const session = await context.transact(async (unit) => {
    const owner = await createAccount(unit, person, { name: 'Sample account', sample: true });
    return startSession(unit, owner.id);
  });
  const { accountId, id: memberId, name, role } = session.member;
  const owner = { accountId, memberId, name, role, tokenHash: hashToken(session.token) };
  const play = player(context, handlers, owner);
  try {
    for (const id of SAMPLE_MARKETPLACES)
      await play(context.now(), 'connectMarketplace', { params: { id }, body: { simulated: true } });
    const rule = await play(context.now(), 'createRule', { body: SAMPLE_RULE });
    await trade(context, play, await context.transact((unit) => stockUp(unit, owner, rule.id)));
    return session;
  } catch (error) {
    await context.transact((unit) => eraseAccount(unit, accountId));
    throw error;
  }
}
