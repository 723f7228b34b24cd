import type { JudgedSheet, MarkedMovement } from '@equestrian/core/api/scoreSheets';
import type { SheetContent } from '@equestrian/core/api/sheets';
import type { DressageTest } from '@equestrian/core/api/tests';
import { ownOutcome, penalisingSheet } from '@equestrian/core/scoring/panel';
import { OUTCOME_LABELS, type Position } from '@equestrian/core/scoring/vocabulary';
import { formatPercent, PENALTY_NAMES } from '@equestrian/core/scoring/wording';
import { marksKey } from '@equestrian/core/sheets/content';
import { rowOf } from '@equestrian/core/sheets/edits';
import { workingOf, type WorkingLine } from '@equestrian/core/sheets/review';
import type { VersionRow } from '../sheets/versions';

/** A published version with all that it refers to. */
export interface PublishedVersion {
  position: Position;
  test: DressageTest | null;
  content: SheetContent;
  judgeName: string | null;
  signature: string | null;
  /** The marks as they first arrived, before any change at the desk. */
  origin: VersionRow;
}

function markedMovements(test: DressageTest | null, content: SheetContent): MarkedMovement[] {
  if (!test || content.marks.length + content.incidents.length === 0) return [];
  return test.movements.map((movement) => ({
    ...movement,
    ...rowOf(content, movement.no),
    penalties: Object.entries(PENALTY_NAMES).flatMap(([kind, name]) => {
      const count = content.incidents.filter((each) => each.kind === kind && each.no === movement.no).length;
      return count > 1 ? `${name} ×${count}` : count === 1 ? name : [];
    }),
  }));
}

/** The last line is always the published figure. */
function workingTo(percent: number | null, test: DressageTest | null, content: SheetContent): WorkingLine[] {
  if (percent === null)
    return [{ label: content.outcome === 'completed' ? 'No percentage' : OUTCOME_LABELS[content.outcome], figure: '' }];
  const steps = test && content.typedPercent === undefined ? workingOf(test, content) : { points: [], percent: [] };
  return [...steps.points, ...steps.percent.slice(0, -1), { label: 'Percentage', figure: formatPercent(percent) }];
}

function outcomeNote(lead: PublishedVersion): string | false {
  const { test, content } = lead;
  const outcome = ownOutcome(lead);
  const reason = test && content.errors > test.errorPenalties.length ? 'Errors of course' : content.outcomeReason;
  return outcome !== 'completed' && !!reason.trim() && `${OUTCOME_LABELS[outcome]}: ${reason.replace(/\s+/g, ' ')}`;
}

/** The organiser's reasons stay out of it, because they can name other riders. */
function sourceNote({ content, origin, signature }: PublishedVersion): string | false {
  if (marksKey(content) !== marksKey(origin.content)) return 'Corrected by the organiser after it was handed in.';
  if (content.typedPercent !== undefined)
    return "The judge's percentage was typed in at the desk, after any penalties.";
  if (origin.source === 'judge') return !!origin.reason && 'Amended by the judge.';
  if (signature) return false;
  return origin.source === 'relayed'
    ? "The judge's comments and signature follow when their tablet has signal."
    : "Typed in at the desk from the judge's paper sheet.";
}

/** `percent` is what was published for this judge. */
export function judgedSheet(sheet: PublishedVersion, lead: PublishedVersion, percent: number | null): JudgedSheet {
  const { test, content: own } = sheet;
  const { errors, technicalPenalty, incidents } = (
    own.typedPercent === undefined ? penalisingSheet(sheet, lead) : sheet
  ).content;
  const outcome = ownOutcome(lead);
  const hasOtherPenalties = errors !== own.errors || technicalPenalty !== own.technicalPenalty;
  const counted = hasOtherPenalties ? { ...own, outcome, errors, technicalPenalty, incidents } : { ...own, outcome };
  const isOverruled = hasOtherPenalties || outcome !== ownOutcome(sheet);
  return {
    position: sheet.position,
    judgeName: sheet.judgeName,
    testName: test?.name ?? null,
    movements: markedMovements(test, counted),
    remarks: own.remarks,
    working: workingTo(percent, test, counted),
    notes: [
      outcomeNote(lead),
      isOverruled && `The errors, faults and outcome given at ${lead.position} apply to every judge's sheet.`,
      sourceNote(sheet),
    ].filter((note) => note !== false),
    signature: sheet.signature,
  };
}
