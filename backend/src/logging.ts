import { DrizzleQueryError } from 'drizzle-orm';

/** The driver's own error. Drizzle's wrapper quotes every parameter, which must stay out of logs. */
export function withoutParameters(error: unknown): unknown {
  if (!(error instanceof DrizzleQueryError)) return error;
  return new Error(`${error.cause?.message} in: ${error.query.slice(0, 300)}`);
}
