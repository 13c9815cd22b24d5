import type { Locator, Page } from 'playwright-core';
import { expect } from '../support';

export function button(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens beneath the top one stay in the document, hidden. */
export function shown(page: Page | Locator, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function fillIn(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

export const FOUR_SEATS = {
  Section: '112',
  Row: 'C',
  'First seat': '1',
  'Last seat': '4',
  'Cost per ticket': '60',
  'List price': '100',
  Floor: '80',
};

/** From the listing form. `start` is on the venue's clock. */
export async function describeEvent(page: Page, start: string, zone: { search: string; name: RegExp }): Promise<void> {
  await field(page, 'Search events').fill('Summer Nights');
  await button(page, 'New event').click();
  await field(page, 'Venue').fill('Desert Bowl');
  await page.getByLabel('Start, on the venue’s clock').fill(start);
  await field(page, 'Venue time zone').fill(zone.search);
  await button(page, zone.name).click();
  await button(page, 'Use this event').click();
}

export const PHOENIX = { search: 'phoenix', name: /Mountain Time.*Phoenix/ };

/** From the listing's page, and back to it. */
export async function editListing(page: Page, values: Record<string, string>): Promise<void> {
  await button(page, 'Edit').click();
  await fillIn(page, values);
  await button(page, 'Save listing').click();
  await expect(button(page, 'Save listing')).toBeHidden();
}

/** The web build's own files have to load for a restart, so only the API stays out of reach. Gives the way back. */
export async function restartOffline(page: Page, path: string): Promise<() => Promise<void>> {
  const isApi = (url: URL): boolean => !url.pathname.startsWith('/app');
  await page.route(isApi, (route) => route.abort());
  await page.context().setOffline(false);
  await page.goto(`/app${path}`);
  return () => page.unroute(isApi);
}

export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline – changes will sync')).toBeVisible();
}
