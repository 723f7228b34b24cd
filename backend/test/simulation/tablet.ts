import { createEngine, type JudgingEngine } from '../../../frontend/offline/engine';
import type { JudgingSession, SheetStorage } from '../../../frontend/offline/ports';
import { ManualClock } from '../../../frontend/offline/test/manualClock';
import { Disk, type Interference } from '../../../frontend/offline/test/memoryStorage';
import type { Network, Signal } from './network';
import type { World } from './world';

/** One run of the app: a launch, or a second browser tab. */
export interface Tab {
  alive: boolean;
  engine: JudgingEngine;
  storage: SheetStorage;
}

export class Tablet {
  readonly disk = new Disk();
  readonly clock: ManualClock;
  tabs: Tab[] = [];
  sessions: JudgingSession[] = [];
  signal: Signal = 'good';
  /** The percentage of storage calls that fail. */
  storageFaults = 0;

  constructor(
    readonly name: string,
    /** Null on a tablet that holds the whole event. */
    readonly judgeId: string | null,
    private readonly world: World,
    private readonly network: Network,
  ) {
    this.clock = new ManualClock(world.server.now().getTime());
  }

  /** The real engine, with nothing replaced but what it is given: storage, network, clock and ids. */
  launch(): Tab {
    const tab = { alive: true } as Tab;
    tab.storage = this.disk.connect(this.interference(tab));
    tab.engine = createEngine({
      storage: tab.storage,
      transport: this.network.transportFor(tab, () => this.signal),
      sessions: async () => this.sessions,
      newId: () => this.world.chance.uuid(),
      clock: {
        now: () => this.clock.now(),
        after: (milliseconds, task) => this.clock.after(milliseconds, () => tab.alive && task()),
      },
    });
    tab.engine.sender.start();
    this.tabs.push(tab);
    return tab;
  }

  kill(tab: Tab): void {
    tab.alive = false;
    this.world.abandon(tab);
    this.disk.disconnect(tab.storage);
    this.tabs = this.tabs.filter((other) => other !== tab);
  }

  private interference(tab: Tab): Interference {
    const { world } = this;
    return (operation, key, perform) => {
      if (!tab.alive) return new Promise(() => undefined);
      return world.inTurn(tab, () => {
        if (world.calm || !world.chance.percent(this.storageFaults)) return perform();
        const isWrite = operation === 'replace' || operation === 'remove';
        world.note(isWrite ? 'failed write' : 'failed read', `${this.name} ${key}`);
        // Some writes land and are reported as failed.
        if (isWrite && world.chance.percent(30)) perform();
        throw new Error('Storage failed.');
      });
    };
  }
}
