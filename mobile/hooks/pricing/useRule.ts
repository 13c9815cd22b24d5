import type { PricingRule } from '@ticket-inventory/core';
import { findListed } from '@/services/queries/client';
import { useRead } from '../useRead';

export function useRule(id: string): { data: PricingRule | undefined; error: Error | null; refetch: () => unknown } {
  const { data, error, refetch } = useRead('readRule', { params: { id } });
  return { data: data ?? findListed('listRules', id), error, refetch: () => refetch() };
}
