import { MARKETPLACE_NAMES } from '@ticket-inventory/core';
import { MarketplaceFailure } from '../failure';
import type { LiveMarketplace } from '../live-marketplace';
import { feedRefused } from '../remote/api';
import { lineTo, unseal } from '../remote/link';
import { accept, reject } from './decisions';
import { comparables } from './events';
import { delist, lowerQuantity, publish, reprice } from './inventory';
import { type Office, officeKeys, signedApi } from './office';
import { pollOrders } from './orders';
import { pollPayouts } from './payments';
import { deliver, hasDelivery, shippingLabel } from './shipments';

const NAME = MARKETPLACE_NAMES.ticketevolution;

export const ticketEvolution: LiveMarketplace = {
  async check({ settings, now }, credentials) {
    const { data: keys } = officeKeys.safeParse(credentials);
    if (!keys) throw wrongKeys('The office ID and user ID are numbers, and the API token has no spaces.');
    const api = signedApi(settings, { name: NAME, now }, keys);
    if (!(await api.callIfThere('GET', `/offices/${keys.officeId}`))) throw wrongKeys(`${NAME} has no such office.`);
    if (!(await api.callIfThere('GET', `/users/${keys.userId}`))) throw wrongKeys(`${NAME} has no such user.`);
    return keys;
  },
  open(context, connection, signal) {
    const line = lineTo(context, connection, signal);
    const keys = unseal(context, line, officeKeys, connection.sealedCredentials);
    const api = signedApi(context.settings, line, keys);
    const office: Office = { context, connection, api, officeId: Number(keys.officeId), userId: Number(keys.userId) };
    return {
      concurrency: 2,
      seatsTogether: true,
      wantsAirbillFile: true,
      publish: (offer) => publish(office, offer),
      lowerQuantity: (offer) => lowerQuantity(office, offer),
      reprice: (offer) => reprice(office, offer),
      delist: (offer) => delist(office, offer),
      pollOrders: (cursor) => pollOrders(office, cursor).catch(feedRefused),
      pollPayouts: (cursor) => pollPayouts(office, cursor),
      accept: (order) => accept(office, order),
      reject: (order, reason) => reject(office, order, reason),
      deliver: (order, delivery) => deliver(api, order, delivery),
      hasDelivery: (order, delivery) => hasDelivery(api, order, delivery),
      shippingLabel: (order) => shippingLabel(api, order),
      comparables: (event) => comparables(api, event),
    };
  },
};

function wrongKeys(message: string): MarketplaceFailure {
  return new MarketplaceFailure('unauthorised', message);
}
