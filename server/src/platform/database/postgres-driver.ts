import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { type Database, type Db, DRIZZLE_OPTIONS, SESSION_SETTINGS } from './database';
import { migrationsFolder } from './migrations-folder';
import { listenForever } from './postgres-listener';
import { statementName } from './prepared';

const POOL_SIZE = 20;
const MIGRATION_LOCK = 7_100_001;

export async function connectPostgres(connectionString: string, onError: (error: Error) => void): Promise<Database> {
  await migrateOnce(connectionString);
  // Pipelining sends statements that do not depend on each other without waiting for each answer.
  const pool = new pg.Pool({ connectionString, max: POOL_SIZE, pipeline: true, connectionTimeoutMillis: 10_000 });
  pool.on('error', onError);
  pool.on('connect', (client) => {
    client.on('error', onError);
    client.query(SESSION_SETTINGS).catch(onError);
  });
  const perClient = new WeakMap<pg.PoolClient, Db>();
  const stopListening: (() => Promise<void>)[] = [];

  return {
    db: dbOver(pool),
    jobOptions: { connectionString, max: 4 },
    async transaction(work) {
      const client = await pool.connect();
      const tx = perClient.get(client) ?? dbOver(client);
      perClient.set(client, tx);
      try {
        const [, result] = await Promise.all([client.query('begin'), work(tx)]);
        const { command } = await client.query('commit');
        if (command !== 'COMMIT') throw new Error('A statement failed unnoticed, so the transaction was rolled back.');
        client.release();
        return result;
      } catch (error) {
        await client.query('rollback').then(
          () => client.release(),
          (broken: Error) => client.release(broken),
        );
        throw error;
      }
    },
    async listen(channel, onMessage, onGap) {
      stopListening.push(await listenForever({ connectionString, channel, onMessage, onGap }));
    },
    async close() {
      await Promise.all(stopListening.map((stop) => stop()));
      await pool.end();
    },
  };
}

function dbOver(client: pg.Pool | pg.PoolClient): Db {
  const run = async (text: string, values: readonly unknown[] = []) =>
    (await client.query({ name: statementName(text), text, values: [...values] })).rows;
  return Object.assign(drizzle(client, DRIZZLE_OPTIONS), { run }) as unknown as Db;
}

/** Processes that start together take turns, and the lock ends with the connection. */
async function migrateOnce(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
