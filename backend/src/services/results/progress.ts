import type { Page } from '@equestrian/core/api/common';
import type { ClassProgress } from '@equestrian/core/api/results';
import { eq } from 'drizzle-orm';
import { classes } from '../../database/schema/events';
import type { Account } from '../../policies/actor';
import { managedEvent } from '../../policies/organisers';
import type { Context } from '../context';
import { collatorFor } from './collation';
import { currentPublications, hasChangedSince } from './publications';

export async function listProgress(context: Context, account: Account, eventId: string): Promise<Page<ClassProgress>> {
  await managedEvent(context.db, account, eventId);
  const eventClasses = await context.db
    .select()
    .from(classes)
    .where(eq(classes.eventId, eventId))
    .orderBy(classes.startTime, classes.name);
  const classIds = eventClasses.map(({ id }) => id);
  const published = await currentPublications(context, classIds);
  const collate = await collatorFor(context, classIds);
  const items = eventClasses.map((theClass): ClassProgress => {
    const live = collate(theClass);
    const publication = published.find(({ classId }) => classId === theClass.id) ?? null;
    return {
      ...live,
      classId: theClass.id,
      sheetsIn: live.rows.reduce((sum, { judges }) => sum + judges.length, 0),
      publication,
      changedSincePublished: hasChangedSince(publication, live),
    };
  });
  return { items, next: null };
}
