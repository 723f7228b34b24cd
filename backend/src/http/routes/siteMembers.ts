import { IdParams, pageOf, PageQuery } from '@equestrian/core/api/common';
import { ClubMember, EditorInvitation, PersonParams, SiteEditor } from '@equestrian/core/api/siteMembers';
import { Club } from '@equestrian/core/api/sites';
import type { Context } from '../../services/context';
import { addEditor, listEditors, removeEditor } from '../../services/clubSites/editors';
import { approveMember, askToJoin, listMembers, removeMember } from '../../services/clubSites/members';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';

const PERSON_CHANGES = [
  { method: 'PUT', list: 'members', summary: 'Approve a request to join', change: approveMember },
  { method: 'DELETE', list: 'members', summary: 'Decline a request, or end a membership', change: removeMember },
  { method: 'DELETE', list: 'editors', summary: 'Remove a site editor or an invitation', change: removeEditor },
];

export function siteMemberRoutes(api: Api, context: Context): void {
  api.post(
    '/sites/:id/join',
    { config: ACCOUNT, schema: { summary: 'Ask to join a club', params: IdParams, response: { 200: Club } } },
    (request) => askToJoin(context, accountOf(request), request.params.id),
  );
  api.get(
    '/sites/:id/members',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Requests to join, then members',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(ClubMember) },
      },
    },
    (request) => listMembers(context, accountOf(request), request.params.id, request.query),
  );
  api.get(
    '/sites/:id/editors',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Site editors and invitations',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(SiteEditor) },
      },
    },
    (request) => listEditors(context, accountOf(request), request.params.id, request.query),
  );
  api.post(
    '/sites/:id/editors',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Invite a site editor by email',
        params: IdParams,
        body: EditorInvitation,
        response: { 200: SiteEditor },
      },
    },
    (request) => addEditor(context, accountOf(request), request.params.id, request.body.email),
  );
  for (const { method, list, summary, change } of PERSON_CHANGES) {
    api.route({
      method,
      url: `/sites/:id/${list}/:personId`,
      config: ACCOUNT,
      schema: { summary, params: PersonParams },
      handler: async (request, reply) =>
        reply.code(204).send(await change(context, accountOf(request), request.params.id, request.params.personId)),
    });
  }
}
