import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CITY_CENTRE, deliveryFee, flatDistanceM, longestLikelyM, straightRoute } from '@errand/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import type { City } from '../ports/city';
import { importCity, recompileCity } from './import/importCity';
import { keepSource, readKeptSource, type KeptSource } from './import/keptSource';
import { openCity } from './openCity';
import { WAYS, tryAddresses } from './testing/addressTrial';
import { WELL_KNOWN_PLACES } from './testing/wellKnownPlaces';

const { CITY_OSM_FILE, CITY_ROUTES_FILE, ADDRESS_SEED = '1' } = process.env;

describe.skipIf(!CITY_OSM_FILE || !CITY_ROUTES_FILE)('on a real extract of Ho Chi Minh City', () => {
  let city: City;
  let withoutDistricts: City;
  let source: KeptSource;
  beforeAll(async () => {
    const dataDir = await mkdtemp(join(tmpdir(), 'errand-city-'));
    await importCity({ source: CITY_OSM_FILE!, dataDir, bbox: [106.55, 10.62, 106.9, 10.95] });
    city = await openCity(dataDir);
    source = await readKeptSource(dataDir);

    const relations = source.extract.relations.filter(({ tags }) => tags.admin_level !== '6');
    await keepSource(dataDir, { ...source, extract: { ...source.extract, relations } });
    await recompileCity({ dataDir });
    withoutDistricts = await openCity(dataDir);
    await rm(dataDir, { recursive: true });
  }, 120_000);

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

  test('an offline order\'s "up to" price covers 98% of rides between named places', () => {
    const places = source.extract.points.filter(
      (point) => point.tags.name && flatDistanceM(point, CITY_CENTRE) < 10_000,
    );
    const place = fc.noBias(fc.nat(places.length - 1)).map((index) => places[index]);
    const rides = fc
      .sample(fc.tuple(place, place), { seed: Number(ADDRESS_SEED), numRuns: 1000 })
      .map(([from, to]) => ({
        guessM: straightRoute(from, to).distanceM,
        fee: deliveryFee(city.route(from, to).distanceM),
      }));
    const overGuess = rides.filter(({ guessM, fee }) => fee > deliveryFee(guessM)).length;
    const overCeiling = rides.filter(({ guessM, fee }) => fee > deliveryFee(longestLikelyM(guessM))).length;
    console.log(
      `Of 1,000 rides, ${overGuess} cost more than the straight line, and ${overCeiling} more than "up to".`,
    );
    expect(overCeiling).toBeLessThanOrEqual(20);
  }, 60_000);

  test('a table of distances holds what each route gives', async () => {
    const pins = JSON.parse(await readFile(CITY_ROUTES_FILE!, 'utf8')).map(({ from }) => from);
    expect(city.distances(pins)).toEqual(pins.map((a) => pins.map((b) => city.route(a, b).distanceM)));
  });

  test.each(['cho ben thanh', 'ben thanh market', 'cho ben thnah'])('"%s" is the market', (query) => {
    const [first] = city.searchPlaces(query).items;
    expect(first.name).toBe('Chợ Bến Thành');
    expect(flatDistanceM(first, CITY_CENTRE)).toBeLessThan(50);
  });

  test.each([
    ['bv cho ray', 'Bệnh viện Chợ Rẫy', /Quận 5$/],
    ['123 le loi', '123 Lê Lợi', /Quận 1$/],
    ['le loi q1', 'Lê Lợi', /Quận 1$/],
  ])('"%s" is %s', (query, name, address) => {
    expect(city.searchPlaces(query).items[0]).toMatchObject({
      name,
      address: expect.stringMatching(address),
    });
  });

  test('at least 27 of 30 well-known places come first', () => {
    const missed = WELL_KNOWN_PLACES.filter(([query, name, lat, lng]) => {
      const [first] = city.searchPlaces(query).items;
      return (
        !first ||
        !name.test(first.name) ||
        first.address.startsWith('Trạm xe buýt') ||
        flatDistanceM(first, { lat, lng }) > 700
      );
    });
    expect(missed.length, missed.map(([query]) => query).join(', ')).toBeLessThanOrEqual(3);
  });

  test.each([
    ['285/12 CMT8 P12 Q10', '285/12 Cách Mạng Tháng Tám, Phường 12, Quận 10', 10.7789, 106.6796],
    ['8A/11D1 Thái Văn Lung, Q1', '8A/11D1 Thái Văn Lung, Quận 1', 10.779, 106.7048],
    ['C18 hoang hoa tham tan binh', 'C18 Hoàng Hoa Thám, Quận Tân Bình'],
    ['42/7bis Nguyễn Thị Minh Khai', '42/7bis Nguyễn Thị Minh Khai, Quận 1'],
    ['47 bis nguyen dinh chieu q1', '47 bis Nguyễn Đình Chiểu, Quận 1', 10.787, 106.7],
    ['Nhà số 25 Lê Lợi Q1', '25 Lê Lợi, Quận 1', 10.7743, 106.7006],
    ['30 Lê Lợi Q.GV', '30 Lê Lợi, Quận Gò Vấp'],
    ['50 dien bien phu q.bt', '50 Điện Biên Phủ, Quận Bình Thạnh'],
    ['50 bach dang tb', '50 Bạch Đằng, Quận Tân Bình'],
    ['205 Phạm Thế Hiển, Quận 8', '205 Phạm Thế Hiển, Quận 8'],
    ['45/12 Nguyễn Văn Đậu, Phường Bình Lợi Trung, TP.HCM', '45/12 Nguyễn Văn Đậu, Phường Bình Lợi Trung'],
    ['5 Trường Sa Phú Nhuận', '5 Trường Sa, Quận Phú Nhuận'],
    ['905 Trường Sa Phú Nhuận', '905 Trường Sa, Quận Phú Nhuận'],
  ])('"%s" is kept as %s, with a pin to confirm', (text, line, lat?: number, lng?: number) => {
    const [first] = city.searchPlaces(text).items;
    expect(`${first.name}, ${first.address}`).toBe(line);
    expect(first.precision).not.toBe('exact');
    if (lat && lng) expect(flatDistanceM(first, { lat, lng })).toBeLessThan(200);
    else expect(city.reverse(first).address).toContain(/Quận .*/.exec(line)?.[0] ?? 'Bình Thạnh');
  });

  test.each([
    ['Lầu 3, 364 Cộng Hoà', '364 Cộng Hòa', { directions: 'Lầu 3' }],
    ['Tầng 5, 72 Lê Thánh Tôn, Q1', '72 Lê Thánh Tôn', { directions: 'Tầng 5' }],
    ['P.305, 2 Hải Triều Q1', '2 Hải Triều', { directions: 'P.305' }],
    ['46 Nguyễn Văn Đậu (gọi trước khi giao)', '46 Nguyễn Văn Đậu', { directions: 'gọi trước khi giao' }],
    [
      'Chị Mai 0905 550 142, 336 Hai Bà Trưng Q1, thu 350k',
      '336 Hai Bà Trưng',
      { contactName: 'Chị Mai', contactPhone: '+84905550142', amount: 350_000 },
    ],
  ])('"%s" is that house, and the rest is set apart', (text, name, details) => {
    const { items, pasted } = city.searchPlaces(text);
    expect(items[0]).toMatchObject({ name, precision: 'exact' });
    expect(pasted).toEqual(details);
  });

  test("a number in a place's address is exact, at that place", () => {
    const [first] = city.searchPlaces('201B Nguyễn Chí Thanh').items;
    expect(first.precision).toBe('exact');
    expect(flatDistanceM(first, city.searchPlaces('bv cho ray').items[0])).toBeLessThan(1);
  });

  test.each([
    '10.7725, 106.6980',
    `10°46'21.0"N 106°41'52.8"E`,
    'https://maps.google.com/?q=10.7725,106.698',
    'https://www.google.com/maps/place/x/@10.78,106.69,17z/data=!3d10.7725!4d106.698',
    '7P28QMFX+25',
    'QMFX+25 Quận 1',
  ])('%s is the market', (text) => {
    expect(city.searchPlaces(text).items).toMatchObject([{ name: 'Chợ Bến Thành', precision: 'exact' }]);
  });

  test.each([
    ['12/3 nguyen trai q5', '12/3 Nguyễn Trãi', 'Quận 5'],
    ['12/3 nguyen trai q1', '12/3 Nguyễn Trãi', 'Quận 1'],
    ['dien bien phu binh thanh', 'Điện Biên Phủ', 'Quận Bình Thạnh'],
    ['30 Lê Lợi Q.GV', '30 Lê Lợi', 'Quận Gò Vấp'],
    ['50 bach dang tb', '50 Bạch Đằng', 'Quận Tân Bình'],
  ])('without district boundaries, "%s" still lies in its district', (text, name, district) => {
    const [first] = withoutDistricts.searchPlaces(text).items;
    expect(withoutDistricts.reverse(first).address).not.toContain('Quận');
    expect(first).toMatchObject({ name, address: expect.stringContaining(district) });
    expect(city.reverse(first).address).toContain(district);
  });

  test.each(['with', 'without'])('200 addresses are found in ten ways, %s district boundaries', (kind) => {
    const results = tryAddresses(
      kind === 'with' ? city : withoutDistricts,
      source.extract,
      Number(ADDRESS_SEED),
    );
    expect(results).toHaveLength(Object.keys(WAYS).length);
    for (const { way, missed, numberLost, falselyExact } of results) {
      expect.soft(missed.length, `${way}: ${missed.join(' | ')}`).toBeLessThanOrEqual(20);
      expect.soft(numberLost, way).toEqual([]);
      expect.soft(falselyExact.length, `${way}: ${falselyExact.join(' | ')}`).toBeLessThan(2);
    }
  });
});
