import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { PostDraft, PostKind } from '@equestrian/core/api/sitePosts';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { postAddresses, posts, siteFiles } from '../../database/schema/sites';
import { openTo, type Audience } from '../../policies/sites';
import { found } from '../../refusal';
import type { Context } from '../context';
import { page, type Pageable } from '../paging';
import { FILE_FACTS, type FileFacts } from './fileAccess';
import { MENU_ORDER } from './posts';

/** A post as the site shows it. Nothing in this file reads a draft. */
export interface LivePost {
  kind: PostKind;
  path: string;
  content: PostDraft;
  membersOnly: boolean;
  publishedAt: string;
}

export interface MenuItem {
  path: string;
  title: string;
}

// Publishing sets all three.
const path = sql<string>`${posts.path}`;
const content = sql`${posts.live}`.mapWith(posts.live);
const publishedAt = sql`${posts.publishedAt}`.mapWith(posts.publishedAt);
const LIVE_POST = { kind: posts.kind, membersOnly: posts.membersOnly, path, content, publishedAt };

const isLive = (audience: Audience, kind?: PostKind): SQL | undefined =>
  and(openTo(audience, posts), isNotNull(posts.live), kind && eq(posts.kind, kind));

export async function menuPages({ db }: Context, audience: Audience): Promise<MenuItem[]> {
  return db
    .select({ path, title: sql<string>`${posts.live} ->> 'title'` })
    .from(posts)
    .where(isLive(audience, 'page'))
    .orderBy(...MENU_ORDER);
}

export function latestNews({ db }: Context, audience: Audience, query: PageQuery): Promise<Page<LivePost>> {
  const news = db.select(LIVE_POST).from(posts).where(isLive(audience, 'news'));
  return page(news.orderBy(desc(posts.publishedAt), desc(posts.createdAt)), query);
}

/** The post that has this path now or once had it, whoever it is for. */
export async function postAt({ db }: Context, orgId: string, anyPath: string): Promise<LivePost> {
  const isHere = and(eq(postAddresses.orgId, orgId), eq(postAddresses.path, anyPath), isNotNull(posts.live));
  return found(
    await db.select(LIVE_POST).from(postAddresses).innerJoin(posts, eq(posts.id, postAddresses.postId)).where(isHere),
    'page',
  );
}

export async function publicPaths({ db }: Context, orgId: string, limit: number): Promise<string[]> {
  const everyone = { orgId, isMember: false };
  const rows = await db
    .select({ path })
    .from(posts)
    .where(isLive(everyone))
    .orderBy(desc(posts.publishedAt))
    .limit(limit);
  return rows.map((row) => row.path);
}

export function listedDocuments({ db }: Context, audience: Audience): Pageable<FileFacts> {
  return db
    .select(FILE_FACTS)
    .from(siteFiles)
    .where(and(openTo(audience, siteFiles), eq(siteFiles.kind, 'document')))
    .orderBy(desc(siteFiles.createdAt), siteFiles.id);
}
