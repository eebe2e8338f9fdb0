// An operator's corrections. Each is one more posting, with its reason and its operator.
import { hasEnded } from '@errand/core';
import type { Adjustment } from '@errand/core';
import type { Change } from '../db/commit';
import type { Reader } from '../db/database';
import { Refusal, invalidField } from '../http/refusal';
import { linesOf } from '../ledger/balances';
import { ERRAND, TILL, courierAccount, dueFrom, moving, post, walletOf } from '../ledger/postings';
import { paidFor, recordPayment, refund } from '../orders/charging';
import type { Signature } from '../orders/charging';
import { postForOrder } from '../orders/money';
import { hasWorkedOn } from '../orders/parties';
import type { OrderRecord } from '../orders/record';
import { changeOrder } from '../orders/store';
import { tell } from '../orders/telling';
import { findCourier, readCourier } from '../people/couriers';
import { holdUser, readUser } from '../people/users';

/** An amount due always names an order: the one given, those that owe, or for a new debt the newest. */
async function ordersToAdjust(
  { sql }: Change,
  { userId, orderId, amount }: Adjustment,
): Promise<{ id: string; amountDue: number }[]> {
  const theirs = sql.selectFrom('orders').select(['id', 'amountDue']).where('customerId', '=', userId);
  if (orderId) return theirs.where('id', '=', orderId).execute();
  if (amount > 0) return theirs.where('amountDue', '>', 0).orderBy('id').execute();
  return theirs.where('status', '!=', 'draft').orderBy('id', 'desc').limit(1).execute();
}

async function adjustOrderDue(
  change: Change,
  order: OrderRecord,
  amount: number,
  { paidInCash, courierId }: Adjustment,
  signature: Signature,
): Promise<void> {
  if (paidInCash) {
    const from = courierId ? courierAccount((await readCourier(change.sql, courierId)).userId) : TILL;
    await recordPayment(change, order, { ...signature, purpose: 'amount_due', method: 'cash', amount, from });
  } else {
    await postForOrder(change, order, {
      ...signature,
      cause: 'adjustment',
      lines: moving(amount, ERRAND, dueFrom(order.customerId)),
    });
  }
  tell(change, order, order.customerId, {
    kind: order.money.due > 0 ? 'due' : 'due_paid',
    amount: order.money.due || amount,
  });
}

async function adjustDue(change: Change, adjustment: Adjustment, signature: Signature): Promise<void> {
  const orders = await ordersToAdjust(change, adjustment);
  const due = orders.reduce((sum, { amountDue }) => sum + amountDue, 0);
  let left = adjustment.amount;
  if (left > due) throw new Refusal('wrong_amount', { amount: due });
  if (left < 0 && adjustment.paidInCash) throw invalidField('amount', 'invalid');
  if (orders.length === 0) throw invalidField('orderId', adjustment.orderId ? 'invalid' : 'required');
  for (const { id, amountDue } of orders) {
    const amount = Math.min(left, amountDue);
    left -= amount;
    if (amount !== 0)
      await changeOrder(change, id, (order) => adjustOrderDue(change, order, amount, adjustment, signature));
  }
}

/** A former courier keeps their account. Nobody else would ever see money that was put on one. */
async function hasCourierAccount(reader: Reader, userId: string): Promise<boolean> {
  const anyLine = linesOf(reader, courierAccount(userId)).select('id').limit(1);
  return Boolean((await findCourier(reader, userId)) ?? (await anyLine.executeTakeFirst()));
}

export async function adjust(change: Change, adjustment: Adjustment, byUserId: string): Promise<void> {
  const { userId, account, amount, orderId, reason } = adjustment;
  const signature = { byUserId, note: reason };
  await readUser(change.sql, userId);
  if (account === 'due') {
    await holdUser(change, userId);
    return adjustDue(change, adjustment, signature);
  }
  if (account === 'courier' && !(await hasCourierAccount(change.sql, userId)))
    throw invalidField('account', 'invalid');
  const lines = moving(amount, ERRAND, account === 'wallet' ? walletOf(userId) : courierAccount(userId));
  const posting = { ...signature, cause: 'adjustment' as const, lines };
  if (!orderId) return post(change, posting);
  await changeOrder(change, orderId, (order) => {
    const isTheirs = account === 'wallet' ? order.customerId === userId : hasWorkedOn(order, userId);
    if (!isTheirs) throw invalidField('orderId', 'invalid');
    return postForOrder(change, order, posting);
  });
}

/** Errand bears it: the courier and the shops keep what they earned. */
export async function refundEndedOrder(
  change: Change,
  order: OrderRecord,
  amount: number,
  signature: Signature,
): Promise<void> {
  if (!hasEnded(order.status)) throw new Refusal('wrong_status', { status: order.status });
  if (amount > paidFor(order)) throw new Refusal('refund_too_high', { amount: paidFor(order) });
  await refund(change, order, 'goodwill', amount, signature);
}
