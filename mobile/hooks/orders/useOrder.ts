import type { HistoryEntry, Order } from '@ticket-inventory/core';
import { useRead } from '@/hooks/useRead';
import type { CallFailure } from '@/services/api';
import { findListed } from '@/services/queries/client';
import { useOpenOrders } from './useOpenOrders';

/** An order whose history may not have loaded yet. */
export type ShownOrder = Order & { history?: HistoryEntry[] };

interface OrderQuery {
  data: ShownOrder | undefined;
  error: CallFailure | null;
  refetch: () => unknown;
}

/** One order. Until its own record arrives it is the row that a list has, so that it opens at once and offline. */
export function useOrder(id: string): OrderQuery {
  const { data, dataUpdatedAt, error, isFetchedAfterMount, refetch } = useRead('readOrder', { params: { id } });
  const open = useOpenOrders();
  const row = open.data?.items.find((order) => order.id === id);
  const outdated = (!isFetchedAfterMount || error !== null) && open.dataUpdatedAt >= dataUpdatedAt;
  if (data && row && outdated) {
    return { data: { ...data, ...row, fulfilment: { ...data.fulfilment, ...row.fulfilment } }, error, refetch };
  }
  return { data: data ?? row ?? findListed('listOrders', id), error, refetch };
}
