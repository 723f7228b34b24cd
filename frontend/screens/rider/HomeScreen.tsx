import type { OwnEntry } from '@equestrian/core/api/entries';
import { agendaOf } from '@equestrian/core/events/agenda';
import type { ReactNode } from 'react';
import { ProofPrompt } from '../../components/account/ProofPrompt';
import { MyClubs } from '../../components/clubs/MyClubs';
import { EntryCards, NoEntries } from '../../components/entries/EntryCards';
import { Greeting } from '../../components/entries/Greeting';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Grid } from '../../components/primitives/Grid';
import { Section } from '../../components/primitives/Section';
import { useOwnEntries } from '../../hooks/useEntries';
import { useGo } from '../../navigation/useGo';

const SHOWN = 3;

export function HomeScreen(): ReactNode {
  const entries = useOwnEntries();
  return (
    <Page title="Home">
      <Greeting entries={entries.data ?? []} />
      <ProofPrompt />
      <Loaded read={entries}>{(all) => <Agenda entries={all} />}</Loaded>
      <MyClubs />
    </Page>
  );
}

function Agenda({ entries }: { entries: OwnEntry[] }): ReactNode {
  const go = useGo();
  const { upcoming, past } = agendaOf(entries, new Date());
  const judged = past.filter(({ result }) => result?.outcome);
  if (upcoming.length + judged.length === 0)
    return <NoEntries title={past.length > 0 ? 'Nothing coming up' : undefined} />;

  const section = (title: string, show: string, listed: OwnEntry[]): ReactNode =>
    listed.length > 0 && (
      <Section
        title={title}
        action={{
          label: 'See all',
          'aria-label': `See all ${show} entries`,
          onPress: () => go.to('Entries', { show }),
        }}
      >
        <EntryCards entries={listed.slice(0, SHOWN)} />
      </Section>
    );
  return (
    <Grid minWidth={440}>
      {section('Upcoming entries', 'upcoming', upcoming)}
      {section('Latest results', 'past', judged)}
    </Grid>
  );
}
