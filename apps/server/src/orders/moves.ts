import { TIMINGS, canMove, isOnTheRoad, netPaid } from '@errand/core';
import type { EndCause, OrderStatus } from '@errand/core';
import { isoTime, newId } from '../db/values';
import { announceJob, freeCourier } from '../dispatch/presence';
import type { Change } from '../db/commit';
import { Refusal } from '../http/refusal';
import { refundOrder } from '../paying/orderMoney';
import { holdStock } from './goods';
import { tell } from './parties';
import type { OrderRecord, StockHold } from './store';

export interface Move {
  byUserId?: string;
  photoId?: string;
  /** Why a courier released the job. */
  reason?: string;
  /** For `cancelled` and `failed`. Without `refund`, all that was paid goes back. */
  ending?: { cause: EndCause; reason?: string; refund?: number };
}

function stockHoldIn(status: OrderStatus): StockHold {
  if (status === 'searching') return 'reserved';
  return isOnTheRoad(status) || status === 'delivered' ? 'taken' : 'none';
}

export function requireMove(order: OrderRecord, status: OrderStatus): void {
  if (!canMove(order.status, status)) throw new Refusal('wrong_status', { status: order.status });
}

/** The only place where an order changes status, together with its timeline, courier, stock, refund and events. */
export async function moveOrder(
  change: Change,
  order: OrderRecord,
  status: OrderStatus,
  move: Move,
): Promise<void> {
  requireMove(order, status);
  const { ending, ...made } = move;
  order.status = status;
  order.events.push({ id: newId(), orderId: order.id, status, at: isoTime(change.now), ...made });
  order.deadlineAt = status === 'searching' ? isoTime(change.now + TIMINGS.searchMs) : undefined;
  tell(change, order, order.customerId, { kind: 'status', status });
  tell(change, order, order.courierId, { kind: 'status', status });

  if (order.courierId && !isOnTheRoad(status)) await freeCourier(change, order.courierId);
  await holdStock(change, order, stockHoldIn(status));
  if (status === 'searching') await announceJob(change, order);
  if (ending) {
    order.endCause = ending.cause;
    order.endReason = ending.reason || undefined;
    order.amountDue = 0;
    await refundOrder(change, order, 'ended', ending.refund ?? netPaid(order));
  }
}
