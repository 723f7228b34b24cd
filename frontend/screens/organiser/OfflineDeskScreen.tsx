import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ExportRow } from '../../components/judge/ExportRow';
import { DeskPage, NotDownloaded } from '../../components/organiser/offlineDesk/DeskPage';
import { DeskState } from '../../components/organiser/offlineDesk/DeskState';
import { progressOf } from '../../components/organiser/offlineDesk/wording';
import { List, ListRow } from '../../components/primitives/ListRow';
import { Pill } from '../../components/primitives/Pill';
import { Section } from '../../components/primitives/Section';
import { useOfflineDesk } from '../../hooks/judging/useOfflineDesk';
import type { ScreenProps } from '../../navigation/routes/types';
import { useGo } from '../../navigation/useGo';
import type { DeskClass } from '../../offline/desk/collation';

function Standing({ undecided, missing, sheetsIn }: DeskClass): ReactNode {
  if (undecided.length > 0) return <Pill label={`${undecided.length} to decide`} icon="call-split" tone="warning" />;
  if (sheetsIn === 0) return null;
  if (missing.length > 0) return <Pill label={`${missing.length} missing`} icon="schedule" />;
  return <Pill label="All in" icon="check" tone="success" />;
}

export function OfflineDeskScreen({ params: { eventId } }: ScreenProps<'OfflineDesk'>): ReactNode {
  const go = useGo();
  const desk = useOfflineDesk(eventId);
  if (!desk) return <NotDownloaded eventId={eventId} />;
  return (
    <DeskPage desk={desk} title="Offline desk">
      <DeskState desk={desk} />
      {desk.classes.length === 0 ? (
        <EmptyState icon="event-note" title="No classes yet" message="Add them while you have signal, then update." />
      ) : (
        <Section title="Classes">
          <List>
            {desk.classes.map((each) => (
              <ListRow
                key={each.results.classId}
                title={each.results.className}
                subtitle={progressOf(each)}
                trailing={<Standing {...each} />}
                onPress={() => go.to('OfflinePlacings', { eventId, classId: each.results.classId })}
              />
            ))}
          </List>
        </Section>
      )}
      <List>
        <ExportRow />
      </List>
    </DeskPage>
  );
}
