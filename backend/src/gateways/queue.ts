import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Db, Engine } from '../database/engine';
import type { EmailPurpose } from '../database/schema/accounts';

export interface Jobs {
  /** The link and code are made when the email is sent, so that no secret waits in the queue. */
  'account-email': { email: string; purpose: EmailPurpose; next?: string };
  delivery: { deliveryId: string };
  upkeep: object;
}
export type JobName = keyof Jobs;
export type JobHandlers = { [Name in JobName]: (job: Jobs[Name]) => Promise<void> };

const JOB_NAMES: JobName[] = ['account-email', 'delivery', 'upkeep'];

export interface JobQueue {
  /** Writes through `db`, so that the jobs commit or roll back with the change that caused them. */
  add<Name extends JobName>(db: Db, name: Name, jobs: Jobs[Name][]): Promise<void>;
  /** Has the worker look now, not at its next poll. */
  wake(name: JobName): void;
  work(handlers: JobHandlers): Promise<void>;
  stop(): Promise<void>;
}

function through(db: Db): PgBoss.Db {
  return {
    executeSql(text, values) {
      const parts = text
        .split(/\$(\d+)/)
        .map((part, i) => (i % 2 ? sql.param(values[Number(part) - 1] ?? null) : sql.raw(part)));
      return db.execute(sql.join(parts)) as Promise<{ rows: unknown[] }>;
    },
  };
}

export async function startQueue(engine: Engine, report: (error: unknown) => void): Promise<JobQueue> {
  // Twelve doubling waits from five seconds keep trying for most of a day.
  const boss = new PgBoss({ db: engine, retryLimit: 12, retryDelay: 5, retryBackoff: true });
  boss.on('error', report);
  await boss.start();
  for (const name of JOB_NAMES) await boss.createQueue(name);
  const workerIds = new Map<JobName, string>();

  async function work<Name extends JobName>(name: Name, handle: JobHandlers[Name]): Promise<void> {
    const workerId = await boss.work<Jobs[Name]>(name, { batchSize: 100 }, async (jobs) => {
      // Each job fails alone; a thrown error would have the whole batch run again.
      for (const job of jobs) {
        await handle(job.data).catch((error: unknown) => {
          report(error);
          return boss.fail(name, job.id);
        });
      }
    });
    workerIds.set(name, workerId);
  }

  return {
    async add(db, name, jobs) {
      if (jobs.length > 0)
        await boss.insert(
          jobs.map((data) => ({ name, data })),
          { db: through(db) },
        );
    },
    wake(name) {
      const workerId = workerIds.get(name);
      if (workerId) boss.notifyWorker(workerId);
    },
    async work(handlers) {
      for (const name of JOB_NAMES) await work(name, handlers[name]);
      await boss.schedule('upkeep', '17 * * * *');
    },
    stop: () => boss.stop({ timeout: 5000 }),
  };
}
