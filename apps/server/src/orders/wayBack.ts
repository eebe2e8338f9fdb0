import {
  isLoading,
  isOpenReturn,
  isPlaced,
  owesCash,
  parcelsOf,
  pricedBy,
  routeLengthM,
  straightLegs,
  withoutStops,
} from '@errand/core';
import type { Route } from '@errand/core';
import { newId } from '../db/values';
import type { OrderRecord, StopRecord } from './record';

/** The stops where something is put on the bike, in the order of the way back. */
export function originsOf<Stop extends Pick<StopRecord, 'tasks'>>(stops: Stop[]): Stop[] {
  return stops.filter(({ tasks }) => tasks.includes('load') || tasks.includes('buy')).reverse();
}

function hasReturnStops({ stops }: OrderRecord): boolean {
  return stops.some(({ kind }) => kind === 'return');
}

/** The stored way back fits unless only some shops were reached, or the order has none. */
function legsBack(order: OrderRecord, added: StopRecord[]): Route[] {
  if (order.wayBack.length === added.length) return order.wayBack;
  return straightLegs([...order.stops.slice(-1), ...added].filter(isPlaced));
}

/** Adds a return stop for each place where something was loaded. Gives the last, if there is any. */
function addReturnStops(order: OrderRecord): StopRecord | undefined {
  const added = originsOf(order.stops)
    .filter((stop) => isLoading(stop) && stop.state === 'done')
    .map(
      ({
        placeName,
        lat,
        lng,
        precision,
        contactName,
        contactPhone,
        directions,
        supplierId,
      }): StopRecord => ({
        ...{ placeName, lat, lng, precision, contactName, contactPhone, directions, supplierId },
        id: newId(),
        kind: 'return',
        tasks: ['give_back'],
        state: 'waiting',
      }),
    );
  order.legs = [...order.legs, ...legsBack(order, added)];
  order.stops = [...order.stops, ...added];
  order.distanceM = routeLengthM(order.legs);
  return added.at(-1);
}

/** One way back serves every parcel, at the price that the customer was told. */
export function planReturn(order: OrderRecord): void {
  const last = hasReturnStops(order) ? undefined : addReturnStops(order);
  if (!last) return;
  if (order.paymentMethod === 'cash' && !last.supplierId) last.tasks.unshift('take_cash');
  Object.assign(
    order,
    pricedBy([...order.priceLines, { kind: 'return', amount: order.returnFee, stopId: last.id }]),
  );
}

/** After an operator's cancel nobody pays at the return, and goods that are not wanted back have no way back. */
export function planReturnAfterCancel(order: OrderRecord): void {
  if (order.goodsFate !== 'return') {
    Object.assign(order, withoutStops(order, isOpenReturn));
  } else if (!hasReturnStops(order) && parcelsOf(order).some(({ state }) => state !== 'done'))
    addReturnStops(order);
  for (const stop of order.stops) if (stop.kind === 'return' && owesCash(stop)) stop.tasks = ['give_back'];
}
