import type { TextInput } from 'react-native';
import type { Caret } from './caret';

const areaOf = (input: TextInput): HTMLTextAreaElement => input as unknown as HTMLTextAreaElement;

/** A browser's reports can lag behind the keyboard, so the element is asked. */
export const caretOf = (input: TextInput | null, reported: Caret): Caret =>
  input ? { start: areaOf(input).selectionStart, end: areaOf(input).selectionEnd } : reported;

export function placeCaret(input: TextInput, { start, end }: Caret): void {
  areaOf(input).setSelectionRange(start, end);
  input.focus();
}
