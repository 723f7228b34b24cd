import type { ClassResults, ResultRow } from '@equestrian/core/api/results';
import { formatPercent, formatPlace } from '@equestrian/core/scoring/wording';
import { labelledDateTime } from '@equestrian/core/time/zones';
import { percentAt, remarksOn, scoreWords, standingOf } from '../results/wording';
import { drawFacts, drawLetterhead, type Fact, type Occasion } from './letterhead';
import { PAGE, type Part, type Words } from './paper';
import { drawTable, type Column, type TableRow } from './table';

const WIDTHS = { place: 38, bridle: 36, judge: 48, result: 66 };

function columnsFor(panel: string[]): Column[] {
  const names = PAGE.width - WIDTHS.place - WIDTHS.bridle - WIDTHS.result - panel.length * WIDTHS.judge;
  return [
    { heading: 'Place', width: WIDTHS.place },
    { heading: 'No.', width: WIDTHS.bridle },
    { heading: 'Rider and horse', width: names },
    ...panel.map((heading): Column => ({ heading, width: WIDTHS.judge, align: 'right' })),
    { heading: 'Result', width: WIDTHS.result, align: 'right' },
  ];
}

function rowFor(row: ResultRow, panel: string[]): TableRow {
  const byJudge = panel.map((position): Words[] => {
    const percent = percentAt(row, position);
    return [['small', percent === null ? '–' : formatPercent(percent)]];
  });
  return {
    cells: [
      [['strong', row.place && formatPlace(row.place)]],
      [['body', row.bridleNo]],
      [
        ['strong', row.riderName],
        ['body', row.horseName],
        ['muted', remarksOn(row)],
      ],
      ...byJudge,
      [[row.percent === null ? 'body' : 'strong', scoreWords(row)]],
    ],
  };
}

function judgesOf({ positions, rows }: ClassResults): Fact[] {
  const scores = rows.flatMap(({ judges }) => judges);
  return positions.flatMap((position): Fact[] => {
    const names = new Set(scores.flatMap((score) => (score.position === position && score.judgeName) || []));
    return names.size > 0 ? [{ label: `Judge at ${position}`, value: ['body', [...names].join(', ')], share: 1 }] : [];
  });
}

export function classResultsPart(event: Occasion['event'], results: ClassResults, now: Date): Part {
  const { className, positions, rows, publication } = results;
  const standing = standingOf(results);
  const panel = positions.length > 1 ? positions : [];
  const asAt =
    publication && standing !== 'Not published'
      ? `published ${labelledDateTime(publication.publishedAt, event.timezone)}`
      : `as at ${labelledDateTime(now, event.timezone)}`;
  return {
    head: `${className} · ${standing}`,
    foot: `${standing}, ${asAt} · ${event.name}`,
    draw(paper) {
      drawLetterhead(paper, { event, className }, 'Results', standing === 'Final' ? '' : standing);
      drawFacts(paper, judgesOf(results));
      drawTable(
        paper,
        columnsFor(panel),
        rows.map((row) => rowFor(row, panel)),
      );
    },
  };
}
