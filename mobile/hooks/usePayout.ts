import type { PayableOrder, Payout } from '@ticket-inventory/core';
import { findListed } from '@/services/queries/client';
import { useRead } from './useRead';

interface PayoutQuery {
  data: Payout | undefined;
  /** Missing while only the list's row is at hand. */
  orders: PayableOrder[] | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export function usePayout(id: string): PayoutQuery {
  const { data, error, refetch } = useRead('readPayout', { params: { id } });
  return { data: data ?? findListed('listPayouts', id), orders: data?.orders, error, refetch: () => refetch() };
}
