import { createContext, use } from 'react';
import { nextRide } from '../../hooks/sheet/nearbyRides';
import { useThisSheet } from '../../hooks/sheet/useSheetState';
import { useGo } from '../../navigation/useGo';
import type { Folder } from '../../offline/sheets/folder';
import type { Ride } from '../../offline/sheets/record';
import type { SheetSummary } from '../../offline/sheets/view';

/** The event that the open sheet belongs to. Null for the practice sheet. */
export const FolderContext = createContext<Folder | null>(null);

export function useNextRide(): SheetSummary | undefined {
  const folder = use(FolderContext);
  const { sheetId } = useThisSheet().ref;
  return nextRide(folder?.sheets ?? [], sheetId);
}

/** Turns to another sheet in place, so that Back still leads to the running order. */
export function useTurnTo(): (sheetId: string) => void {
  const go = useGo();
  return (sheetId) => go.setParams({ sheetId });
}

export const horseOf = ({ horseName, entryId, classId }: Ride): string =>
  entryId ? horseName : classId ? 'Spare sheet' : 'Practice sheet';

export const rideName = (ride: Ride): string =>
  ride.bridleNo === null ? horseOf(ride) : `${ride.bridleNo} ${horseOf(ride)}`;
