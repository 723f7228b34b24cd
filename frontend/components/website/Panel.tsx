import type { ReactNode } from 'react';
import { Card } from '../primitives/Card';
import type { IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

/** A titled card of fields. */
export function Panel({ icon, title, children }: { icon: IconName; title: string; children: ReactNode }): ReactNode {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} size={36} />
        <Text variant="heading" level={2} style={{ flex: 1 }}>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
