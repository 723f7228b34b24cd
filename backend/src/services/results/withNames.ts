import type { ResultRow } from '@equestrian/core/api/results';
import { horses, riders } from '../../database/schema/entries';
import { judges } from '../../database/schema/judges';
import type { FrozenRow } from '../../database/schema/results';
import type { Context } from '../context';
import { namesById } from '../names';

export async function withNames<Row extends FrozenRow>(
  context: Context,
  rows: Row[],
): Promise<(Omit<Row, 'judges'> & ResultRow)[]> {
  if (rows.length === 0) return [];
  const riderNames = await namesById(
    context,
    riders,
    rows.map(({ riderId }) => riderId),
  );
  const horseNames = await namesById(
    context,
    horses,
    rows.map(({ horseId }) => horseId),
  );
  const judgeNames = await namesById(
    context,
    judges,
    rows.flatMap((row) => row.judges.map(({ judgeId }) => judgeId)),
  );
  return rows.map((row) => ({
    ...row,
    riderName: riderNames.get(row.riderId) ?? '',
    horseName: horseNames.get(row.horseId) ?? '',
    judges: row.judges.map((judge) => ({ ...judge, judgeName: judgeNames.get(judge.judgeId) ?? null })),
  }));
}
