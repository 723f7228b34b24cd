import type { SheetContent } from '@equestrian/core/api/sheets';
import type { Position } from '@equestrian/core/scoring/vocabulary';
import type { FlagReason } from '@equestrian/core/sheets/flagReasons';
import type { VersionSource } from '@equestrian/core/sheets/sources';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { id, insertedAt, instant } from '../columns';
import { users } from './accounts';
import { entries } from './entries';
import { classes, events } from './events';
import { judges } from './judges';
import { tests } from './tests';

/** Each device's latest draft of a sheet, for progress and for a replacement tablet. Never counted. */
export const drafts = pgTable(
  'drafts',
  {
    sheetId: text().notNull(),
    deviceId: uuid().notNull(),
    classId: uuid()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
    testId: uuid()
      .notNull()
      .references(() => tests.id),
    judgeId: uuid().references(() => judges.id),
    revision: integer().notNull(),
    content: jsonb().$type<SheetContent>().notNull(),
    receivedAt: insertedAt(),
  },
  (table) => [primaryKey({ columns: [table.sheetId, table.deviceId] }), index().on(table.classId)],
);

export const signatures = pgTable(
  'signatures',
  {
    id: uuid().notNull(),
    judgeId: uuid()
      .notNull()
      .references(() => judges.id),
    path: text().notNull(),
  },
  // A tablet chooses the id, so it means something only together with its judge.
  (table) => [primaryKey({ columns: [table.id, table.judgeId] })],
);

/** Never edited or deleted. Names and signatures are held by reference, so that an account can still be erased. */
export const sheetVersions = pgTable(
  'sheet_versions',
  {
    id: id(),
    sheetId: text().notNull(),
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    position: text().$type<Position>().notNull(),
    /** Null for a spare sheet, which has a bridle number instead. */
    entryId: uuid().references(() => entries.id),
    spareBridleNo: integer(),
    testId: uuid().references(() => tests.id),
    content: jsonb().$type<SheetContent>().notNull(),
    contentHash: text().notNull(),
    marksHash: text().notNull(),
    source: text().$type<VersionSource>().notNull(),
    /**
     * The arrival that this version descends from. On a judge's own sheet it is the relayed or typed version with the
     * same marks, which keeps its place and takes its words from this one.
     */
    originId: uuid(),
    judgeId: uuid().references(() => judges.id),
    signatureId: uuid(),
    deviceId: uuid(),
    revision: integer(),
    /** The organiser who added it, when it did not come from a tablet. */
    addedBy: uuid().references(() => users.id),
    reason: text(),
    /** Why it was flagged on arrival. A repeat gets the same answer, however the flag was settled. */
    flagReason: text().$type<FlagReason>(),
    receivedAt: insertedAt(),
  },
  (table) => [index().on(table.sheetId), index().on(table.classId), index().on(table.originId)],
);

/** The one version of each sheet that results are made from. */
export const countedSheets = pgTable(
  'counted_sheets',
  {
    sheetId: text().primaryKey(),
    entryId: uuid()
      .notNull()
      .references(() => entries.id),
    versionId: uuid()
      .notNull()
      .references(() => sheetVersions.id),
  },
  (table) => [index().on(table.entryId)],
);

export const flags = pgTable(
  'flags',
  {
    id: id(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    versionId: uuid()
      .notNull()
      .unique()
      .references(() => sheetVersions.id),
    decision: text().$type<'accepted' | 'declined'>(),
    settledBy: uuid().references(() => users.id),
    settledAt: instant(),
  },
  (table) => [
    index('flags_open')
      .on(table.eventId)
      .where(sql`${table.decision} is null`),
  ],
);
