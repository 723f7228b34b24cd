import type { Club } from '@equestrian/core/api/sites';
import { useEffect, type ReactNode } from 'react';
import { WithClub } from '../../components/clubs/WithClub';
import { ErrorState } from '../../components/feedback/EmptyState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Page } from '../../components/layout/Page';
import { useBrowserSession } from '../../hooks/clubs/useClubs';
import type { ScreenProps } from '../../navigation/routes/types';
import { leaveForSite } from '../../platform/leaveForSite';
import { ClubSiteScreen } from './ClubSiteScreen';

/** "Sign in" on a club's site leads here, and from here back to the same page. The installed app just shows it. */
export function SiteSignInScreen({ params }: ScreenProps<'SiteSignIn'>): ReactNode {
  if (!leaveForSite) return <ClubSiteScreen params={params} />;
  return <WithClub slug={params.slug}>{(club) => <HandOver club={club} path={params.path} />}</WithClub>;
}

function HandOver({ club, path }: { club: Club; path: string | undefined }): ReactNode {
  const { data: session, problem, retry } = useBrowserSession(club.id, path);
  useEffect(() => {
    if (session) leaveForSite?.(session.url);
  }, [session]);
  return (
    <Page title={`Returning to ${club.name}`} narrow>
      {problem ? <ErrorState message={problem} onRetry={retry} /> : <Skeleton rows={1} />}
    </Page>
  );
}
