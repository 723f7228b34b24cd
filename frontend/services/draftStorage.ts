import AsyncStorage from '@react-native-async-storage/async-storage';

/** Where one account's unsent website edits wait. They outlast a sign-out, and no other account is shown them. */
export interface DraftShelf {
  ids: () => Promise<string[]>;
  read: <Draft>(id: string) => Promise<Draft | null>;
  write: (id: string, draft: object | null) => Promise<void>;
}

export function draftShelf(userId: string, kind: string): DraftShelf {
  const prefix = `draft/${userId}/${kind}/`;
  return {
    ids: async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
    read: async (id) => JSON.parse((await AsyncStorage.getItem(prefix + id)) ?? 'null'),
    write: (id, draft) =>
      draft ? AsyncStorage.setItem(prefix + id, JSON.stringify(draft)) : AsyncStorage.removeItem(prefix + id),
  };
}
