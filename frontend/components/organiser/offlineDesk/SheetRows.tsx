import { resultOf } from '@equestrian/core/sheets/compare';
import type { ReactNode } from 'react';
import type { DeskSheet } from '../../../offline/desk/versions';
import { List, ListRow } from '../../primitives/ListRow';
import { sheetName } from './wording';

function standingOf({ versions, counted, undecided, test }: DeskSheet): string {
  if (counted && undecided) return `${versions.length} versions differ. ${resultOf(counted).value} counts for now.`;
  if (counted) return `${resultOf(counted).value} · ${counted.title}`;
  if (undecided) return 'A spare sheet has this bridle number.';
  return test ? 'Scan it, or type in the paper sheet' : 'Type in the percentage';
}

export function SheetRows({ sheets, onOpen }: { sheets: DeskSheet[]; onOpen: (sheetId: string) => void }): ReactNode {
  return (
    <List>
      {sheets.map((sheet) => (
        <ListRow
          key={sheet.sheetId}
          icon={sheet.undecided ? 'call-split' : sheet.counted ? 'check' : 'edit-note'}
          tone={sheet.undecided ? 'warning' : sheet.counted ? 'success' : 'neutral'}
          title={sheetName(sheet.ride)}
          subtitle={standingOf(sheet)}
          onPress={() => onOpen(sheet.sheetId)}
        />
      ))}
    </List>
  );
}
