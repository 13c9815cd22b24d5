import { PUSH_CHANNEL } from '@ticket-inventory/core';
import { afterAll, expect, it } from 'vitest';
import { useTestServer } from '../testing/use-test-server';
import { queueNotice } from '.';
import { loggedFor, noticesSettled, notify, skipWaits } from './testing/notices';
import { PushService } from './testing/push-service';

const expo = new PushService();
afterAll(() => expo.close());
const server = await useTestServer({ ...(await expo.start()), logLevel: 'error' });

const titles = (token: string): string[] => expo.sentTo(token).map(({ title }) => title);

async function sellerWithPhone() {
  const seller = await server.signUp();
  return { seller, token: await expo.addPhone(seller), accountId: seller.session.account.id };
}

it('pushes to the members whose switch is on, and to no other account', async () => {
  const [{ seller, token }, outsider] = [await sellerWithPhone(), await sellerWithPhone()];
  const assistant = await seller.addAssistant();
  const assistantToken = await expo.addPhone(assistant);
  await assistant.call('editProfile', {
    body: { notifyPrefs: { new_order: { push: false }, price_change: { push: true } } },
  });
  await notify(server, seller, 'Sold');
  await notify(server, seller, 'Repriced', 'price_change');
  await noticesSettled(server);

  expect(expo.sentTo(token)).toMatchObject([
    {
      title: 'Sold',
      body: 'Two seats',
      data: { type: 'new_order' },
      priority: 'high',
      channelId: PUSH_CHANNEL,
      ttl: 86_400,
    },
  ]);
  expect([titles(assistantToken), titles(outsider.token)]).toEqual([['Repriced'], []]);
  expect(await loggedFor(seller)).toEqual(['new_order push sent']);
});

it('tells only the owner of a payout, and tells a removed member nothing', async () => {
  const { seller, token } = await sellerWithPhone();
  const [assistant, removed] = [await seller.addAssistant(), await seller.addAssistant()];
  const tokens = [token, await expo.addPhone(assistant), await expo.addPhone(removed)];
  await seller.call('removeMember', { params: { id: removed.session.member.id } });
  await notify(server, seller, 'Paid', 'payout_received');
  await notify(server, seller, 'Sold');
  await noticesSettled(server);
  expect(tokens.map((phone) => titles(phone).sort())).toEqual([['Paid', 'Sold'], ['Sold'], []]);
});

it('sends nothing for a change that was rolled back', async () => {
  const { token, accountId } = await sellerWithPhone();
  const failing = server.context.transact(async (unit) => {
    await queueNotice(unit, { accountId, title: 'Sold', body: '', data: { type: 'new_order' } });
    throw new Error('Undone');
  });
  await expect(failing).rejects.toThrow('Undone');
  await noticesSettled(server);
  expect(titles(token)).toEqual([]);
});

it('sends a burst once each, within Expo’s limits, and pages the log', async () => {
  const { seller, token, accountId } = await sellerWithPhone();
  await server.context.transact(async (unit) => {
    for (let count = 0; count < 230; count += 1) {
      await queueNotice(unit, {
        accountId,
        title: `Sale ${count}`,
        body: '🎟'.repeat(2000),
        data: { type: 'new_order' },
      });
    }
  });
  await noticesSettled(server);
  expect([titles(token).length, new Set(titles(token)).size]).toEqual([230, 230]);
  expect(Math.max(...expo.requestSizes)).toBe(100);
  expect(Buffer.byteLength(JSON.stringify(expo.sentTo(token)[0]))).toBeLessThan(4096);

  const first = await seller.call('listNotifications', { query: { limit: 150 } });
  const second = await seller.call('listNotifications', { query: { limit: 150, cursor: first.nextCursor ?? '' } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(230);
  expect(second.nextCursor).toBeNull();
});

it('retries after an outage, except to a phone that signed out meanwhile', async () => {
  const [stays, leaves] = [await sellerWithPhone(), await sellerWithPhone()];
  expo.down = true;
  for (const { seller } of [stays, leaves]) await notify(server, seller, 'Sold');
  await noticesSettled(server);
  expect(await loggedFor(stays.seller)).toEqual(['new_order push failed']);

  await leaves.seller.call('signOut');
  expo.down = false;
  await skipWaits(server);
  expect([titles(stays.token), titles(leaves.token)]).toEqual([['Sold'], []]);
  expect(await loggedFor(stays.seller)).toEqual(['new_order push sent']);
});

it('repeats only the message that Expo held off, and is not stopped by another project’s token', async () => {
  const { seller, token } = await sellerWithPhone();
  const busy = await expo.addPhone(await seller.addAssistant());
  expo.foreign.add(await expo.addPhone(await seller.addAssistant()));
  expo.ticketErrors.set(busy, 'MessageRateExceeded');
  await notify(server, seller, 'Sold');
  await noticesSettled(server);
  expect([titles(token), titles(busy)]).toEqual([['Sold'], []]);

  expo.ticketErrors.clear();
  await skipWaits(server);
  expect([titles(token), titles(busy)]).toEqual([['Sold'], ['Sold']]);
});

it('retires a token that a ticket, or 15 minutes later a receipt, says is gone', async () => {
  const [atOnce, later] = [await sellerWithPhone(), await sellerWithPhone()];
  expo.ticketErrors.set(atOnce.token, 'DeviceNotRegistered');
  expo.receiptErrors.set(later.token, 'DeviceNotRegistered');
  for (const { seller } of [atOnce, later]) await notify(server, seller, 'First');
  await noticesSettled(server);
  expect(await loggedFor(later.seller)).toEqual(['new_order push sent']);
  const waits = `select round(extract(epoch from start_after - created_on) / 60)::int as minutes from pgboss.job
    where name = 'push-receipts' and data->>'to' = $1`;
  expect(await server.context.db.run(waits, [later.token])).toEqual([{ minutes: 15 }]);

  await skipWaits(server);
  for (const { seller } of [atOnce, later]) await notify(server, seller, 'Second');
  await noticesSettled(server);
  for (const { seller } of [atOnce, later]) expect(await loggedFor(seller)).toEqual(['new_order push failed']);
});

it('moves a phone to whoever signed in on it last, and refuses what is not a token', async () => {
  const { seller: before, token } = await sellerWithPhone();
  const after = await server.signUp();
  await after.call('savePushToken', { body: { token } });
  await notify(server, before, 'Theirs');
  await notify(server, after, 'Mine');
  await noticesSettled(server);
  expect(titles(token)).toEqual(['Mine']);
  expect((await after.refused('savePushToken', { body: { token: 'abc' } })).fields).toHaveProperty('token');
});

it('keeps no finished job', async () => {
  await notify(server, (await sellerWithPhone()).seller, 'Sold');
  await noticesSettled(server);
  const finished = () => server.context.db.run(`select 1 from pgboss.job where state > 'active'`);
  expect(await finished()).not.toEqual([]);
  await server.advance(60_000);
  expect(await finished()).toEqual([]);
});
