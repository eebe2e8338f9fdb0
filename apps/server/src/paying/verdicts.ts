import { LIMITS } from '@errand/core';
import type { CardError } from '@errand/core';
import { holdUser } from '../people/users';
import { newId } from '../db/values';
import { commit } from '../db/commit';
import type { Change } from '../db/commit';
import { holdStock } from '../orders/goods';
import { tell } from '../orders/parties';
import { changeOrder } from '../orders/store';
import type { Services } from '../services';
import { IN_FLIGHT_MS } from './charges';
import type { ChargeRow } from './charges';
import type { CardGateway, ChargeRequest, Verdict } from '../ports/gateway';
import { applyPayment } from './orderPayment';
import { changeWallet } from './wallet';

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
    .set({ status, error, confirmUrl: null, checkAt: null })
    .where('id', '=', id)
    .execute();
  if (!orderId) {
    if (error) change.notify(userId, { kind: 'payment_failed', amount });
    return changeWallet(change, { id, userId, kind: 'topup', amount, ref: id, status });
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
  await change.sql
    .updateTable('charges')
    .set({ confirmUrl, checkAt: change.now + RECHECK_MS })
    .where('id', '=', id)
    .execute();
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

async function settle(services: Services, id: string, answer: Promise<Verdict>): Promise<void> {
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
  return settle(services, request.key, gateway.charge(request));
}

async function askAbout(gateway: CardGateway, id: string, ageMs: number): Promise<Verdict> {
  const verdict = await gateway.lookUp(id);
  // A charge that the gateway has not seen may still be on its way there; only a void rules that out.
  const giveUp =
    verdict.status === 'not_found' || (verdict.status === 'pending' && ageMs > BANK_CONFIRMATION_MS);
  return giveUp ? gateway.void(id) : verdict;
}

/** Asks the gateway about charges with an unknown outcome. It never charges again. */
export async function checkPendingCharges(services: Services): Promise<void> {
  const { db, clock, gateway } = services;
  const now = clock.now();
  if (!gateway) return;
  const due = await db.read
    .selectFrom('charges')
    .select(['id', 'createdAt'])
    .where('checkAt', '<=', now)
    .orderBy('checkAt')
    .limit(CHECKS_AT_ONCE)
    .execute();
  await Promise.all(
    due.map(async ({ id, createdAt }) => {
      const claimed = await db.transact(({ sql }) =>
        sql
          .updateTable('charges')
          .set({ checkAt: now + IN_FLIGHT_MS })
          .where('id', '=', id)
          .where('checkAt', '<=', now)
          .returning('id')
          .executeTakeFirst(),
      );
      if (claimed) await settle(services, id, askAbout(gateway, id, now - createdAt));
    }),
  );
}
