import { describe, expect, test } from 'vitest';
import { DROPOFF, PICKUP, SENDER, collect, delivery, gift, northOfShop, purchase } from '../testing/requests';
import { startWorld } from '../testing/world';

const times = <T>(count: number, make: () => Promise<T>) => Promise.all(Array.from({ length: count }, make));

describe('quotes', () => {
  test('a delivery of 5.4 km costs 35,000, or 45,000 at size L', async () => {
    const customer = await (await startWorld()).customer();
    expect(await customer.post('/quotes', delivery())).toMatchObject({
      distanceM: 5400,
      fee: 35_000,
      total: 35_000,
      approximate: true,
    });
    expect((await customer.post('/quotes', delivery({ package: { size: 'L', weightKg: '1,5' } }))).fee).toBe(
      45_000,
    );
  });

  test('a gift starts at its supplier, and with cash at its sender before that', async () => {
    const world = await startWorld();
    const [customer, productId] = [await world.customer(), await world.product()];
    const byWallet = await customer.place(gift(productId));
    expect(byWallet).toMatchObject({ status: 'draft', goodsEstimate: 250_000, fee: 35_000, total: 285_000 });
    expect(byWallet.stops.map((stop) => stop.kind)).toEqual(['buy', 'dropoff']);

    const byCash = await customer.place(gift(productId, { paymentMethod: 'cash', stops: [SENDER, DROPOFF] }));
    expect(byCash).toMatchObject({ status: 'searching', fee: 40_000, total: 290_000 });
    expect(byCash.stops.map((stop) => stop.kind)).toEqual(['pickup', 'buy', 'dropoff']);
    expect(await customer.attempt('/quotes', gift(productId, { paymentMethod: 'cash' }))).toBe(
      'invalid_input',
    );
  });

  test('a higher price is refused with the new quote, and a lower one is charged', async () => {
    const customer = await (await startWorld()).customer();
    const refused = await customer.call('POST', '/orders', delivery({ agreedTotal: 30_000 }));
    expect(refused.body).toMatchObject({ code: 'price_changed', details: { quote: { total: 35_000 } } });
    expect((await customer.get('/orders')).items).toEqual([]);
    expect((await customer.post('/orders', delivery({ agreedTotal: 90_000 }))).total).toBe(35_000);
  });
});

describe('refusals', () => {
  test('a stop outside the area is named, in the language asked for; the border is inside', async () => {
    const customer = await (await startWorld()).customer();
    const to = (lat: number) => delivery({ stops: [PICKUP, { ...DROPOFF, lat }], agreedTotal: 999_000 });
    expect((await customer.call('POST', '/orders', to(10.9001))).body).toEqual({
      code: 'outside_area',
      message: 'Delivery not yet available here',
      details: { stopIndex: 1 },
    });
    const inVietnamese = await customer.call('POST', '/orders', to(21), {
      'accept-language': 'vi-VN,vi;q=0.9,en;q=0.8',
    });
    expect(inVietnamese.body.message).toBe('Chưa hỗ trợ giao hàng tại đây');
    expect(await customer.attempt('/orders', to(10.9))).toBe('ok');
  });

  test('all stops lie in one area', async () => {
    const world = await startWorld();
    const polygon = [
      [20, 105],
      [22, 105],
      [22, 107],
      [20, 107],
    ];
    await world.operator.post('/operator/areas', { name: 'Hà Nội', polygon });
    const acrossAreas = delivery({ stops: [PICKUP, { ...DROPOFF, lat: 21, lng: 106 }] });
    expect(await (await world.customer()).attempt('/quotes', acrossAreas)).toBe('outside_area');
  });

  test.each([
    [collect({ collectAmount: 999 }), 'collectAmount', 'Enter an amount from 1,000 ₫ to 10,000,000 ₫.'],
    [
      collect({ collectAmount: '10.000.001' }),
      'collectAmount',
      'Enter an amount from 1,000 ₫ to 10,000,000 ₫.',
    ],
    [delivery({ collectAmount: 50_000 }), 'collectAmount', 'This does not belong to this service.'],
    [
      delivery({ package: { size: 'M', weightKg: 30.1 } }),
      'package.weightKg',
      'Enter a weight over 0 and up to 30 kg.',
    ],
    [
      delivery({ stops: [PICKUP, { ...DROPOFF, contactName: ' ' }] }),
      'stops.1.contactName',
      "Enter the receiver's name.",
    ],
    [delivery({ stops: [DROPOFF, PICKUP] }), 'stops', 'These are not the stops that this service needs.'],
    [purchase({ items: [{ text: ' ', qty: 1 }] }), 'items', 'List at least one thing to buy.'],
    [purchase({ items: [{ text: 'Phở', qty: 100 }] }), 'items.0.qty', 'Quantity is 1 to 99.'],
    [
      purchase({ paymentMethod: 'cash', goodsEstimate: 1_000_001 }),
      'goodsEstimate',
      'With cash, the estimate can be at most 1,000,000 ₫. For more, pay by wallet, card or transfer.',
    ],
  ])('bad input %# names its field and creates nothing', async (request, path, message) => {
    const customer = await (await startWorld()).customer();
    const { status, body } = await customer.call('POST', '/orders', { ...request, agreedTotal: 9_000_000 });
    expect([status, body.code]).toEqual([400, 'invalid_input']);
    expect(body.details.fields).toEqual([{ path, message: message.replaceAll(' ₫', '\u00a0₫') }]);
    expect((await customer.get('/orders')).items).toEqual([]);
  });

  test('only giftable goods of up to three suppliers who are approved and not suspended are sold', async () => {
    const world = await startWorld();
    const customer = await world.customer();
    const [tea, steak] = [await world.product(), await world.product({ giftable: false })];
    const unapproved = await world.product({ supplierId: (await world.supplier({ approved: false })).id });
    const suspended = await world.product({ supplierId: (await world.supplier({ suspended: true })).id });
    const four = [tea, steak, await world.product(), await world.product()].map((productId) => ({
      productId,
      qty: 1,
    }));
    const hidden = await world.product({ hidden: true });

    expect(await customer.attempt('/quotes', gift(steak))).toBe('not_giftable');
    expect(await customer.attempt('/quotes', gift(steak, { type: 'shop' }))).toBe('ok');
    expect(await customer.attempt('/quotes', gift(tea, { type: 'shop', items: four }))).toBe(
      'mixed_suppliers',
    );
    expect(await customer.attempt('/quotes', gift(hidden))).toBe('product_unavailable');
    expect(await customer.attempt('/quotes', gift(unapproved))).toBe('product_unavailable');
    expect(await customer.attempt('/quotes', gift(suspended))).toBe('product_unavailable');
    expect(await customer.attempt('/quotes', gift(tea, { items: [{ productId: tea, qty: 6 }] }))).toBe(
      'out_of_stock',
    );
  });

  test('someone who signed in by e-mail gives a contact number first, which signs nobody in', async () => {
    const world = await startWorld();
    const customer = await world.signIn({ email: 'linh@example.com' });
    expect(await customer.attempt('/orders', delivery({ agreedTotal: 35_000 }))).toBe('contact_needed');
    await customer.patch('/me', { contactPhone: '0905550199' });
    expect((await customer.place(delivery())).customer.phone).toBe('+84905550199');
    expect((await world.signIn({ phone: '0905550199' })).id).not.toBe(customer.id);
  });
});

describe('the limit of 10', () => {
  test('two orders at once with 9 active leave exactly 10', async () => {
    const customer = await (await startWorld()).customer();
    await times(8, () => customer.place(delivery()));
    const draft = await customer.place(delivery({ paymentMethod: 'wallet' }));
    const outcomes = await times(2, () => customer.attempt('/orders', delivery({ agreedTotal: 35_000 })));
    expect(outcomes.sort()).toEqual(['ok', 'order_limit']);
    expect((await customer.get('/orders?scope=active')).items).toHaveLength(10);

    const refused = await customer.call('POST', '/orders', delivery({ agreedTotal: 35_000 }));
    expect(refused.body.message).toBe('Limit of 10 active orders reached');
    await customer.post(`/orders/${draft.id}/cancel`);
    expect(await customer.attempt('/orders', delivery({ agreedTotal: 35_000 }))).toBe('ok');
  });
});

describe('idempotency keys', () => {
  test('a retry gives the same order though that order took the last of the stock', async () => {
    const world = await startWorld();
    const customer = await world.customer(500_000);
    const request = gift(await world.product({ stock: 1 }), { agreedTotal: 285_000 });
    const { id } = await customer.post('/orders', request, 'order');
    await customer.post('/payments', { orderId: id, method: 'wallet' });
    expect(await customer.post('/orders', request, 'order')).toMatchObject({ id, status: 'searching' });
    expect(await customer.attempt('/orders', request, 'another')).toBe('out_of_stock');
  });

  test.each([0, 9])(
    'a retry after a lost reply gives the same order, with %i others active',
    async (others) => {
      const world = await startWorld();
      const customer = await world.customer(500_000);
      const request = gift(await world.product(), { agreedTotal: 285_000 });
      await times(others, () => customer.place(delivery()));

      const send = async () => {
        const order = await customer.post('/orders', request, 'order');
        expect(await customer.post('/payments', { orderId: order.id, method: 'wallet' }, 'pay')).toEqual({
          status: 'done',
        });
        return order;
      };
      const [first, retry] = [await send(), await send()];
      expect(retry).toMatchObject({ id: first.id, status: 'searching' });
      expect((await customer.get('/orders')).items).toHaveLength(others + 1);
      expect(await customer.balance()).toBe(215_000);
    },
  );

  test('twin requests make one order; another body is refused; another user has keys of their own', async () => {
    const world = await startWorld();
    const customer = await world.customer();
    const request = delivery({ agreedTotal: 35_000 });
    const twins = await times(4, () => customer.post('/orders', request, 'key'));
    expect(new Set(twins.map((order) => order.id)).size).toBe(1);
    expect(await customer.attempt('/orders', { ...request, agreedTotal: 36_000 }, 'key')).toBe('key_reused');
    expect((await (await world.customer()).post('/orders', request, 'key')).id).not.toBe(twins[0].id);
  });
});

describe('lists', () => {
  test('orders page newest first, without gaps or repeats', async () => {
    const customer = await (await startWorld()).customer();
    const ids = [];
    for (let count = 0; count < 5; count++) ids.unshift((await customer.place(delivery())).id);
    await customer.post(`/orders/${ids[1]}/cancel`);

    const first = await customer.get('/orders?limit=3');
    const second = await customer.get(`/orders?limit=3&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map((order) => order.id)).toEqual(ids);
    expect(second.nextCursor).toBeNull();
    expect((await customer.get('/orders?scope=past')).items.map((order) => order.id)).toEqual([ids[1]]);
  });

  test("an operator's filters combine, and a courier's list holds jobs and earlier orders together", async () => {
    const world = await startWorld();
    const [customer, promoted] = [await world.customer(), await world.customer()];
    const [older, job, newer] = [
      await promoted.place(collect()),
      await customer.place(delivery()),
      await promoted.place(collect()),
    ];
    await promoted.post(`/orders/${older.id}/cancel`);
    await world.operator.patch(`/operator/users/${promoted.id}`, { role: 'courier' });
    await promoted.post('/couriers/online', { online: true, lat: PICKUP.lat, lng: PICKUP.lng });
    await promoted.step(job, 'accepted');
    const ids = async (person: typeof customer, path: string) =>
      (await person.get(path)).items.map((order) => order.id);

    expect(await ids(promoted, '/orders?limit=2')).toEqual([newer.id, job.id]);
    expect(await ids(promoted, `/orders?limit=2&cursor=${job.id}`)).toEqual([older.id]);
    expect(await ids(world.operator, '/operator/orders?type=collect')).toEqual([newer.id, older.id]);
    expect(await ids(world.operator, '/operator/orders?type=collect&scope=active')).toEqual([newer.id]);
  });

  test('recent stops hold each receiver once, newest first, and no supplier', async () => {
    const world = await startWorld();
    const customer = await world.customer();
    const productId = await world.product();
    await customer.place(gift(productId));
    await customer.place(
      gift(productId, { stops: [{ ...DROPOFF, ...northOfShop(900), contactName: 'Ba' }] }),
    );
    await customer.place(gift(productId));
    expect((await customer.get('/me/recent-stops')).items.map((stop) => stop.contactName)).toEqual([
      'Mẹ',
      'Ba',
    ]);
  });
});
