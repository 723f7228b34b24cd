import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { Platform, type TextStyle } from 'react-native';

export const FONT_FILES = {
  JakartaRegular: PlusJakartaSans_400Regular,
  JakartaBold: PlusJakartaSans_700Bold,
  JakartaExtraBold: PlusJakartaSans_800ExtraBold,
};

const face = (font: keyof typeof FONT_FILES, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: Platform.OS === 'web' ? `${font}, system-ui, sans-serif` : font,
  fontSize,
  lineHeight,
});

export const typography = {
  display: face('JakartaExtraBold', 32, 38),
  headline: face('JakartaExtraBold', 28, 34),
  title: face('JakartaExtraBold', 22, 28),
  heading: face('JakartaBold', 18, 24),
  strong: face('JakartaBold', 16, 22),
  label: face('JakartaBold', 14, 20),
  tag: face('JakartaBold', 12, 16),
  body: face('JakartaRegular', 16, 24),
  small: face('JakartaRegular', 14, 20),
  caption: face('JakartaRegular', 12, 16),
};
export type TextVariant = keyof typeof typography;
