import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const CHOSEN_WITH_SPACE = ['radio', 'checkbox', 'switch', 'tab'];

/** The base of everything that can be pressed: it shows the press, and dims when disabled. */
export function Tap({ role = 'button', disabled, onPress, style, ...rest }: TapProps): ReactNode {
  // react-native-web answers the space bar only on buttons.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...rest}
      {...(Platform.OS === 'web' && CHOSEN_WITH_SPACE.includes(role) && { onKeyDown })}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
