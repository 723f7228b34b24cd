import * as z from 'zod';
import { freeText, Id, Instant, optionalLine, PageQuery } from './common';
import { AtRevision, Revised, SiteTheme } from './sites';

/** A page has a place in the menu. News is listed by date. */
export const PostKind = z.enum(['page', 'news']);
export type PostKind = z.infer<typeof PostKind>;

export const PostDraft = z.object({
  /** May be empty until it is published. The post's address is made from it. */
  title: optionalLine(120),
  /** Markdown. Any HTML in it is shown as text. */
  body: freeText(50_000),
  pictureId: Id.nullable(),
  /** Switching this on hides a published post at once. Switching it off waits for Publish. */
  membersOnly: z.boolean(),
});
export type PostDraft = z.infer<typeof PostDraft>;

export const NewPost = z.object({ kind: PostKind, draft: PostDraft });
export type NewPost = z.infer<typeof NewPost>;

export const DraftChange = AtRevision.extend({ draft: PostDraft });
export type DraftChange = z.infer<typeof DraftChange>;

export const ListedPost = Revised.extend({
  id: Id,
  kind: PostKind,
  title: z.string(),
  membersOnly: z.boolean(),
  /** `changed` is published, with a draft that differs. */
  status: z.enum(['draft', 'published', 'changed']),
  /** Inside the site. Null unless it is published. */
  path: z.string().nullable(),
  /** When it was first published. */
  publishedAt: Instant.nullable(),
});
export type ListedPost = z.infer<typeof ListedPost>;

export const Post = ListedPost.extend({ orgId: Id, draft: PostDraft });
export type Post = z.infer<typeof Post>;

export const PostQuery = PageQuery.extend({ kind: PostKind });
export type PostQuery = z.infer<typeof PostQuery>;

export const PostVersion = z.object({ id: Id, draft: PostDraft, publishedBy: z.string(), publishedAt: Instant });
export type PostVersion = z.infer<typeof PostVersion>;

export const Restore = AtRevision.extend({ versionId: Id });
export type Restore = z.infer<typeof Restore>;

/** Pages that are left out keep their order, after these. */
export const MenuOrder = z.object({ ids: z.array(Id).max(200) });

/** Shows `post`, or else `page` (home unless told), in `theme`, or else the saved one. */
export const PreviewRequest = z.object({
  theme: SiteTheme.optional(),
  post: NewPost.optional(),
  page: z.enum(['home', 'contact']).optional(),
});
export type PreviewRequest = z.infer<typeof PreviewRequest>;

/** A whole document with no script. Its pictures and fonts are paths on the server. */
export const Preview = z.object({ html: z.string() });
export type Preview = z.infer<typeof Preview>;
