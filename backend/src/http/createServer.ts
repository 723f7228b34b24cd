import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Config } from '../config';
import { Mailbox } from '../gateways/mail';
import type { Context } from '../services/context';
import { routedUrl } from '../sites/ownDomains';
import { serveSites } from '../sites/serveSites';
import { guardRoutes } from './guard';
import { serveMailbox } from './mailbox';
import { replyWithRefusal } from './refusals';
import { API_ROUTES } from './routes';
import { serveWebApp } from './webApp';

export function createServer(config: Config): FastifyInstance {
  // Request lines are not logged: their addresses can hold sign-in tokens.
  return Fastify({
    logger: { level: 'warn' },
    trustProxy: config.trustProxy,
    forceCloseConnections: 'idle',
    rewriteUrl: (request) => routedUrl(config, request),
  })
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(replyWithRefusal);
}

export async function addRoutes(server: FastifyInstance, context: Context): Promise<void> {
  const isHttps = context.config.publicUrl.startsWith('https:');
  await server.register(helmet, {
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
  await server.register(rateLimit, { global: false });
  await server.register(multipart);
  await server.register(compress, { encodings: ['br', 'gzip'], requestEncodings: ['gzip'] });
  await server.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Equestrian API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });

  await server.register(
    async (api) => {
      guardRoutes(api, context);
      for (const routes of API_ROUTES) routes(api, context);
    },
    { prefix: '/api' },
  );
  if (context.config.demo && context.mailer instanceof Mailbox) serveMailbox(server, context.mailer);
  await serveSites(server, context);
  await serveWebApp(server);
}
