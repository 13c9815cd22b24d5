import {
  listingInput,
  listingProblems,
  moneyText,
  parseMoney,
  type Marketplace,
  type Split,
  type TicketType,
} from '@ticket-inventory/core';
import { t } from '@/i18n';
import type { ChosenEvent, ListingFields } from '@/services/editQueue';
import type { ShownListing } from '@/services/editQueue/overlay';
import { problemsIn } from './fieldProblems';

export type TypedName = Exclude<keyof ListingFields, 'eventId' | 'split' | 'ticketType' | 'targets'>;

/** The listing form as it is typed. Its names are the API's, so that a refusal finds its field. */
export interface ListingValues extends Record<TypedName, string> {
  eventId: string;
  event: ChosenEvent | null;
  generalAdmission: boolean;
  split: Split;
  ticketType: TicketType;
  /** Null until a switch is touched, which means every connected marketplace. */
  targets: Marketplace[] | null;
}

type FieldProblems = Partial<Record<keyof ListingFields, string>>;

export function valuesOf(listing?: ShownListing): ListingValues {
  const text = (field: TypedName): string => String(listing?.[field] ?? '');
  return {
    eventId: listing?.eventId ?? '',
    event: listing?.event ?? null,
    section: text('section'),
    row: text('row'),
    priceLevel: text('priceLevel'),
    generalAdmission: listing?.seatFrom === null,
    seatFrom: text('seatFrom'),
    seatTo: text('seatTo'),
    quantityTotal: text('quantityTotal'),
    split: listing?.split ?? 'any',
    ticketType: listing?.ticketType ?? 'mobile',
    costEach: text('costEach'),
    price: text('price'),
    floor: text('floor'),
    ceiling: text('ceiling'),
    notes: text('notes'),
    targets: listing?.targets ?? null,
  };
}

/** Checks the form by the server's own schema. Gives the fields as the API writes them, or each field's problem. */
export function readListingForm(
  values: ListingValues,
  connected: Marketplace[],
): { fields?: ListingFields; problems: FieldProblems } {
  const seat = (typed: string): number | null => (values.generalAdmission ? null : numberOf(typed));
  const input = {
    ...values,
    seatFrom: seat(values.seatFrom),
    seatTo: seat(values.seatTo),
    quantityTotal: numberOf(values.quantityTotal),
    ceiling: values.ceiling.trim() || null,
    targets: values.targets ?? connected,
  };
  const { data, error } = listingInput.safeParse(input);

  const problems = { ...priceProblems(values), ...problemsIn(error) };
  for (const field of values.generalAdmission ? [] : (['seatFrom', 'seatTo'] as const)) {
    if (input[field] === null) problems[field] = t('stock.form.seatMissing');
  }
  for (const field of ['costEach', 'price', 'floor'] as const) {
    if (values[field].trim() === '') problems[field] = t('stock.form.amountMissing');
  }
  if (!data || Object.keys(problems).length > 0) return { problems };

  const fields: ListingFields = {
    eventId: data.eventId,
    section: data.section,
    row: data.row ?? '',
    priceLevel: data.priceLevel || null,
    seatFrom: input.seatFrom,
    seatTo: input.seatTo,
    quantityTotal: data.quantityTotal,
    split: data.split,
    ticketType: data.ticketType,
    costEach: moneyText(data.costEach),
    price: moneyText(data.price),
    floor: moneyText(data.floor),
    ceiling: data.ceiling == null ? null : moneyText(data.ceiling),
    notes: data.notes || null,
    targets: data.targets,
  };
  return { fields, problems };
}

/** Only these are sent, so that an edit cannot undo a repricing or a teammate's change to another field. */
export function changedFields(before: ListingFields, after: ListingFields): Partial<ListingFields> {
  const comparable = (value: unknown): unknown => (Array.isArray(value) ? [...value].sort().join() : value);
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => comparable(value) !== comparable(before[name as keyof ListingFields]),
    ),
  );
}

/** The quantity that the typed seats make, if they make one. */
export function seatCount({ seatFrom, seatTo }: Pick<ListingValues, 'seatFrom' | 'seatTo'>): number | null {
  const [from, to] = [numberOf(seatFrom), numberOf(seatTo)];
  return from !== null && to !== null && from <= to ? to - from + 1 : null;
}

/** The schema compares prices only once every other field is valid, which would reveal errors in two rounds. */
function priceProblems(values: ListingValues): FieldProblems {
  const [price, floor, ceiling] = [values.price, values.floor, values.ceiling].map(parseMoney);
  if (price == null || floor == null) return {};
  return listingProblems({ quantityTotal: 1, split: 'any', price, floor, ceiling });
}

function numberOf(typed: string): number | null {
  return typed.trim() === '' ? null : Number(typed);
}
