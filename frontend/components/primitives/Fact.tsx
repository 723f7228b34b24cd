import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** A small line of detail behind its icon, such as a date or a place. */
export function Fact({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} colour="green" />
      <Text variant="small" colour="muted" style={{ flexShrink: 1 }}>
        {children}
      </Text>
    </Row>
  );
}
