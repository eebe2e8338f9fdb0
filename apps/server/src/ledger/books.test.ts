import { expect, test } from 'vitest';
import { DAY, startCast } from '../testing/cast';
import { collect, delivery, gift, purchase } from '../testing/requests';

async function collected(collectAmount: number, collectedAmount: number) {
  const cast = await startCast();
  const order = await cast.customer.placeAndPay(collect({ paymentMethod: 'wallet', collectAmount }));
  await cast.courier.ride(order, 'delivered', { collectedAmount });
  const giveBack = (body: object) => cast.operator.post(`/operator/settlements/${order.id}/return`, body);
  return { ...cast, order, giveBack, left: async () => (await cast.customer.get('/wallet')).collected };
}

test("collected cash is on the courier's account and the customer's from the moment it is taken", async () => {
  const { world, customer, courier, order, giveBack, net, left } = await collected(5_000_000, 5_000_000);
  expect(await courier.get('/couriers/account')).toMatchObject({
    net: 4_965_000,
    unsettled: { cash: 5_000_000, earned: -35_000 },
    earnedToday: { amount: 35_000, jobs: 1 },
  });
  expect(await customer.get('/wallet')).toMatchObject({
    collected: 5_000_000,
    collections: [{ orderId: order.id }],
  });
  await giveBack({ via: 'in_person' });
  expect([await net(), await left()]).toEqual([-35_000, 0]);
  await world.audit();
});

test('returning 400,000 of 450,000 leaves the 450,000 on record and 50,000 to return or write off', async () => {
  const { world, giveBack, left, books } = await collected(400_000, 450_000);
  expect(await giveBack({ via: 'wallet', amount: 400_000 })).toMatchObject({
    amount: 450_000,
    left: 50_000,
    status: 'disputed',
  });
  expect(await left()).toBe(50_000);
  expect(await giveBack({ via: 'written_off', amount: 50_000 })).toMatchObject({
    amount: 450_000,
    left: 0,
    status: 'returned',
  });
  expect(await books()).toEqual({ gateway: -500_000, wallet: 865_000, courier: -415_000, errand: 50_000 });
  await world.audit();
});

test.each([
  ['the operator', 150_000, [150, 149_850]],
  ['the courier', 150, [150_000]],
])('150 typed for 150,000 by %s loses nothing', async (_who, recorded, returns) => {
  const { world, customer, giveBack, net, left } = await collected(150_000, recorded);
  for (const amount of returns) await giveBack({ via: 'wallet', amount });
  expect([await customer.balance(), await net(), await left()]).toEqual([615_000, 115_000, 0]);
  await world.audit();
});

test('an adjustment is one more posting, once, with its reason and its operator', async () => {
  const { world, customer, courier, operator, books, net } = await startCast();
  const adjust = (userId: string, account: string, amount: number, key?: string) =>
    operator.attempt('/operator/adjustments', { userId, account, amount, reason: 'Sample reason' }, key);
  for (const _try of ['first', 'repeat'])
    expect(await adjust(customer.id, 'wallet', 20_000, 'key')).toBe('ok');
  expect(await adjust(customer.id, 'wallet', -520_001)).toBe('insufficient_balance');
  expect([await adjust(customer.id, 'wallet', 0), await adjust('nobody', 'wallet', 1)]).toEqual([
    'invalid_input',
    'not_found',
  ]);
  await adjust(courier.id, 'courier', 7000);
  expect([await net(), await books()]).toEqual([
    -7000,
    { gateway: -500_000, wallet: 520_000, courier: 7000, errand: -27_000 },
  ]);
  expect((await customer.get('/wallet')).items[0]).toMatchObject({
    kind: 'adjustment',
    ref: 'Sample reason',
  });
  const lines = await world.services.db.read
    .selectFrom('ledger')
    .select('byUserId')
    .where('cause', '=', 'adjustment')
    .execute();
  expect(lines).toEqual(Array(4).fill({ byUserId: operator.id }));
  await world.audit();
});

test('an amount due names its order, and can be waived, paid in cash, or raised', async () => {
  const { world, customer, courier, operator, net } = await startCast();
  const order = await courier.ride(
    await customer.placeAndPay(purchase({ paymentMethod: 'card' })),
    'delivered',
    { goodsActual: 230_000 },
  );
  expect((await customer.get('/wallet')).dues).toEqual([{ orderId: order.id, amount: 30_000 }]);
  expect((await customer.events()).find(({ kind }) => kind === 'due')).toMatchObject({
    orderId: order.id,
    amount: 30_000,
  });
  const adjust = (amount: number, rest = {}) =>
    operator.attempt('/operator/adjustments', {
      userId: customer.id,
      account: 'due',
      amount,
      reason: 'Sample',
      ...rest,
    });
  const order2 = () => customer.attempt('/orders', delivery({ agreedTotal: 35_000 }));
  expect([await adjust(30_001), await adjust(10_000), await order2()]).toEqual([
    'wrong_amount',
    'ok',
    'amount_due',
  ]);
  expect([await adjust(20_000, { paidInCash: true, courierId: courier.id }), await order2()]).toEqual([
    'ok',
    'ok',
  ]);
  expect(await net()).toBe(-245_000);
  expect([await adjust(-5000, { orderId: order.id }), await order2()]).toEqual(['ok', 'amount_due']);
  await world.audit();
});

test('a delivered order is refunded at most what was paid, and Errand bears it', async () => {
  const { world, customer, courier, operator, productId, books } = await startCast();
  const order = await courier.ride(await customer.placeAndPay(gift(productId)), 'delivering');
  const refund = (amount: number) =>
    operator.attempt(`/operator/orders/${order.id}/refund`, { amount, reason: 'Smashed' });
  expect(await refund(1000)).toBe('wrong_status');
  await courier.step(order, 'delivered');
  expect([await refund(100_000), await refund(185_001)]).toEqual(['ok', 'refund_too_high']);
  expect(await books()).toEqual({
    gateway: -500_000,
    wallet: 315_000,
    courier: 35_000,
    supplier: 250_000,
    errand: -100_000,
  });
  await world.audit();
});

test("a tip is all the courier's, once, within seven days, and a review joins their rating", async () => {
  const { world, customer, courier, operator, net } = await startCast();
  await operator.patch('/operator/settings', { feeSharePercent: 20 });
  const ride = async () =>
    courier.ride(await customer.placeAndPay(delivery({ paymentMethod: 'wallet' })), 'delivered');
  const [first, second] = [await ride(), await ride()];
  const tip = (order, amount: number | string) => customer.attempt(`/orders/${order.id}/tip`, { amount });
  expect([
    await tip(first, 999),
    await tip(first, 500_000),
    await tip(first, '10k'),
    await tip(first, 10_000),
  ]).toEqual([...['invalid_input', 'insufficient_balance', 'ok', 'already_done']]);
  expect([await customer.balance(), await net()]).toEqual([420_000, -66_000]);
  for (const [{ id }, stars] of [
    [first, 5],
    [second, 4],
  ])
    await customer.post('/reviews', { orderId: id, stars });
  expect((await ride()).courier.rating).toBe(4.5);
  world.skip(7 * DAY);
  expect(await tip(second, 10_000)).toBe('too_late');
  await world.audit();
});

test('the audit throws on a lost line, a changed balance and a record that disagrees with the ledger', async () => {
  const faults = {
    'sum of posting': (sql) => sql.deleteFrom('ledger').where('account', '=', 'courier'),
    'balance of': (sql) => sql.updateTable('users').set({ balance: 1 }),
    'money of': (sql) => sql.updateTable('ledger').set({ orderId: null }).where('cause', '=', 'payment'),
  };
  for (const [named, spoil] of Object.entries(faults)) {
    const { world } = await collected(5000, 5000);
    await world.services.db.transact(({ sql }) => spoil(sql).execute());
    await expect(world.audit()).rejects.toThrow(named);
  }
});

test.each([
  ['unpaid', [{ amount: 20_000 }], 500_000],
  ['paid', [], 480_000],
])('a debt that an operator added outlives a cancel of its order: %s', async (state, dues, balance) => {
  const { world, customer, operator } = await startCast();
  const order = await customer.placeAndPay(delivery({ paymentMethod: 'wallet' }));
  const debt = { userId: customer.id, account: 'due', amount: -20_000, reason: 'Sample' };
  expect(await operator.attempt('/operator/adjustments', { ...debt, account: 'courier' })).toBe(
    'invalid_input',
  );
  await operator.post('/operator/adjustments', debt);
  if (state === 'paid') await customer.post('/payments', { orderId: order.id, method: 'wallet' });
  await customer.post(`/orders/${order.id}/cancel`);
  expect(await customer.get('/wallet')).toMatchObject({ dues, balance });
  await world.audit();
});
