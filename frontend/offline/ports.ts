import type { SyncRequest } from '@equestrian/core/api/sheets';

/** Text by key. Every method rejects when it fails, so null always means that there is no such key. */
export interface SheetStorage {
  keys(): Promise<readonly string[]>;
  read(key: string): Promise<string | null>;
  /** Writes `next` only if the key still holds `expected`, as one step, and says whether it did. */
  replace(key: string, expected: string | null, next: string): Promise<boolean>;
  /** With `expected`, removes the key only if it still holds that. */
  remove(key: string, expected?: string): Promise<void>;
  /** Tells of each key that another tab writes. */
  watch(listener: (key: string) => void): void;
}

export interface Clock {
  now(): Date;
  /** Returns a function that cancels the task. */
  after(milliseconds: number, task: () => void): () => void;
}

/** Whatever answered, which may be a captive portal. A call rejects only when nothing did. */
export interface Answer {
  status: number;
  body: unknown;
}

export interface Transport {
  health(): Promise<Answer>;
  assignedEvents(token: string): Promise<Answer>;
  download(token: string, eventId: string, whole: boolean, onProgress: (share: number) => void): Promise<Answer>;
  sync(token: string, request: SyncRequest): Promise<Answer>;
}

/** An account, or a tablet code's session for one judge (null for the whole event) at one event. */
export type JudgingSession = { token: string } & ({ userId: string } | { eventId: string; judgeId: string | null });

export interface Device {
  storage: SheetStorage;
  clock: Clock;
  /** A random UUID. */
  newId(): string;
}
