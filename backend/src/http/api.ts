import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** The /api scope, where requests and replies are typed by their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const ANYONE = { access: 'anyone' } as const;
export const ACCOUNT = { access: 'account' } as const;
export const ACCOUNT_OR_TABLET = { access: 'account-or-tablet' } as const;

/** Generous, because a whole showground shares one address. Guesses at one account have a much lower limit. */
export const SIGNING_IN = { ...ANYONE, rateLimit: { max: 1000, timeWindow: '1 hour' } } as const;
