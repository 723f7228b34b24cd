import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import type { Colour } from '../theme/palette';
import { useColours } from '../theme/useTheme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const ICON_FONT = MaterialIcons.font;

/** Decoration: whatever holds an icon carries the words. */
export function Icon({
  name,
  size = 20,
  colour = 'muted',
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
}): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={useColours()[colour]} />;
}
