import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MAX_AIRBILL_PIXELS } from '@ticket-inventory/core';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { invalid, Refusal, tooLarge } from '../platform/http/refusals';

const HEIC_TIMEOUT_MS = 60_000;

interface Size {
  width: number;
  height: number;
}

// A photo at the pixel limit takes hundreds of megabytes while it is open, so few are open at once.
const fewAtOnce = pLimit(2);
const oneAtOnce = pLimit(1);
sharp.cache(false);

export function photoToJpeg(content: Buffer): Promise<Buffer> {
  return fewAtOnce(async () => {
    // Some phones write JPEGs that draw a warning and are fine. One that is cut short or broken still fails.
    const photo = sharp(content, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
    refuseTooManyPixels(await photo.metadata());
    return toJpeg(photo);
  }).catch(refuseAsDamaged);
}

/** sharp cannot decode HEIC. Each photo gets a thread of its own, whose memory is given back when it ends. */
export function heicToJpeg(content: Buffer): Promise<Buffer> {
  return oneAtOnce(async () => {
    const worker = new Worker(new URL('./heic.worker.js', import.meta.url), {
      workerData: content,
      stdout: true,
      stderr: true,
    });
    const signal = AbortSignal.timeout(HEIC_TIMEOUT_MS);
    try {
      const [size] = (await once(worker, 'message', { signal })) as [Size];
      refuseTooManyPixels(size);
      worker.postMessage('decode');
      const [pixels] = (await once(worker, 'message', { signal })) as [Uint8ClampedArray];
      return await toJpeg(sharp(pixels, { raw: { ...size, channels: 4 } }));
    } finally {
      await worker.terminate();
    }
  }).catch(refuseAsDamaged);
}

/** Full colour resolution keeps a label's bars and small print sharp. */
function toJpeg(photo: Sharp): Promise<Buffer> {
  return photo.flatten({ background: 'white' }).jpeg({ quality: 85, chromaSubsampling: '4:4:4' }).toBuffer();
}

function refuseTooManyPixels({ width, height }: Size): void {
  if (width * height <= MAX_AIRBILL_PIXELS) return;
  const message = `This photo is over ${MAX_AIRBILL_PIXELS / 1e6} megapixels. Attach a smaller one.`;
  throw tooLarge(message, { fields: { file: message } });
}

function refuseAsDamaged(error: unknown): never {
  if (error instanceof Refusal) throw error;
  throw invalid({
    file: 'This photo is damaged or cut short, and could not be opened. Take it again, or attach another.',
  });
}
