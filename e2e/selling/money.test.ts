import type { OrderDetail } from '@ticket-inventory/core';
import { it } from 'vitest';
import type { Seller } from '../../server/src/testing/seller';
import { expect, expectAccessible, setUpApp } from '../support';
import { button, field, shown } from './steps';

const app = setUpApp();
const marketplace = 'stubhub';

async function completeOrder(seller: Seller, listingId: string, payoutExpected: string): Promise<OrderDetail> {
  const { id, externalOrderId } = await seller.sell(listingId, { quantity: 1, payoutExpected });
  await seller.call('fulfilOrder', { params: { id }, body: { method: 'mobile', transferRef: `TM-${id}` } });
  await seller.orderOnce(id, ({ delivery }) => delivery?.status === 'confirmed');
  return seller.call('simulateComplete', { params: { marketplace, externalOrderId } });
}

it('acceptance check 10: matching 95.00 to two orders of 50.00 is a discrepancy of −5.00', async () => {
  const seller = await (await app.signUp()).connect(marketplace);
  const { id } = await seller.addLiveListing();
  const orders = [await completeOrder(seller, id, '50.00'), await completeOrder(seller, id, '50.00')];
  await seller.call('simulatePayout', { params: { marketplace }, body: { amount: '95.00' } });
  const page = await app.open({ as: seller, path: '/payments' });

  await page.getByRole('tab', { name: 'Unpaid orders' }).click();
  await expect(button(page, /Not paid/)).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'StubHub' }).click();
  await button(page, /Unmatched/).click();
  await button(page, 'Match orders').click();
  for (const { externalOrderId } of orders) await page.getByRole('checkbox', { name: externalOrderId }).click();
  await expectAccessible(page);
  await button(page, 'Save match').click();

  await expect(shown(page, 'Discrepancy')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Difference −$5.00' })).toBeVisible();
  await expect(button(page, 'Mark reconciled')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Flag').click();
  await field(page, 'Note').fill('Asked about the fee');
  await button(page, 'Flag payout').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, /Discrepancy/)).toContainText(/\$100.00.*\$95.00.*−\$5.00.*Asked about the fee/);
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Unpaid orders' }).click();
  await expect(shown(page, 'No unpaid orders')).toBeVisible();
});

it('reconciles a payout that has no difference', async () => {
  const seller = await (await app.signUp()).connect(marketplace);
  const { externalOrderId } = await completeOrder(seller, (await seller.addLiveListing()).id, '50.00');
  const body = { amount: '50.00', externalOrderIds: [externalOrderId] };
  const { id } = await seller.call('simulatePayout', { params: { marketplace }, body });
  const page = await app.open({ as: seller, path: `/payout/${id}` });

  await button(page, 'Mark reconciled').click();
  await expect(shown(page, 'Reconciled')).toBeVisible();
  expect(await seller.call('readPayout', { params: { id } })).toMatchObject({ state: 'reconciled' });
  await button(page, new RegExp(externalOrderId)).click();
  await expect(page).toHaveURL(/\/order\//);
});

it('shows the five figures and both charts, and a dash where there is nothing to divide by', async () => {
  const seller = await (await app.signUp()).connect(marketplace, 'viagogo');
  const { id } = await seller.addLiveListing({ quantityTotal: 10, costEach: '30.00' });
  const sales = [
    await seller.sell(id, { quantity: 2, payoutExpected: '90.00' }),
    await seller.sell(id, { quantity: 3, payoutExpected: '150.00', marketplace: 'viagogo' }),
  ];
  for (const sale of sales) await seller.call('acceptOrder', { params: { id: sale.id } });
  const page = await app.open({ as: seller, path: '/analytics' });

  const figures = [
    'Revenue $240.00',
    'Profit $90.00',
    'Tickets sold 5',
    'Sell-through 50%',
    'Average days to sell 0.0',
  ];
  for (const name of figures) await expect(page.getByRole('group', { name })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText(['viagogo$150.00', 'StubHub$90.00', 'Winter Classic$240.00']);
  await expect(shown(page, 'These figures count simulated sales.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Tickets sold' }).click();
  await expect(page.getByRole('listitem')).toHaveText(['viagogo3', 'StubHub2', 'Winter Classic5']);

  for (const name of ['7 days', '90 days', 'YTD']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('group', { name: 'Revenue $240.00' })).toBeVisible();
  }
  await page.getByRole('tab', { name: 'Custom' }).click();
  await page.getByLabel('To', { exact: true }).fill('2020-01-31');
  await expect(shown(page, 'The last day cannot come before the first.')).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await expect(page.getByRole('group', { name: 'Average days to sell –' })).toBeVisible();
  await expect(shown(page, 'No sales in these dates')).toBeVisible();
  await expectAccessible(page);
});
