import { sumOf } from '@errand/core';
import type { Takings } from '@errand/core';
import { sql } from 'kysely';
import type { Reader } from '../db/database';

/** An order counts when it ends, since that is when its money is shared out. */
export async function takingsSince(reader: Reader, from: number): Promise<Takings> {
  const lines = reader
    .selectFrom('ledger')
    // Spelled as the index is, or it would not be used.
    .where(sql<boolean>`(cause = 'earned' or account = 'errand')`)
    .where('at', '>=', from);
  const sums = await lines
    .select((eb) => [
      // The expression keeps SQLite off the index of every account's lines.
      sql<string>`account || ''`.as('kind'),
      'cause',
      eb.fn.sum<number>('amount').as('amount'),
    ])
    .groupBy(['kind', 'cause'])
    .execute();
  const { orders } = await lines
    .select((eb) =>
      eb.fn
        .count<number>(eb.case().when('cause', '=', 'earned').then(eb.ref('orderId')).end())
        .distinct()
        .as('orders'),
    )
    .executeTakeFirstOrThrow();
  const on = (account: string, cause?: string): number =>
    sumOf(sums.filter((sum) => sum.kind === account && (cause ?? sum.cause) === sum.cause));
  return {
    orders,
    sales: 0 - on('order'),
    couriers: on('courier'),
    suppliers: on('supplier'),
    refunds: 0 - on('errand', 'refund'),
    corrections: on('errand') - on('errand', 'earned') - on('errand', 'refund'),
    errand: on('errand'),
  };
}
