import type { ListedEntry } from '@equestrian/core/api/entries';
import type { ClassResults, ResultRow } from '@equestrian/core/api/results';
import { POSITIONS } from '@equestrian/core/scoring/vocabulary';
import { stringify } from 'csv-stringify/sync';
import writeWorkbook from 'write-excel-file/node';
import { outcomeWords, percentAt, remarksOn, standingOf } from './wording';

type Value = string | number | null;

/** A scratched ride has no `row`. */
interface Line {
  results: ClassResults;
  ride: ListedEntry;
  row?: ResultRow;
}

interface Column {
  heading: string;
  isPercent?: boolean;
  read(line: Line): Value;
}

export interface ResultsTable {
  columns: Column[];
  lines: Line[];
}

/** Only what a spreadsheet gives back unchanged, so 0412… and a microchip's 15 digits stay text. */
const PLAIN_NUMBER = /^(0|[1-9]\d{0,8})(\.\d{0,4}[1-9])?$/;

function extraColumn(heading: string): Column {
  return {
    heading,
    read({ ride: { extras } }) {
      const text = (Object.hasOwn(extras, heading) && extras[heading]) || null;
      return text && PLAIN_NUMBER.test(text) ? Number(text) : text;
    },
  };
}

function judgeColumns(position: string): Column[] {
  return [
    { heading: `${position} %`, isPercent: true, read: ({ row }) => (row ? percentAt(row, position) : null) },
    {
      heading: `${position} judge`,
      read: ({ row }) => row?.judges.find((judge) => judge.position === position)?.judgeName ?? null,
    },
  ];
}

/** Each class in its order of placing, then its scratchings. */
export function resultsTable(classes: ClassResults[], rides: ListedEntry[]): ResultsTable {
  const byId = new Map(rides.map((ride) => [ride.id, ride]));
  const scratched = rides.filter(({ status }) => status === 'scratched');
  const lines = classes.flatMap((results): Line[] => [
    ...results.rows.flatMap((row) => {
      const ride = byId.get(row.entryId);
      return ride ? { results, ride, row } : [];
    }),
    ...scratched.filter(({ classId }) => classId === results.classId).map((ride) => ({ results, ride })),
  ]);
  const panel = POSITIONS.filter((position) => classes.some(({ positions }) => positions.includes(position)));
  const extras = new Set(lines.flatMap(({ ride }) => Object.keys(ride.extras)));
  const columns: Column[] = [
    { heading: 'Class', read: ({ results }) => results.className },
    { heading: 'Place', read: ({ row }) => row?.place ?? null },
    { heading: 'Bridle', read: ({ ride }) => ride.bridleNo },
    { heading: 'Rider', read: ({ ride }) => ride.riderName },
    { heading: 'Horse', read: ({ ride }) => ride.horseName },
    { heading: 'Percentage', isPercent: true, read: ({ row }) => row?.percent ?? null },
    { heading: 'Outcome', read: ({ row }) => (row ? outcomeWords(row) : 'Scratched') },
    ...panel.flatMap(judgeColumns),
    { heading: 'Notes', read: ({ row }) => (row && remarksOn(row)) || null },
    { heading: 'Results', read: ({ results }) => standingOf(results) },
    ...[...extras].map(extraColumn),
  ];
  return { columns, lines };
}

/** The byte order mark makes Excel read accents. Text that would start a formula gets an apostrophe. */
export function asCsv({ columns, lines }: ResultsTable): Buffer {
  const records = [
    columns.map(({ heading }) => heading),
    ...lines.map((line) => columns.map(({ read }) => read(line))),
  ];
  return Buffer.from(
    stringify(records, { bom: true, escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ }),
  );
}

const COLUMN_WIDTH = { margin: 3, most: 40 };

export function asWorkbook({ columns, lines }: ResultsTable): Promise<Buffer> {
  const headings = columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' as const }));
  const rows = lines.map((line) =>
    columns.map(({ read, isPercent }) => {
      const value = read(line);
      return isPercent && value !== null ? { value, format: '0.000' } : value;
    }),
  );
  const widths = columns.map(({ heading, read, isPercent }) => {
    const longest = lines.reduce(
      (most, line) => Math.max(most, `${read(line) ?? ''}`.length),
      Math.max(heading.length, isPercent ? 7 : 0),
    );
    return { width: Math.min(COLUMN_WIDTH.most, longest + COLUMN_WIDTH.margin) };
  });
  return writeWorkbook([headings, ...rows], { sheet: 'Results', columns: widths, stickyRowsCount: 1 }).toBuffer();
}
