import * as z from 'zod';
import type { Endpoint } from './endpoint';
import { instant, marketplaceId, optionalText, pageOf } from './fields';

const CONNECTION_STATUSES = ['connected', 'error', 'disconnected'] as const;
export type ConnectionStatus = (typeof CONNECTION_STATUSES)[number];

const marketplaceCard = z.object({
  marketplace: marketplaceId,
  status: z.enum(CONNECTION_STATUSES),
  simulated: z.boolean(),
  liveAvailable: z.boolean(),
  lastSyncAt: instant.nullable(),
  lastError: z.string().nullable(),
});
export type MarketplaceCard = z.infer<typeof marketplaceCard>;

const byMarketplace = z.object({ id: marketplaceId });

export const connectionEndpoints = {
  listMarketplaces: {
    method: 'GET',
    path: '/marketplaces',
    summary: 'The nine marketplaces and how each is connected',
    access: 'member',
    answer: pageOf(marketplaceCard),
  },
  connectMarketplace: {
    method: 'POST',
    path: '/marketplaces/:id/connect',
    summary: 'Connects with the seller’s credentials, or as a simulation',
    access: 'owner',
    params: byMarketplace,
    body: z.object({
      credentials: z.record(z.string().max(40), optionalText(4096)).optional(),
      simulated: z.boolean().optional(),
      /** Agrees to deleting the simulated data, after a 409 `confirm_going_live`. */
      goLive: z.boolean().optional(),
    }),
    answer: marketplaceCard,
    changes: ['marketplaces', 'listings', 'orders', 'payouts', 'barcodes'],
    slow: true,
  },
  disconnectMarketplace: {
    method: 'POST',
    path: '/marketplaces/:id/disconnect',
    summary: 'Delists everything there, then forgets the credentials',
    access: 'owner',
    params: byMarketplace,
    answer: marketplaceCard.extend({ notDelisted: z.array(marketplaceId) }),
    changes: ['marketplaces', 'listings'],
    slow: true,
  },
} as const satisfies Record<string, Endpoint>;
