import type { Change } from '../db/commit';
import type { OrderRecord } from './record';
import { holdStock } from './stock';

/** Nobody waits for this payment any more. Its timer voids it, and should its money still come, the wallet takes it. */
export async function cancelCharge(change: Change, id: string): Promise<void> {
  await change.sql
    .updateTable('charges')
    .set({ status: 'failed', cancelled: 1, confirmUrl: null })
    .where('id', '=', id)
    .execute();
  change.setTimer('charge', id, change.now);
}

/** A draft holds its stock only while a payment is pending. */
export async function stopWaitingForPayment(change: Change, order: OrderRecord): Promise<void> {
  order.pendingPayment = undefined;
  if (order.status === 'draft') await holdStock(change, order, 'none');
}

export async function cancelPendingPayment(change: Change, order: OrderRecord): Promise<void> {
  if (!order.pendingPayment) return;
  await cancelCharge(change, order.pendingPayment.id);
  await stopWaitingForPayment(change, order);
}
