import { IdParams, pageOf, PageQuery } from '@equestrian/core/api/common';
import {
  DraftChange,
  ListedPost,
  MenuOrder,
  NewPost,
  Post,
  PostQuery,
  PostVersion,
  Restore,
} from '@equestrian/core/api/sitePosts';
import { AtRevision } from '@equestrian/core/api/sites';
import type { Context } from '../../services/context';
import { createPost, deletePost, listPosts, orderMenu, readPost, saveDraft } from '../../services/clubSites/posts';
import { listVersions, publishPost, restoreVersion, unpublishPost } from '../../services/clubSites/publishing';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';

const ONE_POST = { params: IdParams, response: { 200: Post } };

export function sitePostRoutes(api: Api, context: Context): void {
  api.get(
    '/sites/:id/posts',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Pages in menu order, or news newest first',
        params: IdParams,
        querystring: PostQuery,
        response: { 200: pageOf(ListedPost) },
      },
    },
    (request) => listPosts(context, accountOf(request), request.params.id, request.query),
  );
  api.post(
    '/sites/:id/posts',
    { config: ACCOUNT, schema: { ...ONE_POST, summary: 'Start a draft', body: NewPost } },
    (request) => createPost(context, accountOf(request), request.params.id, request.body),
  );
  api.put(
    '/sites/:id/menu',
    { config: ACCOUNT, schema: { summary: 'Put the pages in order', params: IdParams, body: MenuOrder } },
    async (request, reply) =>
      reply.code(204).send(await orderMenu(context, accountOf(request), request.params.id, request.body.ids)),
  );
  api.get(
    '/site-posts/:id',
    { config: ACCOUNT, schema: { ...ONE_POST, summary: 'A post with its draft' } },
    (request) => readPost(context, accountOf(request), request.params.id),
  );
  api.put(
    '/site-posts/:id',
    { config: ACCOUNT, schema: { ...ONE_POST, summary: 'Save a draft', body: DraftChange } },
    (request) => saveDraft(context, accountOf(request), request.params.id, request.body),
  );
  api.delete(
    '/site-posts/:id',
    { config: ACCOUNT, schema: { summary: 'Delete a post and its versions', params: IdParams } },
    async (request, reply) => reply.code(204).send(await deletePost(context, accountOf(request), request.params.id)),
  );
  api.post(
    '/site-posts/:id/publish',
    { config: ACCOUNT, schema: { ...ONE_POST, summary: 'Publish the draft', body: AtRevision } },
    (request) => publishPost(context, accountOf(request), request.params.id, request.body.revision),
  );
  api.post(
    '/site-posts/:id/unpublish',
    { config: ACCOUNT, schema: { ...ONE_POST, summary: 'Take a post off the site', body: AtRevision } },
    (request) => unpublishPost(context, accountOf(request), request.params.id, request.body.revision),
  );
  api.get(
    '/site-posts/:id/versions',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Each version that was published, newest first',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(PostVersion) },
      },
    },
    (request) => listVersions(context, accountOf(request), request.params.id, request.query),
  );
  api.post(
    '/site-posts/:id/restore',
    { config: ACCOUNT, schema: { ...ONE_POST, summary: 'Copy a version into the draft', body: Restore } },
    (request) => restoreVersion(context, accountOf(request), request.params.id, request.body),
  );
}
