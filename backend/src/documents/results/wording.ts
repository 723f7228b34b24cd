import type { ClassResults, ResultRow } from '@equestrian/core/api/results';
import { OUTCOME_LABELS } from '@equestrian/core/scoring/vocabulary';
import { formatPercent, TIE_RULES } from '@equestrian/core/scoring/wording';

export type Standing = 'Final' | 'Provisional' | 'Not published';

/** Results that have changed since they went out are not the published ones. */
export function standingOf({ publication, review }: ClassResults): Standing {
  if (!publication || review?.changedSincePublished) return 'Not published';
  return publication.provisional ? 'Provisional' : 'Final';
}

export function outcomeWords({ outcome, missing }: ResultRow): string {
  return outcome === null || missing.length > 0 ? 'To come' : OUTCOME_LABELS[outcome];
}

export const scoreWords = (row: ResultRow): string =>
  row.percent === null ? outcomeWords(row) : formatPercent(row.percent);

export function remarksOn({ tieBrokenBy, nonCompetitive, missing, judges }: ResultRow): string {
  const isPartlyJudged = missing.length > 0 && judges.length > 0;
  return [
    tieBrokenBy && TIE_RULES[tieBrokenBy],
    nonCompetitive && 'Non-competitive',
    isPartlyJudged && `Waiting for ${missing.join(', ')}`,
  ]
    .filter(Boolean)
    .join('. ');
}

export function percentAt({ judges }: ResultRow, position: string): number | null {
  return judges.find((judge) => judge.position === position)?.percent ?? null;
}
