import { type Cents, cents, MAX_CENTS, MAX_TICKETS_PER_LISTING, moneyText } from '@ticket-inventory/core';
import { z } from 'zod';

/** A detail that is missing or malformed reads as null, so that it does not cost the whole record. */
export function lenient<Shape>(shape: z.ZodType<Shape>): z.ZodType<Shape | null> {
  return shape.nullable().catch(null);
}

export const remoteText = lenient(
  z
    .string()
    .transform((text) => text.replaceAll('\0', '').trim())
    .pipe(z.string().min(1)),
);

export const remoteId = z.union([z.int(), z.string().regex(/^\d+$/)]).transform(String);

export const ticketCount = z.int().min(1).max(MAX_TICKETS_PER_LISTING);

/** A time with no offset is read as UTC, never in this server's zone. */
export const remoteInstant = z.iso
  .datetime({ offset: true, local: true })
  .transform((text) => new Date(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`));

/** Moving the point in the text keeps 1.005 from becoming 100.4999 cents. */
export const decimalDollars = z
  .union([z.number().transform(String), z.string()])
  .pipe(z.string().regex(/^-?\d+(\.\d+)?$/))
  .transform((text) => Math.round(Number(`${text}e2`)))
  .refine((count) => Math.abs(count) <= MAX_CENTS)
  .transform(cents);

export function dollarNumber(amount: Cents): number {
  return Number(moneyText(amount));
}

/** The parts that are there, on one line. */
export function addressLine(parts: (string | null)[]): string | null {
  return parts.filter(Boolean).join(', ') || null;
}

/** Letters and digits only, for comparing names that two systems spell a little differently. */
export function bareName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

export function sameTracking(theirs: string | null | undefined, ours: string | null): boolean {
  return Boolean(theirs && ours && bareName(theirs) === bareName(ours));
}
