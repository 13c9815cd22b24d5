import { fileTypeFromBuffer } from 'file-type';
import type { AirbillFile } from '../marketplaces';
import { invalid } from '../platform/http/refusals';
import { heicToJpeg, photoToJpeg } from './photos';

const ACCEPTED = 'Attach a PDF, or a JPEG, PNG, WebP or HEIC photo.';
const PDF_END_MARK = '%%EOF';

/** Judges an upload by its bytes. A PDF is kept as it is, and a photo becomes an upright JPEG with no metadata. */
export async function prepareAirbillFile(content: Buffer): Promise<AirbillFile> {
  if (content.length === 0) throw invalid({ file: `This file is empty. ${ACCEPTED}` });
  const kind = await fileTypeFromBuffer(content).catch(() => undefined);
  switch (kind?.ext) {
    case 'pdf':
      if (content.lastIndexOf(PDF_END_MARK) < 0)
        throw invalid({ file: 'This PDF is cut short. Download it again, then attach it.' });
      return { type: 'application/pdf', content };
    case 'jpg':
    case 'png':
    case 'apng':
    case 'webp':
      return { type: 'image/jpeg', content: await photoToJpeg(content) };
    case 'heic':
      return { type: 'image/jpeg', content: await heicToJpeg(content) };
    default:
      throw invalid({ file: `${describe(content, kind?.ext)} ${ACCEPTED}` });
  }
}

function describe(content: Buffer, extension: string | undefined): string {
  if (extension) return `This is a file of type ${extension.toUpperCase()}, which cannot be used.`;
  // What a label's link gives when the download needed a sign-in.
  const isWebPage = /^\s*<(!doctype html|html)/i.test(content.toString('utf8', 0, 200));
  return isWebPage ? 'This file is a web page, not a photo or PDF.' : 'This file is not a photo or PDF.';
}
