import { and, eq, getTableColumns, gt, notExists, type SQL } from 'drizzle-orm';
import { classes } from '../../database/schema/events';
import { countedSheets, drafts, sheetVersions } from '../../database/schema/sheets';
import type { Context } from '../context';

export type DraftRow = typeof drafts.$inferSelect;

/**
 * The latest draft of each sheet that has no counted version. One is left out if the sheet has been voided since, or
 * if its class has changed test, which would put marks beside the wrong movements. `where` may use drafts and classes.
 */
export async function openDrafts({ db }: Context, where: SQL | undefined): Promise<Map<string, DraftRow>> {
  const counted = db.select().from(countedSheets).where(eq(countedSheets.sheetId, drafts.sheetId));
  const voidedSince = db
    .select()
    .from(sheetVersions)
    .where(
      and(
        eq(sheetVersions.sheetId, drafts.sheetId),
        eq(sheetVersions.source, 'voided'),
        gt(sheetVersions.receivedAt, drafts.receivedAt),
      ),
    );
  const oldestFirst = await db
    .select(getTableColumns(drafts))
    .from(drafts)
    .innerJoin(classes, and(eq(classes.id, drafts.classId), eq(classes.testId, drafts.testId)))
    .where(and(where, notExists(counted), notExists(voidedSince)))
    .orderBy(drafts.receivedAt);
  return new Map(oldestFirst.map((draft) => [draft.sheetId, draft]));
}
