import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Colour } from '../theme/palette';
import { typography, type TextVariant } from '../theme/typography';
import { useColours } from '../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: Colour;
  /** Figures of one width, for marks, times and money. */
  tabular?: boolean;
  centred?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  colour = 'text',
  tabular,
  centred,
  level,
  style,
  ...rest
}: TextProps): ReactNode {
  const color = useColours()[colour];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[faces[variant], { color }, tabular && styles.tabular, centred && styles.centred, style]}
    />
  );
}

const faces = StyleSheet.create(typography);
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] }, centred: { textAlign: 'center' } });
