import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../theme/scales';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...rest }: StackProps): ReactNode {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ align = 'center', wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column {...rest} align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} />
  );
}
