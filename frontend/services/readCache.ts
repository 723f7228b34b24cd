import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'reads';

/** Where the last answers are kept for reading offline. There is one copy, for whoever is signed in. */
export const readCache = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  write: (text: string): Promise<void> => AsyncStorage.setItem(KEY, text),
  erase: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
