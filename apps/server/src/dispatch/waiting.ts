// What happens to an order when nobody acts in time.
import { TIMINGS } from '@errand/core';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import type { TimerHandler } from '../db/timers';
import { isoTime } from '../db/values';
import { endOrder } from '../orders/ending';
import { moveOrder } from '../orders/moves';
import type { OrderRecord } from '../orders/record';
import { hasPassed, undecidedStops } from '../orders/standing';
import { changeOrder, setOrderTimer } from '../orders/store';
import { tell, tellBoth, tellOperators } from '../orders/telling';
import { findCourier } from '../people/couriers';
import type { Services } from '../services';
import { bringBack } from './decisions';

async function meetDeadline(change: Change, order: OrderRecord): Promise<void> {
  if (order.status === 'draft')
    return order.pendingPayment ? undefined : endOrder(change, order, { cause: 'unpaid' });
  const windowIsOpen = change.now < Date.parse(order.deliverAt ?? '') + TIMINGS.windowMs;
  if (order.status === 'scheduled' && windowIsOpen) return moveOrder(change, order, 'searching', {});
  await endOrder(change, order, { cause: 'no_courier' });
}

async function setSilence(change: Change, order: OrderRecord, heardAt: number): Promise<void> {
  const silent = change.now - heardAt >= TIMINGS.silentMs;
  order.silenceCheckAt = isoTime((silent ? change.now : Math.min(change.now, heardAt)) + TIMINGS.silentMs);
  if (silent === (order.silentSince !== undefined)) return;
  order.silentSince = silent ? isoTime(heardAt) : undefined;
  tellBoth(change, order, { kind: silent ? 'silent' : 'changed' });
  await tellOperators(change, order, silent ? 'problem' : 'changed');
}

export function hearCourierAgain(change: Change, jobId: string): Promise<void> {
  return changeOrder(change, jobId, (order) =>
    order.silenceCheckAt ? setSilence(change, order, change.now) : undefined,
  );
}

async function catchUp(change: Change, order: OrderRecord): Promise<void> {
  const { now } = change;
  if (hasPassed(order.addressBy, now)) await endOrder(change, order, { cause: 'no_address' });
  if (hasPassed(order.deadlineAt, now)) await meetDeadline(change, order);
  if (hasPassed(order.longSearchAt, now)) {
    order.longSearchAt = undefined;
    order.longSearch = true;
    tell(change, order, order.customerId, { kind: 'changed' });
    await tellOperators(change, order, 'problem');
  }
  for (const stop of undecidedStops(order)) {
    if (hasPassed(stop.failure?.decideBy, now)) await bringBack(change, order, stop);
  }
  if (order.courierId && hasPassed(order.silenceCheckAt, now)) {
    await setSilence(change, order, (await findCourier(change.sql, order.courierId))?.heardAt ?? 0);
  }
  setOrderTimer(change, order);
}

/** An order has one timer, at the earliest of its deadlines. It is looked at again under its lock, so nothing happens twice. */
export function orderTimer(services: Services): TimerHandler {
  return {
    kind: 'order',
    // Few enough that requests are answered between their commits.
    atOnce: 12,
    leaseMs: 10_000,
    run: (id) => commit(services, (change) => changeOrder(change, id, (order) => catchUp(change, order))),
  };
}
