import { addMilliseconds, addMinutes } from 'date-fns';

/**
 * `refused`: the marketplace answered no, so the call had no effect.
 * `outage`: no usable answer came, so it may or may not have had one.
 * `unauthorised`: the credentials no longer work, and the seller must connect again.
 */
export type FailureKind = 'refused' | 'outage' | 'unauthorised';

/** Its message is shown to the seller, so it holds no secret. */
export class MarketplaceFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    /** The marketplace asked not to be called for this long. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

const BACKOFF_MINUTES = [1, 5, 15];

/** When to try again, or null once the retries are used up. Being asked to slow down does not use one. */
export function nextTry(
  { retryAfterMs }: MarketplaceFailure,
  attempts: number,
  now: Date,
): { attempts: number; dueAt: Date | null } {
  if (retryAfterMs > 0) return { attempts: Math.max(attempts, 1), dueAt: addMilliseconds(now, retryAfterMs) };
  const minutes = BACKOFF_MINUTES[attempts];
  return { attempts: attempts + 1, dueAt: minutes === undefined ? null : addMinutes(now, minutes) };
}
