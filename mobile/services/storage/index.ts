import { plainShelf, type Shelf } from './plain';
import { secretShelf } from './secret';

export type { Shelf } from './plain';

/** One user's unsent work. It survives a restart and an expired session, and is erased at sign-out. */
export function userStorage(userId: string): Shelf {
  return plainShelf(`user:${userId}:`);
}

/** The same, in the keychain: for barcodes, transfer references and drafts that hold them. */
export function userSecrets(userId: string): Shelf {
  return secretShelf(`user:${userId}:`);
}
