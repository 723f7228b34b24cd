import type { Club } from '@equestrian/core/api/sites';
import { headerColours, sitePalette } from '@equestrian/core/sites/colours';
import { initialsOf } from '@equestrian/core/text/initials';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SERVER_URL } from '../../platform/serverAddress';
import { Text } from '../primitives/Text';

/** The club's logo, or its initials in its colour. */
export function ClubMark({ club: { name, brand, logoUrl }, size = 56 }: { club: Club; size?: number }): ReactNode {
  const { background, text } = headerColours(brand);
  const backgroundColor = logoUrl ? sitePalette({ brand, accent: brand }).card : background;
  const tile = { width: size, height: size, borderRadius: size * 0.3, backgroundColor };
  return (
    <View aria-hidden style={[tile, { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }]}>
      {logoUrl ? (
        <Image alt="" source={SERVER_URL + logoUrl} contentFit="contain" style={{ width: '88%', height: '88%' }} />
      ) : (
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1} style={{ color: text }}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}
