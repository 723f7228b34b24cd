import type { Entry } from '@equestrian/core/api/entries';
import type { Flag } from '@equestrian/core/api/flags';
import { FLAG_REASONS } from '@equestrian/core/sheets/flagReasons';
import type { Zone } from '@equestrian/core/time/zones';
import { useState, type ReactNode } from 'react';
import { useSettleFlag } from '../../../hooks/organiser/useReview';
import { confirm } from '../../../store/confirm';
import { Banner } from '../../feedback/Banner';
import { Dialog } from '../../feedback/Dialog';
import { Button } from '../../primitives/Button';
import { Select } from '../../primitives/Select';
import { rideLabel } from '../desk/wording';
import { VersionsTable } from './VersionsTable';

export function flagTitle({ riderName, horseName, bridleNo, position }: Flag): string {
  return `${riderName ? `${riderName} on ${horseName}` : `Spare sheet for No. ${bridleNo}`}, from ${position}`;
}

interface FlagDialogProps {
  flag: Flag;
  /** The class's rides, for matching a spare sheet. */
  rides: Entry[];
  zone: Zone;
  isPublished: boolean;
  onClose: () => void;
}

export function FlagDialog({ flag, rides, zone, isPublished, onClose }: FlagDialogProps): ReactNode {
  const settle = useSettleFlag(flag.id);
  const [chosenId, setChosenId] = useState<string>();
  const { flagged, counted } = flag;
  const isSpare = flag.entryId === null;
  const sameNumber = rides.filter(({ bridleNo }) => bridleNo === flag.bridleNo);
  const entryId = flag.entryId ?? chosenId ?? (sameNumber.length === 1 ? sameNumber[0]?.id : undefined);
  const ride = rides.find(({ id }) => id === entryId);

  async function decide(accept: boolean): Promise<void> {
    const effects = accept
      ? [
          counted
            ? 'It counts in place of the present sheet.'
            : `It counts${ride ? ` for ${ride.riderName} on ${ride.horseName}` : ''}.`,
          isSpare && 'If that ride already has a different sheet, you compare the two first.',
          ride && ride.status !== 'confirmed' && 'The ride is reinstated.',
          `Riders are told when you publish${isPublished ? ' again' : ''}.`,
        ]
      : ['It is kept on record but does not count.', 'The results do not change, so riders are not told.'];
    const confirmLabel = accept ? 'Accept sheet' : 'Decline sheet';
    const question = { title: `${accept ? 'Accept' : 'Decline'} the flagged sheet?`, confirmLabel, danger: !accept };
    if (await confirm({ ...question, message: effects.filter(Boolean).join(' ') })) {
      settle.send({ accept, entryId: isSpare ? entryId : undefined, seen: counted?.id ?? null }, onClose);
    }
  }

  const disabled = settle.disabled || settle.busy;
  const footer = (
    <>
      <Button label="Decline" variant="danger" disabled={disabled} onPress={() => decide(false)} />
      <Button label="Accept flagged sheet" disabled={disabled || !entryId} onPress={() => decide(true)} />
    </>
  );
  return (
    <Dialog title={flagTitle(flag)} maxWidth={760} footer={footer} onClose={onClose}>
      <Banner tone="warning" icon="flag" title={FLAG_REASONS[flag.reason]} message={flagged.reason ?? undefined} />
      {isSpare && (
        <Select
          label="Whose ride was this?"
          hint="If the ride is not listed, add it to the start list first."
          options={rides.map((each) => ({ value: each.id, label: rideLabel(each) }))}
          value={entryId}
          onChange={setChosenId}
        />
      )}
      <VersionsTable
        zone={zone}
        versions={[...(counted ? [{ ...counted, title: 'Counts now' }] : []), { ...flagged, title: 'Flagged' }]}
      />
    </Dialog>
  );
}
