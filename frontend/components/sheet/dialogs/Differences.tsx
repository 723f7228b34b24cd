import type { SheetContent } from '@equestrian/core/api/sheets';
import { OUTCOME_LABELS } from '@equestrian/core/scoring/vocabulary';
import { rowOf } from '@equestrian/core/sheets/edits';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSheetState } from '../../../hooks/sheet/useSheetState';
import { Card } from '../../primitives/Card';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';

interface DifferencesProps {
  headings: [string, string];
  versions: [SheetContent, SheetContent];
}

export function describeRow({ mark, comment }: { mark: number | null; comment: string }): string {
  return [mark ?? 'No mark', comment].filter((part) => part !== '').join(' · ');
}

/** Two versions side by side, only where they differ. */
export function Differences({ headings, versions }: DifferencesProps): ReactNode {
  const movements = useSheetState(({ sheet }) => sheet.test.movements);
  const parts: [string, (content: SheetContent) => string][] = [
    ...movements.map(({ no }): (typeof parts)[number] => [`${no}`, (content) => describeRow(rowOf(content, no))]),
    ['Errors', ({ errors }) => `${errors}`],
    ['Faults', ({ technicalPenalty }) => `${technicalPenalty}`],
    ['Outcome', ({ outcome, outcomeReason }) => `${OUTCOME_LABELS[outcome]} ${outcomeReason}`.trim()],
    ['Remarks', ({ remarks }) => remarks || 'None'],
  ];
  const lines = parts.map(([name, read]) => [name, ...versions.map(read)]).filter(([, one, other]) => one !== other);
  return (
    <Card variant="inset" role="table" aria-label={headings.join(' and ')}>
      {[['No.', ...headings], ...lines].map((cells, line) => (
        <Row key={cells[0]} role="row" align="flex-start">
          {cells.map((cell, column) => (
            <Text
              key={column}
              role={line === 0 ? 'columnheader' : 'cell'}
              variant={line === 0 || column === 0 ? 'label' : 'small'}
              style={column === 0 ? styles.name : styles.value}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { minWidth: 68 }, value: { flex: 1 } });
