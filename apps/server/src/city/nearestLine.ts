import { flatDistanceM, nearestOnSegment, type LatLng } from '@errand/core';
import type Flatbush from 'flatbush';
import { boxAround, pointAt, type Line } from './geometry';

export interface LinePosition {
  /** Which line, which of its segments, and how far from its start. */
  line: number;
  segment: number;
  alongM: number;
  point: LatLng;
}

type NearestLine = (at: LatLng, reachM: number) => LinePosition | undefined;

/** Most pins are beside a road, and a small box holds few lines to measure. */
const FIRST_LOOK_M = 40;

/** Finds the nearest point on the indexed lines, leaving out those for which `lineAt` gives nothing. */
export function nearestLineIn(index: Flatbush, lineAt: (position: number) => Line | undefined): NearestLine {
  const nearestWithin: NearestLine = (at, reachM) => {
    let best: LinePosition | undefined;
    let bestM = reachM;
    for (const line of index.search(...boxAround(at, reachM))) {
      const coordinates = lineAt(line) ?? [];
      let passedM = 0;
      for (let segment = 0; segment < coordinates.length / 2 - 1; segment++) {
        const start = pointAt(coordinates, segment);
        const end = pointAt(coordinates, segment + 1);
        const point = nearestOnSegment(at, start, end);
        const gapM = flatDistanceM(at, point);
        if (gapM < bestM) {
          bestM = gapM;
          best = { line, segment, point, alongM: passedM + flatDistanceM(start, point) };
        }
        passedM += flatDistanceM(start, end);
      }
    }
    return best;
  };
  return (at, reachM) => nearestWithin(at, Math.min(FIRST_LOOK_M, reachM)) ?? nearestWithin(at, reachM);
}
