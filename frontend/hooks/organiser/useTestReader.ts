import type { TestReading } from '@equestrian/core/api/imports';
import { useState } from 'react';
import type { PickedFile } from '../../platform/pickedFile';
import { readTestFile, readTestText } from '../../services/imports';
import { useWrite } from '../useWrite';
import { importFailure, pickSpreadsheet, type ImportFailure } from './spreadsheets';

interface TestReader {
  readText: (text: string) => void;
  chooseFile: () => void;
  failure: ImportFailure | null;
  busy: boolean;
  /** Offline. */
  disabled: boolean;
}

export function useTestReader(orgId: string, onRead: (reading: TestReading) => unknown): TestReader {
  const [failure, setFailure] = useState<ImportFailure | null>(null);
  const { run, busy, disabled } = useWrite(
    (source: string | PickedFile) =>
      typeof source === 'string' ? readTestText(orgId, source) : readTestFile(orgId, source),
    { refresh: false },
  );
  const fail = (error: unknown): void => setFailure(importFailure(error));
  async function read(source: string | PickedFile | null): Promise<void> {
    if (source === null) return;
    setFailure(null);
    onRead(await run(source));
  }
  return {
    readText: (text) => void read(text).catch(fail),
    chooseFile: () => void pickSpreadsheet().then(read).catch(fail),
    failure,
    busy,
    disabled,
  };
}
