import { later } from '@equestrian/core/time/durations';
import type { Config } from '../config';
import type { Db } from '../database/engine';
import type { Mailer } from '../gateways/mail';
import type { Pusher } from '../gateways/push';
import type { JobName, JobQueue, Jobs } from '../gateways/queue';

/** Everything outside itself that a service may touch. */
export interface Context {
  db: Db;
  now(): Date;
  config: Config;
  queue: JobQueue;
  push: Pusher;
  /** Null on a server with no SMTP_URL. */
  mailer: Mailer | null;
}

/** A context whose `db` is an open transaction. The outer `db` must not be used inside it: the embedded engine would hang. */
export interface Work extends Context {
  afterCommit(action: () => void): void;
}

const isWork = (context: Context): context is Work => 'afterCommit' in context;

export async function transact<Result>(context: Context, body: (work: Work) => Promise<Result>): Promise<Result> {
  const actions: (() => void)[] = [];
  const result = await context.db.transaction((db) =>
    body({ ...context, db, afterCommit: (action) => actions.push(action) }),
  );
  // Inside another transaction this was only a savepoint, so the actions wait for the real commit.
  for (const action of actions) {
    if (isWork(context)) context.afterCommit(action);
    else action();
  }
  return result;
}

export async function enqueue<Name extends JobName>(work: Work, name: Name, jobs: Jobs[Name][]): Promise<void> {
  await work.queue.add(work.db, name, jobs);
  work.afterCommit(() => work.queue.wake(name));
}

/** Now, or that many milliseconds from now, as the database takes it. */
export const timestamp = (context: Context, offset = 0): string => later(context.now(), offset).toISOString();
