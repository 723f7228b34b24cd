import { readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { afterAll, expect, inject, vi } from 'vitest';
import { createApp } from '../../src/app';
import { readConfig } from '../../src/config';
import { embeddedEngine } from '../../src/database/embedded';
import { openPostgres } from '../../src/database/postgres';
import { apiClient, register } from './client';
import { administer, databaseUrl, newDatabaseName, POSTGRES_URL } from './templateDatabase';

export async function copyOfTemplate() {
  if (!POSTGRES_URL) {
    return embeddedEngine(await PGlite.create({ loadDataDir: new Blob([readFileSync(inject('template'))]) }));
  }
  const name = newDatabaseName();
  await administer(`create database ${name} template ${inject('template')}`);
  const engine = openPostgres(databaseUrl(name));
  return { ...engine, close: () => engine.close().then(() => administer(`drop database ${name} with (force)`)) };
}

/** The real server on its own database and a loopback port, closed after the file's tests. Await it at the top of a file. */
export async function startServer({ env = {}, demo = true } = {}) {
  const clock = { offset: 0 };
  const engine = await copyOfTemplate();
  const app = await createApp(readConfig(env, { demo }), engine, () => new Date(Date.now() + clock.offset));
  const origin = await app.server.listen({ host: '127.0.0.1', port: 0 });
  app.context.config.publicUrl = env.PUBLIC_URL ?? origin;
  afterAll(() => app.close());

  const mailTo = (address) => app.context.mailer.messages.filter(({ to }) => to === address);

  /** Waits for the newest email to an address whose subject matches. */
  const emailTo = (address, subject) =>
    vi.waitFor(
      () => {
        const mail = mailTo(address).find((each) => subject.test(each.subject));
        expect(mail, `an email to ${address} about ${subject}`).toBeDefined();
        const link = new URL(/https?:\S+/.exec(mail.text)[0]);
        return { ...mail, link, token: link.searchParams.get('token'), code: /\w{4}-\w{4}$/.exec(mail.text)?.[0] };
      },
      { timeout: 20_000, interval: 20 },
    );

  async function provedAccount(details) {
    const account = await register(origin, details);
    await account.post('/auth/proof/confirm', { token: (await emailTo(account.email, /Confirm/)).token });
    return account;
  }

  return { ...app, engine, origin, clock, stranger: apiClient(origin), mailTo, emailTo, provedAccount };
}
