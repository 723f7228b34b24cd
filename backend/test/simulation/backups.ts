import type { Engine } from '../../src/database/engine';

/** Copies of every table, kept in the same database so that taking or restoring one costs milliseconds. */
export async function backupsOf(engine: Engine) {
  const { rows } = await engine.executeSql(`select tablename from pg_tables where schemaname = 'public'`);
  const tables = (rows as { tablename: string }[]).map(({ tablename }) => `"${tablename}"`);
  const forEach = (statement: (table: string) => string) => tables.map(statement).join(';');
  // "replica" switches foreign keys off for the transaction, so the tables can go in any order.
  const copy = (from: string, to: string) =>
    engine.executeSql(`
      set local session_replication_role = replica;
      ${forEach((table) => `delete from ${to}.${table}; insert into ${to}.${table} select * from ${from}.${table}`)}`);

  return async function newBackup(schema: string) {
    await engine.executeSql(`
      create schema ${schema};
      ${forEach((table) => `create table ${schema}.${table} as table public.${table}`)}`);
    return { take: () => copy('public', schema), restore: () => copy(schema, 'public') };
  };
}
