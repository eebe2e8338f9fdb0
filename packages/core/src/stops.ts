import type { LatLng } from './schemas/city';
import type { Stop } from './schemas/orders';

/** What the rules of the road need to know of a stop. Both the API's and a stored one fit. */
export type JobStop = Pick<
  Stop,
  | 'id'
  | 'kind'
  | 'tasks'
  | 'state'
  | 'lat'
  | 'lng'
  | 'parcelId'
  | 'failure'
  | 'doneAt'
  | 'photoId'
  | 'cashTakenAt'
  | 'collectedAmount'
>;

/** A gift's drop-off has no place until its receiver gives one, and its sender never sees that. */
export function isPlaced<Some extends Partial<LatLng>>(
  stop: Some,
): stop is Some & LatLng & { placeName: string } {
  return stop.lat !== undefined;
}

export function isOpen({ state }: JobStop): boolean {
  return state === 'waiting' || state === 'arrived';
}

export function isOpenReturn(stop: JobStop): boolean {
  return stop.kind === 'return' && isOpen(stop);
}

/** It takes `at_pickup` and `picked_up`. */
export function isLoading({ tasks }: JobStop): boolean {
  return tasks.some((task) => task === 'load' || task === 'buy' || task === 'meet');
}

/** It takes `delivered`. */
export function isUnloading({ kind }: Pick<JobStop, 'kind'>): boolean {
  return kind === 'dropoff' || kind === 'return';
}

/** Its hand-over failed, and the customer or an operator has yet to say what follows. */
export function isHeld({ state, failure }: JobStop): boolean {
  return state === 'failed' && (failure?.choice === undefined || failure.choice === 'operator');
}

export function owesCash({ tasks, cashTakenAt }: JobStop): boolean {
  return tasks.includes('take_cash') && cashTakenAt === undefined;
}

/** Finishing a stop needs a photo, unless there is nothing to show. */
export function needsPhoto(stop: JobStop): boolean {
  return isUnloading(stop) || stop.tasks.some((task) => task === 'load' || task === 'buy');
}

/** The stop that the courier is at or riding to. The way back waits until no drop-off is open or held. */
export function currentStop<Some extends JobStop>({ stops }: { stops: Some[] }): Some | undefined {
  return (
    stops.find((stop) => isOpen(stop) && stop.kind !== 'return') ?? stops.find(isHeld) ?? stops.find(isOpen)
  );
}

/** The index of `currentStop`, or of the last stop once there is none. */
export function currentStopIndex(job: { stops: JobStop[] }): number {
  const stop = currentStop(job);
  return stop ? job.stops.indexOf(stop) : job.stops.length - 1;
}

/** A parcel's drop-offs in order: the first, then any second try or other address. */
export function triesOf<Some extends JobStop>(
  { stops }: { stops: Some[] },
  parcelId: string | undefined,
): Some[] {
  return stops.filter((stop) => stop.kind === 'dropoff' && stop.parcelId === parcelId);
}

/** One drop-off for each parcel: where it was handed over, or else its latest try. */
export function parcelsOf<Some extends JobStop>(job: { stops: Some[] }): Some[] {
  return job.stops
    .filter((stop) => stop.parcelId === stop.id)
    .map((first) => {
      const tries = triesOf(job, first.id);
      return tries.find(({ state }) => state === 'done') ?? tries.at(-1) ?? first;
    });
}
