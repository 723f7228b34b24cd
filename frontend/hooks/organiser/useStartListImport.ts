import type { ImportReport, NearMatchAnswers } from '@equestrian/core/api/imports';
import { useRef, useState } from 'react';
import type { PickedFile } from '../../platform/pickedFile';
import { importStartList, previewStartList } from '../../services/imports';
import { Refusal, useWrite } from '../useWrite';
import { importFailure, pickSpreadsheet, type ImportFailure } from './spreadsheets';

export interface StartListImport {
  file: PickedFile | null;
  report: ImportReport | null;
  failure: ImportFailure | null;
  answers: NearMatchAnswers;
  unanswered: number;
  isReading: boolean;
  isImporting: boolean;
  /** Offline. */
  disabled: boolean;
  choose: () => void;
  answer: (questionId: string, answer: NearMatchAnswers[string]) => void;
  confirm: (onDone: (report: ImportReport) => void) => void;
}

/** Choose a file, see its preview, answer its questions, import it. Answers outlive a corrected file. */
export function useStartListImport(eventId: string): StartListImport {
  const [file, setFile] = useState<PickedFile | null>(null);
  const [report, setReport] = useState<ImportReport | null>(null);
  const [failure, setFailure] = useState<ImportFailure | null>(null);
  const [answers, setAnswers] = useState<NearMatchAnswers>({});
  const isSending = useRef(false);
  const preview = useWrite((picked: PickedFile) => previewStartList(eventId, picked), { refresh: false });
  const write = useWrite((picked: PickedFile) => importStartList(eventId, picked, answers));
  const fail = (error: unknown): void => setFailure(importFailure(error));

  async function show(picked: PickedFile | null): Promise<void> {
    if (!picked) return;
    setFile(picked);
    setReport(null);
    setFailure(null);
    setReport(await preview.run(picked));
  }

  function confirm(onDone: (report: ImportReport) => void): void {
    if (!file || isSending.current) return;
    isSending.current = true;
    setFailure(null);
    // Someone else's import can raise a new question between the preview and this.
    const recover = (error: unknown): unknown =>
      error instanceof Refusal && error.code === 'near-match' ? show(file).catch(fail) : fail(error);
    void write
      .run(file)
      .then(onDone, recover)
      .finally(() => (isSending.current = false));
  }

  return {
    file,
    report,
    failure,
    answers,
    unanswered: report?.questions.filter(({ id }) => !answers[id]).length ?? 0,
    isReading: preview.busy,
    isImporting: write.busy,
    disabled: write.disabled,
    choose: () => void pickSpreadsheet().then(show).catch(fail),
    answer: (questionId, answer) => setAnswers((given) => ({ ...given, [questionId]: answer })),
    confirm,
  };
}
