import { LIMITS, isFetching, isOnTheRoad, mayAskForAnother, mayRelease } from '@errand/core';
import type { Change } from '../db/commit';
import { isoTime } from '../db/values';
import type { Caller } from '../http/api';
import { Refusal, found } from '../http/refusal';
import { endOrder } from '../orders/ending';
import { closeLinks, isCouriersLink, openDoorLink } from '../orders/links';
import { moveOrder, requireMove } from '../orders/moves';
import type { Move } from '../orders/moves';
import { hasWorkedOn, partyOf, requireParty } from '../orders/parties';
import type { OrderRecord } from '../orders/record';
import { hasPassed } from '../orders/standing';
import { engageCourier, ratingOf } from '../people/couriers';
import { phoneToCall, readUser } from '../people/users';

/** False if the search had just run out. That is not thrown, so that the order's failure is committed. */
export async function acceptJob(change: Change, order: OrderRecord, courierId: string): Promise<boolean> {
  if (order.courierId === courierId && isOnTheRoad(order.status)) return true;
  const hasLeft = order.courierId !== courierId && hasWorkedOn(order, courierId);
  const onOffer = order.status !== 'draft' && order.status !== 'scheduled';
  if (!onOffer || hasLeft || order.customerId === courierId) throw new Refusal('not_found');
  if (isOnTheRoad(order.status)) throw new Refusal('job_taken');
  requireMove(order, 'accepted');
  if (hasPassed(order.deadlineAt, change.now)) {
    await endOrder(change, order, { cause: 'no_courier' });
    return false;
  }

  const rating = ratingOf(await engageCourier(change, courierId, order));
  const courier = await readUser(change.sql, courierId);
  order.courierId = courierId;
  order.courier = { name: courier.name, phone: phoneToCall(courier), vehicle: courier.vehicle ?? '', rating };
  await moveOrder(change, order, 'accepted', { byUserId: courierId });
  await openDoorLink(change, order);
  return true;
}

/** The search starts again without this courier, who keeps nothing that opens the order. */
async function leaveJob(change: Change, order: OrderRecord, move: Move): Promise<void> {
  const courierId = found(order.courierId);
  const releases = order.formerCouriers.push({ id: courierId, leftAt: isoTime(change.now) });
  await change.sql.insertInto('formerJobs').values({ courierId, orderId: order.id }).execute();
  closeLinks(order, isCouriersLink);
  for (const stop of order.stops) if (stop.state === 'arrived') stop.state = 'waiting';

  if (releases < LIMITS.releases) await moveOrder(change, order, 'searching', move);
  else await endOrder(change, order, { cause: 'released', move });
  order.courierId = order.courier = order.priceRequest = order.approvedGoods = order.unread = undefined;
}

export function releaseJob(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  reason: string,
): Promise<void> {
  requireParty(order, caller, 'courier');
  if (!mayRelease(order)) throw new Refusal('wrong_status', { status: order.status });
  return leaveJob(change, order, { byUserId: caller.id, reason });
}

/** Cash that the courier took has paid the order and stays on their account, so the next one does not ask for it. */
export async function reassignJob(change: Change, order: OrderRecord, caller: Caller): Promise<void> {
  const party = partyOf(order, caller);
  if (party === 'courier') throw new Refusal('forbidden');
  const allowed = party === 'customer' ? mayAskForAnother(order) : isFetching(order.status);
  if (!allowed) throw new Refusal('wrong_status', { status: order.status });
  await leaveJob(change, order, { byUserId: caller.id, reason: 'reassigned' });
}
