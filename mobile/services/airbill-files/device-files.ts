import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type { DownloadedFile, UploadFile } from '../api';
import { SIGNATURE_BYTES } from './file-kind';

// Not the cache folder, where pickers leave their files: the system may empty that before an upload is done.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'airbills', userId);

export async function inspectFile(uri: string): Promise<{ size: number; head: Uint8Array }> {
  const file = new File(uri);
  const handle = file.open();
  const head = file.size > 0 ? handle.readBytes(Math.min(file.size, SIGNATURE_BYTES)) : new Uint8Array();
  handle.close();
  return { size: file.size, head };
}

/** Copies a file to where it survives a restart. */
export async function keepFile(userId: string, name: string, uri: string): Promise<void> {
  folderOf(userId).create({ intermediates: true, idempotent: true });
  await new File(uri).copy(new File(folderOf(userId), name));
}

/** A kept file's address for an image view, and its form for an upload. Null if it is gone. */
export async function readKeptFile(
  userId: string,
  name: string,
  type: string,
): Promise<{ uri: string; part: UploadFile } | null> {
  const { uri, exists } = new File(folderOf(userId), name);
  return exists ? { uri, part: { uri, name, type } } : null;
}

export async function dropKeptFile(userId: string, name: string): Promise<void> {
  const file = new File(folderOf(userId), name);
  if (file.exists) file.delete();
}

export async function dropKeptFiles(userId: string): Promise<void> {
  if (folderOf(userId).exists) folderOf(userId).delete();
}

/** The share sheet also opens, prints and saves. */
export async function shareFile({ uri, type }: DownloadedFile, title: string): Promise<void> {
  await Sharing.shareAsync(uri, { mimeType: type, dialogTitle: title });
}
