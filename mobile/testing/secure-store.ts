/** What the stand-in keychain holds. Like a phone's, it refuses long values. */
export const keychainEntries = new Map<string, string>();

export async function getItemAsync(key: string): Promise<string | null> {
  return keychainEntries.get(key) ?? null;
}

export async function setItemAsync(key: string, value: string): Promise<void> {
  if (Buffer.byteLength(value) > 2048) throw new Error('The value is too long for the keychain.');
  keychainEntries.set(key, value);
}

export async function deleteItemAsync(key: string): Promise<void> {
  keychainEntries.delete(key);
}
