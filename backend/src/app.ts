import type { FastifyInstance } from 'fastify';
import type { Config } from './config';
import type { Engine } from './database/engine';
import { withoutParameters } from './logging';
import { Mailbox, smtpMailer, type Mailer } from './gateways/mail';
import { socketPush } from './gateways/push';
import { startQueue } from './gateways/queue';
import { addRoutes, createServer } from './http/createServer';
import { jobHandlers } from './jobs/handlers';
import { actorWithToken } from './services/accounts/sessions';
import type { Context } from './services/context';
import { claimDatabase } from './services/server';
import { ownDomainOf } from './sites/ownDomains';

export interface App {
  server: FastifyInstance;
  context: Context;
  /** Finishes the requests and jobs in hand, then closes the database. */
  close(): Promise<void>;
}

function mailerFor({ smtpUrl, mailFrom, demo }: Config): Mailer | null {
  if (smtpUrl) return smtpMailer(smtpUrl, mailFrom);
  return demo ? new Mailbox() : null;
}

/** Wires the server to an open database. It does not listen yet. */
export async function createApp(config: Config, engine: Engine, now = (): Date => new Date()): Promise<App> {
  const server = createServer(config);
  await engine.migrate();
  await claimDatabase(engine.db, config);
  const queue = await startQueue(engine, (error) => server.log.error({ err: withoutParameters(error) }));
  const push = socketPush((request) => !ownDomainOf(config, request));
  const context: Context = { db: engine.db, now, config, queue, push, mailer: mailerFor(config) };

  await addRoutes(server, context);
  push.attach(server.server, async (token) => {
    const actor = await actorWithToken(context, token);
    return actor && (actor.kind === 'account' ? [actor.sessionId, actor.userId] : [actor.sessionId]);
  });
  await queue.work(jobHandlers(context, engine));

  return {
    server,
    context,
    async close() {
      push.close();
      await server.close();
      await queue.stop();
      await engine.close();
    },
  };
}
