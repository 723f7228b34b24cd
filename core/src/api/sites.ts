import * as z from 'zod';
import { AppPath, Email, freeText, Id, Instant, line, optionalLine, PageQuery, WebAddress } from './common';
import { Organisation } from './organisations';

export const SITE_LAYOUTS = ['classic', 'bold'] as const;
export type SiteLayout = (typeof SITE_LAYOUTS)[number];

export const Colour = z
  .string('Choose a colour.')
  .trim()
  .toLowerCase()
  .overwrite((typed) => typed.replace(/^#?/, '#').replace(/^#(\w)(\w)(\w)$/, '#$1$1$2$2$3$3'))
  .regex(/^#[0-9a-f]{6}$/, 'Enter a colour such as #1f5c46.');

export const SiteContact = z.object({
  role: optionalLine(60),
  name: line('a name'),
  email: z.union([z.string().trim().length(0), Email], 'Enter an email address, such as name@example.com.'),
  phone: optionalLine(24).regex(/^(\+?[\d ()-]{6,})?$/, 'Enter a phone number, such as 0491 570 156.'),
});
export type SiteContact = z.infer<typeof SiteContact>;

export const Sponsor = z.object({ name: line('a name'), url: WebAddress, logoId: Id.nullable() });
export type Sponsor = z.infer<typeof Sponsor>;

/** Everything about a site but its posts and files. Text that is left out is "". Saving it is publishing it. */
export const SiteTheme = z.object({
  layout: z.enum(SITE_LAYOUTS, 'Choose a layout.'),
  brand: Colour,
  accent: Colour,
  logoId: Id.nullable(),
  bannerId: Id.nullable(),
  tagline: optionalLine(140),
  /** The home page's opening words, in plain paragraphs. */
  welcome: freeText(1500),
  /** Where the grounds are. */
  address: freeText(300),
  contacts: z.array(SiteContact).max(20, 'List at most 20 contacts.'),
  sponsors: z.array(Sponsor).max(30, 'List at most 30 sponsors.'),
});
export type SiteTheme = z.infer<typeof SiteTheme>;

/** The revision that a change was made to. If another has been saved since, the reply is 409 `edited-elsewhere`. */
export const AtRevision = z.object({ revision: z.int32().min(0) });
export const Revised = AtRevision.extend({ changedBy: z.string().nullable(), changedAt: Instant });

export const ThemeChange = AtRevision.extend({ theme: SiteTheme });
export type ThemeChange = z.infer<typeof ThemeChange>;

/** A club as anyone may know it. `standing` is the caller's own. */
export const Club = Organisation.pick({ id: true, slug: true, name: true, type: true }).extend({
  tagline: z.string(),
  brand: z.string(),
  /** A path on the server. */
  logoUrl: z.string().nullable(),
  standing: z.enum(['visitor', 'asked', 'member']),
});
export type Club = z.infer<typeof Club>;

export const ClubSearch = PageQuery.extend({ q: freeText(120).trim().optional() });
export type ClubSearch = z.infer<typeof ClubSearch>;

const KnownSlug = z.string().regex(/^[\w-]{1,80}$/);
export const SlugParams = z.object({ slug: KnownSlug });

export const Site = Organisation.pick({ id: true, slug: true, name: true }).extend({
  ...Revised.shape,
  theme: SiteTheme,
  /** The public address. */
  url: z.string(),
});
export type Site = z.infer<typeof Site>;

export const ClubRename = z.object({
  name: line('a name'),
  slug: z
    .string('Enter an address.')
    .trim()
    .toLowerCase()
    .max(70, 'Use at most 70 characters.')
    .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use letters, digits and hyphens, such as wattle-creek.'),
});
export type ClubRename = z.infer<typeof ClubRename>;

export const SiteSessionRequest = z.object({
  orgId: Id,
  /** Where to land, inside the site, such as /news. */
  path: AppPath.refine((path) => !/(\.|%2e){2}/i.test(path), 'Use a path inside the site, such as /news.').optional(),
});
export type SiteSessionRequest = z.infer<typeof SiteSessionRequest>;

/** `url` works once, for 60 seconds. `id` is for ending the visit. */
export const SiteSession = z.object({ id: Id, url: z.string() });
export type SiteSession = z.infer<typeof SiteSession>;
