import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { withoutParameters } from '../logging';
import { notFound, Refusal } from '../refusal';

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    if (error.validationContext === 'params') return notFound('record');
    const problems = error.validation
      .slice(0, 50)
      .map(
        ({ instancePath, message = 'This is not valid.' }) =>
          [instancePath.slice(1).replaceAll('/', '.'), message] as const,
      );
    const [field, message] = problems[0] ?? [];
    // The schemas' own wording names its subject and ends in a full stop; zod's does neither.
    const summary = message?.endsWith('.') ? message : `${field || 'The request'}: ${message}.`;
    return new Refusal(422, 'invalid', summary, Object.fromEntries(problems.reverse()));
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal(413, 'too-large', 'That is too large to send.');
  if (status === 429)
    return new Refusal(429, 'too-often', 'Too many requests from here. Wait a little, then try again.');
  if (status === 403 || status === 404) return notFound('page');
  return status < 500 ? new Refusal(422, 'unreadable', `We couldn't read that request: ${error.message}`) : null;
}

type Problem = Pick<Refusal, 'code' | 'message' | 'fields'> & { status: number };

/** What to tell the caller. A fault of our own is logged, and its details kept from them. */
export function refusalFor(error: FastifyError, request: FastifyRequest): Problem {
  const refusal = asRefusal(error);
  if (refusal) return refusal;
  request.log.error({ err: withoutParameters(error), route: request.routeOptions.url });
  return { status: 500, code: 'server-fault', message: 'Something went wrong on the server. Try again.' };
}

export function replyWithRefusal(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message, fields } = refusalFor(error, request);
  return reply.code(status).send({ code, message, fields });
}
