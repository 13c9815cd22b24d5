import { defineConfig } from 'vitest/config';
import { findPostgres } from './e2e/support/postgres.ts';

const CONTRACT_TESTS = 'server/src/**/*.contract.test.ts';
const NEEDS_NO_POSTGRES = ['**/embedded*.test.ts', '**/settings.test.ts'];
const BUILD = 'e2e/support/build.global.ts';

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
      { name: 'embedded', include: ['server/src/**/*.test.ts'], exclude: [CONTRACT_TESTS] },
      {
        name: 'postgres',
        include: ['server/src/**/*.test.ts'],
        exclude: [CONTRACT_TESTS, ...NEEDS_NO_POSTGRES],
        ...onPostgres,
      },
      { name: 'contract', include: [CONTRACT_TESTS] },
      { name: 'faults', include: ['bench/**/*.test.ts'], globalSetup: BUILD, testTimeout: 900_000 },
      { name: 'e2e', include: ['e2e/**/*.test.ts'], exclude: ['e2e/package.test.ts'], globalSetup: BUILD },
      { name: 'package', include: ['e2e/package.test.ts'], testTimeout: 1_200_000 },
    ].map((test) => ({ extends: true, test })),
  },
});
