import { SheetContent } from '@equestrian/core/api/sheets';
import { OUTCOME_LABELS, OUTCOMES, type Outcome } from '@equestrian/core/scoring/vocabulary';
import { setOutcome } from '@equestrian/core/sheets/pencilling';
import { useState, type ReactNode } from 'react';
import { useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { Banner } from '../../feedback/Banner';
import { Dialog } from '../../feedback/Dialog';
import { Button } from '../../primitives/Button';
import { Chip, Choices } from '../../primitives/Choices';
import { Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { TextField } from '../../primitives/TextField';
import type { SheetDialogProps } from './SheetDialogs';

const OPTIONS = OUTCOMES.map((value) => ({ value, label: OUTCOME_LABELS[value] }));
const USUAL_REASONS = [
  'Left the arena',
  'Fall',
  'Lameness',
  'Resistance',
  'Blood',
  'Outside assistance',
  'Tack or dress',
];

export function OutcomeDialog({ onClose }: SheetDialogProps): ReactNode {
  const open = useThisSheet();
  const { content, test } = useSheetState(({ desk }) => desk);
  const [outcome, choose] = useState<Outcome>(content.outcome);
  const [reason, setReason] = useState(content.outcomeReason);
  const [problem, setProblem] = useState<string>();

  function save(): void {
    if (outcome === 'eliminated' && !reason.trim()) return setProblem('Say why the ride was eliminated.');
    const { error } = SheetContent.shape.outcomeReason.safeParse(reason);
    if (error) return setProblem(error.issues[0]?.message);
    open.act((desk) => setOutcome(desk, outcome, reason.trim()));
    onClose();
  }

  return (
    <Dialog
      title="How did the ride end?"
      unsaved={reason !== content.outcomeReason}
      onClose={onClose}
      footer={<Button label="Save outcome" onPress={save} />}
    >
      {content.errors > test.errorPenalties.length && (
        <Banner tone="warning" message="Errors of course have eliminated this ride. Take one back to change that." />
      )}
      <Choices label="Outcome" hideLabel options={OPTIONS} value={outcome} onChange={choose} />
      {outcome !== 'completed' && (
        <TextField
          label={outcome === 'eliminated' ? 'Reason' : 'Reason (optional)'}
          value={reason}
          onChangeText={setReason}
          onSubmitEditing={save}
          error={problem}
        />
      )}
      {outcome === 'eliminated' && (
        <Row wrap gap="sm" role="radiogroup" aria-label="Usual reasons">
          {USUAL_REASONS.map((usual) => (
            <Chip key={usual} label={usual} chosen={usual === reason} onPress={() => setReason(usual)} />
          ))}
        </Row>
      )}
      <Text variant="small" colour="muted">
        Marks already given are kept. Only a completed ride gets a percentage and a place.
      </Text>
    </Dialog>
  );
}
