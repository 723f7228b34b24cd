import type { Membership, NewOrganisation, Organisation } from '@equestrian/core/api/organisations';
import { createOrganisation } from '../services/organisations';
import { usePreferences } from '../store/preferences';
import { useAccount } from './useSession';
import { useWrite, type Write } from './useWrite';

export type ManagedOrganisation = Membership['organisation'] & { id: string };

/** Every organisation that the account is an admin of. */
export function useOrganisations(): ManagedOrganisation[] {
  return (useAccount()?.memberships ?? [])
    .filter(({ role }) => role === 'admin')
    .map(({ orgId, organisation }) => ({ ...organisation, id: orgId }));
}

/** The one being managed: the last chosen, or else the first. Null for a newcomer. */
export function useOrganisation(): ManagedOrganisation | null {
  const organisations = useOrganisations();
  const chosen = usePreferences(({ orgId }) => orgId);
  return organisations.find(({ id }) => id === chosen) ?? organisations[0] ?? null;
}

export const useCreateOrganisation = (): Write<NewOrganisation, Organisation> => useWrite(createOrganisation);
