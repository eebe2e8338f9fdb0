import { LIMITS } from '@errand/core';
import type { CardError } from '@errand/core';
import { holdUser } from '../people/users';
import { newId } from '../db/values';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import type { TimerHandler } from '../db/timers';
import { GATEWAY, moving, post, walletOf } from '../ledger/postings';
import { holdStock } from '../orders/stock';
import { tell } from '../orders/telling';
import { changeOrder } from '../orders/store';
import type { Services } from '../services';
import { IN_FLIGHT_MS } from './charges';
import type { ChargeRow } from './charges';
import type { CardGateway, ChargeRequest, Verdict } from '../ports/gateway';
import { applyPayment } from './orderPayment';

const RECHECK_MS = 2_000;
const BANK_CONFIRMATION_MS = 15 * 60_000;
const CHECKS_AT_ONCE = 100;

async function saveCard({ sql }: Change, { userId, brand, last4 }: ChargeRow, token: string): Promise<void> {
  await sql
    .insertInto('savedCards')
    .values({ id: newId(), userId, token, brand, last4 })
    .onConflict((conflict) => conflict.columns(['userId', 'brand', 'last4']).doUpdateSet({ token }))
    .execute();
  const mine = sql.selectFrom('savedCards').select('id').where('userId', '=', userId);
  await sql
    .deleteFrom('savedCards')
    .where('userId', '=', userId)
    .where('id', 'not in', mine.orderBy('id', 'desc').limit(LIMITS.savedCards))
    .execute();
}

async function close(change: Change, charge: ChargeRow, error: CardError | undefined): Promise<void> {
  const { id, userId, orderId, amount } = charge;
  const status = error ? 'failed' : 'done';
  await change.sql
    .updateTable('charges')
    .set({ status, error, confirmUrl: null })
    .where('id', '=', id)
    .execute();
  change.setTimer('charge', id, undefined);
  if (!orderId) {
    if (error) return change.notify(userId, { kind: 'payment_failed', amount });
    return post(change, { id, cause: 'topup', lines: moving(amount, GATEWAY, walletOf(userId)) });
  }
  await changeOrder(change, orderId, async (order) => {
    order.pendingPayment = undefined;
    order.paymentError = error;
    if (!error) return applyPayment(change, order, 'card', amount);
    if (order.status === 'draft') await holdStock(change, order, 'none');
    tell(change, order, userId, { kind: 'payment_failed', amount });
  });
}

async function keepWaiting(
  change: Change,
  { id, orderId, confirmUrl: known }: ChargeRow,
  confirmUrl?: string,
): Promise<void> {
  change.setTimer('charge', id, change.now + RECHECK_MS);
  if (confirmUrl) await change.sql.updateTable('charges').set({ confirmUrl }).where('id', '=', id).execute();
  if (orderId && confirmUrl && confirmUrl !== known) {
    await changeOrder(change, orderId, (order) => void (order.pendingPayment = { id, confirmUrl }));
  }
}

/** A charge fails only on a decline or a void. Anything less certain leaves it pending. */
async function applyVerdict(change: Change, id: string, verdict: Verdict): Promise<void> {
  const charges = change.sql.selectFrom('charges').where('id', '=', id);
  await holdUser(change, charges.select('userId'));
  const charge = await charges.selectAll().where('status', '=', 'pending').executeTakeFirst();
  if (!charge) return;

  switch (verdict.status) {
    case 'done':
      if (charge.saveCard && verdict.cardToken) await saveCard(change, charge, verdict.cardToken);
      return close(change, charge, undefined);
    case 'declined':
      return close(change, charge, verdict.error);
    case 'voided':
      return close(change, charge, charge.confirmUrl ? 'card_not_confirmed' : 'payment_failed');
    default:
      return keepWaiting(change, charge, verdict.status === 'pending' ? verdict.confirmUrl : undefined);
  }
}

async function recordAnswer(services: Services, id: string, answer: Promise<Verdict>): Promise<void> {
  const verdict = await answer.catch((error: unknown): Verdict => {
    services.reportError(error, 'calling the card gateway');
    return { status: 'pending' };
  });
  await commit(services, (change) => applyVerdict(change, id, verdict));
}

export function submitCharge(
  services: Services,
  gateway: CardGateway,
  request: ChargeRequest,
): Promise<void> {
  return recordAnswer(services, request.key, gateway.charge(request));
}

async function askAbout(gateway: CardGateway, id: string, ageMs: number): Promise<Verdict> {
  const verdict = await gateway.lookUp(id);
  // A charge that the gateway has not seen may still be on its way there; only a void rules that out.
  const giveUp =
    verdict.status === 'not_found' || (verdict.status === 'pending' && ageMs > BANK_CONFIRMATION_MS);
  return giveUp ? gateway.void(id) : verdict;
}

/** Asks the gateway about charges with an unknown outcome. It never charges again. */
export function chargeTimer(services: Services): TimerHandler {
  const { db, clock, gateway } = services;
  return {
    kind: 'charge',
    atOnce: CHECKS_AT_ONCE,
    leaseMs: IN_FLIGHT_MS,
    async run(id): Promise<void> {
      if (!gateway) throw new Error('A charge is pending, and no gateway is set.');
      const { createdAt } = await db.read
        .selectFrom('charges')
        .select('createdAt')
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      await recordAnswer(services, id, askAbout(gateway, id, clock.now() - createdAt));
    },
  };
}
