import type { ListedEntry } from '@equestrian/core/api/entries';
import type { EventWithClasses } from '@equestrian/core/api/events';
import { labelledDateTime } from '@equestrian/core/time/zones';
import type { ReactNode } from 'react';
import { useChangeEntry } from '../../../hooks/organiser/useStartList';
import { showToast } from '../../../store/toast';
import { EntryStatusPill } from '../../entries/EntryStatusPill';
import { Banner } from '../../feedback/Banner';
import { Dialog } from '../../feedback/Dialog';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Fact } from '../../primitives/Fact';
import { Toggle } from '../../primitives/Toggle';

interface RideDialogProps {
  ride: ListedEntry;
  event: EventWithClasses;
  onClose: () => void;
}

export function RideDialog({ ride, event, onClose }: RideDialogProps): ReactNode {
  const change = useChangeEntry(ride.id);
  const theClass = event.classes.find(({ id }) => id === ride.classId);
  const disabled = change.disabled || change.busy || event.status === 'completed';

  const move = (status: 'confirmed' | 'scratched', done: string) => (): void =>
    change.send({ status }, () => {
      showToast(`${ride.riderName} on ${ride.horseName} ${done}.`);
      onClose();
    });

  const footer =
    ride.status === 'confirmed' ? (
      <Button
        label="Scratch"
        icon="block"
        variant="danger"
        disabled={disabled}
        onPress={move('scratched', 'scratched')}
      />
    ) : (
      ['scratched', 'withdrawn'].includes(ride.status) && (
        <Button label="Reinstate" icon="undo" disabled={disabled} onPress={move('confirmed', 'reinstated')} />
      )
    );
  return (
    <Dialog title={`${ride.riderName} on ${ride.horseName}`} onClose={onClose} footer={footer || undefined}>
      <EntryStatusPill status={ride.status} />
      <Card variant="inset">
        <Fact icon="format-list-bulleted">{theClass?.name}</Fact>
        <Fact icon="tag">{ride.bridleNo === null ? 'No bridle number' : `Bridle number ${ride.bridleNo}`}</Fact>
        <Fact icon="schedule">{ride.startTime ? labelledDateTime(ride.startTime, event.timezone) : 'No time'}</Fact>
        <Fact icon="mail-outline">{ride.email ?? 'No email address, so results cannot be sent'}</Fact>
        {Object.entries(ride.extras).map(([header, value]) => (
          <Fact key={header} icon="notes">{`${header}: ${value}`}</Fact>
        ))}
      </Card>
      <Toggle
        label="Non-competitive"
        hint="Judged and scored, but not placed."
        value={ride.nonCompetitive}
        disabled={disabled}
        onChange={(nonCompetitive) => change.send({ nonCompetitive })}
      />
      {theClass?.resultsPublished && (
        <Banner message="This class is published. Riders see a change only when you publish it again." />
      )}
    </Dialog>
  );
}
