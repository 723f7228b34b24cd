import type { MarkedMovement } from '@equestrian/core/api/scoreSheets';
import type { Movement } from '@equestrian/core/api/tests';
import type { WorkingLine } from '@equestrian/core/sheets/review';
import { SIGNATURE_BOX } from '@equestrian/core/sheets/signature';
import { drawFacts, type Fact } from './letterhead';
import { heightOf, INK, makeRoom, PAGE, rule, write, type Box, type Paper, type Words } from './paper';
import { drawTable, type Column, type TableRow } from './table';

/** Who rode and who judged. */
export interface Parties {
  bridleNo: number | null;
  riderName: string;
  horseName: string;
  position: string;
  judgeName: string | null;
  testName: string | null;
}

export function runningHead({ bridleNo, riderName, horseName, position }: Parties): string {
  return [bridleNo !== null && `No. ${bridleNo}`, `Judge at ${position}`, riderName, horseName]
    .filter(Boolean)
    .join(' · ');
}

export function drawParties(paper: Paper, parties: Parties, corner: Omit<Fact, 'share'>): void {
  drawFacts(paper, [
    { label: 'Bridle number', value: ['figure', parties.bridleNo], share: 2 },
    { label: 'Rider', value: ['figure', parties.riderName], share: 4 },
    { label: 'Horse', value: ['figure', parties.horseName], share: 4 },
  ]);
  drawFacts(paper, [
    { ...corner, share: 2 },
    { label: `Judge at ${parties.position}`, value: ['body', parties.judgeName], share: 4 },
    { label: parties.testName ? 'Test' : '', value: ['body', parties.testName], share: 4 },
  ]);
}

const COLUMNS: Column[] = [
  { heading: 'No.', width: 28, align: 'center' },
  { heading: 'Movement', width: 187 },
  { heading: 'Mark', width: 40, align: 'center' },
  { heading: 'Coeff.', width: 36, align: 'center' },
  { heading: 'Points', width: 38, align: 'center' },
  { heading: 'Comments', width: 186 },
];

export function drawMovements(paper: Paper, movements: (Movement & Partial<MarkedMovement>)[], leastHeight = 0): void {
  const rows = movements.map(({ no, text, coefficient, collective, mark = null, ...words }, index): TableRow => {
    const startsKind = collective !== (movements[index - 1]?.collective ?? false);
    return {
      under: startsKind ? (collective ? 'Collective marks' : 'Movements') : undefined,
      cells: [
        [['strong', no]],
        [['small', text || `${collective ? 'Collective' : 'Movement'} ${no}`]],
        [['strong', mark]],
        [['body', coefficient > 1 ? `×${coefficient}` : '']],
        [['body', mark === null ? '' : mark * coefficient]],
        [['comment', words.comment ?? ''], ...(words.penalties ?? []).map((penalty): Words => ['alert', penalty])],
      ],
    };
  });
  drawTable(paper, COLUMNS, rows, { leastHeight, ruled: true });
  paper.y += 10;
}

const CLOSING_LEFT: Box = { x: PAGE.left, width: 245 };
const WORKING: Box = { x: PAGE.left + 275, width: 240 };
const LINE = 19;
const SIGNATURE = { width: 150, height: 50 };

interface Closing {
  parties: Parties;
  /** Beside the working, above the signature. */
  aside: Words[];
  working: WorkingLine[];
  /** An empty path leaves room to sign. Null leaves out the line. */
  signature: string | null;
}

function drawSignature(paper: Paper, path: string, { position, judgeName }: Parties, top: number): void {
  // A stroke needs a start and whole pairs of figures, whatever a tablet sent.
  const steps = [...path.matchAll(/([ML]?)\s*(-?\d+(?:\.\d+)?)[\s,]+(-?\d+(?:\.\d+)?)/g)];
  if (steps.length > 0) {
    paper
      .save()
      .translate(PAGE.left, top)
      .scale(SIGNATURE.width / SIGNATURE_BOX.width);
    const within = (place: string | undefined, most: number): number => Math.max(0, Math.min(most, Number(place)));
    steps.forEach(([, command, x, y], index) =>
      paper[index === 0 || command === 'M' ? 'moveTo' : 'lineTo'](
        within(x, SIGNATURE_BOX.width),
        within(y, SIGNATURE_BOX.height),
      ),
    );
    paper.lineWidth(4.5).lineCap('round').lineJoin('round').stroke(INK.text).restore();
  }
  rule(paper, CLOSING_LEFT, top + SIGNATURE.height);
  const signer = [`Judge at ${position}`, judgeName].filter(Boolean).join(': ');
  write(paper, [['muted', signer]], CLOSING_LEFT, top + SIGNATURE.height + 2);
}

/** The working and the signature, kept together on one page. */
export function drawClosing(paper: Paper, { parties, aside, working, signature }: Closing): void {
  const asideHeight = heightOf(paper, aside, CLOSING_LEFT.width);
  const signingHeight = signature === null ? 0 : SIGNATURE.height + 26;
  const height = Math.max(asideHeight + signingHeight, working.length * LINE + 4);
  makeRoom(paper, height);
  const top = paper.y;

  write(paper, aside, CLOSING_LEFT, top);
  if (signature !== null) drawSignature(paper, signature, parties, top + height - signingHeight);
  working.forEach(({ label, figure }, index) => {
    const y = top + index * LINE;
    const isLast = index === working.length - 1;
    if (isLast) paper.rect(WORKING.x, y, WORKING.width, LINE + 4).fill(INK.tint);
    else rule(paper, WORKING, y + LINE);
    const inner = { x: WORKING.x + 6, width: WORKING.width - 12 };
    write(paper, [[isLast ? 'figure' : 'body', label]], inner, y + 3);
    write(paper, [[isLast ? 'figure' : 'strong', figure]], { ...inner, align: 'right' }, y + 3);
  });
  paper.y = top + height + 8;
}
