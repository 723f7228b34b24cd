import type { Health, ServerIdentity } from '@equestrian/core/api/common';
import type { Config } from '../config';
import type { Db } from '../database/engine';
import { theRow } from '../database/queries';
import { server } from '../database/schema/server';
import { StartError } from '../startError';
import { timestamp, type Context } from './context';

/** Keeps the demo's well-known passwords and real data apart, in both directions. */
export async function claimDatabase(db: Db, config: Config): Promise<void> {
  await db.insert(server).values({ demo: config.demo }).onConflictDoNothing();
  const { demo } = theRow(await db.select().from(server));
  if (demo === config.demo) return;
  throw new StartError(
    demo
      ? 'This database belongs to the demo, whose passwords are public. Set DATA_DIR or DATABASE_URL to another.'
      : 'This database holds real data, so the demo will not use it. Set DATA_DIR or DATABASE_URL to another.',
  );
}

export async function serverIdentity({ db }: Context): Promise<ServerIdentity> {
  return theRow(await db.select({ serverId: server.serverId, epoch: server.epoch }).from(server));
}

export async function health(context: Context): Promise<Health> {
  return {
    status: 'ok',
    now: timestamp(context),
    ...(await serverIdentity(context)),
    demo: context.config.demo,
    sendsMail: context.mailer !== null,
  };
}
