import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodePolyline, isInsidePolygon, isServed, pathLengthM, splitAt, straightRoute } from './geo';

const seed = 4;
// An L: the square's north-east quarter is missing.
const L_SHAPE: [number, number][] = [
  [10, 106],
  [10, 107],
  [10.5, 107],
  [10.5, 106.5],
  [11, 106.5],
  [11, 106],
];
const point = fc.record({
  lat: fc.integer({ min: 980, max: 1120 }).map((hundredths) => hundredths / 100),
  lng: fc.integer({ min: 10_580, max: 10_720 }).map((hundredths) => hundredths / 100),
});

test('an area holds its inside and its border, whichever way it is drawn', () => {
  fc.assert(
    fc.property(point, ({ lat, lng }) => {
      const inside = lat >= 10 && lat <= 11 && lng >= 106 && lng <= 107 && (lat <= 10.5 || lng <= 106.5);
      const rings = [L_SHAPE, L_SHAPE.toReversed(), [...L_SHAPE, L_SHAPE[0]!]];
      expect(rings.map((ring) => isInsidePolygon({ lat, lng }, ring))).toEqual([inside, inside, inside]);
    }),
    { seed, numRuns: 2000 },
  );
});

test('an area that is switched off serves nobody', () => {
  const area = { id: 'a', name: 'L', polygon: L_SHAPE };
  expect([true, false].map((active) => isServed([{ lat: 10.2, lng: 106.2 }], [{ ...area, active }]))).toEqual(
    [true, false],
  );
});

test('a straight route is 1.3 times the distance, and marked approximate', () => {
  const ends = [
    { lat: 10.7, lng: 106.7 },
    { lat: 10.71, lng: 106.7 },
  ] as const;
  const route = straightRoute(...ends);
  expect(route).toMatchObject({ distanceM: 1447, approximate: true });
  expect(decodePolyline(route.polyline)).toEqual(ends);
});

test('cutting a path loses none of its length', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 2, maxLength: 6 }), point, (path, position) => {
      const { behind, ahead } = splitAt(path, position);
      expect(Math.abs(pathLengthM(behind) + pathLengthM(ahead) - pathLengthM(path))).toBeLessThanOrEqual(
        pathLengthM(path) / 200,
      );
    }),
    { seed },
  );
});
