import type { Assignment } from '@equestrian/core/api/judges';
import { searchRides } from '@equestrian/core/events/rideSearch';
import type { Folder } from './folder';
import type { SheetSummary } from './view';

/** A folder as the person judging sees it. */
export interface OwnFolder extends Folder {
  /** The classes that they judge, and from where. */
  seats: Assignment[];
}

const isAt = ({ ride }: SheetSummary, { classId, position }: Assignment): boolean =>
  ride.classId === classId && ride.position === position;

/** A whole-event tablet shows the classes of the judge who holds it, or of the one whom a substitute replaces. */
export function asHeld(folder: Folder, replacedJudgeId: string | undefined): OwnFolder {
  const holder = folder.judges.find(({ id }) => id === (folder.judge && (folder.judge.id ?? replacedJudgeId)));
  const seats = (holder ? [holder] : folder.judges).flatMap(({ assignments }) => assignments);
  if (folder.judgeId !== null || !holder) return { ...folder, seats };
  // Marked sheets from a seat that has since been taken from every judge would otherwise be out of anyone's reach.
  const everySeat = folder.judges.flatMap(({ assignments }) => assignments);
  const isShown = (sheet: SheetSummary): boolean =>
    seats.some((seat) => isAt(sheet, seat)) || !everySeat.some((seat) => isAt(sheet, seat));
  return { ...folder, seats, sheets: folder.sheets.filter(isShown) };
}

export const isSubmitted = ({ status }: SheetSummary): boolean =>
  ['waiting', 'sent', 'flagged', 'refused'].includes(status);

/** The first sheet that still needs the judge. A scratched ride needs nothing, unless its marking has begun. */
export function firstUnfinished(sheets: SheetSummary[]): SheetSummary | undefined {
  return sheets.find(({ locked, status, ride }) => !locked && (status !== 'not-started' || !ride.scratched));
}

export function progressOf(sheets: SheetSummary[]): { submitted: number; rides: number } {
  const expected = sheets.filter((sheet) => isSubmitted(sheet) || !sheet.ride.scratched);
  return { submitted: expected.filter(isSubmitted).length, rides: expected.length };
}

export const searchSheets = (sheets: SheetSummary[], typed: string): SheetSummary[] =>
  searchRides(sheets, typed, ({ ride }) => ride);
