import { ne, or, sql } from 'drizzle-orm';
import { classes, events } from '../database/schema/events';
import { publications } from '../database/schema/results';

/** For a query on `classes`. */
export const classIsPublished = sql<boolean>`exists (
  select from ${publications} where ${publications}.class_id = ${classes}.id and ${publications}.current
)`;

/** For a query on `events`. A show that took its entries elsewhere may publish results while still a draft. */
export const eventIsPublic = or(
  ne(events.status, 'draft'),
  sql`exists (select from ${classes} where ${classes}.event_id = ${events}.id and ${classIsPublished})`,
);
