import { useQuery } from '@tanstack/react-query';
import type { CallInput } from '@ticket-inventory/core';
import { useDebounce } from 'use-debounce';
import { api } from '@/services/api';

type Field = keyof NonNullable<CallInput<'findReuse'>['body']>;

/** The number of another order that already has this reference or tracking number. */
export function useReuse(orderId: string, field: Field, value: string): string | undefined {
  const [settled] = useDebounce(value, 250, { leading: true });
  const input = { params: { id: orderId }, body: { [field]: settled } };
  const { data } = useQuery({
    queryKey: ['findReuse', input],
    queryFn: () => api.call('findReuse', input),
    enabled: settled !== '',
    gcTime: 0,
  });
  return settled === value ? data?.usedOn?.externalOrderId : undefined;
}
