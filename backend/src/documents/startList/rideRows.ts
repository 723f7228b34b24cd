import type { SkippedRow } from '@equestrian/core/api/imports';
import type { Problems } from '../table/problems';
import { filledCells, oneLine, shortened, type Row, type Sheet } from '../table/rows';
import type { ClassFinder } from './classNames';
import { columnsOf, type Columns, type Field } from './columns';
import { isInterlude, isNote, namesNobody, saysScratched } from './interludes';

/** A row that is meant as a ride, not yet checked. */
export interface RideRow extends Row {
  columns: Columns;
  /** The heading or sheet name that it sits under. */
  heading: string;
}

export const cellOf = ({ cells, columns }: Pick<RideRow, 'cells' | 'columns'>, field: Field): string =>
  cells[columns.indexOf[field] ?? -1] ?? '';

export function riderOf(row: RideRow): string {
  const [first, last] = [cellOf(row, 'firstName'), cellOf(row, 'lastName')];
  return cellOf(row, 'rider') || (first.endsWith(` ${last}`) ? first : `${first} ${last}`.trim());
}

const LOOKS_LIKE_HEADING = /^class\b|^(arena|ring) \w+ ?[-–—:,] ?\w/i;

function kindOf(row: RideRow, classes: ClassFinder<unknown>): 'ride' | 'heading' | 'other' {
  const [rider, horse] = [riderOf(row), cellOf(row, 'horse')];
  if (saysScratched(cellOf(row, 'status')) || saysScratched(cellOf(row, 'time'))) return 'other';
  const filled = filledCells(row);
  const [first = ''] = filled;
  const isAlone = new Set(filled).size === 1;
  // Also when it is none of the event's classes, or its rides would fall into the class above.
  if (isAlone && (classes.inHeading(first) || (!filled.some(isInterlude) && LOOKS_LIKE_HEADING.test(first))))
    return 'heading';
  if (namesNobody(rider) && namesNobody(horse)) {
    if (filled.some(isInterlude) || filled.every(namesNobody)) return 'other';
    if (/\p{L}/u.test(rider + horse) || (cellOf(row, 'bridleNo') && cellOf(row, 'class'))) return 'ride';
  } else if (rider && horse && rider !== horse) {
    return 'ride';
  }
  if (isNote(first) && !classes.named(first)) return 'other';
  // Half a ride is a mistake to report, never a row to pass over.
  if (!namesNobody(rider) || !namesNobody(horse)) return filled.length > 1 && isAlone ? 'heading' : 'ride';
  return cellOf(row, 'time') && !isAlone ? 'other' : 'heading';
}

/** Tells the rides from the titles, headers, headings, breaks and totals around them. */
export function findRideRows(
  sheets: Sheet[],
  classes: ClassFinder<unknown>,
  problems: Problems,
): { rideRows: RideRow[]; skipped: SkippedRow[]; hasHeader: boolean } {
  const rideRows: RideRow[] = [];
  const skipped: SkippedRow[] = [];
  let hasHeader = false;
  for (const sheet of sheets) {
    let columns: Columns | null = null;
    let heading = classes.named(sheet.name) ? sheet.name : '';
    for (const row of sheet.rows) {
      const header = columnsOf(row);
      if (header) {
        if (header.fault) problems.add(row, header.fault);
        columns = header;
        hasHeader = true;
        continue;
      }
      const text = oneLine(filledCells(row).join(', '));
      const candidate = columns && { ...row, columns, heading };
      const kind = candidate ? kindOf(candidate, classes) : classes.inHeading(text) ? 'heading' : 'other';
      if (candidate && kind === 'ride') rideRows.push(candidate);
      else skipped.push({ place: row.place, text: shortened(text, 100) });
      if (kind === 'heading') heading = text;
    }
  }
  return { rideRows, skipped, hasHeader };
}
