import { it } from 'vitest';
import { expect, expectAccessible, screenshot, setUpApp } from '../support';

const app = setUpApp();

it('simulates a marketplace, takes a test order from it, and disconnects another', async () => {
  const seller = await app.signUp();
  const page = await app.open({ as: seller, path: '/marketplaces', width: 360 });
  await page.getByRole('button', { name: 'Simulate StubHub' }).click();
  await page.getByRole('button', { name: 'Simulate viagogo' }).click();
  await expect(page.getByRole('button', { name: /^Manage/ })).toHaveCount(2);
  await screenshot(page, 'marketplaces');
  await expectAccessible(page);
  const listing = await seller.addLiveListing({ targets: ['stubhub', 'viagogo'] });

  await page.getByRole('button', { name: 'Send a test order from StubHub' }).click();
  await page.getByRole('radio', { name: /Winter Classic/ }).click();
  await screenshot(page, 'test-order');
  await page.getByRole('button', { name: 'Send order' }).click();
  await seller.offeredOnce('viagogo', listing.id, 2);

  await page.getByRole('button', { name: 'Manage viagogo' }).click();
  await screenshot(page, 'marketplace');
  await page.getByRole('button', { name: /^Disconnect/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(page.getByRole('button', { name: 'Simulate viagogo' })).toBeVisible();
});

it('asks before discarding typed credentials', async () => {
  const page = await app.open({ as: await app.signUp(), path: '/marketplaces' });
  await page.getByRole('button', { name: 'Connect viagogo' }).click();
  await page.getByRole('textbox', { name: 'Client ID' }).fill('client');
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(page.getByText('Enter this as the marketplace gave it to you.')).toHaveCount(2);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Client ID' })).toHaveValue('client');
});

it('acceptance check 12: an assistant sees no connect controls, and a direct call is refused', async () => {
  const assistant = await (await app.signUp()).addAssistant();
  const page = await app.open({ as: assistant, path: '/marketplaces' });
  await expect(page.getByRole('group')).toHaveCount(9);
  await expect(page.getByRole('group').getByRole('button')).toHaveCount(0);
  const refusal = await assistant.refused('connectMarketplace', {
    params: { id: 'stubhub' },
    body: { simulated: true },
  });
  expect(refusal.status).toBe(403);
});

it('opens a labelled sample account on its orders, which cannot connect live', async () => {
  const page = await app.open();
  await page.getByRole('button', { name: 'Try with sample data' }).click();
  await expect(page.getByRole('tab', { name: /^Orders/, selected: true })).toBeVisible();
  await expect(page.getByText('You are trying sample data')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Marketplaces/ }).click();
  await expect(page.getByRole('group')).toHaveCount(9);
  await expect(page.getByRole('button', { name: /^Connect/ })).toHaveCount(0);
});
