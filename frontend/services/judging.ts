import type { SyncRequest } from '@equestrian/core/api/sheets';
import { request, type Call } from './client';
import { Refusal } from './errors';
import { gzipped } from './gzipped';
import { checkHealth } from './health';

interface Answer {
  status: number;
  body: unknown;
}

/** The sender decides what a refusal means for each sheet, so it gets one as an answer. */
async function answerTo(call: Call): Promise<Answer> {
  try {
    return { status: 200, body: await request(call) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, body: { code: error.code, message: error.message } };
  }
}

/** Each call names its token, because a shared tablet sends for judges who are not signed in on it just now. */
export const judgingTransport = {
  health: async (): Promise<Answer> => ({ status: 200, body: await checkHealth() }),

  assignedEvents: (token: string): Promise<Answer> =>
    answerTo({ url: '/judging/events', token, params: { limit: 1000 } }),

  download: (token: string, eventId: string, whole: boolean, onProgress: (share: number) => void): Promise<Answer> =>
    answerTo({
      url: `/events/${eventId}/sheets`,
      token,
      params: whole ? { whole } : {},
      // A compressed reply has no known length, or one that the bytes received overrun.
      onDownloadProgress: ({ progress }) => onProgress(Math.min(1, progress ?? 0.5)),
    }),

  sync: (token: string, batch: SyncRequest): Promise<Answer> =>
    answerTo({ method: 'POST', url: '/sheets/sync', token, ...gzipped(batch) }),
};
