import type { CallInput, OrderDetail, ReceivedDelivery, TicketType } from '@ticket-inventory/core';
import type { Locator, Page } from 'playwright-core';
import type { Seller } from '../../server/src/testing';
import { button, shown } from '../selling/steps';
import { expect } from '../support';

export { button, field, goOffline, shown } from '../selling/steps';

export const CLIPBOARD = ['clipboard-read', 'clipboard-write'];
export const UPS_NUMBER = '1Z999AA10123456784';
export const CONFIRMED = 'Confirmed by StubHub (simulated)';

type OrderFields = Partial<CallInput<'simulateOrder'>['body']>;

export function inMinutes(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

/** An order for seats 1 and 2 of a new listing of four. The seller must have connected StubHub. */
export async function orderOf(seller: Seller, ticketType: TicketType, fields: OrderFields = {}): Promise<OrderDetail> {
  const listing = await seller.addLiveListing({ ticketType });
  return seller.sell(listing.id, { deadlineAt: inMinutes(600), ...fields });
}

/** Gives the seats from 1 upward these codes. */
export async function addCodes(seller: Seller, listingId: string, ...codes: string[]): Promise<void> {
  for (const code of codes) await seller.call('addBarcode', { body: { listingId, code } });
}

/** What the simulated marketplace has accepted for the order. */
export async function deliveriesOf(seller: Seller, order: OrderDetail): Promise<ReceivedDelivery[]> {
  const params = { marketplace: order.marketplace, externalOrderId: order.externalOrderId };
  return (await seller.call('readSimulatedOrder', { params })).deliveries;
}

export function rows(page: Page): Locator {
  return page.getByTestId('order-row').filter({ visible: true });
}

export function tab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) });
}

export function tick(page: Page, name: string | RegExp): Locator {
  return page.getByRole('checkbox', { name });
}

export async function copyElsewhere(page: Page, text: string): Promise<void> {
  await page.evaluate(`navigator.clipboard.writeText(${JSON.stringify(text)})`);
}

export function copied(page: Page): Promise<string> {
  return page.evaluate('navigator.clipboard.readText()');
}

/** Gives a function that says how many taps the page has had since. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  await page.evaluate("window.taps = 0; addEventListener('pointerdown', () => window.taps++, true)");
  return () => page.evaluate('window.taps');
}

/** Fills in the transfer screen, short of its last tap. */
export async function enterTransfer(page: Page, reference: string): Promise<void> {
  await expect(button(page, 'Copy order number')).toBeVisible();
  await page.getByRole('textbox', { name: 'Transfer reference' }).fill(reference);
  await tick(page, /^I sent/).click();
}

export async function fulfilAndConfirm(page: Page, label = 'Fulfil order'): Promise<void> {
  await button(page, label).click();
  await expect(shown(page, CONFIRMED)).toBeVisible();
}

export async function attach(page: Page, source: string, name: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  await chooser.setFiles({ name, buffer, mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg' });
}
