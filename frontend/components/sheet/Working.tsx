import { OUTCOME_LABELS } from '@equestrian/core/scoring/vocabulary';
import { workingOf } from '@equestrian/core/sheets/review';
import type { ReactNode } from 'react';
import { useJudgeHabit, useSettledState } from '../../hooks/sheet/useSheetState';
import { Card } from '../primitives/Card';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { PenaltyChips } from './PenaltyChips';

/** A judge who hides the running percentage still sees it before signing, and afterwards. */
export function Working({ isReview = false }: { isReview?: boolean }): ReactNode {
  const hidesPercent = useJudgeHabit('hidesPercent');
  // Selected as text, so that typing a comment does not draw it again.
  const lines = useSettledState(({ desk: { test, content }, sheet, score: { outcome } }) => {
    const { points, percent } = workingOf(test, content);
    const reason = content.errors > test.errorPenalties.length ? 'Errors of course' : content.outcomeReason;
    const ending = outcome === 'completed' ? percent : [{ label: OUTCOME_LABELS[outcome], figure: reason }];
    const showsEnding = outcome !== 'completed' || !hidesPercent || isReview || sheet.locked;
    return [...points, ...(showsEnding ? ending : [])].flatMap(({ label, figure }) => [label, figure]);
  });
  return (
    <Card variant={isReview ? 'inset' : 'plain'} role="group" aria-label="Working" style={{ gap: 6 }}>
      {lines.map(
        (label, index) =>
          index % 2 === 0 && (
            <WorkingRow key={index} label={label} figure={lines[index + 1]} isLast={index === lines.length - 2} />
          ),
      )}
      <PenaltyChips no={null} />
    </Card>
  );
}

export function WorkingRow({ label, figure, isLast }: { label: string; figure?: string; isLast: boolean }): ReactNode {
  return (
    <Row justify="space-between">
      <Text variant={isLast ? 'heading' : 'small'}>{label}</Text>
      <Text variant={isLast ? 'heading' : 'label'} tabular style={{ flexShrink: 1 }}>
        {figure}
      </Text>
    </Row>
  );
}
