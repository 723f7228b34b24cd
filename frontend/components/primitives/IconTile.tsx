import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/palette';
import { useColours } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  tone = 'success',
  size = 44,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { ink, tint } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: useColours()[tint] };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={icon} size={size / 2} colour={ink} />
    </View>
  );
}
