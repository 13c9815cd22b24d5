import { Platform } from 'react-native';
import { createStore } from '@/utils/store';
import { deviceStorage } from './storage/plain';

const ADDRESS_KEY = 'server-address';

/** The web build is served by the server that it talks to; a phone has to be told. */
export const serverAddressIsEditable = Platform.OS !== 'web';

export const serverAddress = createStore(
  serverAddressIsEditable ? (parseServerAddress(process.env.EXPO_PUBLIC_API_URL ?? '') ?? '') : window.location.origin,
);

/** An address without its trailing slash, taken as HTTPS unless it says otherwise. Null if it is not one. */
export function parseServerAddress(typed: string): string | null {
  const [, scheme = 'https://', host] =
    /^(https?:\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?)(?:\/app)?\/*$/.exec(typed.trim().toLowerCase()) ?? [];
  return host ? scheme + host : null;
}

export async function changeServerAddress(address: string): Promise<void> {
  await deviceStorage.set(ADDRESS_KEY, address);
  serverAddress.set(address);
}

export async function restoreServerAddress(): Promise<void> {
  serverAddress.set((await deviceStorage.get<string>(ADDRESS_KEY)) ?? serverAddress.get());
}
