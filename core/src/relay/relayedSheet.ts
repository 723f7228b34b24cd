import { sha256 } from '@noble/hashes/sha2.js';
import { hex, utf8 } from '@scure/base';
import type { RideAsDownloaded, SheetContent, SheetUpload, SpareRide } from '../api/sheets';
import type { Position } from '../scoring/vocabulary';
import { marksKey, withoutWords } from '../sheets/content';
import { rideOfSheet } from '../sheets/identity';

export const TAG_BYTES = 6;

/** One of the event's judges, or with a null id a substitute. */
export interface RelayedJudge {
  id: string | null;
  name: string;
}

export interface RelayedVersion {
  /** 0 for the original, then 1 for the first amendment, and so on. */
  amendment: number;
  judge: RelayedJudge;
  content: SheetContent;
}

/** A submitted sheet on its way from a tablet to the desk, without the judge's words. */
export interface RelayedSheet {
  /** Stands for all that the marks were given on. The desk takes them only for a ride of its own with the same tag. */
  tag: string;
  /** Set for a spare sheet, which has no ride. */
  spareId: string | null;
  position: Position;
  /** A spare sheet's only clue to its ride. On any other it is just for messages. */
  bridleNo: number | null;
  versions: RelayedVersion[];
}

const tagOf = (...ids: (string | null)[]): string => hex.encode(sha256(utf8.decode(ids.join(' '))).slice(0, TAG_BYTES));

export const eventTag = (serverId: string, eventId: string): string => tagOf(serverId, eventId);

export const rideTag = (sheetId: string, { classId, testId, riderId, horseId }: RideAsDownloaded): string =>
  tagOf(sheetId, classId, testId, riderId, horseId);

export const spareTag = ({ classId, testId }: Pick<SpareRide, 'classId' | 'testId'>): string => tagOf(classId, testId);

function versionOf(upload: SheetUpload, amendment: number): RelayedVersion {
  const { errors, technicalPenalty, outcome, outcomeReason, remarks } = upload;
  const marks = [...upload.marks].sort((a, b) => a.no - b.no);
  return {
    amendment,
    judge: { id: upload.judgeId ?? null, name: upload.substituteName ?? '' },
    content: withoutWords({ marks, errors, technicalPenalty, outcome, outcomeReason, remarks, incidents: [] }),
  };
}

function headOf({ id, ride, spare }: SheetUpload, bridleNo: number | null): Omit<RelayedSheet, 'versions'> | null {
  if (spare) return { tag: spareTag(spare), spareId: id, position: spare.position, bridleNo: spare.bridleNo };
  const position = rideOfSheet(id)?.position;
  return ride && position ? { tag: rideTag(id, ride), spareId: null, position, bridleNo } : null;
}

/** What to relay of one sheet's uploads, oldest first. Drafts stay behind, as do amendments that changed only words. */
export function relayedFrom(uploads: SheetUpload[], bridleNo: number | null): RelayedSheet[] {
  const sheets: RelayedSheet[] = [];
  let amendments = 0;
  for (const upload of uploads.filter(({ status }) => status === 'submitted')) {
    const version = versionOf(upload, upload.amendmentReason ? (amendments += 1) : 0);
    const head = headOf(upload, bridleNo);
    const versions = sheets.find(({ tag }) => tag === head?.tag)?.versions;
    const before = versions?.at(-1);
    if (!before && head) sheets.push({ ...head, versions: [version] });
    else if (before && marksKey(before.content) !== marksKey(version.content)) versions?.push(version);
  }
  return sheets;
}
