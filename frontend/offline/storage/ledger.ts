import { SECOND } from '@equestrian/core/time/durations';
import type * as z from 'zod';
import type { Device } from '../ports';
import { decode, encode } from './format';
import { createQueue } from './queue';

const RETRY_AFTER = SECOND;

export type SaveState = 'saving' | 'saved' | 'failed';

interface Slot<Value> {
  current: Value;
  /** What storage held when last seen. The slot is saved when `stored.value` is `current`. */
  stored: { text: string; value: Value } | null;
  /** A write that was reported as failed, and may have landed all the same. */
  inDoubt: { text: string; value: Value } | null;
  failed: boolean;
}

interface LedgerRules<Value> {
  prefix: string;
  schema: z.ZodType<Value>;
  /** Joins this tab's unsaved value with what another tab stored since `base`. */
  merge(base: Value | null, mine: Value, theirs: Value): Value;
  onChange(key: string): void;
}

/** Values that change in memory at once and reach storage in order, never over something unseen. */
export class Ledger<Value> {
  /** Keys that exist but could not be read, with their text when there was any. */
  readonly unreadable = new Map<string, string | null>();
  private readonly slots = new Map<string, Slot<Value>>();
  private readonly unsaved = new Set<string>();
  private readonly inTurn = createQueue();
  private cancelRetry: (() => void) | null = null;

  constructor(
    private readonly device: Device,
    private readonly rules: LedgerRules<Value>,
  ) {}

  get(key: string): Value | undefined {
    return this.slots.get(key)?.current;
  }

  stored(key: string): Value | undefined {
    return this.slots.get(key)?.stored?.value;
  }

  values(): Value[] {
    return [...this.slots.values()].map(({ current }) => current);
  }

  saveState(key: string): SaveState {
    if (!this.unsaved.has(key)) return 'saved';
    return this.slots.get(key)?.failed ? 'failed' : 'saving';
  }

  unsavedStates(): SaveState[] {
    return [...this.unsaved].map((key) => this.saveState(key));
  }

  set(key: string, value: Value): void {
    const slot = this.slots.get(key) ?? { stored: null, inDoubt: null, failed: false };
    this.slots.set(key, Object.assign(slot, { current: value }));
    this.unsaved.add(key);
    void this.inTurn(() => this.write(key));
    this.rules.onChange(key);
  }

  /** Tries every unsaved value now, and says whether all are then stored. */
  async flush(): Promise<boolean> {
    await Promise.all([...this.unsaved].map((key) => this.inTurn(() => this.write(key))));
    return this.unsaved.size === 0;
  }

  /** Takes in what storage holds under those of `keys` that are this ledger's, and says whether it could read them all. */
  async read(keys: readonly string[]): Promise<boolean> {
    const own = keys.filter((key) => key.startsWith(this.rules.prefix));
    const reads = await this.inTurn(() => Promise.allSettled(own.map((key) => this.takeIn(key))));
    return reads.every(({ status }) => status === 'fulfilled');
  }

  /** Removes a value, unless this tab or another has changed it since it was `value`. */
  remove(key: string, value: Value): Promise<void> {
    return this.inTurn(async () => {
      const slot = this.slots.get(key);
      if (slot?.current !== value || slot.stored?.value !== value) return;
      await this.device.storage.remove(key, slot.stored.text);
      if (slot.current !== value) return;
      this.slots.delete(key);
      this.rules.onChange(key);
    });
  }

  private async write(key: string): Promise<void> {
    const slot = this.slots.get(key);
    if (!slot || !this.unsaved.has(key)) return;
    try {
      if (slot.inDoubt) await this.takeIn(key);
      while (!(await this.replace(key, slot))) await this.takeIn(key);
      slot.failed = false;
      if (slot.current === slot.stored?.value) this.unsaved.delete(key);
    } catch {
      slot.failed = true;
      this.retrySoon();
    }
    this.rules.onChange(key);
  }

  private async replace(key: string, slot: Slot<Value>): Promise<boolean> {
    const attempt = { text: encode(slot.current), value: slot.current };
    slot.inDoubt = attempt;
    const written = await this.device.storage.replace(key, slot.stored?.text ?? null, attempt.text);
    slot.inDoubt = null;
    if (written) slot.stored = attempt;
    return written;
  }

  private async takeIn(key: string): Promise<void> {
    let text: string | null = null;
    try {
      text = await this.device.storage.read(key);
      const changed = this.adopt(key, text);
      if (this.unreadable.delete(key) || changed) this.rules.onChange(key);
    } catch (error) {
      if (!this.slots.has(key)) {
        this.unreadable.set(key, text);
        this.rules.onChange(key);
      }
      throw error;
    }
  }

  private adopt(key: string, text: string | null): boolean {
    const slot = this.slots.get(key);
    if (slot?.inDoubt?.text === text) slot.stored = slot.inDoubt;
    const seen = text === null || text === slot?.stored?.text;
    const theirs = seen ? null : { text, value: decode(this.rules.schema, text) };
    if (!slot) {
      if (theirs) this.slots.set(key, { current: theirs.value, stored: theirs, inDoubt: null, failed: false });
      return theirs !== null;
    }
    slot.inDoubt = null;
    if (text === null) slot.stored = null;
    if (!theirs) return false;
    const base = slot.stored?.value ?? null;
    slot.current = this.unsaved.has(key) ? this.rules.merge(base, slot.current, theirs.value) : theirs.value;
    slot.stored = theirs;
    return true;
  }

  private retrySoon(): void {
    this.cancelRetry ??= this.device.clock.after(RETRY_AFTER, () => {
      this.cancelRetry = null;
      void this.flush();
    });
  }
}
