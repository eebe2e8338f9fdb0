import { TIMINGS } from './limits';
import { unaskedCeiling } from './pricing';
import type { Order } from './schemas/orders';
import type { Claim } from './schemas/orderTroubles';
import { hasEnded, isFetching, isOnTheRoad } from './status';
import type { OrderStatus } from './status';
import { isOpenReturn, triesOf } from './stops';
import type { JobStop } from './stops';

interface Progress {
  status: OrderStatus;
  stops: JobStop[];
}

/** Until goods are loaded or cash is taken, a job can go to another courier. */
export function mayRelease({ status, stops }: Progress): boolean {
  return isFetching(status) && stops.every((stop) => stop.cashTakenAt === undefined);
}

/** The customer may ask for another courier only while hers is silent. An operator always may before pickup. */
export function mayAskForAnother(order: Progress & Pick<Order, 'silentSince'>): boolean {
  return order.silentSince !== undefined && mayRelease(order);
}

/** Cancelled, with goods still on the bike. */
export function hasGoodsOut({ status, stops }: Progress): boolean {
  return status === 'cancelled' && stops.some(isOpenReturn);
}

export function needsApproval(order: Pick<Order, 'goodsEstimate' | 'approvedGoods'>, goods: number): boolean {
  return goods > Math.max(unaskedCeiling(order.goodsEstimate), order.approvedGoods ?? 0);
}

/** One free second try for each parcel. */
export function mayRetry(job: Pick<Progress, 'stops'>, stop: JobStop): boolean {
  return triesOf(job, stop.parcelId).every(({ failure }) => failure?.choice !== 'retry');
}

/** One other address for each parcel, unless its receiver chose the first: the price would tell where that is. */
export function mayRedirect(order: Pick<Progress, 'stops'> & Pick<Order, 'gift'>, stop: JobStop): boolean {
  const once = triesOf(order, stop.parcelId).every(({ failure }) => failure?.choice !== 'redirect');
  return once && !order.gift?.askAddress;
}

/**
 * While its courier is still on the job, the step itself can be taken, and would be booked twice. Goods and fees are
 * shared out when the order ends, so a claim with no money of its own waits for that.
 */
export function mayBookClaim(
  { status, courierId }: Pick<Order, 'status' | 'courierId'>,
  claim: Claim,
): boolean {
  return hasEnded(status) || (claim.amount !== undefined && claim.byUserId !== courierId);
}

type Timeline = { status: OrderStatus; events: { at: string }[] };

export function endedAt({ status, events }: Timeline): number | undefined {
  const last = events.at(-1);
  return last && hasEnded(status) ? Date.parse(last.at) : undefined;
}

/** Customer and courier can write from acceptance until an hour after the end. */
export function mayMessage(order: Timeline & Pick<Order, 'courierId'>, now: number): boolean {
  const justEnded = now < (endedAt(order) ?? -Infinity) + TIMINGS.messagesMs;
  return order.courierId !== undefined && (isOnTheRoad(order.status) || justEnded);
}

export function mayTip(order: Timeline & Pick<Order, 'tip'>, now: number): boolean {
  return order.status === 'delivered' && !order.tip && now < (endedAt(order) ?? 0) + TIMINGS.tipMs;
}

/** What people call an order by. */
export function orderCode(id: string): string {
  return id.slice(-6).toUpperCase();
}

/** Ends the name of each of the demo's simulated couriers. */
export const SIMULATED_MARK = '(mô phỏng)';

/** Sent to a simulated courier, it makes the next hand-over fail. */
export const NOBODY_HOME = { en: 'Demo: nobody is home.', vi: 'Demo: không có ai ở nhà.' };
