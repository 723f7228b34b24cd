import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Api } from '../../http/api';
import { forbidden, notFound, Refusal } from '../../refusal';
import { sha256 } from '../../services/accounts/secrets';
import { signOut } from '../../services/accounts/sessions';
import { askToJoin } from '../../services/clubSites/members';
import { redeemToken, type Visitor } from '../../services/clubSites/visits';
import type { Context } from '../../services/context';
import { signInPage } from '../pages/people';
import { sendPage, setVisitCookie, visitOf } from '../requests';
import { linksFor } from '../scene';

const WithToken = z.object({ token: z.string().catch('') }).catch({ token: '' });

/** The visitor who sent a form, provided that it came from one of their own pages here. */
function senderOf(request: FastifyRequest): Visitor {
  const { visitor } = visitOf(request);
  if (!visitor) throw new Refusal(401, 'signed-out', 'You are no longer signed in.');
  if (sha256(WithToken.parse(request.body).token) !== sha256(visitor.formToken))
    throw forbidden('That form is out of date. Go back, reload the page and try again.');
  return visitor;
}

export function sessionRoutes(site: Api, context: Context): void {
  site.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string', bodyLimit: 1000 },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );

  // A link checker's HEAD must not spend the token.
  site.get('/session', { exposeHeadRoute: false }, async (request, reply) => {
    const visit = visitOf(request);
    if (visit.ownOrigin) throw notFound('page');
    const redeemed = await redeemToken(context, visit.club.id, WithToken.parse(request.query).token);
    // A refusal removes the cookie too, as it may be the device's last user's.
    setVisitCookie(context, reply, visit.club.slug, redeemed?.cookie ?? null);
    if (redeemed) return reply.redirect(linksFor(context, visit).site(redeemed.path), 303);
    request.visit = { ...visit, visitor: null, path: '/' };
    return sendPage(context, reply.code(401), (scene) => ({
      ...signInPage(scene, 'That link has expired', 'A sign-in link works once, for a minute.'),
      isRefusal: true,
    }));
  });

  site.post('/join', async (request, reply) => {
    const visit = visitOf(request);
    await askToJoin(context, senderOf(request), visit.club.id);
    return reply.redirect(linksFor(context, visit).site('/join'), 303);
  });

  // Ends the web app's session as well, or on a shared computer "Sign in" would let the next person straight back.
  site.post('/sign-out', async (request, reply) => {
    const visit = visitOf(request);
    if (visit.visitor) {
      await signOut(context, senderOf(request));
      setVisitCookie(context, reply, visit.club.slug, null);
    }
    return reply.redirect(linksFor(context, visit).site('/'), 303);
  });
}
