import type { SheetContent } from '@equestrian/core/api/sheets';
import { contentKey } from '@equestrian/core/sheets/content';
import { eq, sql, type SQL } from 'drizzle-orm';
import { inBatches } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import { countedSheets, flags, sheetVersions } from '../../database/schema/sheets';
import { sha256 } from '../accounts/secrets';
import type { Context, Work } from '../context';

export type VersionRow = typeof sheetVersions.$inferSelect;
export type NewVersion = typeof sheetVersions.$inferInsert & { id: string };

export const hashContent = (content: SheetContent): string => sha256(contentKey(content));

/** `where` may use countedSheets, sheetVersions and entries. */
export async function countedVersions({ db }: Context, where: SQL | undefined): Promise<VersionRow[]> {
  const rows = await db
    .select({ version: sheetVersions })
    .from(countedSheets)
    .innerJoin(sheetVersions, eq(sheetVersions.id, countedSheets.versionId))
    .innerJoin(entries, eq(entries.id, countedSheets.entryId))
    .where(where);
  return rows.map(({ version }) => version);
}

/** The caller holds the lock of each version's class. */
export function countVersions({ db }: Work, versions: Pick<NewVersion, 'id' | 'sheetId' | 'entryId'>[]): Promise<void> {
  const rows = versions.flatMap(({ id, sheetId, entryId }) => (entryId ? [{ sheetId, entryId, versionId: id }] : []));
  return inBatches(rows, (batch) =>
    db
      .insert(countedSheets)
      .values(batch)
      .onConflictDoUpdate({ target: countedSheets.sheetId, set: { versionId: sql`excluded.version_id` } }),
  );
}

/** Stores versions. Each with a `flagReason` waits for the organiser; each other one counts. */
export async function addVersions(work: Work, eventId: string, versions: NewVersion[]): Promise<void> {
  const raised = versions.filter(({ flagReason }) => flagReason).map(({ id }) => ({ eventId, versionId: id }));
  await inBatches(versions, (batch) => work.db.insert(sheetVersions).values(batch));
  await inBatches(raised, (batch) => work.db.insert(flags).values(batch));
  await countVersions(
    work,
    versions.filter(({ flagReason }) => !flagReason),
  );
}
