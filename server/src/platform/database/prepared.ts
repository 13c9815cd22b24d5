import type { Db } from './database';

interface Executable<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

const names = new Map<string, string>();

/** A prepared statement's name, the same for the same text. */
export function statementName(text: string): string {
  const name = names.get(text) ?? `s${names.size}`;
  names.set(text, name);
  return name;
}

/**
 * SQL for "one of these ids", given the parameter that holds them. With a bare `any($1)` PostgreSQL would see how few
 * they are, and plan the statement afresh for every call.
 */
export function anyId(parameter: `$${number}`): string {
  return `any(array(select unnest(${parameter}::uuid[])))`;
}

/**
 * For queries on a hot path: Drizzle builds the SQL and PostgreSQL plans it once for each connection, not each call.
 * The query takes its values through `sql.placeholder`.
 */
export function prepared<Result>(
  build: (db: Db) => { prepare(name: string): Executable<Result>; toSQL(): { sql: string } },
): (db: Db, values: Record<string, unknown>) => Promise<Result> {
  const perDb = new WeakMap<Db, Executable<Result>>();
  return (db, values) => {
    let executable = perDb.get(db);
    if (!executable) {
      const query = build(db);
      executable = query.prepare(statementName(query.toSQL().sql));
      perDb.set(db, executable);
    }
    return executable.execute(values);
  };
}
