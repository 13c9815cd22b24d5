import { callPath, endpointFor, SERVER_TIME_HEADER, type CallName, type Endpoint } from '@ticket-inventory/core';
import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { randomUUID } from 'expo-crypto';
import { t } from '@/i18n';
import { noteServerTime } from '../clock';
import { serverAddress } from '../serverAddress';
import { currentSession, farewell, online } from '../state';
import { noAnswer, refusal, tooLarge } from './failure';
import type { CallOptions, UploadFile } from './types';

export const transport = create({ validateStatus: null });

const PATIENCE_MS = { usual: 10_000, transfer: 30_000, slow: 120_000 };

interface CallParts {
  params?: object;
  query?: object;
  body?: unknown;
}

/** Makes one call, and learns from its outcome the server's time, whether we are online, and whether we are signed in. */
export async function send(name: CallName, input: CallParts, options: CallOptions = {}): Promise<AxiosResponse> {
  const endpoint = endpointFor(name);
  const token = currentSession.get()?.token;
  const response = await exchange(patienceFor(endpoint), options, {
    method: endpoint.method,
    url: serverAddress.get() + callPath(name, input),
    data: endpoint.multipart ? multipart(input.body as object, options.file) : input.body,
    responseType: endpoint.download ? 'arraybuffer' : 'json',
    headers: {
      Authorization: token && `Bearer ${token}`,
      'Idempotency-Key': endpoint.method === 'GET' ? undefined : (options.idempotencyKey ?? randomUUID()),
      ...(endpoint.multipart && { 'Content-Type': 'multipart/form-data' }),
    },
  });

  // Without this header the answer came from a proxy or a Wi-Fi sign-in page, not from our server.
  const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
  if (!serverTime && response.status === 413) throw tooLarge();
  online.set(serverTime > 0);
  if (!serverTime) throw noAnswer('unreachable');
  noteServerTime(serverTime);

  if (response.status < 300) return response;
  const sessionEnded = response.status === 401 && endpoint.access !== 'public';
  if (sessionEnded && currentSession.get()?.token === token) {
    farewell.set(t('auth.sessionEnded'));
    currentSession.set(null);
  }
  throw refusal(response.status, endpoint.download ? decodeJson(response.data as ArrayBuffer) : response.data);
}

function patienceFor(endpoint: Endpoint): number {
  if (endpoint.slow) return PATIENCE_MS.slow;
  return endpoint.multipart || endpoint.download ? PATIENCE_MS.transfer : PATIENCE_MS.usual;
}

/** Gives up once nothing has moved for `patience`, so a large upload on a weak signal may take as long as it needs. */
async function exchange(patience: number, options: CallOptions, request: AxiosRequestConfig): Promise<AxiosResponse> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, patience);
  const moved = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, patience);
  };
  options.signal?.addEventListener('abort', abort);
  try {
    return await transport.request({
      ...request,
      signal: controller.signal,
      onDownloadProgress: request.responseType === 'arraybuffer' ? moved : undefined,
      onUploadProgress:
        options.file &&
        (({ progress = 0 }) => {
          moved();
          options.onProgress?.(progress);
        }),
    });
  } catch {
    if (controller.signal.aborted) throw noAnswer('slow');
    online.set(false);
    throw noAnswer('unreachable');
  } finally {
    clearTimeout(timer);
    options.signal?.removeEventListener('abort', abort);
  }
}

function multipart(fields: object | undefined, file: UploadFile | undefined): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) {
    if (value !== undefined) form.append(name, String(value));
  }
  if (file) form.append('file', file as Blob);
  return form;
}

function decodeJson(bytes: ArrayBuffer): unknown {
  return JSON.parse(new TextDecoder().decode(bytes));
}
