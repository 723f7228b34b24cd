import type { Movement } from '@equestrian/core/api/tests';
import type { PenaltyUnit } from '@equestrian/core/scoring/vocabulary';
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id } from '../columns';
import { organisations } from './organisations';

export const tests = pgTable(
  'tests',
  {
    id: id(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    edition: integer().notNull().default(1),
    movements: jsonb().$type<Movement[]>().notNull(),
    maxPoints: integer().notNull(),
    errorPenalties: jsonb().$type<number[]>().notNull(),
    errorUnit: text().$type<PenaltyUnit>().notNull(),
    technicalStep: doublePrecision().notNull(),
    technicalUnit: text().$type<PenaltyUnit>().notNull(),
    /** Set for good once a class uses the test, because a tablet may hold it from then on. */
    inUse: boolean().notNull().default(false),
    /** The edition that replaced this one. */
    successorId: uuid(),
  },
  (table) => [index().on(table.orgId)],
);
