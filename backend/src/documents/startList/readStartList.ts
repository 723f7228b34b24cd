import { Email } from '@equestrian/core/api/common';
import { BridleNo } from '@equestrian/core/api/events';
import { IMPORT_ROW_LIMIT, type Combination, type SkippedRow } from '@equestrian/core/api/imports';
import { plural } from '@equestrian/core/text/plural';
import { groupBy } from '@equestrian/core/lists/groupBy';
import type { Problems } from '../table/problems';
import { oneLine, quoted, shortened, tooManyRows, unreadable, type Sheet } from '../table/rows';
import { classFinder, type ClassFinder } from './classNames';
import { cellOf, findRideRows, riderOf, type RideRow } from './rideRows';
import { readTime, type EventDays, type TimeReading } from './times';

export interface ListedClass {
  id: string;
  name: string;
  startTime: string;
}

export interface ListedRide extends Combination {
  place: string;
  theClass: ListedClass;
  bridleNo: number | null;
  startTime: string | null;
  email: string | null;
  extras: Record<string, string>;
}

type Complain = (cause: string) => null;

const NAME_LIMIT = 120;
const EXTRA_LIMIT = 2000;
const BLANK = /^([-–—?.]*|n\/?a|tb[acd]|none|null|nil)$/i;

function readName(cell: string, what: string, complain: Complain): string | null {
  if (!/[\p{L}\p{N}]/u.test(cell)) return complain(`The ${what}'s name is missing.`);
  if (/^#[A-Z/0]+[!?]?$/.test(cell)) return complain(`The ${what}'s name is a formula error, ${cell}.`);
  if (cell.includes('\n') && /[,;]/.test(cell))
    return complain(`The ${what}'s name runs into the next row. Look for a stray quotation mark.`);
  if (cell.length > NAME_LIMIT) return complain(`The ${what}'s name is over ${NAME_LIMIT} characters.`);
  if (/\uFFFD|\p{L}\?\p{L}/u.test(cell))
    return complain(`${quoted(cell)} has lost a letter. Retype it, and save as .xlsx or “CSV UTF-8”.`);
  return oneLine(cell);
}

function readBridleNo(cell: string, complain: Complain): number | null {
  if (BLANK.test(cell)) return null;
  const digits = /^(?:#|no\.?|')? ?(\d+|\d\d?[, ]\d{3})(?:[.,]00?)?$/i.exec(cell)?.[1]?.replace(/\D/, '');
  return (
    BridleNo.safeParse(Number(digits)).data ??
    complain(`${quoted(cell)} isn't a bridle number. Use a whole number from 1 to 99999.`)
  );
}

function readEmail(cell: string, complain: Complain): string | null {
  if (BLANK.test(cell)) return null;
  const address = cell.replace(/^mailto:/i, '').replace(/^[^<>@]*<(.*)>$/, '$1');
  return Email.safeParse(address).data ?? complain(`${quoted(cell)} isn't one email address.`);
}

function readExtras({ cells, columns }: RideRow, complain: Complain): Record<string, string> {
  if (cells.slice(columns.width).some(Boolean)) {
    complain(
      'It has more cells than the header. Put a name that holds a comma in quotation marks, or give the column a header.',
    );
  }
  const extras = columns.extras
    .map(([index, header]) => [header, cells[index] ?? ''] as const)
    .filter(([, value]) => value);
  for (const [header, value] of extras)
    if (value.length > EXTRA_LIMIT) complain(`${quoted(header)} is over ${EXTRA_LIMIT} characters.`);
  return Object.fromEntries(extras);
}

/** Each row's class. A name that is unknown is reported once, on its first row. */
function readClasses(
  rows: RideRow[],
  classes: readonly ListedClass[],
  finder: ClassFinder<ListedClass>,
  problems: Problems,
): (ListedClass | undefined)[] {
  const cells = rows.map((row) => cellOf(row, 'class'));
  // Merged cells name a class once, on its first ride. In a list that repeats the name, a blank is an oversight.
  const isMerged = !cells.some((cell, index) => cell && cell === cells[index - 1]);
  const unknown: { written: string; row: RideRow }[] = [];
  let above = '';
  const found = rows.map((row, index) => {
    if (row.heading !== rows[index - 1]?.heading) above = '';
    const name = cells[index] || (isMerged ? above : '');
    above = name;
    const theClass = name ? finder.named(name) : finder.inHeading(row.heading);
    const written = name || row.heading;
    if (!theClass) unknown.push({ written, row });
    return theClass;
  });

  const known = shortened(classes.map(({ name }) => name).join(', '), 200);
  for (const [name, [first, ...others]] of groupBy(unknown, ({ written }) => written)) {
    const cause = name
      ? `This event has no class called ${quoted(name)}. Add it, or use one of: ${known}.`
      : 'The class is missing. Give it in a Class column.';
    problems.add(
      first.row,
      others.length > 0 ? `${cause} The same goes for ${plural(others.length, 'more row')}.` : cause,
    );
  }
  return found;
}

/** The rides that a start list holds. Whatever is wrong with a row goes into `problems`. */
export function readStartList(
  sheets: Sheet[],
  event: EventDays,
  classes: readonly ListedClass[],
  problems: Problems,
): { rides: ListedRide[]; skipped: SkippedRow[] } {
  const finder = classFinder(classes);
  const { rideRows, skipped, hasHeader } = findRideRows(sheets, finder, problems);
  if (!hasHeader) {
    const start = skipped[0] ? `The file starts ${quoted(skipped[0].text)}.` : 'The file is empty.';
    throw unreadable(`${start} It needs a header row with the columns Class, Rider and Horse.`);
  }
  if (rideRows.length === 0) throw unreadable('There are no rides under the header row.');
  if (rideRows.length > IMPORT_ROW_LIMIT) throw tooManyRows();

  // Working in a time zone is slow, and a long list repeats its times.
  const times = new Map<string, TimeReading>();
  function timeOf(row: RideRow, theClass: ListedClass, complain: Complain): string | null {
    const [time, date] = [oneLine(cellOf(row, 'time')), cellOf(row, 'date')];
    if (BLANK.test(time)) return null;
    const key = [time, date, theClass.startTime].join('\t');
    const reading = times.get(key) ?? readTime(time, date, theClass.startTime, event);
    times.set(key, reading);
    return 'fault' in reading ? complain(reading.fault) : reading.instant;
  }

  const classOfRow = readClasses(rideRows, classes, finder, problems);
  const rides = rideRows.flatMap((row, index) => {
    const complain: Complain = (cause) => {
      problems.add(row, cause);
      return null;
    };
    const theClass = classOfRow[index];
    const riderName = readName(riderOf(row), 'rider', complain);
    const horseName = readName(cellOf(row, 'horse'), 'horse', complain);
    const details = {
      bridleNo: readBridleNo(cellOf(row, 'bridleNo'), complain),
      startTime: theClass ? timeOf(row, theClass, complain) : null,
      email: readEmail(cellOf(row, 'email'), complain),
      extras: readExtras(row, complain),
    };
    return theClass && riderName && horseName ? { place: row.place, theClass, riderName, horseName, ...details } : [];
  });
  return { rides, skipped };
}
