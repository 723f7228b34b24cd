import { FULL_WIDTH, heightOf, INK, makeRoom, PAGE, rule, write, type Box, type Paper, type Words } from './paper';

export interface Column extends Omit<Box, 'x'> {
  heading: string;
}

export interface TableRow {
  cells: Words[][];
  /** A band above the row, which stays with it. */
  under?: string;
}

const PADDING = { x: 5, y: 3.5 };
const BAND = 17;
const MOST_LINE_BREAKS = 12;

/** A row is never split, so no cell may be taller than a page. */
function compact([style, text]: Words): Words {
  const lines = `${text ?? ''}`.split(/[\r\n\v\f\u0085\u2028\u2029]+/);
  return [style, lines.join(lines.length > MOST_LINE_BREAKS ? ' ' : '\n')];
}

function band(paper: Paper, labels: [string, Box][]): void {
  const top = paper.y;
  paper.rect(PAGE.left, top, PAGE.width, BAND).fill(INK.tint);
  for (const [label, box] of labels) write(paper, [['label', label]], box, top + PADDING.y);
  paper.y = top + BAND;
  rule(paper, FULL_WIDTH, paper.y);
}

/** Repeats its headings on each page. A `ruled` table has lines between its columns too. */
export function drawTable(
  paper: Paper,
  columns: Column[],
  rows: TableRow[],
  { leastHeight = 0, ruled = false } = {},
): void {
  let edge = PAGE.left;
  const boxes = columns.map(({ width, align }): Box => {
    edge += width;
    return { x: edge - width + PADDING.x, width: width - 2 * PADDING.x, align };
  });
  const headings = boxes.map((box, index): [string, Box] => [columns[index]?.heading ?? '', box]);

  rows.forEach(({ cells, under }, index) => {
    const placed = boxes.map((box, column) => ({ box, stack: (cells[column] ?? []).map(compact) }));
    const tallest = Math.max(...placed.map(({ box, stack }) => heightOf(paper, stack, box.width)));
    const height = Math.max(leastHeight, tallest + 2 * PADDING.y);
    const isFirst = index === 0;
    if (makeRoom(paper, height + (under ? BAND : 0) + (isFirst ? BAND : 0)) || isFirst) band(paper, headings);
    if (under) band(paper, [[under, { x: PAGE.left + PADDING.x, width: PAGE.width }]]);

    const top = paper.y;
    for (const { box, stack } of placed) write(paper, stack, box, top + PADDING.y);
    paper.y = top + height;
    const uprights = ruled ? [...boxes.map(({ x }) => x - PADDING.x), edge] : [];
    for (const x of uprights) paper.moveTo(x, top).lineTo(x, paper.y);
    rule(paper, FULL_WIDTH, paper.y);
  });
}
