import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../primitives/IconButton';
import { Row } from '../primitives/Stack';
import { space } from '../theme/scales';

interface OrderedRowProps {
  name: string;
  index: number;
  count: number;
  disabled?: boolean;
  onMove: (step: -1 | 1) => void;
  children: ReactNode;
}

/** A list row with buttons that move it. Unlike dragging, they work with a keyboard or a screen reader. */
export function OrderedRow({ name, index, count, disabled, onMove, children }: OrderedRowProps): ReactNode {
  if (count < 2) return children;
  return (
    <Row gap="xs" style={{ paddingRight: space.sm }}>
      <View style={{ flex: 1 }}>{children}</View>
      <IconButton
        icon="arrow-upward"
        label={`Move ${name} up`}
        disabled={disabled || index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-downward"
        label={`Move ${name} down`}
        disabled={disabled || index === count - 1}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}
