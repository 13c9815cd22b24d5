import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/** Repeats `read` until `holds` says yes, for what the server's workers do after a call has answered. */
export async function eventually<Value>(read: () => Promise<Value>, holds: (value: Value) => boolean): Promise<Value> {
  const giveUpAt = performance.now() + PATIENCE_MS;
  for (;;) {
    const value = await read();
    if (holds(value)) return value;
    if (performance.now() > giveUpAt) throw new Error(`${String(holds)} never held. Last: ${JSON.stringify(value)}`);
    await setTimeout(25);
  }
}
