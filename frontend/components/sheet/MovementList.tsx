import { Fragment, useEffect, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSheetState, useThisSheet } from '../../hooks/sheet/useSheetState';
import { Text } from '../primitives/Text';
import { space } from '../theme/scales';
import { MovementRow, RemarksRow } from './MovementRow';
import { Working } from './Working';

/** Room for the movement just marked above the current one, and for a glimpse of the next. */
const ROOM = { above: 84, below: 96 };

// As a flex box, a browser's scroller has every row laid out again for one mark, which takes six times as long.
const PLAIN_FLOW = Platform.select({ web: { display: 'block' } as unknown as ViewStyle });

export function MovementList(): ReactNode {
  const open = useThisSheet();
  const movements = useSheetState(({ sheet }) => sheet.test.movements);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const rows = useRef(new Map<number | null, View | null>());
  const port = useRef({ offset: 0, height: 0 });

  function reveal(): void {
    const { desk, sheet } = open.state.getState();
    if (!content.current || sheet.locked) return;
    rows.current.get(desk.pen.marking)?.measureLayout(content.current, (_x, top, _width, height) => {
      const { offset, height: portHeight } = port.current;
      const bottomShown = top + height - portHeight;
      const highest = Math.min(top, Math.max(bottomShown + space.sm, top - ROOM.above));
      const y = Math.max(0, Math.min(highest, Math.max(offset, bottomShown + ROOM.below)));
      if (portHeight > 0 && y !== offset) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  useEffect(() => {
    reveal();
    return open.settled.subscribe((now, before) => now.desk.pen.marking === before.desk.pen.marking || reveal());
  });

  return (
    <ScrollView
      ref={scroller}
      role="region"
      aria-label="Movements"
      tabIndex={0}
      style={PLAIN_FLOW}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (port.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        port.current.height = nativeEvent.layout.height;
        reveal();
      }}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {movements.map((movement, index) => (
          <Fragment key={movement.no}>
            {movement.collective && !movements[index - 1]?.collective && (
              <Text variant="label" colour="muted" level={2} style={styles.heading}>
                Collectives
              </Text>
            )}
            <View ref={(row) => void rows.current.set(movement.no, row)} collapsable={false}>
              <MovementRow movement={movement} />
            </View>
          </Fragment>
        ))}
        <View ref={(row) => void rows.current.set(null, row)} collapsable={false}>
          <RemarksRow />
        </View>
        <Working />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, padding: space.md, width: '100%', maxWidth: 900, alignSelf: 'center' },
  heading: { marginTop: space.sm, marginLeft: space.xs },
});
