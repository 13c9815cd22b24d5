import { CHANGED_EVENT, type Topic, TOPICS } from '@ticket-inventory/core';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished } from 'vitest';
import { Client, eventually, PASSWORD, startTestServer } from '../testing';
import { useTestServer } from '../testing/use-test-server';

const server = await useTestServer();

async function listen(token: unknown, url = server.url) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true, reconnection: false });
  onTestFinished(() => void socket.close());
  const heard: Topic[][] = [];
  socket.on(CHANGED_EVENT, (topics: Topic[]) => heard.push(topics));
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return {
    socket,
    heard,
    hears: (topic: Topic) =>
      eventually(
        async () => heard.flat(),
        (topics) => topics.includes(topic),
      ),
    closes: () =>
      eventually(
        async () => socket.connected,
        (connected) => !connected,
      ),
  };
}

it('tells an account’s members what changed, and nobody else', async () => {
  const [owner, outsider] = [await server.signUp(), await server.signUp()];
  const [assistantApp, outsiderApp] = [await listen((await owner.addAssistant()).token), await listen(outsider.token)];
  await owner.addEvent();
  await assistantApp.hears('listings');
  await outsider.call('createInvite');
  await outsiderApp.hears('members');
  expect(outsiderApp.heard).toEqual([['members']]);
});

it.each([undefined, 'not a token', { length: 1 }])('refuses the token %j', async (token) => {
  await expect(listen(token)).rejects.toThrow('Sign in to continue.');
});

it('closes the socket of a session that signs out, and no other', async () => {
  const seller = await server.signUp();
  const { token } = await server.stranger.call('signIn', {
    body: { email: seller.session.member.email, password: PASSWORD },
  });
  const [leaving, staying] = [await listen(token), await listen(seller.token)];
  await new Client(server.url, token).call('signOut');
  await leaving.closes();
  await staying.hears('members');
  expect(staying.socket.connected).toBe(true);
});

it('closes the sockets of a removed member, and of a deleted account', async () => {
  const owner = await server.signUp();
  const assistant = await owner.addAssistant();
  const [ownerApp, assistantApp] = [await listen(owner.token), await listen(assistant.token)];
  await owner.call('removeMember', { params: { id: assistant.session.member.id } });
  await assistantApp.closes();
  expect(ownerApp.socket.connected).toBe(true);
  await owner.call('deleteAccount');
  await ownerApp.closes();
});

it('names every topic when hints may have been missed', async () => {
  const app = await listen((await server.signUp()).token);
  server.context.hints.heard.emit('gap');
  expect(await app.hears('payouts')).toEqual(TOPICS);
});

it('lets the server stop while an app is connected', async () => {
  const other = await startTestServer();
  const app = await listen((await other.signUp()).token, other.url);
  await other.close();
  expect(await app.closes()).toBe(false);
});

it.runIf(server.settings.databaseUrl)('reaches, and closes, a socket on another process', async () => {
  const second = await startTestServer(server.settings);
  onTestFinished(() => second.close());
  const seller = await server.signUp();
  const app = await listen(seller.token, second.url);
  await seller.addEvent();
  await app.hears('listings');
  await seller.call('signOut');
  expect(await app.closes()).toBe(false);
});
