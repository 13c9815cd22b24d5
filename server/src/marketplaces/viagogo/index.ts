import { MARKETPLACE_NAMES } from '@ticket-inventory/core';
import type { Context } from '../../platform/context';
import type { ConnectionRow } from '../../platform/database/schema';
import { MarketplaceFailure } from '../failure';
import type { LiveMarketplace } from '../live-marketplace';
import { feedRefused, RemoteApi } from '../remote/api';
import { exchange, type Reply } from '../remote/exchange';
import { lineTo, type Link } from '../remote/link';
import { AccessToken } from './access-token';
import { accept, deliver, hasDelivery, reject } from './fulfilment';
import { renewGrant, sellerKeys } from './grant';
import { type Brand, hostsOf } from './hosts';
import { delist, lowerQuantity, publish, reprice } from './listings';
import { pollPayouts } from './payments';
import { pollOrders } from './sales';
import { shippingLabel } from './shipments';

const SCOPES = [
  'read:sellerlistings',
  'write:sellerlistings',
  'write:requestedevents',
  'read:sales',
  'write:sales',
  'read:payment',
];

/** viagogo and StubHub are one API on two sets of hosts. */
export function viagogoMarketplace(brand: Brand): LiveMarketplace {
  const name = MARKETPLACE_NAMES[brand];
  return {
    // Renewing is the whole proof: if a second call failed, the seller's token would be spent for nothing.
    async check({ settings, now }, credentials) {
      const grant = await renewGrant({ name, now }, hostsOf(settings, brand).tokenUrl, sellerKeys.parse(credentials));
      const granted = grant.scope?.split(/\s+/) ?? SCOPES;
      const missing = SCOPES.filter((scope) => !granted.includes(scope)).join(', ');
      if (!missing) return grant;
      throw new MarketplaceFailure('unauthorised', `This ${name} token lacks ${missing}. Get a new one with them.`);
    },
    open(context, connection, signal) {
      const link: Link = { context, connection, api: openApi(brand, context, connection, signal) };
      const { api } = link;
      return {
        concurrency: 4,
        seatsTogether: true,
        wantsAirbillFile: false,
        publish: (offer) => publish(api, offer),
        lowerQuantity: (offer) => lowerQuantity(api, offer),
        reprice: (offer) => reprice(api, offer),
        delist: (offer) => delist(api, offer),
        pollOrders: (cursor) => pollOrders(link, cursor).catch(feedRefused),
        pollPayouts: (cursor) => pollPayouts(link, cursor),
        accept: (order) => accept(api, order),
        reject: (order) => reject(api, order),
        deliver: (order, delivery) => deliver(api, order, delivery),
        hasDelivery: (order, delivery) => hasDelivery(link, order, delivery),
        shippingLabel: (order) => shippingLabel(api, order),
      };
    },
  };
}

function openApi(brand: Brand, context: Context, connection: ConnectionRow, signal?: AbortSignal): RemoteApi {
  const line = lineTo(context, connection, signal);
  const { apiUrl, tokenUrl } = hostsOf(context.settings, brand);
  const accessToken = new AccessToken(context, connection, line, tokenUrl);
  return new RemoteApi(line.name, async (method, path, { query = {}, body }) => {
    const url = new URL(apiUrl + path);
    for (const [key, value] of Object.entries(query)) url.searchParams.set(key, String(value));
    const sendWith = (token: string): Promise<Reply> =>
      exchange(line, {
        method,
        url: url.href,
        body: JSON.stringify(body),
        headers: {
          authorization: `Bearer ${token}`,
          // A sale's status is localised text, which we know only in English.
          'accept-language': 'en-US',
          ...(body && { 'content-type': 'application/json' }),
        },
      });
    let token = await accessToken.current();
    let reply = await sendWith(token);
    // The first replacement may be one that another worker stored earlier, and just as stale.
    for (let replaced = 0; reply.status === 401 && replaced < 2; replaced++) {
      token = await accessToken.current(token);
      reply = await sendWith(token);
    }
    return reply;
  });
}
