import type { Order } from '@ticket-inventory/core';
import { centre } from '@/testing/notificationCentre';
import { sampleOrder } from '@/testing/sampleOrder';
import { setReminders } from './device-alerts';
import { planReminders } from './plan';

const NOON = new Date('2027-07-10T12:00:00Z');
const remind = (...orders: Order[]) => setReminders(planReminders(orders, NOON));
const scheduled = () => [...centre.scheduled.values()];

beforeEach(() => centre.scheduled.clear());

it('schedules a reminder two hours before the deadline, as a delay that no wrong phone clock can shift', async () => {
  await remind(sampleOrder());
  expect(scheduled()).toMatchObject([
    {
      content: { body: 'Summer Nights: 2 tickets, StubHub order SH-1', data: { orderId: 'order-1' } },
      trigger: { type: 'timeInterval', seconds: 4 * 3600, channelId: 'alerts' },
    },
  ]);
});

it('moves a reminder with its deadline', async () => {
  await remind(sampleOrder());
  await remind(sampleOrder({ deadlineAt: '2027-07-10T15:00:00Z' }));
  expect(scheduled()).toMatchObject([{ trigger: { seconds: 3600 } }]);
});

it('keeps a reminder while the delivery is sending, and withdraws it once confirmed', async () => {
  await remind(sampleOrder({ state: 'fulfilled', delivery: { status: 'sending', message: null } }));
  expect(scheduled()).toHaveLength(1);
  await remind(sampleOrder({ state: 'fulfilled', delivery: { status: 'confirmed', message: null } }));
  expect(scheduled()).toEqual([]);
});

it('ends with the latest list when changes overlap', async () => {
  await Promise.all([remind(sampleOrder()), remind()]);
  expect(scheduled()).toEqual([]);
});

it('keeps the soonest reminders that iOS has room for, and none whose time has passed', async () => {
  const hours = Array.from({ length: 100 }, (_, index) => 100 - index);
  await remind(
    ...hours.map((hour) =>
      sampleOrder({ id: `${hour}`, deadlineAt: new Date(+NOON + hour * 3_600_000).toISOString() }),
    ),
  );
  const ids = scheduled().map(({ content }) => content.data?.orderId);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([60, '3', '62']);
});
