import { createContext, use, useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { createStore } from 'zustand';
import { usePreferences } from '../../store/preferences';
import { PALETTES, type Palette } from './palette';
import { size } from './scales';

type Scheme = 'light' | 'dark';

function schemeNow(): Scheme {
  const { theme } = usePreferences.getState();
  if (theme !== 'system') return theme;
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

// Every piece of text asks for the scheme, so they share one listener to the system.
const scheme = createStore(schemeNow);
const updateScheme = (): void => scheme.setState(schemeNow());
Appearance.addChangeListener(updateScheme);
usePreferences.subscribe(updateScheme);

export const useScheme = (): Scheme => useSyncExternalStore(scheme.subscribe, scheme.getState);

/** True around whatever is drawn in high contrast, whichever the theme. */
export const InSunlight = createContext(false);

type PaletteName = keyof typeof PALETTES;

function usePaletteName(): PaletteName {
  const usual = useScheme();
  return use(InSunlight) ? 'sunlight' : usual;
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
