import type { DressageTest } from '@equestrian/core/api/tests';
import type { PenaltyUnit } from '@equestrian/core/scoring/vocabulary';
import { describePenalties } from '@equestrian/core/scoring/wording';
import type { WorkingLine } from '@equestrian/core/sheets/review';
import { labelledTime } from '@equestrian/core/time/zones';
import { drawLetterhead, type Occasion } from './letterhead';
import { FULL_WIDTH, makeRoom, rule, write, type Paper, type Part } from './paper';
import { drawClosing, drawMovements, drawParties, runningHead, type Parties } from './sheetParts';

export interface BlankSheet extends Occasion, Omit<Parties, 'testName'> {
  arena: string;
  startTime: string | null;
  test: DressageTest | null;
}

/** Room for handwriting. */
const ROW_HEIGHT = 28;
const LINE_HEIGHT = 20;

/** In the order of the sum: penalties in points come off the total, and those in percent off the percentage. */
function sumsFor({ errorUnit, technicalUnit, maxPoints }: DressageTest): string[] {
  const deductions = (unit: PenaltyUnit): string[] => [
    ...(errorUnit === unit ? [`Less errors of course, in ${unit}`] : []),
    ...(technicalUnit === unit ? [`Less technical faults, in ${unit}`] : []),
  ];
  const inPercent = deductions('percent');
  return [
    'Marks × coefficients',
    ...deductions('points'),
    `Total, of ${maxPoints}`,
    ...(inPercent.length > 0 ? ['As a percentage', ...inPercent] : []),
  ];
}

function workingToFill(test: DressageTest | null): WorkingLine[] {
  const sums = test ? sumsFor(test) : [];
  return [...sums.map((label) => ({ label, figure: '' })), { label: 'Percentage', figure: '%' }];
}

function drawRemarkLines(paper: Paper, count: number): void {
  makeRoom(paper, count * LINE_HEIGHT + 12);
  write(paper, [['label', "Judge's remarks"]], FULL_WIDTH);
  for (let line = 0; line < count; line += 1) rule(paper, FULL_WIDTH, (paper.y += LINE_HEIGHT));
  paper.y += 10;
}

export function blankSheetPart(sheet: BlankSheet): Part {
  const { event, className, arena, startTime, test } = sheet;
  const parties = { ...sheet, testName: test?.name ?? null };
  return {
    head: runningHead(parties),
    foot: `${arena} · ${className} · ${event.name}`,
    draw(paper) {
      drawLetterhead(paper, sheet, 'Judging sheet');
      drawParties(paper, parties, {
        label: 'Start time',
        value: ['body', startTime && labelledTime(startTime, event.timezone)],
      });
      drawMovements(paper, test?.movements ?? [], ROW_HEIGHT);
      drawRemarkLines(paper, test ? 2 : 16);
      drawClosing(paper, {
        parties,
        aside: [
          ['muted', test && describePenalties(test)],
          ['muted', 'If not completed, circle: Eliminated · Retired · Excused · No-show'],
        ],
        working: workingToFill(test),
        signature: '',
      });
    },
  };
}
