import {
  LIMITS,
  TIMINGS,
  applyStep,
  isLoading,
  isOpen,
  isPlaced,
  isUnloading,
  needsPhoto,
  straightDistanceM,
} from '@errand/core';
import type { LatLng, ProblemRequest, StatusRequest, Step, StepTimes } from '@errand/core';
import type { Change } from '../db/commit';
import { isoTime } from '../db/values';
import type { Caller } from '../http/api';
import { Refusal, found, invalidField } from '../http/refusal';
import { collectedFor, courierAccount, moving } from '../ledger/postings';
import { recordPayment, squareUp, takeOffBill } from '../orders/charging';
import { completeOrder } from '../orders/ending';
import { firstParcelId } from '../orders/links';
import { postForOrder, purseOf } from '../orders/money';
import { moveOrder } from '../orders/moves';
import type { Move } from '../orders/moves';
import { requireParty } from '../orders/parties';
import type { OrderRecord, StopRecord } from '../orders/record';
import { addReport, closeHandOverReports } from '../orders/reports';
import { collectAmountOf, hasPrivateAddress } from '../orders/standing';
import { sendLater, tell, tellBoth, tellOperators } from '../orders/telling';
import { findCourier } from '../people/couriers';
import { attachPhoto } from '../photos/photos';
import { addClaim, claimIn, closeClaimsOnRecord } from './claims';
import { serverTimeOf } from './deviceTime';

/** Never before the step before it. */
function stepTime({ now }: Change, order: OrderRecord, times: StepTimes): string {
  const earlier = [
    order.events.at(-1)?.at,
    ...order.stops.flatMap((stop) => [stop.doneAt, stop.cashTakenAt, stop.failure?.at]),
  ];
  return isoTime(
    Math.min(now, Math.max(serverTimeOf(times, now), ...earlier.map((at) => (at ? Date.parse(at) : 0)))),
  );
}

interface Taken {
  status: OrderRecord['status'];
  stop?: StopRecord;
}

/** Changes the stops and the price. The status is given back, to be moved once the step's money is booked. */
function apply(order: OrderRecord, caller: Caller, step: Step): Taken {
  requireParty(order, caller, 'courier');
  const result = applyStep(order, step);
  if (result.refusal) {
    const { code, amount } = result.refusal;
    throw new Refusal(code, amount === undefined ? { status: order.status } : { amount });
  }
  Object.assign(order, result.job, { status: order.status });
  return { status: result.job.status, stop: result.stop };
}

/** Moves the order to the status that its stops now give it. */
export async function follow(
  change: Change,
  order: OrderRecord,
  { status, stop }: Taken,
  move: Move,
): Promise<void> {
  if (closeHandOverReports(change, order)) await tellOperators(change, order, 'changed');
  if (status === order.status) return tellBoth(change, order, { kind: 'stop', stopId: stop?.id });
  if (status === 'delivered' || status === 'failed') return completeOrder(change, order, status, move);
  await moveOrder(change, order, status, move);
}

export function bookCollection(
  change: Change,
  order: OrderRecord,
  courierId: string,
  amount: number,
  byUserId = courierId,
): Promise<void> {
  const lines = moving(amount, courierAccount(courierId), collectedFor(order.customerId));
  return postForOrder(change, order, { cause: 'collection', byUserId, lines });
}

function bookGoodsPaid(
  change: Change,
  order: OrderRecord,
  courierId: string,
  amount: number,
  byUserId = courierId,
): Promise<void> {
  const lines = moving(amount, purseOf(order), courierAccount(courierId));
  return postForOrder(change, order, { cause: 'goods_paid', byUserId, lines });
}

async function whereTaken(
  change: Change,
  courierId: string,
  step: StatusRequest,
  at: string,
): Promise<LatLng | undefined> {
  if (step.position) return step.position;
  const { lat, lng, positionAt, reported } = (await findCourier(change.sql, courierId)) ?? {};
  const fresh = reported && Math.abs(Date.parse(at) - (positionAt ?? 0)) <= TIMINGS.signalLostMs;
  return fresh && lat && lng ? { lat, lng } : undefined;
}

async function refundSoldOut(change: Change, order: OrderRecord, shop: StopRecord): Promise<void> {
  if (await takeOffBill(change, order, shop, 'sold_out')) await squareUp(change, order, 'sold_out');
}

function textReceiverOnceLoaded(change: Change, order: OrderRecord): void {
  const allLoaded = order.stops.filter(isLoading).every(({ state }) => state === 'done');
  if (allLoaded && order.gift?.textReceiver && !order.gift.surprise)
    sendLater(change, order, 'receiver_link', firstParcelId(order));
}

/** The money, stock and news that each of a finished stop's tasks brings. */
async function finishTasks(
  change: Change,
  order: OrderRecord,
  stop: StopRecord,
  step: StatusRequest,
): Promise<void> {
  const courierId = found(order.courierId);
  if (needsPhoto(stop) && !step.photoId) throw invalidField('photoId', 'photo_needed');
  if (stop.tasks.includes('buy')) {
    if (step.goodsActual === undefined) throw invalidField('goodsActual', 'required');
    await bookGoodsPaid(change, order, courierId, step.goodsActual);
    await squareUp(change, order, 'receipt');
  }
  if (stop.tasks.includes('load')) await refundSoldOut(change, order, stop);
  if (stop.tasks.includes('collect')) {
    if (step.collectedAmount === undefined) throw invalidField('collectedAmount', 'required');
    await bookCollection(change, order, courierId, step.collectedAmount);
  }
  if (stop.tasks.includes('give_back')) await takeOffBill(change, order, stop, 'goods_returned');

  const position = isUnloading(stop) && (await whereTaken(change, courierId, step, found(stop.doneAt)));
  const offPinM = position && isPlaced(stop) ? straightDistanceM(position, stop) : 0;
  if (offPinM > LIMITS.handOverM) stop.offPinM = offPinM;
  if (isLoading(stop)) textReceiverOnceLoaded(change, order);
}

/** A shop with nothing left to load is passed by. Its stop stays, as part of the ride that was priced. */
export async function goOnWithoutSoldOut(
  change: Change,
  order: OrderRecord,
  shop: StopRecord,
): Promise<void> {
  await refundSoldOut(change, order, shop);
  const hasGoods = order.items.some(({ supplierId, soldOut }) => supplierId === shop.supplierId && !soldOut);
  if (hasGoods || !isOpen(shop)) return;
  Object.assign(shop, { tasks: [], state: 'done' });
  textReceiverOnceLoaded(change, order);
}

/** A courier who names no stop may not know that the way back is now the current one. The money taken is real. */
async function keepStrayCollection(change: Change, order: OrderRecord, step: StatusRequest): Promise<void> {
  if (step.stopId || !step.collectedAmount || !collectAmountOf(order)) return;
  if (order.status === 'cancelled') throw new Refusal('wrong_status', { status: order.status });
  await addClaim(change, order, found(order.courierId), found(claimIn(step)));
}

export async function takeStep(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  step: StatusRequest,
): Promise<void> {
  const { photoId } = step;
  const at = stepTime(change, order, step);
  const taken = apply(order, caller, { ...step, kind: 'status', at });
  const keptFromCustomer = hasPrivateAddress(order) && taken.stop?.kind === 'dropoff';
  if (photoId) await attachPhoto(change, photoId, caller.id, order.id, { keptFromCustomer });
  if (taken.stop?.kind === 'return') await keepStrayCollection(change, order, step);
  if (taken.stop?.state === 'done') await finishTasks(change, order, taken.stop, step);
  await closeClaimsOnRecord(change, order);
  await follow(change, order, taken, { byUserId: caller.id, at, photoId });
}

export async function takeCash(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  step: StepTimes & { amount: number; stopId?: string },
): Promise<void> {
  const { amount, stopId } = step;
  const { stop } = apply(order, caller, { kind: 'cash', amount, stopId, at: stepTime(change, order, step) });
  const purpose = stop?.kind === 'return' ? 'return' : 'order';
  await recordPayment(change, order, {
    purpose,
    method: 'cash',
    amount,
    from: courierAccount(caller.id),
    byUserId: caller.id,
  });
  await closeClaimsOnRecord(change, order);
  tell(change, order, order.customerId, { kind: 'cash', amount });
}

export async function failHandOver(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  step: ProblemRequest,
): Promise<void> {
  const at = stepTime(change, order, step);
  const taken = apply(order, caller, { kind: 'problem', reason: step.reason, stopId: step.stopId, at });
  const { id: stopId, failure } = found(taken.stop);
  // The customer's ten minutes start when she can hear of it, however long the step was queued.
  found(failure).decideBy = isoTime(change.now + TIMINGS.decisionMs);
  if (taken.status !== order.status)
    await moveOrder(change, order, taken.status, { byUserId: caller.id, at });
  await addReport(change, order, { kind: 'cant_deliver', byUserId: caller.id, reason: step.reason, stopId });
  tell(change, order, order.customerId, { kind: 'cant_deliver', stopId });
  sendLater(change, order, 'held', stopId);
}
