import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toBuffer } from 'bwip-js/node';
import sharp from 'sharp';
import { CACHE } from '../../scripts/paths';

const [WIDTH, HEIGHT, FRAMES_A_SECOND] = [640, 480, 5];

export interface Shot {
  /** Held up together. None is an empty view. */
  codes: { symbology: 'qrcode' | 'code128' | 'pdf417' | 'azteccode'; text: string }[];
  seconds: number;
}

/** Writes a film for Chromium's fake camera, which plays it in a loop, and gives its path. */
export async function filmOf(name: string, shots: Shot[]): Promise<string> {
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const parts: Buffer[] = [Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`)];
  for (const { codes, seconds } of shots) {
    const brightness = await sharp(await sheetOf(codes))
      .extractChannel(0)
      .raw()
      .toBuffer();
    const frame = Buffer.concat([Buffer.from('FRAME\n'), brightness, noColour]);
    parts.push(...Array<Buffer>(seconds * FRAMES_A_SECOND).fill(frame));
  }
  await mkdir(join(CACHE, 'films'), { recursive: true });
  const path = join(CACHE, 'films', `${name}.y4m`);
  await writeFile(path, parts);
  return path;
}

/** A camera-sized photo of a label. */
export async function labelPhoto(tracking: string): Promise<Buffer> {
  return sharp(await sheetOf([{ symbology: 'code128', text: tracking }]))
    .resize(4000)
    .jpeg({ quality: 95 })
    .toBuffer();
}

export const LABEL_PDF = Buffer.from('%PDF-1.4\n1 0 obj <</Type /Catalog>> endobj\ntrailer <</Root 1 0 R>>\n%%EOF\n');

async function sheetOf(codes: Shot['codes']): Promise<Buffer> {
  const band = HEIGHT / codes.length;
  const drawn = codes.map(async ({ symbology, text }, index) => {
    const square = symbology === 'qrcode' || symbology === 'azteccode';
    const input = await toBuffer({ bcid: symbology, text, scale: square ? 4 : 2 });
    const { width, height } = await sharp(input).metadata();
    return { input, left: Math.round((WIDTH - width) / 2), top: Math.round(band * index + (band - height) / 2) };
  });
  const paper = sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' } });
  return paper
    .composite(await Promise.all(drawn))
    .png()
    .toBuffer();
}
