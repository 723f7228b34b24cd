import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../theme/palette';
import { radius, space } from '../theme/scales';
import { useColours } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Pill({ label, icon, tone = 'neutral' }: PillProps): ReactNode {
  const { ink, tint } = TONES[tone];
  const backgroundColor = useColours()[tint];
  return (
    // The outer row keeps the pill as wide as its words, in a row or a column.
    <Row style={styles.outer}>
      <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} colour={ink} />}
        <Text variant="tag" colour={ink} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  outer: { maxWidth: '100%' },
  pill: { flexShrink: 1, borderRadius: radius.pill, paddingHorizontal: 10, paddingVertical: space.xs },
  label: { flexShrink: 1 },
});
