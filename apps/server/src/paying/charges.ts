// A charge is one attempt to pay from outside Errand: by card, or by transfer.
import type { Charge, PaymentError, PaymentResult, Settings, Transfer } from '@errand/core';
import type { Change } from '../db/commit';
import type { Reader } from '../db/database';
import type { Tables } from '../db/tables';
import { isoTime, newId } from '../db/values';
import { Refusal, found } from '../http/refusal';
import { stopWaitingForPayment } from '../orders/pendingPayment';
import { changeOrder } from '../orders/store';
import { tell } from '../orders/telling';
import { holdUser } from '../people/users';
import { vietQr } from './vietQr';

export type ChargeRow = Tables['charges'];

/** Who pays how much, and for what. A top-up has no order. */
export type Bill = Pick<ChargeRow, 'userId' | 'orderId' | 'amount'>;

export async function addCharge({ sql, now }: Change, bill: Bill & Partial<ChargeRow>): Promise<ChargeRow> {
  const charge: ChargeRow = {
    id: newId(),
    method: 'card',
    status: 'pending',
    error: null,
    cancelled: 0,
    inWallet: 0,
    confirmUrl: null,
    brand: 'Card',
    last4: '',
    saveCard: 0,
    memo: null,
    bank: null,
    received: 0,
    expiresAt: null,
    createdAt: now,
    ...bill,
  };
  await sql.insertInto('charges').values(charge).execute();
  return charge;
}

export async function updateCharge(
  { sql }: Change,
  charge: ChargeRow,
  patch: Partial<ChargeRow>,
): Promise<void> {
  Object.assign(charge, patch);
  await sql.updateTable('charges').set(patch).where('id', '=', charge.id).execute();
}

export function findCharge(reader: Reader, id: string): Promise<ChargeRow | undefined> {
  return reader.selectFrom('charges').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function ownCharge(reader: Reader, userId: string, id: string): Promise<ChargeRow> {
  const charge = await findCharge(reader, id);
  return found(charge?.userId === userId ? charge : undefined);
}

/** Reads a charge under its payer's lock. */
export async function lockCharge(change: Change, id: string): Promise<ChargeRow> {
  await holdUser(change, change.sql.selectFrom('charges').select('userId').where('id', '=', id));
  return found(await findCharge(change.sql, id));
}

export async function failCharge(change: Change, charge: ChargeRow, error: PaymentError): Promise<void> {
  const { userId, orderId, amount } = charge;
  await updateCharge(change, charge, { status: 'failed', error, confirmUrl: null });
  if (!orderId) return change.notify(userId, { kind: 'payment_failed', amount });
  await changeOrder(change, orderId, async (order) => {
    await stopWaitingForPayment(change, order);
    order.paymentError = error;
    tell(change, order, userId, { kind: 'payment_failed', amount });
  });
}

export function transferOf({
  status,
  bank,
  memo,
  amount,
  received,
  expiresAt,
}: ChargeRow): Transfer | undefined {
  if (status !== 'pending' || !bank || !memo || !expiresAt) return undefined;
  const to = JSON.parse(bank) as NonNullable<Settings['bank']>;
  const left = amount - received;
  return { qr: vietQr(to, left, memo), ...to, amount: left, memo, received, expiresAt: isoTime(expiresAt) };
}

export function presentCharge(charge: ChargeRow): Charge {
  return {
    id: charge.id,
    status: charge.status,
    error: charge.error ?? undefined,
    cancelled: charge.cancelled ? true : undefined,
    inWallet: charge.inWallet ? true : undefined,
    confirmUrl: charge.confirmUrl ?? undefined,
    transfer: transferOf(charge),
  };
}

export function resultOf(charge: ChargeRow): PaymentResult {
  const { id, status, error, confirmUrl, transfer } = presentCharge(charge);
  if (status === 'failed') throw new Refusal(error ?? 'payment_failed');
  return { id, status, confirmUrl, transfer };
}

/** What a repeated request must match. A card's number and code are never hashed. */
export function withoutCardSecrets(body: { card?: object }): unknown {
  return body.card && 'number' in body.card ? { ...body, card: String(body.card.number).slice(-4) } : body;
}
