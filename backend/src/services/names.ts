import { isAnyOf } from '../database/queries';
import type { horses, riders } from '../database/schema/entries';
import type { judges } from '../database/schema/judges';
import type { Context } from './context';

export async function namesById(
  { db }: Context,
  table: typeof riders | typeof horses | typeof judges,
  ids: readonly (string | null)[],
): Promise<Map<string | null, string>> {
  const rows = await db
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(
      isAnyOf(
        table.id,
        ids.flatMap((id) => id ?? []),
      ),
    );
  return new Map(rows.map(({ id, name }) => [id, name]));
}
