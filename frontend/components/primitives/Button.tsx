import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SHADOWS, type Colour } from '../theme/palette';
import { radius, size, space } from '../theme/scales';
import { useColours } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const VARIANTS = {
  filled: { fill: 'brand', ink: 'onBrand', edge: 'clear' },
  tinted: { fill: 'greenTint', ink: 'green', edge: 'clear' },
  outlined: { fill: 'card', ink: 'text', edge: 'inputBorder' },
  danger: { fill: 'errorTint', ink: 'error', edge: 'clear' },
  plain: { fill: 'clear', ink: 'green', edge: 'clear' },
} as const satisfies Record<string, Record<'fill' | 'ink' | 'edge', Colour>>;

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: 'small' | 'medium' | 'large';
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  size = 'medium',
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const colours = useColours();
  const { fill, ink, edge } = VARIANTS[variant];
  const paint = { backgroundColor: colours[fill], borderColor: colours[edge] };
  const glows = variant === 'filled' && size !== 'small' && !disabled;
  return (
    <Tap
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[size], paint, glows && styles.glow, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colours[ink]} /> : icon && <Icon name={icon} colour={ink} />}
      <Text variant={size === 'small' ? 'label' : 'strong'} colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  small: { minHeight: size.target, paddingHorizontal: space.md },
  medium: { minHeight: size.button, paddingHorizontal: space.gutter },
  large: { minHeight: size.largeButton, paddingHorizontal: space.xl },
  glow: { boxShadow: SHADOWS.glow },
  label: { flexShrink: 1 },
});
