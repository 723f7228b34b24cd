import type { ReactNode } from 'react';
import { isOver } from '../../../hooks/judging/useJudgeEvents';
import { useOwnDesks } from '../../../hooks/judging/useOfflineDesk';
import { useIsOffline } from '../../../hooks/useConnection';
import { useGo } from '../../../navigation/useGo';
import { List, ListRow } from '../../primitives/ListRow';

/** The way to each downloaded event's desk, needing no list from the server. With signal, past events drop off. */
export function OfflineDesks({ eventId }: { eventId?: string }): ReactNode {
  const go = useGo();
  const isOffline = useIsOffline();
  const events = useOwnDesks()
    .map(({ download }) => download.event)
    .filter((event) => (eventId ? event.id === eventId : isOffline || !isOver(event)));
  if (events.length === 0) return null;
  return (
    <List>
      {events.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="qr-code-scanner"
          title={`Offline desk: ${name}`}
          subtitle="Scan marks and print placings with no signal"
          onPress={() => go.to('OfflineDesk', { eventId: id })}
        />
      ))}
    </List>
  );
}
