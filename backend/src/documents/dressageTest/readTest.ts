import type { TestReading } from '@equestrian/core/api/imports';
import { Problems } from '../table/problems';
import { filledCells, plainWords, quoted, unreadable, type Row, type Sheet } from '../table/rows';
import { looseLines } from './looseLines';
import { readMovements, TOTAL } from './movements';
import { isTestHeader, tableLines } from './tableLines';

/** The largest total, since a test may also total its movements and its collectives separately. */
function printedMaxIn(rows: Row[]): number | null {
  const totals = rows
    .map((row) => plainWords(filledCells(row).join(' ')))
    .filter((words) => TOTAL.test(words) && !words.startsWith('sub'))
    .flatMap((words) => words.match(/\b[1-9]\d{1,2}0\b|\b[2-9]0\b/g) ?? []);
  return totals.length > 0 ? totals.reduce((largest, total) => Math.max(largest, Number(total)), 0) : null;
}

function readSheet({ rows }: Sheet): TestReading {
  const start = rows.findIndex(isTestHeader);
  const header = rows[start];
  const lines = header
    ? tableLines(
        header,
        rows.slice(start).filter((row) => !isTestHeader(row)),
      )
    : looseLines(rows);
  const problems = new Problems();
  const movements = readMovements(lines, problems);
  problems.refuseIfAny();
  const [title] = rows.slice(
    0,
    header
      ? start
      : Math.max(
          0,
          lines.findIndex(({ no }) => no !== null),
        ),
  );
  const name = title && filledCells(title).join(', ').slice(0, 120);
  return { name: name && !name.startsWith('sep=') ? name : null, movements, printedMax: printedMaxIn(rows) };
}

/** A dressage test's title, movements and printed maximum. */
export function readTest(sheets: Sheet[]): TestReading {
  const withHeader = sheets.filter(({ rows }) => rows.some(isTestHeader));
  const [sheet, another] = withHeader.length > 0 ? withHeader : sheets;
  if (sheet && another) {
    throw unreadable(
      `That workbook has more than one test: ${quoted(sheet.name)} and ${quoted(another.name)}. Save each on its own, or paste one.`,
    );
  }
  const reading = sheet && readSheet(sheet);
  if (!reading?.movements.length) {
    throw unreadable('No movements were found. Put one on each line, like “3. B Circle right 20 m x2”.');
  }
  return reading;
}
