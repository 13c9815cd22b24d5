import type { Order } from '@ticket-inventory/core';
import { usePages, type Paged } from '@/hooks/useRead';
import { matchesSearch } from '@/utils/openOrders';
import { useAttention } from './useAttention';
import { useOpenOrders } from './useOpenOrders';
import type { QueueTab } from './useQueueView';

type Queue = Pick<Paged<Order>, 'data' | 'error' | 'refetch'> & Partial<Paged<Order>>;

/** The rows of one tab or, with a search, of all of them. */
export function useQueue(tab: QueueTab, search: string): Queue {
  const { data: open, error, refetch } = useOpenOrders();
  const attention = useAttention();
  // Unless there are more open orders than one page holds, these tabs need no call of their own.
  const held = tab === 'attention' ? attention.complete : (tab === 'new' || tab === 'accepted') && !open?.nextCursor;
  const covered = held && !search;
  const filter = tab === 'attention' ? { view: tab } : { state: tab };
  const paged = usePages('listOrders', { query: search ? { q: search } : filter }, { enabled: !covered });

  const belongs = (order: Order): boolean => (search ? matchesSearch(order, search) : order.state === tab);
  const known = open && (tab === 'attention' && !search ? attention.orders : open.items.filter(belongs));

  if (covered) return { data: known, error, refetch };
  const fallBack = paged.error && !paged.data && known?.length;
  return fallBack ? { ...paged, data: known } : paged;
}
