import {
  NOBODY_HOME,
  encodePolyline,
  flatDistanceM,
  situationOf,
  splitAt,
  straightRoute,
} from '@errand/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openCity } from '../../city/openCity';
import {
  DROPOFF,
  PICKUP,
  SENDER,
  collect,
  delivery,
  gift,
  northOfShop,
  purchase,
} from '../../testing/requests';
import { startWorld } from '../../testing/world';
import { DEMO_CODE } from '../sampleAccounts';
import { CourierClient } from './client';
import { runCouriers } from './fleet';
import { SIMULATED_COURIERS, enrolCouriers } from './roster';
import { WAITING_JOBS_PATH, waitingJobsRoute } from './waitingJobs';

const PATIENCE = { timeout: 40_000, interval: 10 };

/** Every route turns one corner, so that following it differs from flying straight. */
const streets = (from, to) => [from, { lat: to.lat, lng: from.lng }, to];

async function startDemo() {
  const route = (from, to) => ({ ...straightRoute(from, to), polyline: encodePolyline(streets(from, to)) });
  const positions = [];
  let looks = 0;
  const watch = (api) =>
    api.addHook('onResponse', async ({ url, body }) => {
      if (url === '/api/couriers/location') positions.push(body);
      if (url.endsWith(WAITING_JOBS_PATH)) looks++;
    });
  const world = await startWorld(
    { city: { ...(await openCity(undefined)), route }, codes: { kind: 'fixed', code: DEMO_CODE } },
    { extraRoutes: [waitingJobsRoute, watch] },
  );
  await enrolCouriers(world.services);
  const origin = await world.server.listen({ host: '127.0.0.1', port: 0 });
  const customer = await world.customer(2_000_000);

  function startFleet() {
    const stopper = new AbortController();
    const reportError = vi.fn();
    const running = runCouriers({ origin, stop: stopper.signal, reportError, beatMs: 5 });
    async function stop() {
      stopper.abort();
      await running;
      expect(reportError).not.toHaveBeenCalled();
    }
    onTestFinished(stop);
    return stop;
  }

  const until = (order, status: string) =>
    vi.waitFor(async () => {
      const now = await customer.order(order);
      expect(now.events.map((event) => event.status)).toContain(status);
      return now;
    }, PATIENCE);

  const untilSituation = (order, situation: string) =>
    vi.waitFor(async () => {
      const now = await customer.order(order);
      expect(situationOf(now)).toBe(situation);
      return now;
    }, PATIENCE);

  return { world, origin, customer, positions, looks: () => looks, startFleet, until, untilSituation };
}

test('they finish every service, several at once, anywhere in the area', async () => {
  const { world, customer, startFleet, until } = await startDemo();
  const productId = await world.product();
  const requests = [
    delivery({ stops: [{ ...PICKUP, lat: 10.89, lng: 106.79 }, DROPOFF] }),
    collect(),
    purchase(),
    purchase({ paymentMethod: 'cash', goodsEstimate: 1000 }),
    gift(productId),
    gift(productId, { paymentMethod: 'cash', stops: [SENDER, DROPOFF] }),
    gift(productId, { type: 'shop', paymentMethod: 'cash' }),
    delivery({ stops: [PICKUP, { ...DROPOFF, lat: PICKUP.lat }] }),
  ];
  const orders = [];
  for (const request of requests) orders.push(await customer.placeAndPay(request));
  startFleet();
  const done = [];
  for (const order of orders) done.push(await until(order, 'delivered'));

  expect(new Set(done.map(({ courierId }) => courierId)).size).toBe(SIMULATED_COURIERS.length);
  expect(done.filter(({ flagged, amountDue }) => flagged || amountDue)).toEqual([]);
  expect(done[1].settlement).toMatchObject({ status: 'held', amount: 200_000 });
  expect(done[2].goodsActual).toBe(180_000);
  await world.audit();
});

test('a courier rides the route, and carries on from the same place after a restart', async () => {
  const { customer, positions, startFleet, until } = await startDemo();
  const dropoff = { ...DROPOFF, lng: 106.73 };
  const order = await customer.place(delivery({ stops: [PICKUP, dropoff] }));
  const stop = startFleet();
  await vi.waitFor(() => expect(positions.length).toBeGreaterThan(25), PATIENCE);
  await stop();
  expect((await customer.order(order)).status).toBe('delivering');
  startFleet();
  await until(order, 'delivered');

  expect(positions.length).toBeGreaterThan(50);
  expect(positions.length).toBeLessThan(65);
  const ride = positions.slice(positions.findIndex((at) => flatDistanceM(at, PICKUP) < 1));
  for (const [index, at] of ride.entries()) {
    expect(splitAt(streets(PICKUP, dropoff), at).offPathM).toBeLessThan(2);
    expect(flatDistanceM(ride[index - 1] ?? at, at)).toBeLessThan(250);
  }
  expect(flatDistanceM(ride.at(-1), dropoff)).toBeLessThan(1);
});

test('they leave a job to a real courier, until that one has been silent for a minute', async () => {
  const { world, customer, looks, startFleet, until } = await startDemo();
  await world.courier();
  const order = await customer.place(delivery());
  world.skip(60_000);
  startFleet();
  await vi.waitFor(() => expect(looks()).toBeGreaterThan(10), PATIENCE);
  expect((await customer.order(order)).status).toBe('searching');
  world.skip(1);
  expect((await until(order, 'accepted')).courier.name).toContain('mô phỏng');
});

test('a cancelled job frees its courier for the next', async () => {
  const { world, customer, startFleet, until } = await startDemo();
  const orders = [];
  for (const _courier of SIMULATED_COURIERS) orders.push(await customer.place(delivery()));
  startFleet();
  for (const order of orders) {
    await until(order, 'accepted');
    await world.operator.post(`/orders/${order.id}/cancel`, { reason: 'Sample' });
  }
  await until(await customer.place(delivery()), 'delivered');
  await world.audit();
});

test('they answer messages, fail a hand-over on request, and follow each choice', async () => {
  const { world, origin, customer, startFleet, until, untilSituation } = await startDemo();
  const doors = [5400, 7000].map((metres) => ({
    ...DROPOFF,
    ...northOfShop(metres),
    collectAmount: 100_000,
  }));
  const twoDoors = delivery({ type: 'collect', stops: [PICKUP, ...doors] });
  const orders = [];
  for (const request of [delivery(), delivery(), twoDoors]) orders.push(await customer.place(request));
  // Taken by hand, so that the request is there before any of them can reach a door.
  for (const [index, order] of orders.entries()) {
    const courier = new CourierClient(origin, SIMULATED_COURIERS[index].phone);
    await courier.post('/couriers/online', { online: true, lat: PICKUP.lat, lng: PICKUP.lng });
    await courier.post(`/orders/${order.id}/status`, { status: 'accepted' });
    await customer.post(`/orders/${order.id}/messages`, { text: NOBODY_HOME.vi });
  }
  world.skip(60_000);
  startFleet();

  const choices = [
    { choice: 'retry' },
    { choice: 'redirect', stop: { ...DROPOFF, ...northOfShop(6500) }, agreedTotal: 1_000_000 },
    { choice: 'return' },
  ];
  for (const [index, order] of orders.entries()) {
    const stopId = (await untilSituation(order, 'held')).stops[1].id;
    await customer.post(`/orders/${order.id}/decision`, { stopId, ...choices[index] });
  }
  const states = [];
  for (const order of orders)
    states.push((await until(order, 'delivered')).stops.map(({ kind, state }) => `${kind} ${state}`));
  expect(states).toEqual([
    ['pickup done', 'dropoff failed', 'dropoff done'],
    ['pickup done', 'dropoff failed', 'dropoff done'],
    ['pickup done', 'dropoff failed', 'dropoff done', 'return done'],
  ]);
  const { items } = await customer.get(`/orders/${orders[0].id}/messages`);
  expect(items.map(({ quickReply }) => quickReply)).toEqual([undefined, 'understood']);
  await world.audit();
});

test('they bring back the goods of a job that was cancelled after pickup', async () => {
  const { world, customer, startFleet, until } = await startDemo();
  const order = await customer.place(delivery());
  const stop = startFleet();
  await until(order, 'picked_up');
  await stop();
  await world.operator.post(`/orders/${order.id}/cancel`, { reason: 'Sample' });
  startFleet();
  await vi.waitFor(
    async () =>
      expect((await customer.order(order)).stops.at(-1)).toMatchObject({ kind: 'return', state: 'done' }),
    PATIENCE,
  );
  await world.audit();
});
