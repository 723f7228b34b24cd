import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../primitives/Stack';

/** Fields side by side, which wrap when each cannot have `minWidth`. */
export function FieldRow({ minWidth = 160, children }: { minWidth?: number; children: ReactNode }): ReactNode {
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (field) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth }}>{field}</View>
      ))}
    </Row>
  );
}
