// Where an order's money goes in the end.
import { goodsTotal, lessShare, sumOf } from '@errand/core';
import type { Change } from '../db/commit';
import { ERRAND, courierAccount, orderAccount, supplierAccount } from '../ledger/postings';
import type { Line } from '../ledger/postings';
import type { Signature } from './charging';
import { postForOrder } from './money';
import type { ItemRecord, OrderRecord } from './record';
import { shopStopsOf } from './standing';

export function courierPayOf({ fee, feeSharePercent }: OrderRecord): number {
  return lessShare(fee, feeSharePercent);
}

interface Earners extends Signature {
  courierId?: string;
  /** The products that their shops will not get back. */
  sold: ItemRecord[];
}

/** Empties the order's account, and pays those who earned from it. Errand gets what is left, or makes up the rest. */
export async function shareOut(
  change: Change,
  order: OrderRecord,
  { courierId, sold, ...signature }: Earners,
): Promise<void> {
  const lines: Line[] = [
    { ...orderAccount(order.id), amount: -order.money.held },
    ...(courierId ? [{ ...courierAccount(courierId), amount: courierPayOf(order) }] : []),
    ...shopStopsOf(order).map(({ supplierId, sharePercent = 0 }) => ({
      ...supplierAccount(supplierId),
      amount: lessShare(goodsTotal(sold.filter((item) => item.supplierId === supplierId)), sharePercent),
    })),
  ];
  const moved = [...lines, { ...ERRAND, amount: -sumOf(lines) }].filter(({ amount }) => amount !== 0);
  if (moved.length > 0) await postForOrder(change, order, { ...signature, cause: 'earned', lines: moved });
}
