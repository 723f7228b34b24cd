import type { EventWithClasses } from '@equestrian/core/api/events';
import type { ReactNode } from 'react';
import { Grid } from '../../primitives/Grid';
import { OfflineDeskCard } from '../offlineDesk/OfflineDeskCard';
import { Arena } from './Arena';
import { RescueImport } from './RescueImport';

export function DeskPart({ event }: { event: EventWithClasses }): ReactNode {
  const arenas = [...new Map(event.classes.map(({ arena }) => [arena.toLowerCase(), arena])).values()];
  arenas.sort((a, b) => a.localeCompare(b, 'en-AU', { numeric: true }));
  const cards = arenas.map((arena) => <Arena key={arena} event={event} arena={arena} />);
  return (
    <>
      {cards.length > 1 ? <Grid minWidth={400}>{cards}</Grid> : cards}
      <OfflineDeskCard eventId={event.id} />
      <RescueImport eventId={event.id} />
    </>
  );
}
