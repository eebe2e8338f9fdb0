import { hasEnded } from '@errand/core';
import type { Reader } from '../db/database';
import { parseOrder } from '../orders/store';

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

export interface Outside {
  /** What the gateway says that it took from cards. */
  cardsCharged: number;
  /** Each product's stock before any order. */
  firstStock: Record<string, number>;
}

/** Everything that does not add up, in words. Call it when no charge is pending. */
export async function auditBooks(reader: Reader, outside: Outside) {
  const faults: string[] = [];
  const same = (what: string, actual: number, expected: number) => {
    if (actual !== expected) faults.push(`${what}: ${actual}, not ${expected}`);
  };
  const users = await reader.selectFrom('users').selectAll().execute();
  const txns = await reader.selectFrom('walletTxns').selectAll().where('status', '=', 'done').execute();
  const entries = await reader.selectFrom('courierEntries').selectAll().execute();
  const orders = (await reader.selectFrom('orders').select('record').execute()).map(parseOrder);
  const txnsOf = (kind: string) => sum(txns.filter((txn) => txn.kind === kind).map((txn) => txn.amount));

  for (const { id, balance } of users) {
    same(`balance of ${id}`, balance, sum(txns.filter((txn) => txn.userId === id).map((txn) => txn.amount)));
    if (balance < 0) faults.push(`balance of ${id} is negative`);
    if (orders.filter((order) => order.customerId === id && !hasEnded(order.status)).length > 10) {
      faults.push(`${id} has over 10 active orders`);
    }
  }

  const cashTaken = sum(entries.filter((entry) => entry.kind === 'cash_taken').map((entry) => entry.amount));
  same(
    'money held and spent',
    sum(users.map((user) => user.balance)) +
      sum(orders.flatMap((order) => order.receipt.map((line) => line.amount))),
    outside.cardsCharged + cashTaken + txnsOf('collection_return') + txnsOf('payout'),
  );

  for (const order of orders) {
    const kept = sum(order.receipt.map((line) => line.amount));
    const unpaid = order.status === 'draft' || (order.paymentMethod === 'cash' && !order.cashTakenAt);
    const refundedInPart = order.endCause === 'operator' && order.endReason !== undefined;
    if (!refundedInPart)
      same(`paid for ${order.id}`, kept, order.endCause || unpaid ? 0 : order.total - order.amountDue);
    const causes = order.receipt.filter((line) => line.cause !== 'late_charge').map((line) => line.cause);
    same(`receipt lines of ${order.id}`, causes.length, new Set(causes).size);
    same(
      `endings of ${order.id}`,
      order.events.filter((event) => hasEnded(event.status)).length,
      Number(hasEnded(order.status)),
    );
  }

  for (const { id, stock, reserved } of await reader.selectFrom('products').selectAll().execute()) {
    const held = (holds: (order: (typeof orders)[number]) => boolean) =>
      sum(
        orders
          .filter(holds)
          .flatMap((order) => order.items.filter((item) => item.productId === id).map((item) => item.qty)),
      );
    same(
      `stock of ${id}`,
      stock,
      outside.firstStock[id]! - held((order) => !!order.courierId && !order.endCause),
    );
    same(
      `reserved of ${id}`,
      reserved,
      held((order) => order.status === 'searching'),
    );
    if (stock < reserved) faults.push(`stock of ${id} is oversold`);
  }

  for (const { userId, jobId } of await reader.selectFrom('couriers').selectAll().execute()) {
    const jobs = orders
      .filter((order) => order.courierId === userId && !hasEnded(order.status))
      .map((order) => order.id);
    if (jobs.join() !== (jobId ?? ''))
      faults.push(`courier ${userId} holds [${jobs.join()}] but is marked ${jobId}`);
  }
  return faults;
}
