import { it } from 'vitest';
import { expect, expectAccessible, setUpApp } from '../support';
import {
  button,
  CONFIRMED,
  deliveriesOf,
  enterTransfer,
  field,
  fulfilAndConfirm,
  inMinutes,
  orderOf,
  rows,
  shown,
  tab,
} from './steps';

const app = setUpApp();

it('shows who started an order, asks before a take-over, and stops the member who lost it', async () => {
  const owner = await (await app.signUp()).connect('stubhub');
  const assistant = await owner.addAssistant();
  const order = await orderOf(owner, 'mobile');
  const second = await app.open({ as: assistant, path: '/orders' });
  await expect(rows(second)).toHaveCount(1);
  const first = await app.open({ as: owner, path: `/order/${order.id}/transfer` });
  await enterTransfer(first, 'TM-OWNER');

  await rows(second)
    .filter({ hasText: `${owner.session.member.name} started` })
    .click();
  await expect(shown(second, /^Started \w{3}, .* could deliver the tickets twice/)).toBeVisible();
  await expect(button(second, /^(Fulfil|Reject)$/)).toHaveCount(0);
  await button(second, 'Take over').click();
  await expect(second.getByRole('dialog')).toContainText('may have sent the tickets already');
  await expectAccessible(second);
  await button(second.getByRole('dialog'), 'Take over').click();

  await expect(shown(first, `${assistant.session.member.name} is working on this order`)).toBeVisible();
  await expect(button(first, 'Fulfil order')).toBeHidden();
  await button(second, 'Fulfil').click();
  await enterTransfer(second, 'TM-ASSISTANT');
  await fulfilAndConfirm(second);
  await expect(shown(first, `Fulfilled by ${assistant.session.member.name}`)).toBeVisible();
  expect(await deliveriesOf(owner, order)).toMatchObject([{ transferRef: 'TM-ASSISTANT' }]);
});

it('shows the address to only one of two members who start at the same moment', async () => {
  const owner = await (await app.signUp()).connect('stubhub');
  const { id } = await orderOf(owner, 'mobile');
  const members = [owner, await owner.addAssistant()];
  const pages = await Promise.all(members.map((as) => app.open({ as, path: `/order/${id}` })));
  const bothTapped = Promise.all(pages.map((page) => page.waitForRequest('**/claim')));
  for (const page of pages) await page.route('**/claim', (route) => bothTapped.then(() => route.continue()));
  await Promise.all(pages.map((page) => button(page, 'Fulfil').click()));

  const counts = (name: string) => Promise.all(pages.map((page) => button(page, name).count()));
  await expect.poll(async () => (await counts('Take over')).sort()).toEqual([0, 1]);
  const loser = (await counts('Take over')).indexOf(1);
  await expect.poll(() => counts('Copy email')).toEqual(loser === 0 ? [0, 1] : [1, 0]);
});

it('sends one request for a double tap', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'mobile');
  const page = await app.open({ as: seller, path: `/order/${order.id}/transfer` });
  let requests = 0;
  page.on('request', (request) => (requests += Number(request.url().endsWith('/fulfil'))));
  await enterTransfer(page, 'TM-ONCE');

  await button(page, 'Fulfil order').evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await expect(shown(page, CONFIRMED)).toBeVisible();
  expect([requests, (await deliveriesOf(seller, order)).length]).toEqual([1, 1]);
});

it('says it is checking when an answer is lost, and finds the order fulfilled once', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'mobile');
  const page = await app.open({ as: seller, path: '/health' });
  // With no change hints, only the check can find out what happened.
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.goto(`/app/order/${order.id}/transfer`);
  await enterTransfer(page, 'TM-LOST');

  // The server gets the request, and the app waits out its timeout. Reads wait until the check has been announced.
  await page.route('**/fulfil', (route) => route.fetch());
  const announced = shown(page, /Checking whether it went through/).waitFor({ timeout: 60_000 });
  await page.route(/\/orders(\?|\/[\w-]{36}$)/, (read) => announced.then(() => read.continue()));
  await button(page, 'Fulfil order').click();
  await announced;
  await expect(shown(page, 'Order fulfilled')).toBeVisible();
  await seller.orderOnce(order.id, ({ delivery }) => delivery?.status === 'confirmed');
  expect(await deliveriesOf(seller, order)).toHaveLength(1);
});

it('keeps the input when a request never arrives, and sends it again under the same key', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'mobile');
  const page = await app.open({ as: seller, path: `/order/${order.id}/transfer` });
  const keys: (string | undefined)[] = [];
  await page.route('**/fulfil', (route) =>
    keys.push(route.request().headers()['idempotency-key']) === 1 ? route.abort() : route.continue(),
  );
  await enterTransfer(page, 'TM-AGAIN');

  await button(page, 'Fulfil order').click();
  await expect(page.getByRole('alert')).toContainText('has not gone through');
  await fulfilAndConfirm(page);
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(await deliveriesOf(seller, order)).toHaveLength(1);
});

it('brings a refused delivery back to the top, with the marketplace’s words and the input kept', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const sooner = await orderOf(seller, 'mobile', { externalOrderId: 'SOONER', deadlineAt: inMinutes(300) });
  const order = await orderOf(seller, 'mobile', { externalOrderId: 'REFUSED' });
  for (const { id } of [sooner, order]) {
    await seller.call('acceptOrder', { params: { id } });
    await seller.orderOnce(id, ({ decision }) => decision === null);
  }
  await seller.behave('stubhub', { mode: 'refuse', message: 'That transfer has expired.' });
  const page = await app.open({ as: seller, path: `/order/${order.id}/transfer` });
  await enterTransfer(page, 'TM-EXPIRED');
  await button(page, 'Fulfil order').click();
  await expect(page.getByRole('alert')).toContainText(/Refused by StubHub.*That transfer has expired\./);
  await expectAccessible(page);

  await page.goto('/app/orders');
  await expect(button(page, 'Needs attention: 1 refused')).toBeVisible();
  await tab(page, 'Accepted').click();
  await expect(rows(page)).toHaveText([/REFUSED.*Refused/, /SOONER/]);
  await rows(page).first().click();
  await button(page, 'Fulfil').click();
  await expect(field(page, 'Transfer reference')).toHaveValue('TM-EXPIRED');
  await seller.behave('stubhub', { mode: 'normal' });
  await field(page, 'Transfer reference').fill('TM-FRESH');
  await page.getByRole('checkbox').check();
  await fulfilAndConfirm(page);
  expect(await deliveriesOf(seller, order)).toMatchObject([{ transferRef: 'TM-FRESH' }]);
});
