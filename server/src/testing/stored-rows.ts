import type { TestServer } from './test-server';

/** Every row of every table as text, the job queue's included, by table. Empty tables are left out. */
export async function storedRows({ context: { db } }: TestServer): Promise<Record<string, string[]>> {
  const tables = await db.run<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')`,
  );
  const stored: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await db.run<{ text: string }>(`select stored::text as text from ${name} stored`);
    if (rows.length > 0) stored[name] = rows.map(({ text }) => text);
  }
  return stored;
}
