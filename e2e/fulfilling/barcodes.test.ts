import { it } from 'vitest';
import { expect, expectAccessible, setUpApp } from '../support';
import {
  addCodes,
  button,
  countTaps,
  deliveriesOf,
  field,
  fulfilAndConfirm,
  goOffline,
  orderOf,
  rows,
  shown,
  tick,
} from './steps';

const app = setUpApp();

it('fulfils a barcode order in four taps from the queue', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'barcode');
  await addCodes(seller, order.listingId, 'CODE-0001', 'CODE-0002', 'CODE-0003');
  const page = await app.open({ as: seller, path: '/orders' });
  const taps = await countTaps(page);

  await rows(page).click();
  await button(page, 'Fulfil').click();
  await expect(shown(page, '0 of 2 selected')).toBeVisible();
  await expect(shown(page, 'Seat 3 is not part of this order.')).toBeVisible();
  await button(page, 'Select seats 1–2').click();
  await expectAccessible(page);
  await fulfilAndConfirm(page);

  expect(await taps()).toBe(4);
  expect(await deliveriesOf(seller, order)).toEqual([{ method: 'barcode', barcodes: ['CODE-0001', 'CODE-0002'] }]);
});

it('acceptance check 8: one barcode for an order of two is blocked with a message', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'barcode');
  await addCodes(seller, order.listingId, 'CODE-0001', 'CODE-0002');
  const page = await app.open({ as: seller, path: `/order/${order.id}/barcodes` });

  await tick(page, /^Seat 1/).click();
  await expect(shown(page, '1 of 2 selected')).toBeVisible();
  await button(page, 'Fulfil order').click();
  await expect(page.getByRole('alert')).toContainText(
    'This order needs 2 barcodes, and you selected 1. Select 1 more.',
  );
  await expectAccessible(page);
  expect((await seller.orderOnce(order.id)).state).toBe('new');

  await page.reload();
  await expect(tick(page, /^Seat 1/)).toBeChecked();
});

it('takes a missing code in place, selects a known one, and says where a stray one belongs', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'barcode');
  await addCodes(seller, order.listingId, 'CODE-0001');
  await addCodes(seller, (await seller.addListing({ section: '305' })).id, 'STRAY-0009');
  const page = await app.open({ as: seller, path: `/order/${order.id}/barcodes` });
  const enter = async (code: string): Promise<void> => {
    await page.getByRole('textbox').fill(code);
    await button(page, 'Add code').click();
  };

  await enter('STRAY-0009');
  await expect(page.getByRole('alert')).toContainText(/belongs to.*305/);
  await enter('1.23457E+15');
  await expect(page.getByRole('alert')).toContainText('A spreadsheet has shortened this number');
  await enter(' CODE-0001 ');
  await expect(tick(page, /^Seat 1/)).toBeChecked();
  await enter('00123');
  await expect(tick(page, /^Seat 2/)).toBeChecked();
  await enter('ONE-TOO-MANY');
  await expect(page.getByRole('alert')).toContainText('every seat of this order already has one');

  await fulfilAndConfirm(page);
  expect(await deliveriesOf(seller, order)).toMatchObject([{ barcodes: ['CODE-0001', '00123'] }]);
});

it('offers any unused code for general admission, and refuses one too many', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const listing = await seller.addLiveListing({ ticketType: 'barcode', seatFrom: null, row: '' });
  await addCodes(seller, listing.id, 'LAWN-0001', 'LAWN-0002', 'LAWN-0003');
  const order = await seller.sell(listing.id);
  const page = await app.open({ as: seller, path: `/order/${order.id}/barcodes` });

  await button(page, 'Select the first 2').click();
  await page.getByRole('checkbox', { checked: false }).click();
  await button(page, 'Fulfil order').click();
  await expect(page.getByRole('alert')).toContainText('Deselect 1.');
  await tick(page, /0002/).click();
  await fulfilAndConfirm(page);
  expect((await deliveriesOf(seller, order))[0]?.barcodes?.sort()).toEqual(['LAWN-0001', 'LAWN-0003']);
});

it('acceptance check 7: a code that is already on another listing gets a warning and is not saved', async () => {
  const seller = await app.signUp();
  await addCodes(seller, (await seller.addListing({ section: '305' })).id, 'A123');
  const { id: listingId } = await seller.addListing();
  const page = await app.open({ as: seller, path: `/listing/${listingId}/barcodes` });

  await field(page, 'Code for seat 1').fill('A123');
  await button(page, 'Add code').click();
  await expect(page.getByRole('alert')).toContainText(/Duplicate.*305/);
  await expectAccessible(page);
  expect((await seller.call('listBarcodes', { query: { listingId } })).items).toEqual([]);
});

it('fills a listing’s seats in turn from the one tapped, and shows and removes a code', async () => {
  const seller = await app.signUp();
  const { id } = await seller.addListing();
  const page = await app.open({ as: seller, path: `/listing/${id}/barcodes` });
  await button(page, 'Add a code for seat 3').click();
  await field(page, 'Code for seat 3').fill('WHOLE-CODE-0003');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Code for seat 4')).toBeFocused();
  await expect(shown(page, '1 of 4 tickets have a code')).toBeVisible();

  await button(page, 'Manage the code for seat 3').click();
  await expect(page.locator('body')).not.toContainText('WHOLE-CODE');
  await button(page, 'Show the whole code').click();
  await expect(page.getByRole('dialog')).toContainText(/WHOLE-CODE-0003.*Seen by/);
  await expectAccessible(page);
  await button(page, 'Remove code').click();
  await expect(shown(page, '0 of 4 tickets have a code')).toBeVisible();
});

it('keeps codes typed offline, and sends them once there is a signal', async () => {
  const seller = await app.signUp();
  const { id: listingId } = await seller.addListing();
  const page = await app.open({ as: seller, path: `/listing/${listingId}/barcodes` });
  await expect(field(page, 'Code for seat 1')).toBeVisible();
  await goOffline(page);
  await field(page, 'Code for seat 1').fill('OFFLINE-0001');
  await button(page, 'Add code').click();
  await expect(shown(page, 'Ends in 0001 · Not sent yet')).toBeVisible();
  await expect(field(page, 'Code for seat 2')).toHaveValue('');

  await page.context().setOffline(false);
  await expect(shown(page, 'Ends in 0001')).toBeVisible();
  expect((await seller.call('listBarcodes', { query: { listingId } })).items).toMatchObject([{ seat: 1 }]);
});
