import smpp from 'smpp';

interface SmsPart {
  data_coding: number;
  esm_class: number;
  short_message: Buffer;
}

// Sizes are in bytes: one for each GSM character (two for a few, such as €), and two for each UTF-16 unit.
const GSM = { coding: 0, whole: 160, part: 153, encode: smpp.encodings.ASCII.encode };
const UNICODE = { coding: 8, whole: 140, part: 134, encode: (text: string) => Buffer.from(text, 'utf16le').swap16() };
const HAS_HEADER = 0x40;

/** One such mark would put a whole text into Unicode, which takes twice the parts and costs twice as much. */
const PLAIN_MARKS: Record<string, string> = { '×': 'x', '’': "'", '“': '"', '”': '"', '–': '-', '…': '...' };

/** One text as it travels. A phone joins the parts that share a `reference`, from 0 to 255. */
export function smsParts(written: string, reference: number): SmsPart[] {
  const text = [...written].map((character) => PLAIN_MARKS[character] ?? character).join('');
  const { coding, whole, part, encode } = smpp.encodings.ASCII.match(text) ? GSM : UNICODE;
  if (encode(text).length <= whole) return [{ data_coding: coding, esm_class: 0, short_message: encode(text) }];

  const pieces: string[] = [];
  let piece = '';
  for (const character of text) {
    if (encode(piece + character).length > part) {
      pieces.push(piece);
      piece = '';
    }
    piece += character;
  }
  return [...pieces, piece].map((content, index, { length }) => ({
    data_coding: coding,
    esm_class: HAS_HEADER,
    short_message: Buffer.concat([Buffer.of(5, 0, 3, reference, length, index + 1), encode(content)]),
  }));
}
