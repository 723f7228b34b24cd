import type { Position } from '@equestrian/core/scoring/vocabulary';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { id } from '../columns';
import { users } from './accounts';
import { classes, events } from './events';

export const judges = pgTable(
  'judges',
  {
    id: id(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    name: text().notNull(),
    email: text(),
    accountId: uuid().references(() => users.id),
    /** A removed judge keeps their row, so that their tablet can still deliver its sheets. */
    removed: boolean().notNull().default(false),
  },
  (table) => [index().on(table.eventId), index().on(table.email), index().on(table.accountId)],
);

/** An ended assignment stays: it is what tells a replaced judge's sheet from a stranger's. */
export const assignments = pgTable(
  'assignments',
  {
    classId: uuid()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
    position: text().$type<Position>().notNull(),
    judgeId: uuid()
      .notNull()
      .references(() => judges.id),
    active: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.classId, table.position, table.judgeId] }),
    index().on(table.judgeId),
    uniqueIndex('assignments_one_judge_a_position')
      .on(table.classId, table.position)
      .where(sql`${table.active}`),
  ],
);
