import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { type Database, SESSION_SETTINGS } from './database';
import { migrationsFolder } from './migrations-folder';
import { listenForever } from './postgres-listener';
import { dbOver, Session } from './session';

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
  const sessions = new WeakMap<pg.PoolClient, Session>();
  const stopListening: (() => Promise<void>)[] = [];

  return {
    db: dbOver((query, values) => pool.query(query, values)),
    jobOptions: { connectionString, max: 4 },
    async transaction(work) {
      const client = await pool.connect();
      const session = sessions.get(client) ?? new Session(client);
      sessions.set(client, session);
      // One that is still in its transaction is broken, and is dropped.
      return session.transaction(work).finally(() => client.release(client.getTransactionStatus() !== 'I'));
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
