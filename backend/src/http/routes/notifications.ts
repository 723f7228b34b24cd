import { PageQuery } from '@equestrian/core/api/common';
import { Notices, NoticesRead } from '@equestrian/core/api/notifications';
import { listNotices, markNoticesRead } from '../../services/notifications/notices';
import type { Context } from '../../services/context';
import { ACCOUNT, type Api } from '../api';
import { accountOf } from '../guard';

export function notificationRoutes(api: Api, context: Context): void {
  api.get(
    '/notifications',
    {
      config: ACCOUNT,
      schema: { summary: 'Notifications, newest first', querystring: PageQuery, response: { 200: Notices } },
    },
    (request) => listNotices(context, accountOf(request), request.query),
  );
  api.post(
    '/notifications/read',
    { config: ACCOUNT, schema: { summary: 'Mark notifications as read', body: NoticesRead } },
    async (request, reply) =>
      reply.code(204).send(await markNoticesRead(context, accountOf(request), request.body.ids)),
  );
}
