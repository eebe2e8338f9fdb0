// Money that reached the operator's account. It is taken once for each bank id, and always lands on an account.
import { TIMINGS } from '@errand/core';
import type { Arrival, ArrivalMatch, BankTransfer } from '@errand/core';
import type { Change } from '../db/commit';
import type { Tables } from '../db/tables';
import { newId } from '../db/values';
import { Refusal, found } from '../http/refusal';
import { BANK, GATEWAY, UNMATCHED, moving, post, walletOf } from '../ledger/postings';
import type { Account } from '../ledger/postings';
import { changeOrder } from '../orders/store';
import { sendLater, tell } from '../orders/telling';
import { lockUser } from '../people/users';
import { findCharge, lockCharge, updateCharge } from './charges';
import type { ChargeRow } from './charges';
import { payIfCovered, tellOperatorsOfBank } from './transfers';
import { memosIn } from './vietQr';

type ArrivalRow = Tables['arrivals'];

const SOURCES: Record<Arrival['source'], Account> = { bank: BANK, gateway: GATEWAY };

interface Credit {
  amount: number;
  from: Account;
  byUserId?: string;
}

async function creditTransfer(change: Change, id: string, { amount, from, byUserId }: Credit): Promise<void> {
  const charge = await lockCharge(change, id);
  const { userId, orderId, memo } = charge;
  await post(change, {
    cause: 'topup',
    method: 'transfer',
    orderId: orderId ?? undefined,
    note: memo ?? undefined,
    byUserId,
    lines: moving(amount, from, walletOf(userId)),
  });
  const received = charge.received + amount;
  if (!orderId) return updateCharge(change, charge, { received, status: 'done', error: null, cancelled: 0 });

  const waiting = charge.status === 'pending';
  // Whoever sent a part gets the full time again for the rest.
  await updateCharge(change, charge, {
    received,
    ...(waiting && { expiresAt: change.now + TIMINGS.transferMs }),
  });
  await changeOrder(change, orderId, async (order) => {
    if (waiting) return payIfCovered(change, charge, order);
    tell(change, order, userId, { kind: 'kept_in_wallet', amount });
    // She has paid, and may have left the app believing that her order is on its way.
    if (order.endCause === 'unpaid') sendLater(change, order, 'ended');
  });
}

/** Undefined for a repeat. */
async function addArrival(
  { sql, now }: Change,
  arrival: Omit<ArrivalRow, 'id' | 'at'>,
): Promise<string | undefined> {
  const added = await sql
    .insertInto('arrivals')
    .values({ ...arrival, id: newId(), at: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return added?.id;
}

async function holdUnmatched(
  change: Change,
  { amount, from, byUserId }: Credit,
  bankId: string,
): Promise<void> {
  await post(change, { cause: 'unmatched', note: bankId, byUserId, lines: moving(amount, from, UNMATCHED) });
  await tellOperatorsOfBank(change, amount);
}

/** A text that names two people's memos is for an operator to judge. */
async function chargeNamedIn({ sql }: Change, text: string): Promise<ChargeRow | undefined> {
  const memos = memosIn(text);
  if (memos.length === 0) return undefined;
  const charges = await sql.selectFrom('charges').selectAll().where('memo', 'in', memos).execute();
  if (new Set(charges.map(({ userId }) => userId)).size > 1) return undefined;
  return charges.find(({ status }) => status === 'pending') ?? charges[0];
}

/** Gives the arrival's id, or undefined if this bank id was known. */
export async function receiveTransfer(
  change: Change,
  { id: bankId, amount, memo }: BankTransfer,
  byUserId?: string,
): Promise<string | undefined> {
  const charge = await chargeNamedIn(change, memo);
  const status = charge ? 'matched' : 'unmatched';
  const id = await addArrival(change, {
    source: 'bank',
    bankId,
    amount,
    memo,
    status,
    userId: charge?.userId ?? null,
  });
  if (!id) return undefined;
  const credit = { amount, from: BANK, byUserId };
  await (charge ? creditTransfer(change, charge.id, credit) : holdUnmatched(change, credit, bankId));
  return id;
}

/** Its order is lost too, and may have been delivered. So an operator decides whose the money is. */
export async function recordLostCharge(
  change: Change,
  { id: bankId, userId, amount }: Pick<ChargeRow, 'id' | 'userId' | 'amount'>,
): Promise<void> {
  const id = await addArrival(change, {
    source: 'gateway',
    bankId,
    amount,
    memo: '',
    status: 'unmatched',
    userId,
  });
  if (id) await holdUnmatched(change, { amount, from: GATEWAY }, bankId);
}

async function takeUnmatched(
  { sql }: Change,
  id: string,
  outcome: Pick<ArrivalRow, 'status' | 'userId'>,
): Promise<ArrivalRow> {
  found(await sql.selectFrom('arrivals').select('id').where('id', '=', id).executeTakeFirst());
  const open = sql
    .updateTable('arrivals')
    .set(outcome)
    .where('id', '=', id)
    .where('status', '=', 'unmatched');
  const arrival = await open.returningAll().executeTakeFirst();
  if (!arrival) throw new Refusal('already_done');
  return arrival;
}

export async function matchArrival(
  change: Change,
  id: string,
  match: ArrivalMatch,
  byUserId: string,
): Promise<void> {
  if ('paymentId' in match) {
    const charge = await findCharge(change.sql, match.paymentId);
    const { userId } = found(charge?.method === 'transfer' ? charge : undefined);
    const { amount } = await takeUnmatched(change, id, { status: 'matched', userId });
    return creditTransfer(change, match.paymentId, { amount, from: UNMATCHED, byUserId });
  }
  const { amount, source } = await takeUnmatched(change, id, { status: 'matched', userId: match.userId });
  await lockUser(change, match.userId);
  const method = source === 'bank' ? 'transfer' : 'card';
  await post(change, {
    cause: 'topup',
    method,
    byUserId,
    lines: moving(amount, UNMATCHED, walletOf(match.userId)),
  });
}

/** The operator has sent it back at the bank or the gateway. This records that. */
export async function sendBack(
  change: Change,
  id: string,
  reference: string,
  byUserId: string,
): Promise<void> {
  const { amount, source } = await takeUnmatched(change, id, { status: 'sent_back', userId: null });
  const lines = moving(amount, UNMATCHED, SOURCES[source]);
  await post(change, { cause: 'sent_back', note: reference, byUserId, lines });
}
