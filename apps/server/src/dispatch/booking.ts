// An operator's answer to a claim.
import { hasEnded, hasGoodsOut, isHeld, isOpen, mayBookClaim, owesCash, parcelsOf } from '@errand/core';
import type { ClaimDecision } from '@errand/core';
import type { Change } from '../db/commit';
import { isoTime } from '../db/values';
import { Refusal, found } from '../http/refusal';
import { ERRAND, courierAccount, moving } from '../ledger/postings';
import { recordPayment, refund } from '../orders/charging';
import type { Signature } from '../orders/charging';
import { shareOut } from '../orders/earnings';
import { postForOrder } from '../orders/money';
import type { ClaimRecord, OrderRecord } from '../orders/record';
import { markGone } from '../orders/stock';
import { tell, tellOperators } from '../orders/telling';
import { isOnRecord } from './claims';
import { dropWayBack } from './goodsOut';
import { bookCollection } from './steps';

type Book = (
  change: Change,
  order: OrderRecord,
  claim: ClaimRecord & { amount: number },
  signature: Signature,
) => Promise<void>;

/** It pays an order that is still waiting for exactly that cash. Otherwise it goes to the customer's wallet. */
const bookCash: Book = async (change, order, { amount, byUserId, at }, signature) => {
  const waiting = !hasEnded(order.status) && amount === order.total;
  const stop = order.stops.find((stop) => waiting && stop.kind !== 'return' && owesCash(stop));
  const purpose = stop ? 'order' : 'late_charge';
  await recordPayment(change, order, {
    ...signature,
    purpose,
    method: 'cash',
    amount,
    from: courierAccount(byUserId),
  });
  if (!stop) return refund(change, order, purpose, amount, signature);
  stop.cashTakenAt = at;
  if (stop.tasks.length === 1) Object.assign(stop, { state: 'done', doneAt: at });
};

/** The customer never got these goods, or pays for others, so Errand repays the courier. */
const bookReceipt: Book = async (change, order, { amount, byUserId }, signature) => {
  if (hasEnded(order.status) && order.courierId === byUserId) order.goodsActual ??= amount;
  await postForOrder(change, order, {
    ...signature,
    cause: 'goods_paid',
    lines: moving(amount, ERRAND, courierAccount(byUserId)),
  });
};

/** The products left their shops after all, which are owed for them. A delivery also earns its fee, once. */
const bookGoods: Book = async (change, order, { kind, byUserId, stopId }, signature) => {
  const shopId = kind === 'pickup' ? order.stops.find(({ id }) => id === stopId)?.supplierId : undefined;
  const sold = order.items.filter(
    ({ supplierId, hold, soldOut }) =>
      supplierId && hold === 'none' && !soldOut && (shopId ?? supplierId) === supplierId,
  );
  const earnsFee = kind !== 'pickup' && order.money.courierPaid === 0;
  await shareOut(change, order, { ...signature, courierId: earnsFee ? byUserId : undefined, sold });
  await markGone(change, sold);
};

const bookCollected: Book = async (change, order, claim, signature) => {
  const doors = order.stops.filter(
    (stop) => stop.tasks.includes('collect') && stop.collectedAmount === undefined,
  );
  const stop =
    doors.find(({ id }) => id === claim.stopId) ?? doors.find((door) => isOpen(door) || isHeld(door));
  if (stop) stop.collectedAmount = claim.amount;
  await bookCollection(change, order, claim.byUserId, claim.amount, signature.byUserId);
};

const BOOKINGS: Record<ClaimRecord['kind'], Book> = {
  cash: bookCash,
  receipt: bookReceipt,
  collection: bookCollected,
  pickup: bookGoods,
  delivery: bookGoods,
};

/** A cancel asked for the goods back, but they had all been handed over. */
function isWayBackNeedless(order: OrderRecord): boolean {
  const handedOver = order.claims.filter(
    ({ kind, status, byUserId }) =>
      status === 'booked' && byUserId === order.courierId && (kind === 'delivery' || kind === 'collection'),
  );
  const left = parcelsOf(order).filter(({ state }) => state !== 'done');
  return hasGoodsOut(order) && handedOver.length >= left.length;
}

export async function decideClaim(
  change: Change,
  order: OrderRecord,
  claimId: string,
  { decision, reason }: Partial<ClaimDecision>,
  operatorId: string,
): Promise<void> {
  const claim = found(order.claims.find(({ id }) => id === claimId));
  const premature = decision === 'book' && !mayBookClaim(order, claim);
  if (claim.status !== 'open' || premature) throw new Refusal('wrong_status', { status: order.status });

  const signature = { byUserId: operatorId, note: reason };
  const { amount = 0 } = claim;
  if (decision === 'book' && !(amount && isOnRecord(order, claim.byUserId, claim)))
    await BOOKINGS[claim.kind](change, order, { ...claim, amount }, signature);
  Object.assign(claim, {
    status: decision === 'book' ? 'booked' : 'rejected',
    reason,
    decidedAt: isoTime(change.now),
  });
  if (decision === 'book' && isWayBackNeedless(order)) await dropWayBack(change, order, signature);
  tell(change, order, claim.byUserId, { kind: 'claim_decided', amount: claim.amount });
  tell(change, order, order.customerId, { kind: 'changed' });
  await tellOperators(change, order, 'changed');
}
