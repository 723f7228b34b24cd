import { slugify } from '@equestrian/core/text/slug';
import type { FastifyReply } from 'fastify';
import type { FileFacts } from '../services/clubSites/fileAccess';

export function sendFile(reply: FastifyReply, { kind, title }: FileFacts, content: Buffer): FastifyReply {
  if (kind === 'picture') return reply.type('image/webp').send(content);
  return reply
    .type('application/pdf')
    .header('content-disposition', `inline; filename="${slugify(title) || 'document'}.pdf"`)
    .header('content-security-policy', "script-src 'none'; frame-ancestors 'self'")
    .send(content);
}
