import type { LiveArena } from '@equestrian/core/api/desk';
import type { ShowEvent } from '@equestrian/core/api/events';
import { plural } from '@equestrian/core/text/plural';
import { labelledTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useArena } from '../../../hooks/organiser/useDesk';
import { useGo } from '../../../navigation/useGo';
import { Loaded } from '../../feedback/Loaded';
import { List, ListRow } from '../../primitives/ListRow';
import { Pill, type PillProps } from '../../primitives/Pill';
import { ProgressBar } from '../../primitives/ProgressBar';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { JudgeAtArena } from './JudgeAtArena';
import { rideLabel } from './wording';

/** In minutes. A test is shorter than its slot, so less than this says nothing. */
const ON_TIME_WITHIN = 4;
const PASSED_OVER_SHOWN = 3;

function paceLabel({ minutesLate }: { minutesLate: number }): PillProps {
  if (Math.abs(minutesLate) <= ON_TIME_WITHIN) return { label: 'On time', tone: 'success' };
  const minutes = Math.abs(minutesLate);
  const gap = minutes < 90 ? `${minutes} min` : `${Math.round(minutes / 30) / 2} hours`;
  const label = `About ${gap} ${minutesLate > 0 ? 'late' : 'early'}`;
  return { label, tone: minutesLate > 0 ? 'warning' : 'info' };
}

export function Arena({ event, arena }: { event: ShowEvent; arena: string }): ReactNode {
  const go = useGo();
  const read = useArena(event.id, arena);
  const pace = read.data?.pace;
  const eventId = event.id;

  function live({ now, judges, classes, passedOver }: LiveArena): ReactNode {
    const unshown = passedOver.length - PASSED_OVER_SHOWN;
    return (
      <>
        {judges.length > 0 && (
          <List>
            {judges.map((judge) => (
              <JudgeAtArena key={judge.id} judge={judge} now={now} zone={event.timezone} />
            ))}
          </List>
        )}
        {passedOver.length > 0 && (
          <List>
            {passedOver.slice(0, PASSED_OVER_SHOWN).map((sheet) => (
              <ListRow
                key={sheet.sheetId}
                icon="help-outline"
                tone="warning"
                title={`No sheet from ${sheet.position} for ${rideLabel(sheet)}`}
                subtitle={`${sheet.className}. Later rides are in.`}
                onPress={() => go.to('SheetHistory', { eventId, sheetId: sheet.sheetId })}
              />
            ))}
            {unshown > 0 && <ListRow title={`And ${unshown} more passed over`} subtitle="Open a class to see them." />}
          </List>
        )}
        <List>
          {classes.map(({ id, name, sheetsIn, missingSheets, openFlags }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={
                sheetsIn + missingSheets === 0
                  ? 'No rides'
                  : `${plural(sheetsIn, 'sheet')} in, ${missingSheets || 'none'} missing`
              }
              trailing={openFlags > 0 && <Pill label={plural(openFlags, 'flag')} icon="flag" tone="warning" />}
              onPress={() => go.to('ReviewResults', { eventId, classId: id })}
            >
              <Column aria-hidden>
                <ProgressBar label="Sheets in" value={sheetsIn} max={sheetsIn + missingSheets} />
              </Column>
            </ListRow>
          ))}
        </List>
      </>
    );
  }

  return (
    <Column role="group" aria-label={arena}>
      <Row wrap gap="sm">
        <Text variant="heading" level={2} style={{ flexGrow: 1, flexShrink: 1 }}>
          {arena}
        </Text>
        {pace && (
          <>
            <Pill icon="schedule" {...paceLabel(pace)} />
            <Text variant="caption" colour="muted">{`as of ${labelledTime(pace.asOf, event.timezone)}`}</Text>
          </>
        )}
      </Row>
      <Loaded read={read}>{live}</Loaded>
    </Column>
  );
}
