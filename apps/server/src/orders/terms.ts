// An order's terms are stored once it has ended, so that placing one writes none. Open orders are few, and are read.
import { isDeepStrictEqual } from 'node:util';
import { hasEnded } from '@errand/core';
import type { Change } from '../db/commit';
import { termsOf } from '../db/orderTerms';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import type { OrderRecord } from './record';

type Terms = Tables['orderTerms'][];

const insertTerms = prepared((sql, { rows }: { rows: Terms }) => sql.insertInto('orderTerms').values(rows));

export function storedTermsOf(order: OrderRecord): Terms {
  return hasEnded(order.status) ? termsOf(order) : [];
}

export async function saveTerms({ sql }: Change, order: OrderRecord, before: Terms = []): Promise<void> {
  const rows = storedTermsOf(order);
  if (isDeepStrictEqual(rows, before)) return;
  if (before.length > 0) {
    const terms = before.map(({ term }) => term);
    await sql.deleteFrom('orderTerms').where('term', 'in', terms).where('orderId', '=', order.id).execute();
  }
  await insertTerms(sql, { rows });
}
