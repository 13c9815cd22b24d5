import { minutesToMilliseconds } from 'date-fns';
import { expect, it } from 'vitest';
import { Client, PASSWORD } from '../testing';
import { useTestServer } from '../testing/use-test-server';
import { resetPassword } from '.';

const server = await useTestServer();
const { stranger } = server;

it('signs up an owner, who signs in however the email is cased or spaced', async () => {
  const first = await stranger.call('signUp', { body: { email: ' Box.Office@Example.com', password: PASSWORD } });
  expect(first.member).toMatchObject({ email: 'box.office@example.com', name: 'box.office', role: 'owner' });
  expect(first.account).toMatchObject({ ownerUserId: first.member.userId, sample: false });

  const second = await stranger.call('signIn', { body: { email: 'BOX.OFFICE@example.com ', password: PASSWORD } });
  expect(second.member).toEqual(first.member);
  expect(second.token).not.toBe(first.token);
});

it('gives an email to one of several sign-ups at once, and leaves no empty account', async () => {
  const body = { email: 'raced@example.com', password: PASSWORD, name: 'Raced' };
  const answers = await Promise.all([1, 2, 3].map(() => stranger.send('signUp', { body })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect((await stranger.refused('signUp', { body })).fields).toEqual({
    email: expect.stringContaining('already has an account'),
  });
  expect(await server.context.db.run(`select 1 from accounts where name = 'Raced'`)).toHaveLength(1);
});

it('stores the password as argon2id, and the token only as a hash', async () => {
  const { session } = await server.signUp();
  const rows = await server.context.db.run(
    'select * from members m join sessions s on s.member_id = m.id where m.id = $1',
    [session.member.id],
  );
  expect(rows).toMatchObject([{ password_hash: expect.stringMatching(/^\$argon2id\$/) }]);
  expect(JSON.stringify(rows)).not.toContain(session.token);
});

it('takes a password whichever way the keyboard composes its accents', async () => {
  const email = 'accents@example.com';
  await stranger.call('signUp', { body: { email, password: 'crème brûlée'.normalize('NFC') } });
  expect((await stranger.send('signIn', { body: { email, password: 'crème brûlée'.normalize('NFD') } })).status).toBe(
    200,
  );
});

it('answers an unknown email as it does a wrong password', async () => {
  const { email } = (await server.signUp()).session.member;
  const wrong = await stranger.refused('signIn', { body: { email, password: 'not the password' } });
  expect(wrong.status).toBe(401);
  expect(await stranger.refused('signIn', { body: { email: 'nobody@example.com', password: PASSWORD } })).toEqual(
    wrong,
  );
});

it('makes an email wait five minutes after ten wrong passwords, and no other', async () => {
  const { email } = (await server.signUp()).session.member;
  const other = (await server.signUp()).session.member.email;
  for (let tries = 0; tries < 10; tries += 1) {
    expect((await stranger.refused('signIn', { body: { email, password: `guess ${tries}` } })).status).toBe(401);
  }
  const locked = await stranger.send('signIn', { body: { email, password: PASSWORD } });
  expect(locked.status).toBe(429);
  expect(Number(locked.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await stranger.send('signIn', { body: { email: other, password: PASSWORD } })).status).toBe(200);

  await server.advance(minutesToMilliseconds(5));
  expect((await stranger.send('signIn', { body: { email, password: PASSWORD } })).status).toBe(200);
});

it('signs out one phone and leaves the other signed in', async () => {
  const seller = await server.signUp();
  const { token } = await stranger.call('signIn', { body: { email: seller.session.member.email, password: PASSWORD } });
  await seller.call('signOut');
  expect((await seller.refused('readProfile')).status).toBe(401);
  expect((await new Client(server.url, token).call('readProfile')).member.id).toBe(seller.session.member.id);
});

it('lets the operator reset a password, which ends the old one and its sessions', async () => {
  const seller = await server.signUp();
  const { email } = seller.session.member;
  const password = await resetPassword(server.context, ` ${email.toUpperCase()}`);
  expect((await seller.refused('readProfile')).status).toBe(401);
  expect((await stranger.refused('signIn', { body: { email, password: PASSWORD } })).status).toBe(401);
  expect((await stranger.call('signIn', { body: { email, password } })).member.email).toBe(email);
  await expect(resetPassword(server.context, 'nobody@example.com')).rejects.toThrow('No member has the email');
});
