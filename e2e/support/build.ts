import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleServer } from '../../scripts/bundle-server';
import { bundleWeb } from '../../scripts/bundle-web';
import { CACHE } from '../../scripts/paths';

/** Makes a build that only this run uses, so that an edit or another run cannot change it midway. */
export async function buildForRun({ web }: { web: boolean }): Promise<{ folder: string; remove(): Promise<void> }> {
  await mkdir(CACHE, { recursive: true });
  const folder = await mkdtemp(join(CACHE, 'run-'));
  await bundleServer(folder);
  if (web) await bundleWeb(folder);
  return { folder, remove: () => rm(folder, { recursive: true }) };
}
