import type { ClubMember, EditorInvitation, SiteEditor } from '@equestrian/core/api/siteMembers';
import type { ClubRename } from '@equestrian/core/api/sites';
import {
  approveMember,
  fetchEditors,
  fetchMembers,
  inviteEditor,
  removeEditor,
  removeMember,
  renameClub,
} from '../../services/website';
import { useRead, type Read } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export const useRenameClub = (orgId: string): Write<ClubRename> =>
  useWrite((names: ClubRename) => renameClub(orgId, names), { success: 'Saved. Old links still work.' });

export const useMembers = (orgId: string, enabled = true): Read<ClubMember[]> =>
  useRead(['members', orgId], () => fetchMembers(orgId), { enabled });
export const useApproveMember = (orgId: string): Write<string> =>
  useWrite((id: string) => approveMember(orgId, id), { success: 'Approved.' });
export const useRemoveMember = (orgId: string): Write<string> => useWrite((id: string) => removeMember(orgId, id));

export const useEditors = (orgId: string): Read<SiteEditor[]> => useRead(['editors', orgId], () => fetchEditors(orgId));
export const useInviteEditor = (orgId: string): Write<EditorInvitation> =>
  useWrite((to: EditorInvitation) => inviteEditor(orgId, to), { success: 'Editor invited.' });
export const useRemoveEditor = (orgId: string): Write<string> => useWrite((id: string) => removeEditor(orgId, id));
