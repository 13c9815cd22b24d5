import { cleanBarcode } from './barcodes';
import { type Carrier, TRACKING_FORMATS } from './tracking-formats';

export interface TrackingReading {
  /** The number to store. It is only ever cut out of something longer when its check digit agrees. */
  number: string;
  /** Null for a number of any other carrier. */
  carrier: Carrier | null;
  /** The number has the carrier's shape but the wrong check digit, so it is probably mistyped. */
  mistyped: boolean;
}

/** Reads a typed number, a label's long barcode, or a pasted tracking link or sentence. */
export function readTracking(raw: string): TrackingReading {
  const text = plainText(raw);
  const whole = readingsOf(text.replace(/[\s().-]/g, ''));
  const words = /[:/=#]|[A-Z]{4,} /.test(text) ? text.split(/[^A-Z\d]+/).flatMap(readingsOf) : [];
  const sound = [...whole, ...words].find(({ mistyped }) => !mistyped);
  if (sound) return sound;
  return { number: text.replace(/\s/g, ''), carrier: whole[0]?.carrier ?? null, mistyped: whole.length > 0 };
}

/** Labels also carry a short barcode of the destination's postcode, which a camera may see first. */
export function isRoutingBarcode(raw: string): boolean {
  return /^(?:420\d{5}(?:\d{4})?|2L[A-Z]{2}.*\+.*)$/.test(plainText(raw));
}

function plainText(raw: string): string {
  return cleanBarcode(raw).replaceAll('\u001d', '').toUpperCase();
}

function readingsOf(bare: string): TrackingReading[] {
  return TRACKING_FORMATS.flatMap(({ carrier, shape, checks }) => {
    const number = shape.exec(bare)?.[1];
    return number ? [{ number, carrier, mistyped: !checks(number) }] : [];
  });
}
