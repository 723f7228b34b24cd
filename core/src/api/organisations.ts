import * as z from 'zod';
import { isValidAbn } from '../text/abn';
import { Id, line, TimeZone } from './common';

export const OrganisationType = z.enum(['club', 'school', 'organiser'], 'Choose a type.');
export type OrganisationType = z.infer<typeof OrganisationType>;

export const Role = z.enum(['admin', 'judge', 'instructor', 'editor', 'member']);
export type Role = z.infer<typeof Role>;

const Abn = z
  .string()
  .max(20)
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .refine((digits) => digits === '' || isValidAbn(digits), 'That is not a valid ABN. Check its 11 digits.');

export const NewOrganisation = z.object({
  name: line('a name'),
  type: OrganisationType,
  timezone: TimeZone,
  gstRegistered: z.boolean(),
  abn: Abn.optional(),
});
export type NewOrganisation = z.infer<typeof NewOrganisation>;

export const Organisation = z.object({
  id: Id,
  slug: z.string(),
  name: z.string(),
  type: OrganisationType,
  timezone: TimeZone,
  gstRegistered: z.boolean(),
  abn: z.string().nullable(),
});
export type Organisation = z.infer<typeof Organisation>;

export const Membership = z.object({
  orgId: Id,
  role: Role,
  organisation: Organisation.pick({ name: true, slug: true, type: true, timezone: true }),
});
export type Membership = z.infer<typeof Membership>;
