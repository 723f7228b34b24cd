import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Card } from '../primitives/Card';
import { Column, Row } from '../primitives/Stack';
import { radius } from '../theme/scales';
import { useColours } from '../theme/useTheme';

function Bone({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  return <View style={{ width, height, borderRadius: radius.control, backgroundColor: useColours().border }} />;
}

/** Stands in for a list of cards while it loads. */
export function Skeleton({ rows = 3 }: { rows?: number }): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Row>
            <Bone width={44} height={44} />
            <Column gap="sm" grow>
              <Bone width="55%" height={16} />
              <Bone width="80%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
