import type { ResultRow } from '@equestrian/core/api/results';
import { OUTCOME_LABELS } from '@equestrian/core/scoring/vocabulary';
import { formatPercent, TIE_RULES } from '@equestrian/core/scoring/wording';
import type { ReactNode } from 'react';
import { Pill } from '../primitives/Pill';
import { Text } from '../primitives/Text';
import type { TextVariant } from '../theme/typography';

/** A ride's percentage, or why it has none. */
export function Score({ row, variant = 'strong' }: { row: ResultRow; variant?: TextVariant }): ReactNode {
  const { percent, outcome } = row;
  if (percent !== null) {
    return (
      <Text variant={variant} tabular>
        {formatPercent(percent)}
      </Text>
    );
  }
  return outcome && outcome !== 'completed' ? (
    <Pill label={OUTCOME_LABELS[outcome]} tone={outcome === 'eliminated' ? 'error' : 'neutral'} />
  ) : (
    <Pill label="To come" icon="schedule" />
  );
}

/** What a reader needs to understand a ride's place, as pills. */
export function remarksOn({ tieBrokenBy, nonCompetitive, missing, judges }: ResultRow): ReactNode[] {
  const isPartlyJudged = missing.length > 0 && judges.some(({ total }) => total !== null);
  return [
    tieBrokenBy && <Pill key="tie" label={TIE_RULES[tieBrokenBy]} tone="info" />,
    nonCompetitive && <Pill key="hc" label="Non-competitive" />,
    isPartlyJudged && <Pill key="missing" label={`Waiting for ${missing.join(', ')}`} tone="warning" />,
  ].filter(Boolean);
}

export function judgePercent({ judges }: ResultRow, position: string): string {
  const percent = judges.find((judge) => judge.position === position)?.percent ?? null;
  return percent === null ? '–' : formatPercent(percent);
}

export function ProvisionalPill(): ReactNode {
  return <Pill label="Provisional" icon="pending" tone="warning" />;
}
