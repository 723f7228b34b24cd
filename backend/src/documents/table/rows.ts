import { IMPORT_ROW_LIMIT } from '@equestrian/core/api/imports';
import { Refusal } from '../../refusal';

export interface Row {
  /** Where a person finds it: "Row 7", or "Saturday, row 7" in a workbook of several sheets. */
  place: string;
  cells: string[];
}

/** A sheet's rows that have anything in them. */
export interface Sheet {
  name: string;
  rows: Row[];
}

export const COLUMN_LIMIT = 200;

/** Titles, headers and breaks are on top of the rides, which are counted exactly once they are told apart. */
export const FILLED_ROW_LIMIT = IMPORT_ROW_LIMIT + 1000;

export const unreadable = (message: string): Refusal => new Refusal(422, 'unreadable-file', message);
export const tooLarge = (message: string): Refusal => new Refusal(413, 'too-large', message);
export const tooManyRows = (): Refusal =>
  tooLarge(`That file has over ${IMPORT_ROW_LIMIT.toLocaleString('en-AU')} rows. Split it and import each part.`);
export const tooManyColumns = (): Refusal =>
  tooLarge(`That file has over ${COLUMN_LIMIT} columns. Delete the ones that you don't need.`);

/** Drops what cannot be seen or stored, and keeps line breaks and the joiners that emoji and some scripts need. */
export function tidy(cell: string): string {
  return cell
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/(?!\n|(?<=[^ -~])\p{Join_Control})[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .normalize('NFC')
    .trim();
}

export const oneLine = (cell: string): string => cell.replace(/\s+/g, ' ');

export const filledCells = ({ cells }: Row): string[] => cells.filter(Boolean).map(oneLine);

/** Lower-case words without accents or punctuation, for recognising headers and labels. */
export function plainWords(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export const shortened = (text: string, max = 60): string => (text.length > max ? `${text.slice(0, max)}…` : text);
export const quoted = (text: string): string => `“${shortened(oneLine(text))}”`;
