import { goodsTotal, isCarrying } from '@errand/core';
import type { CancelRequest, EndCause } from '@errand/core';
import type { Change } from '../db/commit';
import { courierAccount, moving } from '../ledger/postings';
import { changeDue, paidFor, refund, squareUp } from './charging';
import type { Signature } from './charging';
import { shareOut } from './earnings';
import { closeLinks, isCouriersLink } from './links';
import { postForOrder, purseOf } from './money';
import { moveOrder, requireMove, tellShops } from './moves';
import type { Move } from './moves';
import { cancelPendingPayment } from './pendingPayment';
import type { OrderRecord } from './record';
import { closeHandOverReports } from './reports';
import { holdStock, isOnTheBike } from './stock';
import { sendLater } from './telling';
import { planReturnAfterCancel } from './wayBack';

/** Its last stop is done: it was delivered, at least in part, or else it came back. */
export async function completeOrder(
  change: Change,
  order: OrderRecord,
  status: 'delivered' | 'failed',
  move: Move,
): Promise<void> {
  await squareUp(change, order, 'return');
  const sold = order.items.filter(({ hold }) => hold === 'taken');
  await shareOut(change, order, { courierId: order.courierId, sold });
  if (status === 'failed') order.endCause = 'returned';
  await moveOrder(change, order, status, move);
  if (status === 'failed') sendLater(change, order, 'ended');
  else if (order.gift) sendLater(change, order, 'gift_arrived');
}

export interface Ending extends Pick<CancelRequest, 'refundAmount' | 'payCourier' | 'goods'> {
  cause: EndCause;
  /** Shown to the customer. */
  reason?: string;
  move?: Move;
}

export function loadedGoodsValue(order: OrderRecord): number {
  return order.goodsActual ?? goodsTotal(order.items.filter((item) => isOnTheBike(order, item)));
}

/** Everything goes back, unless an operator says otherwise or that the customer bears the goods. */
async function repay(
  change: Change,
  order: OrderRecord,
  ending: Ending,
  signature: Signature,
): Promise<void> {
  const borne = order.goodsFate === 'customer' ? loadedGoodsValue(order) : 0;
  // A debt that an operator added outlives the order that it names, and is not refunded if it was paid.
  const added = Math.max(0, order.money.adjusted ?? 0);
  const stillOwed = Math.min(added, order.money.due);
  const kept = borne + added - stillOwed;
  await changeDue(change, order, stillOwed - order.money.due, signature);
  await refund(change, order, 'ended', ending.refundAmount ?? paidFor(order) - kept, signature);
  if (borne > 0) await changeDue(change, order, Math.max(0, kept - paidFor(order)), signature);
}

/** Ends an order before its last stop. Past pickup, the ending says what becomes of the goods and the courier's pay. */
export async function endOrder(change: Change, order: OrderRecord, ending: Ending): Promise<void> {
  const { cause, reason, move = {}, payCourier = true, goods = 'return' } = ending;
  const status = cause === 'no_courier' || cause === 'released' ? 'failed' : 'cancelled';
  requireMove(order, status);
  await cancelPendingPayment(change, order);
  const shopsKnow = order.status !== 'draft' && !order.addressBy;
  const courierId = isCarrying(order.status) ? order.courierId : undefined;
  const signature = cause === 'operator' ? { byUserId: move.byUserId } : {};

  if (courierId) {
    order.goodsFate = goods;
    planReturnAfterCancel(order);
  }
  if (courierId && goods === 'return' && order.goodsActual) {
    // The store repays the courier, so Errand does not.
    const lines = moving(order.goodsActual, courierAccount(courierId), purseOf(order));
    await postForOrder(change, order, { ...signature, cause: 'goods_returned', lines });
  }
  await repay(change, order, ending, signature);
  const sold = goods === 'return' ? [] : order.items.filter((item) => isOnTheBike(order, item));
  await shareOut(change, order, { ...signature, courierId: payCourier ? courierId : undefined, sold });

  order.endCause = cause;
  order.endReason = reason || undefined;
  closeHandOverReports(change, order);
  closeLinks(order, isCouriersLink);
  await moveOrder(change, order, status, move);
  await holdStock(change, order, 'none', (item) => !sold.includes(item));
  if (shopsKnow) tellShops(change, order, 'shop_cancelled');
  if (cause !== 'customer' && cause !== 'unpaid') sendLater(change, order, 'ended');
}
