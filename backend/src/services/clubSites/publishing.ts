import { isDeepStrictEqual } from 'node:util';
import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { Post, PostVersion, Restore } from '@equestrian/core/api/sitePosts';
import { slugify } from '@equestrian/core/text/slug';
import { and, desc, eq, getTableColumns, like, ne } from 'drizzle-orm';
import { users } from '../../database/schema/accounts';
import { postAddresses, posts, postVersions } from '../../database/schema/sites';
import type { Account } from '../../policies/actor';
import { found, invalid } from '../../refusal';
import { timestamp, type Context, type Work } from '../context';
import { page } from '../paging';
import { hasPictures, postFiles } from './fileUse';
import { readPost, revisePost, type PostRow } from './posts';

/** The site's own sections, and names kept for them, which a page may not hide. */
const SECTIONS = 'news events results draws lessons documents contact join me files fonts session sign-out'.split(' ');

/** A path made from the title. Another post's former path is taken over; its present one is not. */
async function claimPath({ db }: Work, { id, orgId, kind, draft, path: present }: PostRow): Promise<string> {
  const wanted = `${kind === 'news' ? '/news' : ''}/${slugify(draft.title) || kind}`;
  const rivals = await db
    .select({ path: posts.path })
    .from(posts)
    .where(and(eq(posts.orgId, orgId), ne(posts.id, id), like(posts.path, `${wanted}%`)));
  const taken = new Set([...rivals.map(({ path }) => path), ...SECTIONS.map((section) => `/${section}`)]);
  let path = wanted;
  for (let copy = 2; path !== present && taken.has(path); copy += 1) path = `${wanted}-${copy}`;
  await db
    .insert(postAddresses)
    .values({ orgId, path, postId: id })
    .onConflictDoUpdate({ target: [postAddresses.orgId, postAddresses.path], set: { postId: id } });
  return path;
}

export function publishPost(context: Context, account: Account, id: string, revision: number): Promise<Post> {
  return revisePost(context, account, { id, revision }, async (work, post) => {
    const { draft, live } = post;
    if (isDeepStrictEqual(draft, live)) return null;
    if (!draft.title) throw invalid('draft.title', 'Give it a title before you publish it.');
    await work.db.insert(postVersions).values({ postId: id, draft, publishedBy: account.userId });
    return {
      live: draft,
      liveFileIds: postFiles(draft),
      path: draft.title === live?.title ? post.path : await claimPath(work, post),
      publishedAt: post.publishedAt ?? timestamp(work),
    };
  });
}

export function unpublishPost(context: Context, account: Account, id: string, revision: number): Promise<Post> {
  return revisePost(context, account, { id, revision }, (_work, { live }) => live && { live: null, liveFileIds: [] });
}

export async function listVersions(
  context: Context,
  account: Account,
  postId: string,
  query: PageQuery,
): Promise<Page<PostVersion>> {
  await readPost(context, account, postId);
  const versions = context.db
    .select({ ...getTableColumns(postVersions), publishedBy: users.name })
    .from(postVersions)
    .innerJoin(users, eq(users.id, postVersions.publishedBy))
    .where(eq(postVersions.postId, postId))
    .orderBy(desc(postVersions.publishedAt), postVersions.id);
  return page(versions, query);
}

/** Puts an earlier version's words and picture in the draft. Who may read the post stays as it is now. */
export function restoreVersion(context: Context, account: Account, id: string, restore: Restore): Promise<Post> {
  return revisePost(context, account, { id, revision: restore.revision }, async (work, post) => {
    const ofThisPost = and(eq(postVersions.id, restore.versionId), eq(postVersions.postId, id));
    const { title, body, pictureId } = found(
      await work.db.select().from(postVersions).where(ofThisPost),
      'version',
    ).draft;
    const isKept = pictureId && (await hasPictures(work, post.orgId, [pictureId]));
    const draft = { ...post.draft, title, body, pictureId: isKept ? pictureId : null };
    return isDeepStrictEqual(draft, post.draft) ? null : { draft };
  });
}
