import type { OrganisationType, Role } from '@equestrian/core/api/organisations';
import type { Zone } from '@equestrian/core/time/zones';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { id, insertedAt } from '../columns';
import { users } from './accounts';

export const organisations = pgTable('organisations', {
  id: id(),
  slug: text().notNull().unique(),
  name: text().notNull(),
  type: text().$type<OrganisationType>().notNull(),
  timezone: text().$type<Zone>().notNull(),
  gstRegistered: boolean().notNull(),
  abn: text(),
  createdAt: insertedAt(),
});

export const memberships = pgTable(
  'memberships',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    role: text().$type<Role>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.orgId, table.role] }), index().on(table.orgId)],
);
