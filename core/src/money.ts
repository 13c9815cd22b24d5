/** US dollars as a whole number of cents. */
export type Cents = number & { readonly brand: 'Cents' };

export const MAX_CENTS = 99_999_999_999;

export function cents(count: number): Cents {
  if (!Number.isSafeInteger(count)) throw new RangeError(`${count} is not a whole number of cents.`);
  return count as Cents;
}

const POINT_DECIMAL = /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;
const COMMA_DECIMAL = /^([1-9]\d{0,2}(?:\.\d{3})+|\d*),(\d{0,2})$/;

/** Reads "100", "$1,250.50" or a decimal-comma keypad's "99,5". Null for anything else, such as a third decimal. */
export function parseMoney(typed: string): Cents | null {
  const [, minus, amount = ''] = /^([-−])?\$?(.*)$/.exec(typed.replace(/\s/g, '')) ?? [];
  const [, whole = '', fraction = ''] = POINT_DECIMAL.exec(amount) ?? COMMA_DECIMAL.exec(amount) ?? [];
  if (!whole && !fraction) return null;
  const count = Number(whole.replace(/[.,]/g, '') + fraction.padEnd(2, '0'));
  if (count > MAX_CENTS) return null;
  return cents(minus ? 0 - count : count);
}

/** The form that the API and the database use: "1250.50". */
export function moneyText(amount: Cents): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** The inverse of `moneyText`, for text that the API or the database wrote. */
export function centsOf(text: string): Cents {
  const [whole = '', fraction = ''] = text.split('.');
  return cents(Number(whole + fraction.padEnd(2, '0')));
}

/** For people: "$1,250.50" or "−$5.00". */
export function formatMoney(amount: Cents | string): string {
  const text = typeof amount === 'string' ? amount : moneyText(amount);
  const grouped = text.replace('-', '').replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${text.startsWith('-') ? '−' : ''}$${grouped}`;
}

export function sumCents(amounts: readonly Cents[]): Cents {
  return cents(amounts.reduce((total, amount) => total + amount, 0));
}

/** `amount × numerator ÷ denominator`, rounded half up, once. None of the three may be negative. */
export function scaleCents(amount: Cents, numerator: number, denominator: number): Cents {
  const doubled = BigInt(amount) * BigInt(numerator) * 2n + BigInt(denominator);
  return cents(Number(doubled / (BigInt(denominator) * 2n)));
}
