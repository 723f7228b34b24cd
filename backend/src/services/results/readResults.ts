import type { ClassResults } from '@equestrian/core/api/results';
import type { Account } from '../../policies/actor';
import { findClass, isAdmin, type ClassInEvent } from '../../policies/organisers';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import { collateLive } from './collation';
import { currentPublications, hasChangedSince } from './publications';
import { withNames } from './withNames';

function headingOf({ theClass, event }: ClassInEvent): Pick<ClassResults, 'classId' | 'className' | 'event'> {
  return { classId: theClass.id, className: theClass.name, event };
}

/** What anyone may see: the class as last published, or null. */
export async function publishedResults(context: Context, inEvent: ClassInEvent): Promise<ClassResults | null> {
  const [publication] = await currentPublications(context, [inEvent.theClass.id]);
  if (!publication) return null;
  return {
    ...headingOf(inEvent),
    publication,
    positions: publication.positions,
    rows: await withNames(context, publication.rows),
  };
}

export async function organiserResults(context: Context, inEvent: ClassInEvent): Promise<ClassResults> {
  const [publication = null] = await currentPublications(context, [inEvent.theClass.id]);
  const { positions, rows, ...review } = await collateLive(context, inEvent.theClass);
  const changedSincePublished = hasChangedSince(publication, review);
  return {
    ...headingOf(inEvent),
    publication,
    positions,
    rows: await withNames(context, rows),
    review: { ...review, changedSincePublished },
  };
}

export async function readResults(
  context: Context,
  account: Account,
  classId: string,
  asPublished: boolean,
): Promise<ClassResults> {
  const inEvent = await findClass(context.db, classId);
  if (!asPublished && (await isAdmin(context.db, account, inEvent.event.orgId)))
    return organiserResults(context, inEvent);
  const results = await publishedResults(context, inEvent);
  if (!results) throw new Refusal(404, 'not-published', "These results aren't published yet.");
  return results;
}
