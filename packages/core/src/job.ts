import { decodePolyline, pathLengthM, splitAt, straightRoute } from './geo';
import { TIMINGS } from './limits';
import { unaskedCeiling } from './pricing';
import type { LatLng, Route } from './schemas/city';
import type { OrderType, PaymentMethod } from './schemas/orderRequest';
import type { Order, Problem } from './schemas/orders';
import { cashStopKind } from './services';
import { COURIER_STATUSES, isCarrying, isFetching, isOnTheRoad } from './status';
import type { CourierStatus, OrderStatus } from './status';

/** What the rules of the road need to know. Both an API order and a stored one fit. */
export interface JobState {
  type: OrderType;
  paymentMethod: PaymentMethod;
  status: OrderStatus;
  cashTakenAt?: string | number | null;
}

export type CourierStep = 'cash' | Exclude<CourierStatus, 'accepted'>;

function owesCash(job: JobState): boolean {
  return job.paymentMethod === 'cash' && job.cashTakenAt == null;
}

/** The last status in which the cash can be taken: the courier cannot leave it without. */
function cashDueIn(type: OrderType): OrderStatus {
  if (type === 'gift') return 'accepted';
  return cashStopKind(type) === 'pickup' ? 'at_pickup' : 'delivering';
}

export function mayTakeCash(job: JobState): boolean {
  return owesCash(job) && (cashStopKind(job.type) === 'pickup' ? isFetching : isCarrying)(job.status);
}

export function nextCourierStep(job: JobState): CourierStep | undefined {
  if (!isOnTheRoad(job.status)) return undefined;
  if (owesCash(job) && job.status === cashDueIn(job.type)) return 'cash';
  return COURIER_STATUSES[COURIER_STATUSES.findIndex((status) => status === job.status) + 1] as CourierStep;
}

export function mayRelease(job: JobState): boolean {
  return isFetching(job.status) && job.cashTakenAt == null;
}

/** The index of the stop that the courier is at or riding to. */
export function currentStopIndex(job: JobState & { stops: unknown[] }): number {
  const last = job.stops.length - 1;
  if (!isFetching(job.status)) return last;
  return owesCash(job) ? 0 : last - 1;
}

export function needsApproval(
  order: { goodsEstimate: number; approvedGoods?: number | null },
  goods: number,
): boolean {
  return goods > Math.max(unaskedCeiling(order.goodsEstimate), order.approvedGoods ?? 0);
}

/** Whether a disputed amount can still be booked: its order was cancelled before it recorded one of that kind. */
export function mayUphold(
  order: JobState & Pick<Order, 'goodsActual' | 'settlement'>,
  claim: Problem,
): boolean {
  const unrecorded: Partial<Record<Problem['kind'], boolean>> = {
    refused_cash: owesCash(order),
    refused_receipt: order.type === 'purchase' && order.goodsActual === undefined,
    refused_collection: order.type === 'collect' && !order.settlement,
  };
  return order.status === 'cancelled' && !claim.resolvedAt && unrecorded[claim.kind] === true;
}

const STOP_DWELL_S = 120;

/** Seconds until the drop-off: the rest of this leg, then each later stop and leg. */
export function etaSeconds(job: JobState & { stops: LatLng[]; legs: Route[] }, position: LatLng): number {
  const target = currentStopIndex(job);
  const laterS = job.legs.slice(target).reduce((sum, leg) => sum + STOP_DWELL_S + leg.durationS, 0);
  const leg = job.legs[target - 1];
  const path = leg ? decodePolyline(leg.polyline) : job.stops.slice(target, target + 1);
  const { ahead } = splitAt(path, position);
  const alongS = (leg?.durationS ?? 0) * (pathLengthM(ahead) / pathLengthM(path) || 0);
  return Math.round(straightRoute(position, ahead[0] ?? position).durationS + alongS + laterS);
}

export function isSignalLost(ageS: number): boolean {
  return ageS * 1000 > TIMINGS.signalLostMs;
}

/** Ends the name of each of the demo's simulated couriers. */
export const SIMULATED_MARK = '(mô phỏng)';
