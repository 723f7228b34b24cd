import * as z from 'zod';
import { DISCIPLINES, EVENT_STATUSES } from '../events/status';
import { PANEL_ROUNDINGS, TIE_BREAKS } from '../scoring/vocabulary';
import { STATES } from '../time/zones';
import { Day, freeText, Id, Instant, line, PageQuery, TimeZone, WebAddress, wholeNumber } from './common';

export const BridleNo = wholeNumber(1, 99_999);

export const EventDetails = z.object({
  name: line('a name'),
  venue: line('a venue', 200),
  state: z.enum(STATES, 'Choose a state.'),
  discipline: z.enum(DISCIPLINES, 'Choose a discipline.'),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  timezone: TimeZone,
  startDate: Day,
  endDate: Day,
  bridleStart: BridleNo,
  /** Where entries are taken, if not in this app. */
  entryUrl: WebAddress.optional(),
});
export type EventDetails = z.infer<typeof EventDetails>;

export const NewEvent = EventDetails.extend({ orgId: Id });
export type NewEvent = z.infer<typeof NewEvent>;

export const EventChange = EventDetails.extend({ status: z.enum(EVENT_STATUSES) }).partial();
export type EventChange = z.infer<typeof EventChange>;

export const ShowEvent = NewEvent.extend({ id: Id, status: z.enum(EVENT_STATUSES) });
export type ShowEvent = z.infer<typeof ShowEvent>;

export const EventSearch = PageQuery.extend({ q: freeText(120).trim().optional() });
export type EventSearch = z.infer<typeof EventSearch>;

export const NewClass = z.object({
  name: line('a name'),
  testId: Id.nullish(),
  arena: line('an arena', 60),
  feeCents: wholeNumber(0, 1_000_000),
  capacity: wholeNumber(1, 10_000),
  closesAt: Instant,
  startTime: Instant,
  intervalMin: wholeNumber(1, 120),
  tieBreak: z.enum(TIE_BREAKS).optional(),
  panelRounding: z.enum(PANEL_ROUNDINGS).optional(),
});
export type NewClass = z.infer<typeof NewClass>;

export const ClassChange = NewClass.partial();
export type ClassChange = z.infer<typeof ClassChange>;

export const ShowClass = NewClass.required().extend({
  id: Id,
  eventId: Id,
  testId: Id.nullable(),
  testName: z.string().nullable(),
  /** Confirmed entries. */
  rides: z.int(),
  resultsPublished: z.boolean(),
});
export type ShowClass = z.infer<typeof ShowClass>;

export const ListedEvent = ShowEvent.extend({ organisation: z.object({ name: z.string(), slug: z.string() }) });
export type ListedEvent = z.infer<typeof ListedEvent>;

export const EventWithClasses = ListedEvent.extend({ classes: z.array(ShowClass) });
export type EventWithClasses = z.infer<typeof EventWithClasses>;
