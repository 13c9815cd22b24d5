import { randomBytes } from 'node:crypto';
import type { Session } from '@ticket-inventory/core';
import { createAccount, startSession } from '../accounts';
import type { Unit } from '../platform/context';
import { hashToken } from '../platform/http/authenticate';
import type { Handlers } from '../platform/http/handlers';
import { SAMPLE_MARKETPLACES } from './catalogue';
import { player } from './play';
import { SAMPLE_RULE, stockUp } from './stock-up';
import { trade } from './trade';

/** One transaction, so that the workers start on it only once it is whole, and a failure leaves nothing. */
export async function openSample(unit: Unit, handlers: Partial<Handlers>): Promise<Session> {
  // With no password, nobody can sign in to it again.
  const person = {
    email: `sample-${randomBytes(6).toString('hex')}@example.com`,
    name: 'Sample seller',
    passwordHash: '',
  };
  const {
    accountId,
    id: memberId,
    name,
    role,
  } = await createAccount(unit, person, { name: 'Sample account', sample: true });
  const session = await startSession(unit, memberId);
  const owner = { accountId, memberId, name, role, tokenHash: hashToken(session.token) };
  const play = player(unit, handlers, owner);
  for (const id of SAMPLE_MARKETPLACES) {
    await play(unit.now, 'connectMarketplace', { params: { id }, body: { simulated: true } });
  }
  const rule = await play(unit.now, 'createRule', { body: SAMPLE_RULE });
  await trade(unit, play, await stockUp(unit, owner, rule.id));
  return session;
}
