// Makes the pictures in docs/images/ from a sample account: npm run docs:images
import { join } from 'node:path';
import type { Order, TicketType } from '@ticket-inventory/core';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { commandIn, ROOT } from '../../scripts/paths';
import { Client } from '../../server/src/testing/client';
import { buildForRun } from '../support/build';
import { launchChromium } from '../support/chromium';
import { openPhone } from '../support/phone';
import { startServer } from '../support/server';
import { button, enterTransfer, field, rows, shown, UPS_NUMBER } from './steps';

const [WIDTH, HEIGHT, GAP] = [390, 844, 20];

const build = await buildForRun({ web: true });
const server = await startServer({ command: commandIn(build.folder) });
const browser = await launchChromium();
try {
  const session = await new Client(server.url).call('openSample');
  const { items } = await new Client(server.url, session.token).call('listOrders', { query: { view: 'open' } });

  const shoot = async (path: string, arrange: (page: Page) => Promise<unknown>): Promise<Buffer> => {
    const { page } = await openPhone(browser, server.url, { session, path, width: WIDTH, height: HEIGHT });
    await arrange(page);
    await page.waitForLoadState('networkidle');
    const picture = await page.screenshot({ animations: 'disabled' });
    await page.context().close();
    return picture;
  };
  const pathOf = (method: TicketType): string => `/order/${routineOrder(items, method).id}`;

  const queue = await shoot('/orders', (page) => rows(page).first().waitFor());
  const detail = await shoot(pathOf('mobile'), (page) => shown(page, 'History').waitFor());
  const reject = await shoot(pathOf('mobile'), async (page) => {
    await button(page, 'Reject').click();
    await page.getByRole('radio').first().click();
  });
  const transfer = await shoot(`${pathOf('mobile')}/transfer`, (page) => enterTransfer(page, '48-21937/NY1'));
  const barcodes = await shoot(`${pathOf('barcode')}/barcodes`, (page) => page.getByRole('checkbox').first().click());
  const airbill = await shoot(`${pathOf('physical')}/airbill`, async (page) => {
    await field(page, 'Tracking number').fill(UPS_NUMBER);
    await button(page, 'Choose a PDF').scrollIntoViewIfNeeded();
  });

  await saveStrip('orders', [queue, barcodes, transfer]);
  await saveStrip('queue', [queue, detail, reject]);
  await saveStrip('methods', [transfer, barcodes, airbill]);
} finally {
  await browser.close();
  await server.close();
  await build.remove();
}

function routineOrder(orders: Order[], method: TicketType): Order {
  const found = orders.find(
    (order) => order.fulfilment.method === method && !order.oversold && !order.delivery && !order.claim,
  );
  if (!found) throw new Error(`The sample account has no open ${method} order.`);
  return found;
}

async function saveStrip(name: string, screens: Buffer[]): Promise<void> {
  const corners = Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="24"/></svg>`,
  );
  const layers = screens.map(async (screen, index) => ({
    input: await sharp(screen)
      .resize(WIDTH)
      .composite([{ input: corners, blend: 'dest-in' }])
      .toBuffer(),
    left: GAP + index * (WIDTH + GAP),
    top: GAP,
  }));
  const size = { width: GAP + screens.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#D1D5DB' } })
    .composite(await Promise.all(layers))
    .png({ palette: true })
    .toFile(join(ROOT, 'docs', 'images', `${name}.png`));
}
