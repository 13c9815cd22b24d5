import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from './paths';

const MOBILE = join(ROOT, 'mobile');

/** Runs Expo's command line on the app, with its telemetry off. */
export function spawnExpo(args: string[], env: NodeJS.ProcessEnv, stdio: StdioOptions): ChildProcess {
  const cli = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd: MOBILE,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });
}

/** Bundles the app into `folder`. It needs no network and no native SDK. */
export async function exportApp(platform: 'web' | 'ios' | 'android', folder: string): Promise<void> {
  // Hermes's bytecode compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const env = { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  const expo = spawnExpo(['export', '--platform', platform, '--output-dir', folder, ...bytecode], env, 'pipe');
  const output: Buffer[] = [];
  for (const stream of [expo.stdout, expo.stderr]) stream?.on('data', (chunk: Buffer) => output.push(chunk));
  const [code] = await once(expo, 'close');
  if (code !== 0) throw new Error(`The app's ${platform} bundle could not be built.\n${Buffer.concat(output)}`);
}
