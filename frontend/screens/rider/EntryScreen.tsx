import type { OwnEntry } from '@equestrian/core/api/entries';
import { formatDays, labelledDateTime, labelledTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { ProofPrompt } from '../../components/account/ProofPrompt';
import { EntryStatusPill } from '../../components/entries/EntryStatusPill';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Page } from '../../components/layout/Page';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { Fact } from '../../components/primitives/Fact';
import { List, ListRow } from '../../components/primitives/ListRow';
import { Pill } from '../../components/primitives/Pill';
import { Section } from '../../components/primitives/Section';
import { Column, Row } from '../../components/primitives/Stack';
import { Text } from '../../components/primitives/Text';
import { ResultCard } from '../../components/results/ResultCard';
import { useEntry } from '../../hooks/useEntries';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';

const NOT_YOURS = (
  <>
    <ProofPrompt />
    <EmptyState
      icon="search-off"
      title="This entry is not in your account"
      message="Sign in with the address that the email was sent to."
    />
  </>
);

export function EntryScreen({ params }: ScreenProps<'Entry'>): ReactNode {
  const entry = useEntry(params.id);
  return (
    <Page title={entry.data?.className ?? 'Entry'} narrow>
      <Loaded read={entry} missing={NOT_YOURS}>
        {(loaded) => <EntryDetails entry={loaded} />}
      </Loaded>
    </Page>
  );
}

function Figure({ label, value }: { label: string; value: string | number | null }): ReactNode {
  return (
    <Card variant="inset" style={{ flexGrow: 1, flexBasis: 130, gap: 0 }}>
      <Text variant="caption" colour="muted">
        {label}
      </Text>
      <Text variant="heading" colour={value === null ? 'muted' : 'text'}>
        {value ?? 'To come'}
      </Text>
    </Card>
  );
}

function EntryDetails({ entry }: { entry: OwnEntry }): ReactNode {
  const go = useGo();
  const { event, result, startTime } = entry;
  return (
    <>
      <Card variant="detail">
        <Column gap="xs">
          <Text variant="title">{entry.horseName}</Text>
          <Fact icon="person">{entry.riderName}</Fact>
          <Fact icon="event">
            {startTime ? labelledDateTime(startTime, event.timezone) : formatDays(event.startDate, event.endDate)}
          </Fact>
        </Column>
        <Row wrap gap="sm">
          <EntryStatusPill status={entry.status} />
          {entry.nonCompetitive && <Pill label="Non-competitive" />}
        </Row>
        <Row wrap gap="sm" align="stretch">
          <Figure label="Start time" value={startTime && labelledTime(startTime, event.timezone)} />
          <Figure label="Bridle number" value={entry.bridleNo} />
          <Figure label="Arena" value={entry.arena} />
          <Figure label="Running order" value={entry.drawOrder} />
        </Row>
      </Card>
      {result ? (
        <Section
          title="Result"
          action={{ label: 'See placings', onPress: () => go.to('Results', { classId: entry.classId }) }}
        >
          <ResultCard result={result} />
          {result.judges.length > 0 && (
            <Button
              label="See your score sheet"
              icon="description"
              onPress={() => go.to('ScoreSheet', { id: entry.id })}
            />
          )}
        </Section>
      ) : (
        entry.status === 'confirmed' && (
          <Banner icon="hourglass-empty" message="Your result appears here when the organiser publishes this class." />
        )
      )}
      <List>
        <ListRow
          icon="place"
          title={event.name}
          subtitle={event.venue}
          onPress={() => go.to('Event', { id: event.id })}
        />
      </List>
    </>
  );
}
