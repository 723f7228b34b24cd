import { isDeepStrictEqual } from 'node:util';
import type { Page } from '@equestrian/core/api/common';
import type { DraftChange, ListedPost, NewPost, Post, PostDraft, PostQuery } from '@equestrian/core/api/sitePosts';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { theRow } from '../../database/queries';
import { users } from '../../database/schema/accounts';
import { posts } from '../../database/schema/sites';
import type { Account } from '../../policies/actor';
import { requireEditor } from '../../policies/sites';
import { conflict, found } from '../../refusal';
import type { Context, Work } from '../context';
import { page, type Pageable } from '../paging';
import { requirePictures } from './fileUse';
import { editSite, revise } from './revisions';

export type PostRow = typeof posts.$inferSelect;

const MOST_PAGES = 50;

/** Pages that have not been put in order come last, oldest first. */
export const MENU_ORDER = [posts.menuPosition, posts.createdAt];

function postsWhere({ db }: Context, where: SQL | undefined, isMenu = false): Pageable<PostRow> {
  return db
    .select({ ...getTableColumns(posts), changedBy: users.name })
    .from(posts)
    .leftJoin(users, eq(users.id, posts.changedBy))
    .where(where)
    .orderBy(...(isMenu ? MENU_ORDER : [desc(posts.createdAt)]), posts.id);
}

function toPost({ live, path, ...post }: PostRow): Post {
  const liveStatus = isDeepStrictEqual(live, post.draft) ? 'published' : 'changed';
  return { ...post, title: post.draft.title, status: live ? liveStatus : 'draft', path: live && path };
}

export async function listPosts(
  context: Context,
  account: Account,
  orgId: string,
  { kind, ...query }: PostQuery,
): Promise<Page<ListedPost>> {
  await requireEditor(context.db, account, orgId);
  const ofKind = and(eq(posts.orgId, orgId), eq(posts.kind, kind));
  const { items, next } = await page(postsWhere(context, ofKind, kind === 'page'), query);
  return { items: items.map(toPost), next };
}

export async function readPost(context: Context, account: Account, postId: string): Promise<Post> {
  const post = found(await postsWhere(context, eq(posts.id, postId)), 'post');
  await requireEditor(context.db, account, post.orgId);
  return toPost(post);
}

const requirePicture = (work: Work, orgId: string, { pictureId }: PostDraft): Promise<void> =>
  requirePictures(work, orgId, 'draft.pictureId', pictureId ? [pictureId] : []);

export function createPost(context: Context, account: Account, orgId: string, { kind, draft }: NewPost): Promise<Post> {
  return editSite(context, account, orgId, async (work) => {
    const pages = and(eq(posts.orgId, orgId), eq(posts.kind, 'page'));
    if (kind === 'page' && (await work.db.$count(posts, pages)) >= MOST_PAGES)
      throw conflict('too-many-pages', `A site can have ${MOST_PAGES} pages. Delete one first, or post this as news.`);
    await requirePicture(work, orgId, draft);
    const row = { orgId, kind, draft, membersOnly: draft.membersOnly, changedBy: account.userId };
    return readPost(work, account, theRow(await work.db.insert(posts).values(row).returning()).id);
  });
}

/** Applies what `change` returns as the next revision. Null means the post is as asked already, as after a retry. */
export async function revisePost(
  context: Context,
  account: Account,
  { id, revision }: Pick<PostRow, 'id' | 'revision'>,
  change: (work: Work, post: PostRow) => Promise<Partial<PostRow> | null> | Partial<PostRow> | null,
): Promise<Post> {
  const { orgId } = await readPost(context, account, id);
  return editSite(context, account, orgId, async (work) => {
    const post = found(await work.db.select().from(posts).where(eq(posts.id, id)), 'post');
    const changes = await change(work, post);
    if (changes) {
      const { draft, live } = { ...post, ...changes };
      const membersOnly = draft.membersOnly || !!live?.membersOnly;
      const next = { ...changes, membersOnly, ...(await revise(work, account, post, revision)) };
      await work.db.update(posts).set(next).where(eq(posts.id, id));
    }
    return readPost(work, account, id);
  });
}

export function saveDraft(
  context: Context,
  account: Account,
  id: string,
  { draft, revision }: DraftChange,
): Promise<Post> {
  return revisePost(context, account, { id, revision }, async (work, post) => {
    await requirePicture(work, post.orgId, draft);
    return isDeepStrictEqual(post.draft, draft) ? null : { draft };
  });
}

export async function deletePost(context: Context, account: Account, postId: string): Promise<void> {
  const { orgId } = await readPost(context, account, postId);
  await editSite(context, account, orgId, ({ db }) => db.delete(posts).where(eq(posts.id, postId)));
}

export async function orderMenu(context: Context, account: Account, orgId: string, ids: string[]): Promise<void> {
  const asked = sql`array_position(${sql.param(ids)}::uuid[], ${posts.id})`;
  await editSite(context, account, orgId, ({ db }) =>
    db
      .update(posts)
      .set({ menuPosition: sql`coalesce(${asked}, ${posts.menuPosition} + ${ids.length})` })
      .where(and(eq(posts.orgId, orgId), eq(posts.kind, 'page'))),
  );
}
