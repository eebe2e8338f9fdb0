// Questions to the map. No transaction may wait for one.
import { withSupplierStops } from '@errand/core';
import type { LatLng, Route } from '@errand/core';
import { found } from '../http/refusal';
import type { CityService } from '../ports/city';
import { shortestOrder } from './shortest';

type Placed = LatLng & { kind: string };

function pointOf({ lat, lng }: LatLng): LatLng {
  return { lat, lng };
}

export function legsThrough(city: CityService, stops: LatLng[]): Promise<Route[]> {
  return Promise.all(
    stops.slice(1).map((stop, index) => city.route(pointOf(found(stops[index])), pointOf(stop))),
  );
}

/** Puts the stops of one kind, which stand together, in their shortest order. */
export async function withShortest<Stop extends Placed>(
  city: CityService,
  stops: Stop[],
  kind: string,
): Promise<Stop[]> {
  const middle = stops.flatMap((stop, index) => (stop.kind === kind ? [index] : []));
  const [first = 0] = middle;
  if (middle.length < 2) return stops;
  const after = first + middle.length;
  const ends = { start: first > 0 ? first - 1 : undefined, end: after < stops.length ? after : undefined };
  const visits = shortestOrder(await city.distances(stops.map(pointOf)), middle, ends);
  return [...stops.slice(0, first), ...visits.map((index) => found(stops[index])), ...stops.slice(after)];
}

/** The customer's stops, with the shops among them in their shortest order. */
export function withShops<Stop extends Placed>(
  city: CityService,
  named: Stop[],
  shops: Stop[],
): Promise<Stop[]> {
  return withShortest(city, withSupplierStops(named, shops), 'buy');
}

/** Gives its answer, or throws its refusal, inside the transaction that needs it. */
export type Ahead<Answer> = () => Answer;

/**
 * Waits for work that has to be done before a transaction. A refusal is held back until the answer is needed, so
 * a repeated request still gets its first result, even if its own order took the last of the stock.
 */
export function workAhead<Answer>(work: Promise<Answer>): Promise<Ahead<Answer>> {
  return work.then(
    (answer) => () => answer,
    (refusal: unknown) => () => {
      throw refusal;
    },
  );
}
