import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { OperatorError } from './operator-error';
import { syncToDisk } from './sync-to-disk';

export const SECRET_KEY_PATTERN = /^[0-9a-f]{64}$/i;

/** The key kept in `file`, as hex digits. It is made on first use, readable by its owner alone. */
export async function keptSecretKey(file: string): Promise<string> {
  if (!existsSync(file)) await makeKey(file);
  const key = (await readFile(file, 'utf8')).trim();
  if (!SECRET_KEY_PATTERN.test(key)) {
    throw new OperatorError(`${file} must hold the secret key, as 64 hex digits. Restore it from your backup.`);
  }
  return key;
}

/** Linked into place, so that a crash leaves no half key and a racing start cannot replace a key in use. */
async function makeKey(file: string): Promise<void> {
  const aside = `${file}.${randomUUID()}`;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  await writeFile(aside, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true });
  await link(aside, file).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EEXIST') throw error;
  });
  await rm(aside);
  await syncToDisk(dirname(file));
}
