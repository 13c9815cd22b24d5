import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const DIST = join(ROOT, 'dist');
export const CACHE = join(ROOT, '.cache');

/** The built `ticket-inventory` command, in a copy of `dist`. */
export function commandIn(build: string): string {
  return join(build, 'server', 'main.js');
}
