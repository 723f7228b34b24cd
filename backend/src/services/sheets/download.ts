import type { DownloadedSheet, EventDownload } from '@equestrian/core/api/sheets';
import { POSITIONS } from '@equestrian/core/scoring/vocabulary';
import { sheetIdOf } from '@equestrian/core/sheets/identity';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import { classes, events } from '../../database/schema/events';
import { judges } from '../../database/schema/judges';
import { countedSheets, drafts } from '../../database/schema/sheets';
import type { Actor } from '../../policies/actor';
import { judgingRights } from '../../policies/judging';
import { forbidden, found } from '../../refusal';
import type { Context } from '../context';
import { ridesWhere } from '../entries/rides';
import { judgesWhere } from '../judges/judges';
import { serverIdentity } from '../server';
import { testsById } from '../tests/tests';
import { countedVersions } from './versions';

type Progress = Pick<DownloadedSheet, 'status' | 'content'>;

/** A draft on a test that its class no longer uses would put marks beside the wrong movements, so it is left out. */
async function progressOf(context: Context, sheetIds: string[]): Promise<Map<string, Progress>> {
  const counted = await countedVersions(context, isAnyOf(countedSheets.sheetId, sheetIds));
  const submitted = new Set(counted.map(({ sheetId }) => sheetId));
  const oldestFirst = await context.db
    .select({ sheetId: drafts.sheetId, content: drafts.content })
    .from(drafts)
    .innerJoin(classes, and(eq(classes.id, drafts.classId), eq(classes.testId, drafts.testId)))
    .where(
      isAnyOf(
        drafts.sheetId,
        sheetIds.filter((id) => !submitted.has(id)),
      ),
    )
    .orderBy(drafts.receivedAt);
  return new Map<string, Progress>([
    ...oldestFirst.map(({ sheetId, content }) => [sheetId, { status: 'draft', content }] as const),
    ...counted.map(({ sheetId, content }) => [sheetId, { status: 'submitted', content }] as const),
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
  const seats = panel
    .flatMap(({ assignments }) => assignments)
    .sort((a, b) => POSITIONS.indexOf(a.position) - POSITIONS.indexOf(b.position));
  const judged = and(
    isAnyOf(
      classes.id,
      seats.map(({ classId }) => classId),
    ),
    isNotNull(classes.testId),
  );
  const judgedClasses = await db.select().from(classes).where(judged).orderBy(classes.startTime, classes.id);
  const rides = await ridesWhere(
    context,
    and(judged, inArray(entries.status, ['confirmed', 'scratched', 'withdrawn'])),
  );

  const sheets = rides.flatMap((ride) =>
    seats
      .filter(({ classId }) => classId === ride.classId)
      .map(({ position }) => ({
        ...ride,
        id: sheetIdOf(ride.id, position),
        entryId: ride.id,
        position,
        scratched: ride.status !== 'confirmed',
      })),
  );
  const progress = await progressOf(
    context,
    sheets.map(({ id }) => id),
  );

  return {
    ...(await serverIdentity(context)),
    event,
    judgeId,
    judges: panel,
    classes: judgedClasses,
    tests: [
      ...(
        await testsById(
          context,
          judgedClasses.map(({ testId }) => testId),
        )
      ).values(),
    ],
    sheets: sheets.map((sheet) => ({ ...sheet, status: 'blank', ...progress.get(sheet.id) })),
  };
}
