import { focusManager } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { api } from '@/api/client';
import { recheckCourierState } from '@/api/couriers';
import { queueStep } from '@/api/outbox';
import { startSession } from '@/stores/session';
import { PHONES, PLACES, standIn } from '@/testing/app';
import { setOnline } from '@/testing/device';

import './background-positions';
import { publishIfDue } from './position-pace';

const [[, task]] = defineTask.mock.calls;
const { lat, lng } = PLACES.tanDinh;
// The phone's clock is years out, which `sentAt` must correct.
let now = Date.UTC(2001, 0, 1);
let customer;
let courier;
let order;
let post;

const report = (speed = 5) =>
  task({
    data: { locations: [{ coords: { latitude: lat, longitude: lng, heading: 90, speed }, timestamp: now }] },
  });
const posts = () => post.mock.calls.filter(([path]) => path === '/couriers/location').map(([, body]) => body);

beforeEach(async () => {
  customer = await standIn.api.signIn(PHONES.customer);
  courier = await standIn.api.signIn(PHONES.courier);
  order = await courier.api.accept(await customer.api.order());
  startSession(courier.token, courier.user);
  now += 3_600_000;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  await recheckCourierState();
  focusManager.setFocused(false);
  post = jest.spyOn(api, 'post');
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  Location.stopLocationUpdatesAsync.mockClear();
});

afterEach(async () => {
  await customer.api.post(`/orders/${order.id}/cancel`).catch(() => undefined);
  focusManager.setFocused(undefined);
  Date.now.mockRestore();
  post.mockRestore();
});

test('a device that reports every second for a minute makes 12 posts', async () => {
  for (let second = 0; second < 60; second++, now += 1000) await report();
  expect(posts()).toHaveLength(12);
  const position = await customer.api.get(`/orders/${order.id}/location`);
  expect(position).toMatchObject({ lat, lng, heading: 90 });
  expect(position.ageS).toBeLessThan(60);
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([
  ['at rest stays fresh', 0, 0],
  ['that was moving grows old', 8, 55_000],
])('with no new reports, the position of a device %s', async (_name, speed, ageMs) => {
  await report(speed);
  for (let second = 1; second < 60; second++) {
    now += 1000;
    await publishIfDue(5000);
  }
  const { at, sentAt } = posts().at(-1);
  expect([posts().length, Date.parse(sentAt) - Date.parse(at)]).toEqual([12, ageMs]);
});

test('a locked phone sends the steps that were waiting', async () => {
  setOnline(false);
  await queueStep(order.id, { kind: 'status', body: { status: 'at_pickup' } });
  setOnline(true);
  await report();
  expect((await customer.api.get(`/orders/${order.id}`)).status).toBe('at_pickup');
});

test('after a job a locked phone reports less often, and stops once the courier is offline', async () => {
  await customer.api.post(`/orders/${order.id}/cancel`);
  now += 30_000;
  for (let second = 0; second < 60; second++, now += 1000) await report();
  expect(posts()).toHaveLength(3);
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();

  await courier.api.post('/couriers/online', { online: false });
  now += 30_000;
  await report();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('a locked phone whose location fails says so, once', async () => {
  await report();
  for (let second = 0; second < 60; second += 5, now += 5000) await task({ data: null, error: { code: 0 } });
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Your location has stopped' } }],
  ]);
});
