import smpp from 'smpp';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { Seller } from '../testing';
import { useTestServer } from '../testing/use-test-server';
import { loggedFor, noticesSettled, notify, skipWaits } from './testing/notices';
import { SmsGateway } from './testing/sms-gateway';

const gateway = new SmsGateway();
afterAll(() => gateway.close());
const server = await useTestServer({ smppUrl: await gateway.start(), logLevel: 'error' });
beforeEach(() => {
  gateway.answer = () => 0;
});

let lastDigits = 10;
const texts = (phone: string): string[] => gateway.sentTo(phone).map(({ text }) => text);

async function withTexts(seller: Seller) {
  const phone = `+120255501${(lastDigits += 1)}`;
  await seller.call('editProfile', { body: { phone, notifyPrefs: { new_order: { sms: true } } } });
  return { seller, phone };
}

it('texts only what the member switched on, and says which channels the server has', async () => {
  const { seller, phone } = await withTexts(await server.signUp());
  await notify(server, seller, 'Sold for $90.00');
  await notify(server, seller, 'Paid', 'payout_received');
  await noticesSettled(server);
  expect(gateway.sentTo(phone)).toMatchObject([{ from: 'Tickets', coding: 0, text: 'Sold for $90.00\nTwo seats' }]);
  expect(await loggedFor(seller)).toEqual(['new_order sms sent']);
  expect(seller.session.server).toMatchObject({ push: false, sms: true });
});

it('tells of a sale in one text', async () => {
  const { seller, phone } = await withTexts(await (await server.signUp()).connect('stubhub'));
  await seller.sell((await seller.addListing()).id);
  await noticesSettled(server);
  expect(gateway.sentTo(phone)).toMatchObject([{ coding: 0, text: expect.stringContaining('2 x Winter Classic') }]);
});

it.each([
  { coding: 0, body: '€5 off. '.repeat(40), count: 3 },
  { coding: 8, body: '東京🎟'.repeat(40), count: 3 },
])('sends a long text in parts that join up, in coding $coding', async ({ coding, body, count }) => {
  const { seller, phone } = await withTexts(await server.signUp());
  await notify(server, seller, 'Sold', 'new_order', body);
  await noticesSettled(server);
  expect(texts(phone).join('')).toBe(`Sold\n${body}`);
  expect(texts(phone).join('|')).not.toMatch(/\p{Surrogate}/u);
  const reference = gateway.sentTo(phone)[0]?.part?.[0];
  expect(gateway.sentTo(phone)).toMatchObject(
    [1, 2, 3].map((number) => ({ coding, part: [reference, count, number] })),
  );
});

it.each(['drop', 'silence'] as const)('connects again after a %s, and repeats nothing that went out', async (fault) => {
  const owner = await withTexts(await server.signUp());
  const assistant = await withTexts(await owner.seller.addAssistant());
  let submitted = 0;
  gateway.answer = () => ((submitted += 1) === 2 ? fault : 0);
  await notify(server, owner.seller, 'Sold');
  await noticesSettled(server);
  expect([...texts(owner.phone), ...texts(assistant.phone)]).toHaveLength(1);

  const { binds } = gateway;
  await skipWaits(server);
  expect([texts(owner.phone), texts(assistant.phone)]).toEqual([['Sold\nTwo seats'], ['Sold\nTwo seats']]);
  expect(gateway.binds).toBe(binds + 1);
});

it('tries a throttled text again, and gives up on a refused number', async () => {
  const [throttled, refused] = [await withTexts(await server.signUp()), await withTexts(await server.signUp())];
  gateway.answer = ({ to }) =>
    `+${String(to)}` === refused.phone ? smpp.errors.ESME_RINVDSTADR : smpp.errors.ESME_RTHROTTLED;
  for (const { seller } of [throttled, refused]) await notify(server, seller, 'Sold');
  await noticesSettled(server);
  gateway.answer = () => 0;
  await skipWaits(server);
  expect(await loggedFor(throttled.seller)).toEqual(['new_order sms sent']);
  expect(await loggedFor(refused.seller)).toEqual(['new_order sms failed']);
});

it('sends no text for a sample account', async () => {
  const { seller, phone } = await withTexts(new Seller(server.url, await server.stranger.call('openSample')));
  await notify(server, seller, 'Sold');
  await noticesSettled(server);
  expect(texts(phone)).toEqual([]);
  expect(seller.session.server.sms).toBe(false);
});
