import type { Page } from 'playwright-core';
import { it } from 'vitest';
import { describeEvent, fillIn, FOUR_SEATS, PHOENIX } from '../selling/steps';
import { expect, setUpApp } from '../support';
import { LABEL_PDF } from './pictures';
import { attach, button, enterTransfer, field, fulfilAndConfirm, rows, shown, tab, UPS_NUMBER } from './steps';

const app = setUpApp();

const METHODS = [
  {
    ticketType: 'Mobile transfer',
    kept: 'TM-48-21937',
    fulfil: async (page: Page) => {
      await enterTransfer(page, 'TM-48-21937');
      await fulfilAndConfirm(page);
    },
  },
  {
    ticketType: 'E-ticket barcode',
    kept: 'Seat 2: Ends in 0002',
    fulfil: async (page: Page) => {
      for (const seat of [1, 2]) {
        await field(page, `Code for seat ${seat}`).fill(`CODE-000${seat}`);
        await button(page, 'Add code').click();
        await expect(shown(page, `${seat} of 2 selected`)).toBeVisible();
      }
      await fulfilAndConfirm(page);
    },
  },
  {
    ticketType: 'Physical',
    kept: 'Open or share the PDF',
    fulfil: async (page: Page) => {
      await field(page, 'Tracking number').fill(UPS_NUMBER);
      await attach(page, 'Choose a PDF', 'label.pdf', LABEL_PDF);
      await expect(shown(page, 'label.pdf')).toBeVisible();
      await fulfilAndConfirm(page, 'Save and mark shipped');
      await expect(shown(page, 'label.pdf')).toBeHidden();
    },
  },
];

it.each(METHODS)(
  '$ticketType: from signing up to a confirmed delivery that outlives a restart',
  async (method) => {
    const page = await app.open();
    await button(page, 'Create an account').click();
    await field(page, 'Email').fill(`${crypto.randomUUID()}@example.com`);
    await field(page, 'Password').fill('a long enough password');
    await button(page, 'Create account').click();
    await expect(shown(page, 'No inventory yet')).toBeVisible();

    await openMarketplaces(page);
    for (const name of ['StubHub', 'viagogo']) {
      await button(page, `Simulate ${name}`).click();
      await expect(page.getByRole('group', { name })).toContainText('Connected');
    }
    await button(page, 'Back').click();

    await tab(page, 'Inventory').click();
    await button(page, 'Add listing').click();
    await describeEvent(page, '2098-07-09T19:30', PHOENIX);
    await fillIn(page, FOUR_SEATS);
    await page.getByRole('radio', { name: method.ticketType }).click();
    await button(page, 'Save listing').click();
    const offer = (name: string) => page.getByRole('group', { name: `${name} (simulated)` });
    for (const name of ['StubHub', 'viagogo']) await expect(offer(name)).toContainText(/Live/);
    await button(page, 'Back').click();

    await openMarketplaces(page);
    await button(page, 'Send a test order from StubHub').click();
    await page.getByRole('radio', { name: /Summer Nights/ }).click();
    await button(page, 'Send order').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await button(page, 'Back').click();

    await tab(page, 'Orders').click();
    await rows(page)
      .filter({ hasText: /Soon · 11h 5\dm/ })
      .click();
    await button(page, 'View listing').click();
    await expect(offer('viagogo')).toContainText('2 at $100.00');
    await button(page, 'Back').click();
    await button(page, 'Accept').click();
    await expect(shown(page, /^Accepted by/)).toBeVisible();
    await button(page, 'Fulfil').click();
    await expect(button(page, 'View listing')).toBeHidden();
    await method.fulfil(page);

    await app.server.stop();
    await app.server.start();
    // Without its stored lists, the app can only show what the server has kept.
    await page.goto('/health');
    await page.evaluate(
      "Object.keys(localStorage).filter((key) => key.startsWith('cache:')).forEach((key) => delete localStorage[key])",
    );
    await page.goto('/app/orders');
    await tab(page, 'Fulfilled').click();
    await rows(page).filter({ hasText: 'Confirmed' }).click();
    await expect(page.getByText(method.kept).first()).toBeVisible();
  },
  240_000,
);

it('lets a newcomer fulfil an order of the sample account', async () => {
  const page = await app.open();
  await button(page, 'Try with sample data').click();
  await expect(button(page, /^Needs attention: \d+ overdue · \d+ due within 2h/)).toBeVisible();
  await rows(page).filter({ hasText: 'Barcodes', hasNotText: 'Oversold' }).first().click();
  await button(page, 'Fulfil').click();
  await button(page, /^Select (seat|the first)/).click();
  await button(page, 'Fulfil order').click();
  await expect(shown(page, /^Confirmed by/)).toBeVisible();
});

async function openMarketplaces(page: Page): Promise<void> {
  await tab(page, 'More').click();
  await button(page, /^Marketplaces/).click();
}
