import type { FlagReason } from '@equestrian/core/sheets/flagReasons';
import type { PlacedUpload } from './placeUpload';

/** What the sheet has already: a version that a submission would displace, a void with nothing since, or neither. */
export type Standing = 'counted' | 'voided' | 'open';

/** Why a new submission must wait for the organiser, or null when it counts. A new time or order is no reason. */
export function flagReasonFor(placed: PlacedUpload, standing: Standing): FlagReason | null {
  const { upload, entry, theClass, event, test } = placed;
  if (!entry) return 'spare';
  const { classId, riderId, horseId } = upload.ride ?? entry;
  if (classId !== entry.classId || riderId !== entry.riderId || horseId !== entry.horseId) return 'ride-changed';
  if ((test?.id ?? null) !== theClass.testId) return 'test-changed';
  if (entry.status !== 'confirmed') return 'withdrawn';
  if (!placed.isAssignedJudge) return 'judge-replaced';
  if (event.status === 'completed') return 'event-completed';
  if (upload.amendmentReason && upload.source !== 'typed') return 'amendment';
  if (standing === 'voided') return 'voided';
  return standing === 'counted' ? 'differs' : null;
}
