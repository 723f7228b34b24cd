import * as z from 'zod';
import { OUTCOMES, TOP_MARK } from '../scoring/vocabulary';
import { COMMENT_LIMIT, REMARKS_LIMIT } from '../sheets/content';
import { freeText, Id, Instant, line, ServerIdentity } from './common';
import { BridleNo, ShowClass, ShowEvent } from './events';
import { Judge, JudgePosition } from './judges';
import { DressageTest, MOVEMENT_LIMIT, MovementNo, PenaltyAmount } from './tests';

export const SYNC_BATCH_LIMIT = 500;

const MARK_RULE = 'Marks run from 0 to 10 in half steps.';

export const SheetId = z.string().regex(/^(spare-[0-9a-f-]{36}|[0-9a-f-]{36}-[CEBHM])$/, 'That is not a sheet id.');

export const MarkRow = z.object({
  no: MovementNo,
  /** Null where there is a comment but no mark yet. */
  mark: z.number(MARK_RULE).min(0, MARK_RULE).max(TOP_MARK, MARK_RULE).multipleOf(0.5, MARK_RULE).nullable(),
  comment: freeText(COMMENT_LIMIT).default(''),
});
export type MarkRow = z.infer<typeof MarkRow>;

/** The movement at which an error of course or a technical fault happened. */
export const Incident = z.object({ kind: z.enum(['error', 'fault']), no: MovementNo });
export type Incident = z.infer<typeof Incident>;

export const SheetContent = z.object({
  marks: z
    .array(MarkRow)
    .max(MOVEMENT_LIMIT)
    .refine((marks) => new Set(marks.map(({ no }) => no)).size === marks.length, 'A movement is marked twice.'),
  errors: z.int().min(0).max(10),
  /** An amount in the test's technical unit. */
  technicalPenalty: PenaltyAmount,
  incidents: z.array(Incident).max(100).default([]),
  outcome: z.enum(OUTCOMES).default('completed'),
  outcomeReason: freeText(COMMENT_LIMIT).default(''),
  remarks: freeText(REMARKS_LIMIT).default(''),
  /** Stands in for the marks. Only the organiser can give one. */
  typedPercent: z.number().min(0).max(100).multipleOf(0.001, 'Use at most 3 decimals.').optional(),
});
export type SheetContent = z.infer<typeof SheetContent>;

/** The ride as the tablet downloaded it, so that the server can tell when it has since changed. */
export const RideAsDownloaded = z.object({ classId: Id, testId: Id.nullable(), riderId: Id, horseId: Id });
export type RideAsDownloaded = z.infer<typeof RideAsDownloaded>;

export const SpareRide = z.object({ classId: Id, testId: Id, position: JudgePosition, bridleNo: BridleNo });
export type SpareRide = z.infer<typeof SpareRide>;

export const SheetUpload = SheetContent.extend({
  id: SheetId,
  /**
   * From an organiser's account or whole-event tablet only. `relayed`: a judge's submitted marks without their words.
   * `typed`: a paper sheet, or a `typedPercent`, which no other upload can carry. Absent on a judge's own sheet.
   */
  source: z.enum(['relayed', 'typed']).optional(),
  revision: z.int32().min(0),
  status: z.enum(['draft', 'submitted']),
  /** For the tablet's own use: device clocks decide nothing, so a wrong one must not get a sheet refused. */
  localUpdatedAt: z.string().max(40),
  ride: RideAsDownloaded.optional(),
  /** Required when `id` is a spare sheet's. */
  spare: SpareRide.optional(),
  /** Makes this a judge's correction to a sheet that was already submitted. */
  amendmentReason: line('what was wrong', COMMENT_LIMIT).optional(),
  signatureId: Id.optional(),
  /** On a whole-event tablet: who judged, one of the event's judges or else a substitute. */
  judgeId: Id.optional(),
  /** Used when there is no `judgeId`, or the server does not know it. */
  substituteName: line("the substitute's name").optional(),
});
export type SheetUpload = z.infer<typeof SheetUpload>;

/** `path` is SVG path data (M and L commands) in a box of `SIGNATURE_BOX`. */
export const Signature = z.object({
  id: Id,
  path: z
    .string()
    .max(40_000)
    .regex(/^[ML\d .,-]+$/),
});
export type Signature = z.infer<typeof Signature>;

export const SyncRequest = z.object({
  deviceId: Id,
  sheets: z.array(SheetUpload).max(SYNC_BATCH_LIMIT),
  /** Each signature that the sheets refer to, sent once. */
  signatures: z.array(Signature).max(50).optional(),
});
export type SyncRequest = z.infer<typeof SyncRequest>;

export const SyncResult = z.object({
  id: z.string(),
  revision: z.number(),
  result: z.enum(['saved', 'flagged', 'refused']),
  /** Why the sheet was refused or flagged, worded for the judge. */
  message: z.string().optional(),
});
export type SyncResult = z.infer<typeof SyncResult>;

/** One result for each sheet sent, in the same order. */
export const SyncReply = ServerIdentity.extend({ results: z.array(SyncResult) });
export type SyncReply = z.infer<typeof SyncReply>;

export const DownloadedSheet = z.object({
  id: z.string(),
  entryId: Id,
  classId: Id,
  position: JudgePosition,
  riderId: Id,
  horseId: Id,
  riderName: z.string(),
  horseName: z.string(),
  bridleNo: z.int().nullable(),
  drawOrder: z.int().nullable(),
  startTime: Instant.nullable(),
  scratched: z.boolean(),
  nonCompetitive: z.boolean(),
  status: z.enum(['blank', 'draft', 'submitted']),
  /** The counted version if submitted, else the latest draft from any device. */
  content: SheetContent.optional(),
  /** The test that the counted version is scored on, which is not always its class's. */
  scoredOn: Id.nullish(),
});
export type DownloadedSheet = z.infer<typeof DownloadedSheet>;

export const DownloadedClass = ShowClass.pick({
  id: true,
  name: true,
  arena: true,
  testId: true,
  startTime: true,
  intervalMin: true,
  tieBreak: true,
  panelRounding: true,
});
export type DownloadedClass = z.infer<typeof DownloadedClass>;

export const EventDownload = ServerIdentity.extend({
  event: ShowEvent,
  /** Whose sheets these are; null when the download holds the whole event. */
  judgeId: Id.nullable(),
  judges: z.array(Judge),
  classes: z.array(DownloadedClass),
  tests: z.array(DressageTest),
  /** In running order. */
  sheets: z.array(DownloadedSheet),
  /** With the whole event: the rest of what is collated, which no tablet marks for want of a test or a judge. */
  deskOnly: z.object({ classes: z.array(DownloadedClass), sheets: z.array(DownloadedSheet) }).optional(),
});
export type EventDownload = z.infer<typeof EventDownload>;

/** An organiser who also judges gets their own sheets unless they ask for the whole event. */
export const DownloadQuery = z.object({ whole: z.stringbool().default(false) });
