import type { TextInput } from 'react-native';

export interface Caret {
  start: number;
  end: number;
}

/** A native input cannot be asked, but it reports every move. */
export const caretOf = (_input: TextInput | null, reported: Caret): Caret => reported;

export function placeCaret(input: TextInput, { start, end }: Caret): void {
  input.focus();
  input.setSelection(start, end);
}
