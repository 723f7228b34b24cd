import { Children, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../theme/scales';
import { Row } from './Stack';

/** As many equal columns as fit, each at least `minWidth` wide. */
export function Grid({ minWidth = 320, children }: { minWidth?: number; children: ReactNode }): ReactNode {
  const [width, setWidth] = useState(0);
  const columns = Math.max(1, Math.floor((width + space.md) / (minWidth + space.md)));
  const cellWidth = columns === 1 ? '100%' : Math.floor((width - space.md * (columns - 1)) / columns) - 1;
  return (
    // A hidden screen measures 0.
    <Row wrap align="stretch" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {Children.map(children, (child) => child && <View style={{ width: cellWidth }}>{child}</View>)}
    </Row>
  );
}
