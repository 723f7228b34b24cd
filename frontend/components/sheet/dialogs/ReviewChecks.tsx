import { whyNotSubmittable } from '@equestrian/core/sheets/content';
import { rowOf, type Note } from '@equestrian/core/sheets/edits';
import { nameOf } from '@equestrian/core/sheets/pen';
import { goTo } from '@equestrian/core/sheets/pencilling';
import { limitOf, overLongNotes, wantsComment } from '@equestrian/core/sheets/review';
import type { ReactNode } from 'react';
import { useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { Banner } from '../../feedback/Banner';
import { Button } from '../../primitives/Button';
import { Row } from '../../primitives/Stack';
import { Tap } from '../../primitives/Tap';
import { Text } from '../../primitives/Text';
import { radius, size } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

/** What needs another look, then every mark at a glance. Each leads back to its movement. */
export function ReviewChecks(): ReactNode {
  const styles = useStyles();
  const open = useThisSheet();
  const { test, content, unmarked } = useSheetState(({ desk: { test, content }, score }) => ({
    test,
    content,
    unmarked: score.unmarked,
  }));
  const rows = test.movements.map(({ no }) => rowOf(content, no));
  const blocker = whyNotSubmittable(test, content);
  const uncommented = rows.filter(wantsComment).map(({ no }) => no);

  function fix(note: Note): void {
    open.act((desk) => goTo(desk, note === 'remarks' ? null : note));
    open.show(null);
  }
  const wayTo = (note: Note | undefined): ReactNode =>
    note !== undefined && <Button label={`Go to ${note}`} variant="outlined" size="small" onPress={() => fix(note)} />;

  return (
    <>
      {blocker && (
        <Banner tone="error" message={blocker}>
          {wayTo(unmarked[0])}
          <Button label="Did not finish" variant="outlined" size="small" onPress={() => open.show('outcome')} />
        </Banner>
      )}
      {overLongNotes(content).map((note) => (
        <Banner
          key={note}
          tone="error"
          message={`Shorten the words for ${nameOf(test, note)} to ${limitOf(note)} characters.`}
        >
          {wayTo(note)}
        </Banner>
      ))}
      {uncommented.length > 0 && (
        <Banner
          tone="warning"
          icon="chat-bubble-outline"
          message={`Low marks with no comment: no. ${uncommented.join(', ')}. You can still submit.`}
        >
          {wayTo(uncommented[0])}
        </Banner>
      )}
      <Row wrap gap="xs">
        {rows.map(({ no, mark }) => (
          <Tap
            key={no}
            aria-label={`${nameOf(test, no)}: ${mark ?? 'no mark'}`}
            onPress={() => fix(no)}
            style={styles.cell}
          >
            <Text variant="caption" colour="muted" tabular>
              {no}
            </Text>
            <Text variant="heading" tabular>
              {mark ?? '–'}
            </Text>
          </Tap>
        ))}
      </Row>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  cell: {
    minWidth: size.target + 4,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.border,
  },
}));
