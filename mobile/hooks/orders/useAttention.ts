import type { Order, OrderCounts } from '@ticket-inventory/core';
import { useRead } from '@/hooks/useRead';
import { countLeading, isRefused } from '@/utils/openOrders';
import { useOpenOrders } from './useOpenOrders';
import { useTicking } from './useTicking';

const RECOUNT_MS = 30_000;

interface Attention {
  orders: Order[];
  /** False when there are more than the phone holds. */
  complete: boolean;
  counts: Pick<OrderCounts, 'attention' | 'overdue' | 'dueSoon' | 'refused'>;
}

/** The orders that are refused, overdue or due soon. The phone judges them, so they stay right with no signal. */
export function useAttention(): Attention {
  const { items = [], nextCursor } = useOpenOrders().data ?? {};
  const refused = items.filter(isRefused).length;
  const late = useTicking((now) => countLeading(items, ['overdue'], now));
  const attention = useTicking((now) => countLeading(items, ['overdue', 'urgent'], now));
  const complete = !nextCursor || attention < items.length;
  // Orders fall due with no change to announce, so the server has to be asked at intervals.
  const counted = useRead('countOrders', {}, { enabled: !complete, refetchInterval: RECOUNT_MS }).data;
  return {
    orders: items.slice(0, attention),
    complete,
    counts: (!complete && counted) || { attention, refused, overdue: late - refused, dueSoon: attention - late },
  };
}

/** The number on the tab bar and the app's icon: new orders, and any other that needs attention. */
export function useOrdersBadge(): number {
  const fresh = useRead('countOrders', {}).data?.new ?? 0;
  return fresh + useAttention().orders.filter(({ state }) => state !== 'new').length;
}
