import { IdParams } from '@equestrian/core/api/common';
import { sitePalette } from '@equestrian/core/sites/colours';
import { render } from 'preact-render-to-string';
import * as z from 'zod';
import type { Api } from '../../http/api';
import { notFound } from '../../refusal';
import { contentOf, findFile, isPreviewKey, maySee } from '../../services/clubSites/fileAccess';
import type { Context } from '../../services/context';
import { DRAWN_BANNERS, Icon } from '../art/banners';
import { rasterise } from '../art/rasterise';
import { calendarFeed, sitemap } from '../feeds';
import { readFont } from '../fonts';
import { sendMembersOnly, visitOf } from '../requests';
import { audienceOf, linksFor } from '../scene';
import { sendFile } from '../sendFile';

const FileOptions = z.object({ small: z.string().optional(), key: z.string().optional() });

/** For what a preview, a share card or the app shows from another origin. */
const EMBEDDABLE = { 'cross-origin-resource-policy': 'cross-origin' };

export function resourceRoutes(site: Api, context: Context): void {
  site.get('/files/:id', { schema: { params: IdParams, querystring: FileOptions } }, async (request, reply) => {
    const visit = visitOf(request);
    const { club } = visit;
    const { small, key } = request.query;
    const file = await findFile(context, request.params.id);
    if (file.orgId !== club.id) throw notFound('file');
    const isPicture = file.kind === 'picture';

    if (await maySee(context, club, { orgId: club.id, isMember: false }, file)) {
      // A file never changes, but who may see it does, so a cache asks each time.
      const etag = `"${file.id}"`;
      void reply.headers({ ...EMBEDDABLE, etag, 'cache-control': 'no-cache' });
      if (request.headers['if-none-match'] === etag) return reply.code(304).send();
    } else if (isPicture && key && isPreviewKey(context, file, key)) {
      void reply.headers({ ...EMBEDDABLE, 'cache-control': 'private, max-age=600' });
    } else if (!(await maySee(context, club, audienceOf(visit), file))) {
      if (isPicture) throw notFound('file');
      return sendMembersOnly(context, reply);
    }
    return sendFile(reply, file, await contentOf(context, file, isPicture && small !== undefined));
  });

  site.get('/fonts/:name', { schema: { params: z.object({ name: z.string() }) } }, async (request, reply) => {
    const font = await readFont(request.params.name);
    return reply
      .removeHeader('vary')
      .headers({ ...EMBEDDABLE, 'access-control-allow-origin': '*', 'cache-control': 'public, max-age=2592000' })
      .type('font/woff2')
      .send(font);
  });

  site.get('/share.png', { config: { rateLimit: { max: 60, timeWindow: '1 minute' } } }, async (request, reply) => {
    const { theme } = visitOf(request).club;
    const Banner = DRAWN_BANNERS[theme.layout];
    const picture = await rasterise(<Banner palette={sitePalette(theme)} />, 1200, 630);
    return reply.headers(EMBEDDABLE).type('image/png').send(picture);
  });
  site.get('/icon.svg', (request, reply) =>
    reply.type('image/svg+xml').send(render(<Icon palette={sitePalette(visitOf(request).club.theme)} />)),
  );
  site.get('/events.ics', async (request, reply) =>
    reply.type('text/calendar; charset=utf-8').send(await calendarFeed(context, visitOf(request))),
  );
  site.get('/sitemap.xml', async (request, reply) =>
    reply.type('application/xml; charset=utf-8').send(await sitemap(context, visitOf(request))),
  );
  site.get(
    '/robots.txt',
    (request) => `User-agent: *\nAllow: /\nSitemap: ${linksFor(context, visitOf(request)).absolute('/sitemap.xml')}\n`,
  );
}
