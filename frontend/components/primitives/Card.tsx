import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '../theme/palette';
import { radius, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import { Tap } from './Tap';

interface CardProps extends Pick<ViewProps, 'style' | 'children' | 'aria-label' | 'testID' | 'role'> {
  /** `list` has no padding, for rows that reach the edges. `inset` sits inside another card. */
  variant?: 'plain' | 'detail' | 'list' | 'inset';
  /** Makes the whole card one button, so put no other control in it. */
  onPress?: () => void;
}

export function Card({ variant = 'plain', onPress, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const look = [styles.card, styles[variant], style];
  return onPress ? <Tap {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colours) => ({
  card: { backgroundColor: colours.card, borderColor: colours.border, borderWidth: 1, borderRadius: radius.card },
  plain: { padding: space.lg, gap: space.md, boxShadow: SHADOWS.card },
  detail: { padding: space.gutter, gap: space.lg, borderRadius: radius.detail, boxShadow: SHADOWS.card },
  list: { overflow: 'hidden', boxShadow: SHADOWS.card },
  inset: { padding: space.md, gap: space.sm, borderRadius: radius.control, backgroundColor: colours.inset },
  divider: { height: 1, backgroundColor: colours.border },
}));
