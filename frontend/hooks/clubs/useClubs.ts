import type { Page } from '@equestrian/core/api/common';
import { SiteSessionRequest, type Club, type SiteSession } from '@equestrian/core/api/sites';
import { useQueryClient } from '@tanstack/react-query';
import { askToJoin, fetchClub, searchClubs, startSiteSession } from '../../services/clubs';
import { useFetched, type Fetched } from '../useFetched';
import { useRead, type Read } from '../useRead';
import { useAccount } from '../useSession';
import { useWrite, type Write } from '../useWrite';

export const useClub = (slug: string): Read<Club> => useRead(['club', slug], () => fetchClub(slug));

/** Each club found is kept under its own address too, so that its site starts to open without another request. */
export function useClubSearch(q: string): Read<Page<Club>> {
  const reads = useQueryClient();
  async function search(): Promise<Page<Club>> {
    const found = await searchClubs(q);
    for (const club of found.items) reads.setQueryData(['club', club.slug], club);
    return found;
  }
  return useRead(['clubs', q], search, { keepPrevious: true });
}

/** The clubs where the account has any role. */
export function useOwnClubs(): { slug: string; name: string }[] {
  const memberships = useAccount()?.memberships ?? [];
  return [...new Map(memberships.map(({ orgId, organisation }) => [orgId, organisation])).values()];
}

export const useAskToJoin = (): Write<string, Club> =>
  useWrite(askToJoin, { success: 'The club has your request. You will hear when it is approved.' });

/** A link with a path that the server would refuse opens the home page. */
export const landingPath = (path: string | undefined): string =>
  SiteSessionRequest.shape.path.safeParse(path).data ?? '/';

/** A session that outlives the screen, for a browser that is going back to the club's own pages. */
export const useBrowserSession = (orgId: string, path: string | undefined): Fetched<SiteSession> =>
  useFetched(orgId, () => startSiteSession({ orgId, path: landingPath(path) }));
