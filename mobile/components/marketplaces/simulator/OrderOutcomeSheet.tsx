import type { Order } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { OrderChooser } from './OrderChooser';
import { closeAndSay, type ToolProps } from './toolProps';

const OUTCOMES = {
  complete: { call: 'simulateComplete', orders: { state: 'fulfilled' } },
  cancel: { call: 'simulateCancel', orders: { view: 'open' } },
} as const;

export function OrderOutcomeSheet(props: ToolProps & { outcome: keyof typeof OUTCOMES }): ReactElement {
  const { marketplace, visible, onClose, outcome } = props;
  const [chosen, setChosen] = useState<Order[]>([]);
  const report = useWrite(OUTCOMES[outcome].call);
  const [order] = chosen;

  const send = (): void =>
    order &&
    report.mutate(
      { params: { marketplace, externalOrderId: order.externalOrderId } },
      closeAndSay(onClose, `marketplaces.simulator.${outcome}.sent`),
    );

  return (
    <Sheet
      visible={visible}
      title={t(`marketplaces.simulator.${outcome}.action`)}
      cancelLabel={t('common.close')}
      submit={{
        label: t(`marketplaces.simulator.${outcome}.submit`),
        disabled: !order,
        busy: report.isPending,
        onPress: send,
      }}
      error={report.error}
      onClose={onClose}
      onClosed={() => setChosen([])}
    >
      <OrderChooser query={{ marketplace, ...OUTCOMES[outcome].orders }} chosen={chosen} onChange={setChosen} />
    </Sheet>
  );
}
