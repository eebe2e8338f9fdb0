import { flatDistanceM, nearestOnSegment } from '@errand/core';
import type { LatLng, ServiceArea } from '@errand/core';
import FlatQueue from 'flatqueue';

/** About 45 KB of JSON, for all areas together. */
const MOST_CORNERS = 2000;

/** The corners left out between two that are kept, and the one of them that lies farthest from the short cut. */
interface Gap {
  sketch: Sketch;
  from: number;
  to: number;
  farthest: number;
  errorM: number;
}

interface Sketch {
  /** Closed: the first corner is also the last. */
  ring: LatLng[];
  kept: Set<number>;
  errorM: number;
}

function measureGap(sketch: Sketch, from: number, to: number): Gap {
  const { ring } = sketch;
  const gap = { sketch, from, to, farthest: from + 1, errorM: 0 };
  for (let index = from + 1; index < to; index++) {
    const errorM = flatDistanceM(ring[index]!, nearestOnSegment(ring[index]!, ring[from]!, ring[to]!));
    if (errorM > gap.errorM) Object.assign(gap, { farthest: index, errorM });
  }
  return gap;
}

/**
 * The areas as phones get them. Small outlines stay as they are. Large ones keep the corners that matter most
 * (Douglas and Peucker's method, with one budget for all), and say how far they may be from the true border.
 */
export function sketchAreas(areas: ServiceArea[]): ServiceArea[] {
  if (areas.reduce((sum, { polygon }) => sum + polygon.length, 0) <= MOST_CORNERS) return areas;
  const gaps = new FlatQueue<Gap>();
  function open(sketch: Sketch, from: number, to: number): void {
    sketch.kept.add(from);
    if (to - from < 2) return;
    const gap = measureGap(sketch, from, to);
    gaps.push(gap, -gap.errorM);
  }

  const sketches = areas.map(({ polygon }): Sketch => {
    const ring = [...polygon, polygon[0]!].map(([lat, lng]) => ({ lat, lng }));
    const sketch = { ring, kept: new Set<number>(), errorM: 0 };
    const third = (step: number): number => Math.floor((step * polygon.length) / 3);
    for (const step of [0, 1, 2]) open(sketch, third(step), third(step + 1));
    return sketch;
  });
  for (let corners = 3 * areas.length, gap = gaps.pop(); gap; corners++, gap = gaps.pop()) {
    const { sketch, from, farthest, to, errorM } = gap;
    if (corners < MOST_CORNERS) {
      open(sketch, from, farthest);
      open(sketch, farthest, to);
    } else sketch.errorM = Math.max(sketch.errorM, errorM);
  }

  return areas.map((area, index) => {
    const { kept, errorM } = sketches[index]!;
    const polygon = area.polygon.filter((_, corner) => kept.has(corner));
    return { ...area, polygon, ...(errorM > 0 && { toleranceM: Math.ceil(errorM) }) };
  });
}
