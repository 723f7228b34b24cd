import { agendaOf } from '@equestrian/core/events/agenda';
import type { ReactNode } from 'react';
import { ProofPrompt } from '../../components/account/ProofPrompt';
import { EntryCards, NoEntries } from '../../components/entries/EntryCards';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Segments } from '../../components/primitives/Segments';
import { useOwnEntries } from '../../hooks/useEntries';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';

export function EntriesScreen({ params }: ScreenProps<'Entries'>): ReactNode {
  const go = useGo();
  return (
    <Page title="My entries">
      <ProofPrompt />
      <Loaded read={useOwnEntries()}>
        {(entries) => {
          if (entries.length === 0) return <NoEntries />;
          const { upcoming, past } = agendaOf(entries, new Date());
          const showsPast = params?.show ? params.show === 'past' : upcoming.length === 0;
          const listed = showsPast ? past : upcoming;
          const options = [
            { value: 'upcoming', label: 'Upcoming', count: upcoming.length },
            { value: 'past', label: 'Past', count: past.length },
          ];
          return (
            <>
              <Segments
                label="Entries"
                options={options}
                value={showsPast ? 'past' : 'upcoming'}
                onChange={(show) => go.setParams({ show })}
              />
              {listed.length > 0 ? (
                <EntryCards entries={listed} />
              ) : (
                <NoEntries title={showsPast ? 'No past rides yet' : 'Nothing coming up'} />
              )}
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
