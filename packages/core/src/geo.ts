import polyline from '@mapbox/polyline';
import { getDistance, isPointInPolygon } from 'geolib';
import type { LatLng, Route, ServiceArea } from './schemas/city';

/** Bến Thành Market. */
export const CITY_CENTRE: LatLng = { lat: 10.7725, lng: 106.698 };

const DETOUR_FACTOR = 1.3;
const CITY_SPEED_M_PER_S = 6;
const BORDER_TOLERANCE_M = 0.01;
export const METRES_PER_DEGREE = 111_320;

export function straightDistanceM(from: LatLng, to: LatLng): number {
  return getDistance(from, to);
}

export function encodePolyline(points: LatLng[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(encoded: string): LatLng[] {
  return polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}

/** The route to use when there are no streets to follow. */
export function straightRoute(from: LatLng, to: LatLng): Route {
  const distanceM = Math.round(straightDistanceM(from, to) * DETOUR_FACTOR);
  return {
    distanceM,
    durationS: Math.round(distanceM / CITY_SPEED_M_PER_S),
    polyline: encodePolyline([from, to]),
    approximate: true,
  };
}

/** One straight route between each point and the next. */
export function straightLegs(path: LatLng[]): Route[] {
  return path.slice(1).map((point, index) => straightRoute(path[index] ?? point, point));
}

/** The longest that the road is likely to be, given the straight route's length. It sets an offline order's "up to" price. */
export function longestLikelyM(straightM: number): number {
  return straightM * 1.25 + 1000;
}

// Within one city the earth is flat enough, and this is many times faster than a great circle.
export function flatDistanceM(a: LatLng, b: LatLng): number {
  const shrink = Math.cos((a.lat * Math.PI) / 180);
  return Math.sqrt((b.lat - a.lat) ** 2 + ((b.lng - a.lng) * shrink) ** 2) * METRES_PER_DEGREE;
}

export function nearestOnSegment(point: LatLng, a: LatLng, b: LatLng): LatLng {
  const shrink = Math.cos((a.lat * Math.PI) / 180) ** 2;
  const north = b.lat - a.lat;
  const east = b.lng - a.lng;
  const along =
    ((point.lat - a.lat) * north + (point.lng - a.lng) * east * shrink) / (north ** 2 + east ** 2 * shrink);
  const share = Math.min(1, Math.max(0, along || 0));
  return { lat: a.lat + north * share, lng: a.lng + east * share };
}

export function pathLengthM(path: LatLng[]): number {
  return path.reduce((sum, point, index) => sum + flatDistanceM(path[index - 1] ?? point, point), 0);
}

export interface PathSplit {
  behind: LatLng[];
  ahead: LatLng[];
  offPathM: number;
}

/** Cuts a path at its point nearest to a position. */
export function splitAt(path: LatLng[], position: LatLng): PathSplit {
  let best = { index: 0, point: position, offPathM: Infinity };
  path.forEach((end, index) => {
    const point = nearestOnSegment(position, path[index - 1] ?? end, end);
    const offPathM = flatDistanceM(position, point);
    if (offPathM < best.offPathM) best = { index, point, offPathM };
  });
  return {
    behind: [...path.slice(0, best.index), best.point],
    ahead: [best.point, ...path.slice(best.index)],
    offPathM: best.offPathM,
  };
}

/** The border counts as inside, and so does whatever is within `toleranceM` of it. */
export function isInsidePolygon(
  point: LatLng,
  polygon: ServiceArea['polygon'],
  toleranceM = BORDER_TOLERANCE_M,
): boolean {
  const reach = toleranceM / METRES_PER_DEGREE / Math.cos((point.lat * Math.PI) / 180);
  const [west, east] = [point.lng - reach, point.lng + reach];
  // Only edges at the point's meridian count, and geolib is slow on each corner that it is given.
  const ends: LatLng[] = [];
  let last = polygon.at(-1)!;
  for (const corner of polygon) {
    if ((last[1] >= west || corner[1] >= west) && (last[1] <= east || corner[1] <= east)) {
      const [from, to] = [
        { lat: last[0], lng: last[1] },
        { lat: corner[0], lng: corner[1] },
      ];
      if (flatDistanceM(point, nearestOnSegment(point, from, to)) <= toleranceM) return true;
      ends.push(from, to);
    }
    last = corner;
  }
  return isPointInPolygon(point, ends);
}

/** Whether one active area holds every point. Near a simplified border the answer is yes, and the server's quote decides. */
export function isServed(points: LatLng[], areas: ServiceArea[]): boolean {
  return areas.some(
    ({ active, polygon, toleranceM }) =>
      active && points.every((point) => isInsidePolygon(point, polygon, toleranceM)),
  );
}
