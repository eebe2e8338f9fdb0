import { flatDistanceM, pathLengthM, splitAt, type LatLng } from '@errand/core';

/** A courier farther than this from a leg is not riding it. */
const ON_ROUTE_M = 80;
/** A way round by road that is longer than this many straight lines is not the way that was taken. */
const MAX_DETOUR = 3;

export interface Leg {
  points: LatLng[];
  dashed: boolean;
}

export interface Trip {
  stops: LatLng[];
  legs: Leg[];
}

export interface RouteLine extends Leg {
  ridden: boolean;
}

/** The legs, cut where the courier is. Ridden lines come first, so that the way ahead is drawn over them. */
export function routeLines(legs: Leg[], courier: LatLng | undefined, ridingLeg?: number): RouteLine[] {
  const current = courier ? (ridingLeg ?? nearestLeg(legs, courier)) : -1;
  return legs.flatMap((leg, index): RouteLine[] => {
    if (!courier || index !== current) return [{ ...leg, ridden: index < current }];
    const { behind, ahead } = splitAt(leg.points, courier);
    return [
      { ...leg, points: behind, ridden: true },
      { ...leg, points: ahead, ridden: false },
    ];
  });
}

/** What is left of the way to the first stop: by road while the courier keeps to it, else straight. */
export function approachLine(courier: LatLng, stop: LatLng, road: Leg | undefined): RouteLine {
  const rest = road && splitAt(road.points, courier);
  return rest && rest.offPathM <= ON_ROUTE_M
    ? { points: rest.ahead, dashed: road.dashed, ridden: false }
    : { points: [courier, stop], dashed: true, ridden: false };
}

/** The way between two positions: along a leg where both lie on one, so the marker turns corners. */
export function wayBetween(legs: Leg[], from: LatLng, to: LatLng): LatLng[] {
  const leg = legs[nearestLeg(legs, from)];
  const onwards = leg && splitAt(splitAt(leg.points, from).ahead, to);
  if (!onwards || onwards.offPathM > ON_ROUTE_M) return [from, to];
  const byRoad = [from, ...onwards.behind.slice(1, -1), to];
  return pathLengthM(byRoad) <= MAX_DETOUR * flatDistanceM(from, to) ? byRoad : [from, to];
}

export function pointAlong(way: LatLng[], share: number): LatLng {
  let leftM = pathLengthM(way) * share;
  for (let index = 1; index < way.length; index++) {
    const [start, end] = [way[index - 1]!, way[index]!];
    const lengthM = flatDistanceM(start, end);
    if (leftM < lengthM) {
      const part = leftM / lengthM;
      return { lat: start.lat + (end.lat - start.lat) * part, lng: start.lng + (end.lng - start.lng) * part };
    }
    leftM -= lengthM;
  }
  return way[way.length - 1]!;
}

function nearestLeg(legs: Leg[], at: LatLng): number {
  const gaps = legs.map(({ points }) => splitAt(points, at).offPathM);
  const least = Math.min(...gaps);
  return least <= ON_ROUTE_M ? gaps.indexOf(least) : -1;
}
