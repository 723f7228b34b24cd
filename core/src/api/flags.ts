import * as z from 'zod';
import { FLAG_REASONS, type FlagReason } from '../sheets/flagReasons';
import { Id, Instant } from './common';
import { JudgePosition } from './judges';
import { SheetContent } from './sheets';
import { DressageTest } from './tests';

export const SheetVersion = z.object({
  id: Id,
  content: SheetContent,
  test: DressageTest.nullable(),
  judgeName: z.string().nullable(),
  /** The judge's reason for an amendment, or the organiser's for a correction. */
  reason: z.string().nullable(),
  receivedAt: Instant,
});
export type SheetVersion = z.infer<typeof SheetVersion>;

export const Flag = z.object({
  id: Id,
  sheetId: z.string(),
  reason: z.enum(Object.keys(FLAG_REASONS) as FlagReason[]),
  classId: Id,
  className: z.string(),
  position: JudgePosition,
  /** Null, with the names, for a spare sheet. */
  entryId: Id.nullable(),
  riderName: z.string().nullable(),
  horseName: z.string().nullable(),
  bridleNo: z.int().nullable(),
  flagged: SheetVersion,
  counted: SheetVersion.nullable(),
});
export type Flag = z.infer<typeof Flag>;

export const FlagDecision = z.object({
  /** True counts the flagged version; false leaves the sheet as it stands. */
  accept: z.boolean(),
  /** The ride that a spare sheet belongs to. */
  entryId: Id.optional(),
  /** The counted version that was on the screen. If another counts by now, accepting is refused. */
  seen: Id.nullish(),
});
export type FlagDecision = z.infer<typeof FlagDecision>;
