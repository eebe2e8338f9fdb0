// What the gateway's answers do to a card charge. They may come late, twice, and in any order.
import { setTimeout as sleep } from 'node:timers/promises';
import { TIMINGS } from '@errand/core';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import { GATEWAY, moving, post, walletOf } from '../ledger/postings';
import { changeOrder } from '../orders/store';
import { tell } from '../orders/telling';
import type { Verdict } from '../ports/gateway';
import type { Services } from '../services';
import { saveCard } from './cards';
import { failCharge, lockCharge, updateCharge } from './charges';
import type { ChargeRow } from './charges';
import { applyPayment, keepInWallet } from './orderPayment';

const LOOK_UP_MS = { soonest: 2_000, whileWaiting: 15_000, givenUp: 60 * 60_000 };
const WATCH_GIVEN_UP_MS = 7 * TIMINGS.dayMs;
const REQUEST_PATIENCE_MS = 10_000;

export function isFinal({ status }: Verdict): boolean {
  return status !== 'pending' && status !== 'not_found';
}

async function takeMoney(change: Change, charge: ChargeRow, cardToken: string | undefined): Promise<void> {
  const { id, userId, orderId, amount } = charge;
  const wanted = charge.status === 'pending';
  // One that was given up may belong to an account that has since been deleted.
  if (wanted && charge.saveCard && cardToken) await saveCard(change, charge, cardToken);
  const inWallet = orderId && !wanted ? 1 : 0;
  await updateCharge(change, charge, {
    status: 'done',
    error: null,
    cancelled: 0,
    confirmUrl: null,
    inWallet,
  });
  if (!orderId) {
    return post(change, {
      id,
      cause: 'topup',
      method: 'card',
      lines: moving(amount, GATEWAY, walletOf(userId)),
    });
  }
  await changeOrder(change, orderId, (order) => {
    if (!wanted) return keepInWallet(change, order, amount);
    order.pendingPayment = undefined;
    return applyPayment(change, order, 'card', amount);
  });
}

/** The older a charge is, the less often it is asked about. */
async function keepAsking(change: Change, charge: ChargeRow, confirmUrl: string | undefined): Promise<void> {
  const { id, orderId, status } = charge;
  const ageMs = change.now - charge.createdAt;
  const longest = status === 'pending' ? LOOK_UP_MS.whileWaiting : LOOK_UP_MS.givenUp;
  const waitMs = Math.min(longest, Math.max(LOOK_UP_MS.soonest, Math.round(ageMs / 10)));
  if (status === 'pending' || ageMs < WATCH_GIVEN_UP_MS) change.setTimer('charge', id, change.now + waitMs);

  if (status !== 'pending' || !confirmUrl || confirmUrl === charge.confirmUrl) return;
  await updateCharge(change, charge, { confirmUrl });
  if (!orderId) return;
  await changeOrder(change, orderId, (order) => {
    order.pendingPayment = { id, confirmUrl };
    tell(change, order, order.customerId, { kind: 'changed' });
  });
}

export function giveUpOn(change: Change, charge: ChargeRow): Promise<void> {
  return failCharge(change, charge, charge.confirmUrl ? 'card_not_confirmed' : 'payment_failed');
}

/** Money that was taken always counts, even for a charge that had failed. Nothing undoes it. */
export async function applyVerdict(change: Change, charge: ChargeRow, verdict: Verdict): Promise<void> {
  if (charge.status === 'done') return;
  if (!isFinal(verdict))
    return keepAsking(change, charge, 'confirmUrl' in verdict ? verdict.confirmUrl : undefined);
  change.setTimer('charge', charge.id, undefined);
  if (verdict.status === 'done') return takeMoney(change, charge, verdict.cardToken);
  if (charge.status !== 'pending') return;
  await (verdict.status === 'declined'
    ? failCharge(change, charge, verdict.error)
    : giveUpOn(change, charge));
}

export function recordVerdict(services: Services, id: string, verdict: Verdict): Promise<void> {
  return commit(services, async (change) => applyVerdict(change, await lockCharge(change, id), verdict));
}

/** No answer is an unknown outcome. */
export function orUnknown(services: Services, answer: Promise<Verdict>): Promise<Verdict> {
  return answer.catch((error: unknown): Verdict => {
    services.reportError(error, 'calling the card gateway');
    return { status: 'pending' };
  });
}

/** A slow gateway holds no request for long: the work goes on after the customer has her answer. */
export async function waitBriefly(services: Services, work: Promise<void>): Promise<void> {
  const finished = new AbortController();
  await Promise.race([
    work.catch((error: unknown) => services.reportError(error, "recording the gateway's answer")),
    sleep(REQUEST_PATIENCE_MS, undefined, { signal: finished.signal }),
  ]);
  finished.abort();
}
