import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { usePreferences } from '../../store/preferences';
import { PALETTES, type Palette } from './palette';
import { size } from './scales';

export function useScheme(): 'light' | 'dark' {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosen === 'system' ? system : chosen;
}

/** True around whatever is drawn in high contrast, whichever the theme. */
export const InSunlight = createContext(false);

type PaletteName = keyof typeof PALETTES;

function usePaletteName(): PaletteName {
  const scheme = useScheme();
  return use(InSunlight) ? 'sunlight' : scheme;
}

export const useColours = (): Palette => PALETTES[usePaletteName()];

export const useIsWide = (): boolean => useWindowDimensions().width >= size.wide;

/** `const useStyles = themedStyles((colours) => ({ ... }))`. Each theme's sheet is made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colours: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<PaletteName, Styles>> = {};
  const sheetFor = (name: PaletteName): Styles => (sheets[name] ??= StyleSheet.create(describe(PALETTES[name])));
  return function useStyles() {
    return sheetFor(usePaletteName());
  };
}
