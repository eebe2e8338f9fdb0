import { needsApproval } from './job';
import { TIMINGS } from './limits';
import { pricedBy, routeLengthM, unaskedCeiling } from './pricing';
import type { StatusRequest } from './schemas/orderActions';
import type { Order } from './schemas/orders';
import { hasEnded, isCarrying, isOnTheRoad } from './status';
import type { CourierStatus, OrderStatus } from './status';
import { currentStop, isHeld, isLoading, isOpen, isUnloading, owesCash, parcelsOf, triesOf } from './stops';
import type { JobStop } from './stops';
import type { RefusalCode } from './wording/refusals';

/** All that a courier's step reads or changes. Both an API order and a stored one fit. */
export interface Job extends Pick<
  Order,
  | 'status'
  | 'legs'
  | 'distanceM'
  | 'priceLines'
  | 'fee'
  | 'total'
  | 'goodsEstimate'
  | 'goodsActual'
  | 'approvedGoods'
> {
  stops: JobStop[];
}

/** `kind` is the last part of the step's path. `at` is when it was taken. */
export type Step = { at: string } & (
  | ({ kind: 'status' } & Pick<
      StatusRequest,
      'status' | 'stopId' | 'photoId' | 'goodsActual' | 'collectedAmount'
    >)
  | { kind: 'cash'; amount: number; stopId?: string }
  | { kind: 'problem'; reason: string; stopId?: string }
);

export type StepResult<Some extends Job> =
  | {
      job: Some;
      /** The stop that it changed, as it now stands. */ stop?: Some['stops'][number];
      refusal?: undefined;
    }
  | { job?: undefined; refusal: { code: RefusalCode; amount?: number } };

export type CourierStep = 'cash' | Exclude<CourierStatus, 'accepted'>;

const MOVED_ON = { refusal: { code: 'wrong_status' } } as const;

/** The stop that a step names, or the current one. After a cancel, only the way back is left. */
export function stopToWorkAt<Some extends JobStop>(
  job: { status: OrderStatus; stops: Some[] },
  stopId?: string,
): Some | undefined {
  const stops = job.stops.filter(
    (stop) => isOnTheRoad(job.status) || (job.status === 'cancelled' && stop.kind === 'return'),
  );
  return stopId ? stops.find(({ id }) => id === stopId) : currentStop({ stops });
}

/** A return stop takes what the way back costs. Any other takes the total, without what later stops added to it. */
export function cashDueAt({ stops, priceLines }: Job, stop: JobStop): number {
  const later = stops.slice(stops.findIndex(({ id }) => id === stop.id) + 1);
  const isDue = ({ kind, stopId }: Job['priceLines'][number]): boolean =>
    stop.kind === 'return' ? kind === 'return' : !later.some(({ id }) => id === stopId);
  return pricedBy(priceLines.filter(isDue)).total;
}

/** The courier's next step at a stop, which is the current one unless named. */
export function nextCourierStep(job: Job, stopId?: string): CourierStep | undefined {
  const stop = stopToWorkAt(job, stopId);
  if (!stop || stop.state === 'done') return undefined;
  if (isLoading(stop) && stop.state === 'waiting') return 'at_pickup';
  if (isUnloading(stop) && job.status === 'picked_up') return 'delivering';
  if (owesCash(stop)) return 'cash';
  return isLoading(stop) ? 'picked_up' : 'delivered';
}

/** The specification's status, which follows from the stops. */
export function statusByStops({ status, stops }: Pick<Job, 'status' | 'stops'>): OrderStatus {
  if (hasEnded(status)) return status;
  if (!currentStop({ stops })) {
    return stops.some((stop) => stop.kind === 'dropoff' && stop.state === 'done') ? 'delivered' : 'failed';
  }
  if (status === 'delivering' || stops.some((stop) => stop.state === 'failed')) return 'delivering';
  const loading = stops.filter(isLoading);
  if (loading.some((stop) => stop.state === 'done')) return 'picked_up';
  return loading.some((stop) => stop.state === 'arrived') ? 'at_pickup' : 'accepted';
}

function withStop<Some extends Job>(job: Some, { id }: JobStop, changes: Partial<JobStop>): StepResult<Some> {
  const stops = job.stops.map((stop) => (stop.id === id ? { ...stop, ...changes } : stop));
  return {
    job: { ...job, stops, status: statusByStops({ status: job.status, stops }) },
    stop: stops.find((stop) => stop.id === id),
  };
}

/** Takes stops off the route, with their legs and what was charged for them. */
export function withoutStops<Some extends Job>(job: Some, unwanted: (stop: JobStop) => boolean): Some {
  const gone = new Set(job.stops.filter(unwanted).map(({ id }) => id));
  if (gone.size === 0) return job;
  const legs = job.legs.filter((_, index) => !gone.has(job.stops[index + 1]?.id ?? ''));
  return {
    ...job,
    ...pricedBy(job.priceLines.filter(({ stopId = '' }) => !gone.has(stopId))),
    stops: job.stops.filter(({ id }) => !gone.has(id)),
    legs,
    distanceM: routeLengthM(legs),
  };
}

function isAllLoaded({ stops }: Job): boolean {
  return stops.every((stop) => isUnloading(stop) || stop.state === 'done');
}

/** The receiver may still appear after a failed hand-over, until the parcel is handed over or has gone back. */
export function mayStillHandOver(job: Job, { parcelId }: JobStop): boolean {
  const wentBack = job.stops.some(({ kind, state }) => kind === 'return' && state === 'done');
  return !wentBack && triesOf(job, parcelId).every(({ state }) => state !== 'done');
}

function takeCash<Some extends Job>(
  job: Some,
  { amount, stopId, at }: Step & { kind: 'cash' },
): StepResult<Some> {
  const isMeant = (stop: JobStop): boolean =>
    stopId
      ? stop.id === stopId && (isOpen(stop) || mayStillHandOver(job, stop))
      : isOpen(stop) || isHeld(stop);
  const stop = job.stops.find((stop) => owesCash(stop) && isMeant(stop));
  const outOfTurn = stop?.kind === 'return' && stop !== currentStop(job);
  if (!stop || outOfTurn || !isOnTheRoad(job.status) || isUnloading(stop) !== isCarrying(job.status))
    return MOVED_ON;
  const due = cashDueAt(job, stop);
  if (amount !== due) return { refusal: { code: 'wrong_amount', amount: due } };
  const nothingElseToDo = stop.tasks.length === 1;
  // A parcel is paid for once, at whichever of its tries.
  const stops = job.stops.map((other) =>
    other !== stop && stop.parcelId && other.parcelId === stop.parcelId
      ? { ...other, tasks: other.tasks.filter((task) => task !== 'take_cash') }
      : other,
  );
  return withStop({ ...job, stops }, stop, {
    cashTakenAt: at,
    ...(nothingElseToDo && { state: 'done', doneAt: at }),
  });
}

function failHandOver<Some extends Job>(
  job: Some,
  { reason, stopId, at }: Step & { kind: 'problem' },
): StepResult<Some> {
  const stop = stopToWorkAt(job, stopId);
  if (stop?.kind !== 'dropoff' || !isOpen(stop) || !isAllLoaded(job)) return MOVED_ON;
  const decideBy = new Date(Date.parse(at) + TIMINGS.decisionMs).toISOString();
  return withStop(job, stop, { state: 'failed', failure: { reason, at, decideBy } });
}

function finishLoading<Some extends Job>(
  job: Some,
  stop: JobStop,
  step: Step & { kind: 'status' },
): StepResult<Some> {
  const done = { state: 'done', doneAt: step.at, photoId: step.photoId } as const;
  if (!stop.tasks.includes('buy')) return withStop(job, stop, done);
  const { goodsActual = job.goodsEstimate } = step;
  if (needsApproval(job, goodsActual)) {
    return { refusal: { code: 'approval_needed', amount: unaskedCeiling(job.goodsEstimate) } };
  }
  const lines = job.priceLines.map((line) =>
    line.kind === 'goods' ? { ...line, amount: goodsActual } : line,
  );
  return withStop({ ...job, ...pricedBy(lines), goodsActual }, stop, done);
}

/** After a failed hand-over, whatever was planned in its place is dropped. */
function handOver<Some extends Job>(
  job: Some,
  stop: JobStop,
  step: Step & { kind: 'status' },
): StepResult<Some> {
  const { parcelId } = stop;
  if (!mayStillHandOver(job, stop)) return MOVED_ON;
  const othersGoBack = parcelsOf(job).some(
    (other) => other.parcelId !== parcelId && other.state === 'failed' && other.failure?.choice === 'return',
  );
  const needless = (other: JobStop): boolean =>
    other.id !== stop.id &&
    (other.kind === 'return' ? !othersGoBack : other.parcelId === parcelId && other.state !== 'failed');
  const planned = withoutStops(job, needless);
  const stops = planned.stops.map((other) =>
    other.parcelId === parcelId && other.failure && isHeld(other)
      ? { ...other, failure: { ...other.failure, choice: 'appeared' as const } }
      : other,
  );
  return withStop({ ...planned, stops }, stop, {
    state: 'done',
    doneAt: step.at,
    photoId: step.photoId,
    collectedAmount: stop.tasks.includes('collect') ? step.collectedAmount : undefined,
  });
}

function moveOn<Some extends Job>(job: Some, step: Step & { kind: 'status' }): StepResult<Some> {
  const stop = stopToWorkAt(job, step.stopId);
  const current = stopToWorkAt(job);
  if (!stop || !current) return MOVED_ON;
  // Shops, or doors, may be taken in another order, but no phase before the one ahead of it is done.
  const inTurn = isLoading(stop)
    ? isLoading(current)
    : stop.kind === current.kind || current.kind === 'return';
  const next = nextCourierStep(job, inTurn ? stop.id : current.id);
  const dueHere = inTurn ? stop : current;
  if (
    next === 'cash' &&
    step.status === (isUnloading(dueHere) ? 'delivered' : isLoading(dueHere) ? 'picked_up' : 'at_pickup')
  ) {
    return { refusal: { code: 'cash_needed', amount: cashDueAt(job, dueHere) } };
  }
  if (!inTurn || next !== step.status) return MOVED_ON;

  if (next === 'at_pickup') return withStop(job, stop, { state: 'arrived' });
  if (next === 'picked_up') return finishLoading(job, stop, step);
  if (next === 'delivering') return { job: { ...job, status: 'delivering' } };
  if (stop.kind === 'dropoff') return handOver(job, stop, step);
  return withStop(job, stop, { state: 'done', doneAt: step.at, photoId: step.photoId });
}

/** The job after a courier's step. The server commits this, and the app shows it while the step is queued. */
export function applyStep<Some extends Job>(job: Some, step: Step): StepResult<Some> {
  if (step.kind === 'cash') return takeCash(job, step);
  return step.kind === 'problem' ? failHandOver(job, step) : moveOn(job, step);
}
