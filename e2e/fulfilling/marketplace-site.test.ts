import { readFile } from 'node:fs/promises';
import { SERVER_TIME_HEADER, type Order } from '@ticket-inventory/core';
import type { Page } from 'playwright-core';
import { it } from 'vitest';
import type { Seller } from '../../server/src/testing';
import { expect, expectAccessible, setUpApp } from '../support';
import { LABEL_PDF } from './pictures';
import { button, enterTransfer, orderOf, shown } from './steps';

const app = setUpApp();

/** Only live marketplaces send such orders, so a simulated one's are altered on their way to the app. */
async function openAltered(seller: Seller, path: string, alter: (order: Order) => Partial<Order>): Promise<Page> {
  const page = await app.open({ as: seller, path: '/health' });
  await page.route(/\/orders[/?]/, async (route) => {
    const response = await route.fetch();
    const json: unknown = JSON.parse(await response.text(), (_, value: Order | null) =>
      value?.externalOrderId ? { ...value, ...alter(value) } : value,
    );
    await route.fulfill({ response, json });
  });
  await page.goto(`/app${path}`);
  return page;
}

it('tells the seller to finish on the marketplace’s site, and then says recorded, never confirmed', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id } = await orderOf(seller, 'mobile');
  const page = await openAltered(seller, `/order/${id}/transfer`, ({ delivery }) => ({
    finishOnSite: true,
    delivery: delivery && { status: 'recorded', message: null },
  }));
  await expect(shown(page, 'Finish on StubHub (simulated)’s site first')).toBeVisible();
  await enterTransfer(page, 'TM-ON-SITE');
  await expectAccessible(page);

  await button(page, 'Record as delivered').click();
  await expect(shown(page, 'Recorded here')).toBeVisible();
  await expect(shown(page, /^Confirmed/)).toBeHidden();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

it('opens the label that a marketplace has issued', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id } = await orderOf(seller, 'physical');
  const page = await openAltered(seller, `/order/${id}/airbill`, () => ({ marketplaceLabel: true }));
  const headers = { [SERVER_TIME_HEADER]: `${Date.now()}`, 'content-type': 'application/pdf' };
  await page.route(`**/orders/${id}/label`, (route) => route.fulfill({ headers, body: LABEL_PDF }));

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Open the label').click()]);
  expect(await readFile(await download.path())).toEqual(LABEL_PDF);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
