import type { ClassResults } from '@equestrian/core/api/results';
import { sheetIdOf } from '@equestrian/core/sheets/identity';
import { useState, type ReactNode } from 'react';
import { useSheetHistory } from '../../../hooks/organiser/useDesk';
import { Dialog } from '../../feedback/Dialog';
import { Loaded } from '../../feedback/Loaded';
import { List, ListRow } from '../../primitives/ListRow';
import { rideLabel } from '../desk/wording';
import { TypeSheet } from './TypeSheet';

/** Works through a pile of paper: choose the first sheet, and each save opens the next missing one from that judge. */
export function TypeMissing({ results: { rows }, onClose }: { results: ClassResults; onClose: () => void }): ReactNode {
  const [openId, setOpenId] = useState<string | null>(null);
  const read = useSheetHistory(openId);
  const missing = rows.flatMap((row) =>
    row.missing.map((position) => ({ ...row, position, id: sheetIdOf(row.entryId, position) })),
  );
  // A save takes its sheet off the list, so the order is the one at the time of choosing.
  const [pile, setPile] = useState<string[]>([]);

  if (openId && read.data) {
    const next = pile[pile.indexOf(openId) + 1];
    const counted = read.data.versions.find(({ id }) => id === read.data.countedId);
    return (
      <TypeSheet
        key={openId}
        sheet={read.data}
        initial={counted?.content}
        onDone={next ? () => setOpenId(next) : onClose}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title="Choose the first sheet" onClose={onClose}>
      {openId ? (
        <Loaded read={read}>{() => null}</Loaded>
      ) : (
        <List>
          {missing.map((sheet) => (
            <ListRow
              key={sheet.id}
              title={rideLabel(sheet)}
              subtitle={`From ${sheet.position}`}
              onPress={() => {
                setPile(missing.filter(({ position }) => position === sheet.position).map(({ id }) => id));
                setOpenId(sheet.id);
              }}
            />
          ))}
        </List>
      )}
    </Dialog>
  );
}
