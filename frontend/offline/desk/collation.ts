import type { ClassResults, ResultsReview } from '@equestrian/core/api/results';
import { groupBy } from '@equestrian/core/lists/groupBy';
import { collateClass } from '@equestrian/core/scoring/collate';
import { POSITIONS, type Position } from '@equestrian/core/scoring/vocabulary';
import { spareSheetId } from '@equestrian/core/sheets/identity';
import type { Ride, SheetRecord } from '../sheets/record';
import type { Download } from '../storage/downloads';
import { classesIn, targetOf, type ListedClass } from './listing';
import { deskSheet, heldVersions, isFor, type DeskSheet, type DeskVersion } from './versions';

export interface DeskClass {
  results: ClassResults;
  /** By each row's `entryId`. */
  sheetsByRow: Map<string, DeskSheet[]>;
  sheetsIn: number;
  /** Each sheet that a result still waits for. A rider known only by a spare sheet has none to type over. */
  missing: { ride: Ride; sheet: DeskSheet | undefined }[];
  undecided: DeskSheet[];
  concerns: ResultsReview['concerns'];
  /** Rides with marks here that no longer count: the ride is scratched or gone, or its horse, rider or test changed. */
  leftOut: Ride[];
  /** Something could still change the placings. */
  provisional: boolean;
}

const rowIdOf = ({ ride }: DeskSheet): string => ride.entryId ?? spareSheetId(String(ride.bridleNo));
const seatOf = ({ bridleNo, position }: Ride): string => `${bridleNo} ${position}`;

function bySheetId<Item extends { sheetId: string }>(items: Item[]): Map<string, Item> {
  const found = new Map<string, Item>();
  items.forEach((item) => found.set(item.sheetId, item));
  return found;
}

function sheetsOf(download: Download, listed: ListedClass, records: SheetRecord[]): DeskSheet[] {
  const accountedFor = new Set(download.desk?.accountedFor);
  const byId = bySheetId(records);
  const spares = groupBy(
    records.filter(({ ride }) => !ride.entryId),
    ({ ride }) => seatOf(ride),
  );
  const versionsIn = (group: SheetRecord[] = []): DeskVersion[] =>
    group.flatMap((record) => heldVersions({ ...record, test: listed.test }, record, accountedFor));

  const competing = listed.sheets.filter(({ scratched }) => !scratched);
  const onList = competing.map((sheet) => {
    const target = targetOf(listed, sheet);
    const record = byId.get(sheet.id);
    const versions = heldVersions(target, record, accountedFor);
    if (sheet.status === 'submitted' && sheet.content) {
      const test = download.tests.find(({ id }) => id === sheet.scoredOn) ?? null;
      versions.unshift({ title: 'From the server', judgeName: null, content: sheet.content, test });
    }
    if (spares.size > 0) {
      const seat = seatOf(target.ride);
      versions.push(...versionsIn(spares.get(seat)).map((each) => ({ ...each, title: 'Spare sheet', isSpare: true })));
      spares.delete(seat);
    }
    return deskSheet(target, versions, record?.choice);
  });
  const offList = [...spares.values()].flatMap((group) =>
    group
      .slice(0, 1)
      .map(({ sheetId, ride, choice }) => deskSheet({ sheetId, ride, test: listed.test }, versionsIn(group), choice)),
  );
  return [...onList, ...offList.filter(({ counted }) => counted)];
}

function collateAtDesk(download: Download, listed: ListedClass, records: SheetRecord[]): DeskClass {
  const sheets = sheetsOf(download, listed, records);
  const sheetsByRow = groupBy(sheets, rowIdOf);
  const rides = Array.from(sheetsByRow.values(), (own) => {
    own.sort((a, b) => POSITIONS.indexOf(a.ride.position) - POSITIONS.indexOf(b.ride.position));
    const first = own[0];
    const counted = own
      .map(({ ride, counted: each }) => each && { position: ride.position, test: each.test, content: each.content })
      .filter((each) => each !== null);
    return { entryId: rowIdOf(first), ride: first.ride, nonCompetitive: first.ride.nonCompetitive, sheets: counted };
  });
  const seated = [...new Set(listed.sheets.map(({ position }) => position))];
  const { positions, rides: placed } = collateClass({ ...listed, positions: seated }, rides);

  const rows = placed.map(
    ({ entryId, ride, nonCompetitive, place, tieBrokenBy, percent, outcome, judges, missing }) => ({
      entryId,
      nonCompetitive,
      place,
      tieBrokenBy,
      percent,
      outcome,
      missing,
      bridleNo: ride.bridleNo,
      riderName: ride.riderName || 'Not on the start list',
      horseName: ride.horseName || 'Spare sheet',
      judges: judges.map((judge) => ({
        position: judge.position,
        judgeName: null,
        total: judge.total,
        percent: judge.percent,
      })),
    }),
  );
  const awaited = (entryId: string, ride: Ride, position: Position): DeskClass['missing'][number] => ({
    ride: { ...ride, position },
    sheet: sheetsByRow.get(entryId)?.find((each) => each.ride.position === position),
  });
  const missing = placed
    .filter((row) => row.missing.length > 0)
    .flatMap((row) => row.missing.map((position) => awaited(row.entryId, row.ride, position)));
  const undecided = sheets.filter((sheet) => sheet.undecided);
  const byId = bySheetId(sheets);
  const leftOut = records
    .filter(({ sheetId, ride, submissions }) => {
      const sheet = byId.get(sheetId);
      const isUsed = sheet && (sheet.counted || submissions.some((each) => isFor(sheet, each)));
      return ride.entryId && submissions.length > 0 && !isUsed;
    })
    .map(({ ride }) => ride);
  return {
    results: { classId: listed.id, className: listed.name, event: download.event, positions, rows, publication: null },
    sheetsByRow,
    sheetsIn: sheets.filter(({ counted }) => counted).length,
    missing,
    undecided,
    concerns: placed.filter(({ disagreeing, wideSpread }) => disagreeing.length > 0 || wideSpread),
    leftOut,
    provisional: missing.length + undecided.length > 0 || sheets.some(({ ride }) => !ride.entryId),
  };
}

const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

type Collated = { records: SheetRecord[]; deskClass: DeskClass };
const lastCollated = new WeakMap<Download, { listed: ListedClass[]; parts: Collated[]; classes: DeskClass[] }>();

/** Every class's placings. Only a class whose records changed is collated again, and if none did the list is the same. */
export function collateEvent(download: Download, records: SheetRecord[]): DeskClass[] {
  const last = lastCollated.get(download);
  const listed = last?.listed ?? classesIn(download);
  const byClass = groupBy(records, ({ ride }) => ride.classId);
  const parts = listed.map((each, index) => {
    const [own, before] = [byClass.get(each.id) ?? [], last?.parts[index]];
    return before && sameItems(before.records, own)
      ? before
      : { records: own, deskClass: collateAtDesk(download, each, own) };
  });
  const classes = last && sameItems(last.parts, parts) ? last.classes : parts.map(({ deskClass }) => deskClass);
  lastCollated.set(download, { listed, parts, classes });
  return classes;
}
