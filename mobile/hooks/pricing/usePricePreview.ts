import { useInfiniteQuery } from '@tanstack/react-query';
import type { PricePreview } from '@ticket-inventory/core';
import { api, type CallFailure } from '@/services/api';
import type { CallKey } from '@/services/queries/client';
import type { Paged } from '../useRead';

/** Unlike other lists, a preview carries a notice, and is never shown from the cache: it claims to be about now. */
export function usePricePreview(id: string): Paged<PricePreview & { id: string }> & { notice?: string } {
  const input = { params: { id } };
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery({
    queryKey: ['previewRule', input, 'paged'] satisfies CallKey,
    queryFn: ({ pageParam: cursor }) => api.call('previewRule', { ...input, query: { cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: 0,
  });
  return {
    data: data?.pages.flatMap((page) => page.items).map((item) => ({ ...item, id: item.listingId })),
    notice: data?.pages.find((page) => page.notice)?.notice ?? undefined,
    error: error as CallFailure | null,
    refetch: () => refetch(),
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    loadingMore: isFetchingNextPage,
  };
}
