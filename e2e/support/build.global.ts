import type { TestProject } from 'vitest/node';
import { buildForRun } from './build';
import { ensureChromium } from './chromium';

/** Builds what a Vitest project's tests start. Only the browser tests need the app and Chromium. */
export default async function setUp(project: TestProject): Promise<() => Promise<void>> {
  const web = project.name === 'e2e';
  if (web) ensureChromium();
  const { folder, remove } = await buildForRun({ web });
  project.config.env = { ...project.config.env, TEST_BUILD: folder };
  return remove;
}
