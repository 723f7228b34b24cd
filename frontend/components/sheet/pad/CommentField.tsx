import { textOf } from '@equestrian/core/sheets/edits';
import { finishWords, keysBetween } from '@equestrian/core/sheets/keyboard';
import { nameOf } from '@equestrian/core/sheets/pen';
import { write } from '@equestrian/core/sheets/pencilling';
import { limitOf } from '@equestrian/core/sheets/review';
import { plural } from '@equestrian/core/text/plural';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { useSettledState, useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { TextField } from '../../primitives/TextField';

const WARN_WITHIN = 50;

/** A real text field, so it takes the on-screen keyboard, dictation and the tablet's own handwriting. */
export function CommentField({ isShort, onDone }: { isShort: boolean; onDone: () => void }): ReactNode {
  const open = useThisSheet();
  const text = useSheetState(({ desk: { content, pen } }) => textOf(content, pen.noting));
  const { note, name } = useSettledState(({ desk: { pen, test } }) => ({
    note: pen.noting,
    name: nameOf(test, pen.noting),
  }));
  // After Enter, a phone takes a moment to move the focus. Keys typed meanwhile still arrive here, and are passed on.
  const passedOn = useRef<string | null>(null);
  const [heldText, holdText] = useState<string | null>(null);

  function hold(typed: string | null): void {
    passedOn.current = typed;
    holdText(typed);
  }

  function finish(): void {
    open.act(finishWords);
    onDone();
  }

  function change(typed: string): void {
    const { content, pen } = open.state.getState().desk;
    const keys = keysBetween(passedOn.current ?? textOf(content, pen.noting), typed);
    if (passedOn.current !== null) {
      hold(typed);
      for (const key of keys) open.press(key);
    } else if (keys.length === 1 && (keys[0] === 'Enter' || keys[0] === 'Tab')) {
      hold(typed);
      finish();
    } else open.act((desk) => write(desk, typed));
  }

  function finishOnTab(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Tab') return;
    event.preventDefault();
    finish();
  }

  const spare = limitOf(note) - text.length;
  return (
    <TextField
      label={note === 'remarks' ? 'Closing remarks' : `Comment on ${name}`}
      hideLabel
      icon="edit"
      multiline
      placeholder="Type, write or tap a phrase"
      value={heldText ?? text}
      onChangeText={change}
      onKeyPress={Platform.OS === 'web' ? finishOnTab : undefined}
      onBlur={() => {
        hold(null);
        if (Platform.OS !== 'web') onDone();
      }}
      hint={spare <= WARN_WITHIN ? `${plural(spare, 'character')} left` : undefined}
      error={spare < 0 ? `${plural(-spare, 'character')} too long. Shorten it before you submit.` : undefined}
      style={isShort ? styles.short : styles.tall}
    />
  );
}

const styles = StyleSheet.create({
  short: { minHeight: 44, height: 44, paddingVertical: 11 },
  tall: { minHeight: 64, height: 64 },
});
