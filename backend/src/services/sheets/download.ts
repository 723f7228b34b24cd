import type { DownloadedSheet, EventDownload } from '@equestrian/core/api/sheets';
import { panelOf } from '@equestrian/core/scoring/collate';
import type { Position } from '@equestrian/core/scoring/vocabulary';
import { sheetIdOf } from '@equestrian/core/sheets/identity';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import { classes, events } from '../../database/schema/events';
import { judges } from '../../database/schema/judges';
import { countedSheets, drafts } from '../../database/schema/sheets';
import { tellDesk } from '../../listeners/sheetsChanged';
import type { Actor } from '../../policies/actor';
import { judgingRights } from '../../policies/judging';
import { forbidden, found } from '../../refusal';
import { transact, type Context } from '../context';
import { ridesWhere } from '../entries/rides';
import { noteContact } from '../judges/contacts';
import { judgesWhere } from '../judges/judges';
import { serverIdentity } from '../server';
import { testsById } from '../tests/tests';
import { openDrafts } from './drafts';
import { countedVersions, withJudgesWords, type VersionRow } from './versions';

type Progress = Pick<DownloadedSheet, 'status' | 'content' | 'scoredOn'>;

async function progressOf(
  context: Context,
  sheetIds: string[],
  versions: VersionRow[],
): Promise<Map<string, Progress>> {
  const counted = await withJudgesWords(context, versions);
  const unfinished = await openDrafts(context, isAnyOf(drafts.sheetId, sheetIds));
  return new Map<string, Progress>([
    ...[...unfinished.values()].map(({ sheetId, content }) => [sheetId, { status: 'draft', content }] as const),
    ...counted.map(
      ({ sheetId, content, testId }) => [sheetId, { status: 'submitted', content, scoredOn: testId }] as const,
    ),
  ]);
}

/** Everything a tablet needs for the day, in one reply. */
export async function downloadEvent(
  context: Context,
  actor: Actor,
  eventId: string,
  whole: boolean,
): Promise<EventDownload> {
  const { db } = context;
  const event = found(await db.select().from(events).where(eq(events.id, eventId)), 'event');
  const rights = await judgingRights(db, actor, event);
  const judgeId = whole ? null : (rights.judgeIds[0] ?? null);
  if (!judgeId && !rights.wholeEvent)
    throw forbidden("Only this event's judges and organisers can download its sheets.");

  const panel = await judgesWhere(context, judgeId ? eq(judges.id, judgeId) : eq(judges.eventId, eventId));
  const seats = panel.flatMap(({ assignments }) => assignments);
  const inScope = judgeId
    ? and(
        isAnyOf(
          classes.id,
          seats.map(({ classId }) => classId),
        ),
        isNotNull(classes.testId),
      )
    : eq(classes.eventId, eventId);
  const listed = await db.select().from(classes).where(inScope).orderBy(classes.startTime, classes.id);
  const rides = await ridesWhere(
    context,
    and(inScope, inArray(entries.status, ['confirmed', 'scratched', 'withdrawn'])),
  );
  const counted = await countedVersions(
    context,
    isAnyOf(
      countedSheets.entryId,
      rides.map(({ id }) => id),
    ),
  );

  const seatedAt = (id: string): Position[] =>
    seats.filter(({ classId }) => classId === id).map(({ position }) => position);
  const competing = new Set(rides.filter(({ status }) => status === 'confirmed').map(({ id }) => id));
  const scoredIn = (id: string): VersionRow[] =>
    judgeId ? [] : counted.filter(({ classId, entryId }) => classId === id && competing.has(entryId ?? ''));
  const positions = new Map(listed.map(({ id }) => [id, panelOf(seatedAt(id), scoredIn(id))]));
  const blanks = rides.flatMap((ride) =>
    (positions.get(ride.classId) ?? []).map((position) => ({
      ...ride,
      id: sheetIdOf(ride.id, position),
      entryId: ride.id,
      position,
      scratched: ride.status !== 'confirmed',
    })),
  );
  const progress = await progressOf(
    context,
    blanks.map(({ id }) => id),
    counted,
  );
  const sheets = blanks.map((sheet): DownloadedSheet => ({ ...sheet, status: 'blank', ...progress.get(sheet.id) }));

  const judged = listed.filter(({ id, testId }) => testId && seatedAt(id).length > 0);
  const markable = new Map(judged.map(({ id }) => [id, seatedAt(id)]));
  const isMarkable = ({ classId, position }: DownloadedSheet): boolean => !!markable.get(classId)?.includes(position);
  const deskOnly = {
    classes: listed.filter(({ id }) => !markable.has(id)),
    sheets: sheets.filter((sheet) => !isMarkable(sheet)),
  };
  const tests = await testsById(context, [
    ...listed.map(({ testId }) => testId),
    ...sheets.map(({ scoredOn }) => scoredOn),
  ]);

  if (judgeId || actor.kind === 'tablet') {
    await transact(context, async (work) => {
      await noteContact(work, actor, eventId, judgeId);
      await tellDesk(work, event, listed);
    });
  }
  return {
    ...(await serverIdentity(context)),
    event,
    judgeId,
    judges: panel,
    classes: judged,
    tests: [...tests.values()],
    sheets: sheets.filter(isMarkable),
    deskOnly: judgeId ? undefined : deskOnly,
  };
}
