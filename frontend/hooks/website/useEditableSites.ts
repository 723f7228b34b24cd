import { useAccount } from '../useSession';

export interface EditableSite {
  id: string;
  name: string;
  slug: string;
  /** False for a site editor, who sees nothing else of the club. */
  isAdmin: boolean;
}

export function useEditableSites(): EditableSite[] {
  const memberships = useAccount()?.memberships ?? [];
  const holding = (wanted: string): EditableSite[] =>
    memberships
      .filter(({ role }) => role === wanted)
      .map(({ orgId, organisation: { name, slug } }) => ({ id: orgId, name, slug, isAdmin: wanted === 'admin' }));
  const managed = holding('admin');
  return [...managed, ...holding('editor').filter(({ id }) => !managed.some((site) => site.id === id))];
}
