import { expect, test } from 'vitest';
import { collect, delivery, gift } from '../testing/requests';
import { startWorld } from '../testing/world';

const HOUR = 3_600_000;

async function afterAGift() {
  const world = await startWorld();
  await world.operator.patch('/operator/settings', { feeSharePercent: 20 });
  const shop = await world.supplier({ sharePercent: 10 });
  const [customer, courier] = [await world.customer(1_000_000), await world.courier()];
  const order = await customer.placeAndPay(gift(await world.product({ supplierId: shop.id })));
  await courier.ride(order, 'delivered');
  return { world, operator: world.operator, shop, customer, courier, order };
}

test("the day's figures match the books, and start again at the city's midnight", async () => {
  const { world, operator, customer, order } = await afterAGift();
  await customer.post(
    `/orders/${(await customer.placeAndPay(delivery({ paymentMethod: 'wallet' }))).id}/cancel`,
  );
  await customer.placeAndPay(delivery({ paymentMethod: 'wallet' }));
  await operator.post(`/operator/orders/${order.id}/refund`, { amount: 5000, reason: 'Late' });
  await operator.post('/operator/adjustments', {
    userId: customer.id,
    account: 'wallet',
    amount: 2000,
    reason: 'Sorry',
  });

  const takings = {
    orders: 1,
    sales: 285_000,
    couriers: 28_000,
    suppliers: 225_000,
    refunds: 5000,
    corrections: -2000,
    errand: 25_000,
  };
  expect(await operator.get('/operator/day')).toMatchObject({
    from: '2027-01-05T17:00:00.000Z',
    takings,
    activeOrders: 1,
    needs: [],
  });
  expect((await operator.get('/operator/books')).accounts).toContainEqual({
    kind: 'errand',
    balance: 25_000,
  });

  world.skip(14 * HOUR - 1);
  expect((await operator.get('/operator/day')).takings).toEqual(takings);
  world.skip(1);
  await operator.post(`/operator/orders/${order.id}/refund`, { amount: 1000, reason: 'Wilted' });
  expect((await operator.get('/operator/day')).takings).toEqual({
    orders: 0,
    sales: 0,
    couriers: 0,
    suppliers: 0,
    refunds: 1000,
    corrections: 0,
    errand: -1000,
  });
});

test('each kind of need is listed, and leaves once it is dealt with', async () => {
  const world = await startWorld();
  const { operator } = world;
  await world.openBankAccount();
  const [customer, courier, gone] = [
    await world.customer(100_000),
    await world.courier(),
    await world.customer(),
  ];
  const order = await courier.ride(await customer.place(collect()), 'delivered', {
    collectedAmount: 200_000,
  });
  await customer.post(`/orders/${order.id}/problem`, { reason: 'Late' });
  const topUp = await customer.post('/wallet/topup', { amount: 50_000, method: 'transfer' });
  const stray = await operator.post('/operator/transfers', { id: 'FT1', amount: 7000, memo: 'tien an' });
  const withdrawal = await customer.post('/wallet/withdrawals', {
    amount: 10_000,
    bankBin: '970436',
    account: '1',
    name: 'A',
  });
  const { name } = await customer.post('/me/courier-application', { vehicle: 'Honda Wave' });
  await gone.must('DELETE', '/me');
  await operator.post('/operator/adjustments', {
    userId: gone.id,
    account: 'wallet',
    amount: 3000,
    reason: 'Owed',
  });

  expect((await operator.get('/operator/day')).needs).toEqual([
    { kind: 'report', id: order.id, name },
    { kind: 'transfer_expected', id: topUp.id, name, amount: 50_000 },
    { kind: 'transfer_unmatched', id: stray.id, name: 'tien an', amount: 7000 },
    { kind: 'withdrawal', id: withdrawal.id, name, amount: 10_000 },
    { kind: 'collected', id: order.id, name, amount: 200_000 },
    { kind: 'applicant', id: customer.id, name },
    { kind: 'deleted_account', id: gone.id, name: '', amount: 3000 },
  ]);
  expect(await operator.get(`/operator/users/${customer.id}/wallet`)).toMatchObject({
    balance: 90_000,
    collected: 200_000,
    items: expect.arrayContaining([expect.objectContaining({ kind: 'payout', amount: -10_000 })]),
  });
  expect(await operator.get(`/operator/users/${gone.id}`)).toMatchObject({ deleted: true, balance: 3000 });

  await operator.post(`/operator/orders/${order.id}/resolve`, {});
  await operator.post('/operator/transfers', { id: 'FT2', amount: 50_000, memo: topUp.transfer.memo });
  await operator.post(`/operator/transfers/${stray.id}/send-back`, { reference: 'FT3' });
  await operator.post(`/operator/withdrawals/${withdrawal.id}/pay`, { reference: 'FT4' });
  await operator.post(`/operator/settlements/${order.id}/return`, { via: 'wallet' });
  await operator.patch(`/operator/users/${customer.id}`, { role: 'customer' });
  await operator.post(`/operator/users/${gone.id}/payout`, { amount: 3000, reference: 'FT5' });
  expect(await operator.get('/operator/day')).toMatchObject({ needs: [], moreNeeds: false });

  for (let id = 0; id < 21; id++) await operator.post('/operator/transfers', { id, amount: 1000 });
  const { needs, moreNeeds } = await operator.get('/operator/day');
  expect([needs.length, moreNeeds]).toEqual([20, true]);
});

test('a supplier is paid once for each request, and never more than it is owed', async () => {
  const { world, operator, shop, order } = await afterAGift();
  const pay = (amount: number | string, key?: string) =>
    operator.attempt(`/operator/suppliers/${shop.id}/payments`, { amount, reference: 'VCB 7' }, key);
  expect([await pay('200.000', 'first-payment'), await pay('200.000', 'first-payment')]).toEqual([
    'ok',
    'ok',
  ]);
  expect((await Promise.all([pay(20_000), pay(20_000)])).sort()).toEqual(['ok', 'wrong_amount']);
  expect(await operator.get(`/operator/suppliers/${shop.id}/account`)).toMatchObject({
    owed: 5000,
    items: [{ amount: -20_000 }, { amount: -200_000, note: 'VCB 7' }, { amount: 225_000, orderId: order.id }],
  });
  expect(await operator.attempt('/operator/suppliers/none/payments', { amount: 1, reference: 'x' })).toBe(
    'not_found',
  );
  await world.audit();
});
