import type { ReactNode } from 'react';
import type { ImportFailure } from '../../../hooks/organiser/spreadsheets';
import { Banner } from '../../feedback/Banner';
import { List, ListRow } from '../../primitives/ListRow';
import { Column } from '../../primitives/Stack';

/** Why a file was refused, row by row when the rows are at fault. */
export function FailureList({ failure: { message, rows } }: { failure: ImportFailure }): ReactNode {
  if (rows.length === 0) return <Banner tone="error" message={message} />;
  return (
    <Column>
      <Banner tone="error" title="Nothing was imported" message="Fix what is listed below, then try again." />
      <List>
        {rows.map(([place, cause]) => (
          <ListRow key={place} icon="error-outline" tone="error" title={place} subtitle={cause} />
        ))}
      </List>
    </Column>
  );
}
