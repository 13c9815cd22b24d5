import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { api, type CallFailure } from './api';
import { queryClient } from './queries/client';
import { serverAddress } from './serverAddress';
import { online } from './state';

const RECHECK_MS = 3000;

let checking = false;

/** Asks our own server, which is the only authority on being online. */
export function checkConnection(): void {
  if (checking) return;
  checking = true;
  api
    .call('health', {})
    .catch((failure: CallFailure) => online.set(failure.status !== 0))
    .finally(() => (checking = false));
}

/** Keeps `online` true to life, and refreshes the screen on coming back, until the returned function is called. */
export function watchConnectivity(): () => void {
  // Left alone, NetInfo would ping an outside address.
  NetInfo.configure({ reachabilityUrl: `${serverAddress.get()}/health`, reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) online.set(false);
    else if (!online.get()) checkConnection();
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') checkConnection();
  });
  const stopRefreshing = online.subscribe(() => online.get() && void queryClient.invalidateQueries());
  const recheck = setInterval(() => online.get() || checkConnection(), RECHECK_MS);
  return () => {
    stopNetwork();
    appState.remove();
    stopRefreshing();
    clearInterval(recheck);
  };
}
