import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create, type Font } from 'fontkit';
import { FONTS_FOLDER } from '../../paths';

/** Noto Sans, because the fonts built into PDF drop letters such as ā and ễ. */
export const FONT_FILES = { regular: '400Regular/NotoSans_400Regular.ttf', bold: '700Bold/NotoSans_700Bold.ttf' };
export type Weight = keyof typeof FONT_FILES;

const parsed: Partial<Record<Weight, Font>> = {};

const parse = (weight: Weight): Font => create(readFileSync(join(FONTS_FOLDER, FONT_FILES[weight]))) as Font;

/** Parsed once, since that takes far longer than drawing a sheet. */
export const fontOf = (weight: Weight): Font => (parsed[weight] ??= parse(weight));
