import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON values by name. */
export interface Shelf {
  get: <Value>(name: string) => Promise<Value | null>;
  set: (name: string, value: unknown) => Promise<void>;
  remove: (name: string) => Promise<void>;
  names: () => Promise<string[]>;
}

export function plainShelf(prefix: string): Shelf {
  return {
    get: async (name) => JSON.parse((await AsyncStorage.getItem(prefix + name)) ?? 'null') as never,
    set: (name, value) => AsyncStorage.setItem(prefix + name, JSON.stringify(value)),
    remove: (name) => AsyncStorage.removeItem(prefix + name),
    names: async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
  };
}

export async function emptyShelf(shelf: Shelf): Promise<void> {
  await Promise.all((await shelf.names()).map(shelf.remove));
}

/** Settings of this phone, which outlive a sign-out. */
export const deviceStorage = plainShelf('device:');
