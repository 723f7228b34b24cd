import type { Discipline, EventStatus } from '@equestrian/core/events/status';
import type { PanelRounding, TieBreak } from '@equestrian/core/scoring/vocabulary';
import type { AustralianState, Zone } from '@equestrian/core/time/zones';
import { sql } from 'drizzle-orm';
import { date, doublePrecision, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../columns';
import { organisations } from './organisations';
import { tests } from './tests';

export const events = pgTable(
  'events',
  {
    id: id(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    venue: text().notNull(),
    state: text().$type<AustralianState>().notNull(),
    discipline: text().$type<Discipline>().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    timezone: text().$type<Zone>().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    status: text().$type<EventStatus>().notNull().default('draft'),
    bridleStart: integer().notNull(),
    entryUrl: text().notNull().default(''),
  },
  (table) => [index().on(table.orgId, table.startDate), index().on(table.status, table.startDate)],
);

export const classes = pgTable(
  'classes',
  {
    id: id(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    name: text().notNull(),
    testId: uuid().references(() => tests.id),
    /** Editions that the class was rescored from. Marks given on one are scored on `testId`. */
    rescoredFrom: uuid().array().notNull().default([]),
    arena: text().notNull(),
    feeCents: integer().notNull(),
    capacity: integer().notNull(),
    closesAt: instant().notNull(),
    startTime: instant().notNull(),
    intervalMin: integer().notNull(),
    tieBreak: text().$type<TieBreak>().notNull().default('collectives'),
    panelRounding: text().$type<PanelRounding>().notNull().default('once'),
  },
  // Start lists name their classes, so a name must mean one class.
  (table) => [uniqueIndex('classes_name_in_event').on(table.eventId, sql`lower(${table.name})`)],
);
