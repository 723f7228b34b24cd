import { formatPlace } from '@equestrian/core/scoring/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { radius, space } from '../theme/scales';
import { useColours } from '../theme/useTheme';

const PODIUM = 3;

export function PlaceBadge({ place, isShared }: { place: number | null; isShared?: boolean }): ReactNode {
  const colours = useColours();
  const [fill, ink] =
    place === 1
      ? (['brand', 'onBrand'] as const)
      : place && place <= PODIUM
        ? (['greenTint', 'green'] as const)
        : (['inset', 'text'] as const);
  const shape = { minWidth: 52, minHeight: 44, paddingHorizontal: space.xs, borderRadius: radius.control };
  return (
    <View style={[shape, { justifyContent: 'center', backgroundColor: colours[fill] }]}>
      <Text variant="label" colour={ink} centred>
        {place === null ? '–' : `${isShared ? '=' : ''}${formatPlace(place)}`}
      </Text>
    </View>
  );
}
