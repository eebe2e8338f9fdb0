import { expect, test } from 'vitest';
import { DROPOFF, SENDER, collect, gift, northOfShop } from '../testing/requests';
import { startWorld } from '../testing/world';

const NOTE = ` <b>Mẹ</b> & "con's"\r\n\n${'ệ'.normalize('NFD')} 🎁 `;

async function linkedOrder(make: (productId: string) => { paymentMethod: string }) {
  const world = await startWorld({ publicUrl: 'https://errand.example' });
  const [customer, courier] = [await world.customer(500_000), await world.courier()];
  const order = await customer.placeAndPay(make(await world.product()));
  const link = await customer.post(`/orders/${order.id}/link`);
  const view = () => world.stranger.get(`/track/${link.token}`);
  const moveTo = ({ lat, lng }: { lat: number; lng: number }) =>
    courier.post('/couriers/location', { lat, lng, heading: 0, at: new Date(world.now()).toISOString() });
  return { world, customer, courier, order, link, view, moveTo };
}

const cashGift = (productId: string) =>
  gift(productId, {
    paymentMethod: 'cash',
    stops: [SENDER, DROPOFF],
    note: NOTE,
    gift: { design: 'birthday', from: 'Linh' },
  });

test('the link never holds a price, a phone number or the sender, and the card only once delivered', async () => {
  const { courier, order, link, view, moveTo } = await linkedOrder(cashGift);
  expect(link.url).toBe(`https://errand.example/track/${link.token}`);
  await moveTo(SENDER);
  const seen = [await view()];
  for (const status of ['accepted', 'at_pickup', 'picked_up', 'delivering']) {
    await courier.ride({ ...order, status: seen.at(-1).status }, status);
    seen.push(await view());
  }
  expect(seen.at(-1)).toMatchObject({
    status: 'delivering',
    courier: { vehicle: 'Honda Wave' },
    etaS: expect.any(Number),
  });
  expect(JSON.stringify(seen)).not.toMatch(/Linh|<b>|Trà sen|birthday/);

  await courier.step(order, 'delivered');
  const opened = await view();
  expect(opened).toMatchObject({
    note: NOTE,
    gift: { design: 'birthday', from: 'Linh' },
    items: [{ name: 'Trà sen', qty: 1 }],
  });
  expect(JSON.stringify([...seen, opened])).not.toMatch(
    /250000|290000|40000|\+84|Nhà người gửi|106\.69\b|Hẻm/,
  );
});

test("the position shows only after pickup, 300 m clear of the sender's stop", async () => {
  const { courier, order, view, moveTo } = await linkedOrder(cashGift);
  const atShop = await courier.ride(order, 'at_pickup');
  await moveTo(northOfShop(2000));
  expect((await view()).position).toBeUndefined();
  await courier.ride(atShop, 'delivering');
  await moveTo({ ...SENDER, lat: SENDER.lat + 0.0026 });
  expect((await view()).position).toBeUndefined();
  await moveTo({ ...SENDER, lat: SENDER.lat + 0.0028 });
  expect((await view()).position).toMatchObject({ lng: SENDER.lng });
});

test('a delivered gift takes one thank-you, which reaches the sender', async () => {
  const { world, customer, courier, order, link } = await linkedOrder(gift);
  const thank = (text: string) => world.stranger.attempt(`/track/${link.token}/thanks`, { text });
  expect(await thank('Too early')).toBe('wrong_status');
  await courier.ride(order, 'delivered');
  expect([await thank(' '), await thank(NOTE), await thank(NOTE), await thank('Again')]).toEqual([
    'invalid_input',
    'ok',
    'ok',
    'already_done',
  ]);
  expect((await customer.order(order)).thanks).toBe(NOTE);
  expect((await customer.events()).filter((event) => event.kind === 'thanks')).toHaveLength(1);
});

test("a collect order's link shows the amount to hand over", async () => {
  const { view } = await linkedOrder(() => collect());
  expect((await view()).collectAmount).toBe(200_000);
});

test('a link ends when revoked, or 30 days after its order, and a later one lasts as long', async () => {
  const { world, customer, order, link } = await linkedOrder(gift);
  const statusOf = async ({ token }: { token: string }) =>
    (await world.stranger.call('GET', `/track/${token}`)).status;
  await customer.must('DELETE', `/orders/${order.id}/link`);
  const fresh = await customer.post(`/orders/${order.id}/link`);
  expect([await statusOf(link), await statusOf(fresh)]).toEqual([404, 200]);
  await customer.post(`/orders/${order.id}/cancel`);
  world.skip(30 * 86_400_000 - 1);
  expect(await statusOf(fresh)).toBe(200);
  world.skip(1);
  expect([await statusOf(fresh), (await customer.order(order)).linkUrl]).toEqual([404, undefined]);
  const later = await customer.post(`/orders/${order.id}/link`);
  expect(await world.stranger.get(`/track/${later.token}`)).toMatchObject({ situation: 'cancelled' });
});

test('the courier gets the note byte for byte, with contacts and a link of their own, only while holding the job', async () => {
  const { courier, order, link } = await linkedOrder(cashGift);
  const personal = /<b>|\+84905550142|Lầu 3|Linh|track/;
  const open = await courier.get('/couriers/jobs');
  expect(open.items).toHaveLength(1);
  expect(JSON.stringify(open)).not.toMatch(personal);

  const held = await courier.step(order, 'accepted');
  expect(held).toMatchObject({ note: NOTE, linkUrl: expect.stringContaining('/track/') });
  expect(JSON.stringify(held)).not.toContain(link.token);
  expect(held.stops[2]).toMatchObject({ contactPhone: '+84905550142', directions: 'Lầu 3' });
  await courier.ride(held, 'delivered');
  expect(JSON.stringify([await courier.order(order), await courier.get('/orders')])).not.toMatch(personal);
});

test.each([
  ['299 letters and 🎁', `${'a'.repeat(299)}🎁`, 'ok'],
  ['300 decomposed letters', 'ệ'.normalize('NFD').repeat(300), 'ok'],
  ['300 letters and 🎁', `${'a'.repeat(300)}🎁`, 'invalid_input'],
  ['one letter under 9,000 accents', `a${'\u0323'.repeat(9000)}`, 'invalid_input'],
])('a note of %s', async (_name, note, outcome) => {
  const world = await startWorld();
  const customer = await world.customer();
  expect(await customer.attempt('/orders', gift(await world.product(), { note, agreedTotal: 285_000 }))).toBe(
    outcome,
  );
  expect((await customer.get('/orders')).items.map((order) => order.note)).toEqual(
    outcome === 'ok' ? [note] : [],
  );
});

const pathOf = (url: string) => new URL(url).pathname;

test('nothing that a courier kept works once they have released the gift', async () => {
  const { world, courier, order, view } = await linkedOrder((id) => gift(id, { note: NOTE }));
  const door = pathOf((await courier.step(order, 'accepted')).linkUrl);
  await courier.post(`/orders/${order.id}/release`, { reason: 'Rain' });
  await (await world.courier()).ride({ ...order, status: 'searching' }, 'delivered');

  for (const path of [
    door,
    `/orders/${order.id}`,
    `/orders/${order.id}/location`,
    `/orders/${order.id}/messages`,
  ]) {
    expect((await courier.call('GET', path)).status, path).toBe(404);
  }
  expect(await world.stranger.attempt(`${door}/thanks`, { text: 'Ha' })).toBe('not_found');
  expect(await view()).toMatchObject({ note: NOTE, thanked: false });
});

test('the code at the door shows no place, opens the card once delivered, and takes its own thank-you', async () => {
  const { world, customer, courier, order, link, moveTo } = await linkedOrder((id) =>
    gift(id, { note: NOTE }),
  );
  const door = pathOf((await courier.ride(order, 'delivering')).linkUrl);
  await moveTo(DROPOFF);
  expect(Object.keys(await world.stranger.get(door)).sort()).toEqual([
    'anonymous',
    'courier',
    'situation',
    'status',
    'thanked',
    'type',
  ]);
  await courier.ride({ ...order, status: 'delivering' }, 'delivered');
  expect((await world.stranger.get(door)).note).toBe(NOTE);

  const own = `/track/${link.token}`;
  expect((await customer.get(own)).own).toBe(true);
  expect(await customer.attempt(`${own}/thanks`, { text: 'To myself' })).toBe('forbidden');
  await world.stranger.post(`${door}/thanks`, { text: 'At the door' });
  await world.stranger.post(`${own}/thanks`, { text: 'From her link' });
  expect(await world.stranger.attempt(`${door}/thanks`, { text: 'Again' })).toBe('already_done');
  expect((await customer.order(order)).thanks).toBe('From her link');
});

test('revoking mid-ride takes the code from the courier, and sharing again brings a new one', async () => {
  const { world, customer, courier, order } = await linkedOrder(gift);
  const first = (await courier.ride(order, 'delivering')).linkUrl;
  await customer.must('DELETE', `/orders/${order.id}/link`);
  expect((await courier.events()).at(-1)).toMatchObject({ kind: 'changed', orderId: order.id });
  expect((await courier.order(order)).linkUrl).toBeUndefined();
  await customer.post(`/orders/${order.id}/link`);
  const second = (await courier.order(order)).linkUrl;
  const statuses = [first, second].map(async (url) => (await world.stranger.call('GET', pathOf(url))).status);
  expect(await Promise.all(statuses)).toEqual([404, 200]);
});
