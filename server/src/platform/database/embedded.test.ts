import fs from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { PGlite } from '@electric-sql/pglite';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { openEmbedded, type EmbeddedDatabase } from './embedded';
import { runUpkeep } from './embedded-upkeep';

const one = async <T>(pglite: PGlite, query: string) => (await pglite.query<{ value: T }>(query)).rows[0]?.value;

describe('the embedded database on disk', () => {
  let scratch: string;
  let folder: string;
  let database: EmbeddedDatabase;

  beforeAll(async () => {
    scratch = await mkdtemp(join(tmpdir(), 'embedded-'));
    folder = join(scratch, 'database');
    // What a kill during the first start leaves behind: half a folder, and its lock.
    await mkdir(`${folder}.new`);
    await writeFile(join(`${folder}.new`, 'PG_VERSION'), '19');
    await mkdir(`${folder}.lock`);
    database = await openEmbedded(folder);
  });

  afterAll(async () => {
    await database.close();
    await rm(scratch, { recursive: true });
  });

  it('starts after a crash during its first start, with trigram search', async () => {
    await database.pglite.exec('CREATE EXTENSION pg_trgm');
    expect(await one(database.pglite, `SELECT similarity('arena', 'arena') AS value`)).toBe(1);
  });

  it('syncs each commit to the disk, and nothing before it', async () => {
    await database.pglite.exec('CREATE TABLE synced (id int); INSERT INTO synced VALUES (0)');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    for (const id of [1, 2, 3]) {
      fsync.mockClear();
      await database.pglite.transaction(async (transaction) => {
        await transaction.query('INSERT INTO synced VALUES ($1)', [id]);
        expect(fsync).not.toHaveBeenCalled();
      });
      expect(fsync).toHaveBeenCalled();
    }
    fsync.mockRestore();
  });

  it('keeps a churning table from growing', async () => {
    const { pglite } = database;
    await pglite.exec('CREATE TABLE queue (id serial PRIMARY KEY, body text)');
    for (let round = 0; round < 5; round++) {
      await pglite.exec(`INSERT INTO queue (body) SELECT repeat('x', 500) FROM generate_series(1, 2000)`);
      await pglite.exec('DELETE FROM queue');
      await runUpkeep(pglite);
    }
    const oneRoundBytes = 2000 * 500;
    expect(await one(pglite, `SELECT pg_relation_size('queue')::int AS value`)).toBeLessThan(oneRoundBytes);
  });

  it('refuses a second opener while the first lives', async () => {
    await expect(openEmbedded(folder)).rejects.toThrow('Another process is using the database');
  });

  it('keeps its rows when closed and opened again', async () => {
    await database.pglite.exec(`CREATE TABLE kept AS SELECT 'still here' AS value`);
    await database.close();
    database = await openEmbedded(folder);
    expect(await one(database.pglite, 'SELECT value FROM kept')).toBe('still here');
  });
});
