import { deviceZoneStamp, formatAtVenue, type Order } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { marketplaceOf, phoneTime } from '@/components/orders/orderText';
import { Fact } from '@/components/ui';
import { t } from '@/i18n';

/** The deadline on the venue's clocks and, where they differ, on this phone's. */
export function DeadlineFacts({ order }: { order: Order }): ReactElement {
  const { deadlineAt, deadlineZone } = order;
  const agree = deviceZoneStamp(new Date(deadlineAt)).offsetMinutes === deadlineZone.offsetMinutes;
  return (
    <>
      <Fact
        icon="alarm-outline"
        label={t(agree ? 'orders.detail.bothTimes' : 'orders.detail.venueTime')}
        value={formatAtVenue(deadlineAt, order.event.venueTimeZone, deadlineZone)}
        hint={order.deadlineEstimated ? t('orders.detail.estimated', { marketplace: marketplaceOf(order) }) : undefined}
      />
      {!agree && <Fact icon="time-outline" label={t('orders.detail.phoneTime')} value={phoneTime(deadlineAt)} />}
    </>
  );
}
