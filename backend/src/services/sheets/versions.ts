import { randomUUID } from 'node:crypto';
import type { SheetContent } from '@equestrian/core/api/sheets';
import { contentKey, marksKey, withWordsOf } from '@equestrian/core/sheets/content';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { inBatches, isAnyOf } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import { countedSheets, flags, sheetVersions } from '../../database/schema/sheets';
import { conflict } from '../../refusal';
import { sha256 } from '../accounts/secrets';
import type { Context, Work } from '../context';

export type VersionRow = typeof sheetVersions.$inferSelect;
export type NewVersion = typeof sheetVersions.$inferInsert & { id: string };

export function hashed(content: SheetContent): Pick<VersionRow, 'content' | 'contentHash' | 'marksHash'> {
  return { content, contentHash: sha256(contentKey(content)), marksHash: sha256(marksKey(content)) };
}

/** A judge's sheet whose marks were here before it. It neither counts nor is flagged in its own right. */
export const onlyAddsWords = ({ source, originId }: Pick<NewVersion, 'source' | 'originId'>): boolean =>
  source === 'judge' && !!originId;

export const originOf = ({ id, originId }: Pick<NewVersion, 'id' | 'originId'>): string => originId ?? id;

/** The next version made from this one by the organiser. */
export function descendant(
  parent: VersionRow,
  change: Pick<VersionRow, 'source' | 'addedBy' | 'reason'> & Partial<NewVersion>,
): NewVersion {
  const originId = originOf(parent);
  return { ...parent, id: randomUUID(), originId, flagReason: null, receivedAt: undefined, ...change };
}

/**
 * Versions as people read them. Relayed and typed marks, and all made from them, take their comments from the judge's
 * own sheet once it is here, and its signature unless the marks have since been corrected.
 */
export async function withJudgesWords({ db }: Context, versions: VersionRow[]): Promise<VersionRow[]> {
  const origins = versions.map(originOf);
  const worded = await db
    .select()
    .from(sheetVersions)
    .where(and(isAnyOf(sheetVersions.originId, origins), eq(sheetVersions.source, 'judge')));
  const byOrigin = new Map(worded.map((version) => [version.originId, version]));
  return versions.map((version) => {
    const own = byOrigin.get(originOf(version));
    if (!own) return version;
    const signatureId = own.marksHash === version.marksHash ? own.signatureId : null;
    return { ...version, content: withWordsOf(version.content, own.content), judgeId: own.judgeId, signatureId };
  });
}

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
  const latest = [...new Map(rows.map((row) => [row.sheetId, row])).values()];
  return inBatches(latest, (batch) =>
    db
      .insert(countedSheets)
      .values(batch)
      .onConflictDoUpdate({ target: countedSheets.sheetId, set: { versionId: sql`excluded.version_id` } }),
  );
}

/** Stores versions. Each with a `flagReason` waits for the organiser; each other one counts, except a void, which leaves its sheet with none. */
export async function addVersions(work: Work, eventId: string, versions: NewVersion[]): Promise<void> {
  const standing = versions.filter((version) => !onlyAddsWords(version) && version.source !== 'voided');
  const raised = standing.filter(({ flagReason }) => flagReason).map(({ id }) => ({ eventId, versionId: id }));
  await inBatches(versions, (batch) => work.db.insert(sheetVersions).values(batch));
  await inBatches(raised, (batch) => work.db.insert(flags).values(batch));
  const voided = versions.filter(({ source }) => source === 'voided').map(({ sheetId }) => sheetId);
  if (voided.length > 0) await work.db.delete(countedSheets).where(isAnyOf(countedSheets.sheetId, voided));
  await countVersions(
    work,
    standing.filter(({ flagReason }) => !flagReason),
  );
}

/** The version that counts, provided that it is the one the organiser was looking at. The caller holds the class's lock. */
export async function countedAsSeen(work: Work, sheetId: string, seen: string | null): Promise<VersionRow | undefined> {
  const [counted] = await countedVersions(work, eq(countedSheets.sheetId, sheetId));
  if ((counted?.id ?? null) !== seen)
    throw conflict(
      'sheet-changed',
      'This sheet changed while you were looking at it. Close this, check the sheet, then try again.',
    );
  return counted;
}
