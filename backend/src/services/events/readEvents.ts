import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { EventSearch, EventWithClasses, ListedEvent } from '@equestrian/core/api/events';
import { and, asc, desc, eq, getTableColumns, or, type SQL } from 'drizzle-orm';
import { contains } from '../../database/queries';
import { classes, events } from '../../database/schema/events';
import { organisations } from '../../database/schema/organisations';
import type { Account } from '../../policies/actor';
import { isAdmin, requireAdmin } from '../../policies/organisers';
import { eventIsPublic } from '../../policies/visibility';
import { found, notFound } from '../../refusal';
import type { Context } from '../context';
import { page, type Pageable } from '../paging';
import { classesWhere } from './classes';

export function eventsWhere(
  { db }: Context,
  where: SQL | undefined,
  order: SQL = desc(events.startDate),
): Pageable<ListedEvent> {
  return db
    .select({ ...getTableColumns(events), organisation: { name: organisations.name, slug: organisations.slug } })
    .from(events)
    .innerJoin(organisations, eq(organisations.id, events.orgId))
    .where(where)
    .orderBy(order, events.id);
}

export function searchOpenEvents(context: Context, { q, ...query }: EventSearch): Promise<Page<ListedEvent>> {
  const matches = q
    ? or(contains(events.name, q), contains(events.venue, q), contains(organisations.name, q))
    : undefined;
  return page(eventsWhere(context, and(eq(events.status, 'open'), matches), asc(events.startDate)), query);
}

export async function listOrganisationEvents(
  context: Context,
  account: Account,
  orgId: string,
  query: PageQuery,
): Promise<Page<ListedEvent>> {
  await requireAdmin(context.db, account, orgId);
  return page(eventsWhere(context, eq(events.orgId, orgId)), query);
}

export async function readEvent(context: Context, account: Account, eventId: string): Promise<EventWithClasses> {
  const { db } = context;
  const isThisEvent = eq(events.id, eventId);
  const event = found(await eventsWhere(context, isThisEvent), 'event');
  const isPublic = (await db.$count(events, and(isThisEvent, eventIsPublic))) > 0;
  if (!isPublic && !(await isAdmin(db, account, event.orgId))) throw notFound('event');
  return { ...event, classes: await classesWhere(context, eq(classes.eventId, eventId)) };
}
