import type { Movement } from '@equestrian/core/api/tests';
import { rowOf } from '@equestrian/core/sheets/edits';
import { goTo } from '@equestrian/core/sheets/pencilling';
import { wantsComment } from '@equestrian/core/sheets/review';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSettledState, useSheetState, useThisSheet } from '../../hooks/sheet/useSheetState';
import { Island } from '../../platform/Island';
import { Tap } from '../primitives/Tap';
import { Text } from '../primitives/Text';
import type { Colour } from '../theme/palette';
import { radius, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { PenaltyChips } from './PenaltyChips';

export function MovementRow({ movement }: { movement: Movement }): ReactNode {
  const styles = useStyles();
  const { no, text, coefficient, collective } = movement;
  const row = useSettledState(({ desk: { content, pen }, sheet: { locked, test } }) => {
    const { mark, comment } = rowOf(content, no);
    const place = (each: number | null): number => test.movements.findIndex((other) => other.no === each);
    const isPassed = (): boolean => pen.marking === null || place(pen.marking) > place(no);
    return {
      mark,
      comment,
      isCurrent: !locked && pen.marking === no,
      isNoting: !locked && pen.noting === no,
      isSkipped: !locked && mark === null && isPassed(),
      isPrompted: !locked && wantsComment({ no, mark, comment }),
      hasPenalty: content.incidents.some((incident) => incident.no === no),
    };
  });
  const name = `${collective ? 'Collective' : 'Movement'} ${no}`;
  const spoken = [
    name,
    text,
    coefficient > 1 && `coefficient ${coefficient}`,
    row.mark === null ? 'no mark' : `mark ${row.mark}`,
    row.comment,
  ];
  const prompt = row.isPrompted ? 'A low mark: add a comment?' : row.isSkipped && 'Skipped: needs a mark';
  return (
    <View testID={`movement-${no}`} style={[styles.card, row.isCurrent && styles.current]}>
      <Line no={no} label={spoken.filter(Boolean).join(', ')} isCurrent={row.isCurrent}>
        <Text variant="strong" colour={row.isCurrent ? 'green' : 'muted'} tabular centred style={styles.number}>
          {no}
        </Text>
        <View style={styles.words}>
          <Text variant="small">{text || name}</Text>
          <Comment text={row.comment} isNoting={row.isNoting} prompt={prompt} />
        </View>
        {coefficient > 1 && <Text variant="label" colour="muted">{`×${coefficient}`}</Text>}
        <View style={[styles.mark, row.isSkipped && styles.skipped, row.isCurrent && styles.marking]}>
          <Island>
            <Mark no={no} />
          </Island>
        </View>
      </Line>
      {row.hasPenalty && <PenaltyChips no={no} style={styles.penalties} />}
    </View>
  );
}

/** The one part of a row that is drawn in the same frame as the tap. */
function Mark({ no }: { no: number }): ReactNode {
  const mark = useSheetState(({ desk }) => rowOf(desk.content, no).mark);
  return (
    <Text variant="title" tabular testID={`mark-${no}`}>
      {`${mark ?? ''}`}
    </Text>
  );
}

export function RemarksRow(): ReactNode {
  const styles = useStyles();
  const { remarks, isNoting } = useSettledState(({ desk, sheet }) => ({
    remarks: desk.content.remarks,
    isNoting: !sheet.locked && desk.pen.noting === 'remarks',
  }));
  return (
    <View testID="remarks" style={[styles.card, isNoting && styles.current]}>
      <Line no={null} label={remarks ? `Closing remarks, ${remarks}` : 'Closing remarks, none'} isCurrent={isNoting}>
        <View style={[styles.words, styles.remarks]}>
          <Text variant="small">Closing remarks</Text>
          <Comment text={remarks} isNoting={isNoting} prompt={false} />
        </View>
      </Line>
    </View>
  );
}

function Line({
  no,
  label,
  isCurrent,
  children,
}: {
  no: number | null;
  label: string;
  isCurrent: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const open = useThisSheet();
  const locked = useSettledState(({ sheet }) => sheet.locked);
  if (locked) return <View style={styles.line}>{children}</View>;
  return (
    <Tap
      aria-label={label}
      aria-current={isCurrent}
      onPress={() => open.act((desk) => goTo(desk, no))}
      style={styles.line}
    >
      {children}
    </Tap>
  );
}

/** It keeps its height when empty, so that rows stay still as the pen passes. */
function Comment({ text, isNoting, prompt }: { text: string; isNoting: boolean; prompt: string | false }): ReactNode {
  const styles = useStyles();
  const colour: Colour = text ? 'info' : prompt ? 'warning' : 'muted';
  return (
    <Text variant={text ? 'label' : 'small'} colour={colour} style={[styles.comment, isNoting && styles.noting]}>
      {text || prompt || (isNoting ? 'Comment goes here' : '')}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { borderWidth: 1, borderRadius: radius.card, borderColor: colours.border, backgroundColor: colours.card },
  current: {
    borderColor: colours.green,
    backgroundColor: colours.greenTint,
    outlineColor: colours.green,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm, borderRadius: radius.card },
  number: { minWidth: 28 },
  words: { flex: 1, gap: 2 },
  remarks: { paddingHorizontal: space.sm },
  comment: { minHeight: 24, marginLeft: -6, paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6 },
  noting: { color: colours.info, backgroundColor: colours.infoTint },
  mark: {
    minWidth: 60,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: colours.inset,
    backgroundColor: colours.inset,
  },
  skipped: { borderStyle: 'dashed', borderColor: colours.warning, backgroundColor: colours.warningTint },
  marking: { borderColor: colours.green, backgroundColor: colours.card },
  penalties: { paddingLeft: 38, paddingRight: space.sm, paddingBottom: space.sm },
}));
