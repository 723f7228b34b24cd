import {
  FILE_TOO_LARGE,
  IMPORT_BYTE_LIMIT,
  type ImportReport,
  type NearMatchAnswers,
  type TestReading,
} from '@equestrian/core/api/imports';
import { RESCUE_BYTE_LIMIT, RESCUE_TOO_LARGE, type RescueReport } from '@equestrian/core/api/rescue';
import type { PickedFile } from '../platform/pickedFile';
import { api, FILE_DEADLINE } from './client';

async function upload<Reply>(url: string, file: PickedFile, answers?: NearMatchAnswers): Promise<Reply> {
  if ((file.size ?? 0) > IMPORT_BYTE_LIMIT) throw new Error(FILE_TOO_LARGE);
  return postFile(url, file, answers);
}

export async function importRescueFile(eventId: string, file: PickedFile): Promise<RescueReport> {
  if ((file.size ?? 0) > RESCUE_BYTE_LIMIT) throw new Error(RESCUE_TOO_LARGE);
  return postFile(`/events/${eventId}/rescue`, file);
}

function postFile<Reply>(url: string, file: PickedFile, answers?: NearMatchAnswers): Promise<Reply> {
  const form = new FormData();
  if (answers) form.append('answers', JSON.stringify(answers));
  form.append('file', file.part);
  return api.post(url, form, { allow: FILE_DEADLINE, headers: { 'Content-Type': 'multipart/form-data' } });
}

export const previewStartList = (eventId: string, file: PickedFile): Promise<ImportReport> =>
  upload(`/events/${eventId}/entries/import?preview=true`, file);

export const importStartList = (eventId: string, file: PickedFile, answers: NearMatchAnswers): Promise<ImportReport> =>
  upload(`/events/${eventId}/entries/import`, file, answers);

export const readTestFile = (orgId: string, file: PickedFile): Promise<TestReading> =>
  upload(`/organisations/${orgId}/tests/read-file`, file);

export const readTestText = (orgId: string, text: string): Promise<TestReading> =>
  api.post(`/organisations/${orgId}/tests/read-text`, { text });
