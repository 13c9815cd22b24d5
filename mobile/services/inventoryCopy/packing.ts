/** Rows as places in a table of their distinct values. Listings repeat most of theirs, so they shrink severalfold. */
export interface PackedRows {
  fields: string[];
  values: unknown[];
  rows: number[][];
}

export function pack<Row extends object>(rows: readonly Row[]): PackedRows {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const values: unknown[] = [];
  const places = new Map<string, number>();
  const placeOf = (value: unknown): number => {
    const text = JSON.stringify(value);
    const place = places.get(text) ?? values.push(value) - 1;
    places.set(text, place);
    return place;
  };
  return { fields, values, rows: rows.map((row) => fields.map((field) => placeOf(row[field]))) };
}

export function unpack<Row>({ fields, values, rows }: PackedRows): Row[] {
  return rows.map((row) => Object.fromEntries(row.map((place, column) => [fields[column], values[place]])) as Row);
}
