import {
  isLoading,
  isOnTheRoad,
  isOpen,
  mayStillHandOver,
  parcelsOf,
  stopToWorkAt,
  type Order,
  type Stop,
} from '@errand/core';

/** The doors where a hand-over failed and no other try is planned. Until the goods are back, the receiver may still appear. */
export function failedDoors(job: Order): Stop[] {
  if (!isOnTheRoad(job.status)) return [];
  return parcelsOf(job).filter((stop) => stop.state === 'failed' && mayStillHandOver(job, stop));
}

/** Shops, or doors, may be taken in another order than the planned one. */
export function mayGoNext(job: Order, stop: Stop): boolean {
  const planned = stopToWorkAt(job);
  if (!planned || !isOpen(stop)) return false;
  if (stop.id === planned.id) return true;
  return isLoading(stop) ? isLoading(planned) : stop.kind === 'dropoff' && planned.kind === 'dropoff';
}

/** A stop that the courier chose out of turn, for as long as what they chose it for is still to do. */
export function stillChosen(job: Order, chosen: Stop | undefined): Stop | undefined {
  const choices =
    chosen?.state === 'failed' ? failedDoors(job) : job.stops.filter((stop) => mayGoNext(job, stop));
  return choices.find(({ id }) => id === chosen?.id);
}

/** What the customer chose after the try before this one, if there was one. */
export function choiceBehind(job: Order, stop: Stop): 'retry' | 'redirect' | undefined {
  if (stop.kind !== 'dropoff') return undefined;
  const before = job.stops.findLast(({ parcelId, seq }) => parcelId === stop.parcelId && seq < stop.seq);
  const choice = before?.failure?.choice;
  return choice === 'retry' || choice === 'redirect' ? choice : undefined;
}

/** A parcel keeps the number of the stop that it was first meant for. */
export function parcelNumber({ stops }: Order, { parcelId }: Stop): number | undefined {
  return stops.find(({ id }) => id === parcelId)?.seq;
}
