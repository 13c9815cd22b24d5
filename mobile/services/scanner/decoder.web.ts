import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => decoderUrl };

/** Points expo-camera's decoder at our own copy. Left alone, it would fetch one from a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true });
}
