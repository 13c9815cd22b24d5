import { randomUUID } from 'node:crypto';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { SERVER_TIME_HEADER, type Session } from '@ticket-inventory/core';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { api } from '@/services/api';
import { transport } from '@/services/api/http';
import { queryClient } from '@/services/queries/client';
import { clearCache } from '@/services/queries/storedCache';
import { serverAddress } from '@/services/serverAddress';
import { beginSession } from '@/services/session';
import { currentSession, farewell, online } from '@/services/state';
import { keychainEntries } from './secure-store';

type Behaviour = 'normal' | 'slow' | 'unreachable' | 'loses-answers' | { refuse: string };

export const PASSWORD = 'a long enough password';
let behaviour: Behaviour = 'normal';

/**
 * Puts the real server, on an in-memory database, behind this file's `api`, and gives each test an empty phone.
 * Marketplaces are scripted through the `simulate…` calls.
 */
export function setUpInMemoryApi(): { behave: (next: Behaviour) => void } {
  // A screen that closes after the cache is cleared would leave its day-long timer running, and Jest with it.
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ ...defaults, queries: { ...defaults.queries, gcTime: Infinity } });
  beforeEach(async () => {
    behaviour = 'normal';
    transport.defaults.adapter = answer;
    serverAddress.set(String(process.env.TEST_SERVER_URL));
    currentSession.set(null);
    farewell.set(null);
    online.set(true);
    keychainEntries.clear();
    await AsyncStorage.clear();
  });
  afterEach(clearCache);
  return { behave: (next) => (behaviour = next) };
}

/** Signs this phone in as a new owner, or as an assistant when given an invite code. */
export async function signUp(inviteCode?: string): Promise<Session> {
  const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, inviteCode };
  const session = await api.call('signUp', { body });
  await beginSession(session, '/inventory');
  return session;
}

async function answer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  if (behaviour === 'unreachable') throw new Error('Network Error');
  if (behaviour === 'slow') await new Promise((_, reject) => config.signal?.addEventListener?.('abort', reject));
  if (typeof behaviour === 'object') {
    const data = { error: { code: 'conflict', message: behaviour.refuse } };
    return { config, status: 409, statusText: '', headers: { [SERVER_TIME_HEADER]: Date.now() }, data };
  }
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    if (config.data === undefined) config.headers.setContentType(false);
    else config.headers.setContentLength(Buffer.byteLength(config.data as string));
    const headers = config.headers.toJSON(true) as Record<string, string>;
    request(String(config.url), { method: config.method, headers, agent: false }, resolve)
      .on('error', reject)
      .end(config.data);
  });
  const data = await text(response);
  if (behaviour === 'loses-answers') throw new Error('Network Error');
  return { config, status: response.statusCode ?? 0, statusText: '', headers: response.headers as never, data };
}
