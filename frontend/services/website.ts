import type { DocumentChange, FileKind, SiteFile, UploadQuery } from '@equestrian/core/api/siteFiles';
import type { ClubMember, EditorInvitation, SiteEditor } from '@equestrian/core/api/siteMembers';
import type {
  DraftChange,
  ListedPost,
  NewPost,
  Post,
  PostKind,
  PostVersion,
  Preview,
  PreviewRequest,
  Restore,
} from '@equestrian/core/api/sitePosts';
import type { ClubRename, Site, ThemeChange } from '@equestrian/core/api/sites';
import type { PickedFile } from '../platform/pickedFile';
import { api, FILE_DEADLINE } from './client';

export const fetchSite = (orgId: string): Promise<Site> => api.get(`/sites/${orgId}`);
export const saveTheme = (orgId: string, change: ThemeChange): Promise<Site> =>
  api.put(`/sites/${orgId}/theme`, change);
export const renameClub = (orgId: string, names: ClubRename): Promise<Site> => api.put(`/sites/${orgId}/name`, names);
export const fetchPreview = (orgId: string, of: PreviewRequest): Promise<Preview> =>
  api.post(`/sites/${orgId}/preview`, of);

export const fetchPosts = (orgId: string, kind: PostKind): Promise<ListedPost[]> =>
  api.list(`/sites/${orgId}/posts`, { kind });
export const createPost = (orgId: string, post: NewPost): Promise<Post> => api.post(`/sites/${orgId}/posts`, post);
export const orderMenu = (orgId: string, ids: string[]): Promise<void> => api.put(`/sites/${orgId}/menu`, { ids });
export const fetchPost = (id: string): Promise<Post> => api.get(`/site-posts/${encodeURIComponent(id)}`);
export const savePost = (id: string, change: DraftChange): Promise<Post> => api.put(`/site-posts/${id}`, change);
export const deletePost = (id: string): Promise<void> => api.delete(`/site-posts/${id}`);
export const fetchVersions = (id: string): Promise<PostVersion[]> => api.list(`/site-posts/${id}/versions`);

export type PostAction = 'publish' | 'unpublish' | 'restore';
export const actOnPost = (id: string, action: PostAction, at: Partial<Restore>): Promise<Post> =>
  api.post(`/site-posts/${id}/${action}`, at);

export const fetchFiles = (orgId: string, kind: FileKind): Promise<SiteFile[]> =>
  api.list(`/sites/${orgId}/files`, { kind });
export const changeDocument = (id: string, change: DocumentChange): Promise<SiteFile> =>
  api.put(`/site-files/${id}`, change);
export const deleteFile = (id: string): Promise<void> => api.delete(`/site-files/${id}`);

export function uploadFile(orgId: string, file: PickedFile, params: UploadQuery): Promise<SiteFile> {
  const form = new FormData();
  form.append('file', file.part, file.name);
  return api.post(`/sites/${orgId}/files`, form, {
    params,
    allow: FILE_DEADLINE,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
}

export const fetchMembers = (orgId: string): Promise<ClubMember[]> => api.list(`/sites/${orgId}/members`);
export const approveMember = (orgId: string, id: string): Promise<void> => api.put(`/sites/${orgId}/members/${id}`);
export const removeMember = (orgId: string, id: string): Promise<void> => api.delete(`/sites/${orgId}/members/${id}`);
export const fetchEditors = (orgId: string): Promise<SiteEditor[]> => api.list(`/sites/${orgId}/editors`);
export const inviteEditor = (orgId: string, to: EditorInvitation): Promise<void> =>
  api.post(`/sites/${orgId}/editors`, to);
export const removeEditor = (orgId: string, id: string): Promise<void> => api.delete(`/sites/${orgId}/editors/${id}`);
