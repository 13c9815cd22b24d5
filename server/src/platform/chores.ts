import { setTimeout } from 'node:timers/promises';
import type { Context } from './context';
import type { Chore, Stop } from './feature';

/** Runs each chore at the start, which catches up after a restart, and then at its interval. */
export function repeatChores(context: Context, chores: readonly Chore[]): Stop {
  const stopping = new AbortController();
  const loops = chores.map(async ({ name, everyMs, run }) => {
    while (!stopping.signal.aborted) {
      await run(context).catch((err: unknown) => context.log.warn({ err }, `Could not finish "${name}"`));
      await setTimeout(everyMs, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
