import * as z from 'zod';
import { ENTRY_STATUSES } from '../events/status';
import { Id, Instant } from './common';
import { ShowEvent } from './events';
import { ResultRow } from './results';

export const Entry = z.object({
  id: Id,
  classId: Id,
  riderName: z.string(),
  horseName: z.string(),
  status: z.enum(ENTRY_STATUSES),
  bridleNo: z.int().nullable(),
  drawOrder: z.int().nullable(),
  startTime: Instant.nullable(),
  nonCompetitive: z.boolean(),
});
export type Entry = z.infer<typeof Entry>;

/** The organiser's view. `extras` holds the start list's other columns, by their headers. */
export const ListedEntry = Entry.extend({ email: z.string().nullable(), extras: z.record(z.string(), z.string()) });
export type ListedEntry = z.infer<typeof ListedEntry>;

export const EntryChange = z
  .object({ status: z.enum(['confirmed', 'scratched', 'withdrawn']), nonCompetitive: z.boolean() })
  .partial();
export type EntryChange = z.infer<typeof EntryChange>;

/** The rider's view. `result` is null until the class is published. */
export const OwnEntry = Entry.extend({
  className: z.string(),
  arena: z.string(),
  event: ShowEvent.pick({
    id: true,
    orgId: true,
    name: true,
    venue: true,
    timezone: true,
    startDate: true,
    endDate: true,
  }),
  result: ResultRow.extend({ provisional: z.boolean() }).nullable(),
});
export type OwnEntry = z.infer<typeof OwnEntry>;
