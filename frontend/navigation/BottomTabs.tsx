import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../components/theme/scales';
import { themedStyles, useIsWide } from '../components/theme/useTheme';
import { DestinationLinks, type BarProps } from './DestinationLinks';

export function BottomTabs(props: BarProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (useIsWide()) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(bottom, 6) }]}>
      <DestinationLinks {...props} variant="tag" style={styles.tab} activeStyle={styles.active} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.bar,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 52, borderRadius: radius.control },
  active: { backgroundColor: colours.greenTint },
}));
