import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { radius, space } from '../theme/scales';
import { themedStyles } from '../theme/useTheme';

const PROMISES: [IconName, string][] = [
  ['cloud-off', 'Judging with no signal'],
  ['emoji-events', 'Results as they are published'],
  ['language', 'Your club’s website'],
];

// The letters along each long side of a 20 by 60 m arena, from the A end, by metres from it.
const MARKERS = [6, 18, 30, 42, 54];
const SIDES = { top: 'KVESH', bottom: 'FPBRM' };

function Arena(): ReactNode {
  const styles = useStyles();
  const letter = (name: string, place: object): ReactNode => (
    <Text key={name} variant="tag" colour="onForest" centred allowFontScaling={false} style={[styles.letter, place]}>
      {name}
    </Text>
  );
  return (
    <View aria-hidden style={styles.arena}>
      <View style={styles.centreLine} />
      <View style={styles.circle} />
      {letter('A', { left: -14, top: '50%', marginTop: -8 })}
      {letter('C', { right: -24, top: '50%', marginTop: -8 })}
      {Object.entries(SIDES).flatMap(([side, letters]) =>
        MARKERS.map((metres, index) => letter(letters.charAt(index), { [side]: -24, left: `${metres / 0.6}%` })),
      )}
    </View>
  );
}

/** Beside Sign in on a wide screen. */
export function WelcomePanel(): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xl" justify="center" style={styles.panel}>
      <Arena />
      <Text variant="display" colour="onHeader" style={styles.promise}>
        From the centre line{'\n'}
        <Text variant="display" colour="brand" style={styles.promise}>
          to the scoreboard
        </Text>
      </Text>
      <Text colour="onForest">
        Dressage judging, results and club websites for Australian clubs, judges and riders.
      </Text>
      <Row wrap gap="sm">
        {PROMISES.map(([icon, words]) => (
          <Row key={icon} gap="sm" style={styles.chip}>
            <Icon name={icon} size={16} colour="brand" />
            <Text variant="tag" colour="onHeader">
              {words}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: { flex: 1, zIndex: 1, paddingHorizontal: 56, backgroundColor: colours.forest },
  promise: { fontSize: 40, lineHeight: 48 },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colours.headerWash,
  },
  arena: {
    maxWidth: 480,
    aspectRatio: 3,
    margin: space.xl,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: space.sm,
    borderColor: colours.brand,
    backgroundColor: colours.brandWash,
  },
  centreLine: { position: 'absolute', top: '50%', width: '100%', height: 1, backgroundColor: colours.headerWash },
  circle: {
    height: '100%',
    aspectRatio: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.pill,
    borderColor: colours.brand,
  },
  letter: { position: 'absolute', width: 20, marginLeft: -10 },
}));
