import { TIMINGS, isFetching, needsApproval, unaskedCeiling } from '@errand/core';
import { isoTime } from '../db/values';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { Refusal } from '../http/refusal';
import { requireParty } from '../orders/parties';
import type { OrderRecord } from '../orders/record';
import { sendLater, tell } from '../orders/telling';

function requireUnbought({ stops, status }: OrderRecord): void {
  if (!stops.some(({ tasks }) => tasks.includes('buy')) || !isFetching(status))
    throw new Refusal('wrong_status', { status });
}

export function requestPrice(change: Change, order: OrderRecord, caller: Caller, amount: number): void {
  requireParty(order, caller, 'courier');
  requireUnbought(order);
  if (!needsApproval(order, amount)) {
    const unasked = Math.max(unaskedCeiling(order.goodsEstimate), order.approvedGoods ?? 0);
    throw new Refusal('no_approval_needed', { amount: unasked });
  }
  order.priceRequest = { amount, status: 'pending', mayEndAt: isoTime(change.now + TIMINGS.priceAnswerMs) };
  tell(change, order, order.customerId, { kind: 'price_request', amount });
  sendLater(change, order, 'price');
}

/** The answer names its amount, so it can never approve a later, higher request. A decline can still turn into a yes. */
export function decidePrice(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  { amount, approve }: { amount: number; approve: boolean },
): void {
  requireParty(order, caller, 'customer');
  requireUnbought(order);
  const asked = order.priceRequest;
  if (!asked) throw new Refusal('wrong_status', { status: order.status });
  if (asked.amount !== amount) throw new Refusal('wrong_amount', { amount: asked.amount });
  if (asked.status === 'approved' || (asked.status === 'declined' && !approve))
    throw new Refusal('already_done');

  const mayEndAt = isoTime(change.now + TIMINGS.priceAnswerMs);
  order.priceRequest = { amount, status: approve ? 'approved' : 'declined', mayEndAt };
  if (approve) order.approvedGoods = Math.max(amount, order.approvedGoods ?? 0);
  tell(change, order, order.courierId, { kind: approve ? 'price_approved' : 'price_declined', amount });
}
