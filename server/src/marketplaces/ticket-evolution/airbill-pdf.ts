import type { AirbillFile } from '../adapter';

const LETTER: [width: number, height: number] = [612, 792];

/** Only a PDF can be uploaded, so a photo is put on a page of one. */
export async function airbillPdf({ type, content }: AirbillFile): Promise<Buffer> {
  if (type === 'application/pdf') return content;
  // Loaded on first use, since most servers never need it.
  const { PDFDocument } = await import('pdf-lib');
  const document = await PDFDocument.create();
  // The library reads from the start of the underlying memory, which a Buffer may share with others.
  const photo = await document.embedJpg(new Uint8Array(content));
  document.addPage(LETTER).drawImage(photo, photo.scaleToFit(...LETTER));
  return Buffer.from(await document.save());
}
