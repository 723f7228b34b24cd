import * as z from 'zod';
import { ZONES, type Zone } from '../time/zones';

export const Id = z.uuid();
export const IdParams = z.object({ id: Id });
const FOUR_DIGIT_YEAR = [/^[12]/, 'Check the year.'] as const;
export const Instant = z.iso.datetime({ offset: true, error: 'Enter a date and time.' }).regex(...FOUR_DIGIT_YEAR);
export const Day = z.iso.date('Enter a date.').regex(...FOUR_DIGIT_YEAR);
export const TimeZone = z.enum(Object.keys(ZONES) as Zone[], 'Choose an Australian time zone.');

// PostgreSQL cannot store a NUL or half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/gu;

/** Text as typed, made storable. */
export function freeText(max: number): z.ZodString {
  return z
    .string('Enter some text.')
    .max(max, `Use at most ${max} characters.`)
    .overwrite((text) => text.replace(UNSTORABLE, '').normalize('NFC'));
}

export function optionalLine(max: number): z.ZodString {
  return freeText(max).overwrite((text) => text.replace(/\s+/g, ' ').trim());
}

/** One required line, such as a name. */
export function line(what: string, max = 120): z.ZodString {
  return optionalLine(max).min(1, `Enter ${what}.`);
}

/** An http or https address, or "". People leave the scheme off, so "www.example.org" will do. */
export const WebAddress = optionalLine(500)
  .overwrite((typed) => (/^[\w-]+\.[^:/]+(\/|$)/.test(typed) ? `https://${typed}` : typed))
  .regex(/^(https?:\/\/[\w-]+(\.[\w-]+)+(:\d+)?([/?#]\S*)?)?$/i, 'Enter a web address, such as www.example.org.');

export function wholeNumber(min: number, max: number): z.ZodInt {
  const error = `Enter a whole number from ${min} to ${max}.`;
  return z.int(error).min(min, error).max(max, error);
}

export const Email = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Enter an email address, such as name@example.com.');

/** A path inside the app. Never another site, so a link cannot send someone away after sign-in. */
export const AppPath = z
  .string()
  .max(300)
  .regex(/^\/(?!\/)[\w\-./?=&%]*$/, 'Use a path inside the app, such as /entry/123.');

export const PageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(1000).default(100),
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'Use the "next" value of the previous page.')
    .optional(),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const RefusalReply = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalReply = z.infer<typeof RefusalReply>;

export const ServerIdentity = z.object({
  serverId: Id,
  /** Changes when the server is restored from a backup, which makes tablets send everything again. */
  epoch: Id,
});
export type ServerIdentity = z.infer<typeof ServerIdentity>;

export const Health = ServerIdentity.extend({
  status: z.literal('ok'),
  demo: z.boolean(),
  sendsMail: z.boolean(),
  /** The server's clock. A tablet's own may be wrong. */
  now: Instant,
});
export type Health = z.infer<typeof Health>;
