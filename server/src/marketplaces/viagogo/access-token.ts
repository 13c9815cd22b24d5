import { setTimeout } from 'node:timers/promises';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { type ConnectionRow, connections } from '../../platform/database/schema';
import { MarketplaceFailure } from '../failure';
import type { Line } from '../remote/exchange';
import { unseal } from '../remote/link';
import { type Grant, grantShape, renewGrant } from './grant';

const LOOK_AGAIN_MS = 100;
const MAX_LOOKS = 120;
const STORE_TRIES = 10;

/** Hands out one connection's access token. Across all processes, only one caller at a time renews it. */
export class AccessToken {
  private sealed: string | null;

  constructor(
    private readonly context: Context,
    private readonly connection: ConnectionRow,
    private readonly line: Line,
    private readonly tokenUrl: string,
  ) {
    this.sealed = connection.sealedCredentials;
  }

  /** `refused` is a token that the marketplace has just turned down. */
  async current(refused?: string): Promise<string> {
    for (let look = 0; look < MAX_LOOKS && !this.line.signal?.aborted; look++) {
      const { sealed } = this;
      const grant = unseal(this.context, this.line, grantShape, sealed);
      if (grant.accessToken !== refused && new Date(grant.renewAt) > this.context.now()) return grant.accessToken;
      if (sealed && (await this.claim(sealed))) await this.renew(sealed, grant);
      else await setTimeout(LOOK_AGAIN_MS);
      this.sealed = await this.stored();
    }
    throw new MarketplaceFailure('outage', `${this.line.name} is taking too long to sign us in.`);
  }

  /** Fails if another caller is renewing, or if `sealed` is no longer what is stored. */
  private async claim(sealed: string): Promise<boolean> {
    const free = or(isNull(connections.refreshingUntil), lt(connections.refreshingUntil, sql`now()`));
    const claimed = await this.context.db
      .update(connections)
      .set({ refreshingUntil: sql`now() + interval '25 seconds'` })
      .where(and(eq(connections.id, this.connection.id), eq(connections.sealedCredentials, sealed), free))
      .returning({ id: connections.id });
    return claimed.length > 0;
  }

  private async renew(sealed: string, grant: Grant): Promise<void> {
    let next = sealed;
    try {
      next = this.context.secrets.seal(JSON.stringify(await renewGrant(this.line, this.tokenUrl, grant)));
    } catch (failure) {
      // A failure of the old credentials says nothing about new ones that the seller entered meanwhile.
      if ((await this.stored()) === sealed) throw failure;
    } finally {
      await this.release(sealed, next);
    }
  }

  /** Keeps credentials that were replaced meanwhile. It outlasts a short database fault, since `next` has no copy. */
  private async release(sealed: string, next: string, triesLeft = STORE_TRIES): Promise<void> {
    const { id, sealedCredentials: column } = connections;
    const sealedCredentials = sql`case when ${column} = ${sealed} then ${next} else ${column} end`;
    try {
      await this.context.db
        .update(connections)
        .set({ sealedCredentials, refreshingUntil: null })
        .where(eq(id, this.connection.id));
    } catch (failure) {
      if (triesLeft <= 1) throw failure;
      await setTimeout(1000);
      await this.release(sealed, next, triesLeft - 1);
    }
  }

  private async stored(): Promise<string | null> {
    const [row] = await this.context.db
      .select({ sealed: connections.sealedCredentials })
      .from(connections)
      .where(eq(connections.id, this.connection.id));
    return row?.sealed ?? null;
  }
}
