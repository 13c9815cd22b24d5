import { it } from 'vitest';
import { expect, expectAccessible, setUpApp } from '../support';
import { button, goOffline, inMinutes, orderOf, rows, shown, tab } from './steps';

const app = setUpApp();

it('opens on New, soonest first, and leads to the orders that need attention from any tab', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  await orderOf(seller, 'physical', { externalOrderId: 'LATER', deadlineAt: inMinutes(52 * 60 + 50) });
  await orderOf(seller, 'barcode', { externalOrderId: 'URGENT', deadlineAt: inMinutes(50), payoutExpected: '1250.50' });
  const late = await orderOf(seller, 'mobile', { externalOrderId: 'LATE', deadlineAt: inMinutes(-12) });
  await seller.call('acceptOrder', { params: { id: late.id } });
  const page = await app.open({ as: seller, path: '/orders' });

  await expect(page.getByRole('tab', { name: 'New, 2' })).toHaveAttribute('aria-selected', 'true');
  await expect(rows(page)).toHaveText([
    /Winter Classic.*2 tickets · Sec 112 · Row C · Seats 1–2.*StubHub \(simulated\) · URGENT.*\$1,250.50.*Barcodes.*Urgent · 4\dm \d\ds/,
    /LATER.*2d 4h/,
  ]);
  await expect(rows(page).first()).not.toHaveText(
    await rows(page)
      .first()
      .evaluate((row) => row.textContent),
  );
  await expect(page.getByRole('tab', { name: 'Orders, 3 waiting' })).toBeVisible();
  await expectAccessible(page);

  await tab(page, 'Completed').click();
  await expect(shown(page, 'No completed orders')).toBeVisible();
  const strip = button(page, 'Needs attention: 1 overdue · 1 due within 2h');
  await expect(strip).toBeVisible();
  for (const name of ['Payments', 'Analytics', 'More', 'Inventory']) {
    await tab(page, name).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(strip).toBeVisible();
  }
  await strip.click();
  await expect(rows(page)).toHaveText([/LATE.*Overdue 1\dm/, /URGENT/]);
  await expect(page.getByRole('tab', { name: /attention/i, selected: true })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

it('keeps its place in a long queue, and mounts no more of it, while an order or another tab is open', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id } = await seller.addLiveListing({ quantityTotal: 40 });
  for (let n = 0; n < 40; n++) {
    await seller.sell(id, { quantity: 1, externalOrderId: `PLACE-${n}`, deadlineAt: inMinutes(600 + n) });
  }
  const page = await app.open({ as: seller, path: '/orders' });
  const last = rows(page).filter({ hasText: 'PLACE-39' });
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();

  await last.click();
  await expect(shown(page, 'History')).toBeVisible();
  expect(await page.getByTestId('order-row').count()).toBeLessThan(25);
  await button(page, 'Back').click();
  await tab(page, 'More').click();
  await expect(button(page, /^Marketplaces/)).toBeVisible();
  await tab(page, 'Orders').click();
  await expect(last).toBeInViewport();

  // A start straight into an order has the queue beneath it, and that order's change reaches the queue.
  await last.click();
  await page.waitForURL('**/order/*');
  await page.reload();
  await button(page, 'Accept').click();
  await expect(button(page, 'Accept')).toBeHidden();
  expect(await page.getByTestId('order-row').count()).toBeLessThan(25);
  await button(page, 'Back').click();
  await expect(rows(page).first()).toContainText('PLACE-0');
  await expect(tab(page, 'New, 39')).toBeVisible();
});

it('counts a refused acceptance that is far from due, and the overdue order behind it', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  await orderOf(seller, 'mobile', { externalOrderId: 'LATE', deadlineAt: inMinutes(-12) });
  const { id } = await orderOf(seller, 'mobile', { externalOrderId: 'REFUSED', deadlineAt: inMinutes(3000) });
  await seller.behave('stubhub', { mode: 'refuse', message: 'Seller account under review.' });
  await seller.call('acceptOrder', { params: { id } });
  await seller.orderOnce(id, ({ decision }) => decision?.status === 'failed');
  const page = await app.open({ as: seller, path: '/orders' });

  await button(page, 'Needs attention: 1 overdue · 1 refused').click();
  await expect(rows(page)).toHaveText([/REFUSED/, /LATE/]);
});

it('counts an order that falls due while there is no signal', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  await orderOf(seller, 'mobile', { deadlineAt: inMinutes(150) });
  const page = await app.open({ as: seller, path: '/orders' });
  await expect(rows(page)).toContainText('Soon');
  await goOffline(page);

  await page.evaluate('const real = Date.now; Date.now = () => real() + 3_600_000');
  await button(page, 'Needs attention: 1 due within 2h').click();
  await expect(page.getByRole('tab', { name: 'Needs attention, 1' })).toBeVisible();
  await expect(rows(page)).toContainText('Urgent');
});

it('searches every tab by order number, buyer or event', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  await orderOf(seller, 'mobile', { externalOrderId: 'AB-100', buyerTransferEmail: 'first@example.com' });
  const rejected = await orderOf(seller, 'mobile', { externalOrderId: 'CD-200' });
  await seller.call('rejectOrder', { params: { id: rejected.id }, body: { reason: 'other' } });
  const page = await app.open({ as: seller, path: '/orders' });
  const search = page.getByRole('searchbox');

  await search.fill(' cd-2');
  await expect(rows(page)).toHaveText([/CD-200.*Rejected/]);
  await search.fill('winter');
  await expect(rows(page)).toHaveCount(2);
  await search.fill('FIRST@');
  await expect(rows(page)).toHaveText([/AB-100/]);
  await search.fill('nothing like it');
  await expect(shown(page, 'No order matches')).toBeVisible();
});

it('acceptance check 3: an order appears by itself, and the other marketplace’s quantity drops', async () => {
  const seller = await (await app.signUp()).connect('stubhub', 'viagogo');
  const listing = await seller.addLiveListing();
  const page = await app.open({ as: seller, path: '/orders' });
  await expect(shown(page, 'No new orders')).toBeVisible();

  await seller.sell(listing.id);
  await rows(page).click();
  await button(page, 'View listing').click();
  await expect(shown(page, '2 of 4 available')).toBeVisible();
  await expect(page.getByRole('group', { name: 'viagogo (simulated)' })).toContainText('2 at $100.00');
  await seller.offeredOnce('viagogo', listing.id, 2);
});

it('counts by the server’s clock when the phone’s is an hour wrong', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  await orderOf(seller, 'mobile', { deadlineAt: inMinutes(40) });
  const page = await app.open({ as: seller, path: '/health' });
  await page.addInitScript('const real = Date.now; Date.now = () => real() + 3_600_000');
  await page.goto('/app/orders');

  expect(await page.evaluate<number>('Date.now()')).toBeGreaterThan(Date.now() + 3_500_000);
  await expect(rows(page)).toContainText(/Urgent · 3\dm/);
});

it('gives the deadline in venue time and phone time, on one line when they agree', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const event = await seller.addEvent({ venueTimeZone: 'America/Phoenix' });
  const listing = await seller.addLiveListing({ eventId: event.id });
  const { id } = await seller.sell(listing.id, { deadlineAt: '2027-07-10T06:30:00Z' });

  const inNewYork = await app.open({ as: seller, path: `/order/${id}` });
  await expect(shown(inNewYork, 'Fri, Jul 9, 11:30 PM MST')).toBeVisible();
  await expect(shown(inNewYork, 'Sat, Jul 10, 2:30 AM EDT')).toBeVisible();
  const inPhoenix = await app.open({ as: seller, path: `/order/${id}`, timeZone: 'America/Phoenix' });
  await expect(shown(inPhoenix, /^Deadline/)).toHaveText(['Deadline']);
});

it('acceptance check 11: offline, an order stays readable and its buttons are disabled under the banner', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  await orderOf(seller, 'mobile', { buyerTransferEmail: 'buyer@example.com' });
  const page = await app.open({ as: seller, path: '/orders' });
  await expect(rows(page)).toHaveCount(1);

  await goOffline(page);
  await rows(page).click();
  await expect(shown(page, 'buyer@example.com')).toBeVisible();
  for (const name of ['Accept', 'Reject', 'Fulfil']) await expect(button(page, name)).toBeDisabled();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await button(page, 'Accept').click();
  await expect(shown(page, /^Accepted by/)).toBeVisible();
});

it('shows and searches open orders after a cold start with no answer from the server', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'physical', { externalOrderId: 'COLD-1', shipAddress: '1 Example Street' });
  await seller.call('acceptOrder', { params: { id: order.id } });
  const page = await app.open({ as: seller, path: '/orders' });
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('COLD-1');

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(shown(page, 'Offline – changes will sync')).toBeVisible();
  await tab(page, 'Accepted').click();
  await expect(rows(page)).toContainText(/Soon · 9h 5\dm/);
  await page.getByRole('searchbox').fill('cold');
  await rows(page).filter({ hasText: 'Accepted' }).click();
  await expect(shown(page, '1 Example Street')).toBeVisible();
});
