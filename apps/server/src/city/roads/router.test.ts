import { decodePolyline, flatDistanceM, pathLengthM, straightRoute } from '@errand/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, TinyExtract } from '../testing/tinyExtract';

/** From (0, 0) to (1000, 0): 1,000 m by the direct road, which has these tags, and 1,600 m round by the north. */
function townWithShortcut(tags: Record<string, string>) {
  const town = new TinyExtract();
  town.road(tags, [0, 0], [500, 0], [1000, 0]);
  town.road({}, [0, 0], [0, 300], [1000, 300], [1000, 0]);
  return town;
}

describe('the shortest legal route', () => {
  test.each([
    [{}, 1000, 1000],
    [{ oneway: 'yes' }, 1000, 1600],
    [{ oneway: '-1' }, 1600, 1000],
    [{ oneway: 'yes', 'oneway:motorcycle': 'no' }, 1000, 1000],
    [{ highway: 'motorway' }, 1600, 1600],
    [{ highway: 'motorway_link', motorcycle: 'yes' }, 1600, 1600],
    [{ highway: 'footway' }, 1600, 1600],
    [{ highway: 'path', motorcycle: 'yes' }, 1000, 1000],
    [{ highway: 'construction' }, 1600, 1600],
    [{ access: 'private' }, 1600, 1600],
    [{ motor_vehicle: 'no' }, 1600, 1600],
    [{ access: 'yes', motorcycle: 'no' }, 1600, 1600],
    [{ access: 'no', motorcycle: 'yes' }, 1000, 1000],
    [{ motorcar: 'no' }, 1000, 1000],
  ])('with a shortcut tagged %j is %i m there and %i m back', async (tags, there, back) => {
    const city = await townWithShortcut(tags).open();
    expect(city.route(at(0, 0), at(1000, 0))).toMatchObject({ distanceM: there, approximate: false });
    expect(city.route(at(1000, 0), at(0, 0)).distanceM).toBe(back);
  });

  test.each([
    [{ barrier: 'bollard' }, 1600],
    [{ barrier: 'bollard', motorcycle: 'yes' }, 1000],
    [{ barrier: 'gate' }, 1000],
    [{ barrier: 'gate', access: 'private' }, 1600],
  ])('past %j is %i m', async (tags, metres) => {
    const town = townWithShortcut({});
    town.node([500, 0], tags);
    expect((await town.open()).route(at(0, 0), at(1000, 0)).distanceM).toBe(metres);
  });

  test('goes round a roundabout one way only', async () => {
    const town = new TinyExtract();
    town.block({ highway: 'primary', junction: 'roundabout' }, [0, 0], [100, 100]);
    town.road({}, [-200, 0], [0, 0]);
    town.road({}, [100, 0], [300, 0]);
    const city = await town.open();
    expect(city.route(at(-200, 0), at(300, 0)).distanceM).toBe(500);
    expect(city.route(at(300, 0), at(-200, 0)).distanceM).toBe(700);
  });

  test.each([
    [{ restriction: 'no_left_turn' }, 'north', 400],
    [{ restriction: 'only_straight_on' }, 'east', 400],
    [{ restriction: 'no_left_turn', except: 'motorcycle' }, 'north', 200],
    [{ 'restriction:motorcar': 'no_left_turn' }, 'north', 200],
  ] as const)('under the sign %j about the %s road is %i m', async (tags, to, metres) => {
    const town = new TinyExtract();
    const from = town.road({}, [-100, 0], [0, 0]);
    const roads = { east: town.road({}, [0, 0], [100, 0]), north: town.road({}, [0, 0], [0, 100]) };
    town.relation(
      { type: 'restriction', ...tags },
      ['from', 'way', from],
      ['via', 'node', town.node([0, 0])],
      ['to', 'way', roads[to]],
    );
    const city = await town.open();
    expect(city.route(at(-100, 0), at(0, 100)).distanceM).toBe(metres);
    expect(city.route(at(-100, 0), at(0, 0)).distanceM).toBe(100);
    expect(city.route(at(0, 100), at(-100, 0)).distanceM).toBe(200);
  });
});

describe('the ends of a route', () => {
  test('snap to the nearest point of a road, not to a junction', async () => {
    const city = await townWithShortcut({ oneway: 'yes' }).open();
    const route = city.route(at(200, -30), at(700, 20));
    const line = decodePolyline(route.polyline);
    expect(route.distanceM).toBe(500);
    expect(flatDistanceM(line[0]!, at(200, 0))).toBeLessThan(2);
    expect(flatDistanceM(line.at(-1)!, at(700, 0))).toBeLessThan(2);
    expect(city.route(at(700, 0), at(200, 0)).distanceM).toBe(300 + 1600 + 200);
    expect(city.route(at(200, 0), at(200, 0))).toMatchObject({
      distanceM: 0,
      durationS: 0,
      approximate: false,
    });
  });

  test('pass over an island and a one-way trap for the connected roads', async () => {
    const town = townWithShortcut({});
    town.road({}, [700, -100], [800, -100]);
    town.road({ oneway: 'yes' }, [1000, 0], [1000, -200]);
    const city = await town.open();
    expect(city.route(at(0, 0), at(750, -100))).toMatchObject({ distanceM: 750, approximate: false });
    expect(city.route(at(1000, -200), at(0, 0))).toMatchObject({ distanceM: 1000, approximate: false });
  });

  test('far from any road give the straight line, marked approximate', async () => {
    const city = await townWithShortcut({}).open();
    expect(city.route(at(0, 0), at(500, -490)).approximate).toBe(false);
    expect(city.route(at(0, 0), at(500, -510))).toEqual(straightRoute(at(0, 0), at(500, -510)));
    expect(city.route({ lat: 90, lng: 180 }, at(0, 0)).approximate).toBe(true);
  });
});

test('the duration follows the class of road', async () => {
  const durationOn = async (highway: string) =>
    (await townWithShortcut({ highway }).open()).route(at(0, 0), at(1000, 0)).durationS;
  expect(await durationOn('trunk')).toBe(120);
  expect(await durationOn('service')).toBe(300);
});

test('on a random grid of one-way streets, routes are as short as an exhaustive search finds', async () => {
  const SIDE = 7;
  const spot = (node: number): [number, number] => [
    (node % SIDE) ** 1.3 * 100,
    Math.floor(node / SIDE) ** 1.2 * 130,
  ];
  const nodes = [...Array(SIDE * SIDE).keys()];
  const onRim = (node: number) =>
    [node % SIDE, Math.floor(node / SIDE)].some((i) => i === 0 || i === SIDE - 1);
  const streets = nodes.flatMap((a) =>
    [a + 1, a + SIDE]
      .filter((b) => b < nodes.length && (b !== a + 1 || b % SIDE > 0))
      .map((b) => [a, b] as const),
  );
  const directions = fc.array(fc.constantFrom('no', 'yes', '-1'), {
    minLength: streets.length,
    maxLength: streets.length,
  });

  await fc.assert(
    fc.asyncProperty(directions, async (oneways) => {
      const town = new TinyExtract();
      const best = nodes.map((a) => nodes.map((b) => (a === b ? 0 : Infinity)));
      streets.forEach(([a, b], index) => {
        const oneway = onRim(a) && onRim(b) ? 'no' : oneways[index]!;
        const metres = flatDistanceM(at(...spot(a)), at(...spot(b)));
        town.road({ oneway }, spot(a), spot(b));
        if (oneway !== '-1') best[a][b] = metres;
        if (oneway !== 'yes') best[b][a] = metres;
      });
      for (const via of nodes)
        for (const a of nodes)
          for (const b of nodes) best[a][b] = Math.min(best[a][b], best[a][via] + best[via][b]);

      const city = await town.open();
      const connected = nodes.filter((node) => best[0][node] + best[node][0] < Infinity);
      const errors = connected.flatMap((a) =>
        connected.flatMap((b) => {
          const route = city.route(at(...spot(a)), at(...spot(b)));
          const drawnM = pathLengthM(decodePolyline(route.polyline));
          return Math.abs(route.distanceM - best[a][b]) > 1 || Math.abs(drawnM - best[a][b]) > 10
            ? [[a, b]]
            : [];
        }),
      );
      expect(errors).toEqual([]);

      const pins = [at(130, 5), at(190, 5), at(420, 300), at(5, 700), at(0, 0), at(900, 900), at(9000, 0)];
      expect(city.distances(pins)).toEqual(pins.map((a) => pins.map((b) => city.route(a, b).distanceM)));
    }),
    { seed: 3, numRuns: 5 },
  );
});
