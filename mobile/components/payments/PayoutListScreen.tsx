import { MARKETPLACE_NAMES, MARKETPLACES, type Marketplace } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { AttentionStrip } from '@/components/orders/AttentionStrip';
import { FilterPills, Header, PagedList, Screen } from '@/components/ui';
import { usePages, useRead } from '@/hooks/useRead';
import { t } from '@/i18n';
import { PayoutCard, UnpaidOrderCard } from './PaymentCards';

export function PayoutListScreen(): ReactElement {
  const [view, setView] = useState<Marketplace | 'all' | 'unpaid'>('all');
  const cards = useRead('listMarketplaces', {}).data?.items ?? [];
  const payouts = usePages('listPayouts', { query: {} }).data ?? [];
  const inUse = new Set(
    [...cards.filter((card) => card.status !== 'disconnected'), ...payouts].map((row) => row.marketplace),
  );

  return (
    <Screen>
      <Header title={t('common.tabs.payments')} subtitle={t('payments.subtitle')}>
        <FilterPills
          value={view}
          onChange={setView}
          options={[
            { value: 'all', label: t('payments.all') },
            { value: 'unpaid', label: t('payments.unpaid') },
            ...MARKETPLACES.filter((id) => inUse.has(id)).map((value) => ({ value, label: MARKETPLACE_NAMES[value] })),
          ]}
        />
      </Header>
      <AttentionStrip />
      {view === 'unpaid' ? <UnpaidOrders /> : <Payouts key={view} marketplace={view === 'all' ? undefined : view} />}
    </Screen>
  );
}

function Payouts({ marketplace }: { marketplace?: Marketplace }): ReactElement {
  const payouts = usePages('listPayouts', { query: { marketplace } });
  const title = marketplace
    ? t('payments.emptyOn', { name: MARKETPLACE_NAMES[marketplace] })
    : t('payments.empty.title');
  return (
    <PagedList
      query={payouts}
      renderItem={(payout) => <PayoutCard payout={payout} />}
      empty={{ icon: 'wallet-outline', title, message: t('payments.empty.message') }}
    />
  );
}

function UnpaidOrders(): ReactElement {
  const orders = usePages('listOrders', { query: { view: 'unpaid' } });
  return (
    <PagedList
      query={orders}
      renderItem={(order) => <UnpaidOrderCard order={order} />}
      empty={{
        icon: 'checkmark-done',
        title: t('payments.unpaidEmpty.title'),
        message: t('payments.unpaidEmpty.message'),
      }}
    />
  );
}
