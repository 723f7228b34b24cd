import type { ReactNode } from 'react';
import type { Tone } from '../theme/palette';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface CountTileProps {
  label: string;
  value: number | string;
  icon: IconName;
  tone?: Tone;
}

/** Put several in a `<Row wrap align="stretch">`; they share its width. */
export function CountTile({ label, value, icon, tone }: CountTileProps): ReactNode {
  return (
    <Card style={{ flexGrow: 1, flexBasis: 150 }}>
      <Row>
        <IconTile icon={icon} tone={tone} size={40} />
        <Column gap="none" grow>
          <Text variant="title" tabular>
            {value}
          </Text>
          <Text variant="small" colour="muted">
            {label}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
