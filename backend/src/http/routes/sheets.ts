import { IdParams, pageOf, PageQuery } from '@equestrian/core/api/common';
import { Flag, FlagDecision } from '@equestrian/core/api/flags';
import {
  DownloadQuery,
  EventDownload,
  SheetUpload,
  SYNC_BATCH_LIMIT,
  SyncReply,
  SyncRequest,
} from '@equestrian/core/api/sheets';
import { downloadEvent } from '../../services/sheets/download';
import { listFlags } from '../../services/sheets/flags';
import { settleFlag } from '../../services/sheets/settleFlag';
import { syncSheets } from '../../services/sheets/sync';
import * as z from 'zod';
import type { Context } from '../../services/context';
import { ACCOUNT, ACCOUNT_OR_TABLET, type Api } from '../api';
import { accountOf, actorOf } from '../guard';

const SYNC_BYTES_LIMIT = 5 * 1024 * 1024;

// Documented as a sheet but not checked here: the service refuses a malformed one and stores the rest.
const UncheckedSheet = z.unknown().meta({ ...z.toJSONSchema(SheetUpload, { io: 'input', target: 'openapi-3.0' }) });
const SyncBatch = SyncRequest.extend({ sheets: z.array(UncheckedSheet).max(SYNC_BATCH_LIMIT) });

export function sheetRoutes(api: Api, context: Context): void {
  api.get(
    '/events/:id/sheets',
    {
      config: ACCOUNT_OR_TABLET,
      schema: {
        summary: 'Download every sheet of an event',
        params: IdParams,
        querystring: DownloadQuery,
        response: { 200: EventDownload },
      },
    },
    (request) => downloadEvent(context, actorOf(request), request.params.id, request.query.whole),
  );
  api.post(
    '/sheets/sync',
    {
      config: ACCOUNT_OR_TABLET,
      bodyLimit: SYNC_BYTES_LIMIT,
      schema: { summary: 'Send drafts and submissions', body: SyncBatch, response: { 200: SyncReply } },
    },
    (request) => syncSheets(context, actorOf(request), request.body),
  );
  api.get(
    '/events/:id/flags',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Submissions that wait for the organiser',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(Flag) },
      },
    },
    (request) => listFlags(context, accountOf(request), request.params.id, request.query),
  );
  api.post(
    '/flags/:id/settle',
    {
      config: ACCOUNT,
      schema: { summary: 'Accept or decline a flagged version', params: IdParams, body: FlagDecision },
    },
    async (request, reply) =>
      reply.code(204).send(await settleFlag(context, accountOf(request), request.params.id, request.body)),
  );
}
