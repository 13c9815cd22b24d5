import { keepDownload } from '../device/downloads';
import { send } from './http';
import type { Api } from './types';

export { CallFailure } from './failure';
export type { CallOptions, DownloadedFile, UploadFile } from './types';

export const api: Api = {
  call: async (name, input, options) => (await send(name, input, options)).data as never,
  download: async (name, input) => {
    const response = await send(name, input);
    const type = String(response.headers['content-type']);
    return { uri: keepDownload(response.data as ArrayBuffer, type), type };
  },
};
