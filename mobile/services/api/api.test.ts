import { setUpInMemoryApi, signUp } from '@/testing/inMemoryApi';
import { currentSession, online } from '../state';
import { userStorage } from '../storage';
import { api } from '.';

const server = setUpInMemoryApi();
afterEach(() => jest.useRealTimers());

it('gives a refusal its message for each field', async () => {
  await expect(api.call('signUp', { body: { email: 'nobody', password: 'short' } })).rejects.toMatchObject({
    status: 422,
    fields: { email: expect.stringContaining('email address'), password: 'Use at least 8 characters.' },
  });
});

it('ends the session on a 401 and keeps unsent work', async () => {
  const { member } = await signUp();
  await userStorage(member.userId).set('draft', 'kept');
  await api.call('signOut', {});
  await expect(api.call('readProfile', {})).rejects.toMatchObject({ status: 401 });
  expect(currentSession.get()).toBeNull();
  expect(await userStorage(member.userId).get('draft')).toBe('kept');
});

it('tells an assistant plainly what is not allowed', async () => {
  await signUp();
  await signUp((await api.call('createInvite', {})).code);
  await expect(api.call('listMembers', {})).rejects.toThrow('not allowed');
  expect(currentSession.get()).not.toBeNull();
});

it('is offline from a call with no answer until the next answer', async () => {
  server.behave('unreachable');
  await expect(api.call('health', {})).rejects.toMatchObject({ code: 'unreachable', inconclusive: true });
  expect(online.get()).toBe(false);
  server.behave('normal');
  await api.call('health', {});
  expect(online.get()).toBe(true);
});

it('gives up on a slow server after 10 seconds', async () => {
  jest.useFakeTimers();
  server.behave('slow');
  const failed = jest.fn();
  api.call('health', {}).catch(failed);
  await jest.advanceTimersByTimeAsync(9999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'slow' }));
});
