import type { UseQueryResult } from '@tanstack/react-query';
import { MAX_PAGE_SIZE, type Order, type Page } from '@ticket-inventory/core';
import { useRead } from '@/hooks/useRead';
import type { CallFailure } from '@/services/api';

/**
 * The orders that await delivery: refused ones first, then by deadline. They are loaded from the start and follow
 * each change, so they can be read offline and a screen that opens need not fetch them again.
 */
export function useOpenOrders({ refetchOnMount = false } = {}): UseQueryResult<Page<Order>, CallFailure> {
  return useRead('listOrders', { query: { view: 'open', limit: MAX_PAGE_SIZE } }, { refetchOnMount });
}
