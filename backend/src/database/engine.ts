import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database or an open transaction. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** What the embedded database and PostgreSQL both provide. */
export interface Engine {
  db: Db;
  /** Runs SQL text, of several statements when there are no values. The job queue is built on this. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  migrate(): Promise<void>;
  /** Housekeeping that the engine does not do by itself. */
  tidy(): Promise<void>;
  close(): Promise<void>;
}
