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
