import type { Feature } from '../platform/feature';
import { wholeList } from '../platform/http/paging';
import { listCards } from './cards';
import { connectMarketplace } from './connect';
import { disconnectMarketplace } from './disconnect';

export { findConnection } from './cards';
export { withdrawAccount } from './disconnect';

export const connectionsFeature: Feature = {
  handlers: {
    listMarketplaces: async ({ context, actor }) => wholeList(await listCards(context.db, actor.accountId)),
    connectMarketplace,
    disconnectMarketplace,
  },
};
