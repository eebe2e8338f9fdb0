import { LIMITS, isOnTheRoad, mayRelease } from '@errand/core';
import { phoneToCall, readUser } from '../people/users';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { Refusal } from '../http/refusal';
import { expireOrder, isOverdue } from '../orders/ending';
import { moveOrder, requireMove } from '../orders/moves';
import { requireParty } from '../orders/parties';
import type { OrderRecord } from '../orders/store';
import { claimCourier } from './presence';

/** False if the search had just run out. That is not thrown, so that the order's failure is committed. */
export async function acceptJob(change: Change, order: OrderRecord, courierId: string): Promise<boolean> {
  if (order.courierId === courierId && isOnTheRoad(order.status)) return true;
  const hidden =
    order.status === 'draft' ||
    order.customerId === courierId ||
    order.internal.releasedBy.includes(courierId);
  if (hidden) throw new Refusal('not_found');
  if (isOnTheRoad(order.status)) throw new Refusal('job_taken');
  requireMove(order, 'accepted');
  if (isOverdue(order, change.now)) {
    await expireOrder(change, order);
    return false;
  }

  await claimCourier(change, courierId, order);
  const courier = await readUser(change.sql, courierId);
  order.courierId = courierId;
  order.courier = { name: courier.name, phone: phoneToCall(courier), vehicle: courier.vehicle ?? '' };
  await moveOrder(change, order, 'accepted', { byUserId: courierId });
  return true;
}

export async function releaseJob(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  reason: string,
): Promise<void> {
  requireParty(order, caller, 'courier');
  if (!mayRelease(order)) throw new Refusal('wrong_status', { status: order.status });
  const releases = order.internal.releasedBy.push(caller.id);
  if (releases < LIMITS.releases)
    await moveOrder(change, order, 'searching', { byUserId: caller.id, reason });
  else
    await moveOrder(change, order, 'failed', { byUserId: caller.id, reason, ending: { cause: 'released' } });
  order.courierId = order.courier = order.priceRequest = order.approvedGoods = undefined;
}
