import Fastify from 'fastify';
import { expect, it } from 'vitest';
import { readConfig } from '../src/config';
import { guardRoutes } from '../src/http/guard';
import { enqueue, transact } from '../src/services/context';
import { register } from './support/client';
import { startServer } from './support/server';

const { origin, stranger, context, engine } = await startServer();

it('will not start with a route that has no declared access', () => {
  const api = Fastify();
  guardRoutes(api, context);
  expect(() => api.get('/open-by-mistake', () => 'secret')).toThrow('does not declare');
});

it('words every refusal as { code, message }', async () => {
  const account = await register(origin);
  const post = async (body) => {
    const response = await fetch(`${origin}/api/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });
    return { status: response.status, body: await response.json() };
  };
  const replies = [
    await stranger.send('GET', '/me'),
    await stranger.send('GET', '/nowhere'),
    await account.send('GET', '/events/not-an-id'),
    await account.send('GET', '/events?limit=1001'),
    await post('{"email":'),
    await post('null'),
  ];
  expect(replies.map(({ status }) => status)).toEqual([401, 404, 404, 422, 422, 422]);
  for (const { body } of replies) expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

it('describes its routes in the OpenAPI document', async () => {
  const { paths } = await stranger.get('/openapi.json');
  const { schema } = paths['/api/sheets/sync'].post.requestBody.content['application/json'];
  expect(schema.properties.sheets.items.required).toContain('marks');
});

it('rolls a job back with the change that caused it', async () => {
  const failing = transact(context, async (work) => {
    await enqueue(work, 'account-email', [{ email: 'rolled-back@example.org', purpose: 'proof' }]);
    throw new Error('changed its mind');
  });
  await expect(failing).rejects.toThrow('changed its mind');
  expect(
    (await engine.executeSql("select from pgboss.job where data->>'email' = 'rolled-back@example.org'")).rows,
  ).toEqual([]);
});

it.each([
  [{ PORT: 'eighty' }, false, 'PORT must be a port number'],
  [{ DATABASE_URL: 'mysql://localhost/shows' }, false, 'DATABASE_URL must'],
  [{ PUBLIC_URL: 'shows' }, false, 'PUBLIC_URL must'],
  [{ HOST: '0.0.0.0' }, false, 'Set PUBLIC_URL'],
  [{ HOST: '0.0.0.0', PUBLIC_URL: 'https://shows.example.org' }, true, 'well-known passwords'],
])('refuses the settings %j', (env, demo, message) => {
  expect(() => readConfig(env, { demo })).toThrow(message);
});
