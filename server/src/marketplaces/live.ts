import { type Marketplace, MARKETPLACE_NAMES } from '@ticket-inventory/core';
import type { Context } from '../platform/context';
import type { ConnectionRow } from '../platform/database/schema/connections';
import type { MarketplaceAdapter } from './adapter';
import { MarketplaceFailure } from './failure';
import type { Credentials, LiveMarketplace } from './live-marketplace';
import { ticketEvolution } from './ticket-evolution';
import { viagogoMarketplace } from './viagogo';

const LIVE: Partial<Record<Marketplace, LiveMarketplace>> = {
  stubhub: viagogoMarketplace('stubhub'),
  viagogo: viagogoMarketplace('viagogo'),
  ticketevolution: ticketEvolution,
};

/** Made anew for each round of work. `signal` aborts its calls. */
export function liveAdapter(context: Context, connection: ConnectionRow, signal?: AbortSignal): MarketplaceAdapter {
  return liveMarketplace(connection.marketplace).open(context, connection, signal);
}

/** Proves the credentials by a real call, and answers with the value for `connections.sealedCredentials`. */
export async function checkCredentials(
  context: Context,
  marketplace: Marketplace,
  credentials: Credentials,
): Promise<string> {
  return context.secrets.seal(JSON.stringify(await liveMarketplace(marketplace).check(context, credentials)));
}

function liveMarketplace(marketplace: Marketplace): LiveMarketplace {
  const live = LIVE[marketplace];
  if (!live) throw new MarketplaceFailure('refused', `${MARKETPLACE_NAMES[marketplace]} can only be simulated.`);
  return live;
}
