import type { ClassResults, ResultRow } from '@equestrian/core/api/results';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { Column, Row } from '../primitives/Stack';
import { Tap } from '../primitives/Tap';
import { Text } from '../primitives/Text';
import { space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { PlaceBadge } from './PlaceBadge';
import { judgePercent, remarksOn, Score } from './scoreParts';

const JUDGE_WIDTH = 104;
/** Place, names and score, without the judges' columns. */
const FIXED_WIDTH = 440;

interface ResultsTableProps {
  results: ClassResults;
  /** More to say about a ride, such as pills. It goes under the names. */
  note?: (row: ResultRow) => ReactNode;
  onPressRow?: (row: ResultRow) => void;
}

/** A class's placings. Each judge has a column where there is room, and a line under the names where there is not. */
export function ResultsTable({ results: { rows, positions }, note, onPressRow }: ResultsTableProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const panel = positions.length > 1 ? positions : [];
  const columns = width >= FIXED_WIDTH + panel.length * (JUDGE_WIDTH + space.md) ? panel : [];
  const isShared = ({ place }: ResultRow): boolean => rows.filter((other) => other.place === place).length > 1;

  const heading = (words: string, style: object): ReactNode => (
    <Text key={words} variant="tag" colour="muted" style={style}>
      {words}
    </Text>
  );

  function cells(row: ResultRow): ReactNode {
    const remarks = remarksOn(row);
    const extra = note?.(row);
    return (
      <>
        <View style={{ alignSelf: 'flex-start' }}>
          <PlaceBadge place={row.place} isShared={isShared(row)} />
        </View>
        <Column gap="xs" grow>
          <Row>
            <Column gap="none" grow>
              <Text variant="strong">{row.riderName}</Text>
              <Text variant="small" colour="muted">
                {row.bridleNo === null ? row.horseName : `${row.horseName} · No.\u00a0${row.bridleNo}`}
              </Text>
            </Column>
            {columns.map((position) => (
              <Text
                key={position}
                variant="small"
                colour="muted"
                tabular
                style={styles.figure}
                accessibilityHint={`Judge at ${position}`}
              >
                {judgePercent(row, position)}
              </Text>
            ))}
            <View style={columns.length > 0 && styles.score}>
              <Score row={row} />
            </View>
          </Row>
          {columns.length < panel.length && (
            <Text variant="caption" colour="muted" tabular>
              {panel.map((position) => `${position}\u00a0${judgePercent(row, position)}`).join('   ')}
            </Text>
          )}
          {(remarks.length > 0 || !!extra) && (
            <Row wrap gap="xs">
              {remarks}
              {extra}
            </Row>
          )}
        </Column>
      </>
    );
  }

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Card variant="list">
        <Row style={[styles.head, onPressRow && styles.headBeforeChevron]}>
          {heading('Place', styles.place)}
          {heading('Rider and horse', styles.names)}
          {columns.map((position) => heading(`Judge at ${position}`, styles.figure))}
          {heading('Score', columns.length > 0 ? styles.figure : {})}
        </Row>
        <View role="list" aria-label="Placings">
          {rows.map((row) => (
            <View key={row.entryId} role="listitem">
              {onPressRow ? (
                <Tap onPress={() => onPressRow(row)} style={styles.row}>
                  {cells(row)}
                  <Icon name="chevron-right" />
                </Tap>
              ) : (
                <View style={styles.row}>{cells(row)}</View>
              )}
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  head: { paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colours.inset },
  headBeforeChevron: { paddingRight: space.lg + space.md + 20 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  place: { minWidth: 52, textAlign: 'center' },
  names: { flex: 1 },
  figure: { minWidth: JUDGE_WIDTH, textAlign: 'right' },
  score: { minWidth: JUDGE_WIDTH, alignItems: 'flex-end' },
}));
