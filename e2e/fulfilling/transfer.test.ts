import { it } from 'vitest';
import { expect, expectAccessible, setUpApp } from '../support';
import {
  button,
  CLIPBOARD,
  CONFIRMED,
  copied,
  copyElsewhere,
  countTaps,
  deliveriesOf,
  enterTransfer,
  field,
  fulfilAndConfirm,
  goOffline,
  inMinutes,
  orderOf,
  rows,
  shown,
  tick,
} from './steps';

const app = setUpApp();
const buyerTransferEmail = 'buyer@example.com';

it('fulfils a pasted transfer in six taps from the queue, and offers the next order due', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'mobile', { buyerTransferEmail, deadlineAt: inMinutes(200) });
  await orderOf(seller, 'physical', { externalOrderId: 'NEXT-1' });
  const page = await app.open({ as: seller, path: '/orders', permissions: CLIPBOARD });
  const taps = await countTaps(page);

  await rows(page).first().click();
  await button(page, 'Fulfil').click();
  await expect(shown(page, 'Send the tickets to')).toBeVisible();
  await button(page, 'Copy email').click();
  await expect.poll(() => copied(page)).toBe(buyerTransferEmail);
  await copyElsewhere(page, ' TM-48-21937\n');
  await button(page, 'Paste').click();
  await tick(page, 'I sent 2 tickets (Sec 112, Row C, Seats 1–2) to buyer@example.com.').click();
  await expectAccessible(page);
  await fulfilAndConfirm(page);

  expect(await taps()).toBe(6);
  expect(await deliveriesOf(seller, order)).toEqual([{ method: 'mobile', transferRef: 'TM-48-21937' }]);
  await expectAccessible(page);
  await button(page, 'Next order').click();
  await expect(shown(page, 'Order NEXT-1')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText([/NEXT-1/]);
});

it('says what is missing or doubtful, and gathers one pasted link a seat', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const earlier = await orderOf(seller, 'mobile', { externalOrderId: 'EARLIER-1' });
  await seller.call('fulfilOrder', { params: { id: earlier.id }, body: { method: 'mobile', transferRef: 'TM-1' } });
  const order = await orderOf(seller, 'mobile', { buyerTransferEmail });
  const page = await app.open({ as: seller, path: `/order/${order.id}/transfer`, permissions: CLIPBOARD });
  const reference = field(page, 'Transfer reference');

  await button(page, 'Fulfil order').click();
  await expect(page.getByRole('alert').first()).toContainText('Enter the transfer’s confirmation number or link.');
  await reference.fill('x'.repeat(2001));
  await expect(page.getByRole('alert').first()).toContainText('at most 2000 characters');
  await reference.fill('Buyer@example.com ');
  await expect(shown(page, /only the buyer’s email/)).toBeVisible();
  await reference.fill('TM-1');
  await expect(shown(page, /already on order EARLIER-1/)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Tick the sentence');
  await expectAccessible(page);

  for (const link of ['https://example.com/t/1', 'https://example.com/t/2']) {
    await copyElsewhere(page, link);
    await button(page, 'Paste').click();
    await expect(reference).toHaveValue(new RegExp(`${link}$`));
  }
  await expect(shown(page, '2 links')).toBeVisible();
  expect(await deliveriesOf(seller, order)).toEqual([]);
});

it('says so when the marketplace gave no recipient', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id } = await orderOf(seller, 'mobile', { buyerTransferEmail: null });
  const page = await app.open({ as: seller, path: `/order/${id}/transfer` });
  await expect(shown(page, /gave no email for this buyer/)).toBeVisible();
  await expect(tick(page, /to the recipient shown on StubHub/)).toBeVisible();
});

it('keeps a draft through going offline and a restart', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id } = await orderOf(seller, 'mobile');
  const page = await app.open({ as: seller, path: `/order/${id}/transfer` });
  await expect(button(page, 'Copy email')).toBeVisible();
  await goOffline(page);
  await enterTransfer(page, 'TM-DRAFT');
  await expect(button(page, 'Fulfil order')).toBeDisabled();

  await page.context().setOffline(false);
  await page.reload();
  await expect(field(page, 'Transfer reference')).toHaveValue('TM-DRAFT');
  await fulfilAndConfirm(page);
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toContain('TM-DRAFT');
});

it('stops with both addresses when the recipient changes midway', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id, listingId, externalOrderId } = await orderOf(seller, 'mobile', { buyerTransferEmail });
  const page = await app.open({ as: seller, path: `/order/${id}/transfer` });
  await enterTransfer(page, 'TM-2');

  await seller.sell(listingId, { externalOrderId, buyerTransferEmail: 'friend@example.com' });
  await expect(page.getByRole('alert')).toContainText(/buyer@example.com when you started.*friend@example.com/);
  await expect(button(page, 'Fulfil order')).toBeHidden();
  await button(page, 'Use the new recipient').click();
  await expect(tick(page, /to friend@example.com/)).not.toBeChecked();
  await tick(page, /to friend@example.com/).click();
  await fulfilAndConfirm(page);
});

it('corrects a typo, and the history keeps both references', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'mobile');
  await seller.call('fulfilOrder', { params: { id: order.id }, body: { method: 'mobile', transferRef: 'TM-TYPO' } });
  const page = await app.open({ as: seller, path: `/order/${order.id}`, permissions: CLIPBOARD });
  await expect(shown(page, CONFIRMED).first()).toBeVisible();

  await button(page, 'Correct').click();
  await field(page, 'Transfer reference').fill('TM-RIGHT');
  await expectAccessible(page);
  await button(page, 'Save correction').click();
  await expect(page.getByRole('list')).toContainText(/Corrected by.*TM-RIGHT.*Fulfilled by.*TM-TYPO/);
  await button(page, 'Copy transfer reference').click();
  await expect.poll(() => copied(page)).toBe('TM-RIGHT');
  await expect
    .poll(() => deliveriesOf(seller, order))
    .toMatchObject([{ transferRef: 'TM-TYPO' }, { transferRef: 'TM-RIGHT' }]);
});
