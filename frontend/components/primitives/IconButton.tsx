import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/palette';
import { radius, size, space } from '../theme/scales';
import { themedStyles, useColours } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

/** True inside the green page header, where round buttons turn white. */
export const OnGreenHeader = createContext(false);

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  /** A count on the corner. Say it in the label too. */
  badge?: number;
}

export function IconButton({ icon, label, tone = 'neutral', badge = 0, style, ...rest }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const { ink, tint } = use(OnGreenHeader) ? ({ ink: 'onHeader', tint: 'headerWash' } as const) : TONES[tone];
  return (
    <Tap {...rest} aria-label={label} style={[styles.round, { backgroundColor: colours[tint] }, style]}>
      <Icon name={icon} size={22} colour={ink === 'muted' ? 'text' : ink} />
      {badge > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tag" colour="bar" maxFontSizeMultiplier={1.2}>
            {badge > 9 ? '9+' : badge}
          </Text>
        </View>
      )}
    </Tap>
  );
}

const useStyles = themedStyles((colours) => ({
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.error,
  },
}));
