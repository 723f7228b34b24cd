import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it, vi } from 'vitest';
import { register } from './support/client';
import { startServer } from './support/server';
import { createShow } from './support/show';

const received = [];
const refusals = new Map([
  ['gone@example.org', [550]],
  ['busy@example.org', [451]],
]);
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }, _session, done) {
    const responseCode = refusals.get(address)?.shift();
    done(responseCode && Object.assign(new Error('Not accepted'), { responseCode }));
  },
  async onData(stream, { envelope }, done) {
    received.push({ to: envelope.rcptTo[0].address, raw: (await text(stream)).replaceAll('=\r\n', '') });
    done();
  },
});
await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
afterAll(() => smtp.close());

const env = { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, PUBLIC_URL: 'https://shows.example.org' };
const [{ origin, engine }, silent] = [await startServer({ env, demo: false }), await startServer({ demo: false })];

it('sends through SMTP_URL, retrying a passing failure and giving up on a refused address', async () => {
  const show = await createShow(origin, { name: 'Hills <b>Open</b>' });
  for (const email of ['gone@example.org', 'busy@example.org', 'fine@example.org']) await show.addJudge([], { email });
  const statuses = async () =>
    (await engine.executeSql('select status from deliveries order by "to"')).rows.map(({ status }) => status);
  await vi.waitFor(async () => expect(await statuses()).toEqual(['accepted', 'accepted', 'refused']), {
    timeout: 45_000,
    interval: 250,
  });

  const invitations = received.filter(({ to }) => to === 'fine@example.org');
  expect(invitations).toHaveLength(1);
  expect(invitations[0].raw).toContain('https://shows.example.org/judge');
  expect(invitations[0].raw.split('text/html')[1]).toContain('Hills &lt;b>Open');
});

it('says so when the server has no mail set up, and has no mailbox outside the demo', async () => {
  const { email } = await register(silent.origin);
  expect((await silent.stranger.send('POST', '/auth/magic', { email })).body.code).toBe('no-mail');
  expect((await fetch(`${silent.origin}/mailbox.json`)).status).toBe(404);
});
