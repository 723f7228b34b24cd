import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { usePreferences } from '../../store/preferences';
import { PALETTES, type Palette } from './palette';
import { size } from './scales';

export function useScheme(): 'light' | 'dark' {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosen === 'system' ? system : chosen;
}

export const useColours = (): Palette => PALETTES[useScheme()];

export const useIsWide = (): boolean => useWindowDimensions().width >= size.wide;

/** `const useStyles = themedStyles((colours) => ({ ... }))`. Each theme's sheet is made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colours: Palette) => Styles,
): () => Styles {
  const sheets: { light?: Styles; dark?: Styles } = {};
  const sheetFor = (scheme: 'light' | 'dark'): Styles =>
    (sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
