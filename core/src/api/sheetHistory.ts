import * as z from 'zod';
import { COMMENT_LIMIT } from '../sheets/content';
import { VERSION_SOURCES, type VersionSource } from '../sheets/sources';
import { Id, Instant, line, optionalLine, TimeZone } from './common';
import { AwaitedSheet } from './desk';
import { Flag, SheetVersion } from './flags';
import { JudgePosition } from './judges';
import { SheetContent, SheetId } from './sheets';
import { DressageTest } from './tests';

export const SheetParams = z.object({ sheetId: SheetId });

export const PastVersion = SheetVersion.extend({
  source: z.enum(Object.keys(VERSION_SOURCES) as VersionSource[]),
  /** A judge's own sheet, whose marks had come ahead of it. */
  onlyAddsWords: z.boolean(),
  /** The organiser who typed, imported or changed it. */
  addedByName: z.string().nullable(),
  flag: z
    .object({
      reason: Flag.shape.reason,
      decision: z.enum(['accepted', 'declined']).nullable(),
      settledByName: z.string().nullable(),
      settledAt: Instant.nullable(),
    })
    .nullable(),
});
export type PastVersion = z.infer<typeof PastVersion>;

export const SheetHistory = AwaitedSheet.extend({
  entryId: Id,
  classId: Id,
  eventId: Id,
  timezone: TimeZone,
  /** The class's panel. */
  positions: z.array(JudgePosition),
  /** The test to type its marks against. */
  test: DressageTest.nullable(),
  countedId: Id.nullable(),
  /** The latest unfinished marks from a tablet, while no version counts. */
  draft: SheetContent.nullable(),
  /** Oldest first. */
  versions: z.array(PastVersion),
});
export type SheetHistory = z.infer<typeof SheetHistory>;

export const ChangeReason = line('the reason', COMMENT_LIMIT);

/** `seen` is the `countedId` that was on the screen. If another version counts by now, the change is refused. */
const Seen = z.object({ seen: Id.nullable() });

export const SheetChange = z.discriminatedUnion('kind', [
  /** A paper sheet or a percentage. Over a counted version it is a correction, and needs a reason. */
  Seen.extend({ kind: z.literal('type'), content: SheetContent, reason: optionalLine(COMMENT_LIMIT).default('') }),
  Seen.extend({ kind: z.literal('void'), reason: ChangeReason }),
  /** To another ride or position in the class. If a version counts there, the two are swapped. */
  Seen.extend({ kind: z.literal('move'), to: SheetId, seenThere: Id.nullable(), reason: ChangeReason }),
]);
export type SheetChange = z.infer<typeof SheetChange>;

export const ClassEditions = z.object({
  test: DressageTest.nullable(),
  /** Null unless the test has been corrected since the class took it. */
  latest: DressageTest.nullable(),
});
export type ClassEditions = z.infer<typeof ClassEditions>;

export const RescoreRequest = z.object({ testId: Id });

export const RescoreReport = z.object({
  rescored: z.int(),
  /** Typed percentages have no marks to rescore, and stand as they are. */
  typedPercents: z.int(),
});
export type RescoreReport = z.infer<typeof RescoreReport>;
