import { computeDestinationPoint } from 'geolib';
import { expect, test } from 'vitest';
import { CITY_CENTRE, isInsidePolygon } from './geo';
import { circleOutline, crossesItself } from './outlines';

const outline = (corners: string) =>
  corners
    .split(' ')
    .map(([north, east]): [number, number] => [10.7 + Number(north) / 100, 106.6 + Number(east) / 100]);

test.each([
  ['a triangle', '00 04 40', false],
  ['a closed square with a corner clicked twice', '00 04 04 44 40 00', false],
  ['a U with a corner in the middle of a side', '00 03 06 46 44 14 12 42 40', false],
  ['a bow tie', '00 44 40 04', true],
  ['a bow tie that crosses at a corner', '00 22 44 40 22 04', true],
  ['a corner that touches the far side', '00 04 44 02 40', true],
  ['a spike that runs back along itself', '00 04 08 04 44', true],
  ['a line', '00 22 44', true],
  ['a point', '11 11 11', true],
])('%s, drawn either way', (_name, corners, crosses) => {
  expect([outline(corners), outline(corners).reverse()].map(crossesItself)).toEqual([crosses, crosses]);
});

test('a circle holds what is within its radius, and little more', () => {
  const circle = circleOutline(CITY_CENTRE, 5000);
  expect(crossesItself(circle)).toBe(false);
  for (let bearing = 0; bearing < 360; bearing += 7) {
    const holds = (metres: number) => {
      const { latitude: lat, longitude: lng } = computeDestinationPoint(CITY_CENTRE, metres, bearing);
      return isInsidePolygon({ lat, lng }, circle);
    };
    expect([holds(4999), holds(5010)]).toEqual([true, false]);
  }
});
