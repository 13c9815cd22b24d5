import { getTableColumns, type InferColumnsDataTypes, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** Selects many columns as one JSON value, since the drivers and Drizzle spend their time by the column. */
export function packed<Columns extends Record<string, PgColumn>>(
  columns: Columns,
): SQL<InferColumnsDataTypes<Columns>> {
  const fields = Object.entries(columns);
  // As a JSON number, an amount would pass through a float.
  const values = fields.map(([, column]) =>
    column.getSQLType().startsWith('numeric') ? sql`${column}::text` : column,
  );
  const empty = Object.fromEntries(fields.map(([key]) => [key, null]));
  return sql`json_build_array(${sql.join(values, sql`, `)})`.mapWith((stored: unknown[]) => {
    const row: Record<string, unknown> = { ...empty };
    fields.forEach(([key, column], index) => {
      if (stored[index] !== null) row[key] = column.mapFromDriverValue(stored[index]);
    });
    return row as InferColumnsDataTypes<Columns>;
  });
}

export function packedRow<Table extends PgTable>(table: Table): SQL<Table['$inferSelect']> {
  return packed(getTableColumns(table)) as SQL<Table['$inferSelect']>;
}
