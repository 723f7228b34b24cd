import * as z from 'zod';
import { Email, Id } from './common';

/** `id` is the account's. */
export const ClubMember = z.object({
  id: Id,
  name: z.string(),
  email: z.string(),
  emailProved: z.boolean(),
  standing: z.enum(['asked', 'member']),
});
export type ClubMember = z.infer<typeof ClubMember>;

export const PersonParams = z.object({ id: Id, personId: Id });

export const EditorInvitation = z.object({ email: Email });
export type EditorInvitation = z.infer<typeof EditorInvitation>;

/** `active` once an account has proved the address. */
export const SiteEditor = z.object({ id: Id, email: z.string(), active: z.boolean() });
export type SiteEditor = z.infer<typeof SiteEditor>;
