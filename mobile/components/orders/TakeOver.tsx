import type { Order } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { Button, Notice, Sheet } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { phoneTime } from './orderText';

type Claim = NonNullable<Order['claim']>;

export function RivalNotice({ claim }: { claim: Claim }): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="person"
      title={t('orders.claim.theirs', { name: claim.name })}
      message={t('orders.claim.theirsSince', { time: phoneTime(claim.at) })}
    />
  );
}

/** Stands in for an order's buttons while a colleague has it. */
export function TakeOverButton({ orderId, claim: { name } }: { orderId: string; claim: Claim }): ReactElement {
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error } = useWrite('claimOrder');
  const online = useOnline();
  const label = t('orders.claim.takeOver');
  const takeOver = (): void => mutate({ params: { id: orderId }, body: { takeOver: true } });
  return (
    <>
      <Button variant="soft" icon="swap-horizontal" label={label} disabled={!online} onPress={() => setAsking(true)} />
      <Sheet
        visible={asking}
        title={t('orders.claim.askTitle', { name })}
        message={t('orders.claim.ask', { name })}
        submit={{ label, busy: isPending, disabled: !online, onPress: takeOver }}
        error={error}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
