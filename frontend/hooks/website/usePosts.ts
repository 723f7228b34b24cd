import type {
  ListedPost,
  NewPost,
  Post,
  PostKind,
  PostVersion,
  Preview,
  PreviewRequest,
} from '@equestrian/core/api/sitePosts';
import {
  actOnPost,
  createPost,
  deletePost,
  fetchPosts,
  fetchPreview,
  fetchVersions,
  orderMenu,
  type PostAction,
} from '../../services/website';
import { useFetched, type Fetched } from '../useFetched';
import { useRead, type Read } from '../useRead';
import { useSettled } from '../useSettled';
import { useWrite, type Write } from '../useWrite';
import { unsentPostIds } from './openDrafts';
import type { PostEditing } from './useDraft';

export const usePosts = (orgId: string, kind: PostKind): Read<ListedPost[]> =>
  useRead(['posts', orgId, kind], () => fetchPosts(orgId, kind));
export const useVersions = (id: string): Read<PostVersion[]> => useRead(['post-versions', id], () => fetchVersions(id));

/** The posts with changes that only this device has. `asOf` says when to look again. */
export const useUnsentPostIds = (asOf: string): string[] => useFetched(asOf, unsentPostIds).data ?? [];

export const useCreatePost = (orgId: string): Write<NewPost, Post> =>
  useWrite((post: NewPost) => createPost(orgId, post));
export const useOrderMenu = (orgId: string): Write<string[]> => useWrite((ids: string[]) => orderMenu(orgId, ids));

export const useDeletePost = ({ keeper, saved }: PostEditing): Write<void> =>
  useWrite(() => deletePost(saved.id).then(() => keeper.discard()), { success: 'Deleted.' });

/** Saves first, so that what is published is what is on the screen. */
export function usePostAction({ keeper }: PostEditing): Write<{ action: PostAction; versionId?: string }, Post> {
  return useWrite(async ({ action, versionId }) => {
    if (!(await keeper.save()))
      throw new Error(keeper.state.refusal ?? 'Your latest changes are not saved yet, so nothing was done.');
    const { id, revision } = keeper.state.saved;
    const post = await actOnPost(id, action, { revision, versionId });
    keeper.hear(post);
    return post;
  });
}

/** The page as the server would draw it, a moment after typing pauses. */
export function usePreview(orgId: string, of: PreviewRequest): Fetched<Preview> {
  const settled = useSettled(JSON.stringify(of));
  return useFetched(settled, () => fetchPreview(orgId, JSON.parse(settled)));
}
