import { orderAllows, type DeliveryProgress, type Order, type OrderState } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { t } from '@/i18n';
import type { Tone } from '@/theme/tones';

const STATE_TONES: Record<OrderState, Tone> = {
  new: 'info',
  accepted: 'info',
  fulfilled: 'brand',
  completed: 'brand',
  rejected: 'neutral',
  cancelled: 'danger',
};

export const DELIVERY_TONES: Record<DeliveryProgress, Tone> = {
  sending: 'info',
  confirmed: 'brand',
  refused: 'danger',
  recorded: 'neutral',
};

export function StatePill({ state }: { state: OrderState }): ReactElement {
  return <Pill label={t(`orders.state.${state}`)} tone={STATE_TONES[state]} />;
}

/** Whatever sets this order apart from a routine one. */
export function FlagPills({ order }: { order: Order }): ReactElement {
  const { member } = useProfile();
  const { delivery, decision, claim } = order;
  const workable = orderAllows(order, 'fulfil');
  const starter = claim?.memberId === member.id ? 'claimedByMe' : 'claimed';
  return (
    <>
      {order.oversold && <Pill tone="danger" icon="warning" label={t('orders.flags.oversold')} />}
      {delivery && (workable || order.state === 'fulfilled') && (
        <Pill tone={DELIVERY_TONES[delivery.status]} label={t(`orders.delivery.${delivery.status}`)} />
      )}
      {decision?.status === 'failed' && <Pill tone="danger" label={t('orders.flags.decisionFailed')} />}
      {order.seatsHeldBack && <Pill tone="warning" label={t('orders.flags.heldBack')} />}
      {workable && order.seatsNotTogether && <Pill tone="warning" label={t('orders.flags.notTogether')} />}
      {workable && order.finishOnSite && <Pill tone="info" label={t('orders.flags.finishOnSite')} />}
      {workable && claim && (
        <Pill tone="info" icon="person" label={t(`orders.flags.${starter}`, { name: claim.name })} />
      )}
    </>
  );
}
