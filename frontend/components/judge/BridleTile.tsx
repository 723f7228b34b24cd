import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { radius, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';

/** The number that a judge reads off the horse, so it leads every ride. */
export function BridleTile({ bridleNo, isNext }: { bridleNo: number | null; isNext?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="bridle-number" style={[styles.tile, isNext && styles.next]}>
      <Text variant="title" colour={isNext ? 'onBrand' : 'text'} tabular>
        {bridleNo ?? '–'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    minWidth: 60,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colours.inset,
  },
  next: { backgroundColor: colours.brand },
}));
