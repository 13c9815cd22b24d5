import { afterAll, expect, test } from 'vitest';
import { noticesSettled } from '../notifications/testing/notices';
import { PushService } from '../notifications/testing/push-service';
import { useTestServer } from '../testing/use-test-server';
import { pricedSeller } from './testing/priced-seller';

const expo = new PushService();
const server = await useTestServer(await expo.start());
afterAll(() => expo.close());

test('price changes are silent until asked for, and then summed up once a run', async () => {
  const { seller, rule } = await pricedSeller(server, { strategy: 'fixed', step: '90' });
  await seller.addListing({ pricingRuleId: rule.params.id });
  const phone = await expo.addPhone(seller);
  const titlesAfterRun = async (step: string): Promise<unknown[]> => {
    await seller.call('editRule', { ...rule, body: { step } });
    await seller.call('runRule', rule);
    await noticesSettled(server);
    return expo.sentTo(phone).map(({ title }) => title);
  };
  expect(await titlesAfterRun('91')).toEqual([]);
  await seller.call('editProfile', { body: { notifyPrefs: { price_change: { push: true, sms: false } } } });
  expect(await titlesAfterRun('92')).toEqual(['2 prices changed']);
  expect(await titlesAfterRun('92')).toHaveLength(1);
});
