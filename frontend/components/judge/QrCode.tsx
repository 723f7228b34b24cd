import { encodeQR } from 'qr';
import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

const QUIET_ZONE = 4;

/** Black on white in every theme, as cameras expect. */
export function QrCode({ text, size, label }: { text: string; size: number; label: string }): ReactNode {
  const rows = encodeQR(text, 'raw', { ecc: 'medium', border: QUIET_ZONE });
  const squares = rows.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  // Whole pixels to a square keep the edges sharp.
  const side = (rows.length * Math.floor((size * PixelRatio.get()) / rows.length)) / PixelRatio.get();
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={side} height={side} viewBox={`0 0 ${rows.length} ${rows.length}`}>
        <Rect width={rows.length} height={rows.length} fill="white" />
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}
