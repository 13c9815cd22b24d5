import { hoursToMilliseconds } from 'date-fns';
import { afterAll, expect, it } from 'vitest';
import { noticesSettled } from '../notifications/testing/notices';
import { PushService } from '../notifications/testing/push-service';
import { useTestServer } from '../testing/use-test-server';

const expo = new PushService();
const server = await useTestServer(await expo.start());
afterAll(() => expo.close());

const inHours = (hours: number) => new Date(server.context.now().getTime() + hoursToMilliseconds(hours)).toISOString();

async function dueIn(hours: number) {
  const seller = await (await server.signUp()).connect('stubhub');
  const token = await expo.addPhone(seller);
  const order = await seller.sell((await seller.addListing()).id, { deadlineAt: inHours(hours) });
  const expectAlertsAfter = async (passing: number, thresholds: number[]) => {
    await server.advance(hoursToMilliseconds(passing));
    await noticesSettled(server);
    const alerts = () =>
      expo
        .sentTo(token)
        .map(({ title }) => title)
        .filter((title) => title?.startsWith('Order due'));
    await expect.poll(alerts).toEqual(thresholds.map((within) => `Order due within ${within} hours`));
  };
  return { seller, order, expectAlertsAfter };
}

it('alerts once at 24 hours and once at 2', async () => {
  const { expectAlertsAfter } = await dueIn(30);
  await expectAlertsAfter(5, []);
  await expectAlertsAfter(2, [24]);
  await expectAlertsAfter(22, [24, 2]);
  await expectAlertsAfter(5, [24, 2]);
});

it('gives a late arrival only the tightest alert, and arms again when the deadline moves', async () => {
  const { seller, order, expectAlertsAfter } = await dueIn(1);
  await expectAlertsAfter(0, [2]);
  await seller.sell(order.listingId, { externalOrderId: order.externalOrderId, deadlineAt: inHours(10) });
  await expectAlertsAfter(0, [2, 24]);
});

it('uses the event’s start, marked as estimated, when the marketplace gives no deadline', async () => {
  const seller = await (await server.signUp()).connect('stubhub');
  const listing = await seller.addListing();
  const order = await seller.sell(listing.id, { deadlineAt: null });
  expect(order).toMatchObject({ deadlineAt: listing.event.startsAt, deadlineEstimated: true });
});
