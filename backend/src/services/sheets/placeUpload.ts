import type { SheetContent, SheetUpload } from '@equestrian/core/api/sheets';
import type { Position } from '@equestrian/core/scoring/vocabulary';
import { whyNotSubmittable, withoutWords } from '@equestrian/core/sheets/content';
import { isSpareSheetId, rideOfSheet } from '@equestrian/core/sheets/identity';
import { carriedOver } from '@equestrian/core/tests/editions';
import type { entries } from '../../database/schema/entries';
import type { ClassInEvent } from '../../policies/organisers';
import type { TestRow } from '../tests/tests';
import type { SyncFacts } from './syncFacts';

/** An upload that may be stored, with where it belongs and who judged it. */
export interface PlacedUpload extends ClassInEvent {
  upload: SheetUpload;
  content: SheetContent;
  /** `content` before it was carried over to the edition that its class was rescored on. Repeats are known by this. */
  asMarked: SheetContent;
  position: Position;
  /** Null only for a percentage or an outcome typed in a class with no test. */
  test: TestRow | null;
  /** Absent for a spare sheet. */
  entry?: typeof entries.$inferSelect;
  judgeId: string | null;
  /** Set in place of `judgeId` for a substitute, who is not yet one of the event's judges. */
  substituteName?: string;
  isAssignedJudge: boolean;
}

type Author = Pick<PlacedUpload, 'judgeId' | 'substituteName' | 'isAssignedJudge'>;

const NOT_YOURS = 'This sheet is not for a class and position that you were given.';

function authorOf(
  facts: SyncFacts,
  upload: SheetUpload,
  { theClass, event }: ClassInEvent,
  position: Position,
): Author | null {
  const rights = facts.rightsByEvent.get(event.id);
  const seats = facts.assignments.filter((seat) => seat.classId === theClass.id && seat.position === position);
  const assignedId = seats.find(({ active }) => active)?.judgeId ?? null;
  const judgedBy = (judgeId: string | null): Author => ({
    judgeId,
    isAssignedJudge: judgeId !== null && judgeId === assignedId,
  });

  if (upload.source === 'typed') {
    // Paper is typed for whoever sits there, and a class may have been given no judge at all.
    const hasPanel = facts.assignments.some((seat) => seat.classId === theClass.id && seat.active);
    return { judgeId: assignedId, isAssignedJudge: seats.length > 0 || (!hasPanel && position === 'C') };
  }
  const named = facts.namedJudges.get(upload.judgeId ?? '');
  // A restore can forget a judge who was added late. Their sheets are then kept under their name.
  const goesByName = !named && upload.substituteName;
  if (rights?.wholeEvent && upload.judgeId && !goesByName) {
    return named?.eventId === event.id ? judgedBy(upload.judgeId) : null;
  }
  if (rights?.wholeEvent && upload.substituteName) return { ...judgedBy(null), substituteName: upload.substituteName };
  const ownId = rights?.judgeIds.find((id) => seats.some(({ judgeId }) => judgeId === id));
  if (ownId) return judgedBy(ownId);
  return rights?.wholeEvent ? judgedBy(assignedId) : null;
}

function contentOf(upload: SheetUpload): SheetContent {
  const { marks, errors, technicalPenalty, incidents, outcome, outcomeReason, remarks, typedPercent } = upload;
  const content = { marks, errors, technicalPenalty, incidents, outcome, outcomeReason, remarks };
  if (upload.source === 'relayed') return withoutWords(content);
  return upload.source === 'typed' && typedPercent !== undefined ? { ...content, typedPercent } : content;
}

/** Returns the reason when the upload must be refused. */
export function placeUpload(facts: SyncFacts, upload: SheetUpload): PlacedUpload | string {
  const spare = isSpareSheetId(upload.id) ? upload.spare : undefined;
  if (isSpareSheetId(upload.id) && !spare) return 'A spare sheet needs its class, position and bridle number.';
  const ride = rideOfSheet(upload.id);
  const entry = ride ? facts.entries.get(ride.entryId) : undefined;
  const markedAs = spare ?? upload.ride;
  const inEvent = facts.classes.get((markedAs ?? entry)?.classId ?? '');
  const position = (spare ?? ride)?.position;
  if (!inEvent || !position || (!spare && entry?.eventId !== inEvent.event.id)) return NOT_YOURS;

  if (upload.source && !facts.rightsByEvent.get(inEvent.event.id)?.wholeEvent)
    return 'Only the organiser can relay marks or type them in.';
  if (upload.source && upload.status === 'draft') return 'Only a finished sheet can be relayed or typed in.';
  const author = authorOf(facts, upload, inEvent, position);
  if (!author) return NOT_YOURS;
  const { testId } = markedAs ?? inEvent.theClass;
  const markedOn = facts.tests.get(testId ?? '') ?? null;
  const needsNoTest = upload.source === 'typed' && !testId;
  if (!needsNoTest && markedOn?.orgId !== inEvent.event.orgId)
    return "This sheet's test is not one of the organiser's.";

  const content = contentOf(upload);
  const isDraft = upload.status === 'draft';
  const problem = isDraft ? null : whyNotSubmittable(markedOn, content);
  if (problem) return problem;
  const placed = { ...inEvent, ...author, upload, asMarked: content, content, position, test: markedOn, entry };
  const current = facts.tests.get(inEvent.theClass.testId ?? '');
  if (!markedOn || !current || !inEvent.theClass.rescoredFrom.includes(markedOn.id)) return placed;
  if (!isDraft && whyNotSubmittable(current, content)) return placed;
  return { ...placed, content: carriedOver(markedOn, current, content), test: current };
}
