import { expect, test } from 'vitest';
import { collect } from '../testing/requests';
import { startWorld } from '../testing/world';

async function collected(collectedAmount: number) {
  const world = await startWorld();
  const [customer, courier] = [await world.customer(), await world.courier()];
  const order = await courier.ride(await customer.place(collect()), 'delivered', { collectedAmount });
  const giveBack = (body: object) => world.operator.attempt(`/operator/settlements/${order.id}/return`, body);
  const unsettled = async () => (await world.operator.get('/operator/settlements?status=unsettled')).items;
  return { operator: world.operator, customer, courier, order, giveBack, unsettled };
}

test('collected cash is held, and returned to the wallet once', async () => {
  const { customer, courier, order, giveBack, unsettled } = await collected(200_000);
  expect(await unsettled()).toMatchObject([
    { orderId: order.id, courierId: courier.id, amount: 200_000, status: 'held' },
  ]);
  const outcomes = await Promise.all([giveBack({ via: 'wallet' }), giveBack({ via: 'wallet' })]);
  expect(outcomes.sort()).toEqual(['already_done', 'ok']);
  expect(await customer.get('/wallet')).toMatchObject({
    balance: 200_000,
    items: [{ kind: 'collection_return', amount: 200_000 }],
  });
  expect(await unsettled()).toEqual([]);
  expect((await courier.get('/couriers/account')).net).toBe(200_000);
});

test('cash handed over in person credits nothing', async () => {
  const { customer, courier, order, giveBack } = await collected(200_000);
  await giveBack({ via: 'in_person' });
  expect((await customer.order(order)).settlement).toMatchObject({ status: 'returned', via: 'in_person' });
  expect([await customer.balance(), (await courier.get('/couriers/account')).net]).toEqual([0, 0]);
});

test('another amount is disputed, and needs the confirmed one', async () => {
  const { customer, giveBack, unsettled } = await collected(150_000);
  expect(await unsettled()).toMatchObject([{ status: 'disputed', amount: 150_000, askedAmount: 200_000 }]);
  expect(await giveBack({ via: 'wallet' })).toBe('invalid_input');
  expect(await giveBack({ via: 'wallet', amount: 2_000_000 })).toBe('refund_too_high');
  expect(await giveBack({ via: 'wallet', amount: 180_000 })).toBe('ok');
  expect(await customer.balance()).toBe(180_000);
});

test("a courier's account is settled only at the net that the operator saw", async () => {
  const { operator, courier, giveBack } = await collected(200_000);
  await giveBack({ via: 'wallet' });
  expect((await operator.get('/operator/couriers')).items).toMatchObject([
    { courierId: courier.id, net: 200_000 },
  ]);
  const settle = (net: number) => operator.attempt(`/operator/couriers/${courier.id}/settle`, { net });
  expect([await settle(0), await settle(200_000)]).toEqual(['wrong_amount', 'ok']);
  expect((await operator.get(`/operator/couriers/${courier.id}/account`)).net).toBe(0);
  expect((await operator.get('/operator/couriers')).items).toEqual([]);
});
