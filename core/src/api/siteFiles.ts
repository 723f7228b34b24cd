import * as z from 'zod';
import { Id, Instant, line, PageQuery } from './common';

export const FileKind = z.enum(['picture', 'document']);
export type FileKind = z.infer<typeof FileKind>;

const MEGABYTE = 1024 * 1024;
export const UPLOAD_LIMITS: Record<FileKind, { bytes: number; refusal: string }> = {
  picture: { bytes: 15 * MEGABYTE, refusal: 'A picture can be up to 15 MB. Choose a smaller copy of it.' },
  document: { bytes: 25 * MEGABYTE, refusal: 'A PDF can be up to 25 MB. Save it at a reduced size, then try again.' },
};

/** A document is on the site as soon as it is uploaded. A picture is seen only by those who can see where it is used. */
export const UploadQuery = z.object({ kind: FileKind, membersOnly: z.stringbool().default(false) });
export type UploadQuery = z.infer<typeof UploadQuery>;

export const SiteFile = z.object({
  id: Id,
  kind: FileKind,
  title: z.string(),
  membersOnly: z.boolean(),
  bytes: z.int(),
  createdAt: Instant,
  /** A picture's path on the server, for the editor. It needs no sign-in and lasts at least an hour. */
  previewUrl: z.string().nullable(),
});
export type SiteFile = z.infer<typeof SiteFile>;

export const FileQuery = PageQuery.extend({ kind: FileKind });
export type FileQuery = z.infer<typeof FileQuery>;

export const DocumentChange = z.object({ title: line('a title'), membersOnly: z.boolean() });
export type DocumentChange = z.infer<typeof DocumentChange>;
