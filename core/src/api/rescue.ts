import * as z from 'zod';
import { Id, Instant } from './common';
import { SheetUpload, Signature } from './sheets';

export const RESCUE_KIND = 'equestrian-rescue';
export const RESCUE_VERSION = 1;

export const RescuedSheet = z.object({
  /** For people, and for a sheet whose ride the server no longer has. */
  ride: z.object({
    className: z.string(),
    bridleNo: z.int().nullable(),
    riderName: z.string(),
    horseName: z.string(),
  }),
  /** What the tablet would send, in order: a draft, or a submission and its amendments. Each names who judged. */
  uploads: z.array(SheetUpload),
  /** Marks that the tablet would not send: an unfinished amendment, or a version set aside. Never counted. */
  otherVersions: z.array(SheetUpload),
});
export type RescuedSheet = z.infer<typeof RescuedSheet>;

export const RescuedEvent = z.object({
  serverId: Id,
  eventId: Id,
  /** Null when the tablet could no longer read its download. */
  eventName: z.string().nullable(),
  /** Null when the tablet held the whole event. */
  judgeId: Id.nullable(),
  sheets: z.array(RescuedSheet),
  signatures: z.array(Signature),
});
export type RescuedEvent = z.infer<typeof RescuedEvent>;

/** Every sheet on one device, sent or not. Importing it twice, or after the device has synced, changes nothing. */
export const RescueFile = z.object({
  kind: z.literal(RESCUE_KIND, 'This is not a rescue file.'),
  version: z.literal(RESCUE_VERSION, 'This rescue file comes from a newer version of the app.'),
  deviceId: Id,
  createdAt: Instant,
  events: z.array(RescuedEvent),
  /** Stored sheets that the device could not make sense of, as found. `text` is null when the read itself failed. */
  unreadable: z.array(z.object({ key: z.string(), text: z.string().nullable() })),
});
export type RescueFile = z.infer<typeof RescueFile>;

export const RESCUE_BYTE_LIMIT = 20 * 1024 * 1024;
export const RESCUE_TOO_LARGE = 'That file is over 20 MB, so it is not a rescue file.';

/** What became of one upload. `words` is a judge's sheet whose marks were already in; `known` changed nothing. */
export const RescueResult = z.enum(['counted', 'flagged', 'words', 'known', 'draft', 'refused']);
export type RescueResult = z.infer<typeof RescueResult>;

export const RescueReport = z.object({
  sheets: z.array(RescuedSheet.shape.ride.extend({ result: RescueResult, message: z.string().optional() })),
  /** What the file holds that was not imported: unfinished amendments and versions set aside, damaged sheets, other events. */
  otherVersions: z.int(),
  unreadable: z.int(),
  otherEvents: z.array(z.string()),
});
export type RescueReport = z.infer<typeof RescueReport>;
