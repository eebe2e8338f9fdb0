import { mayTakeCash, needsApproval, needsPhoto, nextCourierStep, unaskedCeiling } from '@errand/core';
import type { StatusRequest } from '@errand/core';
import { isoTime } from '../db/values';
import type { Change } from '../db/commit';
import type { Caller } from '../http/api';
import { Refusal, invalidField } from '../http/refusal';
import { moveOrder, requireMove } from '../orders/moves';
import { requireParty, tell } from '../orders/parties';
import type { OrderRecord } from '../orders/store';
import { recordPayment, settleAgainstReceipt } from '../paying/orderMoney';
import { attachPhoto } from '../photos/photos';
import { addCourierEntry } from './courierAccount';

async function recordPurchase(
  change: Change,
  order: OrderRecord,
  goodsActual: number | undefined,
): Promise<void> {
  if (goodsActual === undefined) throw invalidField('goodsActual', 'required');
  if (needsApproval(order, goodsActual)) {
    throw new Refusal('approval_needed', { amount: unaskedCeiling(order.goodsEstimate) });
  }
  await settleAgainstReceipt(change, order, goodsActual);
  await addCourierEntry(change, order, 'goods_paid', goodsActual);
}

export function recordCollection(
  { now }: Change,
  order: OrderRecord,
  courierId: string,
  amount: number | undefined,
): void {
  if (amount === undefined) throw invalidField('collectedAmount', 'required');
  const askedAmount = order.collectAmount ?? 0;
  const status = amount === askedAmount ? 'held' : 'disputed';
  order.settlement = { orderId: order.id, courierId, amount, askedAmount, status, at: isoTime(now) };
}

export async function takeStep(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  step: StatusRequest,
): Promise<void> {
  const { status, photoId } = step;
  requireParty(order, caller, 'courier');
  requireMove(order, status);
  if (nextCourierStep(order) === 'cash') throw new Refusal('cash_needed', { amount: order.total });
  if (needsPhoto(status) && !photoId) throw invalidField('photoId', 'photo_needed');
  if (photoId) await attachPhoto(change, photoId, caller.id, order.id);

  if (status === 'picked_up' && order.type === 'purchase')
    await recordPurchase(change, order, step.goodsActual);
  if (status === 'delivered') {
    if (order.type === 'collect') recordCollection(change, order, caller.id, step.collectedAmount);
    await addCourierEntry(change, order, 'fee_earned', order.fee);
  }
  await moveOrder(change, order, status, { byUserId: caller.id, photoId });
}

export async function takeCash(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  amount: number,
): Promise<void> {
  requireParty(order, caller, 'courier');
  if (!mayTakeCash(order)) throw new Refusal('wrong_status', { status: order.status });
  if (amount !== order.total) throw new Refusal('wrong_amount', { amount: order.total });
  order.cashTakenAt = isoTime(change.now);
  await recordPayment(change, order, { cause: 'order', method: 'cash', amount });
  await addCourierEntry(change, order, 'cash_taken', amount);
  tell(change, order, order.customerId, { kind: 'cash', amount });
}
