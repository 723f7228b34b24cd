import AsyncStorage from '@react-native-async-storage/async-storage';

// Compare-then-write is one step here because the app and its background task share one JavaScript runtime,
// and so one engine, which never has two writes to a key under way.
export const sheetStorage = {
  keys: (): Promise<readonly string[]> => AsyncStorage.getAllKeys(),
  read: (key: string): Promise<string | null> => AsyncStorage.getItem(key),

  async replace(key: string, expected: string | null, next: string): Promise<boolean> {
    if ((await AsyncStorage.getItem(key)) !== expected) return false;
    await AsyncStorage.setItem(key, next);
    return true;
  },

  async remove(key: string, expected?: string): Promise<void> {
    if (expected === undefined || (await AsyncStorage.getItem(key)) === expected) await AsyncStorage.removeItem(key);
  },

  /** A phone has no other tabs. */
  watch: (_listener: (key: string) => void): void => undefined,
};
