export type * from './adapter';
export { adapterFor, orderRef, readConnection } from './adapter-for';
export { MarketplaceFailure, nextTry } from './failure';
export { checkCredentials } from './live';
export * as simulated from './simulated/state';
