import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deliveryFee, highestTotal, lessShare, quoteRide, returnFeeFor } from './pricing';

const seed = 20_270_106;
const metres = fc.nat(200_000);

test.each([
  [0, 15_000],
  [2000, 15_000],
  [2001, 20_000],
  [3000, 20_000],
  [3001, 25_000],
  [5400, 35_000],
])('%i m costs %i', (distanceM, fee) => {
  expect([deliveryFee(distanceM, 'S'), deliveryFee(distanceM, 'M'), deliveryFee(distanceM, 'L')]).toEqual([
    fee,
    fee,
    fee + 10_000,
  ]);
});

test('a fee is whole thousands, and never falls with distance', () => {
  fc.assert(
    fc.property(metres, metres, (near, extra) => {
      expect(deliveryFee(near) % 1000).toBe(0);
      expect(deliveryFee(near + extra)).toBeGreaterThanOrEqual(deliveryFee(near));
    }),
    { seed },
  );
});

test('a quote prices the whole route once, and is approximate if any leg is', () => {
  const leg = (distanceM: number, approximate: boolean) => ({
    distanceM,
    approximate,
    durationS: 0,
    polyline: '',
  });
  const stops = ['buy', 'buy', 'dropoff'].map((kind) => ({ kind }));
  const legs = [leg(1400, false), leg(4000, true)];
  expect(quoteRide({ stops, legs, wayBack: legs, goodsEstimate: 250_000 })).toMatchObject({
    distanceM: 5400,
    fee: 40_000,
    returnFee: 18_000,
    total: 290_000,
    approximate: true,
  });
});

test('only a purchase can cost more unasked: 20% of its goods', () => {
  const quote = { fee: 35_000, goodsEstimate: 200_000 };
  expect([highestTotal('purchase', quote), highestTotal('gift', quote)]).toEqual([275_000, 235_000]);
});

test('the way back costs half its fee, rounded up, and a share is rounded down', () => {
  const leg = (distanceM: number) => ({ distanceM, durationS: 0, polyline: '', approximate: false });
  const ways = [[], [leg(0)], [leg(2001)], [leg(5000), leg(400)]];
  expect(ways.map(returnFeeFor)).toEqual([0, 8000, 10_000, 18_000]);
  expect([lessShare(35_000, 0), lessShare(35_000, 12.5), lessShare(999, 10)]).toEqual([35_000, 30_625, 900]);
});
