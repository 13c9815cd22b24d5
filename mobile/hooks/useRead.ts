import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CallAnswer, CallInput, CallName, Page } from '@ticket-inventory/core';
import { api, type CallFailure } from '@/services/api';
import type { CallKey, ItemOf } from '@/services/queries/client';

interface ReadOptions {
  enabled?: boolean;
  /** Keeps the last answer on screen while a changed search or filter loads. */
  keepPrevious?: boolean;
  /** Asks again at this interval, for an answer that changes with time alone. */
  refetchInterval?: number;
  refetchOnMount?: boolean;
}

/** One GET of the contract. It is cached, kept for offline use, and refetched when its topic changes. */
export function useRead<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  { keepPrevious, ...options }: ReadOptions = {},
): UseQueryResult<CallAnswer<Name>, CallFailure> {
  return useQuery<CallAnswer<Name>, CallFailure>({
    queryKey: [name, input] satisfies CallKey,
    queryFn: () => api.call(name, input),
    placeholderData: keepPrevious ? (keepPreviousData as never) : undefined,
    ...options,
  });
}

export interface Paged<Item> {
  data: Item[] | undefined;
  error: CallFailure | null;
  refetch: () => Promise<unknown>;
  hasMore: boolean;
  loadMore: () => void;
  loadingMore: boolean;
}

/** A list of the contract, loaded page by page. */
export function usePages<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  { keepPrevious, ...options }: ReadOptions = {},
): Paged<ItemOf<Name>> {
  const query = useInfiniteQuery({
    queryKey: [name, input, 'paged'] satisfies CallKey,
    queryFn: async ({ pageParam: cursor }) =>
      (await api.call(name, { ...input, query: { ...input.query, cursor } })) as Page<ItemOf<Name>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = query;
  return {
    data: data?.pages.flatMap((page) => page.items),
    error: error as CallFailure | null,
    refetch: () => refetch(),
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    loadingMore: isFetchingNextPage,
  };
}
