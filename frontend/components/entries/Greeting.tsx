import type { OwnEntry } from '@equestrian/core/api/entries';
import { agendaOf } from '@equestrian/core/events/agenda';
import { calendarDay, formatDay, labelledTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useSession';
import { RoleSwitcher } from '../layout/RoleSwitcher';
import { Card } from '../primitives/Card';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useIsWide } from '../theme/useTheme';

/** The top of Home: who you are, when you ride next, and your other roles. */
export function Greeting({ entries }: { entries: OwnEntry[] }): ReactNode {
  const name = useAccount()?.user.name;
  const isWide = useIsWide();
  const next = agendaOf(entries, new Date()).upcoming.find(
    ({ status, startTime }) => status === 'confirmed' && startTime,
  );
  return (
    <Card variant="detail">
      <Row wrap gap="lg">
        <Column gap="xs" style={{ flexGrow: 3, flexShrink: 1, flexBasis: 320 }}>
          <Text variant="label" colour="green">
            Hello, {name}
          </Text>
          <Text variant={isWide ? 'headline' : 'title'}>
            {next?.startTime
              ? `You ride at ${labelledTime(next.startTime, next.event.timezone)}`
              : 'Your rides and results'}
          </Text>
          <Text variant="small" colour="muted">
            {next?.startTime
              ? `${formatDay(calendarDay(next.startTime, next.event.timezone))} · ${next.className} on ${next.horseName}, ${next.arena}`
              : 'Times, bridle numbers and placings, as soon as they are out.'}
          </Text>
        </Column>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 320 }}>
          <RoleSwitcher compact={!isWide} />
        </View>
      </Row>
    </Card>
  );
}
