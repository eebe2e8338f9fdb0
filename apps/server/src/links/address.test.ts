import { expect, test } from 'vitest';
import { DAY, MINUTE, startCast } from '../testing/cast';
import { DROPOFF, gift, northOfShop } from '../testing/requests';

const HOME = {
  ...DROPOFF,
  placeName: '72 Phố Bí Mật',
  contactName: 'Cô Giấu Tên',
  contactPhone: '090 555 0177',
  directions: 'Tầng kín',
};
const asking = (productId: string, changes = {}) =>
  gift(productId, { stops: [], gift: { askAddress: true, from: 'Linh' }, ...changes });

async function awaitedGift() {
  const cast = await startCast();
  const order = await cast.customer.placeAndPay(asking(cast.productId));
  return { ...cast, order, link: new URL(order.linkUrl).pathname, receiver: cast.world.stranger };
}

test('the sender pays up to the farthest corner, and is refunded the difference', async () => {
  const { world, customer, courier, order, link, receiver, productId, net } = await awaitedGift();
  expect(await customer.post('/quotes', asking(productId))).toMatchObject({ upTo: true, fee: 125_000 });
  expect(order).toMatchObject({ status: 'scheduled', total: 375_000 });
  expect(await receiver.get(link)).toMatchObject({ situation: 'awaiting_address', askedBy: 'Linh' });
  expect(await receiver.attempt(`${link}/address`, { stop: { ...HOME, lat: 21 } })).toBe('outside_area');

  const [, later] = (await receiver.post(`${link}/slots`, { stop: HOME })).items;
  const given = { stop: HOME, ...later, deviceKey: 'sample-device-key' };
  expect(await receiver.post(`${link}/address`, given)).toMatchObject({
    situation: 'scheduled',
    dropoff: { placeName: HOME.placeName },
    ...later,
  });
  expect([
    await receiver.attempt(`${link}/address`, given),
    await receiver.attempt(`${link}/address`, { stop: DROPOFF }),
  ]).toEqual(['ok', 'already_done']);
  expect(await receiver.attempt(`${link}/decline`)).toBe('already_done');
  expect(await customer.balance()).toBe(215_000);

  await world.wait(Date.parse(later.deliverAt) - world.now() - 30 * MINUTE);
  expect((await courier.ride(await customer.order(order), 'delivering')).stops[1]).toMatchObject({
    directions: 'Tầng kín',
  });
  await courier.step(order, 'delivered');
  expect(await net()).toBe(-35_000);
  await world.audit();
});

test('no reply to the sender holds the address, its contact, the route, a position or the door photo', async () => {
  const { world, customer, courier, order, link, receiver, cantDeliver } = await awaitedGift();
  const { deviceKey } = await receiver.post(`${link}/address`, { stop: HOME });
  const told: string[] = [];
  async function look() {
    for (const path of [
      '/orders',
      `/orders/${order.id}`,
      `/orders/${order.id}/location`,
      `/orders/${order.id}/slots`,
      '/events',
      '/me/recent-stops',
      '/wallet',
      link,
      `${link}?deviceKey=a-guess`,
    ]) {
      told.push((await customer.call('GET', path)).raw.toString());
    }
  }

  await courier.ride(await customer.order(order), 'delivering');
  await courier.post('/couriers/location', { ...northOfShop(5400), at: new Date(world.now()).toISOString() });
  expect((await receiver.get(`${link}?deviceKey=${deviceKey}`)).position).toBeDefined();
  await look();
  const stopId = await cantDeliver(order);
  const redirect = await customer.call('POST', `/orders/${order.id}/redirect-quote`, {
    stopId,
    stop: DROPOFF,
  });
  expect(redirect.status).toBe(403);
  told.push(JSON.stringify(await customer.post(`/orders/${order.id}/decision`, { stopId, choice: 'retry' })));
  const { stops, legs } = await courier.step(order, 'delivered');
  await look();

  const secrets = [
    'Bí Mật',
    'Giấu Tên',
    '905550177',
    'Tầng kín',
    'Nobody answers',
    String(HOME.lat).slice(0, 7),
    '"distanceM":5400',
    stops.at(-1).photoId,
    legs[0].polyline,
  ];
  for (const secret of secrets) expect(told.join()).not.toContain(secret);
});

test.each([
  ['declined', ({ receiver, link }) => receiver.post(`${link}/decline`)],
  ['no_address', ({ world }) => world.wait(7 * DAY)],
])('a gift ends as %s, refunded', async (endCause, act) => {
  const cast = await awaitedGift();
  const { world, customer, order, link, receiver } = cast;
  await act(cast);
  expect(await customer.order(order)).toMatchObject({ status: 'cancelled', endCause });
  expect([await customer.balance(), await receiver.attempt(`${link}/address`, { stop: HOME })]).toEqual([
    500_000,
    'wrong_status',
  ]);
  await world.audit();
});

test('Errand bears a fee that turns out higher, and the courier earns all of it', async () => {
  const { world, customer, courier, order, link, receiver, books } = await awaitedGift();
  await world.operator.post('/operator/areas', {
    name: 'Wider',
    polygon: [
      [10.7, 106.6],
      [10.7, 106.8],
      [11.1, 106.8],
      [11.1, 106.6],
    ],
  });
  await receiver.post(`${link}/address`, { stop: { ...HOME, ...northOfShop(29_500) } });
  await courier.ride(await customer.order(order), 'delivered');
  expect(await books()).toMatchObject({ wallet: 125_000, courier: 155_000, errand: -30_000 });
  await world.audit();
});

test('only a prepaid gift of products can ask for an address', async () => {
  const { customer, productId } = await startCast();
  for (const changes of [
    { paymentMethod: 'cash' },
    { stops: [DROPOFF] },
    { items: [], package: { size: 'S', weightKg: 1 } },
  ]) {
    expect(await customer.attempt('/quotes', asking(productId, changes))).toBe('invalid_input');
  }
  const draft = await customer.place(asking(productId));
  expect(await customer.attempt('/payments', { orderId: draft.id, method: 'cash' })).toBe('invalid_input');
});

test('the photo of a chosen door is kept from the sender, even if she learns its id', async () => {
  const { customer, courier, order, link, receiver } = await awaitedGift();
  await receiver.post(`${link}/address`, { stop: HOME });
  const { stops } = await courier.ride(await customer.order(order), 'delivered');
  const photos = await Promise.all(stops.map(({ photoId }) => customer.call('GET', `/photos/${photoId}`)));
  expect(photos.map(({ status }) => status)).toEqual([200, 404]);
});
