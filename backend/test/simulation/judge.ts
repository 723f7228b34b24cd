import type { SheetContent } from '@equestrian/core/api/sheets';
import { blankSheet } from '@equestrian/core/sheets/content';
import type { JudgingEngine } from '../../../frontend/offline/engine';
import type { Folder } from '../../../frontend/offline/sheets/folder';
import type { SheetView } from '../../../frontend/offline/sheets/view';
import { sheetsOf, type Promises } from './promises';
import type { Tablet } from './tablet';
import type { World } from './world';

const DEEDS = {
  mark: 40,
  submit: 22,
  'submit the usual marks': 4,
  amend: 8,
  move: 9,
  spare: 2,
  sign: 3,
  'hand over': 6,
  tidy: 3,
};

interface Seat {
  world: World;
  promises: Promises;
  tablet: Tablet;
  engine: JudgingEngine;
  folder: Folder;
}

function write({ promises, engine }: Seat, sheet: SheetView, content: SheetContent): void {
  promises.wrote(content);
  engine.actions.edit(sheet, content);
}

/** Gives one mark, or with `finish` all that are missing as well. */
function mark(seat: Seat, sheet: SheetView, finish = false): void {
  const { world, promises, tablet } = seat;
  const numbers = sheet.test?.movements.map(({ no }) => no) ?? [];
  const tapped = world.chance.pick(numbers);
  const marks = numbers.flatMap((no) => {
    const given = sheet.content.marks.filter((row) => row.no === no);
    return no === tapped || (finish && given.length === 0)
      ? { no, mark: world.chance.below(21) / 2, comment: '' }
      : given;
  });
  const word = promises.newTap(tablet, sheet.sheetId);
  world.log.push(`  ${word} on ${sheet.sheetId}`);
  write(seat, sheet, { ...sheet.content, marks, remarks: `${sheet.content.remarks} ${word}`.trim() });
}

function submit({ promises, engine, folder }: Seat, ref: SheetView): void {
  const sheet = engine.store.sheet(ref);
  if (sheet && !engine.actions.submit(sheet, 'Misheard a mark')) promises.didSubmit(sheet, folder.judge?.name ?? '');
}

function handOver({ world, engine, folder }: Seat): void {
  const judge = world.chance.pick([...folder.judges, { id: null, name: 'Jo Penrose' }]);
  if (judge) engine.actions.handTo(folder.id, { id: judge.id, name: judge.name });
}

function move({ world, promises, engine }: Seat, from: SheetView, open: SheetView[]): void {
  const to = world.chance.pick(open.filter((other) => other !== from));
  if (!to || engine.actions.move(from, to.sheetId)) return;
  world.log.push(`  ${from.sheetId} with ${to.sheetId}`);
  promises.moved(from.content, to.sheetId);
  promises.moved(to.content, from.sheetId);
}

/** Decides about a version that was set aside, or gives up an amendment. */
function tidy({ world, promises, tablet, engine }: Seat, sheets: SheetView[]): void {
  const sheet = world.chance.pick(sheets.filter(({ hasSetAside, amending }) => hasSetAside || amending));
  if (!sheet) return;
  const [version] = sheet.setAside;
  if (version && world.chance.percent(70)) return void engine.actions.restoreVersion(sheet, version);
  promises.discarded(tablet, version ?? sheet.content);
  if (version) engine.actions.discardVersion(sheet, version);
  else engine.actions.cancelAmendment(sheet);
}

/** One thing that a judge or penciller might do, chosen from what their screen shows. */
export function judgeActs(seat: Seat): void {
  const { world, engine, folder } = seat;
  const { chance } = world;
  if (!folder.judge) return handOver(seat);
  const sheets = sheetsOf(engine).filter(({ status }) => status !== 'unreadable');
  const open = sheets.filter(({ locked }) => !locked);
  // Leaning to the first open sheet makes tabs and tablets collide.
  const sheet = chance.percent(50) ? open[0] : chance.pick(open);
  const deed = sheet ? chance.weighted(DEEDS) : 'amend';
  world.note(deed, seat.tablet.name);

  if (deed === 'amend') {
    const locked = chance.pick(sheets.filter((each) => each.locked));
    if (locked) engine.actions.beginAmendment(locked);
  }
  if (!sheet) return;
  if (deed === 'mark' || deed === 'submit') mark(seat, sheet, deed === 'submit');
  if (deed === 'submit') submit(seat, sheet);
  if (deed === 'submit the usual marks' && sheet.status === 'not-started') {
    // The same content can then come from two tablets, and must be stored once.
    write(seat, sheet, {
      ...blankSheet(),
      marks: sheet.test?.movements.map(({ no }) => ({ no, mark: 6, comment: '' })) ?? [],
    });
    submit(seat, sheet);
  }
  if (deed === 'move') move(seat, sheet, open);
  if (deed === 'spare') engine.actions.openSpare(folder.id, { ...sheet.ride, bridleNo: 90 + chance.below(9) });
  if (deed === 'sign') engine.actions.sign(folder.id, `M1 1L${chance.below(600)} 9`);
  if (deed === 'hand over') handOver(seat);
  if (deed === 'tidy') tidy(seat, sheets);
}
