import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { publications } from '../../database/schema/results';
import type { Context } from '../context';

export type Publication = typeof publications.$inferSelect;

export async function currentPublications({ db }: Context, classIds: string[]): Promise<Publication[]> {
  return db
    .select()
    .from(publications)
    .where(and(isAnyOf(publications.classId, classIds), eq(publications.current, true)));
}

export function hasChangedSince(publication: Publication | null, live: { fingerprint: string }): boolean {
  return publication !== null && publication.fingerprint !== live.fingerprint;
}
