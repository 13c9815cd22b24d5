import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { checkCredentials } from '../live';
import { anOffer, bareAdapter, orderFor, wholePoll } from '../testing/bare-adapter';
import { must } from '../testing/fake-marketplace';
import { useFakes } from '../testing/use-fakes';
import { signatureOf } from './signing';

const rig = await useFakes();
const fake = rig.fakes.ticketevolution;
const lastBody = (call: RegExp): unknown => fake.host.calls(call).at(-1)?.body;

// The wiki shows this request with /v9 in its path, but the signature that it prints is of the path without.
it('reproduces the published signing example', () => {
  const url = new URL('https://api.ticketevolution.com/brokerages?page=1&per_page=1');
  expect(signatureOf('xyz', 'GET', url)).toBe('ohGcFIHF3vg75A8Kpg42LNxuQpQZJsTBKv8xnZASzu0=');
});

it.each([
  [{ officeId: '9' }, 'no such office'],
  [{ userId: '9' }, 'no such user'],
  [{ officeId: 'Main' }, 'are numbers'],
])('says what is wrong with credentials that have %o', async (wrong, message) => {
  const checking = checkCredentials(rig.server.context, 'ticketevolution', { ...fake.newSeller(), ...wrong });
  await expect(checking).rejects.toThrow(message);
});

it('lists under the show at the venue’s local time, and under no other', async () => {
  const { adapter } = await bareAdapter(rig, 'ticketevolution');
  const offer = anOffer({ split: 'pairs' });
  await adapter.publish(offer);
  expect(lastBody(/POST/)).toMatchObject({ inventory: { event: { id: 2 }, ticket: { split_override: [2, 4] } } });
  const later = { ...offer.event, startsAt: new Date('2098-03-01T01:30Z') };
  await expect(adapter.publish({ ...offer, event: later })).rejects.toThrow('no one event');
});

it('reports other sellers’ prices and never our own', async () => {
  const { adapter } = await bareAdapter(rig, 'ticketevolution');
  const offer = anOffer();
  await adapter.publish(offer);
  fake.competitors = [{ id: 1, section: '112', wholesale_price: 120.5 }];
  expect(await adapter.comparables?.(offer.event)).toEqual([{ section: '112', priceLevel: null, price: 12_050 }]);
});

it('accepts with the seats once the buyer is screened, and then learns whom to transfer to', async () => {
  const { adapter } = await bareAdapter(rig, 'ticketevolution');
  await adapter.publish(anOffer());
  const id = fake.sell(2);
  fake.change(id, { fraud_check_status: 'pending' });
  await expect(adapter.accept(orderFor(id))).rejects.toThrow('screening');
  fake.change(id, { fraud_check_status: 'approved' });
  await adapter.accept(orderFor(id));
  expect(lastBody(/accept/)).toEqual({ reviewer_id: 42, seats: [1, 2] });
  expect((await wholePoll(adapter.pollOrders)).reports).toMatchObject([
    { status: 'accepted', buyerTransferEmail: 'buyer@example.com', payoutExpected: 19_419 },
  ]);
});

it('takes the seats of an order whose price cannot be read, and says so', async () => {
  const { adapter, warnings } = await bareAdapter(rig, 'ticketevolution');
  await adapter.publish(anOffer());
  const id = fake.sell(2);
  must(fake.order(id).items[0]).price = 'n/a';
  expect((await wholePoll(adapter.pollOrders)).reports).toMatchObject([{ quantity: 2, payoutExpected: 0 }]);
  expect(await warnings()).toEqual([expect.stringContaining(`Sale ${id} has no payout`)]);
});

it('sends one link, and refuses to drop a second', async () => {
  const { adapter } = await bareAdapter(rig, 'ticketevolution');
  await adapter.publish(anOffer());
  const order = orderFor(fake.sell(2));
  const [first, second] = ['https://example.com/a', 'https://example.com/b'];
  await expect(adapter.deliver(order, { method: 'mobile', transferRef: `${first} ${second}` })).rejects.toThrow(
    'one link',
  );
  await adapter.deliver(order, { method: 'mobile', transferRef: first });
  expect(await adapter.hasDelivery(order, { method: 'mobile', transferRef: first })).toBe(true);
  expect(await adapter.hasDelivery(order, { method: 'mobile', transferRef: second })).toBe(false);
});

it('uploads a photographed airbill as a PDF, and asks for what is missing', async () => {
  const { adapter } = await bareAdapter(rig, 'ticketevolution');
  await adapter.publish(anOffer({ ticketType: 'physical' }));
  const order = orderFor(fake.sell(2));
  const airbill = { method: 'physical', carrier: 'OnTrac', tracking: 'C1', file: null } as const;
  await expect(adapter.deliver(order, airbill)).rejects.toThrow('photo or PDF');
  const content = await sharp({ create: { width: 40, height: 60, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  await adapter.deliver(order, { ...airbill, file: { type: 'image/jpeg', content } });
  const sent = lastBody(/upload_airbill/) as { file: string };
  expect(sent).toMatchObject({ carrier: 'other', tracking_number: 'C1' });
  expect((await PDFDocument.load(sent.file)).getPageCount()).toBe(1);
});

it('takes only our part of an order that spans listings, and does not answer for the rest', async () => {
  const { adapter } = await bareAdapter(rig, 'ticketevolution');
  await adapter.publish(anOffer());
  const id = fake.sell(2);
  const { items } = fake.order(id);
  items.push(must(fake.order(fake.sellListingMadeElsewhere()).items[0]));
  const externalOrderId = `${id}/${items[0]?.id}`;
  expect((await wholePoll(adapter.pollOrders)).reports).toMatchObject([{ externalOrderId, payoutExpected: 19_719 }]);
  await expect(adapter.reject(orderFor(externalOrderId), 'other')).rejects.toThrow('on its site');
});
