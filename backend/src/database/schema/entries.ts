import type { EntryStatus } from '@equestrian/core/events/status';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, instant } from '../columns';
import { users } from './accounts';
import { classes, events } from './events';

/** An imported rider has no account until someone proves the email address. */
export const riders = pgTable(
  'riders',
  {
    id: id(),
    name: text().notNull(),
    email: text(),
    accountId: uuid().references(() => users.id),
  },
  (table) => [index().on(table.email), index().on(table.accountId)],
);

export const horses = pgTable('horses', {
  id: id(),
  name: text().notNull(),
});

export const bridleNumbers = pgTable(
  'bridle_numbers',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    horseId: uuid()
      .notNull()
      .references(() => horses.id),
    number: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.horseId] }), unique().on(table.eventId, table.number)],
);

export const entries = pgTable(
  'entries',
  {
    id: id(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    riderId: uuid()
      .notNull()
      .references(() => riders.id),
    horseId: uuid()
      .notNull()
      .references(() => horses.id),
    status: text().$type<EntryStatus>().notNull(),
    drawOrder: integer(),
    startTime: instant(),
    nonCompetitive: boolean().notNull().default(false),
    /** Came from a start list, so it was paid for and declared elsewhere. */
    imported: boolean().notNull(),
    /** The start list's other columns, by their headers. */
    extras: jsonb().$type<Record<string, string>>().notNull().default({}),
  },
  (table) => [
    index().on(table.eventId),
    index().on(table.classId),
    index().on(table.riderId),
    uniqueIndex('entries_once_in_class')
      .on(table.classId, table.riderId, table.horseId)
      .where(sql`${table.status} not in ('withdrawn', 'released')`),
  ],
);
