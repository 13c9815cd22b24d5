import { getTableColumns, type InferColumnsDataTypes, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

type Selection = Record<string, PgColumn>;

/** Selects many columns as one JSON value, since the drivers and Drizzle spend their time by the column. */
export function packed<Columns extends Selection>(columns: Columns): SQL<InferColumnsDataTypes<Columns>> {
  return asJson(columns).mapWith(unpacker(columns));
}

export function packedRow<Table extends PgTable>(table: Table): SQL<Table['$inferSelect']> {
  return packed(getTableColumns(table)) as SQL<Table['$inferSelect']>;
}

/** All the rows of a subquery as one value. `source` is its text from `from` onward. */
export function packedList<Columns extends Selection>(
  columns: Columns,
  source: SQL,
): SQL<InferColumnsDataTypes<Columns>[]> {
  const unpack = unpacker(columns);
  return sql`to_json(array(select ${asJson(columns)} ${source}))`.mapWith((rows: unknown[][]) => rows.map(unpack));
}

function asJson(columns: Selection): SQL {
  // As a JSON number, an amount would pass through a float.
  const values = Object.values(columns).map((column) =>
    column.getSQLType().startsWith('numeric') ? sql`${column}::text` : column,
  );
  return sql`json_build_array(${sql.join(values, sql`, `)})`;
}

function unpacker<Columns extends Selection>(columns: Columns): (stored: unknown[]) => InferColumnsDataTypes<Columns> {
  const fields = Object.entries(columns);
  const empty = Object.fromEntries(fields.map(([key]) => [key, null]));
  return (stored) => {
    const row: Record<string, unknown> = { ...empty };
    fields.forEach(([key, column], index) => {
      if (stored[index] !== null) row[key] = column.mapFromDriverValue(stored[index]);
    });
    return row as InferColumnsDataTypes<Columns>;
  };
}
