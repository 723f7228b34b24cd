import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** Fills the part of the screen that the on-screen keyboard leaves. */
export function AboveKeyboard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={[{ flex: 1 }, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}
