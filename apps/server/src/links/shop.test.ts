import { cashDueAt, nextCourierStep } from '@errand/core';
import { describe, expect, test } from 'vitest';
import { DROPOFF, SENDER, delivery, gift, northOfShop } from '../testing/requests';
import { startWorld } from '../testing/world';

const HOUR = 3_600_000;
const tokenOf = (url: string) => url.split('/').at(-1)!;

/** Flowers and a cake. The florist is further from the door, so the courier goes there first. */
async function twoShops(changes: object = {}) {
  const world = await startWorld();
  const florist = await world.supplier({ name: 'Florist' });
  const bakery = await world.supplier({
    name: 'Bakery',
    ...northOfShop(1000),
    prepMinutes: 30,
    sharePercent: 10,
  });
  const roses = await world.product({ supplierId: florist.id, name: 'Roses' });
  const cake = await world.product({ supplierId: bakery.id, name: 'Cake', price: 100_000 });
  const customer = await world.customer(2_000_000);
  const request = gift(roses, {
    items: [
      { productId: roses, qty: 1, note: 'Pink ribbon' },
      { productId: cake, qty: 2, note: 'Write "Mẹ"' },
    ],
    note: 'Happy birthday',
    gift: { design: 'birthday', from: 'Linh', photoId: await customer.photo() },
    ...changes,
  });
  const order = await customer.placeAndPay(request);
  const pageOf = async ({ id }: { id: string }) => {
    const path = `/shop/${(await world.operator.get(`/operator/suppliers/${id}/link`)).token}`;
    return {
      path,
      read: () => world.stranger.get(path),
      answer: (body: object, orderId = order.id) => world.stranger.attempt(`${path}/orders/${orderId}`, body),
      print: () => world.stranger.call('POST', `${path}/orders/${order.id}/card`),
    };
  };
  const shops = { florist: await pageOf(florist), bakery: await pageOf(bakery) };
  return {
    world,
    customer,
    request,
    order,
    roses,
    cake,
    floristId: florist.id,
    bakeryId: bakery.id,
    ...shops,
  };
}

test('each shop sees its own lines and nobody’s contact, and only the first has the card', async () => {
  const { world, customer, order, florist, bakery } = await twoShops();
  const [first, second] = [await florist.read(), await bakery.read()];
  expect(first).toMatchObject({ name: 'Florist', open: true, owed: 0 });
  expect(first.items).toMatchObject([
    {
      orderId: order.id,
      lines: [{ name: 'Roses', qty: 1, note: 'Pink ribbon' }],
      note: 'Happy birthday',
      card: { design: 'birthday', from: 'Linh' },
    },
  ]);
  expect((await world.server.inject(first.items[0].card.photo)).statusCode).toBe(200);
  expect(second.items).toEqual([
    {
      orderId: order.id,
      lines: [expect.objectContaining({ name: 'Cake', qty: 2, note: 'Write "Mẹ"' })],
      pickupAt: new Date(world.now() + HOUR / 2).toISOString(),
    },
  ]);
  const me = await customer.get('/me');
  for (const secret of [
    DROPOFF.placeName,
    DROPOFF.directions,
    '0142',
    me.phone,
    me.name,
    tokenOf(order.linkUrl),
  ])
    expect(JSON.stringify([first, second])).not.toContain(secret);
});

test('Ready reaches the courier, a loaded order leaves the page, and delivery adds to what is owed', async () => {
  const { world, order, florist, bakery } = await twoShops();
  const courier = await world.courier();
  await courier.ride(order, 'at_pickup');
  expect((await florist.read()).items[0].courier).toMatchObject({ vehicle: 'Honda Wave', here: true });

  expect([await bakery.answer({ answer: 'ready' }), await bakery.answer({ answer: 'ready' })]).toEqual([
    'ok',
    'ok',
  ]);
  expect((await courier.order(order)).stops.map((stop: { ready?: true }) => stop.ready)).toEqual([
    undefined,
    true,
    undefined,
  ]);
  expect((await courier.events()).filter(({ kind }: { kind: string }) => kind === 'ready')).toHaveLength(1);

  const loaded = await courier.step(order, 'picked_up');
  expect((await florist.read()).items).toEqual([]);
  expect(await florist.answer({ answer: 'sold_out' })).toBe('wrong_status');
  await courier.ride(loaded, 'delivered');
  expect([(await florist.read()).owed, (await bakery.read()).owed]).toEqual([250_000, 180_000]);
  await world.audit();
});

test('a shop hears nothing of a gift that is unpaid or has no address yet', async () => {
  const { world, customer, request, order, florist } = await twoShops({
    stops: [],
    gift: { askAddress: true },
  });
  const draft = await customer.place({ ...request, stops: [DROPOFF], gift: {} });
  expect((await florist.read()).items).toEqual([]);
  expect(await florist.answer({ answer: 'sold_out' }, draft.id)).toBe('wrong_status');
  await world.stranger.post(`/track/${tokenOf(order.linkUrl)}/address`, { stop: DROPOFF });
  expect((await florist.read()).items).toMatchObject([{ orderId: order.id }]);
});

test('Sold out cancels and refunds the order, empties that product, and frees the other shop’s', async () => {
  const { world, customer, order, roses, cake, bakery, florist } = await twoShops();
  await (await world.courier()).ride(order, 'accepted');
  expect(await bakery.answer({ answer: 'sold_out', productId: roses })).toBe('not_found');
  const soldOut = { answer: 'sold_out', productId: cake };
  expect([await bakery.answer(soldOut), await bakery.answer(soldOut)]).toEqual(['ok', 'ok']);
  expect(await customer.order(order)).toMatchObject({
    status: 'cancelled',
    endCause: 'sold_out',
    items: [{}, { soldOut: true }],
  });
  expect([await customer.balance(), await world.stock(cake), await world.stock(roses)]).toEqual([
    2_000_000, 0, 5,
  ]);
  expect((await florist.read()).items).toEqual([]);
});

test('Sold out leaves another order’s reservation alone, and that order can still end', async () => {
  const { world, customer, request, cake, bakery } = await twoShops();
  const other = await customer.placeAndPay(request);
  await bakery.answer({ answer: 'sold_out' });
  expect(await customer.get(`/products/${cake}`)).toMatchObject({ stock: 0, available: 0 });
  expect(await bakery.answer({ answer: 'sold_out' }, other.id)).toBe('ok');
  expect([await world.stock(cake), await customer.balance()]).toEqual([0, 2_000_000]);
});

test('what another order gives up of a sold-out product is not for sale, until an operator sets its stock', async () => {
  const { world, customer, request, cake, bakery } = await twoShops();
  const other = await customer.placeAndPay(request);
  await bakery.answer({ answer: 'sold_out' });
  const setStock = (stock: number) => world.operator.patch(`/operator/products/${cake}`, { stock });
  await setStock(0);
  await (await world.courier()).ride(other, 'accepted');
  await customer.post(`/orders/${other.id}/cancel`);
  expect(await customer.get(`/products/${cake}`)).toMatchObject({ stock: 0, available: 0 });
  await setStock(3);
  await customer.post(`/orders/${(await customer.placeAndPay(request)).id}/cancel`);
  expect(await customer.get(`/products/${cake}`)).toMatchObject({ stock: 3, available: 3 });
});

test('Sold out with the flowers already loaded flags the order, and a cancel puts no cake back', async () => {
  const { world, order, cake, bakery } = await twoShops();
  await (await world.courier()).ride(order, 'picked_up');
  await bakery.answer({ answer: 'sold_out' });
  expect(await world.operator.order(order)).toMatchObject({
    flagged: true,
    problems: [{ kind: 'sold_out', reason: 'Cake' }],
  });
  expect((await bakery.read()).items[0].lines[0].soldOut).toBe(true);
  await world.operator.post(`/orders/${order.id}/cancel`, { reason: 'No cake', refundAmount: order.total });
  expect(await world.stock(cake)).toBe(0);
});

describe('a line that sells out with the flowers already loaded', () => {
  async function withoutCake(changes: object = {}) {
    const cast = await twoShops(changes);
    const { world, order, bakery, florist } = cast;
    const courier = await world.courier();
    const job = await courier.ride(order, 'picked_up');
    await bakery.answer({ answer: 'sold_out' });
    return {
      ...cast,
      courier,
      job,
      resolve: () => world.operator.post(`/operator/orders/${order.id}/resolve`),
      owed: async () => [(await florist.read()).owed, (await bakery.read()).owed],
    };
  }

  test('is refunded as the courier leaves its shop, and owed to nobody, even if no operator ever looks', async () => {
    const { world, customer, courier, order, job, owed, cake } = await withoutCake();
    const left = 2_000_000 - 250_000 - order.fee;
    await courier.ride(job, 'delivering');
    expect(await customer.balance()).toBe(left);
    await courier.ride(job, 'delivered');
    expect([await customer.balance(), await owed(), await world.stock(cake)]).toEqual([
      left,
      [250_000, 0],
      0,
    ]);
    expect((await world.stranger.get(`/track/${tokenOf(order.linkUrl)}`)).items).toMatchObject([
      { name: 'Roses' },
    ]);
    await world.audit();
  });

  test('is not asked for in cash', async () => {
    const { world, customer, courier, order, job, resolve } = await withoutCake({
      type: 'shop',
      paymentMethod: 'cash',
      gift: undefined,
    });
    await resolve();
    await courier.ride(job, 'delivered');
    expect((await customer.order(order)).receipt).toMatchObject([
      { method: 'cash', amount: 250_000 + order.fee },
    ]);
    await world.audit();
  });

  test('goes to the wallet if it was paid in cash, which the courier still holds', async () => {
    const { world, customer, order, resolve } = await withoutCake({
      paymentMethod: 'cash',
      stops: [SENDER, DROPOFF],
    });
    const job = await resolve();
    expect([await customer.balance(), cashDueAt(job, job.stops[0])]).toEqual([2_200_000, order.total]);
    await world.audit();
  });

  test('once resolved, takes its empty shop off the way there and back, and is refunded only once', async () => {
    const { world, customer, courier, order, job, resolve, owed } = await withoutCake({
      gift: { textReceiver: true },
    });
    expect(nextCourierStep(await resolve())).toBe('delivering');
    expect(await customer.balance()).toBe(2_000_000 - order.total + 200_000);
    await world.wait(0);
    expect(world.messages.filter(({ text }) => text.includes('/track/'))).toHaveLength(1);

    await courier.post(`/orders/${order.id}/problem`, { reason: 'Nobody answers', cantDeliver: true });
    await customer.post(`/orders/${order.id}/decision`, { stopId: order.stops[2].id, choice: 'return' });
    const { stops, fee } = await courier.ride(job, 'failed');
    expect(stops.slice(3)).toMatchObject([{ kind: 'return', supplierId: order.stops[0].supplierId }]);
    expect([await customer.balance(), await owed()]).toEqual([2_000_000 - fee, [0, 0]]);
    await world.audit();
  });

  test('leaves its shop’s other lines to be fetched, and only those are borne after a cancel', async () => {
    const { world, customer, request, order: first, cake, bakery, bakeryId } = await twoShops();
    await customer.post(`/orders/${first.id}/cancel`);
    const candles = await world.product({ supplierId: bakeryId, price: 20_000 });
    const order = await customer.placeAndPay({
      ...request,
      items: [...request.items, { productId: candles, qty: 1 }],
    });
    const courier = await world.courier();
    const job = await courier.ride(order, 'picked_up');
    await bakery.answer({ answer: 'sold_out', productId: cake }, order.id);
    expect(nextCourierStep(await world.operator.post(`/operator/orders/${order.id}/resolve`))).toBe(
      'at_pickup',
    );
    await courier.ride(job, 'delivering');
    await world.operator.post(`/orders/${order.id}/cancel`, { goods: 'customer', reason: 'She asked' });
    expect([await customer.balance(), (await bakery.read()).owed]).toEqual([2_000_000 - 270_000, 18_000]);
    await world.audit();
  });
});

test('the printed QR shows no place, outlives a change of courier, and opens the card once delivered', async () => {
  const { world, customer, order, florist, bakery } = await twoShops();
  expect((await bakery.print()).status).toBe(403);
  const { url } = (await florist.print()).body;
  expect((await florist.print()).body.url).toBe(url);
  const page = `/track/${tokenOf(url)}`;

  const first = await world.courier();
  expect((await first.ride(order, 'accepted')).linkUrl).not.toBe(url);
  await first.post(`/orders/${order.id}/release`, { reason: 'Rain' });
  const second = await world.courier();
  const riding = await second.ride(await customer.order(order), 'delivering');
  await second.post('/couriers/location', {
    ...northOfShop(3000),
    heading: 0,
    at: new Date(world.now()).toISOString(),
  });
  expect(Object.keys(await world.stranger.get(page)).sort()).toEqual([
    'courier',
    'situation',
    'status',
    'thanked',
    'type',
  ]);

  await second.ride(riding, 'delivered');
  expect(await world.stranger.get(page)).toMatchObject({ note: 'Happy birthday' });
  await world.stranger.post(`${page}/thanks`, { text: 'Cảm ơn con' });
  expect((await customer.order(order)).thanks).toBe('Cảm ơn con');
  await customer.must('DELETE', `/orders/${order.id}/link`);
  expect(await world.stranger.call('GET', page)).toMatchObject({ status: 404 });
});

test('a note that is changed after printing asks for a new print', async () => {
  const { customer, order, florist } = await twoShops({ deliverAt: '2027-01-09T02:00:00.000Z' });
  const reprint = async () => (await florist.read()).items[0].reprint;
  await florist.print();
  expect(await reprint()).toBeUndefined();
  await customer.patch(`/orders/${order.id}`, { note: 'Happy 60th' });
  expect(await reprint()).toBe(true);
  await florist.print();
  expect(await reprint()).toBeUndefined();
});

test('a link reaches only its own shop’s orders, and dies when an operator replaces it', async () => {
  const { world, customer, order, florist, floristId } = await twoShops();
  const other = await customer.place(delivery());
  expect(await florist.answer({ answer: 'ready' }, other.id)).toBe('not_found');
  for (const path of [`/shop/${tokenOf(order.linkUrl)}`, florist.path.replace('shop', 'track')])
    expect((await world.stranger.call('GET', path)).status).toBe(404);

  const replace = () => world.operator.post(`/operator/suppliers/${floristId}/link`, {}, 'one-tap');
  const { token, url } = await replace();
  expect([url, (await replace()).token]).toEqual([`http://localhost:80/shop/${token}`, token]);
  expect((await world.stranger.call('GET', florist.path)).status).toBe(404);
  expect(await florist.answer({ answer: 'ready' })).toBe('not_found');
  expect((await world.stranger.get(`/shop/${token}`)).items).toHaveLength(1);
});
