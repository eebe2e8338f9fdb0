import { expect, test } from 'vitest';
import { SHOP, delivery, northOfShop } from '../testing/requests';
import { startWorld } from '../testing/world';

async function onTheRoad() {
  const world = await startWorld();
  const [customer, courier] = [await world.customer(), await world.courier()];
  const order = await courier.ride(await customer.place(delivery()), 'accepted');
  const time = (offsetS: number) => new Date(world.now() + offsetS * 1000).toISOString();
  const report = (metres: number, atS = 0, sentAtS?: number) =>
    courier.post('/couriers/location', {
      ...northOfShop(metres),
      heading: -1,
      at: time(atS),
      sentAt: sentAtS === undefined ? undefined : time(sentAtS),
    });
  return {
    world,
    customer,
    courier,
    order,
    report,
    position: () => customer.get(`/orders/${order.id}/location`),
  };
}

test('the courier is on the map from the moment of accepting', async () => {
  const { position } = await onTheRoad();
  expect(await position()).toMatchObject({ ...SHOP, ageS: 0 });
});

test('the position taken last stays, and the server counts its age', async () => {
  const { world, report, position } = await onTheRoad();
  await report(100, -10);
  await report(200, -15);
  expect(await position()).toMatchObject({ ...northOfShop(100), heading: 0, ageS: 10 });
  world.skip(51_000);
  expect((await position()).ageS).toBe(61);
});

test("a device's wrong clock is corrected, and a position is never later than its arrival", async () => {
  const { world, report, position } = await onTheRoad();
  await report(100, -3603, -3600);
  expect((await position()).ageS).toBe(3);
  await report(200, 3600);
  world.skip(5000);
  await report(300);
  expect(await position()).toMatchObject({ ...northOfShop(300), ageS: 0 });
});

test('the ETA falls along the route, and no position is shown once the order has ended', async () => {
  const { customer, courier, order, report, position } = await onTheRoad();
  const etas = [(await position()).etaS];
  await courier.ride(order, 'delivering');
  for (const metres of [0, 2700, 5400]) {
    await report(metres);
    etas.push((await position()).etaS);
  }
  expect(etas).toEqual([1020, 900, 450, 0]);
  await courier.step(order, 'delivered');
  expect((await customer.call('GET', `/orders/${order.id}/location`)).status).toBe(204);
  expect((await customer.get('/events')).positions).toEqual([]);
});
