import type { Page, PageQuery } from '@errand/core';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

/** One page, newest first, of the rows of a query or of several that share none. */
export async function newestFirst<Db, Table extends keyof Db, Row extends { id: string }, Item>(
  queries: SelectQueryBuilder<Db, Table, Row> | SelectQueryBuilder<Db, Table, Row>[],
  { cursor, limit }: PageQuery,
  present: (row: Row) => Item,
  idColumn = 'id',
): Promise<Page<Item>> {
  // Merging here keeps each query on its own index, where an OR would sort all of their rows.
  // The limit is a literal because SQLite plans a statement afresh each time that one is bound.
  const rows: Row[] = [];
  for (const query of [queries].flat()) {
    const rest = cursor ? query.where(sql.ref(idColumn), '<', cursor) : query;
    rows.push(
      ...(await rest
        .orderBy(sql.ref(idColumn), 'desc')
        .limit(sql.lit(limit + 1))
        .execute()),
    );
  }
  rows.sort((a, b) => (a.id < b.id ? 1 : -1));
  const items = rows.slice(0, limit);
  return { items: items.map(present), nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/** For lists that a limit already keeps short. */
export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
