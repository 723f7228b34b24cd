import type { ResultsReview } from '@equestrian/core/api/results';
import { groupBy } from '@equestrian/core/lists/groupBy';
import { collateClass } from '@equestrian/core/scoring/collate';
import type { PanelSheet } from '@equestrian/core/scoring/panel';
import type { Position } from '@equestrian/core/scoring/vocabulary';
import { and, eq, isNull } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import { assignments } from '../../database/schema/judges';
import type { FrozenRow } from '../../database/schema/results';
import { flags, sheetVersions } from '../../database/schema/sheets';
import type { ClassRow } from '../../policies/organisers';
import { sha256 } from '../accounts/secrets';
import type { Context } from '../context';
import { ridesWhere, type Ride } from '../entries/rides';
import { activeAssignments } from '../judges/assignments';
import { countedVersions, type VersionRow } from '../sheets/versions';
import { testsById } from '../tests/tests';

export interface LiveResults extends Omit<ResultsReview, 'changedSincePublished'> {
  positions: Position[];
  rows: FrozenRow[];
}

type CountedSheet = VersionRow & PanelSheet;

interface ClassFacts {
  rides: (Ride & { sheets: CountedSheet[] })[];
  assigned: Position[];
  openFlags: number;
}

function collate(theClass: ClassRow, { rides, assigned, openFlags }: ClassFacts): LiveResults {
  const { positions, rides: collated } = collateClass({ ...theClass, positions: assigned }, rides);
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
    openFlags,
    missingSheets: rows.reduce((sum, { missing }) => sum + missing.length, 0),
    concerns: collated
      .filter(({ disagreeing, wideSpread }) => disagreeing.length > 0 || wideSpread)
      .map(({ id, disagreeing, wideSpread }) => ({ entryId: id, disagreeing, wideSpread })),
  };
}

/** Reads these classes in a fixed number of queries, and returns a function that scores any one of them. */
export async function collatorFor(context: Context, classIds: string[]): Promise<(theClass: ClassRow) => LiveResults> {
  const competing = and(isAnyOf(entries.classId, classIds), eq(entries.status, 'confirmed'));
  const rides = groupBy(await ridesWhere(context, competing), ({ classId }) => classId);
  const versions = await countedVersions(context, competing);
  const tests = await testsById(
    context,
    versions.map(({ testId }) => testId),
  );
  const sheets = groupBy(
    versions.map((version) => ({ ...version, test: tests.get(version.testId ?? '') ?? null })),
    ({ entryId }) => entryId,
  );
  const seats = await activeAssignments(context, isAnyOf(assignments.classId, classIds));
  const flagged = await context.db
    .select({ classId: sheetVersions.classId })
    .from(flags)
    .innerJoin(sheetVersions, eq(sheetVersions.id, flags.versionId))
    .where(and(isNull(flags.decision), isAnyOf(sheetVersions.classId, classIds)));

  return (theClass) =>
    collate(theClass, {
      rides: (rides.get(theClass.id) ?? []).map((ride) => ({ ...ride, sheets: sheets.get(ride.id) ?? [] })),
      assigned: seats.filter(({ classId }) => classId === theClass.id).map(({ position }) => position),
      openFlags: flagged.filter(({ classId }) => classId === theClass.id).length,
    });
}

/** Scores the class afresh from its counted sheets. No total that a device sent is ever used. */
export async function collateLive(context: Context, theClass: ClassRow): Promise<LiveResults> {
  return (await collatorFor(context, [theClass.id]))(theClass);
}
