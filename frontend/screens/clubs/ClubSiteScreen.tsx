import type { ReactNode } from 'react';
import { OpenSite } from '../../components/clubs/OpenSite';
import { WithClub } from '../../components/clubs/WithClub';
import type { ScreenProps } from '../../navigation/routes/types';

export function ClubSiteScreen({ params }: ScreenProps<'ClubSite'>): ReactNode {
  return (
    <WithClub slug={params.slug}>{(club) => <OpenSite key={club.id} club={club} routePath={params.path} />}</WithClub>
  );
}
