import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, insertedAt } from '../columns';
import { users } from './accounts';

export const notices = pgTable(
  'notices',
  {
    id: id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    body: text().notNull(),
    path: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: insertedAt(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);

/** One email to one recipient. "accepted" means only that the mail server took it. */
export const deliveries = pgTable('deliveries', {
  id: id(),
  to: text().notNull(),
  subject: text().notNull(),
  body: text().notNull(),
  linkLabel: text().notNull(),
  path: text().notNull(),
  status: text().$type<'queued' | 'accepted' | 'refused'>().notNull().default('queued'),
  createdAt: insertedAt(),
});
