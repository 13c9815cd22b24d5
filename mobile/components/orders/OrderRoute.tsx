import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PendingScreen } from '@/components/ui';
import { useOrder, type ShownOrder } from '@/hooks/orders/useOrder';
import { t } from '@/i18n';

/** Finds the order that the address names, and stands in for its screen until there is one. */
export function OrderRoute({ children }: { children: (order: ShownOrder) => ReactElement }): ReactElement {
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  return query.data ? children(query.data) : <PendingScreen title={t('orders.detail.loading')} query={query} />;
}
