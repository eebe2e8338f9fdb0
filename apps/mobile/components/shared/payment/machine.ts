// Every payment, of an order, an amount due or a top-up, goes through these states:
//
//   choosing ─▶ sending ─▶ waiting (for the bank, the gateway or a transfer) ─▶ an ending, and choosing again
//                  └─▶ checking (the reply was lost) ─▶ waiting, or an ending
//
// Only the server's word moves a payment on. Nothing is ever sent twice, so no card need be kept.
import type { Charge, Order, PaymentError, PaymentRequest, TopUpRequest, Transfer } from '@errand/core';

import { isRefusal } from '@/api/errors';
import { fetchOrder, knownOrder } from '@/api/orders';
import { cancelCharge, loadCharge, recallPayment, refreshCards, sendPayment } from '@/api/payments';
import { refreshWallet } from '@/api/wallet';
import { openBankPage } from '@/lib/bank-page';
import { newId } from '@/lib/ids';
import { createUserStore } from '@/stores/user-store';

/** What is being paid: an order, by its id, or `TOP_UP`. Each has at most one payment under way. */
export type Subject = string;
export const TOP_UP: Subject = 'top-up';

interface Waiting {
  phase: 'waiting';
  amount: number;
  id: string;
  confirmUrl?: string;
  transfer?: Transfer;
}

export type UnderWay =
  { phase: 'sending' | 'checking'; amount: number; key: string; sentAt: number } | Waiting;

export interface Ending {
  /** `in_wallet`: the money came, but its order could no longer take it. */
  outcome: 'paid' | 'in_wallet' | 'cancelled' | 'failed';
  /** The state that it ended from. */
  from: UnderWay;
  error?: PaymentError;
}

/** Another tab gets this long to hear its own reply. */
const OTHER_TAB_MS = 3000;

/** Saved, so that a payment is followed to its end across a restart. */
export const usePayments = createUserStore<{ underWay: Partial<Record<Subject, UnderWay>> }>({
  name: 'payments',
  version: 1,
  initial: { underWay: {} },
});

const sendingHere = new Set<string>();
const listeners = new Set<(subject: Subject, ending: Ending) => void>();

export function onEnding(listener: (subject: Subject, ending: Ending) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function stateOf(subject: Subject): UnderWay | undefined {
  return usePayments.getState().underWay[subject];
}

function enter(subject: Subject, state: UnderWay | undefined): void {
  const { [subject]: _before, ...others } = usePayments.getState().underWay;
  usePayments.setState({ underWay: state ? { ...others, [subject]: state } : others });
}

/** A request that an earlier run of the app sent has lost its reply too. */
export function isBeingSent(state: UnderWay | undefined): boolean {
  return state?.phase === 'sending' && sendingHere.has(state.key);
}

function nameOf(state: UnderWay | undefined): string | undefined {
  return state?.phase === 'waiting' ? state.id : state?.key;
}

function endingOf({ status, inWallet, cancelled, error }: Charge, from: UnderWay): Ending {
  if (status === 'done') return { outcome: inWallet ? 'in_wallet' : 'paid', from };
  return cancelled
    ? { outcome: 'cancelled', from }
    : { outcome: 'failed', from, error: error ?? 'payment_failed' };
}

/** The screen behind a payment is fresh before the payment ends, so it never asks for what has been paid. */
async function refreshPaidFor(subject: Subject): Promise<void> {
  void refreshCards();
  await Promise.all([refreshWallet(), subject !== TOP_UP && fetchOrder(subject)]);
}

/** The one transition: the server has said how the payment in state `from` stands. */
async function hear(subject: Subject, from: UnderWay, charge: Charge): Promise<void> {
  const { status, id, confirmUrl, transfer } = charge;
  const waits = status === 'pending' && id !== undefined;
  if (!waits) await refreshPaidFor(subject);
  // A slow answer about an earlier state changes nothing.
  if (nameOf(stateOf(subject)) !== nameOf(from)) return;
  if (waits) return enter(subject, { phase: 'waiting', amount: from.amount, id, confirmUrl, transfer });
  enter(subject, undefined);
  for (const listener of listeners) listener(subject, endingOf(charge, from));
}

/** Throws a refusal, after which nothing has been charged. Any other failure leaves the payment being checked. */
export async function startPayment(request: PaymentRequest | TopUpRequest, amount: number): Promise<void> {
  const subject = 'orderId' in request ? request.orderId : TOP_UP;
  if (stateOf(subject)) return;
  const sending = { phase: 'sending', amount, key: newId(), sentAt: Date.now() } as const;
  sendingHere.add(sending.key);
  try {
    enter(subject, sending);
    const charge = await sendPayment(request, sending.key);
    if (charge.confirmUrl) openBankPage(charge.confirmUrl);
    if (charge.status === 'pending') refreshPaidFor(subject).catch(() => undefined);
    await hear(subject, sending, charge);
  } catch (error) {
    const refused = isRefusal(error);
    if (refused) await refreshPaidFor(subject).catch(() => undefined);
    if (nameOf(stateOf(subject)) === sending.key)
      enter(subject, refused ? undefined : { ...sending, phase: 'checking' });
    if (refused) throw error;
  } finally {
    sendingHere.delete(sending.key);
  }
}

/** The payment that the server says an order waits for. */
export function waitingOn(order: Order | undefined): Waiting | undefined {
  const amount = order?.status === 'draft' ? order.total : (order?.amountDue ?? 0);
  return order?.pendingPayment && { phase: 'waiting', amount, ...order.pendingPayment };
}

/** Takes up an order's payment that was started elsewhere, going by the freshest copy of the order. */
export function adoptPayment(orderId: string): void {
  if (!stateOf(orderId)) enter(orderId, waitingOn(knownOrder(orderId)));
}

/** A server that was restored from a backup may not know the payment, which must not block the next one for ever. */
function orForgotten(error: unknown): Charge {
  if (isRefusal(error, 'not_found')) return { status: 'failed', cancelled: true };
  throw error;
}

export async function askAgain(subject: Subject): Promise<void> {
  const state = stateOf(subject);
  if (!state || isBeingSent(state)) return;
  if (state.phase === 'waiting') return hear(subject, state, await loadCharge(state.id).catch(orForgotten));
  if (state.phase === 'sending' && Math.abs(Date.now() - state.sentAt) < OTHER_TAB_MS) return;
  await hear(subject, state, await recallPayment(state.key, subject === TOP_UP));
}

/** It may turn out to have been paid. */
export async function giveUpPayment(subject: Subject): Promise<void> {
  const state = stateOf(subject);
  if (state?.phase === 'waiting') await hear(subject, state, await cancelCharge(state.id));
}
