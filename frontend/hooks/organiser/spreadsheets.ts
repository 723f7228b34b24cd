import { pickFile } from '../../platform/filePicker';
import type { PickedFile } from '../../platform/pickedFile';
import { messageOf, Refusal } from '../useWrite';

// Devices disagree about what a CSV file is. An .xls is offered so that its owner is told what to do with it.
const TYPES = [
  ...['.csv', '.tsv', '.txt', '.xlsx', '.xls', 'text/*', 'application/csv', 'application/vnd.ms-excel'],
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const pickSpreadsheet = (): Promise<PickedFile | null> => pickFile(TYPES);

export interface ImportFailure {
  message: string;
  rows: [place: string, cause: string][];
}

export function importFailure(error: unknown): ImportFailure {
  const isByRow = error instanceof Refusal && error.code === 'bad-rows';
  return { message: messageOf(error), rows: isByRow ? Object.entries(error.fields) : [] };
}
