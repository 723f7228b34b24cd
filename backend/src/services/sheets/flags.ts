import type { Page, PageQuery } from '@equestrian/core/api/common';
import type { Flag } from '@equestrian/core/api/flags';
import { and, eq, isNull } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { entries } from '../../database/schema/entries';
import { classes } from '../../database/schema/events';
import { countedSheets, flags, sheetVersions } from '../../database/schema/sheets';
import type { Account } from '../../policies/actor';
import { managedEvent } from '../../policies/organisers';
import type { Context } from '../context';
import { ridesWhere } from '../entries/rides';
import { page } from '../paging';
import { versionDescriber } from './describeVersions';
import { countedVersions } from './versions';

/** The open flags, oldest first, each beside the version that counts at present. */
export async function listFlags(
  context: Context,
  account: Account,
  eventId: string,
  query: PageQuery,
): Promise<Page<Flag>> {
  const { db } = context;
  await managedEvent(db, account, eventId);
  const open = db
    .select({ id: flags.id, version: sheetVersions, className: classes.name })
    .from(flags)
    .innerJoin(sheetVersions, eq(sheetVersions.id, flags.versionId))
    .innerJoin(classes, eq(classes.id, sheetVersions.classId))
    .where(and(eq(flags.eventId, eventId), isNull(flags.decision)))
    .orderBy(sheetVersions.receivedAt, flags.id);
  const { items, next } = await page(open, query);

  const flagged = items.map(({ version }) => version);
  const counted = await countedVersions(
    context,
    isAnyOf(
      countedSheets.sheetId,
      flagged.map(({ sheetId }) => sheetId),
    ),
  );
  const rides = await ridesWhere(
    context,
    isAnyOf(
      entries.id,
      flagged.flatMap(({ entryId }) => entryId ?? []),
    ),
  );
  const describe = await versionDescriber(context, [...flagged, ...counted]);

  const listed = items.map(({ id, version, className }): Flag => {
    const ride = rides.find((each) => each.id === version.entryId);
    const standing = counted.find(({ sheetId }) => sheetId === version.sheetId);
    return {
      ...version,
      id,
      className,
      reason: version.flagReason ?? 'differs',
      riderName: ride?.riderName ?? null,
      horseName: ride?.horseName ?? null,
      bridleNo: ride?.bridleNo ?? version.spareBridleNo,
      flagged: describe(version),
      counted: standing ? describe(standing) : null,
    };
  });
  return { items: listed, next };
}
