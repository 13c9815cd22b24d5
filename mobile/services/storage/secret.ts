import { randomUUID } from 'expo-crypto';
import { keychain } from './keychain';
import { plainShelf, type Shelf } from './plain';

// A keychain entry should stay under 2,048 bytes, and a character takes up to four.
const PIECE = /[^]{1,500}/gu;

let lastTask: Promise<unknown> = Promise.resolve();

/** One operation at a time, so that a read never meets pieces that a write is removing. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task, task);
  lastTask = result;
  return result;
}

/**
 * A shelf in the keychain. The keychain can neither list its keys nor hold long values, so a value is cut into pieces
 * under random keys, and plain storage lists those keys. A new value replaces the old only once it is whole.
 */
export function secretShelf(prefix: string): Shelf {
  const index = plainShelf(`secret:${prefix}`);
  const keysOf = async (name: string): Promise<string[]> => (await index.get<string[]>(name)) ?? [];

  async function read(name: string): Promise<never> {
    const pieces = await Promise.all((await keysOf(name)).map(keychain.get));
    return (pieces.length === 0 || pieces.includes(null) ? null : JSON.parse(pieces.join(''))) as never;
  }

  async function write(name: string, value: unknown): Promise<void> {
    const replaced = await keysOf(name);
    const pieces = (JSON.stringify(value).match(PIECE) ?? []).map((text) => ({ key: randomUUID(), text }));
    await Promise.all(pieces.map(({ key, text }) => keychain.set(key, text)));
    await index.set(
      name,
      pieces.map(({ key }) => key),
    );
    await Promise.all(replaced.map(keychain.remove));
  }

  async function erase(name: string): Promise<void> {
    await Promise.all((await keysOf(name)).map(keychain.remove));
    await index.remove(name);
  }

  return {
    get: (name) => inTurn(() => read(name)),
    set: (name, value) => inTurn(() => write(name, value)),
    remove: (name) => inTurn(() => erase(name)),
    names: () => inTurn(index.names),
  };
}
