import type { ReactNode } from 'react';
import { useClub, useOwnClubs } from '../../hooks/clubs/useClubs';
import { useGo } from '../../navigation/useGo';
import { List, ListRow } from '../primitives/ListRow';
import { Grid } from '../primitives/Grid';
import { Section } from '../primitives/Section';
import { ClubCard } from './ClubCard';

/** Home's list of the clubs that the account belongs to. */
export function MyClubs(): ReactNode {
  const go = useGo();
  const clubs = useOwnClubs();
  if (clubs.length === 0) return null;
  return (
    <Section title="My clubs" action={{ label: 'Find a club', onPress: () => go.to('Clubs') }}>
      <Grid>
        {clubs.map(({ slug, name }) => (
          <ClubLink key={slug} slug={slug} name={name} />
        ))}
      </Grid>
    </Section>
  );
}

/** Opens a club's site. It is a plain row until the club's logo and colour are known. */
export function ClubLink({ slug, name }: { slug: string; name: string }): ReactNode {
  const go = useGo();
  const club = useClub(slug).data;
  if (club) return <ClubCard club={club} />;
  return (
    <List>
      <ListRow icon="language" title={name} subtitle="Club website" onPress={() => go.to('ClubSite', { slug })} />
    </List>
  );
}
