import type { Page, PageQuery } from '@errand/core';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

/** One page of a query's rows, newest first. */
export async function newestFirst<Db, Table extends keyof Db, Row extends { id: string }, Item>(
  query: SelectQueryBuilder<Db, Table, Row>,
  { cursor, limit }: PageQuery,
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  const rest = cursor ? query.where(sql.ref('id'), '<', cursor) : query;
  const rows = await rest
    .orderBy(sql.ref('id'), 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items: items.map(present), nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/** For lists that a limit already keeps short. */
export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
