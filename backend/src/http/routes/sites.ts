import { IdParams, pageOf } from '@equestrian/core/api/common';
import {
  Club,
  ClubRename,
  ClubSearch,
  Site,
  SiteSession,
  SiteSessionRequest,
  SlugParams,
  ThemeChange,
} from '@equestrian/core/api/sites';
import { Preview, PreviewRequest } from '@equestrian/core/api/sitePosts';
import type { Context } from '../../services/context';
import { readClub, searchClubs } from '../../services/clubSites/clubs';
import { readSite, renameClub, saveTheme } from '../../services/clubSites/theme';
import { endVisit, startVisit } from '../../services/clubSites/visits';
import { previewSite } from '../../sites/preview';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';

export function siteRoutes(api: Api, context: Context): void {
  api.get(
    '/clubs',
    {
      config: ACCOUNT,
      schema: { summary: 'Find clubs by name', querystring: ClubSearch, response: { 200: pageOf(Club) } },
    },
    (request) => searchClubs(context, accountOf(request), request.query),
  );
  api.get(
    '/clubs/:slug',
    {
      config: ACCOUNT,
      schema: { summary: 'A club, by its present or a former slug', params: SlugParams, response: { 200: Club } },
    },
    (request) => readClub(context, accountOf(request), request.params.slug),
  );
  api.post(
    '/sites/session',
    {
      config: ACCOUNT,
      schema: {
        summary: "A single-use address that opens a club's site signed in",
        body: SiteSessionRequest,
        response: { 200: SiteSession },
      },
    },
    (request) => startVisit(context, accountOf(request), request.body),
  );
  api.delete(
    '/sites/session/:id',
    { config: ACCOUNT, schema: { summary: 'End a site session', params: IdParams } },
    async (request, reply) => reply.code(204).send(await endVisit(context, accountOf(request), request.params.id)),
  );
  api.get(
    '/sites/:id',
    {
      config: ACCOUNT,
      schema: { summary: "An organisation's site, for its editors", params: IdParams, response: { 200: Site } },
    },
    (request) => readSite(context, accountOf(request), request.params.id),
  );
  api.put(
    '/sites/:id/theme',
    {
      config: ACCOUNT,
      schema: {
        summary: "Change a site's look, contacts and sponsors",
        params: IdParams,
        body: ThemeChange,
        response: { 200: Site },
      },
    },
    (request) => saveTheme(context, accountOf(request), request.params.id, request.body),
  );
  api.post(
    '/sites/:id/preview',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Draw a page with unsaved changes',
        params: IdParams,
        body: PreviewRequest,
        response: { 200: Preview },
      },
    },
    (request) => previewSite(context, accountOf(request), request.params.id, request.body),
  );
  api.put(
    '/sites/:id/name',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Rename a club. Its former address redirects',
        params: IdParams,
        body: ClubRename,
        response: { 200: Site },
      },
    },
    (request) => renameClub(context, accountOf(request), request.params.id, request.body),
  );
}
