import type { SheetContent, SheetUpload, Signature } from '@equestrian/core/api/sheets';
import type { SheetRecord, Submission } from '../sheets/record';
import type { SheetStore } from '../sheetStore';

type Version = Pick<Submission, 'revision' | 'updatedAt' | 'content' | 'ride' | 'testId' | 'judge'>;

function uploadOf(id: string, status: SheetUpload['status'], version: Version): SheetUpload {
  const { typedPercent, ...content } = version.content;
  const { revision, updatedAt, testId, judge } = version;
  const { classId, riderId, horseId, position, bridleNo } = version.ride;
  return {
    ...content,
    id,
    revision,
    status,
    localUpdatedAt: updatedAt,
    ...(riderId && horseId
      ? { ride: { classId, testId, riderId, horseId } }
      : { spare: { classId, testId: testId ?? '', position, bridleNo: bridleNo ?? 0 } }),
    ...(judge?.id ? { judgeId: judge.id } : {}),
    // The name goes too, in case a restore has made the server forget this judge.
    ...(judge ? { substituteName: judge.name } : {}),
  };
}

export function draftUpload(record: SheetRecord, content: SheetContent): SheetUpload {
  return uploadOf(record.sheetId, 'draft', { ...record, content, testId: record.test?.id ?? null });
}

export function submissionUpload(store: SheetStore, sheetId: string, submission: Submission): SheetUpload {
  const { signatureId, amendmentReason, source, content } = submission;
  return {
    ...uploadOf(sheetId, 'submitted', submission),
    // Marks are never held back for a signature that was lost.
    ...(signatureId && store.signature(signatureId) ? { signatureId } : {}),
    ...(amendmentReason ? { amendmentReason } : {}),
    ...(source ? { source } : {}),
    ...(source === 'typed' ? { typedPercent: content.typedPercent } : {}),
  };
}

export function signaturesFor(store: SheetStore, uploads: SheetUpload[]): Signature[] {
  const ids = new Set(uploads.flatMap(({ signatureId }) => signatureId ?? []));
  return [...ids].flatMap((id) => store.signature(id) ?? []);
}
