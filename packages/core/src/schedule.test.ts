import { expect, test } from 'vitest';
import { cityDayStart, cityWeekStart, openUntil, windowsFor } from './schedule';
import { WEEKDAYS, supplierInputSchema } from './schemas/catalogue';

const MINUTE = 60_000;
const city = (time: string) => Date.parse(`2027-01-${time}+07:00`);
const daily = (from: string, to: string) => Object.fromEntries(WEEKDAYS.map((day) => [day, [[from, to]]]));
const windows = (shop: object, now: string, rideMs = 15 * MINUTE) =>
  windowsFor({ rideMs, shops: [{ ...shop, rideMs }] }, city(now));

test('a shop prepares after it opens, and a window leaves time for the search and the ride', () => {
  const bakery = { hours: daily('08:00', '20:00'), prepMinutes: 60 };
  expect(windows(bakery, '06T03:00')[0]).toBe(city('06T09:30'));
  expect(windows(bakery, '06T10:00')[0]).toBe(city('06T11:30'));
  expect(windows({}, '06T10:00')[0]).toBe(city('06T11:00'));
  expect(windows(bakery, '06T19:30')[0]).toBe(city('07T09:30'));
  expect(windows({}, '06T10:00').at(-1)).toBe(city('06T10:00') + 30 * 24 * 60 * MINUTE);
});

test('a shop open 18:00 to 02:00 offers Saturday 23:30, and nothing is picked up on a closed Sunday', () => {
  const offered = windows({ hours: daily('18:00', '02:00'), closedDates: ['2027-01-10'] }, '06T10:00');
  expect(offered).toEqual(expect.arrayContaining([city('09T01:30'), city('09T23:30'), city('11T18:30')]));
  const pickUps = offered.map((at) => at - 15 * MINUTE);
  expect(pickUps.filter((at) => at >= city('10T00:00') && at < city('11T18:00'))).toEqual([]);
});

test('work of a whole day goes by the clock', () => {
  expect(windows({ hours: daily('08:00', '20:00'), prepMinutes: 24 * 60 }, '06T10:00')[0]).toBe(
    city('07T10:30'),
  );
});

test('a shop with no hours is always open, but for its closed dates', () => {
  expect(openUntil({}, city('06T03:00'))).toBe(Infinity);
  expect(openUntil({ closedDates: ['2027-01-06'] }, city('06T03:00'))).toBeUndefined();
  expect(
    [city('06T07:59'), city('06T08:00')].map((now) => openUntil({ hours: daily('08:00', '20:00') }, now)),
  ).toEqual([undefined, city('06T20:00')]);
});

test("a day and a week start by the city's clock", () => {
  expect([cityDayStart(city('06T00:30')), cityWeekStart(city('10T23:30'))]).toEqual([
    city('06T00:00'),
    city('04T00:00'),
  ]);
});

test('hours are read as people write them', () => {
  const read = (time: string) =>
    supplierInputSchema.shape.hours.safeParse({ mon: [[time, '20:00']] }).data?.mon[0][0];
  expect(['8', '8h', '8h30', '08:30', ' 7.05', '24:00', '24:30', '8:5', 'tám'].map(read)).toEqual([
    ...['08:00', '08:00', '08:30', '08:30', '07:05', '24:00'],
    ...[undefined, undefined, undefined],
  ]);
});
