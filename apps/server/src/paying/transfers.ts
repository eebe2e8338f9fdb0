// A transfer that Errand waits for. Its money always goes through the wallet.
import { TIMINGS } from '@errand/core';
import type { Change } from '../db/commit';
import { Refusal } from '../http/refusal';
import { cancelCharge, stopWaitingForPayment } from '../orders/pendingPayment';
import type { OrderRecord } from '../orders/record';
import { tell } from '../orders/telling';
import { operatorIds, readUser } from '../people/users';
import { readSettings } from '../settings/settings';
import { addCharge, failCharge, lockCharge, transferOf, updateCharge } from './charges';
import type { Bill, ChargeRow } from './charges';
import { amountOwed, applyPayment, isStillPossible } from './orderPayment';
import { newMemo } from './vietQr';

export async function tellOperatorsOfBank(change: Change, amount: number): Promise<void> {
  for (const id of await operatorIds(change.sql)) change.notify(id, { kind: 'bank', amount });
}

/** An order keeps its memo from one attempt to the next, so a code that was saved still pays it. */
export async function openTransfer(change: Change, bill: Bill, byHand: boolean): Promise<ChargeRow> {
  const { bank } = await readSettings(change.sql);
  if (!bank) throw new Refusal('payment_method_off');
  const earlier = await change.sql
    .selectFrom('charges')
    .selectAll()
    .where('userId', '=', bill.userId)
    .where('method', '=', 'transfer')
    .where('orderId', bill.orderId ? '=' : 'is', bill.orderId)
    .where('status', '=', bill.orderId ? 'failed' : 'pending')
    .executeTakeFirst();
  const terms = { ...bill, bank: JSON.stringify(bank), expiresAt: change.now + TIMINGS.transferMs };
  if (byHand) await tellOperatorsOfBank(change, bill.amount);

  let charge = earlier;
  if (charge && bill.orderId) {
    await updateCharge(change, charge, { ...terms, status: 'pending', error: null, cancelled: 0 });
  } else {
    if (earlier) await cancelCharge(change, earlier.id);
    charge = await addCharge(change, { ...terms, method: 'transfer', memo: newMemo() });
  }
  change.setTimer('charge', charge.id, terms.expiresAt);
  return charge;
}

export async function expireTransfer(change: Change, id: string): Promise<void> {
  const charge = await lockCharge(change, id);
  if (charge.status !== 'pending') return;
  if (charge.expiresAt && charge.expiresAt > change.now) change.setTimer('charge', id, charge.expiresAt);
  else await failCharge(change, charge, 'transfer_expired');
}

/** Pays the order if enough has arrived for it, and otherwise asks for the rest. */
export async function payIfCovered(change: Change, charge: ChargeRow, order: OrderRecord): Promise<void> {
  // What arrived earlier may have been spent on something else since.
  const received = Math.min(charge.received, (await readUser(change.sql, charge.userId)).balance);
  const owed = amountOwed(order);
  if (received < owed) {
    await updateCharge(change, charge, { received, amount: owed });
    order.pendingPayment = { id: charge.id, transfer: transferOf(charge) };
    return tell(change, order, order.customerId, { kind: 'changed' });
  }

  const pays = order.status === 'draft' ? await isStillPossible(change, order) : owed > 0;
  await updateCharge(change, charge, { status: 'done', inWallet: pays ? 0 : 1 });
  change.setTimer('charge', charge.id, undefined);
  if (pays) {
    order.pendingPayment = undefined;
    await applyPayment(change, order, 'transfer', owed);
  } else await stopWaitingForPayment(change, order);
  const kept = pays ? received - owed : received;
  if (kept > 0) tell(change, order, order.customerId, { kind: 'kept_in_wallet', amount: kept });
}
