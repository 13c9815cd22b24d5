import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import lockfile from 'proper-lockfile';
import { exportApp } from './expo';
import { CACHE, ROOT } from './paths';

const KEPT = join(CACHE, 'web');
const STAMP = join(CACHE, 'web.sha256');
const NOT_BUNDLED = /^(\..*|node_modules|dist|ios|android|__tests__|.*\.test\.tsx?|.*-env\.d\.ts)$/;

/**
 * Copies the app's web build into `folder`, first rebuilding it if a source has changed. KEEP_WEB_BUILD=1 takes the
 * last build as it is. Runs side by side wait for one another, and none sees half a build.
 */
export async function bundleWeb(folder: string): Promise<void> {
  await mkdir(CACHE, { recursive: true });
  const retries = { retries: 1800, factor: 1, minTimeout: 500 };
  const unlock = await lockfile.lock(KEPT, { realpath: false, stale: 60_000, retries });
  try {
    if (!(process.env.KEEP_WEB_BUILD && existsSync(KEPT))) await rebuildIfStale();
    await cp(KEPT, join(folder, 'web'), { recursive: true });
  } finally {
    await unlock();
  }
}

async function rebuildIfStale(): Promise<void> {
  const fingerprint = await fingerprintSources();
  if (existsSync(KEPT) && existsSync(STAMP) && (await readFile(STAMP, 'utf8')) === fingerprint) return;
  console.error('Building the web app…');
  await exportApp('web', `${KEPT}.new`);
  for (const path of [STAMP, KEPT]) await rm(path, { recursive: true, force: true });
  await rename(`${KEPT}.new`, KEPT);
  await writeFile(STAMP, fingerprint);
}

async function fingerprintSources(): Promise<string> {
  const hash = createHash('sha256');
  hash.update(JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))));
  const sources = [...(await sourcesIn(join(ROOT, 'mobile'))), ...(await sourcesIn(join(ROOT, 'core')))];
  for (const file of [join(ROOT, 'package-lock.json'), ...sources.sort()]) {
    hash.update(relative(ROOT, file)).update(await readFile(file));
  }
  return hash.digest('hex');
}

async function sourcesIn(folder: string): Promise<string[]> {
  const entries = (await readdir(folder, { withFileTypes: true })).filter(({ name }) => !NOT_BUNDLED.test(name));
  const found = entries.map((entry) =>
    entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : [join(folder, entry.name)],
  );
  return (await Promise.all(found)).flat();
}
