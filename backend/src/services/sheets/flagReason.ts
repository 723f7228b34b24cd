import type { FlagReason } from '@equestrian/core/sheets/flagReasons';
import type { PlacedUpload } from './placeUpload';

/** Why a new submission must wait for the organiser, or null when it counts. A new time or order is no reason. */
export function flagReasonFor(placed: PlacedUpload, hasCountedVersion: boolean): FlagReason | null {
  const { upload, entry, theClass, event, test } = placed;
  if (!entry) return 'spare';
  const { classId, riderId, horseId } = upload.ride ?? entry;
  if (classId !== entry.classId || riderId !== entry.riderId || horseId !== entry.horseId) return 'ride-changed';
  if (test.id !== theClass.testId) return 'test-changed';
  if (entry.status !== 'confirmed') return 'withdrawn';
  if (!placed.isAssignedJudge) return 'judge-replaced';
  if (event.status === 'completed') return 'event-completed';
  if (upload.amendmentReason) return 'amendment';
  return hasCountedVersion ? 'differs' : null;
}
