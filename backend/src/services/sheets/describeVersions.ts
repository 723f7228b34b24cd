import type { SheetVersion } from '@equestrian/core/api/flags';
import { judges } from '../../database/schema/judges';
import type { Context } from '../context';
import { namesById } from '../names';
import { testsById } from '../tests/tests';
import { withJudgesWords, type VersionRow } from './versions';

export async function versionDescriber(
  context: Context,
  versions: VersionRow[],
): Promise<(version: VersionRow) => SheetVersion> {
  const tests = await testsById(
    context,
    versions.map(({ testId }) => testId),
  );
  const judgeNames = await namesById(
    context,
    judges,
    versions.map(({ judgeId }) => judgeId),
  );
  const worded = new Map((await withJudgesWords(context, versions)).map((version) => [version.id, version]));
  return (version) => ({
    ...version,
    ...worded.get(version.id),
    test: tests.get(version.testId ?? '') ?? null,
    judgeName: judgeNames.get(version.judgeId) ?? null,
  });
}
