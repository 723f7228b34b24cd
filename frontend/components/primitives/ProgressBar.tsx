import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';

export function ProgressBar({ label, value, max = 1 }: { label: string; value: number; max?: number }): ReactNode {
  const styles = useStyles();
  const percent = max > 0 ? Math.round(100 * Math.min(1, value / max)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colours.border },
  done: { height: '100%', borderRadius: radius.pill, backgroundColor: colours.brand },
}));
