import type { UseQueryResult } from '@tanstack/react-query';
import type { Barcode, Order, Page } from '@ticket-inventory/core';
import { useRead } from '@/hooks/useRead';
import type { CallFailure } from '@/services/api';
import { queryClient } from '@/services/queries/client';

export function useBarcodes(listingId: string, enabled = true): UseQueryResult<Page<Barcode>, CallFailure> {
  return useRead('listBarcodes', { query: { listingId } }, { enabled });
}

export function useSentBarcodes({ listingId, fulfilment: { barcodeIds } }: Order): Barcode[] {
  const codes = useBarcodes(listingId, barcodeIds.length > 0).data?.items ?? [];
  return codes.filter(({ id }) => barcodeIds.includes(id));
}

/** Changes the list on screen ahead of its refetch, so that the next scan already aims at the right seat. */
export function amendBarcodes(listingId: string, amend: (codes: Barcode[]) => Barcode[]): void {
  queryClient.setQueryData<Page<Barcode>>(['listBarcodes', { query: { listingId } }], (page) => ({
    items: amend(page?.items ?? []),
    nextCursor: null,
  }));
}
