import { plural } from '@equestrian/core/text/plural';
import { formatDays, labelledDateTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useDownload } from '../../hooks/judging/useDownload';
import type { JudgeEvent } from '../../hooks/judging/useJudgeEvents';
import { useStartsOffline } from '../../hooks/judging/useReadiness';
import { useGo } from '../../navigation/useGo';
import { progressOf } from '../../offline/sheets/runningOrder';
import { Banner } from '../feedback/Banner';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Fact } from '../primitives/Fact';
import { IconTile } from '../primitives/IconTile';
import { Pill } from '../primitives/Pill';
import { ProgressBar } from '../primitives/ProgressBar';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

const CLASSES_NAMED = 4;

function dutiesOf({ assigned, folder }: JudgeEvent): string {
  const duties =
    folder?.classes.flatMap(({ id, name }) =>
      folder.seats.filter(({ classId }) => classId === id).map(({ position }) => ({ name, position })),
    ) ??
    assigned?.classes ??
    [];
  if (duties.length > CLASSES_NAMED) return plural(new Set(duties.map(({ name }) => name)).size, 'class', 'classes');
  return duties.map(({ name, position }) => `${name} at ${position}`).join(', ') || 'No classes yet';
}

function DownloadPill({ isDownloaded }: { isDownloaded: boolean }): ReactNode {
  const startsOffline = useStartsOffline();
  if (!isDownloaded) return <Pill label="Not downloaded" icon="cloud-queue" tone="warning" />;
  if (!startsOffline) return <Pill label="Downloaded" icon="download-done" tone="info" />;
  return <Pill label="Ready offline" icon="offline-pin" tone="success" />;
}

export function EventCard(judgeEvent: JudgeEvent): ReactNode {
  const { event, assigned, folder } = judgeEvent;
  const go = useGo();
  const whole = folder ? folder.judgeId === null : !assigned?.judge;
  const { progress, problem, start } = useDownload(event.id, { whole });
  const { submitted, rides } = progressOf(folder?.sheets ?? []);
  const download = { busy: progress !== null, onPress: () => void start(), style: { flexGrow: 1 } };
  return (
    <Card variant="detail" role="group" aria-label={event.name}>
      <Row wrap>
        <IconTile icon="event" />
        <Text variant="title" level={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 200 }}>
          {event.name}
        </Text>
        <DownloadPill isDownloaded={!!folder} />
      </Row>
      <Column gap="xs">
        <Fact icon="calendar-today">{formatDays(event.startDate, event.endDate)}</Fact>
        <Fact icon="place">{event.venue}</Fact>
        <Fact icon="assignment">{dutiesOf(judgeEvent)}</Fact>
        {whole && folder?.judge && <Fact icon="person">{`${folder.judge.name} is judging`}</Fact>}
      </Column>
      {folder && (
        <Card variant="inset">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="label" tabular>{`${submitted} of ${plural(rides, 'sheet')} submitted`}</Text>
            <Text variant="small" colour="muted" tabular>
              {`Updated ${labelledDateTime(folder.downloadedAt, event.timezone)}`}
            </Text>
          </Row>
          <ProgressBar label="Sheets submitted" value={submitted} max={rides} />
        </Card>
      )}
      {progress !== null && <ProgressBar label={`Downloading ${event.name}`} value={progress} />}
      {problem && <Banner tone="error" message={problem} />}
      {folder ? (
        <Row wrap>
          <Button
            label="Open running order"
            icon="format-list-numbered"
            size="large"
            style={{ flexGrow: 3 }}
            onPress={() => go.to('RunningOrder', { eventId: event.id })}
          />
          <Button label="Download again" icon="refresh" variant="outlined" size="large" {...download} />
        </Row>
      ) : (
        <Button label="Download event" icon="download" size="large" {...download} />
      )}
    </Card>
  );
}
