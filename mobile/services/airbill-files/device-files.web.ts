import { del, delMany, get, keys, set } from 'idb-keyval';
import type * as phone from './device-files';
import { SIGNATURE_BYTES } from './file-kind';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
const keyOf = (userId: string, name: string): string => `airbills/${userId}/${name}`;

export const inspectFile: typeof phone.inspectFile = async (uri) => {
  const blob = await blobAt(uri);
  return { size: blob.size, head: new Uint8Array(await blob.slice(0, SIGNATURE_BYTES).arrayBuffer()) };
};

export const keepFile: typeof phone.keepFile = async (userId, name, uri) => set(keyOf(userId, name), await blobAt(uri));

export const readKeptFile: typeof phone.readKeptFile = async (userId, name, type) => {
  const blob = await get<Blob>(keyOf(userId, name));
  if (!blob) return null;
  const part = new File([blob], name, { type });
  return { uri: URL.createObjectURL(part), part };
};

export const dropKeptFile: typeof phone.dropKeptFile = (userId, name) => del(keyOf(userId, name));

export const dropKeptFiles: typeof phone.dropKeptFiles = async (userId) =>
  delMany((await keys<string>()).filter((key) => key.startsWith(keyOf(userId, ''))));

// A download, since a browser blocks a new tab that opens some time after the tap.
export const shareFile: typeof phone.shareFile = async ({ uri }, title) => {
  Object.assign(document.createElement('a'), { href: uri, download: title }).click();
};
