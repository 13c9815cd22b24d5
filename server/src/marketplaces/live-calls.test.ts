import { describe, expect, it } from 'vitest';
import { anOffer, bareAdapter, orderFor, wholePoll } from './testing/bare-adapter';
import { POLL, useFakes } from './testing/use-fakes';

const rig = await useFakes();

describe.each(['viagogo', 'ticketevolution'] as const)('calls to %s', (marketplace) => {
  const fake = rig.fakes[marketplace];

  it('makes no second listing when the answer to the first was lost', async () => {
    const { adapter } = await bareAdapter(rig, marketplace);
    const offer = anOffer();
    fake.host.spoilNext(/POST \/v\d/, 'lose');
    await expect(adapter.publish(offer)).rejects.toMatchObject({ kind: 'outage' });
    await adapter.delist({ ...offer, ...(await adapter.publish(offer)) });
    expect(fake.offered()).toBeNull();
  });

  it('does not give back seats of a sale that it has not heard of', async () => {
    const { adapter } = await bareAdapter(rig, marketplace);
    const offer = anOffer();
    const listed = { ...offer, ...(await adapter.publish(offer)) };
    fake.sell(3);
    await adapter.reprice(listed);
    expect(await adapter.lowerQuantity({ ...listed, quantity: 2, run: [3, 4] })).toBe(1);
    expect(fake.offered()?.quantity).toBe(1);
  });

  it('reads every page, passes over a sale that it cannot read, and in the end moves on', async () => {
    const { adapter } = await bareAdapter(rig, marketplace);
    await adapter.publish(anOffer({ quantity: 30, run: null }));
    const [garbled = '', ...sound] = Array.from({ length: 22 }, () => fake.sell(1));
    fake.garble(garbled);
    await rig.server.advance(600_000);
    const first = await wholePoll(adapter.pollOrders);
    expect(first.reports.map(({ externalOrderId }) => externalOrderId)).toEqual(sound);
    const second = await wholePoll(adapter.pollOrders, first.cursor);
    expect((await wholePoll(adapter.pollOrders, second.cursor)).reports).toEqual([]);
  });

  it.each([
    ['seconds', () => '120'],
    ['a date', () => new Date(rig.server.context.now().getTime() + 120_000).toUTCString()],
  ])('makes no call until a Retry-After given as %s has passed', async (_name, retryAfter) => {
    const { adapter } = await bareAdapter(rig, marketplace);
    fake.host.spoilNext(POLL, { status: 429, headers: { 'retry-after': retryAfter() } });
    await expect(wholePoll(adapter.pollOrders)).rejects.toMatchObject({ kind: 'outage' });
    await rig.server.advance(60_000);
    await expect(wholePoll(adapter.pollOrders)).rejects.toThrow('wait');
    expect(fake.host.calls(POLL)).toHaveLength(1);
    await rig.server.advance(61_000);
    expect((await wholePoll(adapter.pollOrders)).reports).toEqual([]);
  });

  it.each([
    ['a fault', { status: 500 }],
    ['a redirect', { status: 302, headers: { location: '/elsewhere' } }],
    ['an answer of another shape', { status: 200, body: ['surprise'] }],
  ])('takes %s for an outage', async (_name, mishap) => {
    const { adapter } = await bareAdapter(rig, marketplace);
    fake.host.spoilNext(POLL, mishap);
    await expect(wholePoll(adapter.pollOrders)).rejects.toMatchObject({ kind: 'outage' });
  });

  it('takes a refused order feed for lost access, which the seller is told of', async () => {
    const { adapter } = await bareAdapter(rig, marketplace);
    fake.host.spoilNext(POLL, { status: 403, body: { message: 'Insufficient scope.' } });
    await expect(wholePoll(adapter.pollOrders)).rejects.toMatchObject({
      kind: 'unauthorised',
      message: expect.stringMatching(/^New orders cannot be read.*Insufficient scope/),
    });
  });

  it('repeats an accept or a reject without harm', async () => {
    const { adapter } = await bareAdapter(rig, marketplace);
    await adapter.publish(anOffer());
    const id = fake.sell(2);
    await adapter.accept(orderFor(id));
    await adapter.accept(orderFor(id));
    expect(fake.standing(id)).toBe('accepted');
    await adapter.reject(orderFor(id), 'other');
    await adapter.reject(orderFor(id), 'other');
    await expect(adapter.accept(orderFor(id))).rejects.toThrow('cancelled');
  });
});
