import { PENALTY_NAMES } from '@equestrian/core/scoring/wording';
import type { Incident } from '@equestrian/core/api/sheets';
import { penaltiesOn } from '@equestrian/core/sheets/edits';
import { noteIncident } from '@equestrian/core/sheets/pencilling';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSheetState, useThisSheet } from '../../../hooks/sheet/useSheetState';
import { tick } from '../../../platform/haptics';
import { Button } from '../../primitives/Button';
import { Row } from '../../primitives/Stack';
import { ReviewButton } from '../SheetActions';

const SHORT_NAMES = { error: 'Error', fault: 'Fault' };

export function PenaltyKeys({ withReview }: { withReview: boolean }): ReactNode {
  return (
    <Row gap="xs" wrap>
      <PenaltyKey kind="error" isShort={withReview} />
      <PenaltyKey kind="fault" isShort={withReview} />
      {withReview && <ReviewButton label="Review" size="small" style={styles.key} />}
    </Row>
  );
}

function PenaltyKey({ kind, isShort }: { kind: Incident['kind']; isShort: boolean }): ReactNode {
  const open = useThisSheet();
  const count = useSheetState(
    ({ desk }) => penaltiesOn(desk.test, desk.content).filter((each) => each.kind === kind).length,
  );
  const name = (isShort ? SHORT_NAMES : PENALTY_NAMES)[kind];
  const note = (): void => {
    open.act((desk) => noteIncident(desk, kind));
    tick();
  };
  return (
    <Button
      label={count > 0 ? `${name} (${count})` : name}
      aria-label={PENALTY_NAMES[kind]}
      icon={kind === 'error' ? 'flag' : 'report-problem'}
      variant="danger"
      size="small"
      onPress={note}
      style={styles.key}
    />
  );
}

const styles = StyleSheet.create({ key: { flexGrow: 1, minHeight: 48 } });
