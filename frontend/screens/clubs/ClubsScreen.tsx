import { plural } from '@equestrian/core/text/plural';
import { useState, type ReactNode } from 'react';
import { ClubCard } from '../../components/clubs/ClubCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Grid } from '../../components/primitives/Grid';
import { Text } from '../../components/primitives/Text';
import { TextField } from '../../components/primitives/TextField';
import { useClubSearch } from '../../hooks/clubs/useClubs';
import { useSettled } from '../../hooks/useSettled';

export function ClubsScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  return (
    <Page title="Clubs">
      <TextField
        hideLabel
        label="Search clubs"
        placeholder="Search by name"
        icon="search"
        inputMode="search"
        maxLength={120}
        value={typed}
        onChangeText={setTyped}
      />
      <Loaded read={useClubSearch(search)}>
        {({ items, next }) =>
          items.length === 0 ? (
            <EmptyState
              icon="groups"
              title={search ? 'No clubs match' : 'No clubs yet'}
              message={search ? 'Try one word of the club’s name.' : 'Clubs appear here as soon as they are set up.'}
            />
          ) : (
            <>
              <Text variant="label" colour="muted" aria-live="polite">
                {next ? `The first ${items.length} clubs. Search to find others.` : plural(items.length, 'club')}
              </Text>
              <Grid>
                {items.map((club) => (
                  <ClubCard key={club.id} club={club} />
                ))}
              </Grid>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
