export type * from './adapter';
export { MarketplaceFailure } from './failure';
