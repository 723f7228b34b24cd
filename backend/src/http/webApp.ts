import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_FOLDER } from '../paths';
import { notFound } from '../refusal';

/** The build puts a hash of their content in the names of these files. */
const FINGERPRINTED = /^\/(_expo|assets)\//;

/** Serves the exported app. Every screen has a URL, so any other page address gets the app's one page. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(async (files) => {
    await files.register(fastifyStatic, {
      root: WEB_APP_FOLDER,
      preCompressed: true,
      cacheControl: false,
      suppressWarning: true,
    });
    files.addHook('onSend', async (request, reply) => {
      const isForever = reply.statusCode < 400 && FINGERPRINTED.test(request.url);
      void reply.header('cache-control', isForever ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    files.setNotFoundHandler((request, reply) => {
      const [path = ''] = request.url.split('?');
      const isScreen = ['GET', 'HEAD'].includes(request.method) && !path.startsWith('/api/') && !extname(path);
      if (!isScreen) throw notFound('page');
      return reply.sendFile('index.html');
    });
  });
}
