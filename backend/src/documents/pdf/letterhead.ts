import type { OwnEntry } from '@equestrian/core/api/entries';
import { formatDays } from '@equestrian/core/time/zones';
import { FULL_WIDTH, INK, PAGE, rule, write, type Paper, type Words } from './paper';

export interface Occasion {
  event: OwnEntry['event'];
  className: string;
}

const CORNER = 130;
const GAP = 10;

/** `warning` says, in red, why the figures should not be relied on yet. */
export function drawLetterhead(paper: Paper, { event, className }: Occasion, kind: string, warning = ''): void {
  const top = PAGE.top - 16;
  const corner: Words[] = [
    ['figure', kind],
    ['alert', warning.toUpperCase()],
  ];
  write(paper, corner, { x: PAGE.left + PAGE.width - CORNER, width: CORNER, align: 'right' }, top);
  const names: Words[] = [
    ['brand', event.name],
    ['title', className],
    ['muted', `${event.venue} · ${formatDays(event.startDate, event.endDate)}`],
  ];
  write(paper, names, { x: PAGE.left, width: PAGE.width - CORNER - GAP }, top);
  rule(paper, FULL_WIDTH, paper.y + 6, INK.green, 1.5);
  paper.y += 14;
}

export interface Fact {
  label: string;
  value: Words;
  /** Its share of the page's width. */
  share: number;
}

/** Labelled values side by side. */
export function drawFacts(paper: Paper, facts: Fact[]): void {
  const top = paper.y;
  const shares = facts.reduce((sum, { share }) => sum + share, 0);
  let x = PAGE.left;
  let bottom = top;
  for (const { label, value, share } of facts) {
    const width = (PAGE.width * share) / shares;
    write(paper, [['label', label], value], { x, width: width - GAP }, top);
    // An empty value keeps its line, to be written in.
    bottom = Math.max(bottom, paper.y, top + 22);
    x += width;
  }
  paper.y = bottom + 7;
}
