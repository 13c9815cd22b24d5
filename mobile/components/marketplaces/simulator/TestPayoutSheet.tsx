import { centsOf, moneyText, sumCents, type Order } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { FieldFrame, MoneyField, Sheet } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { besidesFields } from '@/utils/forms';
import { OrderChooser } from './OrderChooser';
import { closeAndSay, type ToolProps } from './toolProps';

export function TestPayoutSheet({ marketplace, visible, onClose }: ToolProps): ReactElement {
  const [orders, setOrders] = useState<Order[]>([]);
  const [amount, setAmount] = useState('');
  const payout = useWrite('simulatePayout');

  const choose = (chosen: Order[]): void => {
    setOrders(chosen);
    setAmount(chosen.length > 0 ? moneyText(sumCents(chosen.map((order) => centsOf(order.payoutExpected)))) : '');
  };
  const send = (): void =>
    payout.mutate(
      { params: { marketplace }, body: { amount, externalOrderIds: orders.map((order) => order.externalOrderId) } },
      closeAndSay(onClose, 'marketplaces.simulator.payout.sent'),
    );

  return (
    <Sheet
      visible={visible}
      title={t('marketplaces.simulator.payout.action')}
      submit={{ label: t('marketplaces.simulator.payout.submit'), busy: payout.isPending, onPress: send }}
      error={besidesFields(payout.error, 'amount')}
      onClose={onClose}
      onClosed={() => choose([])}
    >
      <MoneyField
        label={t('marketplaces.simulator.payout.amount')}
        value={amount}
        onChange={setAmount}
        error={payout.error?.fields.amount}
      />
      <FieldFrame label={t('marketplaces.simulator.payout.orders')}>
        <OrderChooser multiple query={{ marketplace, view: 'unpaid' }} chosen={orders} onChange={choose} />
      </FieldFrame>
    </Sheet>
  );
}
