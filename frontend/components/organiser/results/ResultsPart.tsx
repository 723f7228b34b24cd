import type { EventWithClasses, ShowClass } from '@equestrian/core/api/events';
import type { ClassProgress } from '@equestrian/core/api/results';
import { isFinished } from '@equestrian/core/events/setUp';
import { plural } from '@equestrian/core/text/plural';
import type { ReactNode } from 'react';
import { useProgress } from '../../../hooks/organiser/useReview';
import { useGo } from '../../../navigation/useGo';
import { Loaded } from '../../feedback/Loaded';
import { Card } from '../../primitives/Card';
import { Grid } from '../../primitives/Grid';
import { Icon } from '../../primitives/Icon';
import { Pill } from '../../primitives/Pill';
import { ProgressBar } from '../../primitives/ProgressBar';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { Tiles } from '../Tiles';
import { Downloads } from './Downloads';
import { PublicationPill } from './PublicationPill';

export function ResultsPart({ event }: { event: EventWithClasses }): ReactNode {
  function listed(all: ClassProgress[]): ReactNode {
    const total = (count: 'sheetsIn' | 'missingSheets' | 'openFlags'): number =>
      all.reduce((sum, each) => sum + each[count], 0);
    return (
      <>
        <Tiles
          tiles={[
            { label: 'Sheets in', value: total('sheetsIn'), icon: 'task' },
            { label: 'Missing', value: total('missingSheets'), icon: 'hourglass-empty', tone: 'neutral' },
            { label: 'Flagged', value: total('openFlags'), icon: 'flag', tone: 'warning' },
            { label: 'Classes final', value: all.filter(isFinished).length, icon: 'emoji-events' },
          ]}
        />
        <Grid>
          {event.classes.map((theClass) => {
            const progress = all.find(({ classId }) => classId === theClass.id);
            return progress && <ClassCard key={theClass.id} theClass={theClass} progress={progress} />;
          })}
        </Grid>
        <Downloads owner="events" id={event.id} name={event.name} />
      </>
    );
  }
  return <Loaded read={useProgress(event.id)}>{listed}</Loaded>;
}

function ClassCard({ theClass, progress }: { theClass: ShowClass; progress: ClassProgress }): ReactNode {
  const go = useGo();
  const { id, eventId, name, arena, rides } = theClass;
  const { sheetsIn, missingSheets, openFlags, publication, changedSincePublished } = progress;
  const isReady = sheetsIn > 0 && missingSheets === 0 && openFlags === 0 && publication?.provisional !== false;
  const sheets = rides === 0 ? 'No rides' : `${plural(sheetsIn, 'sheet')} in, ${missingSheets || 'none'} missing`;
  return (
    <Card style={{ flexGrow: 1 }} onPress={() => go.to('ReviewResults', { eventId, classId: id })}>
      <Row>
        <Column gap="none" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="small" colour="muted">{`${arena} · ${sheets}`}</Text>
        </Column>
        <Icon name="chevron-right" size={22} />
      </Row>
      <Column aria-hidden>
        <ProgressBar label="Sheets in" value={sheetsIn} max={sheetsIn + missingSheets} />
      </Column>
      <Row wrap gap="xs">
        <PublicationPill publication={publication} />
        {isReady && <Pill label="Ready to publish" icon="campaign" tone="info" />}
        {changedSincePublished && <Pill label="Changed since published" icon="update" tone="warning" />}
        {openFlags > 0 && <Pill label={plural(openFlags, 'flag')} icon="flag" tone="warning" />}
      </Row>
    </Card>
  );
}
