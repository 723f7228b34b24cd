import { PENALTY_NAMES } from '@equestrian/core/scoring/wording';
import { penaltiesOn } from '@equestrian/core/sheets/edits';
import { takeBack } from '@equestrian/core/sheets/pencilling';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSheetState, useThisSheet } from '../../hooks/sheet/useSheetState';
import { Button } from '../primitives/Button';
import { Pill } from '../primitives/Pill';
import { Row } from '../primitives/Stack';

/** The errors and faults at one movement, or with null those that name none. A tap takes one back. */
export function PenaltyChips({ no, style }: { no: number | null; style?: StyleProp<ViewStyle> }): ReactNode {
  const open = useThisSheet();
  const locked = useSheetState(({ sheet }) => sheet.locked);
  const kinds = useSheetState(({ desk }) =>
    penaltiesOn(desk.test, desk.content).flatMap((penalty) => (penalty.no === no ? [penalty.kind] : [])),
  );
  if (kinds.length === 0) return null;
  return (
    <Row wrap gap="sm" style={style}>
      {kinds.map((kind, index) =>
        locked ? (
          <Pill key={index} tone="error" icon="flag" label={PENALTY_NAMES[kind]} />
        ) : (
          <Button
            key={index}
            label={`${PENALTY_NAMES[kind]}: take back`}
            icon="close"
            variant="danger"
            size="small"
            onPress={() => open.act((desk) => takeBack(desk, { kind, no }))}
          />
        ),
      )}
    </Row>
  );
}
