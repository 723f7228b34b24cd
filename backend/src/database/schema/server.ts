import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';

/** One row, made at first start. */
export const server = pgTable('server', {
  only: boolean().primaryKey().default(true),
  serverId: uuid().notNull().defaultRandom(),
  epoch: uuid().notNull().defaultRandom(),
  demo: boolean().notNull(),
});
