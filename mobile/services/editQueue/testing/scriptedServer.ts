import type { ListingDetail, Session } from '@ticket-inventory/core';
import { randomUUID } from 'expo-crypto';
import { api, CallFailure } from '@/services/api';
import { currentSession } from '@/services/state';

export interface SentCall {
  name: string;
  id: string | undefined;
  body: Record<string, unknown>;
  key: string | undefined;
}

export interface ScriptedServer {
  calls: SentCall[];
  /** Fails the next calls, one failure each. Any other call succeeds, and raises the version by one. */
  failWith: (...failures: CallFailure[]) => void;
}

/** Records what the queue puts on the wire. The browser tests run the same flows against the real server. */
export function scriptServer(): ScriptedServer {
  const calls: SentCall[] = [];
  const failures: CallFailure[] = [];
  jest.spyOn(api, 'call').mockImplementation(async (name, input, options) => {
    const { params, body = {} } = input as { params?: { id: string }; body?: Record<string, unknown> };
    const id = params?.id ?? (body.id as string | undefined);
    calls.push({ name, id, body, key: options?.idempotencyKey });
    const failure = failures.shift();
    if (failure) throw failure;
    if (name === 'addBarcode') return { id: randomUUID(), codeEnding: '' } as never;
    return { ...sampleListing(), ...body, id, version: Number(body.version ?? 0) + 1 } as never;
  });
  return { calls, failWith: (...next) => void failures.push(...next) };
}

export function failure(status: number, code: string, current?: unknown): CallFailure {
  return new CallFailure({ status, code, message: `Answered ${code}.`, current });
}

export function signInAs(userId: string): void {
  currentSession.set({ token: 'token', member: { userId } } as Session);
}

export function sampleListing(fields: Partial<ListingDetail> = {}): ListingDetail {
  const eventId = randomUUID();
  const start = { startsAt: '2098-03-01T00:30:00.000Z', startsAtZone: { offsetMinutes: -300, label: 'EST' } };
  return {
    id: randomUUID(),
    accountId: randomUUID(),
    eventId,
    event: { id: eventId, name: 'Winter Classic', venue: 'Harbor Arena', venueTimeZone: 'America/New_York', ...start },
    section: '112',
    row: 'C',
    priceLevel: null,
    seatFrom: 1,
    seatTo: 4,
    quantityTotal: 4,
    quantityAvailable: 4,
    split: 'any',
    ticketType: 'mobile',
    costEach: '60.00',
    price: '100.00',
    floor: '80.00',
    ceiling: null,
    notes: null,
    pricingRuleId: null,
    paused: false,
    state: 'live',
    targets: ['stubhub'],
    liveOn: ['stubhub'],
    failingOn: [],
    version: 1,
    updatedAt: '2027-01-01T00:00:00.000Z',
    freeSeats: [1, 2, 3, 4],
    marketplaces: [],
    priceChanges: [],
    ...fields,
  };
}
