import { z } from 'zod';
import { MarketplaceFailure } from '../failure';
import type { Reply } from './exchange';

const MAX_REASON_LENGTH = 300;

export interface CallOptions {
  query?: Record<string, string | number | boolean>;
  body?: object;
  /** Codes and references in the body, which a refusal must not quote. */
  secrets?: string[];
  timeoutMs?: number;
}

export type Send = (method: string, path: string, options: CallOptions) => Promise<Reply>;

/** A marketplace's JSON API, over a `send` that signs each call in the marketplace's own way. */
export class RemoteApi {
  constructor(
    readonly name: string,
    private readonly send: Send,
  ) {}

  async call(method: string, path: string, options: CallOptions = {}): Promise<Reply> {
    return this.accepted(await this.send(method, path, options), options);
  }

  /** Null if there is no such thing. */
  async callIfThere(method: string, path: string, options: CallOptions = {}): Promise<Reply | null> {
    const reply = await this.send(method, path, options);
    return reply.status === 404 ? null : this.accepted(reply, options);
  }

  async read<Shape>(shape: z.ZodType<Shape>, method: string, path: string, options?: CallOptions): Promise<Shape> {
    return this.parse(shape, await this.call(method, path, options));
  }

  async find<Shape>(shape: z.ZodType<Shape>, path: string): Promise<Shape | null> {
    const reply = await this.callIfThere('GET', path);
    return reply && this.parse(shape, reply);
  }

  parse<Shape>(shape: z.ZodType<Shape>, reply: Reply): Shape {
    const parsed = shape.safeParse(jsonOf(reply));
    if (parsed.success) return parsed.data;
    throw new MarketplaceFailure('outage', `${this.name} sent an answer that could not be read.`);
  }

  /** A refusal in our own words, which follow the marketplace's name. */
  refusal(predicate: string): MarketplaceFailure {
    return new MarketplaceFailure('refused', `${this.name} ${predicate}`);
  }

  private accepted(reply: Reply, { secrets = [] }: CallOptions): Reply {
    if (reply.ok) return reply;
    if (reply.status === 401) throw credentialsRefused(this.name);
    const words = wordsOf(complaint.safeParse(jsonOf(reply)).data).join(' ');
    const reason = secrets.reduce((text, secret) => text.replaceAll(secret, '…'), words).slice(0, MAX_REASON_LENGTH);
    throw this.refusal(reason ? `refused: ${reason}` : `refused without a reason (HTTP ${reply.status}).`);
  }
}

export function credentialsRefused(name: string): MarketplaceFailure {
  return new MarketplaceFailure('unauthorised', `${name} does not accept these credentials. Connect with new ones.`);
}

/** For `.catch` on the order feed. While that is refused sales go unseen, so the seller is told as of lost credentials. */
export function feedRefused(failure: unknown): never {
  if (!isRefusal(failure)) throw failure;
  throw new MarketplaceFailure('unauthorised', `New orders cannot be read. ${failure.message}`);
}

export function isRefusal(failure: unknown): failure is MarketplaceFailure {
  return failure instanceof MarketplaceFailure && failure.kind === 'refused';
}

/** For `.catch`, where a refusal only means that there is nothing to be had. */
export function nullIfRefused(failure: unknown): null {
  if (isRefusal(failure)) return null;
  throw failure;
}

/** An empty body reads as an empty object, and one that is not JSON as undefined. */
export function jsonOf({ content }: Reply): unknown {
  try {
    return JSON.parse(content.toString() || '{}');
  } catch {
    return undefined;
  }
}

const complaint = z
  .object({ message: z.unknown(), error: z.unknown(), errors: z.unknown(), code: z.unknown() })
  .partial()
  .transform(({ code, ...said }) => (wordsOf(said).length > 0 ? said : code));

function wordsOf(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(wordsOf) : [];
}
