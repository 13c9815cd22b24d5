import type { Settings } from '../../platform/settings';

export type Brand = 'viagogo' | 'stubhub';

export interface Hosts {
  apiUrl: string;
  tokenUrl: string;
}

export function hostsOf({ marketplaceSandbox, marketplaceUrls }: Settings, brand: Brand): Hosts {
  const start = marketplaceSandbox ? 'https://sandbox.' : 'https://';
  const api = marketplaceUrls[`${brand}Api`] ?? `${start}api.${brand}.net`;
  const auth = marketplaceUrls[`${brand}Auth`] ?? `${start}account.${brand}.com`;
  return { apiUrl: new URL('/v2', api).href, tokenUrl: new URL('/oauth2/token', auth).href };
}
