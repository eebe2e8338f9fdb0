import { TIMINGS, canMove, hasEnded, isOnTheRoad, rideToDoorMs, searchStartFor } from '@errand/core';
import type { OrderStatus } from '@errand/core';
import type { Change } from '../db/commit';
import { isoTime, newId } from '../db/values';
import { Refusal } from '../http/refusal';
import { freeCourier } from '../people/couriers';
import { nearestFreeCouriers } from '../people/nearby';
import { courierPayOf } from './earnings';
import type { OrderRecord } from './record';
import { shopStopsOf, startOf } from './standing';
import { holdStock } from './stock';
import { sendLater, tellBoth } from './telling';

export interface Move {
  byUserId?: string;
  /** When it happened, if not now. */
  at?: string;
  photoId?: string;
  /** Why a courier left the job. */
  reason?: string;
}

export function requireMove(order: OrderRecord, status: OrderStatus): void {
  if (!canMove(order.status, status)) throw new Refusal('wrong_status', { status: order.status });
}

/** Each status has its own waits, and none outlives it. */
export function setDeadlines({ now }: Change, order: OrderRecord): void {
  const window = order.deliverAt ? Date.parse(order.deliverAt) : undefined;
  order.deadlineAt = order.longSearchAt = order.longSearch = undefined;
  if (order.status !== 'scheduled') order.addressBy = undefined;
  if (isOnTheRoad(order.status)) order.silenceCheckAt ??= isoTime(now + TIMINGS.silentMs);
  else order.silenceCheckAt = order.silentSince = undefined;

  if (order.status === 'scheduled' && window)
    order.deadlineAt = isoTime(searchStartFor(window, rideToDoorMs(order)));
  if (order.status === 'searching') {
    const usualEnd = now + TIMINGS.searchMs;
    const windowEnd = window ? window + TIMINGS.windowMs : 0;
    const isFirstSearch = order.formerCouriers.length === 0;
    order.deadlineAt = isoTime(window && isFirstSearch ? windowEnd : Math.max(usualEnd, windowEnd));
    // A search that starts late, as after the server was down, has been without a courier since it was due.
    const since = window && isFirstSearch ? Math.min(now, searchStartFor(window, rideToDoorMs(order))) : now;
    if (windowEnd > since + TIMINGS.searchMs) order.longSearchAt = isoTime(since + TIMINGS.searchMs);
  }
}

/** Tells the nearest free couriers. The others find the job in their list. */
async function announceJob(change: Change, order: OrderRecord): Promise<void> {
  const except = [order.customerId, ...order.formerCouriers.map(({ id }) => id)];
  for (const courierId of await nearestFreeCouriers(change, startOf(order), except)) {
    change.announce(courierId, {
      kind: 'job',
      amount: courierPayOf(order),
      orderId: order.id,
      orderType: order.type,
    });
  }
}

/** Both at once, so that a product that many are buying stays locked for one round trip less. */
async function startSearch(change: Change, order: OrderRecord): Promise<void> {
  const [announcing, reserving] = [announceJob(change, order), holdStock(change, order, 'reserved')];
  // No write may outlast a failure, which rolls the transaction back.
  await Promise.all([announcing, reserving]).finally(() => reserving);
}

/** The only place where an order changes status, with its timeline, deadlines, courier and events. To end one, call `endOrder`. */
export async function moveOrder(
  change: Change,
  order: OrderRecord,
  status: OrderStatus,
  move: Move,
): Promise<void> {
  requireMove(order, status);
  const wasOnTheRoad = isOnTheRoad(order.status);
  order.status = status;
  order.events.push({ ...move, id: newId(), status, at: move.at ?? isoTime(change.now) });
  setDeadlines(change, order);
  if (hasEnded(status)) order.wayBack = [];
  tellBoth(change, order, { kind: 'status', status });

  if (order.courierId && wasOnTheRoad && !isOnTheRoad(status)) await freeCourier(change, order.courierId);
  if (status === 'scheduled') await holdStock(change, order, 'reserved');
  if (status === 'accepted') await holdStock(change, order, 'taken');
  if (status === 'searching') await startSearch(change, order);
}

export function tellShops(change: Change, order: OrderRecord, kind: 'shop_new' | 'shop_cancelled'): void {
  for (const { supplierId } of shopStopsOf(order)) sendLater(change, order, kind, supplierId);
}

/** Sets a draft going, once it is paid or has turned to cash. */
export async function confirmOrder(change: Change, order: OrderRecord): Promise<void> {
  const waitsForAddress = order.gift?.askAddress;
  if (waitsForAddress) order.addressBy = isoTime(change.now + TIMINGS.addressMs);
  else tellShops(change, order, 'shop_new');
  await moveOrder(change, order, waitsForAddress || order.deliverAt ? 'scheduled' : 'searching', {
    byUserId: order.customerId,
  });
}
