import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSettledState, useThisSheet } from '../../hooks/sheet/useSheetState';
import { Button, type ButtonProps } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { useNextRide, useTurnTo } from './folder';

/** The bar under the movements. */
export function SheetActions(): ReactNode {
  const styles = useStyles();
  const next = useNextRide();
  const turnTo = useTurnTo();
  return (
    <View style={styles.bar}>
      <Progress />
      {next && <Button label="Next rider" variant="plain" size="small" onPress={() => turnTo(next.sheetId)} />}
      <ReviewButton label="Review and submit" />
    </View>
  );
}

function Progress(): ReactNode {
  const words = useSettledState(
    ({ score, sheet: { test } }) =>
      `${test.movements.length - score.unmarked.length} of ${test.movements.length} marked`,
  );
  return (
    <Text variant="small" colour="muted" tabular style={{ flexGrow: 1 }}>
      {words}
    </Text>
  );
}

export function ReviewButton(look: Omit<ButtonProps, 'onPress'>): ReactNode {
  const open = useThisSheet();
  const isReady = useSettledState(({ score }) => score.unmarked.length === 0 || score.outcome !== 'completed');
  return (
    <Button
      aria-label="Review and submit"
      {...look}
      variant={isReady ? 'filled' : 'tinted'}
      onPress={() => open.show('review')}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.bar,
  },
}));
