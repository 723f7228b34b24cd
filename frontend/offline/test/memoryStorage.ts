import type { SheetStorage } from '../ports';

export type Operation = 'keys' | 'read' | 'replace' | 'remove';

/** Comes between a call and its effect, to delay it, fail it, or fail it after it has happened. */
export type Interference = <Result>(operation: Operation, key: string, perform: () => Result) => Promise<Result>;

/** What a device keeps when the app is killed. Each `connect` is one tab or launch. */
export class Disk {
  readonly texts = new Map<string, string>();
  /** Whether tabs hear of each other's writes. A sleeping tab does not. */
  announces = true;
  private readonly watchers = new Map<SheetStorage, (key: string) => void>();

  connect(through: Interference = async (_operation, _key, perform) => perform()): SheetStorage {
    const { texts } = this;
    const storage: SheetStorage = {
      keys: () => through('keys', '', () => [...texts.keys()]),
      read: (key) => through('read', key, () => texts.get(key) ?? null),
      replace: (key, expected, next) =>
        through('replace', key, () => {
          if ((texts.get(key) ?? null) !== expected) return false;
          texts.set(key, next);
          for (const [other, listener] of this.watchers) if (other !== storage && this.announces) listener(key);
          return true;
        }),
      remove: (key, expected) =>
        through('remove', key, () => {
          if (expected === undefined || texts.get(key) === expected) texts.delete(key);
        }),
      watch: (listener) => void this.watchers.set(storage, listener),
    };
    return storage;
  }

  disconnect(storage: SheetStorage): void {
    this.watchers.delete(storage);
  }
}
