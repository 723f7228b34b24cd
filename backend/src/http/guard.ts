import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Account, Actor } from '../policies/actor';
import { forbidden, Refusal } from '../refusal';
import { actorWithToken } from '../services/accounts/sessions';
import type { Context } from '../services/context';

/** Who may call a route at all. Its service then decides which records they may touch. */
export type Access = 'anyone' | 'account' | 'account-or-tablet';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    actor: Actor | null;
  }
}

export function actorOf({ actor }: FastifyRequest): Actor {
  if (!actor) throw new Refusal(401, 'signed-out', 'Sign in to carry on.');
  return actor;
}

export function accountOf(request: FastifyRequest): Account {
  const actor = actorOf(request);
  if (actor.kind !== 'account')
    throw forbidden('A tablet code is only for judging. Sign in with an account to do that.');
  return actor;
}

/** Turns callers away before their body is read, and refuses to start with a route that has not said who may call it. */
export function guardRoutes(api: FastifyInstance, context: Context): void {
  api.decorateRequest('actor', null);
  api.addHook('onRoute', (route) => {
    if (!route.config?.access) throw new Error(`${route.url} does not declare who may call it.`);
    if (route.config.access !== 'anyone') route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  api.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (access === 'anyone') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.actor = token ? await actorWithToken(context, token) : null;
    (access === 'account' ? accountOf : actorOf)(request);
  });
}
