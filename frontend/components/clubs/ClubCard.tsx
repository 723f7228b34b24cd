import type { Club } from '@equestrian/core/api/sites';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { Card } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { Pill } from '../primitives/Pill';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { ClubMark } from './ClubMark';

const KINDS: Record<Club['type'], string> = { club: 'Club', school: 'Riding school', organiser: 'Event organiser' };

export function ClubCard({ club }: { club: Club }): ReactNode {
  const go = useGo();
  return (
    <Card onPress={() => go.to('ClubSite', { slug: club.slug })} style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Row>
        <ClubMark club={club} />
        <Column gap="xs" grow>
          <Text variant="strong">{club.name}</Text>
          <Text variant="small" colour="muted" numberOfLines={2}>
            {club.tagline || KINDS[club.type]}
          </Text>
          {club.standing === 'member' && <Pill label="Member" icon="verified" tone="success" />}
          {club.standing === 'asked' && <Pill label="Asked to join" icon="hourglass-top" tone="warning" />}
        </Column>
        <Icon name="chevron-right" size={22} />
      </Row>
    </Card>
  );
}
