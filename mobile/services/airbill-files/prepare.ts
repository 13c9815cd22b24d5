import { MAX_AIRBILL_BYTES } from '@ticket-inventory/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { t } from '@/i18n';
import { inspectFile } from './device-files';
import { fileKindOf, type FileKind } from './file-kind';

// Enough to read a label's smallest print and scan its barcodes, at about a tenth of a camera's bytes.
const LONGEST_SIDE = 2000;

export interface PreparedFile {
  uri: string;
  kind: FileKind;
  size: number;
}

/** Shrinks a photo, and throws the reason if a file cannot be an airbill. */
export async function prepareFile(pickedUri: string): Promise<PreparedFile> {
  const picked = await examine(pickedUri);
  // Most browsers cannot decode HEIC. Such a photo goes as it is, and the server converts it.
  const file = picked.kind === 'pdf' ? picked : await examine(await shrink(picked).catch(() => pickedUri));
  if (file.size > MAX_AIRBILL_BYTES) throw new Error(t('fulfil.file.tooLarge'));
  return file;
}

async function examine(uri: string): Promise<PreparedFile> {
  const { size, head } = await inspectFile(uri);
  const kind = fileKindOf(head);
  if (!kind) throw new Error(t(size === 0 ? 'fulfil.file.empty' : 'fulfil.file.wrongKind'));
  return { uri, kind, size };
}

async function shrink({ uri, kind }: PreparedFile): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  // JPEG would turn a transparent background black, and a label's print with it.
  const format = kind === 'png' || kind === 'webp' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await (await context.renderAsync()).saveAsync({ format, compress: 0.8 });
  return saved.uri;
}
