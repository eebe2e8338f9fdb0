// What the customer pays, owes and gets back.
import { goodsTotal, isHeld, isOpen, isOpenReturn, owesCash, pricedBy, sumOf } from '@errand/core';
import type { PaymentLine, PaymentMethod } from '@errand/core';
import type { Change } from '../db/commit';
import { GATEWAY, dueFrom, moving, walletOf } from '../ledger/postings';
import type { Account } from '../ledger/postings';
import { readUser } from '../people/users';
import { postForOrder, purseOf } from './money';
import type { OrderRecord, StopRecord } from './record';
import { holdStock } from './stock';
import { sendLater, tell } from './telling';

type Purpose = PaymentLine['cause'];

/** Who did it and why, where an operator did. */
export interface Signature {
  byUserId?: string;
  note?: string;
}

export interface Payment extends Signature {
  purpose: Purpose;
  method: PaymentMethod;
  amount: number;
  /** Who took the cash. A card's money comes from the gateway, and a transfer's through the wallet. */
  from?: Account;
}

/** What was paid, less what was refunded. */
export function paidFor(order: OrderRecord): number {
  return sumOf(order.money.payments);
}

export function recordPayment(
  change: Change,
  order: OrderRecord,
  { amount, from, ...payment }: Payment,
): Promise<void> {
  const source = from ?? (payment.method === 'card' ? GATEWAY : walletOf(order.customerId));
  const target = payment.purpose === 'amount_due' ? dueFrom(order.customerId) : purseOf(order);
  return postForOrder(change, order, { ...payment, cause: 'payment', lines: moving(amount, source, target) });
}

/** Refunds go to the wallet, however the order was paid, and never exceed what was paid. */
export async function refund(
  change: Change,
  order: OrderRecord,
  purpose: Purpose,
  wanted: number,
  signature?: Signature,
): Promise<void> {
  const amount = Math.min(wanted, paidFor(order));
  if (amount <= 0) return;
  const lines = moving(amount, purseOf(order), walletOf(order.customerId));
  await postForOrder(change, order, { ...signature, cause: 'refund', method: 'wallet', purpose, lines });
}

/** A negative amount is no longer due. */
export async function changeDue(
  change: Change,
  order: OrderRecord,
  amount: number,
  signature?: Signature,
): Promise<void> {
  if (amount === 0) return;
  const lines = moving(amount, dueFrom(order.customerId), purseOf(order));
  await postForOrder(change, order, { ...signature, cause: 'due', lines });
  if (amount < 0) return;
  tell(change, order, order.customerId, { kind: 'due', amount: order.money.due });
  sendLater(change, order, 'due');
}

/** A shop's products that will not reach the customer: nobody pays or is owed for them. Gives whether there were any. */
export async function takeOffBill(
  change: Change,
  order: OrderRecord,
  { id: stopId, supplierId }: StopRecord,
  kind: 'goods_returned' | 'sold_out',
): Promise<boolean> {
  const items = order.items.filter(
    (item) =>
      item.hold === 'taken' && item.supplierId === supplierId && (kind === 'goods_returned' || item.soldOut),
  );
  if (items.length === 0) return false;
  Object.assign(order, pricedBy([...order.priceLines, { kind, amount: -goodsTotal(items), stopId }]));
  await holdStock(change, order, 'none', (item) => items.includes(item));
  return true;
}

/** The way back is charged only once it has been ridden: until then, the receiver may still appear. */
function chargeable({ priceLines, stops }: OrderRecord): number {
  const unridden = stops.some((stop) => isOpenReturn(stop) && !stop.cashTakenAt);
  return sumOf(priceLines.filter(({ kind }) => kind !== 'return' || !unridden));
}

/** Brings what the customer has been charged in line with the order's price, after that has changed. */
export async function squareUp(change: Change, order: OrderRecord, purpose: Purpose): Promise<void> {
  const owed = chargeable(order) - order.money.charged;
  if (owed <= 0) {
    const forgiven = Math.min(order.money.due, -owed);
    await changeDue(change, order, -forgiven);
    return refund(change, order, purpose, -owed - forgiven);
  }
  if (order.stops.some((stop) => stop.kind !== 'return' && owesCash(stop) && (isOpen(stop) || isHeld(stop))))
    return;
  if (order.paymentMethod === 'wallet' && (await readUser(change.sql, order.customerId)).balance >= owed) {
    return recordPayment(change, order, { purpose, method: 'wallet', amount: owed });
  }
  await changeDue(change, order, owed);
}
