import { randomUUID } from 'node:crypto';
import type { SyncResult } from '@equestrian/core/api/sheets';
import { FLAG_REASONS } from '@equestrian/core/sheets/flagReasons';
import { isWordless } from '@equestrian/core/sheets/sources';
import { flagReasonFor, type Standing } from './flagReason';
import type { PlacedUpload } from './placeUpload';
import type { KnownVersion, SyncFacts } from './syncFacts';
import { hashed, onlyAddsWords, type NewVersion } from './versions';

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

/** The relayed or typed version that a judge's own sheet brings the words for. An original is not its amendment. */
function awaitingWords(arrival: KnownVersion, history: KnownVersion[]): KnownVersion | undefined {
  return history.findLast(
    ({ id, source, marksHash, reason }) =>
      isWordless(source) &&
      marksHash === arrival.marksHash &&
      !(source === 'relayed' && reason && !arrival.reason) &&
      !history.some((each) => onlyAddsWords(each) && each.originId === id),
  );
}

function earlierCopy(arrival: KnownVersion, history: KnownVersion[]): KnownVersion | undefined {
  if (isWordless(arrival.source))
    return history.find((each) => each.marksHash === arrival.marksHash && !retypes(arrival, each));
  const copies = history.filter(({ contentHash }) => contentHash === arrival.contentHash);
  // A sheet with no comments reads the same as its relay, but still has a signature to add.
  return copies.find(({ source }) => source === 'judge') ?? (awaitingWords(arrival, history) ? undefined : copies[0]);
}

function standingFor(arrival: KnownVersion, history: KnownVersion[], counted?: KnownVersion): Standing {
  if (counted) return retypes(arrival, counted) ? 'open' : 'counted';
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
  const history = facts.versions.get(sheetId) ?? [];
  const earlier = earlierCopy(arrival, history);
  if (earlier) return answerFor(earlier);

  const origin = arrival.source === 'judge' ? awaitingWords(arrival, history) : undefined;
  const version: NewVersion = origin
    ? { ...arrival, originId: origin.id, flagReason: origin.flagReason }
    : { ...arrival, flagReason: flagReasonFor(placed, standingFor(arrival, history, facts.counted.get(sheetId))) };
  facts.versions.set(sheetId, [...history, version]);
  if (!origin && !version.flagReason) facts.counted.set(sheetId, version);
  return { ...answerFor(version), version };
}
