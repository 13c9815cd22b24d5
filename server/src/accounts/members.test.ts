import { hoursToMilliseconds } from 'date-fns';
import { expect, it } from 'vitest';
import { PASSWORD, Seller } from '../testing';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();
const joining = (inviteCode: string, email = 'late@example.com') => ({
  body: { email, password: PASSWORD, inviteCode },
});

it('lets an assistant join once with a code, however it is cased or spaced', async () => {
  const owner = await server.signUp();
  const { code } = await owner.call('createInvite');
  const { session } = await Seller.signUp(server.url, ` ${code.toLowerCase().replaceAll('-', ' ')} `);
  expect(session.member).toMatchObject({ role: 'assistant', accountId: owner.session.account.id });
  expect((await owner.call('listMembers')).items).toEqual([owner.session.member, session.member]);
  expect((await owner.call('listInvites')).items).toEqual([]);
  expect(await server.stranger.refused('signUp', joining(code))).toMatchObject({
    status: 422,
    fields: { inviteCode: expect.any(String) },
  });
});

it('admits one of several who use a code at once, and keeps the code when the email is taken', async () => {
  const owner = await server.signUp();
  const { code } = await owner.call('createInvite');
  expect((await server.stranger.refused('signUp', joining(code, owner.session.member.email))).status).toBe(409);
  const answers = await Promise.all(
    [1, 2, 3].map((n) => server.stranger.send('signUp', joining(code, `racer${n}@example.com`))),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
});

it('ends an invite when it is withdrawn, or after 7 days', async () => {
  const owner = await server.signUp();
  const [withdrawn, inTime, late] = [
    await owner.call('createInvite'),
    await owner.call('createInvite'),
    await owner.call('createInvite'),
  ];
  await owner.call('revokeInvite', { params: { id: withdrawn.id } });
  expect((await server.stranger.refused('signUp', joining(withdrawn.code))).status).toBe(422);

  await server.advance(hoursToMilliseconds(7 * 24 - 1));
  await Seller.signUp(server.url, inTime.code);
  expect((await owner.call('listInvites')).items).toMatchObject([{ id: late.id }]);
  await server.advance(hoursToMilliseconds(1));
  expect((await server.stranger.refused('signUp', joining(late.code))).status).toBe(422);
  expect((await owner.call('listInvites')).items).toEqual([]);
});

it('ends a removed member’s session and claims, and keeps their name in the history', async () => {
  const owner = await (await server.signUp()).connect('stubhub');
  const assistant = await owner.addAssistant();
  const { id, name, email } = assistant.session.member;
  const order = await owner.sell((await owner.addListing()).id);
  await assistant.call('claimOrder', { params: { id: order.id } });

  await owner.call('removeMember', { params: { id } });
  expect((await assistant.refused('readProfile')).status).toBe(401);
  expect((await server.stranger.refused('signIn', { body: { email, password: PASSWORD } })).status).toBe(401);
  const { claim, history } = await owner.orderOnce(order.id);
  expect(claim).toBeNull();
  expect(history).toContainEqual(expect.objectContaining({ action: 'claimed', by: name }));
});

it('does not remove the owner', async () => {
  const owner = await server.signUp();
  expect((await owner.refused('removeMember', { params: { id: owner.session.member.id } })).status).toBe(409);
});

it('starts with every push on but price changes, and changes only the switches given', async () => {
  const seller = await server.signUp();
  const { member } = await seller.call('editProfile', {
    body: { name: ' Night desk ', notifyPrefs: { sync_error: { sms: true } } },
  });
  const pushOnly = { push: true, sms: false };
  expect(member.name).toBe('Night desk');
  expect(member.notifyPrefs).toEqual({
    new_order: pushOnly,
    order_deadline: pushOnly,
    sync_error: { push: true, sms: true },
    price_change: { push: false, sms: false },
    payout_received: pushOnly,
  });
});

it('stores a phone number as people type it, keeps it after a bad one, and removes it', async () => {
  const seller = await server.signUp();
  const save = async (phone: string | null) => (await seller.call('editProfile', { body: { phone } })).member.phone;
  expect(await save('+44 (0)20 7946 0958')).toBe('+442079460958');
  expect(await save('(202) 555-0143')).toBe('+12025550143');
  for (const phone of ['555-0143', 'soon', '202 555 0143 ext. 7']) {
    expect((await seller.refused('editProfile', { body: { phone } })).fields).toHaveProperty('phone');
  }
  expect((await seller.call('readProfile')).member.phone).toBe('+12025550143');
  expect(await save(null)).toBeNull();
});
