import { flatDistanceM } from '@errand/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openCity } from '../openCity';
import { sampleTown } from '../testing/sampleTown';
import { at } from '../testing/tinyExtract';

describe('searching a map', () => {
  test('finds a place however it is typed', async () => {
    const city = await sampleTown().open();
    const ways = {
      'Chợ Hoa Sen': [
        'cho hoa sen',
        'CHỢ HOA SEN',
        'Chợ Hoa Sen'.normalize('NFD'),
        'hoa sen market',
        'lotus bazaar',
        'cho hao sen',
        'cho hoa sem',
        'cho hoasen',
        'cho hoa s',
        ' chợ  hoa-sen, q.1, tp.hcm ',
      ],
      'Bệnh viện Đông Phương': ['bv dong phuong', 'BV Đông Phương', 'dong phuong hospital'],
      'Trường Đại học Mỹ Tâm TP.HCM': ['đh my tam', 'my tam university'],
      'Đường 3 Tháng 2': ['3 thang 2', 'duong 3/2', 'ba thang hai'],
      'Cách Mạng Tháng Tám': ['cmt8', 'cach mang thang 8'],
      MiniStop: ['ministop', 'mini stop'],
      'Quán Mây': ['quan may', 'quán mây'],
      'Quán Mấy Cô': ['quán mấy'],
      'Quận 1': ['q1', 'district 1'],
    };
    for (const [name, queries] of Object.entries(ways)) {
      for (const query of queries)
        expect.soft(city.searchPlaces(query, at(0, 0)).items[0]?.name, query).toBe(name);
    }
  });

  test('lists a place once, above a nearer shop named after it', async () => {
    const found = (await sampleTown().open()).searchPlaces('cho hoa sen', at(20, 20)).items;
    expect(found.map(({ name }) => name)).toEqual(['Chợ Hoa Sen', 'Tiệm vàng Chợ Hoa Sen']);
    expect(found[0].address).toBe('Lê Lợi, Phường Mẫu, Quận 1');
  });

  test('puts the nearer of two first, unless a district is named', async () => {
    const city = await sampleTown().open();
    const district = (query: string, near: ReturnType<typeof at>) =>
      city.searchPlaces(query, near).items[0].address;
    expect(district('ministop', at(0, 0))).toContain('Quận 1');
    expect(district('ministop', at(4000, 0))).toContain('Gò Vấp');
    expect(district('le loi q1', at(4000, 0))).toContain('Quận 1');
    expect(district('le loi go vap', at(0, 0))).toContain('Gò Vấp');
  });

  test.each([
    ['101 le loi', '101 Lê Lợi', 400, 'exact'],
    ['101 bis le loi', '101 bis Lê Lợi', 400, 'estimated'],
    ['số 121, đường Lê Lợi, P. Mẫu, Q1', '121 Lê Lợi', 600, 'estimated'],
    ['12/3a le loi', '12/3A Lê Lợi', 100, 'estimated'],
    ['hem 12 le loi', 'Hẻm 12 Lê Lợi', 100, 'estimated'],
    ['905 le loi q1', '905 Lê Lợi', 800, 'street'],
  ])('keeps the number of "%s" and says how well it is placed', async (query, name, eastM, precision) => {
    const [first] = (await sampleTown().open()).searchPlaces(query, at(0, 0)).items;
    expect(first).toMatchObject({ name, precision });
    expect(flatDistanceM(first, at(eastM, 0))).toBeLessThan(15);
  });

  test('never replaces the typed ward or district, and doubts a pin outside them', async () => {
    const city = await sampleTown().open();
    const first = (text: string) => city.searchPlaces(text, at(0, 0)).items[0];
    expect(first('101 Lê Lợi, Phường Mới')).toMatchObject({ address: 'Phường Mới', precision: 'exact' });
    expect(first('101 le loi p3 gv')).toMatchObject({
      address: 'Phường 3, Quận Gò Vấp',
      precision: 'street',
    });
    expect(flatDistanceM(first('101 le loi p3 gv'), at(3500, 0))).toBeLessThan(100);
    expect(first('101 le loi q7')).toMatchObject({ address: 'Quận 7', precision: 'estimated' });
  });

  test('finds a house on a street that only its tag names', async () => {
    const town = sampleTown();
    town.node([1200, 800], { 'addr:housenumber': 'Tầng trệt, 27B', 'addr:street': 'Hoa Lan, Quận 1' });
    const [first] = (await town.open()).searchPlaces('27b hoa lan').items;
    expect(first).toMatchObject({ name: '27B Hoa Lan', precision: 'exact' });
    expect(flatDistanceM(first, at(1200, 800))).toBeLessThan(1);
  });

  test('finds nothing for nonsense, and takes any text', async () => {
    const city = await sampleTown().open();
    for (const query of ['', '  ', '%', 'xyzzy qwerty', '🎁', 'constructor'])
      expect(city.searchPlaces(query).items).toEqual([]);
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme', maxLength: 200 }),
        (query) => city.searchPlaces(query).items.length <= 8,
      ),
      { seed: 1 },
    );
  });
});

test('a pin is named by its house, its grounds, its street, a place nearby, or its coordinates', async () => {
  const city = await sampleTown().open();
  expect(city.reverse(at(580, 70))).toEqual({
    name: 'Chợ Hoa Sen',
    address: 'Lê Lợi, Phường Mẫu, Quận 1',
    precision: 'exact',
    ...at(580, 70),
  });
  expect(city.reverse(at(202, 28)).name, 'beside MiniStop').toBe('Lê Lợi');
  expect(city.reverse(at(100, 2)).name, 'at the mouth of an alley').not.toBe('12 Lê Lợi');
  expect(city.reverse(at(403, 8))).toMatchObject({ name: '101 Lê Lợi', address: 'Phường Mẫu, Quận 1' });
  expect(city.reverse(at(3400, 40))).toMatchObject({ name: 'Lê Lợi', address: 'Quận Gò Vấp' });
  expect(city.reverse(at(1000, 1100)).name).toBe('Gần Bệnh viện Đông Phương');
  expect(city.reverse({ lat: 21, lng: 105.8 }).name).toBe('21.00000, 105.80000');
});

test('without a map, the landmarks are searched the same way', async () => {
  const city = await openCity(undefined);
  const first = (query: string) => city.searchPlaces(query).items[0]?.name;
  expect(['cho ben thanh', 'ben thanh market', 'cho ben thnah'].map(first)).toEqual(
    Array(3).fill('Chợ Bến Thành'),
  );
  expect(['bv cho ray', 'airport', 'landmark 81'].map(first)).toEqual([
    'Bệnh viện Chợ Rẫy',
    'Sân bay Tân Sơn Nhất',
    'Landmark 81',
  ]);
  expect(city.reverse({ lat: 10.7899, lng: 106.6901 }).name).toBe('Chợ Tân Định');
  expect(city.reverse({ lat: 10.792, lng: 106.69 }).name).toBe('Gần Chợ Tân Định');
});

test('without a map, any address is kept as typed, with a pin in its district', async () => {
  const city = await openCity(undefined);
  const { items, asTyped } = city.searchPlaces('45/12 Nguyễn Văn Đậu p6 q.bt, 0905550142');
  expect(items).toEqual([]);
  expect(asTyped).toMatchObject({
    name: '45/12 Nguyễn Văn Đậu',
    address: 'Phường 6, Quận Bình Thạnh',
    precision: 'street',
  });
  expect(flatDistanceM(asTyped!, { lat: 10.8018, lng: 106.6988 })).toBeLessThan(1000);
  expect(city.searchPlaces('336 hai ba trung q1').items[0]).toMatchObject({
    precision: 'exact',
    lat: 10.7899,
  });
  expect(city.searchPlaces('20 hai ba trung q1').items[0]).toMatchObject({
    name: '20 Hai Bà Trưng',
    precision: 'street',
  });
});
