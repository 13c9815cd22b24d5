import { afterAll, expect, it } from 'vitest';
import { noticesSettled, notify } from '../notifications/testing/notices';
import { PushService } from '../notifications/testing/push-service';
import { PASSWORD, Seller } from '../testing';
import { storedRows } from '../testing/stored-rows';
import { useTestServer } from '../testing/use-test-server';

const expo = new PushService();
afterAll(() => expo.close());
const server = await useTestServer({ ...(await expo.start()), logLevel: 'error' });

const OF_NO_ACCOUNT = /^(public\.installation|pgboss\.(?!job))/;
const tablesInUse = async (): Promise<string[]> =>
  Object.keys(await storedRows(server)).filter((name) => !OF_NO_ACCOUNT.test(name));

it('leaves no row, file or job behind', async () => {
  const owner = new Seller(server.url, await server.stranger.call('openSample'));
  const assistant = await owner.addAssistant();
  await expo.addPhone(assistant);
  await owner.call('createInvite', { idempotencyKey: 'kept' });
  await server.stranger.refused('signIn', { body: { email: assistant.session.member.email, password: 'wrong' } });
  const order = await owner.sell((await owner.addListing({ ticketType: 'physical', targets: ['stubhub'] })).id);
  await owner.call('createAirbill', { body: { orderId: order.id }, file: Buffer.from('%PDF-1.4\n%%EOF') });
  await owner.orderOnce(order.id, ({ delivery }) => delivery?.status === 'confirmed');
  await noticesSettled(server);
  expo.down = true;
  await notify(server, owner, 'Waiting for a retry');
  await noticesSettled(server);
  expect(await tablesInUse()).toEqual(
    expect.arrayContaining([
      'pgboss.job',
      'public.airbill_files',
      'public.notification_logs',
      'public.payouts',
      'public.wrong_sign_ins',
    ]),
  );

  expect(await owner.call('deleteAccount', { idempotencyKey: 'last' })).toEqual({ notDelisted: [] });
  await noticesSettled(server);
  expect(await tablesInUse()).toEqual([]);
  for (const member of [owner, assistant]) expect((await member.refused('readProfile')).status).toBe(401);
});

it('leaves no job behind for a push that is under way', async () => {
  const owner = await server.signUp();
  await expo.addPhone(owner);
  expo.down = false;
  const deletion = new Promise((resolve) => (expo.duringNextSend = () => owner.call('deleteAccount').then(resolve)));
  await notify(server, owner, 'Sold');
  await deletion;

  // One worker sends every push, so the first has been dealt with once a later one has gone.
  const other = await server.signUp();
  await expo.addPhone(other);
  await notify(server, other, 'Sold');
  await noticesSettled(server);
  expect(JSON.stringify(await storedRows(server))).not.toContain(owner.session.account.id);
});

it('names a marketplace that would not delist, frees the email, and leaves other accounts alone', async () => {
  const [leaving, staying] = [
    await (await server.signUp()).connect('stubhub', 'seatgeek'),
    await (await server.signUp()).connect('seatgeek'),
  ];
  const kept = await staying.addLiveListing();
  await leaving.addLiveListing();
  await leaving.behave('seatgeek', { mode: 'unreachable' });

  expect(await leaving.call('deleteAccount')).toEqual({ notDelisted: ['seatgeek'] });
  const again = await server.stranger.call('signUp', {
    body: { email: leaving.session.member.email, password: PASSWORD },
  });
  expect((await new Seller(server.url, again).call('listListings')).items).toEqual([]);
  expect(await staying.listingOnce(kept.id)).toEqual(kept);
});
