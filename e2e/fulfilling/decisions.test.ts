import { it } from 'vitest';
import { expect, expectAccessible, setUpApp } from '../support';
import { addCodes, button, field, orderOf, rows, shown, tab } from './steps';

const app = setUpApp();

it('acceptance check 4: rejecting with a reason puts the seats back on sale everywhere', async () => {
  const seller = await (await app.signUp()).connect('stubhub', 'viagogo');
  const order = await orderOf(seller, 'mobile');
  await seller.offeredOnce('viagogo', order.listingId, 2);
  const page = await app.open({ as: seller, path: `/order/${order.id}` });
  await button(page, 'Reject').click();
  await expect(shown(page, /may charge a penalty/)).toBeVisible();

  await button(page, 'Reject order').click();
  await expect(shown(page, 'Choose a reason from the list.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Priced incorrectly' }).click();
  await button(page, 'Reject order').click();
  await expect(shown(page, /^Rejected by/)).toBeVisible();

  await button(page, 'View listing').click();
  await expect(shown(page, '4 of 4 available')).toBeVisible();
  await seller.offeredOnce('stubhub', order.listingId, 4);
  await seller.offeredOnce('viagogo', order.listingId, 4);
  expect(await seller.orderOnce(order.id)).toMatchObject({ state: 'rejected', rejectReason: 'priced_incorrectly' });
});

it('lets an oversold order only be rejected, as "Tickets unavailable" unless changed', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { listingId } = await orderOf(seller, 'mobile', { quantity: 4 });
  const { id } = await seller.sell(listingId);
  const page = await app.open({ as: seller, path: `/order/${id}` });
  await expect(shown(page, /already sold when this order arrived/)).toBeVisible();
  await expect(button(page, /Accept|Fulfil/)).toHaveCount(0);

  await button(page, 'Reject').click();
  await expect(page.getByRole('radio', { name: 'Tickets unavailable' })).toBeChecked();
  await button(page, 'Reject order').click();
  await expect(shown(page, /^Rejected by/)).toBeVisible();
});

it('shows an acceptance that the marketplace refused, and sends it again on Retry', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id } = await orderOf(seller, 'mobile');
  await seller.behave('stubhub', { mode: 'refuse', message: 'Seller account under review.' });
  const page = await app.open({ as: seller, path: `/order/${id}` });
  await button(page, 'Accept').click();
  await expect(page.getByRole('alert')).toContainText(/has not taken your acceptance.*Seller account under review/);
  await expectAccessible(page);

  await seller.behave('stubhub', { mode: 'normal' });
  await button(page, 'Retry').click();
  await seller.orderOnce(id, ({ decision }) => decision === null);
  await expect(button(page, 'Retry')).toBeHidden();
});

it('holds back the seats of a cancelled delivery until its barcodes are replaced and a member releases them', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id, listingId, externalOrderId } = await orderOf(seller, 'barcode', { quantity: 1 });
  await addCodes(seller, listingId, 'SENT-0001');
  const barcodeIds = (await seller.call('listBarcodes', { query: { listingId } })).items.map((code) => code.id);
  await seller.call('fulfilOrder', { params: { id }, body: { method: 'barcode', barcodeIds } });
  await seller.orderOnce(id, ({ delivery }) => delivery?.status === 'confirmed');
  await seller.call('simulateCancel', { params: { marketplace: 'stubhub', externalOrderId } });

  const page = await app.open({ as: seller, path: '/orders' });
  await tab(page, 'Rejected').click();
  await rows(page)
    .filter({ hasText: /Cancelled.*Seats held back/ })
    .click();
  await expect(button(page, 'Replace barcodes')).toBeVisible();
  await expect(button(page, 'Release seats')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Replace barcodes').click();
  await button(page, 'Manage the code for seat 1').click();
  await field(page, 'New code').fill('REISSUED-0002');
  await expectAccessible(page);
  await button(page, 'Retire and replace').click();
  await expect(shown(page, 'Ends in 0002')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Release seats').click();
  await button(page, 'Put on sale').click();
  await seller.offeredOnce('stubhub', listingId, 4);
  await expect(shown(page, /^Seats released by/)).toBeVisible();
});

it('lets the owner, and no assistant, mark a delivered order completed', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id } = await orderOf(seller, 'mobile');
  await seller.call('fulfilOrder', { params: { id }, body: { method: 'mobile', transferRef: 'TM-1' } });
  await seller.orderOnce(id, ({ delivery }) => delivery?.status === 'confirmed');
  const assistant = await app.open({ as: await seller.addAssistant(), path: `/order/${id}` });
  await expect(button(assistant, 'Correct')).toBeVisible();
  await expect(button(assistant, 'Mark completed')).toBeHidden();

  const owner = await app.open({ as: seller, path: `/order/${id}` });
  await button(owner, 'Mark completed').click();
  await button(owner.getByRole('dialog'), 'Mark completed').click();
  await expect(shown(assistant, /^Completed by/)).toBeVisible();
  await expect(button(assistant, 'Correct')).toBeHidden();
});
