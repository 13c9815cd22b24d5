import { it } from 'vitest';
import { expect, expectAccessible, setUpApp } from '../support';
import { filmOf } from './pictures';
import { addCodes, button, deliveriesOf, field, fulfilAndConfirm, orderOf, shown } from './steps';

const app = setUpApp();
const permissions = ['camera'];

it('scans a known ticket and a missing one into an order, with no request to another host', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'barcode');
  await addCodes(seller, order.listingId, 'KNOWN-0001');
  const camera = await filmOf('two-tickets', [
    { codes: [{ symbology: 'pdf417', text: 'KNOWN-0001' }], seconds: 2 },
    { codes: [{ symbology: 'qrcode', text: 'Missing-0002' }], seconds: 3 },
  ]);
  const page = await app.open({ as: seller, path: `/order/${order.id}/barcodes`, camera, permissions });

  await button(page, 'Scan').click();
  await expect(shown(page, '2 of 2 selected')).toBeVisible();
  await expectAccessible(page);
  await fulfilAndConfirm(page);
  expect(await deliveriesOf(seller, order)).toMatchObject([{ barcodes: ['KNOWN-0001', 'Missing-0002'] }]);
});

it('fills one seat however long a ticket is held up, and undoes it', async () => {
  const seller = await app.signUp();
  const { id: listingId } = await seller.addListing();
  const camera = await filmOf('held-up', [{ codes: [{ symbology: 'azteccode', text: 'HELD-0001' }], seconds: 1 }]);
  const page = await app.open({ as: seller, path: `/listing/${listingId}/barcodes`, camera, permissions });
  const saved = async () => (await seller.call('listBarcodes', { query: { listingId } })).items;

  await button(page, 'Scan').click();
  await expect(shown(page, 'Scanning for seat 2')).toBeVisible();
  const secondsFilmed = () => page.evaluate<number>("document.querySelector('video').currentTime");
  const taken = await secondsFilmed();
  await expect.poll(secondsFilmed).toBeGreaterThan(taken + 5);
  expect(await saved()).toMatchObject([{ seat: 1, codeEnding: '0001', format: 'aztec' }]);

  await button(page, 'Undo').click();
  await expect(shown(page, 'Scanning for seat 1')).toBeVisible();
  expect(await saved()).toEqual([]);
});

it('takes the tracking number out of a label’s long barcode, passing over its postcode barcode', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const { id } = await orderOf(seller, 'physical');
  const camera = await filmOf('label', [
    { codes: [{ symbology: 'code128', text: '42010001' }], seconds: 4 },
    { codes: [{ symbology: 'code128', text: '9622001900000000000000123456789012' }], seconds: 2 },
  ]);
  const page = await app.open({ as: seller, path: `/order/${id}/airbill`, camera, permissions });

  await button(page, 'Scan label').click();
  await expect(field(page, 'Tracking number')).toHaveValue('123456789012');
  await expect(page.getByRole('radio', { name: 'FedEx' })).toBeChecked();
});

it('still takes typed codes with the camera denied', async () => {
  const seller = await app.signUp();
  const { id } = await seller.addListing();
  const page = await app.open({ as: seller, path: `/listing/${id}/barcodes`, permissions: [] });

  await button(page, 'Scan').click();
  await expect(shown(page, 'The camera is not available')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Type instead').click();
  await field(page, 'Code for seat 1').fill('TYPED-0001');
  await button(page, 'Add code').click();
  await expect(shown(page, 'Code added to seat 1.')).toBeVisible();
});
