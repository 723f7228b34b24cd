import type { SheetContent } from '@equestrian/core/api/sheets';
import { groupBy } from '@equestrian/core/lists/groupBy';
import { panelOf } from '@equestrian/core/scoring/collate';
import { outcomeOf } from '@equestrian/core/scoring/score';
import { sheetIdOf } from '@equestrian/core/sheets/identity';
import { later, MINUTE } from '@equestrian/core/time/durations';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import { countedSheets, drafts, sheetVersions } from '../../database/schema/sheets';
import type { ClassRow } from '../../policies/organisers';
import type { Context } from '../context';
import { ridesWhere } from '../entries/rides';
import type { ActiveAssignment } from '../judges/assignments';
import { openDrafts } from '../sheets/drafts';
import { testsById } from '../tests/tests';
import type { Slot } from './progress';

/** Every sheet that these classes need. It is read on each draft, so it leaves the marks in the database. */
export async function slotsIn(
  context: Context,
  classes: ClassRow[],
  seats: ActiveAssignment[],
  flaggedIds: Set<string>,
): Promise<Slot[]> {
  const classIds = classes.map(({ id }) => id);
  const competing = and(isAnyOf(entries.classId, classIds), eq(entries.status, 'confirmed'));
  const { sheetId, classId, position, testId, content, source, addedBy, receivedAt } = sheetVersions;
  const counted = await context.db
    .select({
      sheetId,
      classId,
      position,
      testId,
      source,
      addedBy,
      receivedAt,
      errors: sql<number>`(${content} ->> 'errors')::int`,
      outcome: sql<SheetContent['outcome']>`${content} ->> 'outcome'`,
    })
    .from(countedSheets)
    .innerJoin(sheetVersions, eq(sheetVersions.id, countedSheets.versionId))
    .innerJoin(entries, eq(entries.id, countedSheets.entryId))
    .where(competing);
  const countedById = new Map(counted.map((version) => [version.sheetId, version]));
  const unfinished = await openDrafts(context, isAnyOf(drafts.classId, classIds));
  const tests = await testsById(
    context,
    [...classes, ...counted].map((each) => each.testId),
  );
  const rides = groupBy(await ridesWhere(context, competing), (ride) => ride.classId);

  function stateOf(id: string, leadId: string): Slot['state'] {
    if (countedById.has(id)) return 'in';
    const lead = countedById.get(leadId);
    const test = tests.get(lead?.testId ?? '');
    if (lead && (test ? outcomeOf(test, lead) : lead.outcome) !== 'completed') return 'unneeded';
    return flaggedIds.has(id) ? 'flagged' : 'awaited';
  }

  function progressOf(id: string): Pick<Slot, 'marked' | 'heardAt'> {
    const [version, draft] = [countedById.get(id), unfinished.get(id)];
    if (version)
      return { marked: 0, heardAt: version.source === 'judge' && !version.addedBy ? version.receivedAt : null };
    const marked = draft?.content.marks.filter(({ mark }) => mark !== null).length ?? 0;
    return { marked, heardAt: draft && marked > 0 ? draft.receivedAt : null };
  }

  return classes.flatMap((theClass) => {
    const here = ({ classId: id }: { classId: string }): boolean => id === theClass.id;
    const judgeIds = new Map(seats.filter(here).map((seat) => [seat.position, seat.judgeId]));
    const panel = panelOf([...judgeIds.keys()], counted.filter(here));
    const movements = tests.get(theClass.testId ?? '')?.movements.length ?? 0;
    const ofClass = { className: theClass.name, intervalMin: theClass.intervalMin, movements };
    return (rides.get(theClass.id) ?? []).flatMap((ride, order) =>
      panel.map((at): Slot => {
        const id = sheetIdOf(ride.id, at);
        const state = stateOf(id, sheetIdOf(ride.id, panel[0] ?? at));
        return {
          ...ride,
          ...ofClass,
          ...progressOf(id),
          startTime:
            ride.startTime ?? later(new Date(theClass.startTime), order * theClass.intervalMin * MINUTE).toISOString(),
          sheetId: id,
          position: at,
          judgeId: judgeIds.get(at) ?? null,
          state,
        };
      }),
    );
  });
}
