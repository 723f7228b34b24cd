import type { ListedEntry } from '@equestrian/core/api/entries';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { bridleNumbers, entries, horses, riders } from '../../database/schema/entries';
import { classes } from '../../database/schema/events';
import type { Context } from '../context';
import type { Pageable } from '../paging';

/** An entry with its names and number. */
export type Ride = typeof entries.$inferSelect & ListedEntry & { accountId: string | null };

/** In running order. `where` may use entries, riders, horses and classes. */
export function ridesWhere({ db }: Context, where: SQL | undefined): Pageable<Ride> {
  return db
    .select({
      ...getTableColumns(entries),
      riderName: riders.name,
      email: riders.email,
      accountId: riders.accountId,
      horseName: horses.name,
      bridleNo: bridleNumbers.number,
    })
    .from(entries)
    .innerJoin(classes, eq(classes.id, entries.classId))
    .innerJoin(riders, eq(riders.id, entries.riderId))
    .innerJoin(horses, eq(horses.id, entries.horseId))
    .leftJoin(
      bridleNumbers,
      and(eq(bridleNumbers.eventId, entries.eventId), eq(bridleNumbers.horseId, entries.horseId)),
    )
    .where(where)
    .orderBy(classes.startTime, classes.id, entries.drawOrder, entries.startTime, entries.id);
}
