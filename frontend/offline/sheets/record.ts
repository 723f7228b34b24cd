import type { SheetContent } from '@equestrian/core/api/sheets';
import type { DressageTest } from '@equestrian/core/api/tests';
import { POSITIONS } from '@equestrian/core/scoring/vocabulary';
import { blankSheet, contentKey } from '@equestrian/core/sheets/content';
import * as z from 'zod';
import { storedWith } from '../storage/format';

const Content = storedWith<SheetContent>('marks');
const Test = storedWith<DressageTest>('movements');

/** One of the event's judges, or with a null id a substitute. */
export const SheetJudge = z.object({ id: z.string().nullable(), name: z.string() });
export type SheetJudge = z.infer<typeof SheetJudge>;

/** A spare or practice sheet has null ids and empty names. */
const Ride = z.object({
  entryId: z.string().nullable(),
  classId: z.string(),
  className: z.string(),
  arena: z.string(),
  position: z.enum(POSITIONS),
  riderId: z.string().nullable(),
  horseId: z.string().nullable(),
  riderName: z.string(),
  horseName: z.string(),
  bridleNo: z.number().nullable(),
  drawOrder: z.number().nullable(),
  startTime: z.string().nullable(),
  scratched: z.boolean(),
  nonCompetitive: z.boolean(),
});
export type Ride = z.infer<typeof Ride>;
type RideIds = Pick<Ride, 'classId' | 'riderId' | 'horseId'>;

export const NO_RIDER = {
  entryId: null,
  riderId: null,
  horseId: null,
  riderName: '',
  horseName: '',
  drawOrder: null,
  startTime: null,
  scratched: false,
  nonCompetitive: false,
};

/** The server's answer to one exact revision. `at` is by the server's clock. */
const Receipt = z.object({
  revision: z.number(),
  epoch: z.string(),
  at: z.string(),
  result: z.enum(['saved', 'flagged', 'refused']),
  message: z.string().nullable(),
});
export type Receipt = z.infer<typeof Receipt>;

/** Fixed when it is made, but for its receipt. */
const Submission = z.object({
  id: z.string(),
  revision: z.number(),
  updatedAt: z.string(),
  content: Content,
  ride: Ride,
  testId: z.string().nullable(),
  /** How marks came to the desk. Absent on a judge's own sheet. */
  source: z.enum(['relayed', 'typed']).optional(),
  judge: SheetJudge.nullable(),
  signatureId: z.string().nullable(),
  amendmentReason: z.string().nullable(),
  receipt: Receipt.nullable(),
});
export type Submission = z.infer<typeof Submission>;

/** One side of an exchange of marks. `unfinished` is all that the other side needs, and goes once that is stored. */
const Move = z.object({
  id: z.string(),
  unfinished: z
    .object({ sheetId: z.string(), ride: Ride, test: Test.nullable(), gave: Content, took: Content })
    .nullable(),
});
export type Move = z.infer<typeof Move>;

/** A touched sheet: its marks, what they were marked on and their sync state, all under one key. */
export const SheetRecord = z.object({
  folderId: z.string(),
  sheetId: z.string(),
  /** Rises with every change to the draft and every submission. */
  revision: z.number(),
  updatedAt: z.string(),
  ride: Ride,
  /** Null at the desk, in a class with no test. */
  test: Test.nullable(),
  judge: SheetJudge.nullable(),
  /** Null while the sheet is locked. */
  draft: Content.nullable(),
  /** The draft is an amendment in the making, and stays on the device until it is submitted. */
  amending: z.boolean(),
  draftReceipt: Receipt.nullable(),
  submissions: z.array(Submission),
  /** Marks that gave way to others without anyone choosing so. They stay until someone does. */
  setAside: z.array(Content),
  moves: z.array(Move),
  /** At the desk: the `marksKey` of the version that counts in its placings, and what it was chosen from. */
  choice: z.object({ marks: z.string(), among: z.array(z.string()) }).optional(),
});
export type SheetRecord = z.infer<typeof SheetRecord>;

export function newRecord(
  start: Pick<SheetRecord, 'folderId' | 'sheetId' | 'ride' | 'test' | 'judge' | 'updatedAt'>,
): SheetRecord {
  return {
    ...start,
    revision: 0,
    draft: null,
    amending: false,
    draftReceipt: null,
    submissions: [],
    setAside: [],
    moves: [],
  };
}

export const sameRide = (a: RideIds, b: RideIds): boolean =>
  a.classId === b.classId && a.riderId === b.riderId && a.horseId === b.horseId;

export const sameContent = (a: SheetContent, b: SheetContent): boolean => contentKey(a) === contentKey(b);
export const isBlank = (content: SheetContent): boolean => sameContent(content, blankSheet());

export const latestContent = (record: SheetRecord): SheetContent | null =>
  record.draft ?? record.submissions.at(-1)?.content ?? null;

export function hasMarks(record: SheetRecord): boolean {
  return record.submissions.length > 0 || record.amending || (record.draft !== null && !isBlank(record.draft));
}

export function withSetAside(record: SheetRecord, content: SheetContent | null): SheetRecord {
  const kept = [
    blankSheet(),
    latestContent(record),
    ...record.setAside,
    ...record.submissions.map((each) => each.content),
  ];
  if (!content || kept.some((each) => each && sameContent(each, content))) return record;
  return { ...record, setAside: [...record.setAside, content] };
}

export const isDelivered = ({ receipt }: Submission): boolean => receipt !== null && receipt.result !== 'refused';
