import { createStore, type Store } from '@/utils/store';
import { userSecrets, userStorage } from '../storage';
import { EMPTY_QUEUE } from './transitions';
import type { QueueState } from './types';

const QUEUE_NAME = 'edits';
const codeName = (key: string): string => `edit-code:${key}`;

export interface QueueStorage {
  /** Follows what is stored, so that nothing shows as queued that a restart would lose. */
  state: Store<QueueState>;
  update: (change: (state: QueueState) => QueueState) => Promise<QueueState>;
  /** A barcode is a secret, so it waits in the keychain under its edit's key. */
  keepCode: (key: string, code: string) => Promise<void>;
  readCode: (key: string) => Promise<string | null>;
}

export function openQueueStorage(userId: string): QueueStorage {
  const shelf = userStorage(userId);
  const secrets = userSecrets(userId);
  const state = createStore(EMPTY_QUEUE);
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function apply(change: (state: QueueState) => QueueState): Promise<QueueState> {
    // Read afresh each time, since two browser tabs share one queue.
    const before = (await shelf.get<QueueState>(QUEUE_NAME)) ?? EMPTY_QUEUE;
    const after = change(before);
    if (after !== before) await shelf.set(QUEUE_NAME, after);
    if (JSON.stringify(after) !== JSON.stringify(state.get())) state.set(after);

    const kept = new Set(after.edits.map((edit) => edit.key));
    const spent = before.edits.filter((edit) => edit.change.kind === 'barcode' && !kept.has(edit.key));
    await Promise.all(spent.map((edit) => secrets.remove(codeName(edit.key))));
    return after;
  }

  return {
    state,
    update: (change) => {
      const updated = lastUpdate.then(() => apply(change));
      lastUpdate = updated.catch(() => {});
      return updated;
    },
    keepCode: (key, code) => secrets.set(codeName(key), code),
    readCode: (key) => secrets.get<string>(codeName(key)),
  };
}
