import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { id, insertedAt, instant } from '../columns';

export const users = pgTable('users', {
  id: id(),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailProvedAt: instant(),
  passwordHash: text(),
  createdAt: insertedAt(),
});

export type EmailPurpose = 'sign-in' | 'reset' | 'proof';

export const emailSecrets = pgTable(
  'email_secrets',
  {
    id: id(),
    email: text().notNull(),
    purpose: text().$type<EmailPurpose>().notNull(),
    tokenHash: text().notNull().unique(),
    codeHash: text().notNull(),
    next: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** Counts tries at something guessable. In the database, so that a restart or a second process does not reset it. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
