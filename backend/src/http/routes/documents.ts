import { IdParams } from '@equestrian/core/api/common';
import { PAPERS, type PaperFile } from '@equestrian/core/api/papers';
import { ScoreSheet } from '@equestrian/core/api/scoreSheets';
import { slugify } from '@equestrian/core/text/slug';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../services/context';
import * as papers from '../../services/papers/papers';
import { readScoreSheet } from '../../services/papers/scoreSheets';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';

const MAKERS: Record<PaperFile, (context: Context, scope: papers.Scope) => Promise<papers.MadeFile>> = {
  'results.pdf': papers.resultsPdf,
  'results.xlsx': papers.resultsWorkbook,
  'results.csv': papers.resultsCsv,
  'score-sheets.pdf': papers.scoreSheetsPdf,
  'blank-sheets.pdf': papers.blankSheetsPdf,
};

const SCOPES = { classes: papers.classScope, events: papers.eventScope };

function attach(reply: FastifyReply, kind: PaperFile, { title, content }: papers.MadeFile): FastifyReply {
  const name = `${slugify(title)}${kind.slice(kind.indexOf('.'))}`;
  return reply.type(PAPERS[kind].type).header('content-disposition', `attachment; filename="${name}"`).send(content);
}

export function documentRoutes(api: Api, context: Context): void {
  api.get(
    '/entries/:id/score-sheet',
    {
      config: ACCOUNT,
      schema: { summary: "A ride's published marks and comments", params: IdParams, response: { 200: ScoreSheet } },
    },
    (request) => readScoreSheet(context, accountOf(request), request.params.id),
  );
  api.get(
    '/entries/:id/score-sheet.pdf',
    { config: ACCOUNT, schema: { summary: "A ride's published score sheet as a PDF", params: IdParams } },
    async (request, reply) =>
      attach(reply, 'score-sheets.pdf', await papers.riderSheetPdf(context, accountOf(request), request.params.id)),
  );
  for (const [owner, scopeOf] of Object.entries(SCOPES)) {
    for (const file of Object.keys(PAPERS) as PaperFile[]) {
      api.get(
        `/${owner}/:id/${file}`,
        { config: ACCOUNT, schema: { summary: PAPERS[file].summary, params: IdParams } },
        async (request, reply) => {
          const scope = await scopeOf(context, accountOf(request), request.params.id);
          return attach(reply, file, await MAKERS[file](context, scope));
        },
      );
    }
  }
}
