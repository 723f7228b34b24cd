import { IdParams } from '@equestrian/core/api/common';
import {
  FILE_TOO_LARGE,
  IMPORT_BYTE_LIMIT,
  ImportQuery,
  ImportReport,
  NearMatchAnswers,
} from '@equestrian/core/api/imports';
import { invalid } from '../../refusal';
import type { Context } from '../../services/context';
import { importStartList } from '../../services/imports/importStartList';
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
}
