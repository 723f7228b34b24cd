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
  ink,
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
  /** A colour from outside the palette, such as a club's own. */
  ink?: string;
}): ReactNode {
  const colours = useColours();
  return <MaterialIcons aria-hidden name={name} size={size} color={ink ?? colours[colour]} />;
}
