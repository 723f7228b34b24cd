import * as z from 'zod';
import { OUTCOMES } from '../scoring/vocabulary';
import { Id, Instant, TimeZone } from './common';
import { JudgePosition } from './judges';

export const ResultRow = z.object({
  entryId: Id,
  riderName: z.string(),
  horseName: z.string(),
  bridleNo: z.int().nullable(),
  nonCompetitive: z.boolean(),
  place: z.int().nullable(),
  tieBrokenBy: z.enum(['collectives', 'median']).nullable(),
  percent: z.number().nullable(),
  /** Null until the sheet from C is in. */
  outcome: z.enum(OUTCOMES).nullable(),
  judges: z.array(
    z.object({
      position: JudgePosition,
      judgeName: z.string().nullable(),
      total: z.number().nullable(),
      percent: z.number().nullable(),
    }),
  ),
  missing: z.array(JudgePosition),
});
export type ResultRow = z.infer<typeof ResultRow>;

/** What the organiser should know before publishing. */
export const ResultsReview = z.object({
  /** Send this back when publishing, so that what goes out is what was on the screen. */
  fingerprint: z.string(),
  changedSincePublished: z.boolean(),
  openFlags: z.int(),
  missingSheets: z.int(),
  concerns: z.array(z.object({ entryId: Id, disagreeing: z.array(JudgePosition), wideSpread: z.boolean() })),
});
export type ResultsReview = z.infer<typeof ResultsReview>;

/** The organiser gets the live collation and a `review`; everyone else gets what was last published. */
export const ClassResults = z.object({
  classId: Id,
  className: z.string(),
  event: z.object({ id: Id, name: z.string(), timezone: TimeZone }),
  positions: z.array(JudgePosition),
  rows: z.array(ResultRow),
  publication: z.object({ publishedAt: Instant, provisional: z.boolean() }).nullable(),
  review: ResultsReview.optional(),
});
export type ClassResults = z.infer<typeof ClassResults>;

/** Lets an organiser see the published results as riders do. */
export const ResultsQuery = z.object({ published: z.stringbool().default(false) });

export const PublishRequest = z.object({
  classId: Id,
  published: z.boolean().default(true),
  provisional: z.boolean().default(false),
  fingerprint: z.string().max(100).optional(),
});
export type PublishRequest = z.infer<typeof PublishRequest>;

/** How far a class's judging and publishing have come. */
export const ClassProgress = ResultsReview.pick({
  changedSincePublished: true,
  openFlags: true,
  missingSheets: true,
}).extend({ classId: Id, sheetsIn: z.int(), publication: ClassResults.shape.publication });
export type ClassProgress = z.infer<typeof ClassProgress>;
