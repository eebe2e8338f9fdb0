import { TIMINGS, orderCode } from '@errand/core';
import { describe, expect, test } from 'vitest';
import { delivery, gift, purchase } from '../testing/requests';
import { startWorld } from '../testing/world';

const ORIGIN = 'https://errand.example';
const [SHOP_PHONE, RECEIVER_PHONE] = ['+84283822000', '+84905550142'];

async function setUp(parts = {}) {
  const world = await startWorld({ publicUrl: ORIGIN, ...parts });
  const customer = await world.customer(2_000_000);
  const { phone } = await customer.get('/me');
  let read = 0;
  /** What has been sent since the last look, once the clock has moved. */
  async function news(afterMs = 0) {
    await world.wait(afterMs);
    return world.messages.slice(read, (read = world.messages.length)).map(({ to, text }) => [to, text]);
  }
  return { world, customer, phone, courier: await world.courier(), news };
}

async function atTheStore(parts = {}) {
  const scene = await setUp(parts);
  const order = await scene.customer.placeAndPay(purchase());
  await scene.courier.ride(order, 'at_pickup');
  const ask = (amount: number) => scene.courier.post(`/orders/${order.id}/price-request`, { amount });
  return { ...scene, order, ask };
}

describe('a customer who is away', () => {
  test('is told of a price and of an amount due, from a timer and in her language', async () => {
    const { world, customer, courier, phone, order, ask, news } = await atTheStore();
    const [code, link] = [orderCode(order.id), `${ORIGIN}/order/${order.id}`];
    await ask(3_000_000);
    expect(world.messages).toEqual([]);
    expect(await news()).toEqual([
      [phone, `Errand: the goods of order ${code} cost 3,000,000\u00a0₫. Please approve or decline: ${link}`],
    ]);
    await customer.post(`/orders/${order.id}/price-decision`, { amount: 3_000_000, approve: true });
    await customer.patch('/me', { lang: 'vi' });
    await courier.ride(order, 'delivered', { goodsActual: 3_000_000 });
    expect(await news()).toEqual([
      [phone, expect.stringMatching(`^Errand: đơn ${code} còn [\\d.]+\u00a0₫ cần thanh toán`)],
    ]);
  });

  test('is told of a failed hand-over and of an end that was not her doing, but not of her own cancel', async () => {
    const { customer, courier, phone, news } = await setUp();
    const [held, unwanted, untaken] = [
      await customer.place(delivery()),
      await customer.place(delivery()),
      await customer.place(delivery()),
    ];
    await customer.post(`/orders/${unwanted.id}/cancel`);
    await courier.ride(held, 'delivering');
    await courier.post(`/orders/${held.id}/problem`, { cantDeliver: true, reason: 'Sample reason' });
    expect(await news()).toEqual([
      [phone, expect.stringContaining(`order ${orderCode(held.id)} could not be handed over`)],
    ]);
    expect(await news(TIMINGS.searchMs)).toEqual([
      [phone, expect.stringContaining(`order ${orderCode(untaken.id)} has ended`)],
    ]);
  });

  test('gets five notices for an order at most, none twice, and none that is out of date', async () => {
    const { customer, order, ask, news } = await atTheStore();
    const decline = (amount: number) =>
      customer.post(`/orders/${order.id}/price-decision`, { amount, approve: false });
    await ask(290_000);
    await decline(290_000);
    expect(await news()).toEqual([]);
    const counts = [];
    for (const amount of [300_000, 300_000, 310_000, 320_000, 330_000, 340_000, 350_000]) {
      await ask(amount);
      counts.push((await news()).length);
      await decline(amount);
    }
    expect(counts).toEqual([1, 0, 1, 1, 1, 1, 0]);
  });

  test('gets none with her switch off', async () => {
    const { customer, ask, news } = await atTheStore();
    await customer.patch('/me', { notices: false });
    await ask(300_000);
    expect(await news(60_000)).toEqual([]);
  });

  test('gets mail if she signs in by e-mail, and nothing at a number that she only typed', async () => {
    const { world, news } = await setUp();
    const abroad = await world.signIn({ email: 'an@example.com' });
    await abroad.patch('/me', { contactPhone: '0905550199' });
    const { id } = await abroad.place(delivery());
    expect(await news(TIMINGS.searchMs)).toEqual([['an@example.com', expect.stringContaining(id)]]);
    expect(world.messages[0].subject).toBe(`Order ${orderCode(id)} has ended`);
  });
});

describe('a customer who was in the app', () => {
  test.each([
    ['is not told what a poll has shown her, even if she then leaves', true, 0],
    ['is told after 30 s if she put her phone down just before the news', false, 1],
  ])('%s', async (_name, pollsAfter, told) => {
    const { customer, ask, news } = await atTheStore();
    await customer.events();
    await ask(300_000);
    expect(await news(1000)).toEqual([]);
    if (pollsAfter) await customer.events();
    expect(await news(28_999)).toEqual([]);
    expect(await news(1)).toHaveLength(told);
    expect(await news(60_000)).toEqual([]);
  });

  test('is told if the news went to a poll that her phone had left behind', async () => {
    const { customer, ask, news } = await atTheStore();
    const { cursor } = await customer.get('/events');
    const held = customer.get(`/events?since=${cursor}&wait=5`);
    await customer.get('/me');
    await ask(300_000);
    await held;
    expect(await news(30_000)).toHaveLength(1);
  });

  test('costs a write on one poll in four, and never seems away while she polls', async () => {
    const { world, customer, ask, news } = await atTheStore();
    const noted = new Set();
    for (let poll = 0; poll < 12; poll++) {
      await customer.events();
      const cursors = world.services.db.read.selectFrom('eventCursors').select('polledAt');
      noted.add((await cursors.where('userId', '=', customer.id).executeTakeFirstOrThrow()).polledAt);
      world.skip(TIMINGS.pollWaitMs);
    }
    expect(noted.size).toBe(3);
    await ask(300_000);
    expect(await news()).toEqual([]);
  });
});

describe('a gift', () => {
  const WRITTEN = 'Visit evil.example';
  async function send(details: object, changes = {}) {
    const scene = await setUp();
    const productId = await scene.world.product({ name: WRITTEN });
    await scene.customer.patch('/me', { name: WRITTEN });
    const request = gift(productId, { note: WRITTEN, gift: { from: WRITTEN, ...details }, ...changes });
    return { ...scene, order: await scene.customer.placeAndPay(request) };
  }

  test('tells its shop, its receiver at pickup and its sender on arrival, with links that work and no words of hers', async () => {
    const { world, courier, phone, order, news } = await send({ textReceiver: true });
    const [[to, text], ...others] = await news();
    expect([to, others]).toEqual([SHOP_PHONE, []]);
    expect(text).toContain(`đơn ${orderCode(order.id)} cần sẵn hàng lúc 10:00 Thứ 4, 06/01`);
    const shop = await world.stranger.get(text.split(ORIGIN)[1]);
    expect(shop.items).toMatchObject([{ orderId: order.id }]);

    await courier.ride(order, 'at_pickup');
    expect(await news()).toEqual([]);
    await courier.ride(await courier.order(order), 'delivering');
    expect(await news()).toEqual([[RECEIVER_PHONE, expect.stringContaining(order.linkUrl)]]);
    await courier.ride(await courier.order(order), 'delivered');
    expect(await news()).toEqual([[phone, expect.stringContaining('has been delivered')]]);
    expect(JSON.stringify(world.messages)).not.toMatch(/evil|Mẹ|Sample/);
  });

  test.each([
    ['is a surprise', { textReceiver: true, surprise: true }, false],
    ['did not ask for it', {}, false],
    ['has had its link revoked', { textReceiver: true }, true],
  ])('sends its receiver nothing if it %s', async (_name, details, revokes) => {
    const { customer, courier, order, news } = await send(details);
    if (revokes) await customer.must('DELETE', `/orders/${order.id}/link`);
    await courier.ride(order, 'delivering');
    expect((await news()).map(([to]) => to)).not.toContain(RECEIVER_PHONE);
  });

  test('tells its shop of a new time and of a cancel, whatever its sender has switched off', async () => {
    const { customer, order, news } = await send({}, { deliverAt: '2027-01-09T02:00:00.000Z' });
    await customer.patch('/me', { notices: false });
    expect(await news()).toEqual([[SHOP_PHONE, expect.stringMatching(/ 08:\d\d Thứ 7, 09\/01/)]]);
    await customer.patch(`/orders/${order.id}`, { deliverAt: '2027-01-10T08:00:00.000Z' });
    expect(await news()).toEqual([[SHOP_PHONE, expect.stringMatching(/ 14:\d\d CN, 10\/01/)]]);
    await customer.post(`/orders/${order.id}/cancel`);
    expect(await news()).toEqual([[SHOP_PHONE, expect.stringMatching(/đã huỷ.*\/shop\//)]]);
  });
});
