import { countdownSpan, urgencyAt, type Order, type Urgency } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { Pill, type IconName } from '@/components/ui';
import { useTicking } from '@/hooks/orders/useTicking';
import { t } from '@/i18n';
import type { Tone } from '@/theme/tones';

const LOOKS: Record<Urgency, { tone: Tone; icon: IconName }> = {
  overdue: { tone: 'danger', icon: 'alert-circle' },
  urgent: { tone: 'danger', icon: 'flame' },
  soon: { tone: 'warning', icon: 'time' },
  later: { tone: 'neutral', icon: 'time-outline' },
};

/** The time left to deliver. A tick redraws this pill alone, and only when its words change. */
export function Countdown({ order }: { order: Pick<Order, 'deadlineAt' | 'deadlineEstimated'> }): ReactElement {
  const deadline = new Date(order.deadlineAt);
  const urgency = useTicking((now) => urgencyAt(deadline, now));
  const span = useTicking((now) => countdownSpan(deadline, now));
  const countdown = t(`orders.countdown.${urgency}`, { span });
  const label = order.deadlineEstimated ? t('orders.countdown.estimated', { countdown }) : countdown;
  return <Pill label={label} {...LOOKS[urgency]} />;
}
