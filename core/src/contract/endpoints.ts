import type * as z from 'zod';
import { accountEndpoints } from './accounts';
import { analyticsEndpoints } from './analytics';
import { barcodeEndpoints } from './barcodes';
import { connectionEndpoints } from './connections';
import type { Endpoint } from './endpoint';
import { eventEndpoints } from './events';
import { fulfilmentEndpoints } from './fulfilment';
import { listingEndpoints } from './listings';
import { orderEndpoints } from './orders';
import { payoutEndpoints } from './payouts';
import { pricingEndpoints } from './pricing';
import { simulatorEndpoints } from './simulator';

/** The whole HTTP API. The server's routes, its OpenAPI file and the app's client all derive from this table. */
export const endpoints = {
  ...accountEndpoints,
  ...connectionEndpoints,
  ...eventEndpoints,
  ...listingEndpoints,
  ...barcodeEndpoints,
  ...orderEndpoints,
  ...fulfilmentEndpoints,
  ...pricingEndpoints,
  ...payoutEndpoints,
  ...analyticsEndpoints,
  ...simulatorEndpoints,
};

export type Endpoints = typeof endpoints;
export type CallName = keyof Endpoints;

type Part = 'params' | 'query' | 'body';
type Schema<Name extends CallName, Key extends Part> = Endpoints[Name] extends Record<Key, infer Found> ? Found : never;

type Sent<Name extends CallName, Key extends Part> = [Schema<Name, Key>] extends [never]
  ? Partial<Record<Key, undefined>>
  : Record<never, never> extends z.input<Schema<Name, Key>>
    ? Partial<Record<Key, z.input<Schema<Name, Key>>>>
    : Record<Key, z.input<Schema<Name, Key>>>;

/** What a caller sends. */
export type CallInput<Name extends CallName> = Sent<Name, 'params'> & Sent<Name, 'query'> & Sent<Name, 'body'>;
/** One part of a call as the server sees it after validation, with money in cents and instants as dates. */
export type Parsed<Name extends CallName, Key extends Part> = z.output<Schema<Name, Key>>;
export type CallAnswer<Name extends CallName> = z.output<Endpoints[Name]['answer']>;

export function endpointFor(name: CallName): Endpoint {
  return endpoints[name];
}

/** The path and query string of a call. */
export function callPath(name: CallName, { params = {}, query = {} }: { params?: object; query?: object }): string {
  const values = new Map<string, unknown>(Object.entries(params));
  const path = endpoints[name].path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(String(values.get(key))));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
