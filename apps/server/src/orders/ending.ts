import { customerMayCancel, isCarrying, isFetching, netPaid } from '@errand/core';
import type { CancelRequest } from '@errand/core';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { Refusal, invalidField } from '../http/refusal';
import type { Services } from '../services';
import { moveOrder, requireMove } from './moves';
import { partyOf } from './parties';
import { changeOrder } from './store';
import type { OrderRecord } from './store';

const EXPIRED_PER_ROUND = 100;
const CAUSES = { customer: 'customer', operator: 'operator', courier: 'price_not_agreed' } as const;

function checkRefund(order: OrderRecord, { refundAmount, reason }: CancelRequest): void {
  const paid = netPaid(order);
  if (refundAmount === undefined || refundAmount === paid) return;
  if (refundAmount > paid) throw new Refusal('refund_too_high', { amount: paid });
  if (!isCarrying(order.status)) throw new Refusal('wrong_amount', { amount: paid });
  if (!reason) throw invalidField('reason', 'required');
}

/** A courier may end only a purchase whose higher price was declined, or left unanswered, five minutes ago. */
function checkCourierMayEnd({ priceRequest, status }: OrderRecord, now: number): void {
  if (!priceRequest) throw new Refusal('forbidden');
  if (!isFetching(status) || priceRequest.status === 'approved' || now < Date.parse(priceRequest.mayEndAt)) {
    throw new Refusal('wrong_status', { status });
  }
}

export async function cancelOrder(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  request: CancelRequest,
): Promise<void> {
  const party = partyOf(order, caller);
  requireMove(order, 'cancelled');
  if (party === 'operator') checkRefund(order, request);
  else if (request.refundAmount !== undefined) throw new Refusal('forbidden');
  if (party === 'courier') checkCourierMayEnd(order, change.now);
  if (party === 'customer' && !customerMayCancel(order.status))
    throw new Refusal('wrong_status', { status: order.status });

  await moveOrder(change, order, 'cancelled', {
    byUserId: caller.id,
    ending: { cause: CAUSES[party], reason: request.reason, refund: request.refundAmount },
  });
}

export function isOverdue(order: OrderRecord, now: number): boolean {
  return order.deadlineAt !== undefined && Date.parse(order.deadlineAt) <= now;
}

export function expireOrder(change: Change, order: OrderRecord): Promise<void> {
  return order.status === 'draft'
    ? moveOrder(change, order, 'cancelled', { ending: { cause: 'unpaid' } })
    : moveOrder(change, order, 'failed', { ending: { cause: 'no_courier' } });
}

/** Each order is looked at again under its lock, so any number of processes may do this at once. */
export async function expireOverdueOrders(services: Services): Promise<void> {
  const overdue = await services.db.read
    .selectFrom('orders')
    .select('id')
    .where('deadlineAt', '<=', services.clock.now())
    .orderBy('deadlineAt')
    .limit(EXPIRED_PER_ROUND)
    .execute();
  await Promise.all(
    overdue.map(({ id }) =>
      commit(services, (change) =>
        changeOrder(change, id, async (order) => {
          if (isOverdue(order, change.now)) await expireOrder(change, order);
        }),
      ),
    ),
  );
  if (overdue.length === EXPIRED_PER_ROUND) await expireOverdueOrders(services);
}
