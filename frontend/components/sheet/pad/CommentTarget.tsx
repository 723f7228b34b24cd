import type { Note } from '@equestrian/core/sheets/edits';
import { freshText, nameOf, notesInDoubt } from '@equestrian/core/sheets/pen';
import { moveFreshText, noteOn } from '@equestrian/core/sheets/pencilling';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSettledState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { Tap } from '../../primitives/Tap';
import { Text } from '../../primitives/Text';
import { radius, size, space } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

// A bare number here could be taken for a mark.
const shortName = (note: Note): string => (note === 'remarks' ? 'remarks' : `no. ${note}`);

/** Says where words will land. Just after a mark that is one of two places, and a tap picks the other. */
export function CommentTarget(): ReactNode {
  const styles = useStyles();
  const open = useThisSheet();
  const { test, noting, marked, next, hasFreshText } = useSettledState(({ desk: { test, pen, content } }) => {
    const [marked, following] = notesInDoubt(pen) ?? [];
    const next = following ?? pen.noting;
    return { test, noting: pen.noting, marked, next, hasFreshText: freshText(content, pen).trim() !== '' };
  });
  const other = noting === next ? marked : next;
  return (
    <View style={styles.row}>
      <Text variant="label" colour="info">
        Comment on
      </Text>
      {[marked, next].map(
        (note, place) =>
          note !== undefined && (
            <Tap
              key={place}
              aria-label={`Put comments on ${nameOf(test, note)}`}
              aria-current={note === noting}
              onPress={() => open.act((desk) => noteOn(desk, note))}
              style={[styles.choice, note === noting && styles.chosen]}
            >
              <Text variant="label" colour={note === noting ? 'info' : 'muted'} tabular>
                {shortName(note)}
              </Text>
            </Tap>
          ),
      )}
      {hasFreshText && other !== undefined && (
        <Tap
          aria-label={`Move these words to ${nameOf(test, other)}`}
          onPress={() => open.act((desk) => moveFreshText(desk, other))}
          style={styles.move}
        >
          <Text variant="label" colour="info">
            {other === 'remarks' ? 'Move' : `Move to ${other}`}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, paddingLeft: space.xs },
  choice: {
    minWidth: size.target + space.sm,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.clear,
    backgroundColor: colours.inset,
  },
  chosen: { borderColor: colours.info, backgroundColor: colours.infoTint },
  move: { marginLeft: 'auto', minHeight: size.target, paddingHorizontal: space.xs, justifyContent: 'center' },
}));
