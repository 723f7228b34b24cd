import { TOP_MARK } from '@equestrian/core/scoring/vocabulary';
import { redo, undo, type Desk } from '@equestrian/core/sheets/desk';
import { giveMark, skip } from '@equestrian/core/sheets/pencilling';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { tick } from '../../../platform/haptics';
import { PadKey } from '../../../platform/PadKey';
import { Icon, type IconName } from '../../primitives/Icon';
import { Tap } from '../../primitives/Tap';
import { Text } from '../../primitives/Text';
import { radius, space } from '../../theme/scales';
import { themedStyles, useColours } from '../../theme/useTheme';

const MARKS = Array.from({ length: 2 * TOP_MARK + 1 }, (_, halves) => halves / 2);
const SMALLEST_KEY = 56;
const MARGIN = 2;

/** Six across puts 6 to 8.5, most of the day's marks, in one row. */
export function MarkKeys({ isTall }: { isTall: boolean }): ReactNode {
  const styles = useStyles();
  const fitting = Math.floor((useWindowDimensions().width - 2 * (space.sm - MARGIN)) / (SMALLEST_KEY + 2 * MARGIN));
  const cell: ViewStyle = {
    width: `${Math.floor(10_000 / Math.min(6, fitting)) / 100}%`,
    height: (isTall ? 68 : SMALLEST_KEY) + 2 * MARGIN,
    padding: MARGIN,
  };
  return (
    <View role="group" aria-label="Marks" style={styles.grid}>
      {MARKS.map((mark) => (
        <View key={mark} style={cell}>
          <MarkKey mark={mark} />
        </View>
      ))}
      {COMMANDS.map((command) => (
        <View key={command.label} style={cell}>
          <CommandKey {...command} />
        </View>
      ))}
    </View>
  );
}

function MarkKey({ mark }: { mark: number }): ReactNode {
  const styles = useStyles();
  const open = useThisSheet();
  const { brand } = useColours();
  const isWhole = Number.isInteger(mark);
  const give = (): void => {
    open.act((desk) => giveMark(desk, mark));
    tick();
  };
  return (
    <PadKey onPress={give} style={[styles.key, isWhole && styles.whole]} pressedColour={brand}>
      <Text variant={isWhole ? 'headline' : 'heading'} tabular maxFontSizeMultiplier={1.4}>
        {`${mark}`}
      </Text>
    </PadKey>
  );
}

interface Command {
  label: string;
  icon: IconName;
  step: (desk: Desk) => Desk;
  isPossible: (desk: Desk) => boolean;
}

const COMMANDS: Command[] = [
  { label: 'Skip', icon: 'keyboard-double-arrow-down', step: skip, isPossible: ({ pen }) => pen.marking !== null },
  { label: 'Undo', icon: 'undo', step: undo, isPossible: ({ past }) => past.length > 0 },
  { label: 'Redo', icon: 'redo', step: redo, isPossible: ({ future }) => future.length > 0 },
];

function CommandKey({ label, icon, step, isPossible }: Command): ReactNode {
  const styles = useStyles();
  const open = useThisSheet();
  const disabled = useSheetState(({ desk }) => !isPossible(desk));
  return (
    <Tap disabled={disabled} onPress={() => open.act(step)} style={[styles.key, styles.command]}>
      <Icon name={icon} size={22} colour="text" />
      <Text variant="tag" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -MARGIN },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    backgroundColor: colours.card,
    userSelect: 'none',
  },
  whole: { borderColor: colours.green, backgroundColor: colours.greenTint },
  command: { borderColor: colours.border, backgroundColor: colours.inset },
}));
