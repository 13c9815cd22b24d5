import type { Order } from '@ticket-inventory/core';
import { usePages, type Paged } from '@/hooks/useRead';
import { serverNow } from '@/services/clock';
import { matchesSearch, needsAttention } from '@/utils/openOrders';
import { useOpenOrders } from './useOpenOrders';

export const QUEUE_TABS = ['new', 'accepted', 'fulfilled', 'rejected', 'completed'] as const;
export type QueueTab = (typeof QUEUE_TABS)[number] | 'attention';

type Queue = Pick<Paged<Order>, 'data' | 'error' | 'refetch'> & Partial<Paged<Order>>;

/** The rows of one tab or, with a search, of all of them. */
export function useQueue(tab: QueueTab, search: string): Queue {
  const open = useOpenOrders();
  const withinOpen = !search && (tab === 'new' || tab === 'accepted');
  // Unless there are more open orders than one page holds, these two tabs need no call of their own.
  const covered = withinOpen && !open.data?.nextCursor;
  const filter = tab === 'attention' ? { view: tab } : { state: tab };
  const paged = usePages('listOrders', { query: search ? { q: search } : filter }, { enabled: !covered });

  const belongs = (order: Order): boolean => {
    if (search) return matchesSearch(order, search);
    return tab === 'attention' ? needsAttention(order, serverNow()) : order.state === tab;
  };
  const known = open.data?.items.filter(belongs);

  if (covered) return { data: known, error: open.error, refetch: open.refetch };
  const fallBack = paged.error && !paged.data && known?.length;
  return fallBack ? { ...paged, data: known } : paged;
}
