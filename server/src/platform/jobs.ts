import type { Db as JobsDb, JobInsert } from 'pg-boss';
import type { Unit } from './context';

/** Give this to pg-boss as `db`, and it works inside the unit's transaction. */
export function jobsIn({ tx }: Unit): JobsDb {
  return { executeSql: async (text, values) => ({ rows: await tx.run(text, values) }) };
}

/** Queues jobs in the same transaction as the change that caused them. Nobody reads their ids, so it need not wait. */
export async function queueJobs({ tx, context }: Unit, queue: string, jobs: JobInsert[]): Promise<void> {
  const db: JobsDb = { executeSql: (text, values) => tx.write(text, values).then(() => ({ rows: [] })) };
  if (jobs.length > 0) await context.jobs.insert(queue, jobs, { db });
}
