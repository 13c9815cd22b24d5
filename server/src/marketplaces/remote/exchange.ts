import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../platform/context';
import { MarketplaceFailure } from '../failure';

const TIMEOUT_MS = 10_000;
const DEFAULT_PAUSE_MS = 30_000;
const USER_AGENT = 'ticket-inventory/0.1';

/** Who is calling which marketplace. */
export interface Line {
  name: string;
  now: Clock;
  /** Absent while credentials are being checked. */
  connectionId?: string;
  signal?: AbortSignal;
}

export interface Outgoing {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
  timeoutMs?: number;
}

export interface Reply {
  status: number;
  ok: boolean;
  content: Buffer;
  /** By the marketplace's clock, which is the one that its filters use. */
  at: Date;
}

const pausedUntil = new LRUCache<string, number>({ max: 10_000 });

/** One HTTP call. It answers with a success or a refusal, and throws an outage for anything else. */
export async function exchange(line: Line, outgoing: Outgoing): Promise<Reply> {
  const { name, connectionId } = line;
  const pauseLeft = (pausedUntil.get(connectionId ?? '') ?? 0) - line.now().getTime();
  if (pauseLeft > 0) throw slowDown(name, pauseLeft);

  const { response, content } = await send(line, outgoing);
  const { status, ok, headers } = response;
  const at = new Date(Date.parse(headers.get('date') ?? '') || line.now());
  if (ok || (status >= 400 && status < 500 && status !== 408 && status !== 429)) return { status, ok, content, at };

  const retryAfter = headers.get('retry-after');
  if (status !== 429 && !retryAfter) throw new MarketplaceFailure('outage', `${name} had a fault (HTTP ${status}).`);
  const pauseMs = pauseOf(retryAfter ?? '', at);
  if (connectionId) pausedUntil.set(connectionId, line.now().getTime() + pauseMs);
  throw slowDown(name, pauseMs);
}

async function send(line: Line, outgoing: Outgoing): Promise<{ response: Response; content: Buffer }> {
  const { method, url, headers, body, timeoutMs = TIMEOUT_MS } = outgoing;
  const timeout = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      body,
      headers: { 'user-agent': USER_AGENT, ...headers },
      // Following a redirect would hand the credentials to a host that the operator did not choose.
      redirect: 'manual',
      signal: line.signal ? AbortSignal.any([line.signal, timeout]) : timeout,
    });
    return { response, content: Buffer.from(await response.arrayBuffer()) };
  } catch {
    // The cause is dropped because it can quote a header.
    throw new MarketplaceFailure('outage', `${line.name} did not answer${timeout.aborted ? ' in time' : ''}.`);
  }
}

/** Retry-After is a count of seconds or a date. */
function pauseOf(retryAfter: string, at: Date): number {
  const asked = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - at.getTime();
  return Number.isNaN(asked) ? DEFAULT_PAUSE_MS : Math.min(Math.max(asked, 1000), millisecondsInHour);
}

function slowDown(name: string, pauseMs: number): MarketplaceFailure {
  return new MarketplaceFailure('outage', `${name} asked us to wait before calling again.`, pauseMs);
}
