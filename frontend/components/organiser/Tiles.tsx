import type { ComponentProps, ReactNode } from 'react';
import { Card } from '../primitives/Card';
import { CountTile } from '../primitives/CountTile';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useIsWide } from '../theme/useTheme';

/** A row of counts. On a phone they share one card, which leaves the screen to the list below. */
export function Tiles({ tiles }: { tiles: ComponentProps<typeof CountTile>[] }): ReactNode {
  return useIsWide() ? (
    <Row wrap align="stretch">
      {tiles.map((tile) => (
        <CountTile key={tile.label} {...tile} />
      ))}
    </Row>
  ) : (
    <Card>
      <Row wrap gap="sm" justify="space-around">
        {tiles.map(({ label, value }) => (
          <Column key={label} gap="none" align="center">
            <Text variant="title" tabular>
              {value}
            </Text>
            <Text variant="caption" colour="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
