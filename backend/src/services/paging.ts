import type { Page, PageQuery } from '@equestrian/core/api/common';

/** A query that can be awaited whole or cut into pages. */
export interface Pageable<Row> extends PromiseLike<Row[]> {
  limit(count: number): { offset(count: number): PromiseLike<Row[]> };
}

/** One page of a query, which must have a total order. */
export async function page<Row>(query: Pageable<Row>, { limit, cursor }: PageQuery): Promise<Page<Row>> {
  const offset = Number(cursor ?? 0);
  const rows = await query.limit(limit + 1).offset(offset);
  return { items: rows.slice(0, limit), next: rows.length > limit ? String(offset + limit) : null };
}
