import { IdParams, pageOf, PageQuery } from '@equestrian/core/api/common';
import { ListedTest, NewTest } from '@equestrian/core/api/tests';
import { createTest, listTests, reviseTest } from '../../services/tests/tests';
import type { Context } from '../../services/context';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';

export function testRoutes(api: Api, context: Context): void {
  api.get(
    '/organisations/:id/tests',
    {
      config: ACCOUNT,
      schema: {
        summary: 'The latest edition of each dressage test',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(ListedTest) },
      },
    },
    (request) => listTests(context, accountOf(request), request.params.id, request.query),
  );
  api.post(
    '/organisations/:id/tests',
    {
      config: ACCOUNT,
      schema: { summary: 'Create a dressage test', params: IdParams, body: NewTest, response: { 200: ListedTest } },
    },
    (request) => createTest(context, accountOf(request), request.params.id, request.body),
  );
  api.put(
    '/tests/:id',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Edit a test, or make its next edition if a class has used it',
        params: IdParams,
        body: NewTest,
        response: { 200: ListedTest },
      },
    },
    (request) => reviseTest(context, accountOf(request), request.params.id, request.body),
  );
}
