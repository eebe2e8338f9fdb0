import { expect, test } from 'vitest';
import { CARD } from '../testing/person';
import { delivery, purchase } from '../testing/requests';
import { startWorld } from '../testing/world';

const FIVE_MINUTES = 300_000;

/** Estimated at 200,000, with a fee of 35,000. */
async function atTheStore(paymentMethod = 'wallet', balance = 500_000) {
  const world = await startWorld();
  const [customer, courier] = [await world.customer(balance), await world.courier()];
  const order = await courier.ride(await customer.placeAndPay(purchase({ paymentMethod })), 'at_pickup');
  const path = (action: string) => `/orders/${order.id}/${action}`;
  const buy = async (goodsActual?: number) =>
    courier.attempt(path('status'), { status: 'picked_up', photoId: await courier.photo(), goodsActual });
  return { world, customer, courier, order, path, buy };
}

test.each([
  [180_000, 285_000],
  [200_000, 265_000],
  [240_000, 225_000],
])('a receipt of %i leaves the wallet at %i, unasked', async (receipt, balance) => {
  const { world, customer, order, buy } = await atTheStore();
  expect(await buy(receipt)).toBe('ok');
  expect(await customer.balance()).toBe(balance);
  expect(await customer.order(order)).toMatchObject({
    goodsActual: receipt,
    total: receipt + 35_000,
    amountDue: 0,
  });
  await world.audit();
});

test('240,001 needs an approval for at least that amount', async () => {
  const { customer, courier, path, buy } = await atTheStore();
  expect(await buy()).toBe('invalid_input');
  expect(await buy(240_001)).toBe('approval_needed');
  await courier.post(path('price-request'), { amount: 250_000 });
  await courier.post(path('price-request'), { amount: 300_000 });
  expect(await courier.attempt(path('price-decision'), { amount: 300_000, approve: true })).toBe('forbidden');
  expect(await customer.attempt(path('price-decision'), { amount: 250_000, approve: true })).toBe(
    'wrong_amount',
  );
  expect(await buy(240_001)).toBe('approval_needed');

  await customer.post(path('price-decision'), { amount: 300_000, approve: true });
  expect((await courier.events()).at(-1)).toMatchObject({ kind: 'price_approved', amount: 300_000 });
  expect([await buy(300_001), await buy(300_000)]).toEqual(['approval_needed', 'ok']);
  expect(await customer.balance()).toBe(165_000);
});

test.each(['a decline', 'no answer'])(
  'five minutes after %s the courier may end it, refunded in full',
  async (answer) => {
    const { world, customer, courier, order, path } = await atTheStore();
    await courier.post(path('price-request'), { amount: 300_000 });
    if (answer === 'a decline') {
      world.skip(60_000);
      expect((await customer.post(path('price-decision'), { amount: 300_000, approve: false })).status).toBe(
        'at_pickup',
      );
    }
    world.skip(FIVE_MINUTES - 1);
    expect(await courier.attempt(path('cancel'))).toBe('wrong_status');
    world.skip(1);
    await courier.post(path('cancel'));
    expect((await customer.order(order)).endCause).toBe('price_not_agreed');
    expect(await customer.balance()).toBe(500_000);
  },
);

test.each([
  ['card', 500_000],
  ['wallet', 240_000],
])(
  'by %s with %i in the wallet, more becomes an amount due that blocks orders until paid',
  async (method, balance) => {
    const { world, customer, order, buy } = await atTheStore(method, balance);
    await buy(240_000);
    expect((await customer.order(order)).amountDue).toBe(40_000);
    const refused = await customer.call('POST', '/orders', delivery({ agreedTotal: 35_000 }));
    expect(refused.body).toMatchObject({
      code: 'amount_due',
      details: { amount: 40_000, orderId: order.id },
    });
    expect(await customer.attempt('/payments', { orderId: order.id, method: 'cash' })).toBe('wrong_status');

    await customer.post('/payments', { orderId: order.id, method: 'card', card: CARD });
    expect(await customer.order(order)).toMatchObject({ amountDue: 0, paymentMethod: method });
    expect(await customer.attempt('/orders', delivery({ agreedTotal: 35_000 }))).toBe('ok');
    await world.audit();
  },
);

test('cancelling clears an amount due, and refunds only what was paid', async () => {
  const { world, customer, order, path, buy } = await atTheStore('card', 0);
  await buy(240_000);
  await world.operator.post(path('cancel'));
  expect((await customer.order(order)).amountDue).toBe(0);
  expect(await customer.balance()).toBe(235_000);
});

test("with cash, the drop-off pays the receipt plus the fee, and the courier's account nets to nothing", async () => {
  const { courier, order, path, buy } = await atTheStore('cash', 0);
  expect(await courier.attempt(path('cash'), { amount: 235_000 })).toBe('wrong_status');
  await buy(180_000);
  await courier.ride(order, 'delivered');
  expect(await courier.get('/couriers/account')).toMatchObject({
    net: 0,
    items: [
      { kind: 'fee_earned', amount: -35_000 },
      { kind: 'cash_taken', amount: 215_000 },
      { kind: 'goods_paid', amount: -180_000 },
    ],
  });
});
