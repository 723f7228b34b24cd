import { resolve } from 'node:path';
import * as z from 'zod';
import { StartError } from './startError';

const LOOPBACK = ['127.0.0.1', '::1', 'localhost'];
const DOMAINS_FORM = 'must be a list such as www.example.org=wattle-creek,example.net=red-gum';

const Environment = z.object({
  PORT: z.coerce.number('must be a port number').int().min(1).max(65_535, 'must be a port number').default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://shows.example.org', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .optional(),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be an address that starts with postgres://' })
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an address that starts with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.email('must be an email address').optional(),
  TRUST_PROXY: z.string().optional(),
  SITE_DOMAINS: z
    .string()
    .toLowerCase()
    .transform((list) => list.split(',').filter((pair) => pair.trim()))
    .transform((pairs) => pairs.map((pair) => pair.split('=').map((part) => part.trim())))
    .pipe(
      z.array(
        z.tuple([z.hostname(DOMAINS_FORM), z.string(DOMAINS_FORM).regex(/^[a-z0-9-]+$/, DOMAINS_FORM)], DOMAINS_FORM),
      ),
    )
    .default([]),
});

export interface Config {
  demo: boolean;
  port: number;
  host: string;
  dataDir: string;
  /** The origin that links point to, with no trailing slash. */
  publicUrl: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** The addresses of the reverse proxies whose X-Forwarded headers are believed. */
  trustProxy: string | false;
  /** The slug of the club whose public pages each domain shows. */
  siteDomains: Map<string, string>;
}

export function readConfig(variables: NodeJS.ProcessEnv, { demo }: { demo: boolean }): Config {
  const parsed = Environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new StartError(parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'));
  }
  const env = parsed.data;
  if (demo && !LOOPBACK.includes(env.HOST)) {
    throw new StartError('The demo has well-known passwords, so HOST must be 127.0.0.1. Use "npm start" for real use.');
  }
  const { origin, hostname } = new URL(
    env.PUBLIC_URL ?? `http://${env.HOST === '::1' ? '[::1]' : '127.0.0.1'}:${env.PORT}`,
  );
  if (!LOOPBACK.includes(env.HOST) && !env.PUBLIC_URL) {
    throw new StartError('Set PUBLIC_URL to the address that people will use, so that links lead to this server.');
  }
  const siteDomains = new Map(env.SITE_DOMAINS);
  if (siteDomains.has(hostname))
    throw new StartError(`SITE_DOMAINS can't include ${hostname}, where the app itself is.`);
  return {
    demo,
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR ?? (demo ? 'demo-data' : 'data')),
    publicUrl: origin,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `no-reply@${hostname}`,
    trustProxy: env.TRUST_PROXY ?? false,
    siteDomains,
  };
}
