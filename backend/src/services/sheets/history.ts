import type { PastVersion, SheetHistory } from '@equestrian/core/api/sheetHistory';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../../database/schema/accounts';
import { countedSheets, drafts, flags, sheetVersions } from '../../database/schema/sheets';
import type { Account } from '../../policies/actor';
import type { Context } from '../context';
import { versionDescriber } from './describeVersions';
import { openDrafts } from './drafts';
import { managedSheet } from './managedSheet';
import { onlyAddsWords } from './versions';

const settlers = alias(users, 'settlers');

export async function readHistory(context: Context, account: Account, sheetId: string): Promise<SheetHistory> {
  const { ride, theClass, event, ...sheet } = await managedSheet(context, account, sheetId);
  const rows = await context.db
    .select({
      version: sheetVersions,
      flag: flags,
      addedByName: users.name,
      settledByName: settlers.name,
      countedId: countedSheets.versionId,
    })
    .from(sheetVersions)
    .leftJoin(countedSheets, eq(countedSheets.sheetId, sheetVersions.sheetId))
    .leftJoin(flags, eq(flags.versionId, sheetVersions.id))
    .leftJoin(users, eq(users.id, sheetVersions.addedBy))
    .leftJoin(settlers, eq(settlers.id, flags.settledBy))
    .where(eq(sheetVersions.sheetId, sheetId))
    .orderBy(sheetVersions.receivedAt, sheetVersions.revision);
  const describe = await versionDescriber(
    context,
    rows.map(({ version }) => version),
  );
  const versions = rows.map(({ version, flag, addedByName, settledByName }): PastVersion => ({
    ...describe(version),
    source: version.source,
    onlyAddsWords: onlyAddsWords(version),
    addedByName,
    flag: flag && { ...flag, reason: version.flagReason ?? 'differs', settledByName },
  }));
  return {
    ...ride,
    ...sheet,
    entryId: ride.id,
    className: theClass.name,
    timezone: event.timezone,
    countedId: rows[0]?.countedId ?? null,
    draft: (await openDrafts(context, eq(drafts.sheetId, sheetId))).get(sheetId)?.content ?? null,
    versions,
  };
}
