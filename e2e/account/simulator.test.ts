import type { Page } from 'playwright-core';
import { afterAll, it } from 'vitest';
import { FakeViagogo } from '../../server/src/marketplaces/viagogo/testing/fake-viagogo';
import { button, field, fillIn, shown } from '../selling/steps';
import { expect, expectAccessible, setUpApp } from '../support';

const viagogo = new FakeViagogo();
const { url } = await viagogo.host.listen();
afterAll(() => viagogo.host.app.close());
const app = setUpApp({ env: { VIAGOGO_API_URL: url, VIAGOGO_AUTH_URL: url } });

async function play(page: Page, tool: RegExp, submit: string, fill?: () => Promise<unknown>): Promise<void> {
  await button(page, tool).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByText('Winter Classic').click();
  await fill?.();
  await button(sheet, submit).click();
  await expect(sheet).toBeHidden();
}

it('rehearses a sale from order to payout with the simulator’s tools', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id } = await seller.addLiveListing();
  const page = await app.open({ as: seller, path: '/marketplaces/stubhub' });

  await play(page, /^Send a test order/, 'Send order', () => page.getByRole('radio', { name: '1 hour' }).click());
  await seller.listingOnce(id, ({ quantityAvailable }) => quantityAvailable === 2);
  await play(page, /^Cancel an order/, 'Cancel order');
  await seller.listingOnce(id, ({ quantityAvailable }) => quantityAvailable === 4);

  const params = { id: (await seller.sell(id, { payoutExpected: '180.00' })).id };
  await seller.call('fulfilOrder', { params, body: { method: 'mobile', transferRef: 'TM-48213' } });
  await seller.orderOnce(params.id, ({ delivery }) => delivery?.status === 'confirmed');
  await play(page, /^Complete an order/, 'Complete order');
  await play(page, /^Send a payout/, 'Send payout', () => expectAccessible(page));
  expect((await seller.call('listPayouts')).items).toMatchObject([{ amount: '180.00', state: 'matched' }]);

  await play(page, /^Report a comparable/, 'Report price', () =>
    field(page, 'Competitor’s price in its section').fill('91'),
  );
  const rule = await seller.call('createRule', {
    body: { name: 'Level', strategy: 'match', step: '0', zone: 'section', intervalMin: 15, active: false },
  });
  const { version } = await seller.listingOnce(id);
  await seller.call('editListing', { params: { id }, body: { version, pricingRuleId: rule.id } });
  expect((await seller.call('previewRule', { params: { id: rule.id } })).items).toMatchObject([{ newPrice: '91.00' }]);

  await page.getByRole('radio', { name: 'Refusing' }).click();
  await expect(page.getByRole('radio', { name: 'Refusing' })).toBeChecked();
  await button(page, /^Disconnect/).click();
  await button(page.getByRole('dialog'), 'Disconnect').click();
  await expect(shown(page, 'Listings may still be on sale')).toBeVisible();
});

it('asks before going live, shows refused credentials, and then has nothing simulated left', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  await seller.sell((await seller.addLiveListing()).id);
  const page = await app.open({ as: seller, path: '/marketplaces' });
  const goLive = async (credentials: Record<string, string>): Promise<void> => {
    const { clientId = '', clientSecret = '', refreshToken = '' } = credentials;
    await fillIn(page, { 'Client ID': clientId, 'Client secret': clientSecret, 'Refresh token': refreshToken });
    await button(page, 'Connect').click();
    await button(page, 'Go live').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };

  await button(page, 'Connect viagogo').click();
  const [refused, credentials] = [viagogo.newSeller(), viagogo.revoke()];
  await goLive(refused);
  await expect(shown(page, /does not accept these credentials/)).toBeVisible();
  await expectAccessible(page);
  expect((await seller.call('listOrders')).items).toHaveLength(1);

  await goLive(credentials);
  await expect(button(page, 'Manage viagogo')).toBeVisible();
  await expect(button(page, /^Simulate/)).toHaveCount(0);
  expect((await seller.call('listOrders')).items).toEqual([]);
  expect((await seller.call('listListings')).items).toMatchObject([{ state: 'paused', quantityAvailable: 4 }]);
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain(credentials.clientSecret);

  viagogo.revoke();
  await seller.addListing({ targets: ['viagogo'] });
  await button(page, 'Reconnect viagogo').click();
  await button(page, 'Back').click();
  await button(page, 'Manage viagogo').click();
  await button(page, /^Replace credentials/).click();
  await expect(field(page, 'Client secret')).toHaveValue('');
});
