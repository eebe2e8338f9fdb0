// The end of a cancelled order's way back, when its courier does not finish it.
import { hasGoodsOut, isOpenReturn, withoutStops } from '@errand/core';
import type { WayBackClosing } from '@errand/core';
import type { Change } from '../db/commit';
import { isoTime } from '../db/values';
import { Refusal, found } from '../http/refusal';
import { ERRAND, courierAccount, moving } from '../ledger/postings';
import type { Signature } from '../orders/charging';
import { shareOut } from '../orders/earnings';
import { loadedGoodsValue } from '../orders/ending';
import { postForOrder } from '../orders/money';
import type { OrderRecord } from '../orders/record';
import { isOnTheBike, markGone } from '../orders/stock';
import { tellBoth, tellOperators } from '../orders/telling';

/** The goods will not come back. So Errand owes their shops for them, or the courier, whom no store will repay. */
export async function dropWayBack(change: Change, order: OrderRecord, signature: Signature): Promise<void> {
  Object.assign(order, withoutStops(order, isOpenReturn));
  const sold = order.items.filter(
    (item) => item.productId && item.hold === 'none' && isOnTheBike(order, item),
  );
  await shareOut(change, order, { ...signature, sold });
  await markGone(change, sold);
  if (!order.goodsActual) return;
  const lines = moving(order.goodsActual, ERRAND, courierAccount(found(order.courierId)));
  await postForOrder(change, order, { ...signature, cause: 'goods_paid', lines });
}

async function chargeCourier(change: Change, order: OrderRecord, signature: Signature): Promise<void> {
  const value = loadedGoodsValue(order);
  const lines = moving(value, courierAccount(found(order.courierId)), ERRAND);
  if (value > 0) await postForOrder(change, order, { ...signature, cause: 'adjustment', lines });
}

/** The customer's money was settled by the cancel, and stays as it is. */
export async function closeWayBack(
  change: Change,
  order: OrderRecord,
  { goods, reason }: WayBackClosing,
  operatorId: string,
): Promise<void> {
  if (!hasGoodsOut(order)) throw new Refusal('wrong_status', { status: order.status });
  if (goods === 'back') {
    for (const stop of order.stops.filter(isOpenReturn))
      Object.assign(stop, { state: 'done', doneAt: isoTime(change.now) });
  } else {
    const signature = { byUserId: operatorId, note: reason };
    order.goodsFate = goods;
    await dropWayBack(change, order, signature);
    if (goods === 'courier') await chargeCourier(change, order, signature);
  }
  order.endReason = [order.endReason, reason].filter(Boolean).join('\n');
  tellBoth(change, order, { kind: 'changed' });
  await tellOperators(change, order, 'changed');
}
