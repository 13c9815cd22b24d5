import { EventEmitter } from 'node:events';
import type { Topic } from '@ticket-inventory/core';
import type { Database } from './database/database';

const CHANNEL = 'account_changes';
const MERGE_MS = 100;

/** Tells every server process what changed in an account. A hint carries no data, and losing one loses nothing. */
export interface Hints {
  send(accountId: string, topics: readonly Topic[]): void;
  /** `gap` means that hints may have been missed while the database was away. */
  heard: EventEmitter<{ changed: [accountId: string, topics: Topic[]]; gap: [] }>;
  flush(): Promise<void>;
}

export async function openHints(database: Database, onError: (error: Error) => void): Promise<Hints> {
  const heard: Hints['heard'] = new EventEmitter();
  const waiting = new Map<string, Set<Topic>>();
  let timer: NodeJS.Timeout | undefined;

  // NOTIFY serialises commits, so hints are merged and sent apart from the transactions that caused them.
  const flush = async (): Promise<void> => {
    clearTimeout(timer);
    timer = undefined;
    const payloads = [...waiting].map(([accountId, topics]) => [accountId, ...topics].join(' '));
    waiting.clear();
    if (payloads.length === 0) return;
    await database.db
      .run('select pg_notify($1, payload) from unnest($2::text[]) payload', [CHANNEL, payloads])
      .catch(onError);
  };

  await database.listen(
    CHANNEL,
    (payload) => {
      const [accountId = '', ...topics] = payload.split(' ');
      heard.emit('changed', accountId, topics as Topic[]);
    },
    () => heard.emit('gap'),
  );
  return {
    heard,
    flush,
    send(accountId, topics) {
      waiting.set(accountId, new Set([...(waiting.get(accountId) ?? []), ...topics]));
      timer ??= setTimeout(flush, MERGE_MS);
    },
  };
}
