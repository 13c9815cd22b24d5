import {
  cents,
  centsOf,
  formatMoney,
  marketplaceLabel,
  moneyText,
  sumCents,
  type PayableOrder,
  type PayoutDetail,
} from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { ActionBar, Button, FailureNotice, goBack, Header, OptionRow, PagedList, Screen } from '@/components/ui';
import { usePages } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import { PayoutTotals } from './PayoutTotals';

/** Ticks the orders that a payout covers, with the difference kept in view. */
export function MatchScreen({ payout }: { payout: PayoutDetail }): ReactElement {
  const params = { id: payout.id };
  const candidates = usePages('listPayableOrders', { params });
  const { mutate, isPending, error } = useWrite('matchPayout');
  const [ticked, setTicked] = useState(payout.orders);

  const orderIds = ticked.map((order) => order.id);
  const expected = sumCents(ticked.map((order) => centsOf(order.payoutExpected)));
  const difference = cents(centsOf(payout.amount) - expected);
  // A ticked order stays listed even if another payout has taken it meanwhile, so that it can be unticked.
  const orders = candidates.data && new Map([...payout.orders, ...candidates.data, ...ticked].map((o) => [o.id, o]));

  const toggle = (order: PayableOrder): void =>
    setTicked(orderIds.includes(order.id) ? ticked.filter(({ id }) => id !== order.id) : [...ticked, order]);
  const onSuccess = (): void => {
    toast.success(t('payments.match.saved'));
    goBack();
  };
  const name = marketplaceLabel(payout.marketplace, payout.simulated);

  return (
    <Screen>
      <Header
        back
        title={t('payments.detail.match')}
        subtitle={t('payments.match.subtitle', { amount: formatMoney(payout.amount), name })}
      />
      <PagedList
        query={{ ...candidates, data: orders && [...orders.values()] }}
        renderItem={(order) => (
          <OptionRow
            multiple
            title={`${formatMoney(order.payoutExpected)} · ${order.eventName}`}
            hint={t('payments.orderLine', { order: order.externalOrderId, count: order.quantity })}
            selected={orderIds.includes(order.id)}
            onPress={() => toggle(order)}
          />
        )}
        empty={{
          icon: 'receipt-outline',
          title: t('payments.match.empty.title'),
          message: t('payments.match.empty.message'),
        }}
      />
      <ActionBar>
        <FailureNotice error={error} />
        <PayoutTotals
          amount={payout.amount}
          expected={moneyText(expected)}
          difference={moneyText(difference)}
          orderIds={orderIds}
        />
        <Button
          label={t('payments.match.save')}
          busy={isPending}
          onPress={() => mutate({ params, body: { orderIds } }, { onSuccess })}
        />
      </ActionBar>
    </Screen>
  );
}
