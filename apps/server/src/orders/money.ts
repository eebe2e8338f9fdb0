import { hasEnded, sumOf } from '@errand/core';
import type { AccountKind, CashSettlement } from '@errand/core';
import type { Change } from '../db/commit';
import type { Cause } from '../db/tables';
import { isoTime } from '../db/values';
import { ERRAND, orderAccount, post } from '../ledger/postings';
import type { Account, Posting } from '../ledger/postings';
import { cancelPendingPayment } from './pendingPayment';
import type { OrderMoney, OrderRecord } from './record';

export const NO_MONEY: OrderMoney = { held: 0, charged: 0, due: 0, payments: [], courierPaid: 0 };

const RETURNED_VIA: Partial<Record<Cause, CashSettlement['via']>> = {
  collection_return: 'wallet',
  collection_handed: 'in_person',
  collection_written_off: 'written_off',
};

/** An order's money is this, applied to each of its postings in turn. */
export function afterPosting(
  money: OrderMoney,
  { cause, method, purpose, lines }: Posting,
  at: number,
): OrderMoney {
  const on = (...kinds: AccountKind[]): number =>
    sumOf(lines.filter(({ account }) => kinds.includes(account)));
  const next = { ...money, held: money.held + on('order'), due: money.due - on('due') };

  if (cause === 'payment' || cause === 'refund' || cause === 'due') next.charged += on('order', 'errand');
  if (method && purpose) {
    next.payments = [
      ...money.payments,
      { cause: purpose, method, amount: on('order', 'errand', 'due'), at: isoTime(at) },
    ];
  }
  if (cause === 'adjustment' && on('due')) next.adjusted = (money.adjusted ?? 0) - on('due');
  if (cause === 'earned') next.courierPaid += on('courier');
  if (cause === 'tip') next.tip = on('courier');

  const { collection } = money;
  if (cause === 'collection') {
    next.collection = {
      courierId: lines.find(({ account }) => account === 'courier')?.ownerId ?? '',
      at: collection?.at ?? isoTime(at),
      via: collection?.via,
      amount: (collection?.amount ?? 0) + on('collected'),
      left: (collection?.left ?? 0) + on('collected'),
      answered: false,
    };
  } else if (collection && RETURNED_VIA[cause]) {
    next.collection = {
      ...collection,
      left: collection.left + on('collected'),
      via: RETURNED_VIA[cause],
      answered: true,
    };
  }
  return next;
}

export async function postForOrder(
  change: Change,
  order: OrderRecord,
  posting: Omit<Posting, 'orderId'>,
): Promise<void> {
  await post(change, { ...posting, orderId: order.id });
  const wasDue = order.money.due;
  order.money = afterPosting(order.money, posting, change.now);
  // An amount due that was waived, or paid in cash, must not be paid again.
  if (wasDue > 0 && order.money.due === 0) await cancelPendingPayment(change, order);
}

/** The order's own account until it ends. That then stays empty, and Errand stands in for it. */
export function purseOf(order: OrderRecord): Account {
  return hasEnded(order.status) ? ERRAND : orderAccount(order.id);
}
