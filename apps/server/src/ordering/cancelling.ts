import { customerMayCancel, isCarrying, isFetching } from '@errand/core';
import type { CancelRequest } from '@errand/core';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { Refusal, invalidField } from '../http/refusal';
import { paidFor } from '../orders/charging';
import { endOrder } from '../orders/ending';
import { requireMove } from '../orders/moves';
import { partyOf } from '../orders/parties';
import type { OrderRecord } from '../orders/record';
import { hasPassed } from '../orders/standing';

const CAUSES = { customer: 'customer', operator: 'operator', courier: 'price_not_agreed' } as const;

/** The customer is told why, whenever an operator keeps any of her money. */
function checkOperatorsTerms(order: OrderRecord, { refundAmount, reason, goods }: CancelRequest): void {
  const paid = paidFor(order);
  const keeps = refundAmount !== undefined && refundAmount !== paid;
  if (keeps && refundAmount > paid) throw new Refusal('refund_too_high', { amount: paid });
  if (keeps && !isCarrying(order.status)) throw new Refusal('wrong_amount', { amount: paid });
  if ((keeps || goods === 'customer') && !reason) throw invalidField('reason', 'required');
}

/** A courier may end only a purchase whose higher price was declined, or left unanswered, five minutes ago. */
function checkCourierMayEnd({ priceRequest, status }: OrderRecord, now: number): void {
  if (!priceRequest) throw new Refusal('forbidden');
  if (!isFetching(status) || priceRequest.status === 'approved' || !hasPassed(priceRequest.mayEndAt, now)) {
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
  const { refundAmount, payCourier, goods } = request;
  requireMove(order, 'cancelled');
  if (party === 'operator') checkOperatorsTerms(order, request);
  else if ((refundAmount ?? payCourier ?? goods) !== undefined) throw new Refusal('forbidden');
  if (party === 'courier') checkCourierMayEnd(order, change.now);
  if (party === 'customer' && !customerMayCancel(order.status))
    throw new Refusal('wrong_status', { status: order.status });

  await endOrder(change, order, { ...request, cause: CAUSES[party], move: { byUserId: caller.id } });
}
