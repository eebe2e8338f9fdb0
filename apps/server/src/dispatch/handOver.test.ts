import { owesCash, situationOf } from '@errand/core';
import { describe, expect, test } from 'vitest';
import { MINUTE, startCast } from '../testing/cast';
import {
  DROPOFF,
  PICKUP,
  SENDER,
  collect,
  delivery,
  doorsAt,
  gift,
  northOfShop,
  purchase,
} from '../testing/requests';

const PARCEL = { size: 'M', weightKg: 2 };
const byWallet = () => delivery({ paymentMethod: 'wallet' });

async function atTheDoor(make: (productId: string) => { paymentMethod: string }) {
  const cast = await startCast();
  const placed = await cast.customer.placeAndPay(make(cast.productId));
  const order = await cast.courier.ride(placed, 'delivering', { goodsActual: 190_000 });
  const stopId = await cast.cantDeliver(order);
  const decide = (choice: string, rest = {}) =>
    cast.customer.attempt(`/orders/${order.id}/decision`, { stopId, choice, ...rest });
  return { ...cast, order, stopId, decide };
}

describe('with no answer for ten minutes, the goods come back by themselves', () => {
  test.each([
    ['a delivery by wallet', byWallet, { wallet: 447_000, net: -53_000, due: 0 }],
    ['a gift by wallet', gift, { wallet: 447_000, net: -53_000, due: 0 }],
    [
      'a delivery by card',
      () => delivery({ paymentMethod: 'card' }),
      { wallet: 500_000, net: -53_000, due: 18_000 },
    ],
    ['a delivery in cash', () => delivery(), { wallet: 500_000, net: 0, due: 0 }],
    [
      'a shop order in cash',
      (id) => gift(id, { type: 'shop', paymentMethod: 'cash' }),
      { wallet: 500_000, net: -53_000, due: 53_000 },
    ],
  ])('%s', async (_name, make, money) => {
    const { world, customer, courier, operator, order, productId, net, linkView } = await atTheDoor(make);
    expect(order.returnFee).toBe(18_000);
    expect((await linkView(order)).situation).toBe('held');
    await world.wait(10 * MINUTE - 1);
    expect(situationOf(await customer.order(order))).toBe('held');
    await world.wait(1);
    const { stops } = await courier.order(order);
    expect(stops.at(-1)).toMatchObject({ kind: 'return', state: 'waiting', placeName: 'Chợ Bến Thành' });
    expect((await linkView(order)).situation).toBe('returning');
    if (!stops.at(-1).tasks.includes('take_cash')) {
      expect(await courier.attempt(`/orders/${order.id}/status`, { status: 'delivered' })).toBe(
        'invalid_input',
      );
    }

    await courier.ride(order, 'failed');
    const ended = await operator.order(order);
    expect(ended).toMatchObject({
      status: 'failed',
      endCause: 'returned',
      flagged: false,
      courierPay: 53_000,
    });
    expect(ended.stops.at(-1).photo).toBeDefined();
    expect({ wallet: await customer.balance(), net: await net(), due: ended.amountDue }).toEqual(money);
    expect(await world.stock(productId)).toBe(5);
    expect(await linkView(order)).toMatchObject({ status: 'failed', situation: 'returned' });
    await world.audit();
  });
});

test('a second try is free, once', async () => {
  const { world, customer, courier, order, decide, cantDeliver } = await atTheDoor(byWallet);
  expect([await decide('retry'), await decide('retry')]).toEqual(['ok', 'wrong_status']);
  expect(await customer.order(order)).toMatchObject({ total: 35_000, flagged: false });
  expect((await courier.events()).map(({ kind }) => kind)).toContain('decision');
  const again = { stopId: await cantDeliver(order), choice: 'retry' };
  expect(await customer.attempt(`/orders/${order.id}/decision`, again)).toBe('already_done');
  expect(await courier.ride(order, 'delivered')).toMatchObject({ flagged: false });
  expect(await customer.balance()).toBe(465_000);
  await world.audit();
});

test('another address costs the difference, which is shown first', async () => {
  const { world, customer, courier, order, stopId, decide, net } = await atTheDoor(byWallet);
  const stop = { placeName: 'Văn phòng', ...northOfShop(7400) };
  expect(await customer.post(`/orders/${order.id}/redirect-quote`, { stopId, stop })).toEqual({
    extra: 10_000,
    total: 45_000,
    returnFee: 23_000,
  });
  expect(await decide('redirect', { stop: { ...stop, lat: 21 }, agreedTotal: 99_000 })).toBe('outside_area');
  expect([
    await decide('redirect', { stop }),
    await decide('redirect', { stop, agreedTotal: 45_000 }),
  ]).toEqual(['price_changed', 'ok']);
  const next = (await courier.order(order)).stops.at(-1);
  expect(next).toMatchObject({ placeName: 'Văn phòng', contactName: 'Mẹ', parcelId: stopId });
  expect(next.directions).toBeUndefined();
  await courier.ride(order, 'delivered');
  expect([await customer.balance(), await net()]).toEqual([455_000, -45_000]);
  await world.audit();
});

test.each(['nothing yet', 'return', 'redirect'])(
  'the receiver may still appear after %s, and nothing more is charged',
  async (choice) => {
    const { world, customer, courier, order, stopId, decide } = await atTheDoor(byWallet);
    if (choice !== 'nothing yet')
      await decide(choice, { stop: { placeName: 'Văn phòng', ...northOfShop(7400) }, agreedTotal: 45_000 });
    const done = await courier.step(order, 'delivered', { stopId });
    expect(done).toMatchObject({ status: 'delivered', flagged: false, total: 35_000, stops: { length: 2 } });
    expect(await customer.balance()).toBe(465_000);
    await world.audit();
  },
);

test.each(['retry', 'redirect', 'return'])(
  'a receiver who appears after %s pays the first total in cash, and once',
  async (choice) => {
    const { world, customer, courier, order, stopId, decide, net } = await atTheDoor((id) =>
      gift(id, { type: 'shop', paymentMethod: 'cash' }),
    );
    await decide(choice, { stop: { placeName: 'Văn phòng', ...northOfShop(7400) }, agreedTotal: 295_000 });
    const cash = { amount: 285_000, stopId };
    await courier.attempt(`/orders/${order.id}/cash`, cash);
    expect((await courier.order(order)).stops.filter(owesCash)).toEqual([]);
    const done = await courier.step(order, 'delivered', { stopId });
    expect(done).toMatchObject({ status: 'delivered', total: 285_000, amountDue: 0, claims: [] });
    expect([await customer.balance(), await net()]).toEqual([500_000, 250_000]);
    await world.audit();
  },
);

test('of three drop-offs the second comes back, and each link shows only its own', async () => {
  const { world, customer, courier, cantDeliver, linkView, net } = await startCast();
  const stops = [PICKUP, ...doorsAt([1800, 3600, 5400], { collectAmount: 100_000 })];
  const order = await customer.placeAndPay(
    collect({ paymentMethod: 'wallet', package: PARCEL, stops, collectAmount: undefined }),
  );
  expect(order).toMatchObject({ fee: 45_000, collectAmount: 300_000 });
  await courier.ride(order, 'delivering');
  await courier.step(order, 'delivered', { collectedAmount: 100_000 });
  const stopId = await cantDeliver(order);
  await customer.post(`/orders/${order.id}/decision`, { stopId, choice: 'return' });
  const views = () => Promise.all(order.stops.slice(1).map(({ id }) => linkView(order, id)));
  expect((await views()).map(({ situation }) => situation)).toEqual(['delivered', 'returning', 'on_its_way']);

  const ended = await courier.ride({ ...order, status: 'delivering' }, 'delivered', {
    collectedAmount: 100_000,
  });
  expect(ended.stops.map(({ kind, state }) => `${kind} ${state}`)).toEqual([
    'pickup done',
    'dropoff done',
    'dropoff failed',
    'dropoff done',
    'return done',
  ]);
  expect(ended.settlement).toMatchObject({ amount: 200_000, status: 'held' });
  expect([(await customer.get('/wallet')).collected, await net()]).toEqual([200_000, 200_000 - 63_000]);
  for (const [index, view] of (await views()).entries()) {
    expect(view).toMatchObject({ status: index === 1 ? 'failed' : 'delivered', collectAmount: 100_000 });
    expect(JSON.stringify(view).match(/Nhà \d/g)).toEqual([`Nhà ${index + 1}`]);
  }
  await world.audit();
});

test('a collection with no package needs no photo of goods, and just ends', async () => {
  const { world, customer, courier, cantDeliver, net } = await startCast();
  const order = await courier.ride(
    await customer.placeAndPay(collect({ paymentMethod: 'wallet' })),
    'at_pickup',
  );
  await courier.post(`/orders/${order.id}/status`, { status: 'picked_up' });
  await cantDeliver(order);
  await world.wait(10 * MINUTE);
  expect(await customer.order(order)).toMatchObject({
    status: 'failed',
    endCause: 'returned',
    flagged: false,
  });
  expect([await customer.balance(), await net()]).toEqual([465_000, -35_000]);
  await world.audit();
});

test('resolving a failed hand-over gives a next step, and tells both', async () => {
  const { customer, courier, operator, order, cantDeliver } = await atTheDoor(byWallet);
  const resolve = async () => situationOf(await operator.post(`/operator/orders/${order.id}/resolve`));
  expect(await resolve()).toBe('on_its_way');
  for (const person of [customer, courier])
    expect((await person.events()).map(({ kind }) => kind)).toContain('decision');
  await cantDeliver(order);
  expect(await resolve()).toBe('returning');
});

describe('an operator who cancels after pickup', () => {
  test('leaves the courier paid, free for new jobs, and with the way back until it is done', async () => {
    const { world, customer, courier, operator, net, cantDeliver } = await startCast();
    const order = await courier.ride(
      await customer.placeAndPay(
        delivery({ paymentMethod: 'wallet', stops: [{ ...PICKUP, directions: SENDER.directions }, DROPOFF] }),
      ),
      'delivering',
    );
    await cantDeliver(order);
    await operator.post(`/orders/${order.id}/cancel`, { refundAmount: 0, reason: 'Nobody was home' });
    expect(await customer.order(order)).toMatchObject({
      status: 'cancelled',
      goodsFate: 'return',
      endReason: 'Nobody was home',
      flagged: false,
    });
    expect(await courier.get('/couriers/me')).toEqual({ online: true, returnIds: [order.id] });
    const job = await courier.order(order);
    expect(job).toMatchObject({
      customer: { phone: expect.any(String) },
      stops: [{}, {}, { kind: 'return', directions: 'Hẻm 12' }],
    });
    expect(job.stops[1].contactPhone).toBeUndefined();
    expect(await net()).toBe(-35_000);

    const next = await courier.step(await customer.place(delivery()), 'accepted');
    expect((await courier.step(order, 'delivered')).customer).toBeUndefined();
    expect(await courier.get('/couriers/me')).toEqual({ online: true, jobId: next.id });
    await world.audit();
  });

  test.each([
    [{}, { stock: 5, books: { wallet: 500_000, courier: 35_000, errand: -35_000 } }],
    [
      { goods: 'write_off', payCourier: false },
      { stock: 4, books: { wallet: 500_000, supplier: 250_000, errand: -250_000 } },
    ],
    [
      { goods: 'customer', reason: 'She asked' },
      { stock: 4, books: { wallet: 250_000, supplier: 250_000, courier: 35_000, errand: -35_000 } },
    ],
  ])('a gift on the terms %o', async (terms, { stock, books: expected }) => {
    const { world, operator, order, productId, books } = await atTheDoor(gift);
    await operator.post(`/orders/${order.id}/cancel`, terms);
    expect([await world.stock(productId), await books()]).toEqual([
      stock,
      { ...expected, gateway: -500_000 },
    ]);
    await world.audit();
  });

  test.each([
    ['return', { net: -35_000, due: 0, returns: true }],
    ['write_off', { net: -225_000, due: 0, returns: false }],
    ['customer', { net: -225_000, due: 190_000, returns: false }],
  ])('a cash purchase waits for them, and they say who bears the goods: %s', async (goods, expected) => {
    const { world, operator, order, net } = await atTheDoor(() => purchase({ paymentMethod: 'cash' }));
    await world.wait(10 * MINUTE);
    const waiting = await operator.order(order);
    expect([situationOf(waiting), waiting.flags[0]]).toEqual(['with_operator', 'purchase_held']);
    const { amountDue, stops } = await operator.post(`/orders/${order.id}/cancel`, {
      goods,
      reason: 'Sample reason',
    });
    expect({ net: await net(), due: amountDue, returns: stops.at(-1).kind === 'return' }).toEqual(expected);
    await world.audit();
  });
});
