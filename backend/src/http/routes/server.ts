import { Health } from '@equestrian/core/api/common';
import { health } from '../../services/server';
import type { Context } from '../../services/context';
import { ANYONE, type Api } from '../api';

export function serverRoutes(api: Api, context: Context): void {
  api.get(
    '/health',
    {
      config: ANYONE,
      schema: { summary: 'Whether the server is up, and which server it is', response: { 200: Health } },
    },
    () => health(context),
  );
  api.get('/openapi.json', { config: ANYONE, schema: { hide: true } }, () => api.swagger());
}
