import { WEEKDAYS } from '@errand/core';
import { expect, test } from 'vitest';
import { DAY, MINUTE, startCast } from '../testing/cast';
import { PICKUP, delivery, doorsAt, gift, northOfShop } from '../testing/requests';

// The world starts on Wednesday 6 January at 10:00, city time.
const city = (time: string) => new Date(`2027-01-${time}+07:00`).toISOString();
const daily = (from: string, to: string) => Object.fromEntries(WEEKDAYS.map((day) => [day, [[from, to]]]));
const BAKERY = { hours: daily('08:00', '20:00'), prepMinutes: 60 };
const SATURDAY = city('09T10:00');
const RIDE_MS = 15 * MINUTE;

test('a gift for now from a closed shop is refused with the earliest window, which can then be ordered', async () => {
  const { world, customer, productId } = await startCast(BAKERY);
  world.skip(17 * 60 * MINUTE);
  for (const path of ['/quotes', '/orders']) {
    const { body } = await customer.call('POST', path, gift(productId, { agreedTotal: 285_000 }));
    expect(body).toMatchObject({ code: 'supplier_closed', details: { earliest: city('07T09:30') } });
  }
  const slots = await customer.post('/slots', gift(productId));
  expect([slots.now, slots.items[0].deliverAt]).toEqual([false, city('07T09:30')]);
  expect(await customer.placeAndPay(gift(productId, slots.items[0]))).toMatchObject({ status: 'scheduled' });
});

test('a window that is no longer possible when she pays moves no money', async () => {
  const { world, customer, productId } = await startCast(BAKERY);
  const [earliest] = (await customer.post('/slots', gift(productId))).items;
  const draft = await customer.place(gift(productId, earliest));
  await world.wait(29 * MINUTE);
  const { body } = await customer.call('POST', '/payments', { orderId: draft.id, method: 'wallet' });
  expect(body).toMatchObject({ code: 'slot_unavailable', details: { earliest: city('06T12:00') } });
  expect(await customer.order(draft)).toMatchObject({ status: 'draft', deliverAt: earliest.deliverAt });
  expect(await customer.balance()).toBe(500_000);
  await world.audit();
});

test('a time is the same moment in any zone, and opens on the hour or half hour, within 30 days', async () => {
  const { customer } = await startCast();
  expect((await customer.place(delivery({ deliverAt: '2027-01-08T17:00:00-08:00' }))).deliverAt).toBe(
    '2027-01-09T01:00:00.000Z',
  );
  const attempt = (deliverAt: string) => customer.attempt('/quotes', delivery({ deliverAt }));
  expect([
    await attempt(city('09T10:10')),
    await attempt(city('06T09:00')),
    await attempt('2027-02-06T10:00:00+07:00'),
  ]).toEqual(['invalid_input', 'slot_unavailable', 'slot_unavailable']);
});

test('a scheduled order holds its stock, can be changed, and starts 20 minutes plus the ride before its window', async () => {
  const { world, customer, courier, productId } = await startCast(BAKERY);
  const order = await customer.placeAndPay(gift(productId, { deliverAt: city('08T10:00') }));
  expect((await customer.get(`/products/${productId}`)).available).toBe(4);
  expect(await courier.attempt(`/orders/${order.id}/status`, { status: 'accepted' })).toBe('not_found');
  const patch = (changes: object) => customer.call('PATCH', `/orders/${order.id}`, changes);
  expect((await patch({ deliverAt: city('09T03:00') })).body.code).toBe('slot_unavailable');
  const { body } = await patch({ deliverAt: SATURDAY, note: 'Mừng mẹ', contactPhone: '090 555 0177' });
  expect(body).toMatchObject({
    note: 'Mừng mẹ',
    stops: [{ readyAt: city('09T09:45') }, { contactName: 'Mẹ', contactPhone: '+84905550177' }],
  });

  await world.wait(Date.parse(SATURDAY) - RIDE_MS - 20 * MINUTE - world.now() - 1);
  expect((await customer.order(order)).status).toBe('scheduled');
  await world.wait(1);
  expect((await customer.order(order)).status).toBe('searching');
  expect((await patch({ note: 'Too late' })).body.code).toBe('wrong_status');

  await world.wait(10 * MINUTE);
  expect(await world.operator.order(order)).toMatchObject({ status: 'searching', flags: ['no_courier_yet'] });
  expect((await courier.step(order, 'accepted')).flagged).toBe(false);
  await world.audit();
});

test.each([
  ['inside its window, starts once', 59 * MINUTE, ['draft', 'scheduled', 'searching'], 215_000],
  ['past its window, fails refunded', 60 * MINUTE, ['draft', 'scheduled', 'failed'], 500_000],
])('a search that the server slept through: %s', async (_name, lateMs, statuses, balance) => {
  const { world, customer, productId } = await startCast();
  const order = await customer.placeAndPay(gift(productId, { deliverAt: SATURDAY }));
  world.skip(Date.parse(SATURDAY) + lateMs - world.now());
  await Promise.all([world.wait(0), world.wait(0)]);
  expect([
    (await customer.order(order)).events.map(({ status }) => status),
    await customer.balance(),
  ]).toEqual([statuses, balance]);
  await world.wait(MINUTE);
  expect([(await customer.order(order)).status, await customer.balance()]).toEqual(['failed', 500_000]);
  await world.audit();
});

test('the link of a gift 30 days ahead works on the day, and for 30 days after', async () => {
  const { world, customer, courier, productId } = await startCast();
  const order = await customer.placeAndPay(
    gift(productId, { deliverAt: new Date(world.now() + 30 * DAY).toISOString() }),
  );
  const status = async () => (await world.stranger.call('GET', new URL(order.linkUrl).pathname)).status;
  await world.wait(30 * DAY);
  await courier.ride(await customer.order(order), 'delivered');
  world.skip(30 * DAY - 1);
  expect(await status()).toBe(200);
  world.skip(1);
  expect(await status()).toBe(404);
});

test('three shops are visited in the shortest order, at 5,000 for each after the first, and each is owed its own', async () => {
  const { world, customer, courier, books } = await startCast();
  await world.operator.patch('/operator/settings', { feeSharePercent: 20 });
  const items = [];
  for (const metres of [2000, 0, 1000]) {
    const shop = await world.supplier({ ...northOfShop(metres), name: `Tiệm ${metres}`, sharePercent: 10 });
    items.push({
      productId: await world.product({ supplierId: shop.id, price: 100_000 }),
      qty: 1,
      note: `Ghi ${metres}`,
    });
  }
  const order = await customer.placeAndPay(gift('', { items }));
  expect(order.stops.map(({ contactName }) => contactName)).toEqual([
    'Tiệm 0',
    'Tiệm 1000',
    'Tiệm 2000',
    'Mẹ',
  ]);
  expect(order).toMatchObject({ fee: 45_000, total: 345_000, items: [{ note: 'Ghi 2000' }, {}, {}] });

  await world.operator.patch('/operator/settings', { feeSharePercent: 50 });
  await courier.ride(order, 'delivered');
  expect(await books()).toEqual({
    gateway: -500_000,
    wallet: 155_000,
    courier: 36_000,
    supplier: 270_000,
    errand: 39_000,
  });
  await world.audit();
});

test('drop-offs keep their order unless the shortest is asked for, and an eleventh is refused', async () => {
  const { customer } = await startCast();
  const request = delivery({ stops: [PICKUP, ...doorsAt([5400, 1800, 3600])] });
  expect(await customer.post('/quotes', request)).toMatchObject({ fee: 70_000 });
  expect(await customer.post('/quotes', { ...request, shortest: true })).toMatchObject({
    fee: 45_000,
    stopOrder: [0, 2, 3, 1],
  });
  const many = (count: number) =>
    delivery({ stops: [PICKUP, ...doorsAt(Array(count).fill(1000))], shortest: true });
  expect([await customer.attempt('/quotes', many(10)), await customer.attempt('/quotes', many(11))]).toEqual([
    'ok',
    'invalid_input',
  ]);
  const tooMuch = {
    ...request,
    type: 'collect',
    stops: [PICKUP, ...doorsAt([1000, 2000], { collectAmount: '6tr' })],
  };
  expect((await customer.call('POST', '/quotes', tooMuch)).body.message).toContain('collects at most');
});

test("the sender's own package is priced as a delivery, with the card and its photo", async () => {
  const { world, customer, courier, linkView } = await startCast();
  const card = { from: 'Linh', photoId: await customer.photo() };
  const order = await customer.place(delivery({ type: 'gift', gift: card, note: '  \n ' }));
  expect(order).toMatchObject({
    total: 35_000,
    stops: [{ tasks: ['take_cash', 'load'] }, { tasks: ['hand_over', 'show_card'] }],
  });
  expect([order.note, (await linkView(order)).gift]).toEqual([undefined, undefined]);
  await courier.ride(order, 'delivered');
  const { gift: shown } = await linkView(order);
  expect((await world.stranger.call('GET', shown.photo.replace('/api', ''))).status).toBe(200);
  await world.audit();
});

test('a search that starts more than ten minutes late is flagged at once', async () => {
  const { world, customer, operator } = await startCast();
  const order = await customer.placeAndPay(delivery({ deliverAt: SATURDAY }));
  await world.wait(Date.parse(order.deadlineAt) + 10 * MINUTE - world.now());
  expect(await operator.order(order)).toMatchObject({ status: 'searching', flags: ['no_courier_yet'] });
});
