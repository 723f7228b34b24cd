import type { ImportedRow, ImportReport, NearMatch, NearMatchAnswers, SkippedRow } from '@equestrian/core/api/imports';

export type PreviewLine =
  | { kind: 'question'; question: NearMatch }
  | { kind: 'ride'; row: ImportedRow }
  | { kind: 'absent'; ride: ImportReport['notInFile'][number] }
  | { kind: 'skipped'; row: SkippedRow };

export const PREVIEW_PARTS = {
  question: 'Questions',
  all: 'All rides',
  new: 'New',
  changed: 'Changed',
  absent: 'Not in the file',
  skipped: 'Rows passed over',
} as const;
export type PreviewPart = keyof typeof PREVIEW_PARTS;

/** The preview as it stands with these answers. */
export function previewLines(report: ImportReport, answers: NearMatchAnswers): Record<PreviewPart, PreviewLine[]> {
  const rows = report.rows.map((row): ImportedRow => {
    const answer = row.questionId && answers[row.questionId];
    if (!answer) return row;
    return answer === 'same'
      ? { ...row, action: 'changed' }
      : { ...row, action: 'new', changes: [], status: 'confirmed' };
  });
  const leftBehind = report.questions
    .filter(({ id }) => answers[id] === 'different')
    .flatMap(({ inEvent, classNames }) => classNames.map((className) => ({ ...inEvent, className, bridleNo: null })));
  const rides = (action?: ImportedRow['action']): PreviewLine[] =>
    rows.filter((row) => !action || row.action === action).map((row) => ({ kind: 'ride', row }));
  return {
    question: report.questions.map((question) => ({ kind: 'question', question })),
    all: rides(),
    new: rides('new'),
    changed: rides('changed'),
    absent: [...report.notInFile, ...leftBehind].map((ride) => ({ kind: 'absent', ride })),
    skipped: report.skipped.map((row) => ({ kind: 'skipped', row })),
  };
}
