import { TIMINGS, openUntil, rideToDoorMs, windowsFor } from '@errand/core';
import type { Opening, Route, Slots, Trip } from '@errand/core';
import { LRUCache } from 'lru-cache';
import { readSupplier } from '../catalogue/suppliers';
import type { Reader } from '../db/database';
import { isoTime } from '../db/values';
import { Refusal } from '../http/refusal';
import type { OrderRecord } from './record';
import { shopStopsOf } from './standing';

type OpenShop = Opening & { id: string };

export function tripOf(
  ride: { stops: { kind: string; supplierId?: string }[]; legs: Route[] },
  shops: OpenShop[],
): Trip {
  const rideFrom = ({ id }: OpenShop): number =>
    rideToDoorMs(
      ride,
      ride.stops.findIndex((stop) => stop.supplierId === id),
    );
  return { rideMs: rideToDoorMs(ride), shops: shops.map((shop) => ({ ...shop, rideMs: rideFrom(shop) })) };
}

/** With their hours as they are today. */
export function shopsOf(reader: Reader, order: OrderRecord): Promise<OpenShop[]> {
  return Promise.all(shopStopsOf(order).map(({ supplierId }) => readSupplier(reader, supplierId)));
}

function isOpenNow({ shops }: Trip, now: number): boolean {
  return shops.every((shop) => openUntil(shop, now) !== undefined);
}

/** Every trip chooses among the same 1,440 windows, and writing their times took half of each request. */
const windowTimes = new LRUCache<number, string>({
  max: (2 * TIMINGS.scheduleAheadMs) / TIMINGS.windowStepMs,
  memoMethod: isoTime,
});

export function slotsFor(trip: Trip, now: number): Slots {
  return {
    items: windowsFor(trip, now).map((at) => ({ deliverAt: windowTimes.memo(at) })),
    now: isOpenNow(trip, now),
  };
}

/** A time is never moved unasked: the refusal names the earliest that would do. */
export function requireTimely(
  trip: Trip,
  deliverAt: string | undefined,
  now: number,
  details?: object,
): void {
  if (!deliverAt && isOpenNow(trip, now)) return;
  const windows = windowsFor(trip, now);
  if (deliverAt && windows.includes(Date.parse(deliverAt))) return;
  const [earliest] = windows;
  throw new Refusal(deliverAt ? 'slot_unavailable' : 'supplier_closed', {
    ...details,
    earliest: earliest && isoTime(earliest),
  });
}
