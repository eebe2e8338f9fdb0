import { writeFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { TIMINGS } from '@errand/core';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import {
  BAD_BODIES,
  BAD_HEADERS,
  BAD_JSON_VALUES,
  BAD_URL_VALUES,
  fitting,
  placesIn,
  spoil,
} from '../testing/badInput';
import { Dice } from '../testing/dice';
import { emptyFolder } from '../testing/folders';
import { makeHistory } from '../testing/history';
import { CARD } from '../testing/person';
import { AREA, DROPOFF, PICKUP, SHOP, collect, delivery, gift, purchase } from '../testing/requests';
import { startWorld } from '../testing/world';
import type { World } from '../testing/world';

/** A delivery's total, and so also the right amount of cash. */
const AMOUNT = 35_000;
const codes = { kind: 'sent' } as const;

/** A cancelled order on which its courier then claims to have taken cash. */
async function disputedOrder(world: World) {
  const [customer, courier] = [await world.customer(), await world.courier()];
  const order = await courier.ride(await customer.place(delivery()), 'accepted');
  await customer.post(`/orders/${order.id}/cancel`);
  await courier.attempt(`/orders/${order.id}/cash`, { amount: AMOUNT });
  return { order: await courier.order(order), pair: { customer, courier } };
}

/** Fresh people and records, so that bad input gets past "not found" and what one route broke spoils no other. */
async function setScene(world: World) {
  world.skip(TIMINGS.dayMs);
  await world.operator.post('/operator/areas', { name: 'Sample area', polygon: AREA });
  const { operator, customer, courier, productId, orders } = await makeHistory(world);
  const parties = new Map(orders.map(({ id }) => [id, { customer, courier }]));
  for (const [request, last] of [
    [purchase({ paymentMethod: 'cash' }), 'at_pickup'],
    [delivery(), 'accepted'],
    [delivery({ paymentMethod: 'card' })],
    [collect(), 'delivered'],
    [gift(productId, { paymentMethod: 'cash', stops: [PICKUP, DROPOFF] }), 'delivered'],
  ]) {
    const pair = { customer: await world.customer(), courier: await world.courier() };
    const order = await pair.customer.place(request);
    if (last) await pair.courier.ride(order, last, { collectedAmount: 200_000 });
    if (last === 'at_pickup')
      await pair.courier.post(`/orders/${order.id}/price-request`, { amount: 300_000 });
    parties.set(order.id, pair);
    orders.push(order);
  }
  const dispute = await disputedOrder(world);
  parties.set(dispute.order.id, dispute.pair);
  const { supplierId } = await customer.get(`/products/${productId}`);
  const idsAt = async (person, path) => (await person.get(path)).items.slice(0, 1).map(({ id }) => id);
  await world.openBankAccount();
  const bankAccount = { bankBin: '970436', account: '0000000001', name: 'SAMPLE' };
  await operator.post('/operator/adjustments', {
    userId: customer.id,
    account: 'wallet',
    amount: 100_000,
    reason: 'Sample',
  });
  const orderIds = [...parties.keys()];
  const ids = {
    orders: orderIds,
    settlements: orderIds,
    users: [customer.id, courier.id],
    couriers: [courier.id],
    products: [productId],
    suppliers: [supplierId],
    payments: [orders.find((order) => order.pendingPayment).pendingPayment.id],
    transfers: [(await operator.post('/operator/transfers', { id: customer.id, amount: AMOUNT })).id],
    withdrawals: [(await customer.post('/wallet/withdrawals', { ...bankAccount, amount: AMOUNT })).id],
    photos: [await customer.photo()],
    areas: await idsAt(operator, '/operator/areas'),
    addresses: await idsAt(customer, '/me/addresses'),
    cards: await idsAt(customer, '/me/cards'),
    track: [orders.at(-1).linkUrl.split('/').at(-1)],
  };
  const place = `${SHOP.lat},${SHOP.lng}`;
  const known = {
    ...{ orderId: orderIds, supplierId: ids.suppliers, photoId: [undefined], photos: [[]], card: [CARD] },
    ...{
      lat: [SHOP.lat],
      lng: [SHOP.lng],
      near: [place],
      at: [place],
      from: [place],
      to: [place],
      wait: [0],
    },
    ...{ phone: ['0905550142'], contactPhone: ['0905550142'], email: [undefined], code: ['123456'] },
    ...{
      amount: [AMOUNT],
      price: [AMOUNT],
      goodsActual: [AMOUNT],
      agreedTotal: [1_000_000],
      refundAmount: [undefined],
    },
    ...{ bankBin: [bankAccount.bankBin], account: [bankAccount.account, 'wallet'], userId: [customer.id] },
    id: [`FT${customer.id}`],
    paymentId: [(await customer.post('/wallet/topup', { amount: AMOUNT, method: 'transfer' })).id],
    ...{ deliverAt: [undefined], deviceKey: [undefined], stopId: [undefined] },
    problemId: [dispute.order.problems[0].id],
    net: [(await courier.get('/couriers/account')).net],
    ...{
      polygon: [AREA],
      centre: [undefined],
      radiusM: [undefined],
      stops: [[PICKUP, DROPOFF]],
      applied: ['true'],
      flagged: ['true'],
      cursor: ['f'],
      z: [1],
    },
  };
  const present = gift(productId, { note: 'Hi', gift: { design: 'tet', from: 'An', surprise: true } });
  const orderBodies = [delivery(), collect(), purchase(), present].map((body) => ({
    ...body,
    agreedTotal: 1_000_000,
  }));
  const newcomer = await world.customer();
  const callerOf = (access: string, sent: string) => {
    if (sent.startsWith('/api/bank/')) return { token: 'test-bank-secret' };
    const pair = parties.get([...parties.keys()].find((id) => sent.includes(id))) ?? { customer, courier };
    return { operator, courier: pair.courier, customer: newcomer }[access] ?? pair.customer;
  };
  return { ids, known, orderBodies, callerOf, parties, productId };
}

/** One more order, which is then the only one that a request names. */
async function focusOn(world: World, scene, request, last?: string) {
  const pair = { customer: await world.customer(500_000), courier: await world.courier() };
  let order = await pair.customer.placeAndPay(request);
  if (last) order = await pair.courier.ride(order, last);
  scene.parties.set(order.id, pair);
  scene.ids.orders = [order.id];
  scene.ids.track = [order.linkUrl?.split('/').at(-1)];
  return { ...pair, order, path: `/orders/${order.id}` };
}

/** What the routes that match need before a request can succeed. */
const NEEDS: [RegExp, (world: World, scene) => Promise<unknown>][] = [
  [
    /^\w+ \/api\/shop\//,
    async (world, scene) => {
      await focusOn(world, scene, gift(scene.productId));
      scene.ids.shop = [
        (await world.operator.post(`/operator/suppliers/${scene.ids.suppliers[0]}/link`)).token,
      ];
      Object.assign(scene.known, { answer: ['ready'], productId: [undefined] });
    },
  ],
  [
    /track\/.*\/(places|address|decline|slots)/,
    (world, scene) => focusOn(world, scene, gift(scene.productId, { stops: [], gift: { askAddress: true } })),
  ],
  [
    /^patch \/api\/orders/,
    (world, scene) =>
      focusOn(world, scene, delivery({ deliverAt: new Date(world.now() + TIMINGS.dayMs).toISOString() })),
  ],
  [/\/cash$/, (world, scene) => focusOn(world, scene, delivery(), 'accepted')],
  [
    /\/price-/,
    async (world, scene) => {
      const { courier, path } = await focusOn(world, scene, purchase(), 'accepted');
      await courier.post(`${path}/price-request`, { amount: 300_000 });
      scene.known.amount = [300_000];
    },
  ],
  [
    /\/reassign$/,
    async (world, scene) => {
      await focusOn(world, scene, delivery(), 'accepted');
      await world.wait(TIMINGS.silentMs);
    },
  ],
  [
    /\/(decision|redirect-quote)$/,
    async (world, scene) => {
      const { courier, order, path } = await focusOn(world, scene, delivery(), 'delivering');
      await courier.post(`${path}/problem`, { reason: 'Nobody answers', cantDeliver: true });
      scene.known.stopId = [order.stops[1].id];
    },
  ],
  [
    /\/claims/,
    async (world, scene) => {
      const { courier, path } = await focusOn(world, scene, delivery(), 'delivered');
      scene.known.photoId = [await courier.photo()];
      const { claims } = await courier.post(`${path}/claims`, {
        amount: 1000,
        photoId: scene.known.photoId[0],
      });
      scene.ids.claims = [claims[0].id];
    },
  ],
  [
    /\/way-back$/,
    async (world, scene) => {
      const { path } = await focusOn(world, scene, delivery(), 'delivering');
      await world.operator.post(`${path}/cancel`);
    },
  ],
  [/^post \/api\/operator\/transfers$/, async (_world, scene) => (scene.known.id = ['FT-new'])],
];

/** Every field, parameter and header of one route, spoilt in every way, one at a time. */
function* badRequests(path: string, operation, scene, dice: Dice) {
  const parameters = operation.parameters ?? [];
  const url = (spoilt?: string, bad?: string) => {
    const valueOf = ({ name, schema }, ids?) =>
      name === spoilt ? bad : ids ? dice.pick(ids) : fitting(schema, name, scene.known, dice);
    const query = parameters.filter(
      (one) => one.in === 'query' && (one.required || one.name === spoilt || dice.percent(30)),
    );
    const filled = path.replace(
      /(\w*)\/\{(\w+)\}/g,
      (_match, kind, name) =>
        `${kind}/${valueOf(
          parameters.find((one) => one.name === name),
          scene.ids[kind],
        )}`,
    );
    return `${filled}?${query.map((one) => `${one.name}=${valueOf(one)}`).join('&')}`;
  };
  const schema = operation.requestBody?.content['application/json']?.schema;
  const { at: _place, ...known } = scene.known;
  const bodies = schema?.properties?.paymentMethod ? scene.orderBodies : schema ? [undefined] : [];
  const good = (example = bodies[0]) => example ?? (schema && fitting(schema, '', known, dice));

  for (const example of bodies) {
    for (const place of placesIn(good(example))) {
      // The four kinds of order share most of their fields, and so share the work.
      const values = BAD_JSON_VALUES.filter(() => dice.percent(100 / bodies.length));
      for (const json of values) yield { url: url(), payload: spoil(good(example), place, json) };
    }
  }
  for (const { name } of parameters) {
    for (const bad of [...BAD_URL_VALUES, `1&${name}=2`])
      yield { url: url(name, bad), payload: JSON.stringify(good()) };
  }
  for (const payload of BAD_BODIES) yield { url: url(), payload };
  for (const headers of BAD_HEADERS) yield { url: url(), payload: JSON.stringify(good()), headers };
  for (let unspoilt = 0; unspoilt < 60; unspoilt += 1) yield { url: url(), payload: JSON.stringify(good()) };
}

async function watchedWorld(options = {}) {
  const errors: string[] = [];
  const logger = {
    level: 'error',
    stream: { write: (line: string) => void errors.push(line.slice(0, 400)) },
  };
  return { errors, world: await startWorld({ codes }, { logger, trustProxy: 'loopback', ...options }) };
}

it('answers bad input on every route without a 5xx', { timeout: 600_000 }, async () => {
  const { world, errors } = await watchedWorld();
  const { paths } = await world.stranger.get('/openapi.json');
  const failures: string[] = [];
  const neverReached: string[] = [];
  let scene = await setScene(world);

  for (const [path, operations] of Object.entries<object>(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const dice = new Dice(`${method} ${path}`);
      const access = /Access: (\w+)/.exec(operation.description)![1];
      const need = NEEDS.find(([routes]) => routes.test(`${method} ${path}`));
      await need?.[1](world, scene);
      let reached = false;
      for (const { url, payload, headers } of badRequests(path, operation, scene, dice)) {
        const authorization = `Bearer ${scene.callerOf(access, url + payload).token}`;
        const { statusCode, body } = await world.server.inject({
          ...{ method, url, payload },
          headers: { authorization, 'content-type': 'application/json', ...headers },
        });
        reached ||= statusCode < 300;
        if (statusCode >= 500)
          failures.push(`${method} ${url.slice(0, 200)} ${payload?.slice(0, 300)} ${body}`);
      }
      if (!reached) neverReached.push(`${method} ${path}`);
      if (method !== 'get' || need) scene = await setScene(world);
    }
  }
  expect({ failures: failures.slice(0, 10), errors: errors.slice(0, 10) }).toEqual({
    failures: [],
    errors: [],
  });
  // Elsewhere the requests were near enough to right to succeed. These need a code, an empty wallet and a file.
  expect(neverReached.sort()).toEqual(['delete /api/me', 'post /api/auth/verify', 'post /api/photos']);
});

it('answers broken images and uploads without a 5xx', async () => {
  const { world, errors } = await watchedWorld();
  const customer = await world.customer();
  const dice = new Dice('images');
  const statuses = new Set<number>();
  const raw = Buffer.from(Array.from({ length: 24 * 24 * 3 }, () => dice.between(0, 255)));
  for (const format of ['jpeg', 'png', 'webp', 'avif', 'gif', 'tiff'] as const) {
    const whole = await sharp(raw, { raw: { width: 24, height: 24, channels: 3 } })
      .withMetadata()
      .toFormat(format)
      .toBuffer();
    for (let round = 0; round < 30; round += 1) {
      const broken = Buffer.from(dice.percent(30) ? whole.subarray(0, dice.between(0, whole.length)) : whole);
      for (let flip = 0; flip < 3; flip += 1)
        broken[dice.between(0, dice.pick([40, whole.length]))] = dice.between(0, 255);
      statuses.add((await customer.upload(broken)).status);
    }
  }
  const part = (disposition: string) =>
    `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\nbytes\r\n`;
  const file = part('name="file"; filename="a.jpg"');
  const endings = ['', '--x--\r\n'];
  for (const parts of [
    '',
    file,
    file + file,
    part('name="__proto__"') + file,
    part('name="a"').repeat(50),
    part(''),
  ]) {
    for (const ending of endings) {
      const headers = { 'content-type': 'multipart/form-data; boundary=x' };
      statuses.add((await customer.call('POST', '/photos', Buffer.from(parts + ending), headers)).status);
    }
  }
  expect({ statuses: [...statuses].sort(), errors }).toEqual({ statuses: [200, 400, 413], errors: [] });
});

it("answers odd paths, methods and headers for the web app's files without a 5xx", async () => {
  const webDir = emptyFolder();
  writeFileSync(join(webDir, 'index.html'), '<!doctype html>');
  const { world, errors } = await watchedWorld({ webDir });
  // Over a socket, since `inject` would tidy the path.
  const origin = await world.server.listen({ host: '127.0.0.1', port: 0 });
  const statusOf = (options: object) =>
    new Promise<number>((resolve, reject) => {
      httpRequest(origin, options, (reply) => resolve(reply.resume().statusCode!))
        .on('error', reject)
        .end();
    });
  const paths = [...BAD_URL_VALUES, '/', '..', '../..', '\\', 'index.html/x', 'x/'.repeat(3000), '?%'];
  const requests = [
    ...['/', '//', '/assets/', '/api/'].flatMap((start) => paths.map((path) => ({ path: start + path }))),
    ...['/', '/screen', '/api/health'].flatMap((path) => [
      ...BAD_HEADERS.map((headers) => ({ path, headers })),
      ...['HEAD', 'POST', 'PUT', 'OPTIONS', 'TRACE', 'PROPFIND'].map((method) => ({ path, method })),
    ]),
  ];
  const failures = [];
  for (const options of requests) {
    if ((await statusOf(options)) >= 500) failures.push(JSON.stringify(options).slice(0, 80));
  }
  expect({ failures, errors }).toEqual({ failures: [], errors: [] });
  expect(await statusOf({ path: `/${'x'.repeat(16 * 1024)}` })).toBe(431);
});
