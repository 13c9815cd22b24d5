import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpInMemoryApi } from '@/testing/inMemoryApi';
import { watchConnectivity } from './connectivity';
import { online } from './state';

const server = setUpInMemoryApi();
const becomes = (expected: boolean): Promise<void> =>
  waitFor(() => expect(online.get()).toBe(expected), { timeout: 30_000 });

const reportNetwork = (isConnected: boolean | null): void =>
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
const comeToForeground = (): void => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

let stop: () => void;
beforeEach(() => {
  stop = watchConnectivity();
});
afterEach(() => stop());

it('is offline with no network but not with an unknown one, and online again once our server answers', async () => {
  reportNetwork(null);
  expect(online.get()).toBe(true);
  reportNetwork(false);
  expect(online.get()).toBe(false);
  reportNetwork(true);
  expect(online.get()).toBe(false);
  await becomes(true);
});

it('asks the server again on coming to the foreground, and then until it answers', async () => {
  server.behave('unreachable');
  comeToForeground();
  await becomes(false);
  server.behave('normal');
  await becomes(true);
});
