import cookie from '@fastify/cookie';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { refusalFor } from '../http/refusals';
import type { Context } from '../services/context';
import { notice, signInPage } from './pages/people';
import { admit, sendPage } from './requests';
import { pageRoutes } from './routes/pages';
import { resourceRoutes } from './routes/resources';
import { sessionRoutes } from './routes/session';

const NOT_FOUND = 'It may have been taken down, or the address may be mistyped.';

function sendPlain(reply: FastifyReply, message: string): FastifyReply {
  return reply.type('text/plain; charset=utf-8').send(message);
}

/** A refusal is one of the club's own pages, wherever there is a club to draw it for. */
function sendProblem(context: Context, error: FastifyError, reply: FastifyReply): FastifyReply | Promise<FastifyReply> {
  const { request } = reply;
  const { status, message } = refusalFor(error, request);
  const isMissing = status === 404 || (status === 422 && request.method === 'GET');
  void reply.code(isMissing ? 404 : status);
  if (status === 500) return sendPlain(reply, message);
  if (!request.visit) return sendPlain(reply, 'There is no club at this address. Check its spelling.');
  return sendPage(context, reply, (scene) => {
    if (status === 401) return signInPage(scene, 'Sign in', message);
    return isMissing
      ? notice("We can't find that page", <p>{NOT_FOUND}</p>)
      : notice("That didn't work", <p>{message}</p>);
  });
}

/** Every club's website, at /club/{slug}. Cookies are read here and nowhere else. */
export async function serveSites(server: FastifyInstance, context: Context): Promise<void> {
  await server.register(
    async (site) => {
      await site.register(cookie);
      site.decorateRequest('visit', null);
      site.addHook('onRoute', (route) => void (route.schema = { ...route.schema, hide: true }));
      site.addHook('onRequest', (request, reply) => admit(context, request, reply));
      site.setErrorHandler((error: FastifyError, _request, reply) => sendProblem(context, error, reply));
      for (const routes of [pageRoutes, resourceRoutes, sessionRoutes]) routes(site, context);
    },
    { prefix: '/club/:slug' },
  );
}
