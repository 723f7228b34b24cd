import type { EventDownload, SheetContent } from '@equestrian/core/api/sheets';
import { blankSheet } from '@equestrian/core/sheets/content';
import { sheetIdOf } from '@equestrian/core/sheets/identity';

export const uuid = (n: number): string => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

export const [SERVER, EPOCH, EVENT, CLASS, TEST, JUDGE, OTHER_JUDGE] = [
  uuid(1),
  uuid(2),
  uuid(3),
  uuid(4),
  uuid(5),
  uuid(6),
  uuid(7),
];
export const SHOW_DAY = '2027-03-06T00:00:00.000Z';

export const sheetId = (ride: number): string => sheetIdOf(uuid(1000 + ride), 'C');

export const marked = (...marks: number[]): SheetContent => ({
  ...blankSheet(),
  marks: marks.map((mark, index) => ({ no: index + 1, mark, comment: '' })),
});

/** One class, on a test of three movements. */
export function showOf(rides: number, judgeId: string | null = JUDGE): EventDownload {
  return {
    serverId: SERVER,
    epoch: EPOCH,
    judgeId,
    event: {
      ...{
        id: EVENT,
        orgId: uuid(8),
        name: 'Autumn Dressage',
        venue: 'Wattle Flat',
        state: 'NSW',
        discipline: 'dressage',
      },
      ...{
        timezone: 'Australia/Sydney',
        startDate: '2027-03-06',
        endDate: '2027-03-06',
        bridleStart: 1,
        status: 'running',
      },
    },
    judges: [
      { id: JUDGE, name: 'Marion Vale', assignments: [{ classId: CLASS, position: 'C' }] },
      { id: OTHER_JUDGE, name: 'Tom Ashby', assignments: [] },
    ],
    classes: [
      {
        id: CLASS,
        name: 'Novice',
        arena: '1',
        testId: TEST,
        startTime: SHOW_DAY,
        intervalMin: 7,
        tieBreak: 'none',
        panelRounding: 'once',
      },
    ],
    tests: [
      {
        ...{ id: TEST, name: 'Novice A', edition: 1, maxPoints: 30 },
        ...{ errorPenalties: [2, 4], errorUnit: 'points', technicalStep: 2, technicalUnit: 'points' },
        movements: [1, 2, 3].map((no) => ({ no, text: `Movement ${no}`, coefficient: 1, collective: false })),
      },
    ],
    sheets: Array.from({ length: rides }, (_, ride) => ({
      id: sheetId(ride),
      entryId: uuid(1000 + ride),
      classId: CLASS,
      position: 'C',
      riderId: uuid(20_000 + ride),
      horseId: uuid(30_000 + ride),
      riderName: `Rider ${ride}`,
      horseName: `Horse ${ride}`,
      bridleNo: ride + 1,
      drawOrder: ride + 1,
      startTime: null,
      scratched: false,
      nonCompetitive: false,
      status: 'blank',
    })),
  };
}

export function at<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new Error(`There is no item ${index}.`);
  return item;
}
