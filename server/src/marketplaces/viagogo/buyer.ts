import type { Buyer } from '@ticket-inventory/core';
import type { z } from 'zod';
import { MarketplaceFailure } from '../failure';
import { jsonOf, type RemoteApi } from '../remote/api';
import type { Link } from '../remote/link';
import { halPage } from './hal';
import { knownOrder } from './known-order';
import { type Sale, ticketHolder } from './sale';
import { currentShipment } from './shipments';

/** A sale must hold its seats even when its buyer cannot be read, and then the order keeps the buyer that it has. */
export async function buyerOf(link: Link, sale: Sale): Promise<Buyer> {
  const { api } = link;
  const holder = sale._embedded?.ticketholders[0] ?? (await readHolder(api, sale).catch(nullIfUnavailable));
  const shipment = sale.posted ? await currentShipment(api, sale.id).catch(nullIfUnavailable) : null;
  const address = shipment?.delivery_address;
  const known = (await knownOrder(link, sale.id))?.buyer;
  return {
    buyerDeliveryName: holder?.full_name ?? address?.name ?? known?.buyerDeliveryName ?? `${api.name} buyer`,
    buyerTransferEmail: holder?.email_address ?? known?.buyerTransferEmail ?? null,
    shipAddress: address?.line ?? known?.shipAddress ?? null,
  };
}

/** The OpenAPI calls this a list and describes a single holder, so either is read. */
async function readHolder(api: RemoteApi, { id }: Sale): Promise<z.infer<typeof ticketHolder> | undefined> {
  const answer = jsonOf(await api.call('GET', `/sales/${id}/ticketholders`));
  return ticketHolder.safeParse(halPage.safeParse(answer).data?.items[0] ?? answer).data;
}

/** Lost credentials and a request to wait concern the whole poll, so those still end it. */
function nullIfUnavailable(failure: unknown): null {
  if (failure instanceof MarketplaceFailure && failure.kind !== 'unauthorised' && !failure.retryAfterMs) return null;
  throw failure;
}
