import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CITY_CENTRE, flatDistanceM } from '@errand/core';
import { beforeAll, describe, expect, test } from 'vitest';
import type { City } from '../ports/city';
import { importCity } from './import/importCity';
import { openCity } from './openCity';
import { WELL_KNOWN_PLACES } from './testing/wellKnownPlaces';

const { CITY_OSM_FILE, CITY_ROUTES_FILE } = process.env;

describe.skipIf(!CITY_OSM_FILE || !CITY_ROUTES_FILE)('on a real extract of Ho Chi Minh City', () => {
  let city: City;
  beforeAll(async () => {
    const dataDir = await mkdtemp(join(tmpdir(), 'errand-city-'));
    await importCity({ source: CITY_OSM_FILE!, dataDir, bbox: [106.55, 10.62, 106.9, 10.95] });
    city = await openCity(dataDir);
    await rm(dataDir, { recursive: true });
  });

  test('every reference route is within 2%', async () => {
    const references = JSON.parse(await readFile(CITY_ROUTES_FILE!, 'utf8'));
    expect(references.length).toBeGreaterThan(0);
    for (const { from, to, shortestM } of references) {
      const { distanceM, approximate } = city.route(from, to);
      expect(approximate).toBe(false);
      expect
        .soft(Math.abs(distanceM / shortestM - 1), JSON.stringify({ from, to }))
        .toBeLessThanOrEqual(0.02);
    }
  });

  test('a table of distances holds what each route gives', async () => {
    const pins = JSON.parse(await readFile(CITY_ROUTES_FILE!, 'utf8')).map(({ from }) => from);
    expect(city.distances(pins)).toEqual(pins.map((a) => pins.map((b) => city.route(a, b).distanceM)));
  });

  test.each(['cho ben thanh', 'ben thanh market', 'cho ben thnah'])('"%s" is the market', (query) => {
    const [first] = city.searchPlaces(query);
    expect(first.name).toBe('Chợ Bến Thành');
    expect(flatDistanceM(first, CITY_CENTRE)).toBeLessThan(50);
  });

  test.each([
    ['bv cho ray', 'Bệnh viện Chợ Rẫy', /Quận 5$/],
    ['123 le loi', '123 Lê Lợi', /Quận 1$/],
    ['le loi q1', 'Lê Lợi', /Quận 1$/],
  ])('"%s" is %s', (query, name, address) => {
    expect(city.searchPlaces(query)[0]).toMatchObject({ name, address: expect.stringMatching(address) });
  });

  test('at least 27 of 30 well-known places come first', () => {
    const missed = WELL_KNOWN_PLACES.filter(([query, name, lat, lng]) => {
      const [first] = city.searchPlaces(query);
      return (
        !first ||
        !name.test(first.name) ||
        first.address.startsWith('Trạm xe buýt') ||
        flatDistanceM(first, { lat, lng }) > 700
      );
    });
    expect(missed.length, missed.map(([query]) => query).join(', ')).toBeLessThanOrEqual(3);
  });
});
