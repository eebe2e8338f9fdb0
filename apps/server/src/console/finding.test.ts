import { orderCode } from '@errand/core';
import { expect, test } from 'vitest';
import { DROPOFF, PICKUP, delivery } from '../testing/requests';
import { startWorld } from '../testing/world';

async function startFinding() {
  const world = await startWorld();
  const page = (q: string, more = {}) =>
    world.operator.get(`/operator/orders?${new URLSearchParams({ q, ...more })}`);
  const find = async (q: string, more = {}) => (await page(q, more)).items.map(({ id }) => id);
  const to = (contactName: string, contactPhone = '0905550142') =>
    delivery({ stops: [PICKUP, { ...DROPOFF, contactName, contactPhone }] });
  return { world, page, find, to };
}

test('an order is found by its code and by each of its people, as typed, before and after it ends', async () => {
  const { world, find, to } = await startFinding();
  const [customer, courier, other] = [await world.customer(), await world.courier(), await world.customer()];
  await customer.patch('/me', { name: 'Đặng Thị Lan', contactPhone: '+1 415 555 0100' });
  await courier.patch('/me', { name: 'Lê Văn Hùng' });
  await other.post(`/orders/${(await other.place(to('Trần Tuấn', '0905550199'))).id}/cancel`);
  await other.place(to('Trần Tuấn', '0905550199'));
  const order = await courier.ride(await customer.place(to('Trần  Ngọc Ánh')), 'accepted');
  const code = orderCode(order.id);
  const { phone } = await courier.get('/me');
  const finds = [
    ...[code, `#${code.toLowerCase()}`, ` # ${code} `, order.id],
    ...['dang thi lan', 'LAN', 'Lan Đặng', 'hùng'.normalize('NFD'), 'anh tran', 'Trần Ngọc Ánh'],
    ...['090 555 0142', '+84 90-555.0142', '84905550142', '+1 (415) 555-0100', phone],
  ];
  const findsNothing = ['Lan Hùng', 'Tuấn Ánh', 'an', '%', 'l_n', "'", '0905550143', '\u0301'];

  for (const status of ['accepted', 'delivered']) {
    await courier.ride(await courier.order(order), status);
    for (const q of finds) expect(await find(q), `${q} while ${status}`).toEqual([order.id]);
    for (const q of findsNothing) expect(await find(q), `${q} while ${status}`).toEqual([]);
  }
  expect(await find('tran')).toHaveLength(3);
  expect(await find('tran', { status: 'delivered' })).toEqual([order.id]);
  expect(await find('tran', { userId: other.id, scope: 'past' })).toHaveLength(1);
  expect((await other.get('/orders?q=lan')).items).toHaveLength(2);
});

test('pages of open and ended orders, found in several ways at once, list each once, newest first', async () => {
  const { world, page, to } = await startFinding();
  const [mai, other] = [await world.customer(), await world.customer()];
  await mai.patch('/me', { name: 'Mai' });
  const ids = [];
  for (let index = 0; index < 9; index++) {
    const customer = index % 3 === 0 ? mai : other;
    const { id } = await customer.place(to('Mai'));
    if (index % 2 === 0) await customer.post(`/orders/${id}/cancel`);
    ids.unshift(id);
  }
  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = await page('mai', { limit: '2', cursor });
    listed.push(...items.map(({ id }) => id));
    cursor = nextCursor;
  }
  expect(listed).toEqual(ids);
});

test("a deleted account's names and numbers are not kept, and its order is still found by code", async () => {
  const { world, find, to } = await startFinding();
  const customer = await world.customer();
  const { phone } = await customer.patch('/me', { name: 'Lan' });
  const { id } = await customer.place(to('Ánh'));
  await customer.post(`/orders/${id}/cancel`);
  await customer.must('DELETE', '/me');

  for (const q of ['lan', 'anh', phone, '0905550142']) expect(await find(q), q).toEqual([]);
  expect(await find(orderCode(id))).toEqual([id]);
  const stored = await world.services.db.read.selectFrom('orderTerms').selectAll().execute();
  expect(stored).toEqual([{ term: `#${orderCode(id)}`, orderId: id, name: '' }]);
});
