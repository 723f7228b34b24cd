import { TabletSession, TabletSignIn } from '@equestrian/core/api/accounts';
import { IdParams, pageOf, PageQuery } from '@equestrian/core/api/common';
import { EventTablet, TabletParams } from '@equestrian/core/api/desk';
import {
  AssignedEvent,
  JudgeDetails,
  JudgeParams,
  ListedJudge,
  Replacement,
  TabletCode,
} from '@equestrian/core/api/judges';
import { listAssignedEvents } from '../../services/judges/assignedEvents';
import { addJudge, changeJudge, listJudges, removeJudge, replaceJudge } from '../../services/judges/judges';
import { issueTabletCode, lendTablet, listTablets, revokeTablet, signInTablet } from '../../services/judges/tablets';
import type { Context } from '../../services/context';
import { ACCOUNT, ACCOUNT_OR_TABLET, SIGNING_IN, type Api } from '../api';
import { accountOf, actorOf } from '../guard';

export function judgeRoutes(api: Api, context: Context): void {
  api.get(
    '/events/:id/judges',
    {
      config: ACCOUNT,
      schema: { summary: "An event's judges", params: IdParams, response: { 200: pageOf(ListedJudge) } },
    },
    (request) => listJudges(context, accountOf(request), request.params.id),
  );
  api.post(
    '/events/:id/judges',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Add a judge, inviting them if an email is given',
        params: IdParams,
        body: JudgeDetails,
        response: { 200: ListedJudge },
      },
    },
    (request) => addJudge(context, accountOf(request), request.params.id, request.body),
  );
  api.put(
    '/events/:id/judges/:judgeId',
    {
      config: ACCOUNT,
      schema: {
        summary: "Replace a judge's details and assignments",
        params: JudgeParams,
        body: JudgeDetails,
        response: { 200: ListedJudge },
      },
    },
    (request) => changeJudge(context, accountOf(request), request.params, request.body),
  );
  api.delete(
    '/events/:id/judges/:judgeId',
    { config: ACCOUNT, schema: { summary: 'Remove a judge', params: JudgeParams } },
    async (request, reply) => reply.code(204).send(await removeJudge(context, accountOf(request), request.params)),
  );
  api.post(
    '/events/:id/judges/:judgeId/code',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Make a tablet code, good for one device and 7 days',
        params: JudgeParams,
        response: { 200: TabletCode },
      },
    },
    (request) => issueTabletCode(context, accountOf(request), request.params),
  );
  api.post(
    '/events/:id/tablet',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Start a judging-only session for the whole event',
        params: IdParams,
        response: { 200: TabletSession },
      },
    },
    (request) => lendTablet(context, accountOf(request), request.params.id),
  );
  api.post(
    '/events/:id/judges/:judgeId/replace',
    {
      config: ACCOUNT,
      schema: {
        summary: "Give a judge's classes to a new judge",
        params: JudgeParams,
        body: Replacement,
        response: { 200: ListedJudge },
      },
    },
    (request) => replaceJudge(context, accountOf(request), request.params, request.body),
  );
  api.get(
    '/events/:id/tablets',
    {
      config: ACCOUNT,
      schema: { summary: 'The devices signed in to judge', params: IdParams, response: { 200: pageOf(EventTablet) } },
    },
    (request) => listTablets(context, accountOf(request), request.params.id),
  );
  api.delete(
    '/events/:id/tablets/:tabletId',
    { config: ACCOUNT, schema: { summary: 'Revoke a tablet', params: TabletParams } },
    async (request, reply) =>
      reply.code(204).send(await revokeTablet(context, accountOf(request), request.params.id, request.params.tabletId)),
  );
  api.post(
    '/auth/tablet',
    {
      config: SIGNING_IN,
      schema: { summary: 'Sign a tablet in with its code', body: TabletSignIn, response: { 200: TabletSession } },
    },
    (request) => signInTablet(context, request.body.code),
  );
  api.get(
    '/judging/events',
    {
      config: ACCOUNT_OR_TABLET,
      schema: {
        summary: 'The events that the caller judges at',
        querystring: PageQuery,
        response: { 200: pageOf(AssignedEvent) },
      },
    },
    (request) => listAssignedEvents(context, actorOf(request), request.query),
  );
}
