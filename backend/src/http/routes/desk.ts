import { IdParams } from '@equestrian/core/api/common';
import { ArenaQuery, LiveArena } from '@equestrian/core/api/desk';
import { RESCUE_BYTE_LIMIT, RESCUE_TOO_LARGE, RescueReport } from '@equestrian/core/api/rescue';
import {
  ClassEditions,
  RescoreReport,
  RescoreRequest,
  SheetChange,
  SheetHistory,
  SheetParams,
} from '@equestrian/core/api/sheetHistory';
import type { Context } from '../../services/context';
import { readArena } from '../../services/desk/liveArena';
import { changeSheet } from '../../services/sheets/changeSheet';
import { readHistory } from '../../services/sheets/history';
import { importRescue } from '../../services/sheets/importRescue';
import { readEditions, rescoreClass } from '../../services/sheets/rescore';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';
import { readUpload } from '../upload';

export function deskRoutes(api: Api, context: Context): void {
  api.get(
    '/events/:id/desk',
    {
      config: ACCOUNT,
      schema: {
        summary: "An arena's tablets, riders, sheets and pace",
        params: IdParams,
        querystring: ArenaQuery,
        response: { 200: LiveArena },
      },
    },
    (request) => readArena(context, accountOf(request), request.params.id, request.query.arena),
  );
  api.get(
    '/sheets/:sheetId',
    {
      config: ACCOUNT,
      schema: { summary: 'A sheet with every version of it', params: SheetParams, response: { 200: SheetHistory } },
    },
    (request) => readHistory(context, accountOf(request), request.params.sheetId),
  );
  api.post(
    '/sheets/:sheetId/changes',
    {
      config: ACCOUNT,
      schema: { summary: 'Type in, correct, void or move a sheet', params: SheetParams, body: SheetChange },
    },
    async (request, reply) =>
      reply.code(204).send(await changeSheet(context, accountOf(request), request.params.sheetId, request.body)),
  );
  api.post(
    '/events/:id/rescue',
    {
      config: ACCOUNT,
      schema: {
        summary: "Import a tablet's rescue file, sent as the multipart field `file`",
        params: IdParams,
        response: { 200: RescueReport },
      },
    },
    async (request) => {
      const { bytes } = await readUpload(request, RESCUE_BYTE_LIMIT, RESCUE_TOO_LARGE);
      return importRescue(context, accountOf(request), request.params.id, bytes);
    },
  );
  api.get(
    '/classes/:id/editions',
    {
      config: ACCOUNT,
      schema: { summary: "A class's test and its latest edition", params: IdParams, response: { 200: ClassEditions } },
    },
    (request) => readEditions(context, accountOf(request), request.params.id),
  );
  api.post(
    '/classes/:id/rescore',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Move a class to a later edition of its test, keeping the marks',
        params: IdParams,
        body: RescoreRequest,
        response: { 200: RescoreReport },
      },
    },
    (request) => rescoreClass(context, accountOf(request), request.params.id, request.body.testId),
  );
}
