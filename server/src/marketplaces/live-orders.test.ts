import { describe, expect, it } from 'vitest';
import { liveStage } from './testing/stage';
import { POLL, useFakes } from './testing/use-fakes';

const rig = await useFakes();

describe.each(['viagogo', 'ticketevolution'] as const)('orders from %s', (marketplace) => {
  const fake = rig.fakes[marketplace];

  it('leaves alone the sale of a listing made elsewhere', async () => {
    const { trader } = await liveStage(rig, marketplace);
    const foreign = fake.sellListingMadeElsewhere();
    await trader.order(fake.sell(1));
    expect(await trader.orders()).toHaveLength(1);
    expect(fake.host.calls(new RegExp(`/${foreign}(/|$)`))).toEqual([]);
  });

  it('holds the seats of an order in an unknown state, and of one that arrives complete', async () => {
    const { trader, listing } = await liveStage(rig, marketplace);
    const [unknown, complete] = [fake.sell(1), fake.sell(2)];
    fake.setUnknownStatus(unknown);
    fake.complete(complete);
    expect(await trader.order(unknown)).toMatchObject({ state: 'new' });
    expect(await trader.order(complete)).toMatchObject({ state: 'completed' });
    expect(await trader.seller.listingOnce(listing.id)).toMatchObject({ quantityAvailable: 1 });
  });

  it('takes a listing off sale everywhere when one of its sales cannot be read, until the seller resumes it', async () => {
    const { trader, listing } = await liveStage(rig, marketplace, { targets: [marketplace, 'stubhub'] });
    const offers = (): unknown[] => [fake.offered()?.quantity, rig.fakes.stubhub.offered()?.quantity];
    await trader.connect('stubhub');
    await trader.until(offers, (counts) => counts.every((count) => count === 4));
    const id = fake.sell(2);
    fake.garble(id);
    await trader.until(offers, (counts) => counts.every((count) => count === undefined));
    expect((await trader.seller.listingOnce(listing.id)).state).toBe('paused');

    const body = { version: listing.version, seatFrom: 3, quantityTotal: 2, paused: false };
    await trader.seller.call('editListing', { params: { id: listing.id }, body });
    fake.setUnknownStatus(id);
    await trader.until(offers, (counts) => counts.every((count) => count === 2));
    expect((await trader.order(fake.sell(1))).seats).toEqual([3]);
    expect((await trader.seller.listingOnce(listing.id)).paused).toBe(false);
  });

  it('invents no seats for general admission', async () => {
    const { trader } = await liveStage(rig, marketplace, { seatFrom: null });
    expect(fake.offered()).toMatchObject({ quantity: 4, seats: [] });
    expect(await trader.order(fake.sell(3))).toMatchObject({ quantity: 3, seats: [], oversold: false });
  });

  it('holds nothing for a sale that was cancelled before we heard of it, and offers its seats again', async () => {
    const { trader, listing } = await liveStage(rig, marketplace);
    const id = fake.sell(2);
    fake.cancel(id);
    expect((await trader.order(id)).state).toBe('cancelled');
    expect((await trader.seller.listingOnce(listing.id)).quantityAvailable).toBe(4);
    await trader.until(
      () => fake.offered(),
      (offer) => offer?.quantity === 4,
    );
  });

  it('takes in every page of a burst of sales, after being told to wait', async () => {
    const { trader, listing } = await liveStage(rig, marketplace, { quantityTotal: 14 });
    fake.host.spoilNext(POLL, { status: 429, headers: { 'retry-after': '60' } });
    for (let sold = 0; sold < 12; sold++) fake.sell(1);
    const orders = await trader.until(
      () => trader.orders(),
      ({ length }) => length === 12,
    );
    expect(new Set(orders.flatMap(({ seats }) => seats)).size).toBe(12);
    expect(await trader.seller.listingOnce(listing.id)).toMatchObject({ quantityAvailable: 2 });
  });

  it('reads back a delivery whose answer was lost, and does not send it twice', async () => {
    const { trader } = await liveStage(rig, marketplace);
    const order = await trader.order(fake.sell(2));
    await trader.seller.call('acceptOrder', { params: { id: order.id } });
    await trader.order(order.externalOrderId, ({ decision }) => decision === null);
    const delivering = /PATCH \/v2\/sales|PUT .*\/complete/;
    const before = fake.host.calls(delivering).length;
    fake.host.spoilNext(delivering, 'lose');
    await trader.transfer(order);
    await trader.delivered(order.externalOrderId);
    expect(fake.host.calls(delivering)).toHaveLength(before + 1);
  });

  it('takes in a sale that it has not heard of before it raises the quantity', async () => {
    const { trader, listing } = await liveStage(rig, marketplace);
    fake.sell(2);
    const body = { version: listing.version, seatFrom: 1, seatTo: 6, quantityTotal: 6 };
    await trader.seller.call('editListing', { params: { id: listing.id }, body });
    await trader.until(
      () => fake.offered(),
      (offer) => offer?.quantity === 4,
    );
    expect(fake.offered()?.seats).toEqual([3, 4, 5, 6]);
    const sent = fake.host.calls(/^(POST|PATCH)/).map((call) => JSON.stringify(call.body));
    expect(sent.filter((text) => /"(quantity|number_of_tickets)":6/.test(text))).toEqual([]);
  });
});

describe('orders from viagogo alone', () => {
  const fake = rig.fakes.viagogo;

  it('holds the seats of a provisional sale, and shows why it cannot be accepted yet', async () => {
    const { trader, listing } = await liveStage(rig, 'viagogo');
    const id = fake.sell(2);
    fake.change(id, { status: 'Under Review' });
    const params = { id: (await trader.order(id)).id };
    expect(await trader.seller.listingOnce(listing.id)).toMatchObject({ quantityAvailable: 2 });
    await trader.seller.call('acceptOrder', { params });
    const failed = await trader.order(id, ({ decision }) => decision?.status === 'failed');
    expect(failed.decision?.message).toContain('Under Review');
    fake.change(id, { status: 'Confirm Sales' });
    await trader.seller.call('retryOrder', { params });
    await trader.until(
      () => fake.standing(id),
      (standing) => standing === 'accepted',
    );
  });

  it('sends a corrected reference again after an outage, though the sale is already in transfer', async () => {
    const { trader } = await liveStage(rig, 'viagogo');
    const order = await trader.order(fake.sell(2));
    await trader.transfer(order, 'TM-WRONG');
    await trader.delivered(order.externalOrderId);
    fake.host.spoilNext(/PATCH \/v2\/sales/, { status: 503 });
    await trader.seller.call('correctFulfilment', { params: { id: order.id }, body: { transferRef: 'TM-RIGHT' } });
    await trader.delivered(order.externalOrderId);
    expect(fake.host.calls(/PATCH \/v2\/sales/).at(-1)).toMatchObject({
      status: 200,
      body: { transfer_confirmation_number: 'TM-RIGHT' },
    });
  });

  it('hands back an order whose barcodes fail validation later', async () => {
    const { trader } = await liveStage(rig, 'viagogo', { ticketType: 'barcode' });
    const id = fake.sell(2);
    await trader.sendBarcodes(await trader.order(id));
    await trader.delivered(id);
    fake.change(id, { status: 'Re-enter Barcodes', barcodes: [{ status: 'FailedValidation' }] });
    const refused = await trader.delivered(id, 'refused');
    expect(refused.state).toBe('accepted');
    expect(refused.delivery?.message).toContain('could not validate');
  });

  it('follows a change of quantity, and flags one that no longer fits', async () => {
    const { trader, listing } = await liveStage(rig, 'viagogo');
    const id = fake.sell(2);
    await trader.order(id);
    fake.change(id, { number_of_tickets: 3 });
    expect(await trader.order(id, ({ quantity }) => quantity === 3)).toMatchObject({ seats: [1, 2, 3], revision: 2 });
    expect((await trader.seller.listingOnce(listing.id)).quantityAvailable).toBe(1);
    fake.change(id, { number_of_tickets: 5 });
    expect(await trader.order(id, ({ quantity }) => quantity === 5)).toMatchObject({ oversold: true });
  });

  it('offers only seats that are together after a sale from the middle of the row', async () => {
    const { trader } = await liveStage(rig, 'viagogo', { quantityTotal: 6 });
    const id = fake.sell(2);
    fake.change(id, { seating: { section: '112', seat_from: '2', seat_to: '3' } });
    expect(await trader.order(id)).toMatchObject({ seats: [2, 3] });
    expect(
      await trader.until(
        () => fake.offered(),
        (offer) => offer?.quantity === 3,
      ),
    ).toMatchObject({ seats: [4, 5, 6] });
  });
});
