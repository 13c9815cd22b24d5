import { expect, it } from 'vitest';
import { anOffer, bareAdapter, orderFor, wholePoll } from '../testing/bare-adapter';
import { useFakes } from '../testing/use-fakes';
import { CONFIRM_BY, SHIP_BY } from './testing/fake-viagogo';

const rig = await useFakes();
const fake = rig.fakes.viagogo;

it('publishes the event at the venue’s local time, with a ticket type that the event allows', async () => {
  const { adapter } = await bareAdapter(rig, 'viagogo');
  await adapter.publish(anOffer({ split: 'all' }));
  expect(fake.host.calls(/POST \/v2\/sellerlistings/)[0]?.body).toMatchObject({
    event: { start_date: '2098-02-28T19:30:00-05:00' },
    ticket_type: 'TicketMasterMobile',
    split_type: 'None',
    ticket_price: { amount: 100.1, currency_code: 'USD' },
  });
});

it('says why a listing with no city, or one that nobody could buy, is not on sale', async () => {
  const { adapter } = await bareAdapter(rig, 'viagogo');
  const offer = anOffer();
  await expect(adapter.publish({ ...offer, event: { ...offer.event, venueCity: null } })).rejects.toThrow('city');
  fake.undeliverable = true;
  await expect(adapter.publish(offer)).rejects.toThrow('uploaded first');
  expect(fake.offered()).toBeNull();
});

it.each([
  ['Under Review', 'open', CONFIRM_BY, 0],
  ['TransferTDT', 'accepted', SHIP_BY, 0],
  ['Upload E-Tickets', 'accepted', SHIP_BY, 3],
  ['Complete', 'completed', SHIP_BY, 0],
])('reads the state %s as %s, with its deadline', async (text, status, deadline, methodsOnSite) => {
  const { adapter } = await bareAdapter(rig, 'viagogo');
  await adapter.publish(anOffer({ run: [5, 8] }));
  fake.change(fake.sell(2), { status: text });
  const [report] = (await wholePoll(adapter.pollOrders)).reports;
  expect(report).toMatchObject({ status, deadlineAt: new Date(deadline), seats: [5, 6], payoutExpected: 18_018 });
  expect(report?.finishOnSite).toHaveLength(methodsOnSite);
});

it('takes the seats of a sale in another currency, leaves out its money, and says so once', async () => {
  const { adapter, warnings } = await bareAdapter(rig, 'viagogo');
  await adapter.publish(anOffer());
  const id = fake.sell(2);
  fake.change(id, { proceeds: { amount: 150, currency_code: 'EUR' } });
  fake.pay(id);
  await wholePoll(adapter.pollOrders);
  expect((await wholePoll(adapter.pollOrders)).reports).toMatchObject([{ quantity: 2, payoutExpected: 0 }]);
  expect((await wholePoll(adapter.pollPayouts)).reports).toEqual([]);
  expect((await warnings()).sort()).toEqual([expect.stringMatching(/^Payment/), expect.stringContaining(`Sale ${id}`)]);
});

it('reads payments from every page, with their charges and credits', async () => {
  const { adapter } = await bareAdapter(rig, 'viagogo');
  await adapter.publish(anOffer());
  const ids = [1, 1, 1, 1].map((quantity) => fake.sell(quantity));
  for (const id of ids) fake.pay(id, { charge: 10, credit: 2.5 });
  const { reports } = await wholePoll(adapter.pollPayouts);
  expect(reports.flatMap(({ externalOrderIds }) => externalOrderIds)).toEqual(ids);
  expect(reports[0]).toMatchObject({
    amount: 8259,
    adjustments: [
      { description: `Late delivery (order ${ids[0]})`, amount: -1000 },
      { description: 'Other credits', amount: 250 },
    ],
  });
});

it('says so when the list of payments is refused', async () => {
  const { adapter, warnings } = await bareAdapter(rig, 'viagogo');
  fake.host.spoilNext(/payments/, { status: 403, body: { message: 'Insufficient scope.' } });
  await expect(wholePoll(adapter.pollPayouts)).rejects.toMatchObject({ kind: 'refused' });
  expect(await warnings()).toEqual(['Payments cannot be read. viagogo refused: Insufficient scope.']);
});

it('passes on a refusal’s words without the secret that they quote', async () => {
  const { adapter } = await bareAdapter(rig, 'viagogo');
  const body = { code: 'validation_failed', message: null, errors: { barcodes: ['SECRET1 is not valid.'] } };
  fake.host.spoilNext(/PATCH/, { status: 400, body });
  const delivering = adapter.deliver(orderFor('1'), { method: 'barcode', barcodes: [{ seat: 1, code: 'SECRET1' }] });
  await expect(delivering).rejects.toMatchObject({ kind: 'refused', message: 'viagogo refused: … is not valid.' });
});

it('reports a sale whose buyer cannot be read', async () => {
  const { adapter } = await bareAdapter(rig, 'viagogo');
  await adapter.publish(anOffer());
  fake.sell(1);
  fake.sell(1);
  fake.host.spoilNext(/ticketholders/, { status: 500 });
  const { reports } = await wholePoll(adapter.pollOrders);
  expect(reports.map(({ buyerTransferEmail }) => buyerTransferEmail)).toEqual([null, 'buyer@example.com']);
});
