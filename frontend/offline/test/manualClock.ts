import type { Clock } from '../ports';

/** Lets every promise that can go on do so. */
export const settle = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

export class ManualClock implements Clock {
  private elapsed = 0;
  private readonly timers = new Set<{ at: number; task: () => void }>();

  /** `origin` may be changed, as a person may change a tablet's date. Timers take no notice. */
  constructor(public origin: number) {}

  now(): Date {
    return new Date(this.origin + this.elapsed);
  }

  after(milliseconds: number, task: () => void): () => void {
    const timer = { at: this.elapsed + milliseconds, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  async advance(milliseconds: number): Promise<void> {
    const until = this.elapsed + milliseconds;
    for (;;) {
      await settle();
      const [next] = [...this.timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > until) break;
      this.elapsed = next.at;
      this.timers.delete(next);
      next.task();
    }
    this.elapsed = until;
  }
}
