import { randomUUID } from 'node:crypto';
import type { SyncResult } from '@equestrian/core/api/sheets';
import { FLAG_REASONS } from '@equestrian/core/sheets/flagReasons';
import { isWordless } from '@equestrian/core/sheets/sources';
import { flagReasonFor, type Standing } from './flagReason';
import type { PlacedUpload } from './placeUpload';
import type { KnownVersion, SyncFacts } from './syncFacts';
import { hashed, onlyAddsWords, originOf, type NewVersion } from './versions';

/** `version` is absent for a repeat. */
export type Verdict = Pick<SyncResult, 'result' | 'message'> & { version?: NewVersion; isDraft?: boolean };

function versionOf({ upload, content, asMarked, theClass, position, entry, test, judgeId }: PlacedUpload): NewVersion {
  return {
    id: randomUUID(),
    sheetId: upload.id,
    classId: theClass.id,
    position,
    entryId: entry?.id,
    spareBridleNo: entry ? null : upload.spare?.bridleNo,
    testId: test?.id,
    ...hashed(asMarked),
    content,
    source: upload.source ?? 'judge',
    judgeId,
    signatureId: upload.source ? null : upload.signatureId,
    revision: upload.revision,
    reason: upload.amendmentReason,
  };
}

const answerFor = ({ flagReason }: KnownVersion): Verdict =>
  flagReason ? { result: 'flagged', message: FLAG_REASONS[flagReason] } : { result: 'saved' };

/** A desk with no signal may put its own typing right, even back to what it first typed. */
function retypes(arrival: KnownVersion, earlier: KnownVersion): boolean {
  const bothTyped = arrival.source === 'typed' && earlier.source === 'typed';
  const isLater = arrival.deviceId === earlier.deviceId && (arrival.revision ?? 0) > (earlier.revision ?? 0);
  return bothTyped && isLater && !!arrival.reason;
}

/** Typing that its desk has since put right says nothing about anyone else's marks. */
function standingHistory(arrival: KnownVersion, history: KnownVersion[]): KnownVersion[] {
  const isOwn = ({ deviceId }: KnownVersion): boolean => arrival.source === 'typed' && deviceId === arrival.deviceId;
  return history.filter((each) => isOwn(each) || !history.some((later) => !later.flagReason && retypes(later, each)));
}

const hasWordsFor = (version: KnownVersion, history: KnownVersion[]): boolean =>
  history.some((each) => onlyAddsWords(each) && each.originId === originOf(version));

/**
 * The version that a judge's own sheet brings the words for: the same marks, relayed or typed, or corrected from such.
 * An original does not stand in for its relayed amendment.
 */
function awaitingWords(arrival: KnownVersion, history: KnownVersion[]): KnownVersion | undefined {
  return history.findLast((version) => {
    const origin = history.find(({ id }) => id === originOf(version));
    if (!origin || !isWordless(origin.source) || version.marksHash !== arrival.marksHash) return false;
    return !(origin.source === 'relayed' && origin.reason && !arrival.reason) && !hasWordsFor(origin, history);
  });
}

function earlierCopy(arrival: KnownVersion, history: KnownVersion[]): KnownVersion | undefined {
  if (isWordless(arrival.source))
    return history.find((each) => each.marksHash === arrival.marksHash && !retypes(arrival, each));
  const copies = history.filter(({ contentHash }) => contentHash === arrival.contentHash);
  // A sheet with no comments reads the same as its relay, but still has a signature to add.
  return copies.find(({ source }) => source === 'judge') ?? (awaitingWords(arrival, history) ? undefined : copies[0]);
}

function standingFor(arrival: KnownVersion, history: KnownVersion[], counted?: KnownVersion): Standing {
  if (counted) return retypes(arrival, counted) && !hasWordsFor(counted, history) ? 'open' : 'counted';
  return history.some(({ source }) => source === 'voided') ? 'voided' : 'open';
}

/** A submission seen before changes nothing and gets its first answer, so a late repeat cannot undo a correction. */
export function judgeSubmission(
  facts: SyncFacts,
  placed: PlacedUpload,
  sender: Pick<NewVersion, 'deviceId' | 'addedBy'>,
): Verdict {
  const arrival = { ...versionOf(placed), ...sender };
  const { sheetId } = arrival;
  const stored = facts.versions.get(sheetId) ?? [];
  const history = standingHistory(arrival, stored);
  const earlier = earlierCopy(arrival, history);
  if (earlier) return answerFor(earlier);

  const wordless = arrival.source === 'judge' ? awaitingWords(arrival, history) : undefined;
  const version: NewVersion = wordless
    ? { ...arrival, originId: originOf(wordless), flagReason: wordless.flagReason }
    : { ...arrival, flagReason: flagReasonFor(placed, standingFor(arrival, history, facts.counted.get(sheetId))) };
  facts.versions.set(sheetId, [...stored, version]);
  if (!wordless && !version.flagReason) facts.counted.set(sheetId, version);
  return { ...answerFor(version), version };
}
