import { IdParams } from '@equestrian/core/api/common';
import {
  FILE_TOO_LARGE,
  IMPORT_BYTE_LIMIT,
  ImportQuery,
  ImportReport,
  NearMatchAnswers,
  PastedTest,
  TestReading,
} from '@equestrian/core/api/imports';
import { invalid } from '../../refusal';
import type { Context } from '../../services/context';
import { importStartList } from '../../services/imports/importStartList';
import { readTestSource } from '../../services/imports/readTestSource';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';
import { readUpload } from '../upload';

function readAnswers(json = '{}'): NearMatchAnswers {
  try {
    return NearMatchAnswers.parse(JSON.parse(json));
  } catch {
    throw invalid('answers', 'Send the answers as a JSON object of "same" or "different", by question id.');
  }
}

export function importRoutes(api: Api, context: Context): void {
  api.post(
    '/events/:id/entries/import',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Import a start list, or preview its import',
        description: 'Multipart: `file` is CSV, TSV or .xlsx, and `answers` is JSON that settles the near matches.',
        consumes: ['multipart/form-data'],
        params: IdParams,
        querystring: ImportQuery,
        response: { 200: ImportReport },
      },
    },
    async (request) => {
      const { bytes, fields } = await readUpload(request, IMPORT_BYTE_LIMIT, FILE_TOO_LARGE);
      const upload = { bytes, answers: readAnswers(fields.get('answers')), preview: request.query.preview };
      return importStartList(context, accountOf(request), request.params.id, upload);
    },
  );
  api.post(
    '/organisations/:id/tests/read-text',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Read a pasted dressage test, without saving it',
        params: IdParams,
        body: PastedTest,
        response: { 200: TestReading },
      },
    },
    (request) => readTestSource(context, accountOf(request), request.params.id, request.body.text),
  );
  api.post(
    '/organisations/:id/tests/read-file',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Read a dressage test from a spreadsheet, without saving it',
        description: 'Multipart: `file` is CSV, TSV or .xlsx.',
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: TestReading },
      },
    },
    async (request) => {
      const { bytes } = await readUpload(request, IMPORT_BYTE_LIMIT, FILE_TOO_LARGE);
      return readTestSource(context, accountOf(request), request.params.id, bytes);
    },
  );
}
