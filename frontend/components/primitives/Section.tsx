import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A small button beside the title, such as "See all". */
  action?: ButtonProps;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap={action ? 'sm' : 'md'}>
      <Row justify="space-between">
        <Text variant="heading" level={2} style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {action && <Button variant="plain" size="small" {...action} />}
      </Row>
      {children}
    </Column>
  );
}
