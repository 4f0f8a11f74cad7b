import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * The part of the phone's storage whose keys start with `prefix`. Past `maxCharacters` it drops
 * what was written longest ago. `writtenAt` tells that of a value from an earlier run.
 */
export function cappedStorage(
  prefix: string,
  maxCharacters: number,
  writtenAt: (value: string) => number,
) {
  /** Oldest first. */
  const sizes = new Map<string, number>();

  async function removeItem(key: string) {
    if (sizes.delete(key)) await AsyncStorage.removeItem(key);
  }

  return {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem,

    async setItem(key: string, value: string) {
      if (value.length > maxCharacters) return removeItem(key);
      sizes.delete(key);
      sizes.set(key, value.length);
      let excess = [...sizes.values()].reduce((sum, size) => sum + size, -maxCharacters);
      const removals = [];
      for (const [oldest, size] of sizes) {
        if (excess <= 0) break;
        excess -= size;
        removals.push(removeItem(oldest));
      }
      await Promise.all([...removals, AsyncStorage.setItem(key, value)]);
    },

    async entries() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries = (await AsyncStorage.multiGet(keys))
        .map(([key, value]): [string, string] => [key, value ?? ''])
        .sort(([, a], [, b]) => writtenAt(a) - writtenAt(b));
      for (const [key, value] of entries) sizes.set(key, value.length);
      return entries;
    },
  };
}
