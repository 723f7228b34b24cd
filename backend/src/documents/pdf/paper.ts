import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { fontOf, type Weight } from './fonts';

export type Paper = PDFKit.PDFDocument;

/** A4, in points. */
export const PAGE = { left: 40, width: 515, top: 52, bottom: 790, height: 841.89 };
export const INK = { text: '#16201A', muted: '#5B6960', green: '#047857', tint: '#EFF6EE', rule: '#B9C4BD' };

const STYLES = {
  title: { weight: 'bold', size: 18, colour: INK.text },
  figure: { weight: 'bold', size: 12, colour: INK.text },
  brand: { weight: 'bold', size: 10, colour: INK.green },
  strong: { weight: 'bold', size: 9.5, colour: INK.text },
  body: { weight: 'regular', size: 9, colour: INK.text },
  small: { weight: 'regular', size: 8, colour: INK.text },
  muted: { weight: 'regular', size: 8, colour: INK.muted },
  label: { weight: 'bold', size: 7.5, colour: INK.muted },
  comment: { weight: 'regular', size: 9, colour: '#1E3A8A' },
  alert: { weight: 'bold', size: 8.5, colour: '#B42318' },
} satisfies Record<string, { weight: Weight; size: number; colour: string }>;

export type Words = [style: keyof typeof STYLES, text: string | number | null];

export interface Box {
  x: number;
  width: number;
  align?: 'left' | 'center' | 'right';
}

export const FULL_WIDTH: Box = { x: PAGE.left, width: PAGE.width };

function styled(paper: Paper, style: Words[0]): Paper {
  const { weight, size } = STYLES[style];
  // pdfkit takes a parsed font, though its types do not say so.
  return paper.font(fontOf(weight) as unknown as Buffer, size);
}

const printable = (text: Words[1]): string =>
  `${text ?? ''}`
    .normalize()
    .replace(/\s*[\r\n]\s*/g, '\n')
    .replace(/\t/g, ' ')
    .trim();

export function heightOf(paper: Paper, stack: Words[], width: number): number {
  return stack.reduce((sum, [style, text]) => sum + styled(paper, style).heightOfString(printable(text), { width }), 0);
}

/** Writes one piece under another from `y`, running on to a new page if need be, and leaves `paper.y` below the last. */
export function write(paper: Paper, stack: Words[], { x, ...layout }: Box, y = paper.y): void {
  paper.y = y;
  for (const [style, text] of stack) {
    const words = printable(text);
    if (words) styled(paper, style).fillColor(STYLES[style].colour).text(words, x, paper.y, layout);
  }
}

export function rule(paper: Paper, { x, width }: Box, y: number, colour = INK.rule, weight = 0.5): void {
  paper
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(weight)
    .stroke(colour);
}

/** Turns the page unless `height` fits on this one, and says whether it did. */
export function makeRoom(paper: Paper, height: number): boolean {
  const isFull = paper.y + height > PAGE.bottom;
  if (isFull) paper.addPage();
  return isFull;
}

/** Pages that are handed to one person, such as a judge's sheet for one ride. They are numbered on their own. */
export interface Part {
  /** At the top of its later pages, so that a loose one finds its way back. */
  head: string;
  foot: string;
  draw(paper: Paper): void;
}

function labelPages(paper: Paper, { head, foot }: Part): void {
  const { start, count } = paper.bufferedPageRange();
  const oneLine = { height: 14, ellipsis: true };
  for (let page = 0; page < count; page += 1) {
    paper.switchToPage(start + page);
    const margin = (text: string, y: number, width: number, align?: Box['align']): Paper =>
      styled(paper, 'muted')
        .fillColor(INK.muted)
        .text(printable(text), PAGE.left, y, { ...oneLine, width, align });
    if (page > 0) margin(head, PAGE.top - 20, PAGE.width);
    margin(foot, PAGE.bottom + 12, PAGE.width - 70);
    margin(`Page ${page + 1} of ${count}`, PAGE.bottom + 12, PAGE.width, 'right');
  }
  paper.flushPages();
}

export async function makePdf(title: string, parts: Part[]): Promise<Buffer> {
  const paper = new PDFDocument({
    size: 'A4',
    margins: { top: PAGE.top, bottom: PAGE.height - PAGE.bottom, left: PAGE.left, right: PAGE.left },
    autoFirstPage: false,
    bufferPages: true,
    font: '',
    lang: 'en-AU',
    displayTitle: true,
    info: { Title: title },
  });
  const bytes = buffer(paper);
  for (const part of parts) {
    part.draw(paper.addPage());
    labelPages(paper, part);
    // Tablets go on syncing while hundreds of sheets are drawn.
    await nextTurn();
  }
  paper.end();
  return bytes;
}
