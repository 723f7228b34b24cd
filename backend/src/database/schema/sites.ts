import type { FileKind } from '@equestrian/core/api/siteFiles';
import type { PostDraft, PostKind } from '@equestrian/core/api/sitePosts';
import type { SiteTheme } from '@equestrian/core/api/sites';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, insertedAt, instant } from '../columns';
import { users } from './accounts';
import { organisations } from './organisations';
import { sessions } from './sessions';

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from these builders. */
const orgId = () =>
  uuid()
    .notNull()
    .references(() => organisations.id);

const revised = () => ({
  revision: integer().notNull().default(0),
  changedBy: uuid().references(() => users.id),
  changedAt: insertedAt(),
});

export const sites = pgTable('sites', {
  orgId: orgId().primaryKey(),
  theme: jsonb().$type<SiteTheme>().notNull(),
  ...revised(),
});

/** Every slug that a club has had. A new club claims one before its own row exists, so there is no foreign key. */
export const clubAddresses = pgTable('club_addresses', {
  slug: text().primaryKey(),
  orgId: uuid().notNull(),
});

export const posts = pgTable(
  'site_posts',
  {
    id: id(),
    orgId: orgId(),
    kind: text().$type<PostKind>().notNull(),
    draft: jsonb().$type<PostDraft>().notNull(),
    /** What the site shows. Null while unpublished. */
    live: jsonb().$type<PostDraft>(),
    /** The uploads that `live` uses, which its readers may therefore see. */
    liveFileIds: uuid().array().notNull().default([]),
    /** True while either the draft or the live copy says so. */
    membersOnly: boolean().notNull(),
    path: text(),
    menuPosition: integer(),
    publishedAt: instant(),
    createdAt: insertedAt(),
    ...revised(),
  },
  (table) => [
    index().on(table.orgId, table.kind, table.createdAt),
    index('site_posts_live')
      .on(table.orgId, table.kind, table.publishedAt, table.createdAt)
      .where(sql`${table.live} is not null`),
    index().using('gin', table.liveFileIds),
  ],
);

const postId = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

/** Every path inside its site that a post has had. */
export const postAddresses = pgTable(
  'site_post_addresses',
  { orgId: orgId(), path: text().notNull(), postId: postId() },
  (table) => [primaryKey({ columns: [table.orgId, table.path] }), index().on(table.postId)],
);

export const postVersions = pgTable(
  'site_post_versions',
  {
    id: id(),
    postId: postId(),
    draft: jsonb().$type<PostDraft>().notNull(),
    publishedBy: uuid()
      .notNull()
      .references(() => users.id),
    publishedAt: insertedAt(),
  },
  (table) => [index().on(table.postId)],
);

export const siteFiles = pgTable(
  'site_files',
  {
    id: id(),
    orgId: orgId(),
    kind: text().$type<FileKind>().notNull(),
    title: text().notNull(),
    membersOnly: boolean().notNull(),
    bytes: integer().notNull(),
    width: integer(),
    height: integer(),
    content: bytes().notNull(),
    smallContent: bytes(),
    /** Signs the addresses by which the editor sees a picture that is not on the site yet. */
    secret: text().notNull(),
    createdAt: insertedAt(),
  },
  (table) => [index().on(table.orgId, table.kind, table.createdAt)],
);

/** An app session's visit to one club's site. It holds a token until that is swapped for a cookie. */
export const siteVisits = pgTable(
  'site_visits',
  {
    id: id(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    orgId: orgId(),
    tokenHash: text().unique(),
    cookieHash: text().unique(),
    path: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

export const joinRequests = pgTable(
  'join_requests',
  {
    orgId: orgId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.userId] })],
);

export const siteEditors = pgTable('site_editors', { id: id(), orgId: orgId(), email: text().notNull() }, (table) => [
  unique().on(table.email, table.orgId),
]);
