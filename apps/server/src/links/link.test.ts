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

test('a link ends when revoked, or after 30 days', async () => {
  const { world, customer, order, link } = await linkedOrder(gift);
  const statusOf = async ({ token }: { token: string }) =>
    (await world.stranger.call('GET', `/track/${token}`)).status;
  await customer.must('DELETE', `/orders/${order.id}/link`);
  const fresh = await customer.post(`/orders/${order.id}/link`);
  expect([await statusOf(link), await statusOf(fresh)]).toEqual([404, 200]);
  world.skip(30 * 86_400_000);
  expect(await statusOf(fresh)).toBe(404);
});

test('the courier gets the note byte for byte, with contacts and the link, only while holding the job', async () => {
  const { courier, order, link } = await linkedOrder(cashGift);
  const personal = /<b>|\+84905550142|Lầu 3|Linh|track/;
  const open = await courier.get('/couriers/jobs');
  expect(open.items).toHaveLength(1);
  expect(JSON.stringify(open)).not.toMatch(personal);

  const held = await courier.step(order, 'accepted');
  expect(held).toMatchObject({ note: NOTE, linkUrl: link.url });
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
