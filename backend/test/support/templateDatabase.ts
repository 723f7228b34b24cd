// Migrates once; each test file then gets a copy. TEST_DATABASE_URL runs the same tests on PostgreSQL.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { embeddedEngine } from '../../src/database/embedded';
import { openPostgres } from '../../src/database/postgres';
import { startQueue } from '../../src/gateways/queue';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const newDatabaseName = () => `test_${randomUUID().replaceAll('-', '')}`;
export const databaseUrl = (name) => Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;

export async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function prepare(engine) {
  await engine.migrate();
  await (await startQueue(engine, console.error)).stop();
}

export default async function setup({ provide }) {
  if (POSTGRES_URL) {
    const name = newDatabaseName();
    await administer(`create database ${name}`);
    const engine = openPostgres(databaseUrl(name));
    await prepare(engine).finally(engine.close);
    provide('template', name);
    return () => administer(`drop database ${name}`);
  }
  const folder = mkdtempSync(join(tmpdir(), 'equestrian-template-'));
  const client = await PGlite.create();
  await prepare(embeddedEngine(client));
  writeFileSync(join(folder, 'template.tar'), await (await client.dumpDataDir('none')).bytes());
  await client.close();
  provide('template', join(folder, 'template.tar'));
  return () => rmSync(folder, { recursive: true });
}
