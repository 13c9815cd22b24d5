import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();
const seller = await (await server.signUp()).connect('stubhub');

const physicalOrder = async (): Promise<string> =>
  (await seller.sell((await seller.addListing({ ticketType: 'physical' })).id)).id;

async function stored(file: Buffer, fileName?: string): Promise<Buffer> {
  const { airbill } = await seller.call('createAirbill', { body: { orderId: await physicalOrder() }, file, fileName });
  return (await seller.call('readAirbillFile', { params: { id: airbill?.id ?? '' } })) as Buffer;
}

async function expectRefused(file: Buffer, cause: string, status = 422): Promise<void> {
  const orderId = await physicalOrder();
  const refusal = await seller.refused('createAirbill', { body: { orderId }, file, fileName: 'label.pdf' });
  expect(refusal).toMatchObject({ status, fields: { file: expect.stringContaining(cause) } });
  expect(await seller.orderOnce(orderId)).toMatchObject({ state: 'new', airbill: null });
}

async function expectBareJpeg(content: Buffer): Promise<void> {
  const { format, exif, xmp, iptc, icc, orientation } = await sharp(content).metadata();
  expect({ format, exif, xmp, iptc, icc, orientation }).toEqual({ format: 'jpeg' });
}

/** The picture as a small grid of light and dark. */
async function pattern(content: Buffer, cells: number): Promise<boolean[]> {
  const greys = await sharp(content).resize(cells, cells, { fit: 'fill' }).greyscale().raw().toBuffer();
  return [...greys].map((grey) => grey > 128);
}

/** 200 by 100, clear but for its black top left quarter. */
const drawing = (): Sharp =>
  sharp(
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="200" height="100"><rect width="100" height="50"/></svg>',
    ),
  );
const noise = (): Sharp =>
  sharp({
    create: {
      width: 300,
      height: 300,
      channels: 3,
      background: 'white',
      noise: { type: 'gaussian', mean: 128, sigma: 60 },
    },
  });

it.each(['png', 'webp'] as const)('puts a transparent %s on white', async (format) => {
  const content = await stored(await drawing().toFormat(format).toBuffer(), 'label.pdf');
  await expectBareJpeg(content);
  expect(await pattern(content, 2)).toEqual([false, true, true, true]);
});

it('turns a photo upright and drops its metadata', async () => {
  const photo = drawing()
    .flatten({ background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Camera' } });
  const content = await stored(await photo.jpeg().toBuffer());
  await expectBareJpeg(content);
  expect(await sharp(content).metadata()).toMatchObject({ width: 100, height: 200 });
  expect(await pattern(content, 2)).toEqual([true, false, true, true]);
});

it.each(['jpeg', 'png', 'webp'] as const)('refuses a %s that is cut short', async (format) => {
  const whole = await noise().toFormat(format).toBuffer();
  await expectRefused(whole.subarray(0, whole.length / 2), 'damaged or cut short');
});

it('refuses other kinds of file, and a PDF that is cut short', async () => {
  await expectRefused(await drawing().gif().toBuffer(), 'type GIF');
  await expectRefused(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'not a photo or PDF');
  await expectRefused(Buffer.from('%PDF-1.4\n1 0 obj\n'), 'cut short');
});

it('refuses a photo of over 100 megapixels from its header alone', async () => {
  const photo = await noise().jpeg().toBuffer();
  const frameHeader = photo.indexOf(Buffer.of(0xff, 0xc0));
  photo.writeUInt16BE(10_000, frameHeader + 5);
  photo.writeUInt16BE(10_001, frameHeader + 7);
  await expectRefused(photo, 'over 100 megapixels', 413);
});

describe.skipIf(!process.env.REFERENCE_DATA)('the sample airbills', () => {
  const sample = (name: string): Promise<Buffer> => readFile(join(process.env.REFERENCE_DATA ?? '', 'airbills', name));

  it.each(['upright.png', 'sideways-with-gps.jpg', 'heic-named-as.jpg'])(
    'stores %s as the upright label',
    async (name) => {
      const content = await stored(await sample(name), name);
      await expectBareJpeg(content);
      const [got, upright] = [await pattern(content, 64), await pattern(await sample('upright.png'), 64)];
      const dark = upright.filter((light) => !light).length;
      expect(got.filter((light, cell) => light !== upright[cell]).length).toBeLessThan(dark / 4);
    },
  );

  it('keeps a PDF as it is', async () => {
    expect(await stored(await sample('label.pdf'))).toEqual(await sample('label.pdf'));
  });

  it('refuses an empty file, a web page and half a HEIC', async () => {
    await expectRefused(await sample('empty.pdf'), 'empty');
    await expectRefused(await sample('web-page-named-as.pdf'), 'web page');
    await expectRefused((await sample('heic-named-as.jpg')).subarray(0, 7000), 'damaged or cut short');
  });
});
