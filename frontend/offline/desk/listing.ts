import type { DownloadedClass, DownloadedSheet } from '@equestrian/core/api/sheets';
import type { DressageTest } from '@equestrian/core/api/tests';
import { groupBy } from '@equestrian/core/lists/groupBy';
import type { Ride } from '../sheets/record';
import type { Download } from '../storage/downloads';

export interface ListedClass extends DownloadedClass {
  test: DressageTest | null;
  sheets: DownloadedSheet[];
}

/** What a sheet at the desk is marks for. */
export interface Target {
  sheetId: string;
  ride: Ride;
  test: DressageTest | null;
}

/** Every class, those that no tablet marks included, in the day's order. */
export function classesIn({ classes, sheets, tests, deskOnly }: Download): ListedClass[] {
  const byClass = groupBy([...sheets, ...(deskOnly?.sheets ?? [])], ({ classId }) => classId);
  return [...classes, ...(deskOnly?.classes ?? [])]
    .sort((a, b) => Date.parse(a.startTime) - Date.parse(b.startTime))
    .map((each) => ({
      ...each,
      test: tests.find(({ id }) => id === each.testId) ?? null,
      sheets: byClass.get(each.id) ?? [],
    }));
}

export function targetOf({ name, arena, test }: ListedClass, sheet: DownloadedSheet): Target {
  // Named one by one, since a rest and a spread for each sheet are slow on a large event.
  const { entryId, classId, position, riderId, horseId, riderName, horseName, bridleNo } = sheet;
  const { drawOrder, startTime, scratched, nonCompetitive } = sheet;
  const ride = {
    entryId,
    classId,
    className: name,
    arena,
    position,
    riderId,
    horseId,
    riderName,
    horseName,
    bridleNo,
    drawOrder,
    startTime,
    scratched,
    nonCompetitive,
  };
  return { sheetId: sheet.id, ride, test };
}
