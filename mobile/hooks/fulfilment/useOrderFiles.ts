import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { Order } from '@ticket-inventory/core';
import type { ShownOrder } from '@/hooks/orders/useOrder';
import { shareFile } from '@/services/airbill-files/device-files';
import { api } from '@/services/api';
import { toast } from '@/services/toast';

/** The address on this device of the airbill's photo, once it has been fetched. */
export function useAirbillPhoto({ airbill, history }: ShownOrder): string | undefined {
  const params = { id: airbill?.id ?? '' };
  return useQuery({
    // A replaced file keeps its address but adds to the history.
    queryKey: ['readAirbillFile', { params, version: history?.length }],
    queryFn: () => api.download('readAirbillFile', { params }),
    enabled: airbill?.fileType === 'image/jpeg' && history !== undefined,
    staleTime: Infinity,
  }).data?.uri;
}

/** Fetches the order's airbill file or its marketplace's label, and hands it to the system to open or share. */
export function useOpenFile(order: Order, which: 'airbill' | 'label'): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const file = await (which === 'label'
        ? api.download('readMarketplaceLabel', { params: { id: order.id } })
        : api.download('readAirbillFile', { params: { id: order.airbill?.id ?? '' } }));
      await shareFile(file, `${which}-${order.externalOrderId}`);
    },
    onError: toast.failure,
  });
}
