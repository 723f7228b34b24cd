import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { id, insertedAt, instant } from '../columns';
import { users } from './accounts';
import { events } from './events';
import { judges } from './judges';

/** An account's session has a user. A tablet's has an event and, unless it holds the whole event, a judge. */
export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    tokenHash: text().notNull().unique(),
    userId: uuid().references(() => users.id),
    eventId: uuid().references(() => events.id),
    judgeId: uuid().references(() => judges.id),
    createdAt: insertedAt(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.eventId),
    check('sessions_one_scope', sql`(${table.userId} is null) <> (${table.eventId} is null)`),
  ],
);

export const tabletCodes = pgTable('tablet_codes', {
  codeHash: text().primaryKey(),
  judgeId: uuid()
    .notNull()
    .references(() => judges.id),
  expiresAt: instant().notNull(),
});

/** When each signed-in device last downloaded or sent an event's sheets, and as which judge. */
export const tabletContacts = pgTable(
  'tablet_contacts',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    // No foreign key: a sync must not fail because its session ended while it ran.
    sessionId: uuid().notNull(),
    judgeId: uuid().references(() => judges.id),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.sessionId] })],
);
