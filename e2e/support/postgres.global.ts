import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres';

/** Gives a Vitest project's tests TEST_DATABASE_URL, on a PostgreSQL that lasts as long as the run. */
export default async function setUp(project: TestProject): Promise<() => Promise<void>> {
  const postgres = await startPostgres({ durable: false });
  project.config.env = { ...project.config.env, TEST_DATABASE_URL: postgres.url };
  return () => postgres.stop();
}
