import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { OwnEntry } from '@equestrian/core/api/entries';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { entries, riders } from '../../database/schema/entries';
import { classes, events } from '../../database/schema/events';
import type { Account } from '../../policies/actor';
import { classIsPublished } from '../../policies/visibility';
import { found } from '../../refusal';
import type { Context } from '../context';
import { page } from '../paging';
import { currentPublications } from '../results/publications';
import { withNames } from '../results/withNames';
import { ridesWhere, type Ride } from './rides';

/** A start list in a draft event is still the organiser's own business, until its class has results. */
function visibleTo(account: Account): SQL | undefined {
  const isAnnounced = sql`exists (select from ${events} where ${events.id} = ${entries.eventId} and ${events.status} <> 'draft')`;
  return and(eq(riders.accountId, account.userId), or(isAnnounced, classIsPublished));
}

async function asRiderSees(context: Context, rides: Ride[]): Promise<OwnEntry[]> {
  const classIds = rides.map(({ classId }) => classId);
  const places = await context.db
    .select({ id: classes.id, className: classes.name, arena: classes.arena, event: events })
    .from(classes)
    .innerJoin(events, eq(events.id, classes.eventId))
    .where(isAnyOf(classes.id, classIds));
  const entryIds = new Set(rides.map(({ id }) => id));
  const frozen = (await currentPublications(context, classIds)).flatMap(({ rows, provisional }) =>
    rows.filter(({ entryId }) => entryIds.has(entryId)).map((row) => ({ ...row, provisional })),
  );
  const results = await withNames(context, frozen);

  return rides.map((ride) => ({
    ...found(
      places.filter(({ id }) => id === ride.classId),
      'class',
    ),
    ...ride,
    // A number shows once the health declaration is in. Imported entries were declared elsewhere.
    bridleNo: ride.imported ? ride.bridleNo : null,
    result: results.find(({ entryId }) => entryId === ride.id) ?? null,
  }));
}

export async function listOwnEntries(
  context: Context,
  account: Account,
  query: PageQuery,
  only?: SQL,
): Promise<Page<OwnEntry>> {
  const { items, next } = await page(ridesWhere(context, and(visibleTo(account), only)), query);
  return { items: await asRiderSees(context, items), next };
}

export async function readOwnEntry(context: Context, account: Account, entryId: string): Promise<OwnEntry> {
  const rides = await ridesWhere(context, and(eq(entries.id, entryId), visibleTo(account)));
  return found(await asRiderSees(context, rides), 'entry');
}
