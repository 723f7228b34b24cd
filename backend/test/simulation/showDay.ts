import { DAY, SECOND } from '@equestrian/core/time/durations';
import { LONGEST_WAIT, RETRY_REFUSED_EVERY } from '../../../frontend/offline/sync/sender';
import { judgeActs } from './judge';
import { Network } from './network';
import { Promises } from './promises';
import { Secretary } from './secretary';
import type { ShowServer } from './server';
import { Tablet, type Tab } from './tablet';
import { World } from './world';

const TURNS = 140;

const HAPPENINGS = {
  judging: 50,
  'time passes': 6,
  kill: 7,
  'second tab': 3,
  'tabs lose touch': 1.5,
  'signal changes': 4,
  'storage changes': 4,
  'wrong clock': 2,
  'download again': 2,
  'stray request arrives': 4,
  'session revoked': 0.8,
  'signed out': 0.4,
  'signed in again': 2.5,
  'organiser changes the show': 0.8,
  'reserve judge arrives': 1.2,
  backup: 1,
  restore: 1.2,
};

/** One seeded day: a few tablets judge one class and a desk relays their marks while everything goes wrong, and then calm returns. */
class ShowDay {
  readonly world: World;
  readonly promises = new Promises();
  private readonly network: Network;
  private readonly tablets: Tablet[];
  private readonly desk: Tablet;
  private readonly secretary: Secretary;
  private readonly slept = new Set<Tablet>();

  constructor(
    seed: number,
    private readonly server: ShowServer,
  ) {
    this.world = new World(seed, server);
    this.network = new Network(this.world);
    const [atC, atE] = server.judgeIds;
    const others = { "C's replacement": atC, E: atE, 'whole event': null };
    const chosen = Object.entries(others).filter(() => this.world.chance.percent(50));
    this.tablets = [['C', atC] as const, ...(chosen.length > 0 ? chosen : Object.entries(others).slice(0, 1))].map(
      ([name, judgeId]) => new Tablet(name, judgeId, this.world, this.network),
    );
    this.desk = new Tablet('desk', null, this.world, this.network);
    this.secretary = new Secretary(this.world, this.desk);
    this.tablets.push(this.desk);
  }

  async run(): Promise<void> {
    const { world, server, promises, tablets } = this;
    await this.getReady();
    for (let turn = 0; turn < TURNS; turn += 1) {
      const tablet = world.chance.pick(tablets) as Tablet;
      await this.happen(tablet, world.chance.pick(tablet.tabs) as Tab);
      for (let steps = world.chance.below(world.chance.percent(15) ? 16 : 4); steps > 0; steps -= 1) await world.step();
      for (const each of tablets) promises.lookAt(each);
      this.secretary.look();
    }
    promises.checkCountedStands(await server.sheets());
    await this.calmDown();
    const sheets = await server.sheets();
    promises.checkCountedStands(sheets);
    for (const tablet of tablets) {
      promises.lookAt(tablet);
      await promises.checkMarksSurvive(tablet);
    }
    promises.checkDelivered(sheets, tablets);
    this.secretary.look();
    await this.secretary.checkMarksSurvive();
    this.secretary.checkDelivered(sheets);
  }

  private async getReady(): Promise<void> {
    await this.server.reset();
    this.world.calm = true;
    for (const tablet of this.tablets) {
      tablet.sessions = this.server.morningSessions.filter(({ judgeId }) => judgeId === tablet.judgeId);
      if (tablet === this.desk) tablet.sessions = [this.server.deskSession];
      this.download(tablet, tablet.launch());
    }
    await this.world.finishSteps();
    this.world.calm = false;
    for (const tablet of this.tablets) tablet.signal = this.world.chance.weighted({ good: 2, weak: 3, none: 2 });
  }

  private download(tablet: Tablet, { engine }: Tab): void {
    const session = tablet.sessions.at(-1);
    // A failed download tells the judge so, and changes nothing.
    const request = { eventId: this.server.eventId, whole: !tablet.judgeId, desk: tablet === this.desk };
    if (session) engine.download(session, request).catch(() => undefined);
  }

  private async happen(tablet: Tablet, tab: Tab): Promise<unknown> {
    const { world, server, promises } = this;
    const { chance } = world;
    const happening = chance.weighted(HAPPENINGS);
    if (happening !== 'judging') world.note(happening, tablet.name);
    switch (happening) {
      case 'judging': {
        if (tablet === this.desk) {
          const from = chance.pick(this.tablets.filter((each) => each !== tablet).flatMap(({ tabs }) => tabs)) as Tab;
          return this.secretary.relay(tab.engine, from.engine);
        }
        const [folder] = tab.engine.store.folders();
        return folder && judgeActs({ world, promises, tablet, engine: tab.engine, folder });
      }
      case 'time passes':
        return tablet.clock.advance(chance.below(15) * SECOND);
      case 'kill':
        tablet.kill(tab);
        await (tablet === this.desk ? this.secretary.checkMarksSurvive() : promises.checkMarksSurvive(tablet));
        return tablet.tabs.length === 0 && tablet.launch();
      case 'second tab':
        return tablet.tabs.length === 1 && tablet.launch();
      case 'tabs lose touch':
        this.slept.add(tablet);
        return (tablet.disk.announces = !tablet.disk.announces);
      case 'signal changes':
        return (tablet.signal = chance.weighted({ good: 3, weak: 3, none: 2, portal: 1 }));
      case 'storage changes':
        return (tablet.storageFaults = Number(chance.weighted({ 0: 5, 25: 3, 100: 1 })));
      case 'wrong clock':
        return (tablet.clock.origin = server.now().getTime() + (chance.below(40_000) - 20_000) * DAY);
      case 'download again':
        return this.download(tablet, tab);
      case 'stray request arrives':
        return this.network.deliverStray();
      case 'session revoked':
        return Promise.all(tablet.sessions.map(({ token }) => server.call({ url: '/auth/logout', token, body: {} })));
      case 'signed out':
        return (tablet.sessions = []);
      case 'signed in again':
        return this.signInAgain(tablet);
      case 'organiser changes the show':
        return server.changeShow(chance);
      case 'reserve judge arrives':
        await server.addReserveJudge(`Reserve ${world.log.length}`);
        return this.download(tablet, tab);
      case 'backup':
        return server.backUp();
      case 'restore':
        promises.checkCountedStands(await server.sheets());
        promises.serverRestored();
        return server.restore();
    }
  }

  /** The judge comes back by a new code or by their account. */
  private async signInAgain(tablet: Tablet): Promise<void> {
    const route = this.world.chance.percent(50) ? 'code' : 'account';
    const session = tablet === this.desk ? this.server.signInOrganiser() : this.server.signIn(tablet.judgeId, route);
    tablet.sessions = [...tablet.sessions.slice(-1), await session];
  }

  /** Nobody presses anything from here: each tablet has a session and signal, and only time passes. */
  private async calmDown(): Promise<void> {
    const { world, tablets } = this;
    world.calm = true;
    world.note('calm');
    for (const tablet of tablets) {
      await this.signInAgain(tablet);
      tablet.disk.announces = true;
    }
    await world.finishSteps();
    // A tab that slept through another's writes reads storage again when someone comes back to it.
    for (const { engine } of [...this.slept].flatMap(({ tabs }) => tabs)) void engine.store.reread();
    for (let round = 0; round < 2; round += 1) {
      await world.finishSteps();
      this.server.passTime(RETRY_REFUSED_EVERY);
      for (const tablet of tablets) await tablet.clock.advance(LONGEST_WAIT);
      await world.finishSteps();
      while (await this.network.deliverStray());
    }
  }
}

export interface Outcome {
  /** How often each thing happened. */
  tally: Record<string, number>;
  log: string[];
  failure: Error | null;
}

export async function simulate(seed: number, server: ShowServer): Promise<Outcome> {
  const day = new ShowDay(seed, server);
  const failure = await day.run().then(
    () => null,
    (error: Error) => error,
  );
  return { tally: { ...day.world.tally, ...day.promises.totals() }, log: day.world.log, failure };
}
