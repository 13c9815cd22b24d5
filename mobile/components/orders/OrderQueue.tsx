import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { AlertsPermissionCard } from '@/components/notifications/AlertsPermissionCard';
import { FilterPills, Header, PagedList, Screen, SearchBox } from '@/components/ui';
import { useAttention } from '@/hooks/orders/useAttention';
import { useQueue } from '@/hooks/orders/useQueue';
import { chooseQueueTab, QUEUE_TABS, searchQueue, useQueueView, type QueueTab } from '@/hooks/orders/useQueueView';
import { useRead } from '@/hooks/useRead';
import { t } from '@/i18n';
import { countText } from '@/utils/openOrders';
import { AttentionStrip } from './AttentionStrip';
import { OrderCard } from './OrderCard';

export function OrderQueue(): ReactElement {
  const { tab, typed } = useQueueView();
  const [settled] = useDebounce(typed.trim(), 250);
  const search = typed.trim() && settled;
  const byState = useRead('countOrders', {}).data;
  const counts = { ...byState, ...useAttention().counts };
  const queue = useQueue(tab, search);

  const tabs: QueueTab[] = tab === 'attention' ? [tab, ...QUEUE_TABS] : [...QUEUE_TABS];
  const view = search ? 'search' : tab;
  const toDeliver = byState && countText(byState.new, byState.accepted);

  return (
    <Screen>
      <Header title={t('orders.title')} subtitle={search ? t('orders.searching') : summaryOf(toDeliver)}>
        <SearchBox label={t('orders.search')} value={typed} onChange={searchQueue} />
        {!search && (
          <FilterPills
            value={tab}
            onChange={chooseQueueTab}
            options={tabs.map((value) => ({
              value,
              label: t(`orders.tabs.${value}`),
              count: countText(counts[value] ?? 0),
            }))}
          />
        )}
      </Header>
      <AttentionStrip />
      <PagedList
        key={view}
        query={queue}
        header={view === 'new' && !!queue.data?.length && <AlertsPermissionCard dismissible />}
        empty={{
          icon: search ? 'search' : 'receipt-outline',
          title: t(`orders.empty.${view}.title`),
          message: t(`orders.empty.${view}.message`),
        }}
        renderItem={(order) => (
          <OrderCard
            order={order}
            showState={view === 'search' || view === 'attention'}
            onPress={() => router.navigate(`/order/${order.id}`)}
          />
        )}
      />
    </Screen>
  );
}

function summaryOf(count: number | string | undefined): string {
  if (count === undefined) return t('common.loading');
  return count === 0 ? t('orders.allDelivered') : t('orders.open', { count });
}
