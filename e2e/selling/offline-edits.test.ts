import type { Page } from 'playwright-core';
import { it } from 'vitest';
import type { Seller } from '../../server/src/testing/seller';
import { expect, expectAccessible, setUpApp } from '../support';
import {
  button,
  describeEvent,
  editListing,
  fillIn,
  FOUR_SEATS,
  goOffline,
  PHOENIX,
  restartOffline,
  shown,
} from './steps';

const app = setUpApp();

/** A live listing, opened from the inventory on a phone that has then lost its connection. */
async function openOffline(): Promise<{ seller: Seller; page: Page; id: string; version: number }> {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id, version } = await seller.addLiveListing();
  const page = await app.open({ as: seller, path: '/inventory' });
  await expect(button(page, /Live on StubHub \(simulated\)/)).toBeVisible();
  await goOffline(page);
  await button(page, /Winter Classic/).click();
  return { seller, page, id, version };
}

it('queues two edits and a pause offline, and replays them without a conflict despite a sale', async () => {
  const { seller, page, id } = await openOffline();
  await editListing(page, { 'List price': '110' });
  await editListing(page, { Floor: '105' });
  await button(page, 'Pause').click();
  await expect(shown(page, 'Not sent, still on sale')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(button(page, /Winter Classic/)).toContainText(/Not sent, still on sale.*\$110.00.*Floor \$105.00/);
  await expect(shown(page, '3 changes are waiting to be sent.')).toBeVisible();
  expect(await seller.listingOnce(id)).toMatchObject({ price: '100.00', state: 'live' });
  await seller.sell(id);

  await page.context().setOffline(false);
  await expect(button(page, /Winter Classic/)).toContainText('Paused');
  await expect(button(page, 'View changes')).toBeHidden();
  expect(await seller.listingOnce(id)).toMatchObject({ price: '110.00', floor: '105.00', state: 'paused' });
});

it('keeps a listing and its new event, made offline, through a restart', async () => {
  const { seller, page } = await openOffline();
  await button(page, 'Back').click();
  await button(page, 'Add').click();
  await describeEvent(page, '2098-07-09T19:30', PHOENIX);
  await fillIn(page, FOUR_SEATS);
  await button(page, 'Save listing').click();
  await editListing(page, { 'List price': '120' });

  const reconnect = await restartOffline(page, '/inventory');
  await expect(button(page, /Summer Nights/)).toContainText(/Not sent yet.*\$120.00/);
  expect((await seller.call('listListings')).items).toHaveLength(1);

  await reconnect();
  await expect(button(page, /Summer Nights/)).toContainText(/Live on StubHub.*\$120.00/);
  expect((await seller.call('listListings')).items).toHaveLength(2);
  expect((await seller.call('listEvents')).items).toHaveLength(2);
});

it('finds and pauses a listing that was never on screen, after a restart with no signal', async () => {
  const seller = await (await app.signUp()).connect('stubhub', 'viagogo');
  const { id: eventId } = await seller.addEvent();
  for (let row = 1; row <= 50; row += 1) await seller.addListing({ eventId, row: String(row), targets: [] });
  const opera = await seller.addEvent({ name: 'Spring Opera', startsAt: '2098-05-02T00:30:00Z' });
  const { id } = await seller.addLiveListing({ eventId: opera.id });
  const page = await app.open({ as: seller, path: '/orders' });
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('Spring Opera');

  const reconnect = await restartOffline(page, '/inventory');
  await expect(shown(page, '51 listings')).toBeVisible();
  await page.getByRole('searchbox').fill('opera');
  await button(page, /Spring Opera.*Live on StubHub, viagogo \(simulated\)/).click();
  await button(page, 'Pause').click();
  await expect(shown(page, 'Not sent, still on sale')).toBeVisible();

  await page.goto('/app/account');
  await button(page, 'Sign out').click();
  await expect(shown(page, '1 change has not been sent. Signing out discards it.')).toBeVisible();
  await button(page, 'Cancel').click();
  await reconnect();
  await seller.listingOnce(id, ({ state }) => state === 'paused');
});

it('discards an unsent change only after asking, and a dragged-down sheet is no answer', async () => {
  const { seller, page, id } = await openOffline();
  await button(page, 'Pause').click();
  await button(page, 'Discard: Pause').click();
  await page.getByRole('heading', { name: 'Discard this change?' }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 835, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Discard: Pause').click();
  await button(page, 'Discard change').click();
  await expect(shown(page, 'Unsent changes')).toBeHidden();
  await page.context().setOffline(false);
  await expect(shown(page, '4 at $100.00')).toBeVisible();
  expect(await seller.listingOnce(id)).toMatchObject({ state: 'live' });
});

it.each([
  ['Keep mine', '110.00'],
  ['Keep server’s', '95.00'],
])('shows both copies after a conflict, and "%s" leaves %s', async (choice, price) => {
  const { seller, page, id, version } = await openOffline();
  await editListing(page, { 'List price': '110' });
  await seller.call('editListing', { params: { id }, body: { version, price: '95.00', notes: 'Aisle seats' } });

  await page.context().setOffline(false);
  await expect(
    page.getByRole('group', { name: 'List price: $95.00 on the server, $110.00 in your copy' }),
  ).toBeVisible();
  await expectAccessible(page);

  await button(page, choice).click();
  await expect(shown(page, 'Unsent changes')).toBeHidden();
  await expect(shown(page, `$${price} each`)).toBeVisible();
  expect(await seller.listingOnce(id)).toMatchObject({ price, notes: 'Aisle seats' });
});

it('holds a refused new listing for review, sends the rest, and takes a fix', async () => {
  const { seller, page, id } = await openOffline();
  await button(page, 'Back').click();
  await button(page, 'Add').click();
  await button(page, /Winter Classic.*Harbor Arena/).click();
  await fillIn(page, { ...FOUR_SEATS, 'List price': '140' });
  await button(page, 'Save listing').click();
  await expect(shown(page, '$140.00 each')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /Live on StubHub/).click();
  await editListing(page, { 'List price': '90' });
  await button(page, 'Back').click();

  await page.context().setOffline(false);
  await expect(shown(page, '1 change needs your review.')).toBeVisible();
  await seller.listingOnce(id, ({ price }) => price === '90.00');
  await button(page, 'View changes').click();
  await expect(page.getByRole('alert').filter({ hasText: /Refused: New listing.*already/ })).toBeVisible();
  await expectAccessible(page);

  const again = page.waitForResponse((response) => response.request().method() === 'POST');
  await button(page, 'Try again').click();
  expect((await again).status()).toBe(409);
  await button(page, 'Fix').click();
  await fillIn(page, { Row: 'D' });
  await button(page, 'Save listing').click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect((await seller.call('listListings')).items).toContainEqual(
    expect.objectContaining({ row: 'D', price: '140.00' }),
  );
});
