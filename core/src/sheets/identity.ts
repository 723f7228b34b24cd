import { POSITIONS, type Position } from '../scoring/vocabulary';

const SPARE_PREFIX = 'spare-';

/** A sheet is one ride seen from one position, so any device can name it without asking the server. */
export const sheetIdOf = (entryId: string, position: Position): string => `${entryId}-${position}`;

export const spareSheetId = (uuid: string): string => SPARE_PREFIX + uuid;
export const isSpareSheetId = (sheetId: string): boolean => sheetId.startsWith(SPARE_PREFIX);

/** Null for a spare sheet, which has no ride yet. */
export function rideOfSheet(sheetId: string): { entryId: string; position: Position } | null {
  const position = POSITIONS.find((each) => sheetId.endsWith(`-${each}`));
  return position && !isSpareSheetId(sheetId) ? { entryId: sheetId.slice(0, -2), position } : null;
}
