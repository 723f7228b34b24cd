import { plainWords, type Row } from '../table/rows';

/** One line of a test, before it is known to be a movement, a heading or a total. */
export interface TestLine extends Row {
  no: number | null;
  text: string;
  coefficient: string;
  /** The mark that it is out of. */
  max: string;
  /** A column says that it is a collective. */
  collective: boolean;
}

/** "7", "7." or "7)". */
export function movementNumber(cell: string): number | null {
  const digits = /^(?:#|no\.? ?)?(\d{1,3})(?:\.0?|\))?$/i.exec(cell)?.[1];
  return digits ? Number(digits) : null;
}

export const namesCollectives = (text: string): boolean => /^(the )?collectives?\b/.test(plainWords(text));
