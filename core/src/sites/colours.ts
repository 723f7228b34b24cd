/** WCAG 2's AA ratio for body text. */
const AA = 4.5;
const WHITE = '#ffffff';
const BLACK = '#000000';

const channels = (colour: string): number[] => [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));

function luminance(colour: string): number {
  const [red = 0, green = 0, blue = 0] = channels(colour)
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(one: string, other: string): number {
  const levels = [luminance(one), luminance(other)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

/** `from`, moved `share` (0 to 1) of the way to `to`. Colours are "#rrggbb". */
export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  const mixed = channels(from).map((channel, i) => Math.round(channel + ((target[i] ?? 0) - channel) * share));
  return `#${mixed.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** The nearest shade of `colour` that reads on `ground`. Black or white always reaches 4.58. */
function readableOn(ground: string, colour: string, ratio = AA): string {
  const extreme = contrast(ground, WHITE) >= contrast(ground, BLACK) ? WHITE : BLACK;
  for (let percent = 0; percent < 100; percent += 2) {
    const shade = mix(colour, extreme, percent / 100);
    if (contrast(shade, ground) >= ratio) return shade;
  }
  return extreme;
}

const labelOn = (fill: string): string => (contrast(fill, WHITE) >= AA ? WHITE : readableOn(fill, fill, 9));

export interface ClubColours {
  brand: string;
  accent: string;
}

/** Each `onX` reads on `x`. `ink`, `muted` and `link` read on `card`, `page` and `tint`. */
export type SitePalette = Record<
  | 'brand'
  | 'onBrand'
  | 'accent'
  | 'onAccent'
  | 'deep'
  | 'onDeep'
  | 'accentOnDeep'
  | 'card'
  | 'page'
  | 'tint'
  | 'rule'
  | 'ink'
  | 'muted'
  | 'link',
  string
>;

/** A club's own two colours are kept exactly, as fills. Every colour of text is derived to reach AA on its ground. */
export function sitePalette({ brand, accent }: ClubColours): SitePalette {
  const tint = mix(brand, WHITE, 0.9);
  const page = mix(tint, WHITE, 0.7);
  const deep = readableOn(WHITE, brand, 13);
  return {
    brand,
    onBrand: labelOn(brand),
    accent,
    onAccent: labelOn(accent),
    deep,
    onDeep: WHITE,
    accentOnDeep: readableOn(deep, accent),
    card: WHITE,
    page,
    tint,
    rule: mix(deep, WHITE, 0.85),
    ink: mix(deep, '#141414', 0.7),
    muted: readableOn(tint, mix(deep, '#777777', 0.75), 5.5),
    link: readableOn(tint, brand, 5.5),
  };
}

/** The app's header while a club's site is open. */
export interface HeaderColours {
  background: string;
  text: string;
}

export const headerColours = (brand: string): HeaderColours => ({ background: brand, text: labelOn(brand) });
