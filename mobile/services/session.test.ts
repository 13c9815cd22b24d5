import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { setUpInMemoryApi, signUp } from '@/testing/inMemoryApi';
import { keychainEntries } from '@/testing/secure-store';
import { queryClient } from './queries/client';
import { saveCache } from './queries/storedCache';
import { forgetEndedSessions, restoreSession, signOut } from './session';
import { currentSession } from './state';
import { userSecrets, userStorage } from './storage';

const server = setUpInMemoryApi();
const plainText = async (): Promise<string> =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

it('keeps the token in the keychain alone, and restores it without a network', async () => {
  const session = await signUp();
  expect(await plainText()).not.toContain(session.token);
  currentSession.set(null);
  server.behave('unreachable');
  await restoreSession();
  expect(currentSession.get()).toEqual(session);
});

it('keeps a secret far longer than one keychain entry', async () => {
  const code = '🎟é"A'.repeat(1000);
  await userSecrets('user').set('code', code);
  expect(await userSecrets('user').get('code')).toBe(code);
  expect(await userSecrets('another').get('code')).toBeNull();
});

it('leaves nothing behind at sign-out, even offline', async () => {
  const stop = forgetEndedSessions();
  const { userId } = (await signUp()).member;
  await userStorage(userId).set('edit', { price: '90.00' });
  await userSecrets(userId).set('draft', 'TR-123');
  queryClient.setQueryData(['countOrders', {}], { new: 1 });
  await saveCache(userId);
  expect(await plainText()).toContain('countOrders');

  server.behave('unreachable');
  await signOut(userId);
  await waitFor(async () => expect(await plainText()).toBe('[]'));
  expect(keychainEntries.size).toBe(0);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  stop();
});
