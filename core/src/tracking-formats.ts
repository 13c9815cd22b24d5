export const CARRIERS = ['UPS', 'FedEx', 'USPS', 'DHL'] as const;
export type Carrier = (typeof CARRIERS)[number];

export interface TrackingFormat {
  carrier: Carrier;
  /** Its one group is the number that the carrier tracks; the rest of a label's barcode is routing. */
  shape: RegExp;
  checks: (number: string) => boolean;
}

// USPS labels may lead with 420 and the ZIP or ZIP+4 code.
const usps = (number: string): RegExp => new RegExp(`^(?:420\\d{5}(?:\\d{4})??)?(${number})$`);

/** Where two formats share a shape, the commoner comes first. */
export const TRACKING_FORMATS: readonly TrackingFormat[] = [
  { carrier: 'UPS', shape: /^(1Z[A-Z\d]{15}\d)$/, checks: (number) => upsChecks(number.slice(2)) },
  { carrier: 'UPS', shape: /^([AHJKTV]\d{10})$/, checks: (number) => upsChecks(number.slice(1)) },
  { carrier: 'USPS', shape: usps('9[1-5]\\d{20}(?:\\d{4})?|94\\d{28}'), checks: gs1Checks },
  // The older 20-digit numbers are printed without the 91 that their check digit may cover.
  { carrier: 'USPS', shape: usps('\\d{20}'), checks: (number) => gs1Checks(number) || gs1Checks(`91${number}`) },
  { carrier: 'USPS', shape: /^([A-Z]{2}\d{9}US)$/, checks: (number) => postalUnionChecks(number.slice(2, 11)) },
  { carrier: 'FedEx', shape: /^(\d{12})$/, checks: fedexChecks },
  { carrier: 'FedEx', shape: /^(\d{15})$/, checks: gs1Checks },
  { carrier: 'FedEx', shape: /^(\d{18})$/, checks: (number) => gs1Checks(number.slice(2)) },
  { carrier: 'FedEx', shape: /^96\d{5}(\d{15})$/, checks: gs1Checks },
  { carrier: 'FedEx', shape: /^3\d{15}(\d{12})\d{4}$/, checks: fedexChecks },
  { carrier: 'FedEx', shape: /^(?:[0-8]\d|96)\d{18}(?=\d{14}$)(?:00)?(\d+)$/, checks: fedexChecks },
  { carrier: 'DHL', shape: /^(\d{10,11})$/, checks: (number) => Number(number.slice(0, -1)) % 7 === lastDigit(number) },
  // A DHL piece's licence plate has no check digit.
  { carrier: 'DHL', shape: /^(J[A-Z]{2,3}\d{9,10}|J?JD\d{18})$/, checks: () => true },
];

function upsChecks(number: string): boolean {
  // Letters count as digits, from A as 2 and wrapping at ten.
  const values = [...number.slice(0, -1)].map((sign) =>
    /\d/.test(sign) ? Number(sign) : (sign.charCodeAt(0) - 63) % 10,
  );
  return (weighted(values, [1, 2]) + lastDigit(number)) % 10 === 0;
}

function gs1Checks(number: string): boolean {
  return weighted(digitsOf(number).reverse(), [1, 3]) % 10 === 0;
}

function fedexChecks(number: string): boolean {
  return (weighted(digitsOf(number.slice(0, -1)).reverse(), [1, 3, 7]) % 11) % 10 === lastDigit(number);
}

function postalUnionChecks(number: string): boolean {
  const remainder = weighted(digitsOf(number.slice(0, -1)), [8, 6, 4, 2, 3, 5, 9, 7]) % 11;
  return (remainder === 0 ? 5 : (11 - remainder) % 10) === lastDigit(number);
}

function weighted(values: readonly number[], weights: readonly number[]): number {
  return values.reduce((sum, value, index) => sum + value * (weights[index % weights.length] ?? 0), 0);
}

function digitsOf(number: string): number[] {
  return [...number].map(Number);
}

function lastDigit(number: string): number {
  return Number(number.slice(-1));
}
