import { sql } from 'kysely';
import type { AliasedExpression } from 'kysely';
import type { Reader, Transaction } from '../db/database';
import { prepared } from '../db/prepared';

/** Counters that tell every process when what it keeps in memory is behind. */
export interface Revisions {
  /** Raised when an operator writes a product or a supplier. */
  catalogueRevision: number;
  /** Raised when an order moves stock. */
  stockRevision: number;
}

const raise = prepared((db, { key }: { key: keyof Revisions }) =>
  db
    .insertInto('meta')
    .values({ key, value: '1' })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ value: sql`cast(cast(meta.value as bigint) + 1 as text)` }),
    )
    .returning('value'),
);
const selectRevisions = prepared((db) => {
  const counter = <Key extends keyof Revisions>(key: Key): AliasedExpression<string, Key> =>
    db.selectFrom('meta').select('value').where('key', '=', key).$asScalar().as(key);
  return db.selectNoFrom([counter('catalogueRevision'), counter('stockRevision')]);
});

/** The counter stays locked, so its revisions commit in order. */
export async function nextRevision(transaction: Transaction, key: keyof Revisions): Promise<number> {
  const [counter] = await raise(transaction.sql, { key });
  return Number(counter?.value);
}

export async function readRevisions(reader: Reader): Promise<Revisions> {
  const [row] = await selectRevisions(reader, {});
  return {
    catalogueRevision: Number(row?.catalogueRevision ?? 0),
    stockRevision: Number(row?.stockRevision ?? 0),
  };
}
