import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { radius, size, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';
import type { Option } from './Choices';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface SegmentsProps<Value> {
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs within a page. They scroll sideways when they do not fit. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  const track = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const start = starts[String(value)] ?? 0;
  // A link can open a tab that is out of sight.
  useEffect(() => track.current?.scrollTo({ x: Math.max(0, start - 2 * size.target), animated: false }), [start]);
  return (
    <ScrollView
      ref={track}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.fill}
    >
      <Row gap="xs" role="tablist" aria-label={label} style={[styles.fill, styles.list]}>
        {options.map((option) => {
          const isChosen = option.value === value;
          const ink = isChosen ? 'onBrand' : 'muted';
          return (
            <Tap
              key={String(option.value)}
              role="tab"
              aria-selected={isChosen}
              onLayout={({ nativeEvent: { layout } }) =>
                setStarts((known) => ({ ...known, [String(option.value)]: layout.x }))
              }
              onPress={() => onChange(option.value)}
              style={[styles.segment, isChosen && styles.chosen]}
            >
              {option.icon && <Icon name={option.icon} size={18} colour={ink} />}
              <Text variant="label" colour={ink} tabular>
                {option.count === undefined ? option.label : `${option.label} (${option.count})`}
              </Text>
            </Tap>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  fill: { flexGrow: 1 },
  list: { padding: space.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 6,
    minHeight: size.target,
    paddingHorizontal: 6,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colours.brand },
}));
