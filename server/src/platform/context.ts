import type { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import type { Db } from './database/database';
import type { Hints } from './hints';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

export type Clock = () => Date;

/** What every feature works with. */
export interface Context {
  settings: Settings;
  now: Clock;
  log: FastifyBaseLogger;
  secrets: Secrets;
  /** For reads outside a transaction. Inside one use `unit.tx`: on the embedded database this would wait forever. */
  db: Db;
  /** Runs `work` in one transaction, again if it loses a deadlock. It must make no network call. */
  transact<Result>(work: (unit: Unit) => Promise<Result>): Promise<Result>;
  jobs: PgBoss;
  hints: Hints;
  /** Tells this process's workers that an account has something to send, so that they need not wait for a sweep. */
  wakeups: EventEmitter<{ sync: [accountId: string] }>;
}

/** One transaction. */
export interface Unit {
  tx: Db;
  now: Date;
  secrets: Secrets;
  context: Omit<Context, 'db' | 'transact'>;
  afterCommit(effect: () => void): void;
}
