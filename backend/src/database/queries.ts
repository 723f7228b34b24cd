import { DrizzleQueryError, sql, type Column, type SQL } from 'drizzle-orm';

/** For a statement that always yields a row, such as an insert with `returning`. */
export function theRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}

/** `column in (…)` as one parameter, however many values there are. */
export function isAnyOf(column: Column, values: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...new Set(values)])})`;
}

/** Matches `text` anywhere, with its own % and _ taken literally. */
export function contains(column: Column, text: string): SQL {
  return sql`strpos(lower(${column}), lower(${text})) > 0`;
}

const ROWS_A_STATEMENT = 1000;

/** A statement holds a limited number of parameters, and an insert needs at least one row. */
export async function inBatches<Row>(
  rows: readonly Row[],
  write: (batch: Row[]) => PromiseLike<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT)
    await write(rows.slice(start, start + ROWS_A_STATEMENT));
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof DrizzleQueryError && (error.cause as { code?: string } | undefined)?.code === '23505';
}
