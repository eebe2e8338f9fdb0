// The only place where an order changes stock.
import { loseStock, moveStock } from '../catalogue/stock';
import type { Change } from '../db/commit';
import type { ItemRecord, OrderRecord, StockHold } from './record';

/** Each line remembers its hold, so nothing is taken or returned twice. */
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

/** Lines that were put back into stock had left their shops for good. That has happened, so it is never refused. */
export async function markGone(change: Change, items: ItemRecord[]): Promise<void> {
  for (const item of items) item.hold = 'taken';
  await loseStock(
    change,
    items.flatMap(({ productId, qty }) => (productId ? { productId, qty } : [])),
  );
}

/** Whether a line has left its shop, and has not come back. */
export function isOnTheBike({ stops }: OrderRecord, { supplierId, soldOut }: ItemRecord): boolean {
  if (soldOut) return false;
  const done = stops.filter((stop) => stop.supplierId === supplierId && stop.state === 'done');
  return done.some(({ kind }) => kind === 'buy') && !done.some(({ kind }) => kind === 'return');
}
