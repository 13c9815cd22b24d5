import type { InternalAxiosRequestConfig } from 'axios';
import { api } from '.';
import { transport } from './http';

afterEach(() => jest.useRealTimers());

it('lets an upload run for as long as it moves, and gives up once it has stalled for 30 seconds', async () => {
  jest.useFakeTimers();
  let upload: InternalAxiosRequestConfig | undefined;
  transport.defaults.adapter = (config) => {
    upload = config;
    return new Promise((_, reject) => config.signal?.addEventListener?.('abort', reject));
  };
  const [failed, onProgress] = [jest.fn(), jest.fn()];
  const file = { uri: 'file:///label.pdf', name: 'label.pdf', type: 'application/pdf' };
  api.call('attachAirbillFile', { params: { id: 'airbill-1' } }, { file, onProgress }).catch(failed);

  for (const progress of [0.25, 0.5, 0.75]) {
    await jest.advanceTimersByTimeAsync(25_000);
    upload?.onUploadProgress?.({ progress, loaded: progress * 100, bytes: 25, lengthComputable: true });
  }
  await jest.advanceTimersByTimeAsync(29_999);
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'slow' }));
});
