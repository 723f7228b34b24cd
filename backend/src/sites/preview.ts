import type { Preview, PreviewRequest } from '@equestrian/core/api/sitePosts';
import type { Account } from '../policies/actor';
import { requireEditor } from '../policies/sites';
import { findOwner } from '../services/clubSites/clubs';
import { filesById } from '../services/clubSites/fileAccess';
import { postFiles, themePictures } from '../services/clubSites/fileUse';
import { timestamp, type Context } from '../services/context';
import { renderDocument } from './document';
import { homePage } from './pages/home';
import { contactPage } from './pages/people';
import { postPage } from './pages/post';
import { setScene } from './scene';

/** The site as a stranger would see it with these unsaved changes. */
export async function previewSite(
  context: Context,
  account: Account,
  orgId: string,
  { theme, post, page }: PreviewRequest,
): Promise<Preview> {
  await requireEditor(context.db, account, orgId);
  const saved = await findOwner(context, { id: orgId });
  const club = { ...saved, theme: theme ?? saved.theme };
  const previewing = await filesById(context, orgId, [
    ...themePictures(club.theme),
    ...(post ? postFiles(post.draft) : []),
  ]);
  const path = post ? `/${post.kind}` : page === 'contact' ? '/contact' : '/';
  const scene = await setScene(context, { club, visitor: null, path, previewing });
  if (!post) return renderDocument(scene, page === 'contact' ? contactPage(scene) : await homePage(context, scene));
  const { kind, draft } = post;
  const content = { ...draft, title: draft.title || 'Untitled' };
  const unsaved = { kind, path, content, membersOnly: draft.membersOnly, publishedAt: timestamp(context) };
  return renderDocument(scene, await postPage(context, scene, unsaved));
}
