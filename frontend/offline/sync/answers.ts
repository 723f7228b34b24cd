import { RefusalReply } from '@equestrian/core/api/common';
import type * as z from 'zod';
import type { Answer } from '../ports';

type Heard<Body> =
  | { kind: 'reply'; body: Body }
  | { kind: 'refusal'; status: number; message: string }
  /** Nothing answered, or something that is not our server did. */
  | { kind: 'silence' };

/** Believes only our own JSON, whatever the status says. */
export async function hear<Body>(schema: z.ZodType<Body>, call: Promise<Answer>): Promise<Heard<Body>> {
  const answer = await call.catch(() => null);
  if (!answer) return { kind: 'silence' };
  const { status, body } = answer;
  const reply = status === 200 ? schema.safeParse(body) : null;
  if (reply?.success) return { kind: 'reply', body: reply.data };
  const refusal = status >= 400 ? RefusalReply.safeParse(body).data : undefined;
  return refusal ? { kind: 'refusal', status, message: refusal.message } : { kind: 'silence' };
}
