import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Delivery, Offer } from '../adapter';
import { anOffer, bareAdapter, orderFor, wholePoll } from '../testing/bare-adapter';
import { useFakes } from '../testing/use-fakes';
import { openApiChecker } from './testing/open-api';

const rig = await useFakes();
const { REFERENCE_DATA } = process.env;

const JOURNEYS: [string, Partial<Offer>, Delivery][] = [
  ['a confirmation number', {}, { method: 'mobile', transferRef: 'TM-123' }],
  ['links', { split: 'pairs' }, { method: 'mobile', transferRef: 'https://example.com/a https://example.com/b' }],
  ['barcodes', { ticketType: 'barcode' }, { method: 'barcode', barcodes: [{ seat: 1, code: '001' }] }],
  [
    'unseated barcodes',
    { ticketType: 'barcode', run: null, row: '' },
    { method: 'barcode', barcodes: [{ seat: null, code: '1' }] },
  ],
  [
    'an airbill',
    { ticketType: 'physical', split: 'all' },
    { method: 'physical', carrier: 'UPS', tracking: '1Z1', file: null },
  ],
];

describe.skipIf(!REFERENCE_DATA)('against viagogo’s official OpenAPI files', () => {
  const fake = rig.fakes.viagogo;
  let problemsOf: ReturnType<typeof openApiChecker>;
  beforeAll(() => {
    problemsOf = openApiChecker(join(REFERENCE_DATA ?? '', 'marketplaces', 'viagogo'));
  });

  it.each(JOURNEYS)('every request and reply of a sale delivered by %s conforms', async (_name, fields, delivery) => {
    const { adapter } = await bareAdapter(rig, 'viagogo');
    const offer = anOffer(fields);
    await adapter.publish(offer);
    await adapter.reprice(offer);
    await adapter.lowerQuantity({ ...offer, quantity: 3, run: offer.run && [1, 3] });
    const [kept, rejected] = [orderFor(fake.sell(1)), orderFor(fake.sell(1))];
    fake.sellListingMadeElsewhere();
    fake.sellListingMadeElsewhere();
    await wholePoll(adapter.pollOrders);
    await adapter.reject(rejected, 'other');
    await adapter.accept(kept);
    if (delivery.method === 'physical') await adapter.shippingLabel?.(kept);
    await adapter.deliver(kept, delivery);
    expect(await adapter.hasDelivery(kept, delivery)).toBe(true);
    fake.pay(kept.externalOrderId, { charge: 5, credit: 1 });
    expect((await wholePoll(adapter.pollPayouts)).reports).toHaveLength(1);
    await adapter.delist(offer);

    const calls = fake.host.calls(/ \/v2\//);
    expect(calls.length).toBeGreaterThan(15);
    expect(calls.flatMap(problemsOf)).toEqual([]);
  });

  it.each([
    ['an invented path', { url: '/v2/sales/1/deliver' }, 'is not an operation'],
    ['an invented parameter', { url: '/v2/sales/1?force=true' }, 'no force'],
    ['an invented field', { body: { confirm: true } }, 'request:'],
    ['a reply of the wrong type', { answer: { number_of_tickets: '2' } }, 'reply:'],
    ['an undocumented status', { status: 202 }, 'never answers 202'],
  ])('the check catches %s', (_name, fault, problem) => {
    const sound = { method: 'PATCH', url: '/v2/sales/1', body: { confirmed: true }, status: 200, answer: { id: 1 } };
    expect(problemsOf({ ...sound, ...fault })).toEqual([expect.stringContaining(problem)]);
  });
});
