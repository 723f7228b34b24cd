import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { OwnEntry } from '@equestrian/core/api/entries';
import type { ClassResults } from '@equestrian/core/api/results';
import { DAY, later } from '@equestrian/core/time/durations';
import { calendarDay } from '@equestrian/core/time/zones';
import { and, desc, eq, exists, getTableColumns, gte, inArray, ne, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import { classes, events } from '../../database/schema/events';
import { publications } from '../../database/schema/results';
import type { Account } from '../../policies/actor';
import { findClass, type EventRow } from '../../policies/organisers';
import { classIsPublished } from '../../policies/visibility';
import { notFound } from '../../refusal';
import type { Context } from '../context';
import { listOwnEntries } from '../entries/ownEntries';
import { page } from '../paging';
import { publishedResults } from '../results/readResults';
import type { SiteOwner } from './clubs';

/** `closesAt` is when its last class closes. */
export type ComingEvent = EventRow & { closesAt: string | null; isTakingEntries: boolean };
export type EventWithResults = EventRow & { classes: { id: string; name: string; provisional: boolean }[] };

function announcedSince(context: Context, club: SiteOwner, daysAgo: number): SQL | undefined {
  const day = calendarDay(later(context.now(), -daysAgo * DAY), club.timezone);
  return and(eq(events.orgId, club.id), ne(events.status, 'draft'), gte(events.endDate, day));
}

export async function comingEvents(context: Context, club: SiteOwner, query: PageQuery): Promise<Page<ComingEvent>> {
  const { db } = context;
  const isToCome = and(announcedSince(context, club, 0), ne(events.status, 'completed'));
  const { items, next } = await page(
    db.select().from(events).where(isToCome).orderBy(events.startDate, events.id),
    query,
  );
  const closings = await db
    .selectDistinctOn([classes.eventId], { eventId: classes.eventId, closesAt: classes.closesAt })
    .from(classes)
    .where(
      isAnyOf(
        classes.eventId,
        items.map(({ id }) => id),
      ),
    )
    .orderBy(classes.eventId, desc(classes.closesAt));
  const withClosing = (event: EventRow): ComingEvent => {
    const closesAt = closings.find(({ eventId }) => eventId === event.id)?.closesAt ?? null;
    const isInTime = closesAt ? new Date(closesAt) > context.now() : event.entryUrl !== '';
    return { ...event, closesAt, isTakingEntries: event.status === 'open' && isInTime };
  };
  return { items: items.map(withClosing), next };
}

/** The past year's too, so that an event does not vanish from someone's calendar the day after. */
export async function calendarEvents(context: Context, club: SiteOwner): Promise<EventRow[]> {
  return context.db
    .select()
    .from(events)
    .where(announcedSince(context, club, 365))
    .orderBy(events.startDate);
}

export async function eventsWithResults(
  { db }: Context,
  orgId: string,
  query: PageQuery,
): Promise<Page<EventWithResults>> {
  const hasResults = exists(
    db
      .select()
      .from(classes)
      .where(and(eq(classes.eventId, events.id), classIsPublished)),
  );
  const latest = db
    .select()
    .from(events)
    .where(and(eq(events.orgId, orgId), hasResults))
    .orderBy(desc(events.startDate), events.id);
  const { items, next } = await page(latest, query);
  if (items.length === 0) return { items: [], next };
  const published = await db
    .select({ ...getTableColumns(classes), provisional: publications.provisional })
    .from(classes)
    .innerJoin(publications, and(eq(publications.classId, classes.id), eq(publications.current, true)))
    .where(
      isAnyOf(
        classes.eventId,
        items.map(({ id }) => id),
      ),
    )
    .orderBy(classes.startTime, classes.name);
  const withClasses = (event: EventRow): EventWithResults => ({
    ...event,
    classes: published.filter(({ eventId }) => eventId === event.id),
  });
  return { items: items.map(withClasses), next };
}

export async function classResults(context: Context, orgId: string, classId: string): Promise<ClassResults> {
  const inEvent = await findClass(context.db, classId);
  const results = inEvent.event.orgId === orgId && (await publishedResults(context, inEvent));
  if (!results) throw notFound('class');
  return results;
}

/** The visitor's entries at this club's coming events, and at those of the past week. */
export async function ownEntriesAt(context: Context, account: Account, club: SiteOwner): Promise<OwnEntry[]> {
  const recent = context.db
    .select({ id: events.id })
    .from(events)
    .where(announcedSince(context, club, 7));
  const atThisClub = and(inArray(entries.eventId, recent), ne(entries.status, 'released'));
  return (await listOwnEntries(context, account, { limit: 50 }, atThisClub)).items;
}
