import type { ResultsReview } from '@equestrian/core/api/results';
import { collateClass } from '@equestrian/core/scoring/collate';
import type { Position } from '@equestrian/core/scoring/vocabulary';
import { and, eq, isNull } from 'drizzle-orm';
import { entries } from '../../database/schema/entries';
import { assignments } from '../../database/schema/judges';
import type { FrozenRow } from '../../database/schema/results';
import { flags, sheetVersions } from '../../database/schema/sheets';
import type { ClassRow } from '../../policies/organisers';
import { sha256 } from '../accounts/secrets';
import type { Context } from '../context';
import { ridesWhere } from '../entries/rides';
import { activeAssignments } from '../judges/assignments';
import { countedVersions } from '../sheets/versions';
import { testsById } from '../tests/tests';

export interface LiveResults extends Omit<ResultsReview, 'changedSincePublished'> {
  positions: Position[];
  rows: FrozenRow[];
}

async function countOpenFlags({ db }: Context, theClass: ClassRow): Promise<number> {
  const open = await db
    .select({ id: flags.id })
    .from(flags)
    .innerJoin(sheetVersions, eq(sheetVersions.id, flags.versionId))
    .where(and(eq(flags.eventId, theClass.eventId), isNull(flags.decision), eq(sheetVersions.classId, theClass.id)));
  return open.length;
}

/** Scores the class afresh from its counted sheets. No total that a device sent is ever used. */
export async function collateLive(context: Context, theClass: ClassRow): Promise<LiveResults> {
  const competing = and(eq(entries.classId, theClass.id), eq(entries.status, 'confirmed'));
  const rides = await ridesWhere(context, competing);
  const versions = await countedVersions(context, competing);
  const tests = await testsById(
    context,
    versions.map(({ testId }) => testId),
  );
  const seats = await activeAssignments(context, eq(assignments.classId, theClass.id));
  const sheets = versions.map((version) => ({ ...version, test: tests.get(version.testId ?? '') ?? null }));

  const { positions, rides: collated } = collateClass(
    { ...theClass, positions: seats.map(({ position }) => position) },
    rides.map((ride) => ({ ...ride, sheets: sheets.filter(({ entryId }) => entryId === ride.id) })),
  );
  const rows = collated.map((ride): FrozenRow => {
    const {
      id: entryId,
      riderId,
      horseId,
      bridleNo,
      nonCompetitive,
      place,
      tieBrokenBy,
      percent,
      outcome,
      missing,
    } = ride;
    const judges = ride.judges.flatMap((score) =>
      ride.sheets
        .filter(({ position }) => position === score.position)
        .map(({ id, judgeId }) => ({ ...score, judgeId, versionId: id })),
    );
    return {
      entryId,
      riderId,
      horseId,
      bridleNo,
      nonCompetitive,
      place,
      tieBrokenBy,
      percent,
      outcome,
      missing,
      judges,
    };
  });

  return {
    positions,
    rows,
    // Sorted, because a new running order is not a change to the results.
    fingerprint: sha256(JSON.stringify([positions, rows.map((row) => JSON.stringify(row)).sort()])),
    openFlags: await countOpenFlags(context, theClass),
    missingSheets: rows.reduce((sum, { missing }) => sum + missing.length, 0),
    concerns: collated
      .filter(({ disagreeing, wideSpread }) => disagreeing.length > 0 || wideSpread)
      .map(({ id, disagreeing, wideSpread }) => ({ entryId: id, disagreeing, wideSpread })),
  };
}
