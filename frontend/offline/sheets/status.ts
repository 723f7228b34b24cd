import type { SheetContent } from '@equestrian/core/api/sheets';
import type { DressageTest } from '@equestrian/core/api/tests';
import { isBlank, type SheetRecord, type Submission } from './record';

export const STATUS_LABELS = {
  'not-started': 'Not started',
  draft: 'Draft',
  waiting: 'Waiting to send',
  sent: 'Sent',
  flagged: 'Flagged',
  refused: 'Refused',
  unreadable: 'Cannot be read',
  practised: 'Practice finished',
} as const;
export type SheetStatus = keyof typeof STATUS_LABELS;

export interface Standing {
  status: SheetStatus;
  /** More to tell the judge, such as the server's reason for a flag or a refusal. */
  message: string | null;
}

export const UNREADABLE: Standing = {
  status: 'unreadable',
  message:
    'This device cannot read the saved sheet, and has left it untouched. Use a spare sheet and tell the organiser.',
};

/** The worst news among a submission and its amendments. */
function standingOfSubmitted(submissions: Submission[]): Standing {
  const receipts = submissions.map(({ receipt }) => receipt);
  const refusal = receipts.find((receipt) => receipt?.result === 'refused');
  if (refusal) return { status: 'refused', message: refusal.message };
  if (receipts.includes(null)) return { status: 'waiting', message: null };
  const flag = receipts.filter((receipt) => receipt?.result === 'flagged').at(-1);
  return flag ? { status: 'flagged', message: flag.message } : { status: 'sent', message: null };
}

export function standingOf(sheet: {
  /** Only when it holds marks. */
  record: SheetRecord | undefined;
  content: SheetContent;
  test: DressageTest | null;
  submittedElsewhere: SheetContent | null;
  kind: string;
}): Standing {
  const { record } = sheet;
  if (record?.submissions.length) {
    return sheet.kind === 'practice' ? { status: 'practised', message: null } : standingOfSubmitted(record.submissions);
  }
  if (sheet.submittedElsewhere) {
    return record && !record.amending
      ? { status: 'draft', message: 'This sheet was also submitted from another device. The organiser will see both.' }
      : { status: 'sent', message: 'This sheet was submitted from another device.' };
  }
  if (!sheet.test) return { status: 'not-started', message: 'This class has no test yet. Ask the organiser.' };
  const message = record?.draftReceipt?.result === 'refused' ? record.draftReceipt.message : null;
  return { status: isBlank(sheet.content) ? 'not-started' : 'draft', message };
}
