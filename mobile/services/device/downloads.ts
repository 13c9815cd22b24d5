import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.cache, 'downloads');

/** Stores a downloaded airbill or label until sign-out, and gives its address. */
export function keepDownload(bytes: ArrayBuffer, type: string): string {
  folder().create({ idempotent: true });
  const file = new File(folder(), `${randomUUID()}.${type.includes('pdf') ? 'pdf' : 'jpg'}`);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export function clearDownloads(): void {
  if (folder().exists) folder().delete();
}
