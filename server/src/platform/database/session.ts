import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { type Db, DRIZZLE_OPTIONS } from './database';
import { isAfterFailure } from './failures';
import { statementName } from './prepared';

type Send = (query: string | pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult>;

/** Transactions on one connection, in as few round trips as their reads allow. */
export class Session {
  private readonly tx: Db;
  /** Each settles to its statement's failure, if it had one. */
  private unanswered: Promise<unknown>[] = [];

  constructor(private readonly client: pg.Client) {
    const db = dbOver((query, values) => this.send(query, values));
    const write: Db['write'] = async (text, values) => this.leave(db.run(text, values));
    this.tx = Object.assign(db, { write });
  }

  async transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    this.unanswered = [];
    this.leave(this.send('begin'));
    try {
      const result = await work(this.tx);
      const { command } = await this.send('commit');
      if (command !== 'COMMIT') throw new Error('A statement failed unnoticed, so the transaction was rolled back.');
      return result;
    } catch (error) {
      // It fails only on a lost connection, which the first error already tells of.
      await this.send('rollback').catch(() => undefined);
      throw (await Promise.all(this.unanswered)).find((failure) => failure && !isAfterFailure(failure)) ?? error;
    }
  }

  private leave(statement: Promise<unknown>): void {
    this.unanswered.push(
      statement.then(
        () => undefined,
        (failure: unknown) => failure,
      ),
    );
  }

  /** Statements sent in one tick leave in one packet. */
  private send(...[query, values]: Parameters<Send>): ReturnType<Send> {
    const { stream } = this.client.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return this.client.query(query, values);
  }
}

export function dbOver(send: Send): Db {
  const run = async (text: string, values: readonly unknown[] = []) =>
    (await send({ name: statementName(text), text }, [...values])).rows;
  const db = drizzle({ client: { query: send } as pg.Client, ...DRIZZLE_OPTIONS });
  return Object.assign(db, { run, write: run }) as unknown as Db;
}
