import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { EntryChange, ListedEntry } from '@equestrian/core/api/entries';
import { eq } from 'drizzle-orm';
import { isUniqueViolation, theRow } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import type { Account } from '../../policies/actor';
import { managedClass, managedEvent } from '../../policies/organisers';
import { conflict, found } from '../../refusal';
import { transact, type Context, type Work } from '../context';
import { refuseIfCompleted } from '../events/saveEvent';
import { page } from '../paging';
import { ridesWhere } from './rides';

export async function listEntries(
  context: Context,
  account: Account,
  eventId: string,
  query: PageQuery,
): Promise<Page<ListedEntry>> {
  await managedEvent(context.db, account, eventId);
  return page(ridesWhere(context, eq(entries.eventId, eventId)), query);
}

export async function updateEntry({ db }: Work, entryId: string, change: EntryChange): Promise<void> {
  await db
    .update(entries)
    .set({ id: entryId, ...change })
    .where(eq(entries.id, entryId))
    .catch((error: unknown) => {
      throw isUniqueViolation(error)
        ? conflict('already-entered', 'That rider and horse have since entered this class again.')
        : error;
    });
}

export function changeEntry(
  context: Context,
  account: Account,
  entryId: string,
  change: EntryChange,
): Promise<ListedEntry> {
  return transact(context, async (work) => {
    const isThisEntry = eq(entries.id, entryId);
    const { classId } = found(await work.db.select().from(entries).where(isThisEntry), 'entry');
    refuseIfCompleted((await managedClass(work.db, account, classId, { lock: true })).event);
    await updateEntry(work, entryId, change);
    return theRow(await ridesWhere(work, isThisEntry));
  });
}
