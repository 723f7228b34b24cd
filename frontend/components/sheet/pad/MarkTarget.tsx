import { rowOf } from '@equestrian/core/sheets/edits';
import { nameOf } from '@equestrian/core/sheets/pen';
import type { ReactNode } from 'react';
import type { SheetState } from '../../../hooks/sheet/openSheet';
import { useSettledState } from '../../../hooks/sheet/useSheetState';
import { Text } from '../../primitives/Text';
import { space } from '../../theme/scales';

function prompt({ desk: { test, content, pen }, score }: SheetState): { words: string; warns: boolean } {
  if (pen.marking === null) {
    const waiting = score.unmarked.join(', ');
    return { words: waiting ? `Still to mark: ${waiting}` : 'All marked. Tap a movement to change it.', warns: false };
  }
  const { mark } = rowOf(content, pen.marking);
  const name = nameOf(test, pen.marking);
  return mark === null
    ? { words: `Mark for ${name}`, warns: false }
    : { words: `Change ${name}, now ${mark}`, warns: true };
}

/** Says what the next tap on a mark will do, or what the last one did if that might surprise. */
export function MarkTarget(): ReactNode {
  const { words, warns } = useSettledState((state) =>
    state.desk.notice ? { words: state.desk.notice, warns: true } : prompt(state),
  );
  return (
    <Text
      variant="label"
      colour={warns ? 'warning' : 'green'}
      role="status"
      aria-live="polite"
      testID="mark-target"
      style={{ paddingLeft: space.xs }}
    >
      {words}
    </Text>
  );
}
