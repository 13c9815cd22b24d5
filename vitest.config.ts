import { defineConfig } from 'vitest/config';
import { findPostgres } from './e2e/support/postgres.ts';

const CONTRACT_TESTS = '**/*.contract.test.ts';
const server = { include: ['server/src/**/*.test.ts'], exclude: [CONTRACT_TESTS] };

// Without PostgreSQL, a name pattern that nothing matches has its tests reported as skipped.
const onPostgres = findPostgres()
  ? { globalSetup: 'e2e/support/postgres.global.ts' }
  : { testNamePattern: /^needs PostgreSQL$/ };

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      { name: 'core', include: ['core/src/**/*.test.ts'] },
      { name: 'embedded', ...server },
      {
        name: 'postgres',
        ...server,
        ...onPostgres,
        exclude: [CONTRACT_TESTS, '**/embedded*.test.ts', '**/settings.test.ts'],
      },
      { name: 'contract', include: [`server/src/${CONTRACT_TESTS}`] },
      { name: 'e2e', include: ['e2e/**/*.test.ts'] },
    ].map((test) => ({ extends: true, test })),
  },
});
