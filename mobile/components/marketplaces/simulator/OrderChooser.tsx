import { formatMoney, type CallInput, type Order } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { Loaded, Notice, OptionRow } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { t } from '@/i18n';

interface OrderChooserProps {
  query: CallInput<'listOrders'>['query'];
  chosen: Order[];
  onChange: (chosen: Order[]) => void;
  multiple?: boolean;
}

export function OrderChooser({ query, chosen, onChange, multiple }: OrderChooserProps): ReactElement {
  const orders = useRead('listOrders', { query });
  const isChosen = (order: Order): boolean => chosen.some(({ id }) => id === order.id);
  const toggled = (order: Order): Order[] =>
    isChosen(order) ? chosen.filter(({ id }) => id !== order.id) : [...chosen, order];
  return (
    <Loaded query={orders}>
      {({ items }) =>
        items.length === 0 ? (
          <Notice tone="neutral" message={t('marketplaces.simulator.noOrders')} />
        ) : (
          items.map((order) => (
            <OptionRow
              key={order.id}
              multiple={multiple}
              title={order.event.name}
              hint={`${order.externalOrderId} · ${formatMoney(order.payoutExpected)}`}
              selected={isChosen(order)}
              onPress={() => onChange(multiple ? toggled(order) : [order])}
            />
          ))
        )
      }
    </Loaded>
  );
}
