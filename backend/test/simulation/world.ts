import { settle } from '../../../frontend/offline/test/manualClock';
import { Chance } from './chance';
import type { ShowServer } from './server';

interface Step {
  /** The tab that waits on this step. A request already on the wire has none, and outlives a kill. */
  owner: object | null;
  run(): unknown;
}

/**
 * Every storage call, request and reply waits here as a step. The seed chooses which runs next,
 * so a judge's tap, a kill or a restore can fall between any two.
 */
export class World {
  readonly chance: Chance;
  /** What happened, for reading a failure. */
  readonly log: string[] = [];
  readonly tally: Record<string, number> = {};
  /** The trouble is over, and everything must now come right unprompted. */
  calm = false;
  private steps: Step[] = [];

  constructor(
    seed: number,
    readonly server: ShowServer,
  ) {
    this.chance = new Chance(seed);
  }

  note(what: string, detail = ''): void {
    this.tally[what] = (this.tally[what] ?? 0) + 1;
    this.log.push(`${what} ${detail}`);
  }

  later(owner: object | null, run: () => unknown): void {
    this.steps.push({ owner, run });
  }

  /** Resolves with what `run` gives once its turn comes, and never if its owner is killed first. */
  inTurn<Result>(owner: object, run: () => Result): Promise<Result> {
    return new Promise((resolve, reject) =>
      this.later(owner, () => {
        try {
          resolve(run());
        } catch (error) {
          reject(error);
        }
      }),
    );
  }

  abandon(owner: object): void {
    this.steps = this.steps.filter((step) => step.owner !== owner);
  }

  /** Runs one waiting step, and says whether there was any. */
  async step(): Promise<boolean> {
    await settle();
    const [step] = this.steps.splice(this.chance.below(this.steps.length), 1);
    await step?.run();
    return step !== undefined;
  }

  async finishSteps(): Promise<void> {
    for (let count = 0; await this.step(); count += 1) {
      if (count > 20_000) throw new Error('The tablets never come to rest.');
    }
  }
}
