import type { IncomingMessage } from 'node:http';
import { clubPath } from '@equestrian/core/sites/addresses';
import type { Config } from '../config';

/** The club's own domain that a request came to, if it came to one. */
export function ownDomainOf(
  { siteDomains }: Config,
  { headers }: IncomingMessage,
): { host: string; slug: string } | null {
  const host = (headers.host ?? '').toLowerCase().replace(/\.?(:\d+)?$/, '');
  const slug = siteDomains.get(host);
  return slug ? { host, slug } : null;
}

/** On a club's own domain every address is inside its site, so the API and the web app cannot be reached there. */
export function routedUrl(config: Config, request: IncomingMessage): string {
  const { url = '/' } = request;
  const domain = ownDomainOf(config, request);
  return domain ? clubPath(domain.slug) + url.replace(/^\/?/, '/') : url;
}
