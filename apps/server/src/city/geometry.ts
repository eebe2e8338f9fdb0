import { METRES_PER_DEGREE, type LatLng } from '@errand/core';
import Flatbush from 'flatbush';

/** West, south, east, north, in degrees. */
export type Bbox = [number, number, number, number];

/** Longitude, latitude, longitude, latitude…: a line in a form that is small and quick to load. */
export type Line = ArrayLike<number>;

function lngScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function pointAt(line: Line, index: number): LatLng {
  return { lat: line[2 * index + 1]!, lng: line[2 * index]! };
}

export function between(a: LatLng, b: LatLng, share: number): LatLng {
  return { lat: a.lat + (b.lat - a.lat) * share, lng: a.lng + (b.lng - a.lng) * share };
}

export function boundsOf(lines: Line[]): Bbox {
  const box: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (let i = 0; i < line.length; i += 2) {
      box[0] = Math.min(box[0], line[i]!);
      box[1] = Math.min(box[1], line[i + 1]!);
      box[2] = Math.max(box[2], line[i]!);
      box[3] = Math.max(box[3], line[i + 1]!);
    }
  }
  return box;
}

export function widen([west, south, east, north]: Bbox, metres: number): Bbox {
  const lat = metres / METRES_PER_DEGREE;
  const lng = lat / lngScale((south + north) / 2);
  return [west - lng, south - lat, east + lng, north + lat];
}

export function boxAround({ lat, lng }: LatLng, metres: number): Bbox {
  return widen([lng, lat, lng, lat], metres);
}

export function boxHolds([west, south, east, north]: Bbox, { lat, lng }: LatLng): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function boxesMeet(a: Bbox, b: Bbox): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

/** Even-odd test, so inner rings are holes. */
export function ringsHold(rings: Line[], { lat, lng }: LatLng): boolean {
  let inside = false;
  for (const ring of rings) {
    for (let i = 0, j = ring.length - 2; i < ring.length; j = i, i += 2) {
      const latI = ring[i + 1]!;
      const latJ = ring[j + 1]!;
      if (latI > lat === latJ > lat) continue;
      if (lng < ring[i]! + ((ring[j]! - ring[i]!) * (lat - latI)) / (latJ - latI)) inside = !inside;
    }
  }
  return inside;
}

export function ringAreaM2(ring: Line): number {
  let twice = 0;
  for (let i = 0, j = ring.length - 2; i < ring.length; j = i, i += 2) {
    twice += (ring[j]! - ring[i]!) * (ring[j + 1]! + ring[i + 1]! - 2 * ring[1]!);
  }
  return (Math.abs(twice) / 2) * METRES_PER_DEGREE ** 2 * lngScale(ring[1]!);
}

export function pointsOf(line: Line): LatLng[] {
  const points: LatLng[] = [];
  for (let index = 0; 2 * index < line.length; index++) points.push(pointAt(line, index));
  return points;
}

/** A static spatial index whose positions are those of `boxes`. */
export function indexBoxes(boxes: Bbox[]): Flatbush {
  // Flatbush refuses to be empty, so an empty index holds one box that is nowhere on earth.
  const entries: Bbox[] = boxes.length > 0 ? boxes : [[999, 999, 999, 999]];
  const index = new Flatbush(entries.length);
  for (const box of entries) index.add(...box);
  index.finish();
  return index;
}

export function indexLines(lines: Line[]): Flatbush {
  return indexBoxes(lines.map((line) => boundsOf([line])));
}

export function boxCovers(outer: Bbox, inner: Bbox): boolean {
  return outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3];
}
