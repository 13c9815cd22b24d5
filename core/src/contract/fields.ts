import * as z from 'zod';
import { MARKETPLACES } from '../marketplaces';
import { parseMoney } from '../money';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

export function optionalText(maxLength: number, missing = 'Enter text.'): z.ZodString {
  return z
    .string(missing)
    .trim()
    .max(maxLength, { error: `Use at most ${maxLength} characters.`, abort: true })
    .refine((value) => !UNSTORABLE.test(value), 'This holds a hidden character that cannot be saved. Type it again.');
}

export function requiredText(maxLength: number, missing: string): z.ZodString {
  return optionalText(maxLength, missing).min(1, missing);
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

const AMOUNT_HINT = 'Enter an amount in dollars with at most two decimals, such as 125.50.';

export const signedMoneyInput = z
  .string(AMOUNT_HINT)
  .max(30, AMOUNT_HINT)
  .transform((typed, context) => {
    const amount = parseMoney(typed);
    if (amount === null) context.addIssue({ code: 'custom', message: AMOUNT_HINT });
    return amount ?? z.NEVER;
  });

export const moneyInput = signedMoneyInput.refine(
  (amount) => amount >= 0 && amount <= 1_000_000_000,
  'Enter an amount from 0 to 10,000,000.',
);

export const instantInput = z.iso
  .datetime({ offset: true, error: 'Enter a date and time with its offset, such as 2027-07-10T19:30:00Z.' })
  .transform((text) => new Date(text))
  .refine((at) => at.getUTCFullYear() >= 2000 && at.getUTCFullYear() < 2100, 'Enter a year from 2000 to 2099.');

export const dayInput = z.iso
  .date('Enter a day as YYYY-MM-DD.')
  .refine((day) => day >= '1970' && day < '2200', 'Enter a year from 1970 to 2199.');

export const id = z.guid('This is not a valid id.').toLowerCase();
export const marketplaceId = z.enum(MARKETPLACES, 'Choose one of the nine marketplaces.');
export const byId = z.object({ id });

/** Dollars with two decimals: "100.00". */
export const money = z.string().regex(/^-?\d+\.\d\d$/);
export const instant = z.iso.datetime();
export const nothing = z.object({});

/** A zone's offset and name at one instant, for phones whose `Intl` does not know the zone. */
export const zoneStamp = z.object({ offsetMinutes: z.int(), label: z.string() });
export type ZoneStamp = z.infer<typeof zoneStamp>;

export const MAX_PAGE_SIZE = 500;
const PAGE_HINT = `Ask for 1 to ${MAX_PAGE_SIZE} rows.`;

export const pageQuery = z.object({
  cursor: optionalText(300).optional(),
  limit: z.coerce.number<number>(PAGE_HINT).int(PAGE_HINT).min(1, PAGE_HINT).max(MAX_PAGE_SIZE, PAGE_HINT).default(50),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
