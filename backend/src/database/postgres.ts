import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Engine } from './engine';

export function openPostgres(connectionString: string): Engine {
  const pool = new pg.Pool({ connectionString, options: '-c timezone=UTC', connectionTimeoutMillis: 10_000 });
  // A dropped connection fails the query that was using it and is replaced; unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = drizzle(pool, { casing: 'snake_case' });
  return {
    db,
    executeSql: (text, values) => pool.query(text, values),
    migrate: () => migrate(db, { migrationsFolder: MIGRATIONS_FOLDER }),
    tidy: () => Promise.resolve(),
    close: () => pool.end(),
  };
}
