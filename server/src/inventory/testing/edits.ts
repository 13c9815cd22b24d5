import type { CallInput, ListingDetail } from '@ticket-inventory/core';
import type { Refused, Seller } from '../../testing';

type Changes = Partial<CallInput<'editListing'>['body']>;

export function edit(seller: Seller, { id, version }: ListingDetail, changes: Changes): Promise<ListingDetail> {
  return seller.call('editListing', { params: { id }, body: { version, ...changes } });
}

export function refusedEdit(seller: Seller, { id, version }: ListingDetail, changes: Changes): Promise<Refused> {
  return seller.refused('editListing', { params: { id }, body: { version, ...changes } });
}
