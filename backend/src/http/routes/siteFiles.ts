import { IdParams, pageOf } from '@equestrian/core/api/common';
import { DocumentChange, FileQuery, SiteFile, UPLOAD_LIMITS, UploadQuery } from '@equestrian/core/api/siteFiles';
import type { Context } from '../../services/context';
import { contentOf, findDocument } from '../../services/clubSites/fileAccess';
import { addFile, changeDocument, deleteFile, listFiles } from '../../services/clubSites/files';
import { sendFile } from '../../sites/sendFile';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';
import { readUpload } from '../upload';

export function siteFileRoutes(api: Api, context: Context): void {
  api.get(
    '/sites/:id/files',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Pictures or documents, newest first',
        params: IdParams,
        querystring: FileQuery,
        response: { 200: pageOf(SiteFile) },
      },
    },
    (request) => listFiles(context, accountOf(request), request.params.id, request.query),
  );
  api.post(
    '/sites/:id/files',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Upload a picture or a PDF, as the multipart field "file"',
        consumes: ['multipart/form-data'],
        params: IdParams,
        querystring: UploadQuery,
        response: { 200: SiteFile },
      },
    },
    (request) => {
      const { bytes, refusal } = UPLOAD_LIMITS[request.query.kind];
      return addFile(context, accountOf(request), request.params.id, request.query, () =>
        readUpload(request, bytes, refusal),
      );
    },
  );
  api.get(
    '/site-files/:id',
    { config: ACCOUNT, schema: { summary: "One of a club's PDFs", params: IdParams } },
    async (request, reply) => {
      const file = await findDocument(context, accountOf(request), request.params.id);
      return sendFile(reply, file, await contentOf(context, file));
    },
  );
  api.put(
    '/site-files/:id',
    {
      config: ACCOUNT,
      schema: {
        summary: "Change a document's title or audience",
        params: IdParams,
        body: DocumentChange,
        response: { 200: SiteFile },
      },
    },
    (request) => changeDocument(context, accountOf(request), request.params.id, request.body),
  );
  api.delete(
    '/site-files/:id',
    { config: ACCOUNT, schema: { summary: 'Delete a file that is not in use', params: IdParams } },
    async (request, reply) => reply.code(204).send(await deleteFile(context, accountOf(request), request.params.id)),
  );
}
