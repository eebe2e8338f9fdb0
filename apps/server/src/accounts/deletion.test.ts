import { expect, test } from 'vitest';
import { startCast } from '../testing/cast';
import { delivery, gift, purchase } from '../testing/requests';

async function everythingStored({ services }) {
  const tables = ['users', 'orders', 'messages', 'idempotencyKeys', 'events', 'addresses', 'ledger'];
  return JSON.stringify(
    await Promise.all(tables.map((table) => services.db.read.selectFrom(table).selectAll().execute())),
  );
}

test('a deleted customer leaves nothing that she wrote, in any table', async () => {
  const { world, customer, courier, operator, productId } = await startCast();
  const { phone } = await customer.get('/me');
  const items = [{ productId, qty: 1, note: 'BÍMẬT bánh' }];
  const present = await customer.placeAndPay(
    gift(productId, {
      items,
      note: 'BÍMẬT thiệp',
      gift: { from: 'BÍMẬT tên', photoId: await customer.photo() },
    }),
  );
  await courier.ride(present, 'delivered');
  await customer.post(`/orders/${present.id}/messages`, { text: 'BÍMẬT tin' }, 'message-key');
  await customer.post(`/orders/${present.id}/problem`, { reason: 'BÍMẬT báo' }, 'problem-key');
  await customer.post('/reviews', { orderId: present.id, stars: 4, comment: 'BÍMẬT lời' }, 'review-key');
  const errand = await customer.place(purchase({ items: [{ text: 'BÍMẬT thuốc', qty: 1 }] }));
  await customer.post(`/orders/${errand.id}/cancel`, { reason: 'BÍMẬT huỷ' });
  await operator.post(`/operator/users/${customer.id}/payout`, { amount: 215_000, reference: 'Sample' });

  const refusal = (await customer.call('DELETE', '/me')).body;
  expect(refusal).toMatchObject({
    details: { cause: 'open_report' },
    message: expect.stringContaining('an open report'),
  });
  await operator.post(`/operator/orders/${present.id}/resolve`);
  await customer.must('DELETE', '/me');
  expect(await everythingStored(world)).not.toMatch(new RegExp(`BÍMẬT|Lầu 3|905550142|${phone.slice(1)}`));
  expect(await operator.order(present)).toMatchObject({ total: 285_000, review: { stars: 4 } });
  await world.audit();
});

test("a deleted courier's phone and words go, and customers keep their proof", async () => {
  const { world, customer, courier, operator } = await startCast();
  const { phone } = await courier.get('/me');
  const released = await courier.step(await customer.place(delivery()), 'accepted');
  await courier.post(`/orders/${released.id}/release`, { reason: 'BÍMẬT mưa' });
  const order = await courier.ride(await customer.place(delivery()), 'delivered');
  const sent = await courier.photo();
  await courier.post(`/orders/${order.id}/messages`, { text: 'BÍMẬT tin', photoId: sent });
  await courier.must('DELETE', '/me');

  expect(await everythingStored(world)).not.toMatch(new RegExp(`BÍMẬT|${phone.slice(1)}`));
  const statusOf = async (id: string) => (await operator.call('GET', `/photos/${id}`)).status;
  expect([await statusOf(order.stops[1].photoId), await statusOf(sent)]).toEqual([200, 404]);
  expect(await customer.attempt(`/orders/${order.id}/tip`, { amount: 5000 })).toBe('too_late');
});

test('money that falls due to a deleted account is held where operators see it, and can be paid out', async () => {
  const { world, courier, operator } = await startCast();
  const customer = await world.customer();
  const order = await courier.step(await customer.place(delivery()), 'accepted');
  await customer.post(`/orders/${order.id}/cancel`);
  await customer.must('DELETE', '/me');
  await courier.attempt(`/orders/${order.id}/cash`, { amount: 35_000 });
  const [claim] = (await operator.order(order)).claims;
  await operator.post(`/operator/orders/${order.id}/claims/${claim.id}`, {
    decision: 'book',
    reason: 'He has it',
  });

  const deleted = async () => (await operator.get('/operator/users')).items.filter((user) => user.deleted);
  expect(await deleted()).toMatchObject([{ id: customer.id, balance: 35_000 }]);
  await operator.post(`/operator/users/${customer.id}/payout`, { amount: 35_000, reference: 'She phoned' });
  expect(await deleted()).toEqual([]);
  await world.audit();
});

test('couriers who leave while their customers review them wait for nobody in a circle', async () => {
  const { world, customer, courier, operator } = await startCast();
  const customers = [customer, await world.customer()];
  const couriers = [courier, await world.courier()];
  const reviews = [];
  for (const rider of couriers) {
    for (const sender of customers.reverse()) {
      const { id } = await rider.ride(await sender.place(delivery()), 'delivered');
      reviews.push(() => sender.call('POST', '/reviews', { orderId: id, stars: 5 }));
    }
  }
  const leaving = couriers.map((rider) => rider.call('DELETE', '/me'));
  const replies = await Promise.all([...leaving, ...reviews.map((review) => review())]);
  expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 200));
  expect((await operator.get('/operator/couriers')).items).toMatchObject([{ name: '' }, { name: '' }]);
});

test('goods that a courier never brings back keep the courier’s account open, but not the customer’s', async () => {
  const { world, courier, operator } = await startCast();
  const customer = await world.customer();
  const order = await courier.ride(await customer.place(delivery()), 'delivering');
  await operator.post(`/orders/${order.id}/cancel`, { refundAmount: 0, reason: 'Repaid in cash' });
  expect((await courier.call('DELETE', '/me')).body.details).toEqual({ cause: 'goods_to_return' });
  expect((await customer.call('DELETE', '/me')).status).toBe(200);
});
