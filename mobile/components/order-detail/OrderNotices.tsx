import { formatSeats, orderAllows, type Order } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { DeliveryNotice, FinishOnSiteNotice, RetryButton } from '@/components/orders/DeliveryNotice';
import { marketplaceOf, phoneTime } from '@/components/orders/orderText';
import { RivalNotice } from '@/components/orders/TakeOver';
import { Button, Notice } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import { rivalClaim } from '@/utils/openOrders';
import { HeldBackNotice } from './HeldBackNotice';

/** What a member must know before acting on the order, gravest first. */
export function OrderNotices({ order }: { order: Order }): ReactElement {
  const { state, rejectReason } = order;
  const marketplace = marketplaceOf(order);
  const workable = orderAllows(order, 'fulfil');
  return (
    <>
      {state === 'cancelled' && (
        <Notice
          tone="danger"
          title={t('orders.notices.cancelledTitle', { marketplace })}
          message={t('orders.notices.cancelled')}
        />
      )}
      {order.oversold && state === 'new' && <Notice tone="danger" message={t('orders.notices.oversold')} />}
      <DecisionNotice order={order} />
      <DeliveryNotice order={order} />
      {state === 'rejected' && rejectReason && (
        <Notice
          tone="neutral"
          title={t('orders.notices.rejectedTitle')}
          message={t(`orders.reject.reasons.${rejectReason}`)}
        />
      )}
      {order.seatsHeldBack && <HeldBackNotice order={order} />}
      {workable && <ClaimNotice order={order} />}
      {workable && order.seatsNotTogether && (
        <Notice tone="warning" message={t('orders.notices.notTogether', { seats: formatSeats(order.seats) })} />
      )}
      <FinishOnSiteNotice order={order} />
    </>
  );
}

function DecisionNotice({ order }: { order: Order }): ReactElement | null {
  if (!order.decision) return null;
  const { kind, status, message } = order.decision;
  const marketplace = marketplaceOf(order);
  if (status === 'sending' && !message) {
    return <Notice icon="paper-plane" message={t(`orders.notices.deciding.${kind}`, { marketplace })} />;
  }
  return (
    <Notice
      tone={status === 'failed' ? 'danger' : 'warning'}
      title={t(`orders.notices.decisionFailed.${kind}`, { marketplace })}
      message={message ?? t('orders.notices.refused')}
    >
      <RetryButton orderId={order.id} />
    </Notice>
  );
}

function ClaimNotice({ order }: { order: Order }): ReactElement | null {
  const rival = rivalClaim(order, useProfile().member.id);
  const { mutate, isPending } = useWrite('unclaimOrder');
  const online = useOnline();
  if (rival) return <RivalNotice claim={rival} />;
  if (!order.claim) return null;
  const giveUp = (): void => mutate({ params: { id: order.id } }, { onError: toast.failure });
  return (
    <Notice icon="person" message={t('orders.claim.mine', { time: phoneTime(order.claim.at) })}>
      <Button
        compact
        variant="neutral"
        label={t('orders.claim.giveUp')}
        busy={isPending}
        disabled={!online}
        onPress={giveUp}
      />
    </Notice>
  );
}
