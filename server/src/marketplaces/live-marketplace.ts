import type { CredentialField } from '@ticket-inventory/core';
import type { Context } from '../platform/context';
import type { ConnectionRow } from '../platform/database/schema/connections';
import type { MarketplaceAdapter } from './adapter';

export type Credentials = Partial<Record<CredentialField, string>>;

/** A marketplace that is reached over its own API. */
export interface LiveMarketplace {
  /** Proves the credentials by a real call, and answers with what to seal and keep. */
  check(context: Context, credentials: Credentials): Promise<object>;
  open(context: Context, connection: ConnectionRow, signal?: AbortSignal): MarketplaceAdapter;
}
