import type { Transaction } from '../db/database';
import { prepared } from '../db/prepared';
import { Refusal } from '../http/refusal';

interface StockMove {
  productId: string;
  /** Leaves the stock. Negative when it comes back. */
  taken: number;
  reserved: number;
}

const applyMove = prepared((sql, move: StockMove & { needed: number }) =>
  sql
    .updateTable('products')
    .set((eb) => ({
      // What an order gives up of a sold-out product is not there to be sold again.
      stock: eb
        .case()
        .when(eb('soldOut', '>', eb.lit(0)))
        .then(eb('reserved', '+', move.reserved))
        .else(eb('stock', '-', move.taken))
        .end(),
      reserved: eb('reserved', '+', move.reserved),
    }))
    .where('id', '=', move.productId)
    .where((eb) => eb(eb('stock', '-', eb.ref('reserved')), '>=', move.needed))
    .returning('id'),
);

/** Products are locked in the order of their ids, so two orders cannot wait for each other. */
function inLockOrder<Line extends { productId: string }>(lines: Line[]): Line[] {
  return lines.toSorted((a, b) => (a.productId < b.productId ? -1 : 1));
}

export async function moveStock({ sql }: Transaction, moves: StockMove[]): Promise<void> {
  for (const move of inLockOrder(moves)) {
    const [changed] = await applyMove(sql, { ...move, needed: move.taken + move.reserved });
    if (!changed) throw new Refusal('out_of_stock', { productId: move.productId });
  }
}

/** Takes as many as are still for sale. What other orders have reserved stays theirs. */
export async function loseStock(
  { sql }: Transaction,
  lines: { productId: string; qty: number }[],
): Promise<void> {
  for (const { productId, qty } of inLockOrder(lines)) {
    await sql
      .updateTable('products')
      .set((eb) => {
        const left = eb('stock', '-', qty);
        return { stock: eb.case().when('reserved', '<', left).then(left).else(eb.ref('reserved')).end() };
      })
      .where('id', '=', productId)
      .execute();
  }
}

/** Leaves none for sale. What other orders have reserved stays theirs until the shop answers for each. */
export async function sellOut({ sql }: Transaction, productId: string): Promise<void> {
  await sql
    .updateTable('products')
    .set((eb) => ({ stock: eb.ref('reserved'), soldOut: 1 }))
    .where('id', '=', productId)
    .execute();
}
