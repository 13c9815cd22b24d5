import type { Db as JobsDb } from 'pg-boss';
import type { Unit } from './context';

/** Give this to pg-boss as `db`, and the job is queued in the same transaction as the change that caused it. */
export function jobsIn({ tx }: Unit): JobsDb {
  return { executeSql: async (text, values) => ({ rows: await tx.run(text, values) }) };
}
