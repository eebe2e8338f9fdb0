import { moveStock } from '../catalogue/stock';
import type { Change } from '../db/commit';
import type { ItemRecord, OrderRecord, StockHold } from './record';

/** The only place where an order changes stock. Each line remembers its hold, so nothing is taken or returned twice. */
export async function holdStock(
  change: Change,
  order: OrderRecord,
  hold: StockHold,
  which: (item: ItemRecord) => boolean = () => true,
): Promise<void> {
  const moves = order.items.filter(which).flatMap((item) => {
    const { productId, qty, hold: held } = item;
    if (!productId || held === hold) return [];
    const step = (kind: StockHold): number => qty * (Number(hold === kind) - Number(held === kind));
    item.hold = hold;
    // What its shop said was sold out never left the shelf, so it does not come back to it.
    return item.soldOut ? [] : [{ productId, taken: step('taken'), reserved: step('reserved') }];
  });
  await moveStock(change, moves);
}

/** Whether a line has left its shop, and has not come back. */
export function isOnTheBike({ stops }: OrderRecord, { supplierId }: ItemRecord): boolean {
  const done = stops.filter((stop) => stop.supplierId === supplierId && stop.state === 'done');
  return done.some(({ kind }) => kind === 'buy') && !done.some(({ kind }) => kind === 'return');
}
