import { changedFields, readListingForm, valuesOf, type ListingValues } from './listingForm';

const typed: ListingValues = {
  ...valuesOf(),
  eventId: '0b8f6c1e-58f1-4c0e-9d55-6d1f0c6a7e10',
  section: ' 112 ',
  row: 'C',
  seatFrom: '1',
  seatTo: '4',
  quantityTotal: '4',
  costEach: '60',
  price: '1,250.5',
  floor: '99,5',
};
const read = (values: Partial<ListingValues>) => readListingForm({ ...typed, ...values }, ['stubhub', 'viagogo']);

it('reads amounts as people type them, and targets every connected marketplace until told otherwise', () => {
  expect(read({}).fields).toMatchObject({
    section: '112',
    costEach: '60.00',
    price: '1250.50',
    floor: '99.50',
    ceiling: null,
    notes: null,
    targets: ['stubhub', 'viagogo'],
  });
  expect(read({ targets: [] }).fields?.targets).toEqual([]);
});

it('drops typed seats for general admission', () => {
  const { fields } = read({ generalAdmission: true, row: '', quantityTotal: '9' });
  expect(fields).toMatchObject({ seatFrom: null, seatTo: null, quantityTotal: 9 });
});

it.each<[Partial<ListingValues>, string[]]>([
  [{ seatFrom: '', seatTo: '' }, ['seatFrom', 'seatTo']],
  [{ seatFrom: '5' }, ['seatTo']],
  [{ quantityTotal: '3' }, ['quantityTotal']],
  [{ seatTo: '3', quantityTotal: '3', split: 'pairs' }, ['split']],
  [{ row: ' ' }, ['row']],
  [{ floor: '0' }, ['floor']],
  [{ ceiling: '1250.49' }, ['ceiling']],
  [{ price: '100.005' }, ['price']],
  [{ eventId: '', price: '100', floor: '120' }, ['eventId', 'floor']],
])('refuses %j on %j', (values, expected) => {
  const { fields, problems } = read(values);
  expect(fields).toBeUndefined();
  expect(Object.keys(problems).sort()).toEqual(expected);
});

it('counts neither retyping nor the order of marketplaces as a change', () => {
  const after = read({ costEach: '60.00', targets: ['viagogo', 'stubhub'], ceiling: '2000' }).fields!;
  expect(changedFields(read({}).fields!, after)).toEqual({ ceiling: '2000.00' });
});
