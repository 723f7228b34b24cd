import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

export interface PadKeyProps {
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  pressedColour: string;
  children: ReactNode;
}

/** A key that must answer as the finger lifts, which a phone's own button does already. */
export function PadKey({ onPress, style, pressedColour, children }: PadKeyProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { backgroundColor: pressedColour }]}
    >
      {children}
    </Pressable>
  );
}
