// What follows a failed hand-over.
import {
  cargoOf,
  deliveryFee,
  isHeld,
  isOnTheRoad,
  isPlaced,
  mayRedirect,
  mayRetry,
  owesCash,
  pricedBy,
  returnFeeFor,
  routeLengthM,
  statusByStops,
  straightLegs,
} from '@errand/core';
import type { DecisionRequest, LatLng, LaterStop, RedirectQuote, Route } from '@errand/core';
import type { Change } from '../db/commit';
import { newId } from '../db/values';
import type { Caller } from '../http/api';
import { Refusal, found } from '../http/refusal';
import { squareUp } from '../orders/charging';
import { partyOf } from '../orders/parties';
import { requireServed } from '../orders/planning';
import type { OrderRecord, StopRecord } from '../orders/record';
import { legsThrough } from '../orders/riding';
import type { Ahead } from '../orders/riding';
import { startOf } from '../orders/standing';
import { tellBoth, tellOperators } from '../orders/telling';
import { originsOf, planReturn } from '../orders/wayBack';
import type { Services } from '../services';
import { follow } from './steps';

/** The way to one more drop-off from the last one, and from there back. */
export interface Detour {
  leg: Route;
  wayBack: Route[];
}

function outwardStops({ stops }: OrderRecord): StopRecord[] {
  return stops.filter(({ kind }) => kind !== 'return');
}

function detourPath(order: OrderRecord, to: LatLng): LatLng[] {
  return [...outwardStops(order).filter(isPlaced).slice(-1), to, ...originsOf(order.stops).filter(isPlaced)];
}

/** The customer decides, or an operator does for her. */
export function heldStopOf(order: OrderRecord, caller: Caller, stopId: string): StopRecord & LatLng {
  if (partyOf(order, caller) === 'courier') throw new Refusal('forbidden');
  const stop = found(order.stops.filter(isPlaced).find(({ id }) => id === stopId));
  if (!isOnTheRoad(order.status) || !isHeld(stop))
    throw new Refusal('wrong_status', { status: order.status });
  return stop;
}

export async function findDetour(
  { db, city }: Services,
  order: OrderRecord,
  failed: StopRecord & LatLng,
  to?: LaterStop,
): Promise<Detour> {
  if (to && !mayRedirect(order, failed))
    throw new Refusal(order.gift?.askAddress ? 'forbidden' : 'already_done');
  if (to) await requireServed(db.read, [startOf(order), to]);
  const [leg, ...wayBack] = await legsThrough(city, detourPath(order, to ?? failed));
  return { leg: found(leg), wayBack };
}

/** Where no map can be asked. A second try is free, so nothing is priced by it. */
export function straightDetour(order: OrderRecord, to: LatLng): Detour {
  const [leg, ...wayBack] = straightLegs(detourPath(order, to));
  return { leg: found(leg), wayBack };
}

export function quoteRedirect(order: OrderRecord, { leg, wayBack }: Detour): RedirectQuote {
  const riddenM = routeLengthM(order.legs.slice(0, outwardStops(order).length - 1));
  const extra = deliveryFee(riddenM + leg.distanceM) - deliveryFee(riddenM);
  return { extra, total: order.total + extra, returnFee: returnFeeFor(wayBack) };
}

/** One more stop for the same parcel, after the other drop-offs and before any way back. */
function addTry(
  order: OrderRecord,
  failed: StopRecord,
  place: LaterStop | StopRecord,
  detour: Detour,
): StopRecord {
  const { placeName, lat, lng, precision, directions } = place;
  const next: StopRecord = {
    ...{ id: newId(), kind: 'dropoff', state: 'waiting', placeName, lat, lng, precision, directions },
    contactName: place.contactName || failed.contactName,
    contactPhone: place.contactPhone ?? failed.contactPhone,
    parcelId: failed.parcelId,
    collectAmount: failed.collectAmount,
    tasks: failed.tasks.filter((task) => task !== 'take_cash' || owesCash(failed)),
  };
  const outward = outwardStops(order);
  const returns = order.stops.slice(outward.length);
  order.stops = [...outward, next, ...returns];
  order.legs = [
    ...order.legs.slice(0, outward.length - 1),
    detour.leg,
    ...detour.wayBack.slice(0, returns.length),
  ];
  order.wayBack = detour.wayBack;
  order.distanceM = routeLengthM(order.legs);
  return next;
}

async function choose(
  change: Change,
  order: OrderRecord,
  stop: StopRecord,
  choice: NonNullable<StopRecord['failure']>['choice'],
  byUserId?: string,
): Promise<void> {
  found(stop.failure).choice = choice;
  tellBoth(change, order, { kind: 'decision', stopId: stop.id });
  await follow(change, order, { status: statusByStops(order), stop }, { byUserId });
}

export async function tryAgain(
  change: Change,
  order: OrderRecord,
  stop: StopRecord,
  detour: Detour,
): Promise<void> {
  if (!mayRetry(order, stop)) throw new Refusal('already_done');
  addTry(order, stop, stop, detour);
  await choose(change, order, stop, 'retry');
}

/** A purchase waits for an operator, since its store may not take it back. */
export async function bringBack(
  change: Change,
  order: OrderRecord,
  stop: StopRecord,
  byUserId?: string,
): Promise<void> {
  if (cargoOf(order) === 'list') {
    await tellOperators(change, order, 'problem');
    return choose(change, order, stop, 'operator');
  }
  planReturn(order);
  await choose(change, order, stop, 'return', byUserId);
}

/** Every choice but the way back comes with its detour. */
export async function decide(
  change: Change,
  order: OrderRecord,
  caller: Caller,
  request: DecisionRequest,
  planned: Ahead<{ detour: Detour }> | undefined,
): Promise<void> {
  const stop = heldStopOf(order, caller, request.stopId);
  if (request.choice === 'return') return bringBack(change, order, stop, caller.id);
  const { detour } = found(planned)();
  if (request.choice === 'retry') return tryAgain(change, order, stop, detour);

  const { extra, total, returnFee } = quoteRedirect(order, detour);
  if (total > (request.agreedTotal ?? order.total))
    throw new Refusal('price_changed', { amount: total, extra });
  const next = addTry(order, stop, found(request.stop), detour);
  order.returnFee = returnFee;
  if (extra > 0)
    Object.assign(
      order,
      pricedBy([...order.priceLines, { kind: 'redirect', amount: extra, stopId: next.id }]),
    );
  await choose(change, order, stop, 'redirect');
  await squareUp(change, order, 'redirect');
}
