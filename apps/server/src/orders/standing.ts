// What follows from an order's record alone.
import { isHeld, isPlaced, parcelsOf, rideToDoorMs } from '@errand/core';
import type { CashSettlement, LatLng, OrderFlag } from '@errand/core';
import { isoTime } from '../db/values';
import { found } from '../http/refusal';
import type { OrderRecord, StopRecord } from './record';

/** Why an operator is needed, if one is. */
export function flagsOf({
  reports,
  claims,
  silentSince,
  longSearch,
  stops,
  endCause,
}: OrderRecord): OrderFlag[] {
  const flags: OrderFlag[] = [];
  if (!endCause && stops.some((stop) => isHeld(stop) && stop.failure?.choice)) flags.push('purchase_held');
  if (claims.some(({ status }) => status === 'open')) flags.push('claim');
  if (silentSince) flags.push('silent');
  if (longSearch) flags.push('no_courier_yet');
  if (reports.some(({ resolvedAt }) => !resolvedAt)) flags.push('report');
  return flags;
}

/** The failed stops whose customer has yet to choose. */
export function undecidedStops({ status, stops }: OrderRecord): StopRecord[] {
  return status === 'delivering'
    ? stops.filter(({ state, failure }) => state === 'failed' && !failure?.choice)
    : [];
}

/** When the order next needs looking at. A draft does not expire while a payment is pending. */
export function nextWakeOf(order: OrderRecord): number | undefined {
  const times = [
    order.status === 'draft' && order.pendingPayment ? undefined : order.deadlineAt,
    order.addressBy,
    order.longSearchAt,
    order.silenceCheckAt,
    ...undecidedStops(order).map(({ failure }) => failure?.decideBy),
  ].flatMap((time) => (time ? [Date.parse(time)] : []));
  return times.length > 0 ? Math.min(...times) : undefined;
}

export function hasPassed(time: string | undefined, now: number): boolean {
  return time !== undefined && Date.parse(time) <= now;
}

/** Its receiver chooses the drop-off, which its sender never sees. */
export function hasPrivateAddress({ gift }: OrderRecord): boolean {
  return gift?.askAddress === true;
}

export function startOf({ stops }: OrderRecord): LatLng {
  return found(stops.find(isPlaced));
}

export function shopStopsOf({ stops }: OrderRecord): (StopRecord & { supplierId: string })[] {
  return stops.filter(
    (stop): stop is StopRecord & { supplierId: string } => stop.kind === 'buy' && !!stop.supplierId,
  );
}

/** When a shop's goods should be ready: in time for the window, or as soon as they can be prepared. */
export function pickUpTimeOf(order: OrderRecord, stop: StopRecord): string | undefined {
  if (order.deliverAt)
    return isoTime(Date.parse(order.deliverAt) - rideToDoorMs(order, order.stops.indexOf(stop)));
  const started = order.events.find(({ status }) => status === 'searching');
  return started && isoTime(Date.parse(started.at) + (stop.prepMinutes ?? 0) * 60_000);
}

export function collectAmountOf(order: OrderRecord): number | undefined {
  return parcelsOf(order).reduce((sum, stop) => sum + (stop.collectAmount ?? 0), 0) || undefined;
}

export function settlementOf({ id, money, stops }: OrderRecord): CashSettlement | undefined {
  if (!money.collection) return undefined;
  const { courierId, amount, left, via, at, answered } = money.collection;
  const collected = stops.filter((stop) => stop.collectedAmount !== undefined);
  const askedAmount = collected.reduce((sum, stop) => sum + (stop.collectAmount ?? 0), 0);
  const differs = collected.some((stop) => stop.collectedAmount !== stop.collectAmount);
  const status = answered && left === 0 ? 'returned' : differs ? 'disputed' : 'held';
  return { orderId: id, courierId, amount, askedAmount, left, status, via, at };
}
