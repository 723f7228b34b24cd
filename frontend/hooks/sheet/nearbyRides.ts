import type { SheetSummary } from '../../offline/sheets/view';

const SHOWN_BEFORE = 2;
const SHOWN_AFTER = 7;

export const isUnfinished = ({ status, amending, hasSetAside }: SheetSummary): boolean =>
  status === 'draft' || status === 'refused' || amending || hasSetAside;

/** The sheets that are judged from the same seat: on a whole-event tablet, other arenas run alongside. */
function fromSameSeat(sheets: SheetSummary[], sheetId: string): SheetSummary[] {
  const ride = sheets.find((sheet) => sheet.sheetId === sheetId)?.ride;
  return sheets.filter((sheet) => sheet.ride.arena === ride?.arena && sheet.ride.position === ride.position);
}

const isToCome = ({ locked, ride }: SheetSummary): boolean => !locked && !ride.scratched;

/** The next ride to judge from this seat, else from any later one, else an earlier sheet that is unfinished. */
export function nextRide(sheets: SheetSummary[], sheetId: string): SheetSummary | undefined {
  const after = (list: SheetSummary[]): SheetSummary[] =>
    list.slice(list.findIndex((sheet) => sheet.sheetId === sheetId) + 1);
  return (
    after(fromSameSeat(sheets, sheetId)).find(isToCome) ??
    after(sheets).find(isToCome) ??
    sheets.find((sheet) => sheet.sheetId !== sheetId && sheet.status === 'draft')
  );
}

/** A short stretch of the running order, and the unfinished sheets outside it. Its size does not grow with the event. */
export function nearbyRides(sheets: SheetSummary[], sheetId: string): Record<'unfinished' | 'nearby', SheetSummary[]> {
  const seat = fromSameSeat(sheets, sheetId);
  const index = seat.findIndex((sheet) => sheet.sheetId === sheetId);
  const nearby = seat.slice(Math.max(0, index - SHOWN_BEFORE), index + SHOWN_AFTER + 1);
  return { nearby, unfinished: sheets.filter((sheet) => isUnfinished(sheet) && !nearby.includes(sheet)) };
}
