import { expect, test } from 'vitest';
import { MINUTE, startCast } from '../testing/cast';
import { delivery, gift, purchase } from '../testing/requests';

async function onTheWay(make: (productId: string) => { paymentMethod: string }) {
  const cast = await startCast();
  const { customer, courier, operator, productId } = cast;
  const order = await courier.ride(await customer.placeAndPay(make(productId)), 'delivering', {
    goodsActual: 190_000,
  });
  return {
    ...cast,
    order,
    cancel: (terms = {}) => operator.post(`/orders/${order.id}/cancel`, terms),
    close: (goods: string) =>
      operator.attempt(`/operator/orders/${order.id}/way-back`, { goods, reason: 'The shop says so' }),
    needs: async () => (await operator.get('/operator/day')).needs,
  };
}

const MAKE = { gift, purchase: () => purchase(), package: () => delivery({ paymentMethod: 'wallet' }) };

test.each([
  ['gift', 'back', 5, { courier: 35_000, errand: -35_000 }],
  ['gift', 'write_off', 4, { courier: 35_000, supplier: 250_000, errand: -285_000 }],
  ['gift', 'courier', 4, { courier: -215_000, supplier: 250_000, errand: -35_000 }],
  ['purchase', 'back', 5, { courier: 35_000, errand: -35_000 }],
  ['purchase', 'write_off', 5, { courier: 225_000, errand: -225_000 }],
  ['purchase', 'courier', 5, { courier: 35_000, errand: -35_000 }],
  ['package', 'write_off', 5, { courier: 35_000, errand: -35_000 }],
] as const)(
  'an operator closes the way back of a cancelled %s, once: %s',
  async (kind, goods, stock, owed) => {
    const { world, customer, courier, order, productId, books, cancel, close, needs } = await onTheWay(
      MAKE[kind],
    );
    expect(await close(goods)).toBe('wrong_status');
    await cancel();
    expect(await needs()).toMatchObject([{ kind: 'goods_out', id: order.id }]);

    expect([await close(goods), await close(goods)]).toEqual(['ok', 'wrong_status']);
    expect(await books()).toEqual({ ...owed, wallet: 500_000, gateway: -500_000 });
    expect([await world.stock(productId), await needs()]).toEqual([stock, []]);
    expect(await courier.get('/couriers/me')).toEqual({ online: true });
    expect((await courier.order(order)).customer).toBeUndefined();
    expect((await customer.order(order)).endReason).toBe('The shop says so');
    await world.audit();
  },
);

test('goods that never come back after a failed hand-over are written off by a cancel', async () => {
  const { world, order, books, cancel, cantDeliver, needs } = await onTheWay(gift);
  await cantDeliver(order);
  await world.wait(10 * MINUTE);
  expect(await needs()).toMatchObject([{ kind: 'silent' }]);
  await cancel({ goods: 'write_off', payCourier: false });
  expect(await books()).toEqual({ wallet: 500_000, gateway: -500_000, supplier: 250_000, errand: -250_000 });
  expect(await needs()).toEqual([]);
  await world.audit();
});
