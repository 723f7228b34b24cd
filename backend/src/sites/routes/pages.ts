import { IdParams } from '@equestrian/core/api/common';
import * as z from 'zod';
import type { Api } from '../../http/api';
import { classResults } from '../../services/clubSites/happenings';
import { postAt } from '../../services/clubSites/published';
import type { Context } from '../../services/context';
import { homePage } from '../pages/home';
import { LIST_PAGES } from '../pages/lists';
import { contactPage, joinPage, ownPage } from '../pages/people';
import { postPage } from '../pages/post';
import { classResultsPage } from '../pages/results';
import { sendMembersOnly, sendPage, visitOf } from '../requests';
import { audienceOf, linksFor } from '../scene';

const PageNumber = z.object({ page: z.coerce.number().int().min(1).max(100_000).default(1) });
const AnyPath = z.object({ '*': z.string().regex(/^[\w/-]*$/) });

export function pageRoutes(site: Api, context: Context): void {
  site.get('/', (_request, reply) => sendPage(context, reply, (scene) => homePage(context, scene)));
  site.get('/me', (_request, reply) => sendPage(context, reply, (scene) => ownPage(context, scene)));
  site.get('/contact', (_request, reply) => sendPage(context, reply, contactPage));
  site.get('/join', (_request, reply) => sendPage(context, reply, joinPage));
  for (const [path, listPage] of Object.entries(LIST_PAGES)) {
    site.get(path, { schema: { querystring: PageNumber } }, (request, reply) =>
      sendPage(context, reply, (scene) => listPage(context, scene, request.query.page)),
    );
  }
  site.get('/results/:id', { schema: { params: IdParams } }, (request, reply) =>
    sendPage(context, reply, async ({ club }) =>
      classResultsPage(await classResults(context, club.id, request.params.id)),
    ),
  );
  site.get('/*', { schema: { params: AnyPath } }, async (request, reply) => {
    const visit = visitOf(request);
    const asked = `/${request.params['*']}`;
    const moveTo = (path: string): unknown => reply.redirect(linksFor(context, visit).site(path), 308);
    const tidied = `/${asked.toLowerCase().split('/').filter(Boolean).join('/')}`;
    if (tidied !== asked) return moveTo(tidied);
    const post = await postAt(context, visit.club.id, asked);
    if (post.membersOnly && !audienceOf(visit).isMember) return sendMembersOnly(context, reply);
    return post.path === asked
      ? sendPage(context, reply, (scene) => postPage(context, scene, post))
      : moveTo(post.path);
  });
}
