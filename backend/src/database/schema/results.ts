import type { ResultRow } from '@equestrian/core/api/results';
import type { Position } from '@equestrian/core/scoring/vocabulary';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../columns';
import { users } from './accounts';
import { classes } from './events';

type FrozenJudge = Omit<ResultRow['judges'][number], 'judgeName'> & { judgeId: string | null; versionId: string };

/** A result with ids in place of names, so that erasing an account reaches published results too. */
export type FrozenRow = Omit<ResultRow, 'riderName' | 'horseName' | 'judges'> & {
  riderId: string;
  horseId: string;
  judges: FrozenJudge[];
};

/** Riders and club sites read only a class's current publication. */
export const publications = pgTable(
  'publications',
  {
    id: id(),
    classId: uuid()
      .notNull()
      .references(() => classes.id),
    current: boolean().notNull().default(true),
    provisional: boolean().notNull(),
    positions: jsonb().$type<Position[]>().notNull(),
    rows: jsonb().$type<FrozenRow[]>().notNull(),
    fingerprint: text().notNull(),
    publishedBy: uuid()
      .notNull()
      .references(() => users.id),
    publishedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.classId),
    uniqueIndex('publications_one_current')
      .on(table.classId)
      .where(sql`${table.current}`),
  ],
);
