import { netPaid } from '@errand/core';
import type { PaymentMethod, ReceiptLine } from '@errand/core';
import { readUser } from '../people/users';
import { isoTime } from '../db/values';
import type { Change } from '../db/commit';
import type { OrderRecord } from '../orders/store';
import { changeWallet } from './wallet';

type Cause = ReceiptLine['cause'];

/** Puts an amount on the order's receipt. For the wallet, it also moves the money. */
export async function recordPayment(
  change: Change,
  order: OrderRecord,
  line: { cause: Cause; method: PaymentMethod; amount: number },
): Promise<void> {
  if (line.method === 'wallet') {
    const kind = line.amount > 0 ? 'payment' : 'refund';
    await changeWallet(change, { userId: order.customerId, kind, amount: -line.amount, ref: order.id });
  }
  order.receipt.push({ ...line, at: isoTime(change.now) });
}

/** Refunds go to the wallet, however the order was paid, and never exceed what it still holds. */
export async function refundOrder(
  change: Change,
  order: OrderRecord,
  cause: Cause,
  wanted: number,
): Promise<void> {
  const amount = Math.min(wanted, netPaid(order));
  if (amount > 0) await recordPayment(change, order, { cause, method: 'wallet', amount: -amount });
}

/** A purchase's total follows its receipt, and a prepayment is settled against it. */
export async function settleAgainstReceipt(
  change: Change,
  order: OrderRecord,
  goodsActual: number,
): Promise<void> {
  order.goodsActual = goodsActual;
  order.total = order.fee + goodsActual;
  if (order.paymentMethod === 'cash') return;

  const extra = order.total - netPaid(order);
  if (extra <= 0) return refundOrder(change, order, 'receipt', -extra);
  if (order.paymentMethod === 'wallet' && (await readUser(change.sql, order.customerId)).balance >= extra) {
    return recordPayment(change, order, { cause: 'receipt', method: 'wallet', amount: extra });
  }
  order.amountDue = extra;
}
