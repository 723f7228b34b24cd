import { AppPath } from '@equestrian/core/api/common';
import { SlugParams } from '@equestrian/core/api/sites';
import { clubPath } from '@equestrian/core/sites/addresses';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { notFound } from '../refusal';
import { sha256 } from '../services/accounts/secrets';
import { findOwner } from '../services/clubSites/clubs';
import { visitorWithCookie } from '../services/clubSites/visits';
import type { Context } from '../services/context';
import { renderDocument, type View } from './document';
import { ownDomainOf } from './ownDomains';
import { membersOnlyPage } from './pages/people';
import { setScene, type Scene, type Visit } from './scene';

declare module 'fastify' {
  interface FastifyRequest {
    visit: Visit | null;
  }
}

const COOKIE = 'club_visit';

/** The browser sends the cookie to this club's pages alone, and forgets it on closing. Null removes it. */
export function setVisitCookie({ config }: Context, reply: FastifyReply, slug: string, value: string | null): void {
  const options = {
    path: clubPath(slug),
    httpOnly: true,
    sameSite: 'lax',
    secure: config.publicUrl.startsWith('https:'),
  } as const;
  void reply.header('cache-control', 'no-store');
  void (value === null ? reply.clearCookie(COOKIE, options) : reply.setCookie(COOKIE, value, options));
}

/** Finds the club and the visitor, and sends a request for a former address on to the present one. */
export async function admit(context: Context, request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
  void reply.headers({ 'cache-control': 'no-cache', vary: 'cookie' });
  const slug = SlugParams.safeParse(request.params).data?.slug;
  if (!slug) throw notFound('club');
  const club = await findOwner(context, { slug });
  const domain = ownDomainOf(context.config, request.raw);
  const cookie = domain ? undefined : request.cookies[COOKIE];
  const visitor = cookie ? await visitorWithCookie(context, club.id, cookie) : null;
  const rest = request.url.replace(/^\/[^/]*\/[^/?]*\/?/, '/');
  const [path = '/'] = rest.split('?');
  const page = /[?&](page=\d+)/.exec(rest)?.[1];
  request.visit = {
    club,
    visitor: visitor && { ...visitor, formToken: sha256(`form ${cookie}`) },
    // Without what other sites add to a link, such as a tracking code.
    path: AppPath.safeParse(page ? `${path}?${page}` : path).data ?? '/',
    ownOrigin: domain ? `${new URL(context.config.publicUrl).protocol}//${domain.host}` : undefined,
  };
  if (visitor) void reply.header('cache-control', 'no-store');
  if (slug === club.slug || domain) return;
  if (visitor && cookie) setVisitCookie(context, reply, club.slug, cookie);
  return reply.redirect(clubPath(club.slug, rest), 308);
}

export function visitOf({ visit }: FastifyRequest): Visit {
  if (!visit) throw notFound('club');
  return visit;
}

export async function sendPage(
  context: Context,
  reply: FastifyReply,
  draw: (scene: Scene) => View | Promise<View>,
): Promise<FastifyReply> {
  const scene = await setScene(context, visitOf(reply.request));
  const { html, policy } = renderDocument(scene, await draw(scene));
  return reply.type('text/html; charset=utf-8').header('content-security-policy', policy).send(html);
}

/** Says nothing of what is behind it. 401 tells the app that a new token may help, and 403 that it will not. */
export function sendMembersOnly(context: Context, reply: FastifyReply): Promise<FastifyReply> {
  return sendPage(context, reply.code(visitOf(reply.request).visitor ? 403 : 401), membersOnlyPage);
}
