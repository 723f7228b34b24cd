import { keysBetween, type Key } from '@equestrian/core/sheets/keyboard';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';

export interface KeyReceiver {
  /** Takes the keyboard back from a text field. */
  take(): void;
}

export interface HardwareKeysProps {
  /** Returns whether the key was used. */
  onKey: (key: Key) => boolean;
  ref?: Ref<KeyReceiver>;
}

// Gives Backspace something to remove, or it would go unreported.
const PADDING = '_'.repeat(40);

/**
 * Only a focused text field hears a hardware keyboard, so this is one, unseen. Its text is never set from here:
 * with no value to race against and no focus to move, no key can be lost.
 */
export function HardwareKeys({ onKey, ref }: HardwareKeysProps): ReactNode {
  const input = useRef<TextInput>(null);
  const heard = useRef(PADDING);
  useImperativeHandle(ref, () => ({ take: () => input.current?.focus() }), []);

  function hear(text: string): void {
    const keys = keysBetween(heard.current, text);
    heard.current = text;
    for (const key of keys) onKey(key);
  }

  return (
    <TextInput
      ref={input}
      testID="hardware-keys"
      aria-label="Marks and comments from a keyboard"
      defaultValue={PADDING}
      autoFocus
      multiline
      caretHidden
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      showSoftInputOnFocus={false}
      onChangeText={hear}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
