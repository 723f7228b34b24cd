import * as z from 'zod';
import { POSITIONS } from '../scoring/vocabulary';
import { Email, Id, Instant, line } from './common';
import { ListedEvent } from './events';

export const JudgePosition = z.enum(POSITIONS, 'Choose a position.');

export const Assignment = z.object({ classId: Id, position: JudgePosition });
export type Assignment = z.infer<typeof Assignment>;

/** Stands for every class that is in the arena at the time. */
const ArenaAssignment = z.object({ arena: line('an arena', 60), position: JudgePosition });

export const JudgeDetails = z.object({
  name: line("the judge's name"),
  email: Email.nullish(),
  assignments: z.array(z.union([Assignment, ArenaAssignment])).max(500),
});
export type JudgeDetails = z.infer<typeof JudgeDetails>;

export const Replacement = JudgeDetails.omit({ assignments: true }).extend({
  /** Left signed in, the outgoing judge's tablets still deliver their sheets, flagged. */
  revokeTablets: z.boolean().default(false),
});
export type Replacement = z.infer<typeof Replacement>;

export const Judge = z.object({ id: Id, name: z.string(), assignments: z.array(Assignment) });
export type Judge = z.infer<typeof Judge>;

export const ListedJudge = Judge.extend({ email: z.string().nullable(), tablets: z.int() });
export type ListedJudge = z.infer<typeof ListedJudge>;

export const JudgeParams = z.object({ id: Id, judgeId: Id });

export const TabletCode = z.object({ code: z.string(), expiresAt: Instant });
export type TabletCode = z.infer<typeof TabletCode>;

/** A row on Judge home. `judge` is null on a whole-event tablet. */
export const AssignedEvent = ListedEvent.extend({
  judge: Judge.pick({ id: true, name: true }).nullable(),
  classes: z.array(z.object({ id: Id, name: z.string(), arena: z.string(), position: JudgePosition })),
});
export type AssignedEvent = z.infer<typeof AssignedEvent>;
