import { describePenalties } from '@equestrian/core/scoring/wording';
import type { ReactNode } from 'react';
import { useJudgeHabit, useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { rememberHabits } from '../../../store/judgeHabits';
import { Dialog } from '../../feedback/Dialog';
import { List, ListRow } from '../../primitives/ListRow';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { Toggle } from '../../primitives/Toggle';
import type { SheetDialogProps } from './SheetDialogs';

export function OptionsDialog({ onClose }: SheetDialogProps): ReactNode {
  const open = useThisSheet();
  const { locked, amending, kind, test } = useSheetState(({ sheet }) => sheet);
  const hidesPercent = useJudgeHabit('hidesPercent');
  const sunlight = useJudgeHabit('sunlight');
  return (
    <Dialog title="Sheet options" onClose={onClose}>
      <List>
        {!locked && (
          <ListRow
            icon="block"
            tone="error"
            title="Did not finish"
            subtitle="Retired, eliminated, excused or no-show"
            onPress={() => open.show('outcome')}
          />
        )}
        {!locked && !amending && kind !== 'practice' && (
          <ListRow
            icon="swap-horiz"
            tone="warning"
            title="Wrong horse"
            subtitle="Move these marks to another rider, or swap two"
            onPress={() => open.show('move')}
          />
        )}
        {!locked && (
          <ListRow
            icon="swap-vert"
            tone="warning"
            title="Marks one row out"
            subtitle="Shift them up or down"
            onPress={() => open.show('shift')}
          />
        )}
        <ListRow
          icon="keyboard"
          title="Using a keyboard"
          subtitle="Mark a whole test without touching the screen"
          onPress={() => open.show('keys')}
        />
      </List>
      <Column gap="none">
        <Toggle
          label="Hide the running percentage"
          value={hidesPercent}
          onChange={(value) => rememberHabits(open.judgeName, { hidesPercent: value })}
        />
        <Toggle
          label="High contrast for sunlight"
          value={sunlight}
          onChange={(value) => rememberHabits(open.judgeName, { sunlight: value })}
        />
      </Column>
      <Text variant="small" colour="muted">{`${test.name}. ${describePenalties(test)}`}</Text>
    </Dialog>
  );
}
