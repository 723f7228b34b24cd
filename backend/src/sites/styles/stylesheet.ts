import { fontFaces } from '../fonts';
import type { Scene } from '../scene';
import { BOLD } from './bold';
import { CLASSIC } from './classic';
import { CONTENT } from './content';
import { FRAME } from './frame';

const SHEETS = { classic: FRAME + CONTENT + CLASSIC, bold: FRAME + CONTENT + BOLD };

/** Nothing that a club typed is in it: its colours are checked as "#rrggbb", and its slug as letters and digits. */
export function stylesheet({ club, links, palette }: Scene): string {
  const colours = Object.entries(palette).map(([name, colour]) => `--${name}:${colour}`);
  return `${fontFaces(links.base)}:root{${colours.join(';')}}${SHEETS[club.theme.layout]}`;
}
