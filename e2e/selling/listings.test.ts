import { SERVER_TIME_HEADER } from '@ticket-inventory/core';
import { it } from 'vitest';
import { expect, expectAccessible, setUpApp } from '../support';
import { button, describeEvent, editListing, field, fillIn, FOUR_SEATS, PHOENIX, shown } from './steps';

const app = setUpApp();

it('acceptance check 1: a new listing shows as publishing, then live, with its marketplace live', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  // Slow enough for "Publishing" to be seen.
  await seller.behave('stubhub', { mode: 'slow', delayMs: 5000 });
  const page = await app.open({ as: seller, path: '/inventory' });
  await expect(shown(page, 'No inventory yet')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add listing').click();
  await describeEvent(page, '2098-07-09T23:30', PHOENIX);
  await fillIn(page, FOUR_SEATS);
  await expect(field(page, 'Quantity')).toHaveValue('4');
  await expect(page.getByRole('switch', { name: 'StubHub' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Save listing').click();

  const offer = page.getByRole('group', { name: 'StubHub (simulated)' });
  await expect(shown(page, '$100.00 each').locator('../..')).toContainText('Publishing');
  await expect(offer).toContainText('Live');
  await expect(offer).toContainText('4 at $100.00');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(button(page, /Summer Nights/)).toContainText(
    /Wed, Jul 9, 11:30 PM MST.*Live.*Section 112 · Row C · Seats 1–4.*Live on StubHub \(simulated\).*\$100.00.*Floor \$80.00.*4 of 4/,
  );
  await expectAccessible(page);
  const { items } = await seller.call('listListings');
  expect(items).toMatchObject([{ price: '100.00', floor: '80.00', event: { startsAt: '2098-07-10T06:30:00.000Z' } }]);
});

it('acceptance check 2: a floor above the price is an error on the floor field, and nothing is saved', async () => {
  const seller = await app.signUp();
  await seller.addEvent();
  const page = await app.open({ as: seller, path: '/listing/new' });
  const floorError = field(page, 'Floor').locator('../..').getByRole('alert');

  await fillIn(page, { Floor: '120', 'List price': '100' });
  await button(page, 'Save listing').click();
  await expect(floorError).toHaveText('The floor cannot be above the price.');
  await expectAccessible(page);

  await button(page, /Winter Classic/).click();
  await fillIn(page, { ...FOUR_SEATS, Floor: '120' });
  await button(page, 'Save listing').click();
  await expect(shown(page, 'Nothing was saved. Check: Floor.')).toBeVisible();
  expect((await seller.call('listListings')).items).toEqual([]);

  await fillIn(page, { 'List price': '130' });
  await expect(floorError).toBeHidden();
});

it('shows the server’s refusal of seats that are already listed, and saves once they are changed', async () => {
  const seller = await app.signUp();
  await seller.addListing();
  const page = await app.open({ as: seller, path: '/listing/new' });
  await field(page, 'Search events').fill('harbor');
  await button(page, /Winter Classic.*Harbor Arena/).click();
  await fillIn(page, { ...FOUR_SEATS, Row: ' c ' });
  await button(page, 'Save listing').click();
  await expect(page.getByRole('alert').filter({ hasText: /already/ })).toBeVisible();

  await page.getByRole('switch', { name: 'General admission' }).click();
  await fillIn(page, { Section: 'Lawn', Row: '', Quantity: '10', 'List price': '1,250.5' });
  await button(page, 'Save listing').click();
  await expect(shown(page, 'Section Lawn · General admission')).toBeVisible();
  await expect(shown(page, '$1,250.50 each')).toBeVisible();
  await expect(shown(page, 'Unsent changes')).toBeHidden();
  expect((await seller.call('listListings')).items).toHaveLength(2);
});

it('sends only the changed field, then pauses, resumes and deletes', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id, version } = await seller.addLiveListing();
  const page = await app.open({ as: seller, path: `/listing/${id}` });

  const patch = page.waitForRequest((request) => request.method() === 'PATCH');
  await editListing(page, { 'List price': '95', Floor: '80' });
  expect((await patch).postDataJSON()).toEqual({ price: '95.00', version });
  await expect(page.getByRole('img', { name: /from \$100.00 to \$95.00/ })).toBeVisible();

  await button(page, 'Pause').click();
  await seller.offeredOnce('stubhub', id, 0);
  await button(page, 'Resume').click();
  await seller.offeredOnce('stubhub', id, 4);

  const order = await seller.sell(id);
  await button(page, 'Delete listing').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/order/);

  await seller.call('rejectOrder', { params: { id: order.id }, body: { reason: 'other' } });
  await seller.offeredOnce('stubhub', id, 4);
  await button(page, 'Delete').click();
  await expect(page).not.toHaveURL(/listing/);
  await seller.offeredOnce('stubhub', id, 0);
});

it('says what a marketplace still offers after a refused cut, and retries', async () => {
  const seller = await (await app.signUp()).connect('stubhub', 'viagogo');
  const { id } = await seller.addLiveListing();
  await seller.behave('viagogo', { mode: 'refuse', message: 'Listing is locked for review.' });
  await seller.sell(id);
  const page = await app.open({ as: seller, path: '/inventory' });
  await button(page, /Sync failed on viagogo/).click();

  const offer = page.getByRole('group', { name: 'viagogo (simulated)' });
  await expect(offer).toContainText(/Still offering 4 on viagogo.*; you hold 2/);
  await expect(offer).toContainText('Listing is locked for review.');
  await expectAccessible(page);

  await seller.behave('viagogo', { mode: 'normal' });
  await button(offer, /Retry/).click();
  await expect(offer).toContainText('2 at $100.00');
  await expect(offer.getByRole('alert')).toBeHidden();
});

it('filters by search, state, event and the day at the venue', async () => {
  const seller = await app.signUp();
  const { id, version } = await seller.addListing();
  await seller.call('editListing', { params: { id }, body: { version, paused: true } });
  const opera = await seller.addEvent({ name: 'Spring Opera', startsAt: '2098-05-02T00:30:00Z' });
  await seller.addListing({ eventId: opera.id });
  const page = await app.open({ as: seller, path: '/inventory' });
  const rows = button(page, /available/);
  await expect(rows).toHaveCount(2);

  await page.getByRole('searchbox').fill('OPERA');
  await expect(rows).toHaveText([/Spring Opera/]);
  await page.getByRole('tab', { name: 'Paused' }).click();
  await expect(shown(page, 'No listings match')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(rows).toHaveText([/Winter Classic/]);
  await page.getByRole('tab', { name: 'All' }).click();

  await button(page, 'Filters').click();
  await page.getByLabel('Events from').fill('2098-05-01');
  await page.getByLabel('Events until').fill('2098-05-01');
  await expectAccessible(page);
  await button(page, 'Show listings').click();
  await expect(rows).toHaveText([/Spring Opera/]);

  await button(page, 'Clear filters').click();
  await button(page, 'Filters').click();
  await button(page.getByRole('dialog'), /Winter Classic/).click();
  await button(page, 'Show listings').click();
  await expect(rows).toHaveText([/Winter Classic/]);
});

it('asks which time is meant when the venue’s clocks show it twice', async () => {
  const page = await app.open({ as: await app.signUp(), path: '/listing/new', timeZone: 'Asia/Tokyo' });
  await describeEvent(page, '2027-11-07T01:30', { search: 'new york', name: /Eastern Time.*New York/ });
  await expect(shown(page, /clocks go back that night/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Sun, Nov 7, 1:30 AM EST' }).click();
  await button(page, 'Use this event').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, /^Sun, Nov 7, 1:30 AM EST/)).toBeVisible();
});

it('changes an event, zone and marketplaces in the form, and leaves it only after asking', async () => {
  const page = await app.open({ as: await app.signUp(), path: '/inventory' });
  await button(page, 'Add').click();
  await describeEvent(page, '2098-07-09T19:30', PHOENIX);
  await button(page, 'Change event').click();
  await button(page, 'New event').click();
  await button(page, 'Change time zone').click();
  await field(page, 'Venue time zone').fill('chicago');
  await button(page, /Central Time.*Chicago/).click();
  await button(page, 'Use this event').click();
  await expect(shown(page, /^Wed, Jul 9, 7:30 PM CDT/)).toBeVisible();

  await button(page, 'Show 9 more').click();
  await page.getByRole('switch', { name: 'Gametime' }).click();
  await page.getByRole('radio', { name: 'Pairs' }).click();
  await page.getByRole('radio', { name: 'Physical' }).click();
  await fillIn(page, { ...FOUR_SEATS, 'Last seat': '3', Ceiling: '90' });
  await button(page, 'Save listing').click();
  await expect(shown(page, /^Nothing was saved. Check: .*Ceiling/)).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: /even/ })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No inventory yet')).toBeVisible();
});

it('keeps the list under a retry message while the server fails, and says when there is no such page', async () => {
  const seller = await app.signUp();
  const { id, version } = await seller.addListing();
  const page = await app.open({ as: seller, path: '/no-such-page' });
  await button(page, 'Go to the start').click();
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await expect(button(page, /\$100.00/)).toBeVisible();

  const failing = { status: 503, headers: { [SERVER_TIME_HEADER]: String(Date.now()) } };
  await page.route('**/listings*', (route) => route.fulfill(failing));
  await seller.call('editListing', { params: { id }, body: { version, price: '95' } });
  await expect(shown(page, 'Showing what was last loaded')).toBeVisible();
  await expect(button(page, /\$100.00/)).toBeVisible();
  await page.unrouteAll();
  await expect(async () => {
    if (await button(page, 'Try again').isVisible()) await button(page, 'Try again').click({ timeout: 1000 });
    await expect(button(page, /\$95.00/)).toBeVisible({ timeout: 1000 });
  }).toPass();
});

it('loads further pages of a long inventory while scrolling', async () => {
  const seller = await app.signUp();
  const { id: eventId } = await seller.addEvent();
  for (let section = 1; section <= 55; section += 1) await seller.addListing({ eventId, section: String(section) });
  const page = await app.open({ as: seller, path: '/inventory' });
  await expect(shown(page, '50+ listings')).toBeVisible();

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(shown(page, '55 listings')).toBeVisible({ timeout: 500 });
  }).toPass();
  expect(await button(page, /available/).count()).toBeLessThan(30);
});
