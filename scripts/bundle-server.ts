import { cp, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { commandIn, ROOT } from './paths';

const SOURCE = join(ROOT, 'server', 'src');

/** Writes the server and `core` as one file, beside the files that it finds through `import.meta.url`. */
export async function bundleServer(folder: string): Promise<void> {
  await build({
    entryPoints: [join(SOURCE, 'main.ts')],
    outfile: commandIn(folder),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
  const workers = (await readdir(SOURCE, { recursive: true })).filter((file) => file.endsWith('.worker.js'));
  for (const path of [...workers, 'platform/database/migrations']) {
    await cp(join(SOURCE, path), join(folder, 'server', basename(path)), { recursive: true });
  }
}
