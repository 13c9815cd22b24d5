import { afterAll, expect, it, onTestFinished } from 'vitest';
import { noticesSettled } from '../notifications/testing/notices';
import { PushService } from '../notifications/testing/push-service';
import { eventually } from '../testing';
import { liveStage } from './testing/stage';
import { POLL, useFakes } from './testing/use-fakes';

const expo = new PushService();
afterAll(() => expo.close());
const rig = await useFakes(await expo.start());
const { server } = rig;
const fake = rig.fakes.viagogo;

async function selling() {
  const { trader, listing } = await liveStage(rig, 'viagogo');
  const { seller } = trader;
  const phone = await expo.addPhone(seller);
  // Its polls would otherwise meet the next test's faults.
  onTestFinished(async () => void (await seller.call('deleteAccount')));
  const card = async () => (await seller.call('listMarketplaces')).items.find((one) => one.marketplace === 'viagogo');
  const told = async () => {
    await noticesSettled(server);
    return expo.sentTo(phone);
  };
  const failPoll = async (secondsLater: number, status: number) => {
    fake.host.spoilNext(POLL, { status });
    await server.advance(secondsLater * 1000);
    return eventually(card, (seen) => seen?.lastError?.includes(`HTTP ${status}`) ?? false);
  };
  return { trader, listing, told, failPoll };
}

it('says nothing of a blip in the polls, and tells once of a silence of over a minute', async () => {
  const { told, failPoll } = await selling();
  await failPoll(11, 500);
  expect(await told()).toEqual([]);
  await failPoll(60, 502);
  await failPoll(11, 503);
  expect(await told()).toMatchObject([{ title: 'Sync error on viagogo', body: expect.stringContaining('502') }]);
});

it('shows an error and tells at once when the list of orders is refused', async () => {
  const { told, failPoll } = await selling();
  expect(await failPoll(11, 403)).toMatchObject({ status: 'error' });
  expect(await told()).toMatchObject([{ body: expect.stringContaining('New orders cannot be read') }]);
});

it('names the listing that it paused for an unreadable sale, and opens it', async () => {
  const { trader, listing, told } = await selling();
  const id = fake.sell(2);
  fake.garble(id);
  await trader.until(
    () => fake.offered(),
    (offer) => offer === null,
  );
  const body = expect.stringMatching(`^Sale ${id} could not be read.*Winter Classic, section 112, row C is paused`);
  expect(await told()).toMatchObject([{ body, data: { listingId: listing.id } }]);
});
