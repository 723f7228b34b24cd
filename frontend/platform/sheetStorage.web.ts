import { createStore, get, keys, promisifyRequest } from 'idb-keyval';

const STORE = 'sheets';
const database = createStore('equestrian-judging', STORE);
const otherTabs = new BroadcastChannel('equestrian-judging');

/** Reads a key and changes it in one transaction, which no other tab can come between. */
function changeIf(
  key: string,
  holds: (text: string | null) => boolean,
  change: (store: IDBObjectStore) => void,
): Promise<boolean> {
  return database('readonly', async ({ transaction: { db } }) => {
    // By default a browser reports a write before it is on disk, and a flat battery could then take it back.
    const transaction = db.transaction(STORE, 'readwrite', { durability: 'strict' });
    const store = transaction.objectStore(STORE);
    const found = store.get(key);
    let changed = false;
    found.onsuccess = () => {
      changed = holds(found.result ?? null);
      if (changed) change(store);
      // Otherwise the write waits for another turn of a page that is busy drawing.
      transaction.commit();
    };
    await promisifyRequest(transaction);
    return changed;
  });
}

export const sheetStorage = {
  keys: (): Promise<readonly string[]> => keys<string>(database),
  read: async (key: string): Promise<string | null> => (await get<string>(key, database)) ?? null,

  async replace(key: string, expected: string | null, next: string): Promise<boolean> {
    const written = await changeIf(
      key,
      (text) => text === expected,
      (store) => store.put(next, key),
    );
    if (written) otherTabs.postMessage(key);
    return written;
  },

  async remove(key: string, expected?: string): Promise<void> {
    await changeIf(
      key,
      (text) => expected === undefined || text === expected,
      (store) => store.delete(key),
    );
  },

  watch(listener: (key: string) => void): void {
    otherTabs.addEventListener('message', ({ data }) => listener(data));
  },
};
