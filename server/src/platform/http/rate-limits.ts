import type { CallName } from '@ticket-inventory/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from './refusals';

/** Calls a minute from one address, for callers with no session. */
const PER_MINUTE: Partial<Record<CallName, number>> = { signIn: 30, signUp: 60, openSample: 20 };
const OTHER_PER_MINUTE = 1200;

export class TooManyTries extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'too_many_tries', `Too many tries. Wait ${retryAfterSeconds} seconds, then try again.`);
  }
}

export function anonymousLimits(app: FastifyInstance): (name: CallName, request: FastifyRequest) => Promise<void> {
  const counter = (max: number) => app.createRateLimit({ max, timeWindow: '1 minute' });
  const counters = new Map(Object.entries(PER_MINUTE).map(([name, max]) => [name, counter(max)]));
  const other = counter(OTHER_PER_MINUTE);
  return async (name, request) => {
    const verdict = await (counters.get(name) ?? other)(request);
    if (!verdict.isAllowed && verdict.isExceeded) throw new TooManyTries(verdict.ttlInSeconds);
  };
}
