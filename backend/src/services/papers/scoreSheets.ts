import type { ScoreSheet } from '@equestrian/core/api/scoreSheets';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { entries, riders } from '../../database/schema/entries';
import { judges } from '../../database/schema/judges';
import type { FrozenRow } from '../../database/schema/results';
import { sheetVersions, signatures } from '../../database/schema/sheets';
import type { Account } from '../../policies/actor';
import { findClass, isAdmin, type ClassInEvent } from '../../policies/organisers';
import { found, notFound } from '../../refusal';
import type { Context } from '../context';
import { namesById } from '../names';
import { currentPublications, type Publication } from '../results/publications';
import { withNames } from '../results/withNames';
import { withJudgesWords, type VersionRow } from '../sheets/versions';
import { testsById } from '../tests/tests';
import { judgedSheet, type PublishedVersion } from './judgedSheet';

async function publishedVersions(context: Context, ids: string[]): Promise<Map<string, PublishedVersion>> {
  const { db } = context;
  const stored = (wanted: string[]): Promise<VersionRow[]> =>
    db.select().from(sheetVersions).where(isAnyOf(sheetVersions.id, wanted));
  const versions = await withJudgesWords(context, await stored(ids));
  const referred = (key: 'originId' | 'testId' | 'judgeId' | 'signatureId'): string[] =>
    versions.flatMap((version) => version[key] ?? []);
  const origins = await stored(referred('originId'));
  const tests = await testsById(context, referred('testId'));
  const judgeNames = await namesById(context, judges, referred('judgeId'));
  const signed = await db
    .select()
    .from(signatures)
    .where(isAnyOf(signatures.id, referred('signatureId')));
  return new Map(
    versions.map((version) => [
      version.id,
      {
        ...version,
        test: tests.get(version.testId ?? '') ?? null,
        judgeName: judgeNames.get(version.judgeId) ?? null,
        signature:
          signed.find(({ id, judgeId }) => id === version.signatureId && judgeId === version.judgeId)?.path ?? null,
        origin: origins.find(({ id }) => id === version.originId) ?? version,
      },
    ]),
  );
}

/** Made from the versions behind the publication, so a later change shows only once it is published too. */
export async function scoreSheetsOf(
  context: Context,
  { event, theClass }: ClassInEvent,
  { positions, provisional, publishedAt }: Publication,
  rows: FrozenRow[],
): Promise<ScoreSheet[]> {
  const versionIds = rows.flatMap((row) => row.judges.map(({ versionId }) => versionId));
  const versions = await publishedVersions(context, versionIds);
  const sheetsOf = (row: FrozenRow | undefined): ScoreSheet['sheets'] => {
    const panel = (row?.judges ?? []).flatMap(({ versionId, percent }) => {
      const version = versions.get(versionId);
      return version ? { version, percent } : [];
    });
    const lead = panel.find(({ version }) => version.position === positions[0])?.version;
    return panel.map(({ version, percent }) => judgedSheet(version, lead ?? version, percent));
  };
  return (await withNames(context, rows)).map((result, index) => ({
    event,
    className: theClass.name,
    publishedAt,
    result: { ...result, provisional },
    sheets: sheetsOf(rows[index]),
  }));
}

/** For the organiser and for the rider in the published row, who may no longer be the entry's. Nobody else learns that it exists. */
export async function readScoreSheet(context: Context, account: Account, entryId: string): Promise<ScoreSheet> {
  const { db } = context;
  const what = 'score sheet';
  const { classId } = found(await db.select().from(entries).where(eq(entries.id, entryId)), what);
  const publication = found(await currentPublications(context, [classId]), what);
  const row = found(
    publication.rows.filter((each) => each.entryId === entryId && each.judges.length > 0),
    what,
  );
  const inEvent = await findClass(db, classId);
  const isRider = (await db.$count(riders, and(eq(riders.id, row.riderId), eq(riders.accountId, account.userId)))) > 0;
  if (!isRider && !(await isAdmin(db, account, inEvent.event.orgId))) throw notFound(what);
  return found(await scoreSheetsOf(context, inEvent, publication, [row]), what);
}
