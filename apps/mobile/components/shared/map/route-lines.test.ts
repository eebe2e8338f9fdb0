import { flatDistanceM } from '@errand/core';

import { pointAlong, routeLines, wayBetween } from './route-lines';

/** In steps of about 110 m. */
const at = (east: number, north: number) => ({ lat: 10.77 + north / 1000, lng: 106.7 + east / 1000 });
const corner = { points: [at(0, 0), at(4, 0), at(4, 4)], dashed: false };
const onwards = { points: [at(4, 4), at(9, 4)], dashed: true };
const ridden = (...args: Parameters<typeof routeLines>) => routeLines(...args).map((line) => line.ridden);

test('the way behind the courier is ridden, and the way ahead is not', () => {
  const [first, behind, ahead] = routeLines([corner, onwards], at(6, 4));
  expect(first).toEqual({ ...corner, ridden: true });
  expect([behind, ahead]).toMatchObject([
    { ridden: true, dashed: true },
    { ridden: false, dashed: true },
  ]);
  expect(flatDistanceM(ahead.points[0], at(6, 4))).toBeLessThan(1);
});

test('nothing is ridden without a courier, or by one who is off the route or only crossing it', () => {
  expect(ridden([corner, onwards], undefined)).toEqual([false, false]);
  expect(ridden([corner, onwards], at(0, 4))).toEqual([false, false]);
  expect(ridden([corner, onwards], at(6, 4), -1)).toEqual([false, false]);
  expect(ridden([], at(0, 0))).toEqual([]);
});

test('the marker glides round a corner, and straight when it leaves the route', () => {
  const way = wayBetween([corner], at(3, 0), at(4, 1));
  expect(flatDistanceM(pointAlong(way, 0.5), at(4, 0))).toBeLessThan(2);
  expect(pointAlong(way, 1)).toEqual(at(4, 1));
  expect(wayBetween([corner], at(3, 0), at(1, 2))).toEqual([at(3, 0), at(1, 2)]);
});
