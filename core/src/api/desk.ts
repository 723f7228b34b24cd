import * as z from 'zod';
import { Id, Instant, line } from './common';
import { JudgePosition } from './judges';

export const ArenaQuery = z.object({ arena: line('an arena', 60) });

/** A device that judges at an event. One signed in to a judge's own account is theirs, and cannot be revoked. */
export const EventTablet = z.object({
  id: Id,
  kind: z.enum(['code', 'whole-event', 'account']),
  /** On a whole-event tablet, whoever last judged on it. */
  judgeId: Id.nullable(),
  judgeName: z.string().nullable(),
  signedInAt: Instant,
  /** When it last downloaded the event or sent marks. */
  lastContact: Instant.nullable(),
});
export type EventTablet = z.infer<typeof EventTablet>;

export const TabletParams = z.object({ id: Id, tabletId: Id });

export const AwaitedSheet = z.object({
  sheetId: z.string(),
  className: z.string(),
  position: JudgePosition,
  bridleNo: z.int().nullable(),
  riderName: z.string(),
  horseName: z.string(),
});
export type AwaitedSheet = z.infer<typeof AwaitedSheet>;

export const JudgeAtWork = z.object({
  id: Id,
  name: z.string(),
  positions: z.array(JudgePosition),
  tablets: z.array(EventTablet),
  /** The ride being marked or, with none marked yet, the next. Null once they have reached the end. */
  current: AwaitedSheet.extend({ marked: z.int(), movements: z.int() }).nullable(),
});
export type JudgeAtWork = z.infer<typeof JudgeAtWork>;

export const LiveArena = z.object({
  /** The server's clock. */
  now: Instant,
  classes: z.array(
    z.object({ id: Id, name: z.string(), sheetsIn: z.int(), missingSheets: z.int(), openFlags: z.int() }),
  ),
  judges: z.array(JudgeAtWork),
  /** Missing, although that judge's sheet for a later ride is in. */
  passedOver: z.array(AwaitedSheet),
  /** As of the last marks from a tablet; below 0 is early. Null when there is nothing to go by, or nothing left to ride. */
  pace: z.object({ minutesLate: z.int(), asOf: Instant }).nullable(),
});
export type LiveArena = z.infer<typeof LiveArena>;
