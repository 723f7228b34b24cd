import * as z from 'zod';
import { ENTRY_STATUSES } from '../events/status';
import { freeText, Instant } from './common';
import { Movement } from './tests';

export const IMPORT_MEGABYTES = 5;
export const IMPORT_BYTE_LIMIT = IMPORT_MEGABYTES * 1024 * 1024;
export const IMPORT_ROW_LIMIT = 10_000;
export const FILE_TOO_LARGE = `That file is over ${IMPORT_MEGABYTES} MB. Save just the list as CSV or .xlsx, without pictures, and try again.`;

export const ImportQuery = z.object({ preview: z.stringbool().default(false) });

/** Whether each near match is the entry that the event already has, by the question's id. */
export const NearMatchAnswers = z.record(z.string(), z.enum(['same', 'different']));
export type NearMatchAnswers = z.infer<typeof NearMatchAnswers>;

const Combination = z.object({ riderName: z.string(), horseName: z.string() });
export type Combination = z.infer<typeof Combination>;

const RideInClass = Combination.extend({ className: z.string(), bridleNo: z.int().nullable() });

export const ImportedRow = RideInClass.extend({
  /** "Row 7", or "Saturday, row 7" in a workbook of several sheets. */
  place: z.string(),
  startTime: Instant.nullable(),
  /** `question` waits on the answer to a near match. */
  action: z.enum(['new', 'changed', 'unchanged', 'question']),
  /** The near match that decides whether this row is new. */
  questionId: z.string().nullable(),
  changes: z.array(z.object({ what: z.string(), from: z.string().nullable(), to: z.string() })),
  /** An import never changes this: a scratched ride stays scratched. */
  status: z.enum(ENTRY_STATUSES),
});
export type ImportedRow = z.infer<typeof ImportedRow>;

export const NearMatch = z.object({
  id: z.string(),
  inFile: Combination,
  inEvent: Combination,
  classNames: z.array(z.string()),
  answer: NearMatchAnswers.valueType.nullable(),
});
export type NearMatch = z.infer<typeof NearMatch>;

export const SkippedRow = z.object({ place: z.string(), text: z.string() });
export type SkippedRow = z.infer<typeof SkippedRow>;

export const ImportReport = z.object({
  rows: z.array(ImportedRow),
  questions: z.array(NearMatch),
  /** Confirmed entries that the file leaves out. They are kept. */
  notInFile: z.array(RideInClass),
  /** Rows that were not read as rides. */
  skipped: z.array(SkippedRow),
});
export type ImportReport = z.infer<typeof ImportReport>;

export const PastedTest = z.object({ text: freeText(100_000) });

export const TestReading = z.object({
  /** The title above the movements, if there is one. */
  name: z.string().nullable(),
  movements: z.array(Movement),
  printedMax: z.int().nullable(),
});
export type TestReading = z.infer<typeof TestReading>;
