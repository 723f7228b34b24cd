const light = {
  page: '#F3F7F4',
  bar: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#EFF6EE',
  border: '#E2E9E4',
  inputBorder: '#7D8A82',
  text: '#16201A',
  muted: '#5B6960',
  brand: '#10B981',
  onBrand: '#07130D',
  green: '#047857',
  greenTint: '#E6F4E8',
  error: '#B42318',
  errorTint: '#FEEBE9',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  info: '#1E3A8A',
  infoTint: '#DBEAFE',
  /** The staff page header. */
  header: '#047857',
  onHeader: '#FFFFFF',
  headerWash: '#FFFFFF1F',
  /** The panel beside Sign in, dark in both themes. */
  forest: '#062416',
  onForest: '#A7F3C7',
  brandWash: '#10B9811A',
  scrim: '#07130D99',
  clear: '#00000000',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0B1118',
  bar: '#151F2B',
  card: '#1C2635',
  inset: '#101820',
  border: '#2C3948',
  inputBorder: '#8E9A95',
  text: '#F4F7F5',
  muted: '#AAB4B0',
  brand: '#34D981',
  green: '#A7F3C7',
  greenTint: '#0F2A1A',
  error: '#F87171',
  errorTint: '#3B1A1A',
  warning: '#FDE68A',
  warningTint: '#3A2A12',
  info: '#DBEAFE',
  infoTint: '#1E3A8A',
  header: '#0B4A34',
  brandWash: '#34D98114',
  scrim: '#000000B3',
};

/** Black on white with firm edges, for a judge's sheet in glare. */
const sunlight: Palette = {
  ...light,
  page: '#FFFFFF',
  inset: '#FFFFFF',
  border: '#000000',
  inputBorder: '#000000',
  text: '#000000',
  muted: '#000000',
  brand: '#FFE600',
  onBrand: '#000000',
  green: '#00391F',
  greenTint: '#FFF7A8',
  error: '#7A0000',
  warning: '#4A2000',
  header: '#000000',
  headerWash: '#FFFFFF33',
};

export const PALETTES = { light, dark, sunlight };

/** A meaning, as a text colour and the tint that goes behind it. */
export const TONES = {
  neutral: { ink: 'muted', tint: 'inset' },
  success: { ink: 'green', tint: 'greenTint' },
  warning: { ink: 'warning', tint: 'warningTint' },
  error: { ink: 'error', tint: 'errorTint' },
  info: { ink: 'info', tint: 'infoTint' },
} as const satisfies Record<string, { ink: Colour; tint: Colour }>;
export type Tone = keyof typeof TONES;

export const SHADOWS = {
  card: '0px 1px 3px #0F172A0F',
  raised: '0px 16px 36px #0F172A24',
  glow: '0px 6px 16px #10B98140',
};
