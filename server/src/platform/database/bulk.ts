import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';
import { anyId } from './prepared';

// One statement writes any number of rows, sent as a single JSON value, so its text and its plan never change.

type RowOf<Table extends PgTable> = Table['$inferSelect'];
type Writer<Row> = (db: Db, rows: readonly Row[]) => Promise<void>;

export function bulkInsert<Table extends PgTable, Key extends keyof RowOf<Table> & string>(
  table: Table,
  keys: readonly Key[],
  onConflict = '',
): Writer<Pick<RowOf<Table>, Key>> {
  const { name, columns, source, encode } = describe(table, keys);
  const text = `insert into ${name} (${columns.join()}) select ${columns.join()} from ${source} ${onConflict}`;
  return async (db, rows) => {
    if (rows.length > 0) await db.write(text, [encode(rows)]);
  };
}

/** Updates by `id`, which must be a UUID. Where others may write the same rows, lock them in order first. */
export function bulkUpdate<Table extends PgTable, Key extends keyof RowOf<Table> & string>(
  table: Table,
  keys: readonly Key[],
): Writer<Pick<RowOf<Table>, Key> & { id: string }> {
  const { name, columns, source, encode } = describe(table, ['id', ...keys]);
  const assignments = columns.slice(1).map((column) => `${column} = given.${column}`);
  const text = `update ${name} set ${assignments.join()} from ${source} given
    where ${name}.id = given.id and ${name}.id = ${anyId('$2')}`;
  return async (db, rows) => {
    if (rows.length > 0) await db.write(text, [encode(rows), rows.map(({ id }) => id)]);
  };
}

function describe(table: PgTable, keys: readonly string[]) {
  const name = `"${getTableName(table)}"`;
  const definitions = getTableColumns(table);
  const fields = keys.map((key) => {
    const definition = definitions[key];
    return { key, column: toSnakeCase(key), custom: definition?.dataType === 'custom' ? definition : undefined };
  });
  // Copies of one object share a shape, which keeps them quick to fill and to serialise.
  const empty = Object.fromEntries(fields.map(({ column }) => [column, undefined]));
  const encodeRow = (row: Record<string, unknown>): Record<string, unknown> => {
    const encoded: Record<string, unknown> = { ...empty };
    for (const { key, column, custom } of fields) {
      const value = row[key];
      if (value !== null && value !== undefined) encoded[column] = custom ? custom.mapToDriverValue(value) : value;
    }
    return encoded;
  };
  return {
    name,
    columns: fields.map(({ column }) => `"${column}"`),
    source: `jsonb_populate_recordset(null::${name}, $1::text::jsonb)`,
    encode: (rows: readonly Record<string, unknown>[]): string => JSON.stringify(rows.map(encodeRow)),
  };
}
