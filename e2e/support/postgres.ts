import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './free-port.ts';

export interface ThrowawayPostgres {
  /** A superuser's address. */
  url: string;
  /** Stops it without a checkpoint, as a crash would, and starts it again. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

/** The folder of PostgreSQL's programs, from POSTGRES_BIN, the PATH or Debian's place for them. */
export function findPostgres(): string | undefined {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).map((version) => join(debian, version, 'bin')) : [];
  const folders = [process.env.POSTGRES_BIN, ...(process.env.PATH ?? '').split(delimiter), ...versions.reverse()];
  const found = folders.find((folder) => folder && existsSync(join(folder, 'initdb')));
  // A folder on the PATH may hold links to only some of the programs.
  return found && dirname(realpathSync(join(found, 'initdb')));
}

/** Starts a PostgreSQL of its own on a free loopback port. `durable: false` turns fsync off, for speed. */
export async function startPostgres({ durable }: { durable: boolean }): Promise<ThrowawayPostgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL was not found. Install it, or set POSTGRES_BIN to its bin folder.');
  const folder = await mkdtemp(join(tmpdir(), 'ticket-inventory-postgres-'));
  const user = process.getuid?.() === 0 ? unprivilegedUser() : undefined; // PostgreSQL refuses to run as root.
  if (user) await chown(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { ...user, cwd: folder });

  const [port, password] = [await freePort(), randomUUID()];
  await writeFile(join(folder, 'password'), password);
  await run('initdb', '--username=postgres', '--pwfile=password', '--auth=md5', '--no-locale', '-EUTF8', '--no-sync');
  const options = `-p ${port} -h 127.0.0.1 -k '' -c max_connections=300 -c fsync=${durable}`;
  await run('pg_ctl', 'start', '--log=log', '-o', options);
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    restart: async () => void (await run('pg_ctl', 'restart', '--mode=immediate', '--log=log')),
    async stop() {
      await run('pg_ctl', 'stop', '--mode=immediate');
      await rm(folder, { recursive: true });
    },
  };
}

/** Makes an empty database beside the one that `url` names, and returns its address. */
export async function createDatabase(url: string): Promise<string> {
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`CREATE DATABASE ${name}`).finally(() => client.end());
  return new URL(name, url).href;
}

/** Runs one of PostgreSQL's client programs, and gives what it printed. */
export function runPostgresTool(name: string, ...args: string[]): string {
  return execFileSync(join(findPostgres() ?? '', name), args, { encoding: 'utf8' });
}

function unprivilegedUser(): { uid: number; gid: number } {
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}
