import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, it } from 'vitest';
import type { Seller } from '../../server/src/testing';
import { expect, expectAccessible, setUpApp } from '../support';
import { LABEL_PDF, labelPhoto } from './pictures';
import {
  attach,
  button,
  CLIPBOARD,
  copied,
  copyElsewhere,
  countTaps,
  deliveriesOf,
  field,
  fulfilAndConfirm,
  orderOf,
  rows,
  shown,
  tab,
  UPS_NUMBER,
} from './steps';

const app = setUpApp();
const SAVE = 'Save and mark shipped';

async function openAirbill() {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'physical');
  return { seller, order, page: await app.open({ as: seller, path: `/order/${order.id}/airbill` }) };
}

async function storedFile(seller: Seller, orderId: string): Promise<Buffer> {
  const { airbill } = await seller.orderOnce(orderId, (order) => Boolean(order.airbill?.fileUrl));
  return (await seller.call('readAirbillFile', { params: { id: airbill!.id } })) as Buffer;
}

it('acceptance check 9: a carrier and tracking number ship the order, which then shows its airbill', async () => {
  const seller = await (await app.signUp()).connect('stubhub');
  const order = await orderOf(seller, 'physical', { shipAddress: '1 Example Street\nNew York, NY 10001' });
  await seller.call('acceptOrder', { params: { id: order.id } });
  const page = await app.open({ as: seller, path: '/orders', permissions: CLIPBOARD });
  await tab(page, 'Accepted').click();
  const taps = await countTaps(page);

  await rows(page).click();
  await button(page, 'Fulfil').click();
  await expect(shown(page, 'Ship to')).toBeVisible();
  await button(page, 'Copy address').click();
  await expect.poll(() => copied(page)).toContain('1 Example Street');
  await copyElsewhere(page, '1z 999 aa1 01 2345 6784');
  await button(page, 'Paste').click();
  await expect(page.getByRole('radio', { name: 'UPS', exact: true })).toBeChecked();
  await expectAccessible(page);
  await fulfilAndConfirm(page, SAVE);
  expect(await taps()).toBe(5);

  await button(page, 'Back').click();
  await expect(shown(page, 'Fulfilled')).toBeVisible();
  await expect(shown(page, 'Tracking number').locator('..')).toContainText(UPS_NUMBER);
  await expectAccessible(page);
  expect(await deliveriesOf(seller, order)).toMatchObject([{ carrier: 'UPS', tracking: UPS_NUMBER }]);
});

it('warns of a bad check digit, and never overrides the carrier that was chosen', async () => {
  const { seller, order, page } = await openAirbill();
  await button(page, SAVE).click();
  await expect(page.getByRole('alert').first()).toContainText('Enter a tracking number, or attach a photo or PDF');
  await field(page, 'Tracking number').fill('1Z999AA10123456785');
  await expect(shown(page, /does not pass UPS’s check digit/)).toBeVisible();

  await page.getByRole('radio', { name: 'Other' }).click();
  await field(page, 'Carrier’s name').fill('City Couriers');
  await field(page, 'Tracking number').fill(UPS_NUMBER);
  await expect(shown(page, 'This number looks like one from UPS.')).toBeVisible();
  await expectAccessible(page);
  await fulfilAndConfirm(page, SAVE);
  expect(await deliveriesOf(seller, order)).toMatchObject([{ carrier: 'City Couriers' }]);
});

it('ships at once and lets a shrunken photo follow, through a failed upload and a restart', async () => {
  const { seller, order, page } = await openAirbill();
  await field(page, 'Tracking number').fill(UPS_NUMBER);
  await attach(page, 'Choose from photos', 'label.jpg', await labelPhoto(UPS_NUMBER));
  const preview = page.getByRole('img', { name: 'Photo of the airbill' });
  await expect(preview).toHaveJSProperty('naturalWidth', 2000);
  await expectAccessible(page);

  const held = page.waitForRequest('**/file');
  await page.route('**/file', () => {});
  await fulfilAndConfirm(page, SAVE);
  await held;
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.route('**/file', (route) => route.fulfill({ status: 503, headers: { 'x-server-time': `${Date.now()}` } }));
  await page.goto(`/app/order/${order.id}`);
  await expect(button(page, 'Retry upload')).toBeVisible();
  await expectAccessible(page);
  await Promise.all([page.waitForResponse('**/file'), button(page, 'Retry upload').click()]);
  await expect(page.getByText(`The airbill file for ${order.externalOrderId} was not uploaded.`)).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry upload').click();
  expect(await sharp(await storedFile(seller, order.id)).metadata()).toMatchObject({ format: 'jpeg', width: 2000 });
  await expect(button(page, 'Open or share the photo')).toBeVisible();
  await expect(preview).toBeVisible();
});

it('ships with a PDF alone after refusing a file that is none, and opens it from the order', async () => {
  const { order, page } = await openAirbill();
  await attach(page, 'Choose a PDF', 'saved-page.pdf', Buffer.from('<html>Please sign in</html>'));
  await expect(page.getByRole('alert')).toContainText('not a photo or PDF');
  await attach(page, 'Choose a PDF', 'label.pdf', LABEL_PDF);
  await expect(shown(page, 'label.pdf')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'label.pdf')).toBeVisible();
  await fulfilAndConfirm(page, SAVE);
  await expect(shown(page, 'label.pdf')).toBeHidden();

  await page.goto(`/app/order/${order.id}`);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Open or share the PDF').click()]);
  expect(await readFile(await download.path())).toEqual(LABEL_PDF);
});

describe.skipIf(!process.env.REFERENCE_DATA)('the sample airbills', () => {
  const sample = (name: string) => readFile(join(process.env.REFERENCE_DATA ?? '', 'airbills', name));

  it.each(['upright.png', 'sideways-with-gps.jpg', 'heic-named-as.jpg'])(
    '%s ends upright with no metadata',
    async (name) => {
      const { seller, order, page } = await openAirbill();
      await attach(page, 'Choose from photos', name, await sample(name));
      await expect(shown(page, name)).toBeVisible();
      await fulfilAndConfirm(page, SAVE);
      const { format, exif, width, height } = await sharp(await storedFile(seller, order.id)).metadata();
      expect({ format, exif, upright: height > width }).toEqual({ format: 'jpeg', exif: undefined, upright: true });
    },
  );

  it('the empty file and the web page are refused with the cause, and the PDF is kept as it is', async () => {
    const { seller, order, page } = await openAirbill();
    for (const [name, cause] of Object.entries({
      'empty.pdf': 'is empty',
      'web-page-named-as.pdf': 'not a photo or PDF',
    })) {
      await attach(page, 'Choose a PDF', name, await sample(name));
      await expect(page.getByRole('alert')).toContainText(cause);
    }
    expect((await seller.orderOnce(order.id)).airbill).toBeNull();
    await attach(page, 'Choose a PDF', 'label.pdf', await sample('label.pdf'));
    await expect(shown(page, 'label.pdf')).toBeVisible();
    await fulfilAndConfirm(page, SAVE);
    expect(await storedFile(seller, order.id)).toEqual(await sample('label.pdf'));
  });
});
