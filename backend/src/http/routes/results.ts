import { IdParams, pageOf } from '@equestrian/core/api/common';
import { ClassProgress, ClassResults, PublishRequest, ResultsQuery } from '@equestrian/core/api/results';
import { listProgress } from '../../services/results/progress';
import { setPublished } from '../../services/results/publish';
import { readResults } from '../../services/results/readResults';
import type { Context } from '../../services/context';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';

export function resultRoutes(api: Api, context: Context): void {
  api.get(
    '/classes/:id/results',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Scores and placings',
        params: IdParams,
        querystring: ResultsQuery,
        response: { 200: ClassResults },
      },
    },
    (request) => readResults(context, accountOf(request), request.params.id, request.query.published),
  );
  api.get(
    '/events/:id/progress',
    {
      config: ACCOUNT,
      schema: {
        summary: "Each class's sheets, flags and publication",
        params: IdParams,
        response: { 200: pageOf(ClassProgress) },
      },
    },
    (request) => listProgress(context, accountOf(request), request.params.id),
  );
  api.post(
    '/results/publish',
    {
      config: ACCOUNT,
      schema: {
        summary: "Publish or withdraw a class's results, and tell its riders",
        body: PublishRequest,
        response: { 200: ClassResults },
      },
    },
    (request) => setPublished(context, accountOf(request), request.body),
  );
}
