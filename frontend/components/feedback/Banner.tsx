import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { TONES, type Tone } from '../theme/palette';
import { radius, space } from '../theme/scales';
import { useColours } from '../theme/useTheme';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  success: 'check-circle',
  warning: 'warning-amber',
  error: 'error-outline',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons, beside the words when there is room. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted message in the page. */
export function Banner({ tone = 'info', icon = ICONS[tone], title, message, children, style }: BannerProps): ReactNode {
  const { ink, tint } = TONES[tone];
  const backgroundColor = useColours()[tint];
  return (
    <Row wrap gap="sm" justify="flex-end" style={[styles.banner, { backgroundColor }, style]}>
      <Row role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.words}>
        <Icon name={icon} colour={ink} />
        <Column gap="none" grow>
          {!!title && (
            <Text variant="label" colour={ink}>
              {title}
            </Text>
          )}
          {!!message && (
            <Text variant="small" colour={ink}>
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.control },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
