import * as z from 'zod';
import { Id, Instant, pageOf } from './common';

export const Notice = z.object({
  id: Id,
  title: z.string(),
  body: z.string(),
  /** The screen that it opens. */
  path: z.string(),
  createdAt: Instant,
  read: z.boolean(),
});
export type Notice = z.infer<typeof Notice>;

export const Notices = pageOf(Notice).extend({ unread: z.int() });
export type Notices = z.infer<typeof Notices>;

export const NoticesRead = z.object({ ids: z.array(Id).max(1000) });

interface ResultsNews {
  eventId: string;
  classId: string;
  title: string;
  path: string;
}

/** What the server sends over socket.io, at `/api/socket`, to a client that gave `auth: { token }`. */
export interface PushMessages {
  'results:published': ResultsNews;
  'results:withdrawn': ResultsNews;
  /** To the event's organisers, when a sheet or a flag changes, or a tablet signs in. */
  'sheets:changed': { eventId: string };
  /** To the same people, when a tablet makes contact. Only these arenas' live desks need reading again. */
  'desk:changed': { eventId: string; arenas: string[] };
}
export type PushName = keyof PushMessages;
