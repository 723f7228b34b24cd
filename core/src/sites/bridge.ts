import * as z from 'zod';
import { AppPath, Id } from '../api/common';

/** What a club's page tells the app that shows it, as JSON text. Each `path` but a screen's is inside the site. */
export const BridgeMessage = z.discriminatedUnion('type', [
  /** On every page shown. `signedIn` is false once the cookie has expired or its session has ended. */
  z.object({ type: z.literal('page'), path: z.string(), title: z.string(), signedIn: z.boolean() }),
  /** The token was expired or spent. That reply's status is 401, which an iframe's parent cannot see. */
  z.object({ type: z.literal('refused') }),
  /** A link to one of the app's own screens: an event, an entry, results or another club. */
  z.object({ type: z.literal('screen'), path: AppPath }),
  /** A PDF, which the app fetches with its own token. */
  z.object({ type: z.literal('document'), id: Id, title: z.string() }),
  z.object({ type: z.literal('outside'), url: z.string().regex(/^(https?|webcal|mailto|tel):/) }),
]);
export type BridgeMessage = z.infer<typeof BridgeMessage>;
