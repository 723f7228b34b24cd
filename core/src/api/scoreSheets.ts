import * as z from 'zod';
import { Instant } from './common';
import { OwnEntry } from './entries';
import { JudgePosition } from './judges';
import { ResultRow } from './results';
import { Movement } from './tests';

export const MarkedMovement = Movement.extend({
  mark: z.number().nullable(),
  comment: z.string(),
  /** Its errors and faults, in words. */
  penalties: z.array(z.string()),
});
export type MarkedMovement = z.infer<typeof MarkedMovement>;

/** One judge's sheet as it counted, so with the lead judge's errors, faults and outcome. */
export const JudgedSheet = z.object({
  position: JudgePosition,
  judgeName: z.string().nullable(),
  testName: z.string().nullable(),
  /** Empty when the sheet has no marks or comments, as with a typed percentage. */
  movements: z.array(MarkedMovement),
  remarks: z.string(),
  working: z.array(z.object({ label: z.string(), figure: z.string() })),
  /** Whatever else explains the sheet, such as a correction. */
  notes: z.array(z.string()),
  /** A path in `SIGNATURE_BOX`. */
  signature: z.string().nullable(),
});
export type JudgedSheet = z.infer<typeof JudgedSheet>;

/** A ride's sheets as last published, for its rider and the organiser. The app and the PDF both show exactly this. */
export const ScoreSheet = OwnEntry.pick({ className: true, event: true }).extend({
  publishedAt: Instant,
  result: ResultRow.extend({ provisional: z.boolean() }),
  sheets: z.array(JudgedSheet),
});
export type ScoreSheet = z.infer<typeof ScoreSheet>;
