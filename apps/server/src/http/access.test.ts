import { expect, test } from 'vitest';
import { buildApp } from '../app';
import { CARD } from '../testing/person';
import { DROPOFF, SHOP, delivery, gift, purchase } from '../testing/requests';
import { startWorld } from '../testing/world';
import type { World } from '../testing/world';

const OPERATOR = ['operator'];
const OWNER = ['owner'];
const RIDER = ['rider'];
const PARTIES = ['owner', 'rider', 'operator'];
const COURIERS = ['rider', 'otherCourier'];
const CUSTOMERS = ['owner', 'otherCustomer'];
const SIGNED_IN = [...CUSTOMERS, ...COURIERS, 'operator'];
const ANYONE = [...SIGNED_IN, 'stranger'];

/** The owner has a purchase that the rider holds, a draft, and one of each other kind of record. */
async function scene(world: World) {
  const [owner, rider] = [await world.customer(1_000_000), await world.courier()];
  const collected = await owner.place(delivery({ type: 'collect', collectAmount: 5000 }));
  await rider.ride(collected, 'delivered', { collectedAmount: 5000 });
  const order = await rider.ride(await owner.placeAndPay(purchase()), 'accepted');
  const charge = await owner.post('/wallet/topup', { amount: 10_000, card: { ...CARD, save: true } });
  const [held, rescuer] = [await owner.place(delivery()), await world.courier()];
  await rescuer.ride(held, 'delivering');
  await rescuer.post(`/orders/${held.id}/problem`, { reason: 'Nobody answers', cantDeliver: true });
  await rider.attempt(`/orders/${order.id}/cash`, { amount: 1000 });
  const product = await owner.get(`/products/${await world.product()}`);
  const present = await owner.placeAndPay(gift(product.id));
  const people = {
    stranger: world.stranger,
    otherCustomer: await world.customer(),
    otherCourier: await world.courier(),
    owner,
    rider,
    operator: world.operator,
  };
  const ids = {
    order: order.id,
    held: held.id,
    heldStop: held.stops[1].id,
    claim: (await rider.order(order)).claims[0].id,
    collected: collected.id,
    draft: (await owner.place(delivery({ paymentMethod: 'wallet' }))).id,
    charge: charge.id,
    withdrawal: (
      await owner.post('/wallet/withdrawals', { amount: 10_000, bankBin: '970436', account: '1', name: 'A' })
    ).id,
    arrival: (await world.operator.post('/operator/transfers', { id: owner.id, amount: 1000 })).id,
    card: (await owner.get('/me/cards')).items[0].id,
    address: (await owner.post('/me/addresses', { label: 'Nhà', text: 'Lê Lợi', ...SHOP })).id,
    photo: await owner.photo(),
    token: (await owner.post(`/orders/${order.id}/link`)).token,
    area: (await owner.get('/config')).areas[0].id,
    product: product.id,
    supplier: product.supplierId,
    shop: (await world.operator.get(`/operator/suppliers/${product.supplierId}/link`)).token,
    present: present.id,
    user: owner.id,
    courier: rider.id,
  };
  return { people, ids };
}

type Ids = Awaited<ReturnType<typeof scene>>['ids'];
type Rule = [allowed: string[], records?: keyof Ids | (keyof Ids)[], body?: object | ((ids: Ids) => object)];

// Stated here apart from the routes' own settings, so that a wrong setting fails too.
const RULES: Record<string, Rule> = {
  'GET /openapi.json': [ANYONE],
  'GET /health': [ANYONE],
  'GET /config': [ANYONE],
  'POST /auth/code': [ANYONE],
  'POST /auth/verify': [ANYONE],
  'POST /auth/sign-out': [SIGNED_IN],
  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN],
  'DELETE /me': [SIGNED_IN],
  'POST /me/courier-application': [CUSTOMERS],
  'GET /me/addresses': [SIGNED_IN],
  'POST /me/addresses': [SIGNED_IN],
  'PATCH /me/addresses/{id}': [OWNER, 'address'],
  'DELETE /me/addresses/{id}': [OWNER, 'address'],
  'POST /payments/recall': [SIGNED_IN],
  'POST /payments/{id}/cancel': [OWNER, 'charge'],
  'GET /gateway/return/{id}': [ANYONE, 'charge'],
  'POST /gateway/callback/{id}': [ANYONE, 'charge'],
  'POST /bank/transfers': [[]],
  'GET /wallet/withdrawals': [SIGNED_IN],
  'POST /wallet/withdrawals': [SIGNED_IN],
  'GET /operator/withdrawals': [OPERATOR],
  'POST /operator/withdrawals/{id}/pay': [OPERATOR, 'withdrawal'],
  'POST /operator/withdrawals/{id}/refuse': [OPERATOR, 'withdrawal'],
  'GET /operator/transfers': [OPERATOR],
  'POST /operator/transfers': [OPERATOR],
  'GET /operator/transfers/expected': [OPERATOR],
  'POST /operator/transfers/{id}/match': [OPERATOR, 'arrival'],
  'POST /operator/transfers/{id}/send-back': [OPERATOR, 'arrival'],
  'GET /me/cards': [SIGNED_IN],
  'DELETE /me/cards/{id}': [OWNER, 'card'],
  'GET /me/recent-stops': [SIGNED_IN],
  'GET /me/placed-order': [SIGNED_IN],
  'GET /products': [SIGNED_IN],
  'GET /products/{id}': [SIGNED_IN, 'product'],
  'GET /tags': [SIGNED_IN],
  'GET /places': [SIGNED_IN],
  'GET /places/reverse': [SIGNED_IN],
  'GET /route': [SIGNED_IN],
  'GET /map/{z}/{x}/{y}': [ANYONE],
  'POST /quotes': [SIGNED_IN],
  'POST /slots': [SIGNED_IN],
  'POST /orders': [CUSTOMERS],
  'GET /orders': [SIGNED_IN],
  'GET /orders/{id}': [PARTIES, 'order'],
  'GET /orders/{id}/location': [PARTIES, 'order'],
  'POST /orders/{id}/cancel': [['owner', 'operator'], 'order'],
  'POST /orders/{id}/problem': [PARTIES, 'order', { reason: 'Late' }],
  'POST /orders/{id}/status': [RIDER, 'order', { status: 'at_pickup' }],
  'POST /orders/{id}/cash': [RIDER, 'order', { amount: 1000 }],
  'POST /orders/{id}/release': [RIDER, 'order', { reason: 'Rain' }],
  'POST /orders/{id}/price-request': [RIDER, 'order', { amount: 300_000 }],
  'POST /orders/{id}/price-decision': [OWNER, 'order', { amount: 300_000, approve: true }],
  'PATCH /orders/{id}': [OWNER, 'order', { note: 'Sample' }],
  'GET /orders/{id}/slots': [OWNER, 'order'],
  'POST /orders/{id}/tip': [OWNER, 'collected', { amount: 1000 }],
  'POST /orders/{id}/reassign': [['owner', 'operator'], 'order'],
  'POST /orders/{id}/claims': [RIDER, 'collected', (ids) => ({ amount: 1000, photoId: ids.photo })],
  'POST /orders/{id}/decision': [
    ['owner', 'operator'],
    'held',
    (ids) => ({ stopId: ids.heldStop, choice: 'retry' }),
  ],
  'POST /orders/{id}/redirect-quote': [
    ['owner', 'operator'],
    'held',
    (ids) => ({ stopId: ids.heldStop, stop: DROPOFF }),
  ],
  'GET /orders/{id}/messages': [PARTIES, 'order'],
  'POST /orders/{id}/messages': [['owner', 'rider'], 'order', { text: 'Xin chào' }],
  'POST /orders/{id}/messages/read': [['owner', 'rider'], 'order'],
  'POST /orders/{id}/link': [OWNER, 'order'],
  'DELETE /orders/{id}/link': [OWNER, 'order'],
  'GET /track/{token}': [ANYONE, 'token'],
  'POST /track/{token}/slots': [ANYONE, 'token', { stop: SHOP }],
  'POST /track/{token}/address': [ANYONE, 'token', { stop: DROPOFF }],
  'POST /track/{token}/decline': [ANYONE, 'token'],
  'POST /track/{token}/thanks': [
    ['otherCustomer', 'otherCourier', 'operator', 'stranger'],
    'token',
    { text: 'Cảm ơn' },
  ],
  'GET /track/{token}/places': [ANYONE, 'token'],
  'GET /track/{token}/places/reverse': [ANYONE, 'token'],
  'GET /shop/{token}': [ANYONE, 'shop'],
  'POST /shop/{token}/orders/{id}': [ANYONE, ['shop', 'present'], { answer: 'ready' }],
  'POST /shop/{token}/orders/{id}/card': [ANYONE, ['shop', 'present']],
  'POST /reviews': [OWNER, undefined, (ids) => ({ orderId: ids.collected, stars: 5 })],
  'POST /payments': [OWNER, undefined, (ids) => ({ orderId: ids.draft, method: 'wallet' })],
  'GET /payments/{id}': [OWNER, 'charge'],
  'GET /wallet': [SIGNED_IN],
  'POST /wallet/topup': [OWNER, undefined, (ids) => ({ amount: 10_000, card: { savedId: ids.card } })],
  'GET /events': [SIGNED_IN],
  'POST /photos': [SIGNED_IN],
  'GET /photos/{id}': [['owner', 'operator'], 'photo'],
  'GET /couriers/me': [COURIERS],
  'POST /couriers/online': [COURIERS],
  'GET /couriers/jobs': [COURIERS],
  'POST /couriers/location': [COURIERS],
  'GET /couriers/account': [COURIERS],
  'GET /operator/day': [OPERATOR],
  'GET /operator/users': [OPERATOR],
  'GET /operator/users/{id}': [OPERATOR, 'user'],
  'GET /operator/users/{id}/wallet': [OPERATOR, 'user'],
  'PATCH /operator/users/{id}': [OPERATOR, 'user', { role: 'courier' }],
  'POST /operator/users/{id}/payout': [OPERATOR, 'user', { amount: 1000, reference: 'Cash' }],
  'GET /operator/areas': [OPERATOR],
  'POST /operator/areas': [OPERATOR],
  'PATCH /operator/areas/{id}': [OPERATOR, 'area'],
  'GET /operator/suppliers': [OPERATOR],
  'POST /operator/suppliers': [OPERATOR],
  'GET /operator/suppliers/{id}': [OPERATOR, 'supplier'],
  'PATCH /operator/suppliers/{id}': [OPERATOR, 'supplier'],
  'GET /operator/suppliers/{id}/link': [OPERATOR, 'supplier'],
  'POST /operator/suppliers/{id}/link': [OPERATOR, 'supplier'],
  'GET /operator/suppliers/{id}/account': [OPERATOR, 'supplier'],
  'POST /operator/suppliers/{id}/payments': [OPERATOR, 'supplier', { amount: 1000, reference: 'Sample' }],
  'GET /operator/products': [OPERATOR],
  'POST /operator/products': [OPERATOR],
  'GET /operator/products/{id}': [OPERATOR, 'product'],
  'PATCH /operator/products/{id}': [OPERATOR, 'product'],
  'GET /operator/orders': [OPERATOR],
  'POST /operator/orders/{id}/resolve': [OPERATOR, 'order'],
  'POST /operator/orders/{id}/way-back': [OPERATOR, 'order', { goods: 'back', reason: 'Sample' }],
  'POST /operator/orders/{id}/uphold': [OPERATOR, 'order'],
  'POST /operator/orders/{id}/claims/{claimId}': [
    OPERATOR,
    ['order', 'claim'],
    { decision: 'reject', reason: 'Sample' },
  ],
  'POST /operator/orders/{id}/refund': [OPERATOR, 'collected', { amount: 1000, reason: 'Sample' }],
  'GET /operator/books': [OPERATOR],
  'POST /operator/adjustments': [OPERATOR],
  'GET /operator/settings': [OPERATOR],
  'PATCH /operator/settings': [OPERATOR],
  'GET /operator/settlements': [OPERATOR],
  'POST /operator/settlements/{id}/return': [OPERATOR, 'collected', { via: 'wallet' }],
  'GET /operator/couriers': [OPERATOR],
  'GET /operator/couriers/{id}/account': [OPERATOR, 'courier'],
  'POST /operator/couriers/{id}/settle': [OPERATOR, 'courier', { net: 0 }],
};

test('every route has a rule here', async () => {
  const { paths } = await (await startWorld()).stranger.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods as object).map((method) => `${method.toUpperCase()} ${path.replace('/api', '')}`),
  );
  expect(routes.sort()).toEqual(Object.keys(RULES).sort());
});

test('a route that states no access rule stops the server from starting', async () => {
  const { services } = await startWorld();
  const building = buildApp(services, {
    rateLimits: false,
    extraRoutes: [(api) => void api.get('/open-door', () => 'in')],
  });
  await expect(building).rejects.toThrow('GET /api/open-door states no access rule.');
});

test('each route lets in exactly those whom its rule names', { timeout: 240_000 }, async () => {
  const world = await startWorld();
  const admitted: Record<string, string[]> = {};
  const expected: Record<string, string[]> = {};
  for (const [route, [allowed, records = [], body]] of Object.entries(RULES)) {
    const operator = await world.person('operator');
    const { people, ids } = await scene(world);
    const [method, template] = route.split(' ') as [string, string];
    const values = [records].flat().map((record) => ids[record]);
    const path = template.replace(/\{\w+\}/g, () => values.shift() ?? '0');
    // Those who should be refused go first, while the record is still untouched.
    const callers = Object.entries({ ...people, operator }).sort(
      ([a], [b]) => Number(allowed.includes(a)) - Number(allowed.includes(b)),
    );
    admitted[route] = [];
    for (const [name, person] of callers) {
      const { status } = await person.call(
        method,
        path,
        method === 'GET' ? undefined : typeof body === 'function' ? body(ids) : (body ?? {}),
      );
      expect(status, `${route} as ${name}`).toBeLessThan(500);
      if (![401, 403, 404].includes(status)) admitted[route].push(name);
    }
    admitted[route].sort();
    expected[route] = [...allowed].sort();
  }
  expect(admitted).toEqual(expected);
});

test("lists hold only the caller's own records, and another person's order is a 404", async () => {
  const { people, ids } = await scene(await startWorld());
  for (const person of [people.otherCustomer, people.otherCourier]) {
    for (const path of ['/orders', '/wallet', '/me/cards', '/me/addresses', '/me/recent-stops']) {
      expect((await person.get(path)).items, path).toEqual([]);
    }
    expect((await person.call('GET', `/orders/${ids.order}`)).status).toBe(404);
  }
});
