import { sql } from 'kysely';
import type { Reader, Transaction } from '../db/database';

const KEY = 'catalogueRevision';

/** Tells every process that its search index is behind. The row stays locked, so revisions commit in order. */
export async function nextRevision(transaction: Transaction): Promise<number> {
  const { value } = await transaction.sql
    .insertInto('meta')
    .values({ key: KEY, value: '1' })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ value: sql`cast(cast(meta.value as bigint) + 1 as text)` }),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return Number(value);
}

export function revisionReader(reader: Reader): () => Promise<number> {
  const query = reader.selectFrom('meta').select('value').where('key', '=', KEY).compile();
  return async () => Number((await reader.executeQuery(query)).rows[0]?.value ?? 0);
}
