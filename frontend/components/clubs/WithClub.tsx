import type { Club } from '@equestrian/core/api/sites';
import type { ReactNode } from 'react';
import { useClub } from '../../hooks/clubs/useClubs';
import { isGone } from '../../hooks/useRead';
import { useGo } from '../../navigation/useGo';
import { EmptyState } from '../feedback/EmptyState';
import { Loaded } from '../feedback/Loaded';
import { Page } from '../layout/Page';

/** The whole screen for a club, or an ordinary page while it is loading or not found. */
export function WithClub({ slug, children }: { slug: string; children: (club: Club) => ReactNode }): ReactNode {
  const go = useGo();
  const club = useClub(slug);
  if (club.data && !isGone(club.error)) return children(club.data);
  const missing = (
    <EmptyState
      icon="search-off"
      title="No club has this address"
      message="The link may be mistyped or out of date."
      action={{ label: 'Find a club', onPress: () => go.to('Clubs') }}
    />
  );
  return (
    <Page title="Club site" narrow>
      <Loaded read={club} missing={missing}>
        {children}
      </Loaded>
    </Page>
  );
}
