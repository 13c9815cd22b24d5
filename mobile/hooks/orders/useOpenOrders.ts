import type { UseQueryResult } from '@tanstack/react-query';
import { MAX_PAGE_SIZE, type Order, type OrderCounts, type Page } from '@ticket-inventory/core';
import { useRead } from '@/hooks/useRead';
import type { CallFailure } from '@/services/api';
import { needsAttention } from '@/utils/openOrders';
import { useTicking } from './useTicking';

const RECOUNT_MS = 30_000;

/** The most pressing orders that await delivery. They are always loaded, and so always readable offline. */
export function useOpenOrders(): UseQueryResult<Page<Order>, CallFailure> {
  return useRead('listOrders', { query: { view: 'open', limit: MAX_PAGE_SIZE } });
}

/** Orders fall due with no change to announce, so the counts are also asked for at intervals. */
export function useOrderCounts(): OrderCounts | undefined {
  return useRead('countOrders', {}, { refetchInterval: RECOUNT_MS }).data;
}

/** The number on the tab bar and the app's icon: new orders, and any other that needs attention. */
export function useOrdersBadge(): number {
  const open = useOpenOrders().data?.items ?? [];
  const fresh = useRead('countOrders', {}).data?.new ?? 0;
  return (
    fresh + useTicking((now) => open.filter((order) => order.state !== 'new' && needsAttention(order, now)).length)
  );
}
