import assert from 'node:assert/strict';
import type { SheetContent } from '@equestrian/core/api/sheets';
import { contentKey, marksKey, withoutWords } from '@equestrian/core/sheets/content';
import { createEngine, type JudgingEngine } from '../../../frontend/offline/engine';
import type { Transport } from '../../../frontend/offline/ports';
import type { SheetView } from '../../../frontend/offline/sheets/view';
import { ManualClock } from '../../../frontend/offline/test/manualClock';
import { Disk } from '../../../frontend/offline/test/memoryStorage';
import type { ServerSheets } from './server';
import type { Tablet } from './tablet';

interface Tap {
  tablet: Tablet;
  /** The sheet that it was made on, and any that it was moved to. */
  sheetIds: Set<string>;
  saved: boolean;
}

interface Submitted {
  /** Who submitted it. Two tablets can submit the same marks. */
  authors: Set<string>;
  saved: boolean;
}

/** Every tap leaves a word of its own in the remarks, so each can be traced through edits, moves and merges. */
const tapsIn = ({ remarks }: SheetContent): string[] => remarks.split(' ').filter(Boolean);

const versionKey = (sheetId: string, content: SheetContent): string => `${sheetId} ${contentKey(content)}`;

export const sheetsOf = ({ store }: JudgingEngine): SheetView[] =>
  store.folders().flatMap(({ sheets }) => sheets.flatMap((ref) => store.sheet(ref) ?? []));

const versionsOf = (sheet: SheetView): SheetContent[] => [
  sheet.content,
  ...sheet.setAside,
  ...sheet.submissions.map(({ content }) => content),
];

/** What the app would show if the battery went flat now. */
export async function restarted(tablet: Tablet): Promise<JudgingEngine> {
  const disk = new Disk();
  for (const [key, text] of tablet.disk.texts) disk.texts.set(key, text);
  const idle = { transport: {} as Transport, sessions: async () => [], newId: () => '' };
  const engine = createEngine({ storage: disk.connect(), clock: new ManualClock(0), ...idle });
  await engine.store.open();
  assert.equal(engine.store.state().unreadable, 0, `${tablet.name} left something unreadable in storage.`);
  return engine;
}

/** What judges did and what their screens told them, kept apart from the engine, and the checks that follow from it. */
export class Promises {
  private readonly taps = new Map<string, Tap>();
  private readonly discards = new Set<string>();
  private readonly written = new Set<string>();
  private readonly submitted = new Map<string, Submitted>();
  /** Who submitted each sheet's marks, whatever their words. */
  private readonly marksBy = new Set<string>();
  private readonly counted = new Map<string, string>();

  newTap(tablet: Tablet, sheetId: string): string {
    const word = `t${this.taps.size}`;
    this.taps.set(word, { tablet, sheetIds: new Set([sheetId]), saved: false });
    return word;
  }

  wrote(content: SheetContent): void {
    this.written.add(contentKey(content));
  }

  moved(content: SheetContent, sheetId: string): void {
    for (const word of tapsIn(content)) this.taps.get(word)?.sheetIds.add(sheetId);
  }

  /** The judge chose to throw these marks away. */
  discarded(tablet: Tablet, content: SheetContent): void {
    for (const word of tapsIn(content)) if (this.taps.get(word)?.tablet === tablet) this.discards.add(word);
  }

  didSubmit(sheet: SheetView, author: string): void {
    const key = versionKey(sheet.sheetId, sheet.content);
    const entry = this.submitted.get(key) ?? { authors: new Set(), saved: false };
    entry.authors.add(author);
    // Once relayed, this is how another tablet downloads it.
    this.wrote(withoutWords(sheet.content));
    this.marksBy.add(`${sheet.sheetId} ${marksKey(sheet.content)} ${author}`);
    this.submitted.set(key, entry);
  }

  /** Whatever a screen shows beside "Saved" is promised from then on. */
  lookAt(tablet: Tablet): void {
    for (const sheet of tablet.tabs.flatMap(({ engine }) => sheetsOf(engine))) {
      if (sheet.saveState !== 'saved') continue;
      for (const word of versionsOf(sheet).flatMap(tapsIn)) {
        const tap = this.taps.get(word);
        if (tap?.tablet === tablet) tap.saved = true;
      }
      for (const { content } of sheet.submissions) {
        const entry = this.submitted.get(versionKey(sheet.sheetId, content));
        assert(entry, `${tablet.name} shows a submission that nobody made.`);
        entry.saved = true;
      }
    }
  }

  async checkMarksSurvive(tablet: Tablet): Promise<void> {
    const found = new Set<string>();
    for (const sheet of sheetsOf(await restarted(tablet))) {
      for (const content of versionsOf(sheet).filter(({ marks }) => marks.length > 0)) {
        assert(this.written.has(contentKey(content)), `${tablet.name} shows marks that nobody gave.`);
        for (const word of tapsIn(content)) {
          assert(this.taps.get(word)?.sheetIds.has(sheet.sheetId), `${tablet.name} has ${word} on the wrong sheet.`);
          found.add(word);
        }
      }
    }
    for (const [word, tap] of this.taps) {
      if (tap.tablet !== tablet || !tap.saved || this.discards.has(word)) continue;
      assert(found.has(word), `${tablet.name} lost the saved mark ${word}.`);
    }
  }

  /** Until the server is restored, nothing that a tablet sends may replace a counted version. */
  checkCountedStands({ versions }: ServerSheets): void {
    for (const { sheetId, content } of versions.filter(({ counted }) => counted)) {
      assert.equal(
        this.counted.get(sheetId) ?? contentKey(content),
        contentKey(content),
        'A counted sheet was replaced.',
      );
      this.counted.set(sheetId, contentKey(content));
    }
  }

  serverRestored(): void {
    this.counted.clear();
  }

  checkDelivered({ versions, drafts }: ServerSheets, tablets: Tablet[]): void {
    const [onServer, relayed] = [new Set<string>(), new Set<string>()];
    for (const { sheetId, content, counted, flagged, author, source, addsWords } of versions) {
      const key = versionKey(sheetId, content);
      assert(addsWords ? !counted && !flagged : counted !== flagged, 'A submission must be either counted or flagged.');
      if (source === 'relayed') {
        assert(
          this.marksBy.has(`${sheetId} ${marksKey(content)} ${author}`),
          `${author} never gave these relayed marks.`,
        );
        relayed.add(key);
        continue;
      }
      assert(
        this.submitted.get(key)?.authors.has(author),
        `The server holds a version that ${author} never submitted.`,
      );
      assert(!onServer.has(key), 'The server holds a submission twice.');
      onServer.add(key);
    }
    for (const [key, { saved }] of this.submitted) {
      assert(!saved || onServer.has(key) || relayed.has(key), `A saved submission never reached the server: ${key}`);
    }

    const draftsOnServer = new Set(drafts.map(({ sheetId, content }) => versionKey(sheetId, content)));
    for (const { name, tabs } of tablets) {
      for (const sheet of tabs.flatMap(({ engine }) => sheetsOf(engine))) {
        assert.equal(sheet.saveState, 'saved', `${name} never saved a sheet.`);
        assert(
          !['waiting', 'refused', 'unreadable'].includes(sheet.status),
          `${name} has a sheet left ${sheet.status}.`,
        );
        // A sheet with no judge is another tablet's draft, untouched here. An amendment goes only once submitted.
        if (sheet.status !== 'draft' || !sheet.judge || sheet.amending) continue;
        assert(
          draftsOnServer.has(versionKey(sheet.sheetId, sheet.content)),
          `${name}'s latest draft is not on the server.`,
        );
      }
    }
  }

  totals(): Record<string, number> {
    const saved = (entries: Iterable<{ saved: boolean }>): number => [...entries].filter((each) => each.saved).length;
    return { 'saved mark': saved(this.taps.values()), 'saved submission': saved(this.submitted.values()) };
  }
}
