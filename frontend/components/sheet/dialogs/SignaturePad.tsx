import { SIGNATURE_BOX } from '@equestrian/core/sheets/signature';
import { useRef, type ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../primitives/Text';
import { radius } from '../../theme/scales';
import { themedStyles, useColours } from '../../theme/useTheme';

interface SignaturePadProps {
  path: string;
  /** Given each new piece of the path. Without it, the signature is only shown. */
  onDraw?: (piece: string) => void;
}

const NO_SCROLLING = Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as ViewStyle });

export function SignaturePad({ path, onDraw }: SignaturePadProps): ReactNode {
  const styles = useStyles();
  const { text } = useColours();
  const scale = useRef(1);
  const { width, height } = SIGNATURE_BOX;

  function pointOf({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): string {
    const within = (place: number, most: number): number =>
      Math.round(Math.max(0, Math.min(most, place * scale.current)));
    return `${within(locationX, width)} ${within(locationY, height)}`;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={onDraw ? 'Signature pad' : 'Signature'}
      onLayout={({ nativeEvent }) => (scale.current = width / nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !!onDraw}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        onDraw?.(`M${pointOf(event)}L${pointOf(event)}`);
        // Keeps Android's scroll view from taking the stroke.
        return true;
      }}
      onResponderMove={(event) => onDraw?.(`L${pointOf(event)}`)}
      style={[styles.box, onDraw ? [styles.drawable, NO_SCROLLING] : styles.kept]}
    >
      <View style={styles.ink}>
        {path ? (
          <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
            <Path
              d={path}
              fill="none"
              stroke={text}
              strokeWidth={onDraw ? 4 : 7}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        ) : (
          <Text colour="muted" centred>
            Sign here, once for the whole event
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    borderRadius: radius.control,
    backgroundColor: colours.inset,
  },
  drawable: { width: '100%', borderWidth: 1, borderStyle: 'dashed', borderColor: colours.inputBorder },
  kept: { width: 168 },
  ink: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
}));
