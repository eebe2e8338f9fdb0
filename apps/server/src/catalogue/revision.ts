import { sql } from 'kysely';
import type { Reader, Transaction } from '../db/database';
import { prepared } from '../db/prepared';

/** Raised when an operator writes a product or a supplier, to tell every process that its index is behind. */
const KEY = 'catalogueRevision';

const raise = prepared((db) =>
  db
    .insertInto('meta')
    .values({ key: KEY, value: '1' })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ value: sql`cast(cast(meta.value as bigint) + 1 as text)` }),
    )
    .returning('value'),
);
const selectRevision = prepared((db) => db.selectFrom('meta').select('value').where('key', '=', KEY));

/** The counter stays locked, so its revisions commit in order. */
export async function nextRevision(transaction: Transaction): Promise<number> {
  const [counter] = await raise(transaction.sql, {});
  return Number(counter?.value);
}

export async function readRevision(reader: Reader): Promise<number> {
  const [counter] = await selectRevision(reader, {});
  return Number(counter?.value ?? 0);
}
