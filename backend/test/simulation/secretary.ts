import assert from 'node:assert/strict';
import type { SheetContent } from '@equestrian/core/api/sheets';
import { marksKey } from '@equestrian/core/sheets/content';
import { codesFor } from '../../../frontend/offline/desk/codes';
import type { JudgingEngine } from '../../../frontend/offline/engine';
import { sheetKey } from '../../../frontend/offline/storage/keys';
import { restarted } from './promises';
import type { ServerSheets } from './server';
import type { Tablet } from './tablet';
import type { World } from './world';

const keyOf = (sheetId: string, content: SheetContent): string => `${sheetId} ${marksKey(content)}`;

const heldBy = ({ store }: JudgingEngine, onlySaved = false): string[] =>
  store.records
    .values()
    .filter((record) => !onlySaved || store.records.saveState(sheetKey(record)) === 'saved')
    .flatMap(({ sheetId, submissions }) => submissions.map(({ content }) => keyOf(sheetId, content)));

/** Carries marks from tablets to the desk's device, and checks that the desk keeps and delivers what it saved. */
export class Secretary {
  private readonly promised = new Set<string>();

  constructor(
    private readonly world: World,
    private readonly desk: Tablet,
  ) {}

  /** Scans one of a tablet's codes, in no particular order, or takes its rescue file. */
  relay({ desk, store }: JudgingEngine, from: JudgingEngine): void {
    const { world } = this;
    const [folderId, folder] = [store.downloads.values()[0]?.folderId, from.store.folders()[0]];
    if (!folderId || !folder) return;
    const note = (what: string, intake: ReturnType<typeof desk.takeCode>) =>
      typeof intake !== 'string' && world.note(intake.taken > 0 ? what : 'nothing new to relay');
    if (world.chance.percent(20)) {
      const take = (file: object) => note('relay by file', desk.takeRescueFile(folderId, JSON.stringify(file)));
      return void from.rescueFile().then(take, () => undefined);
    }
    const sheets = folder.sheets.filter(() => world.chance.percent(70));
    const code = world.chance.pick(codesFor(from.store, { ...folder, sheets }));
    if (code) note('relay by code', desk.takeCode(folderId, code.text));
  }

  look(): void {
    for (const key of this.desk.tabs.flatMap(({ engine }) => heldBy(engine, true))) this.promised.add(key);
  }

  async checkMarksSurvive(): Promise<void> {
    const held = new Set(heldBy(await restarted(this.desk)));
    for (const key of this.promised) assert(held.has(key), `The desk lost saved marks: ${key}`);
  }

  checkDelivered({ versions }: ServerSheets): void {
    const onServer = new Set(versions.map(({ sheetId, content }) => keyOf(sheetId, content)));
    for (const key of this.promised) assert(onServer.has(key), `Relayed marks never reached the server: ${key}`);

    for (const relayed of versions.filter(({ source }) => source === 'relayed')) {
      const key = keyOf(relayed.sheetId, relayed.content);
      const same = versions.filter((each) => each !== relayed && keyOf(each.sheetId, each.content) === key);
      assert(!same.some(({ source }) => source === 'relayed'), 'The server holds relayed marks twice.');
      // An original is not taken for the amendment that was relayed in its place.
      if (same.length === 0 || relayed.isAmendment) continue;
      assert(
        same.some(({ addsWords }) => addsWords),
        "A judge's sheet was not joined to its relayed marks.",
      );
      this.world.note('words joined to a relay');
    }
  }
}
