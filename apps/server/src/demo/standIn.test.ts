import { OCCASIONS, SANDBOX_CARDS, TIMINGS, isServed } from '@errand/core';
import { expect, onTestFinished, test } from 'vitest';
import { landmarks } from '../city/places/landmarks';
import type { Database } from '../db/database';
import { testDatabase } from '../testing/databases';
import { CARD, Person } from '../testing/person';
import { delivery } from '../testing/requests';
import { sandboxGateway } from './sandboxGateway';
import { buildStandIn } from './standIn';

const SAMPLE_BALANCE = 2_000_000;

async function startStandIn(given?: Database) {
  const db = given ?? (await testDatabase());
  const { server } = await buildStandIn({ db });
  onTestFinished(() => server.close());
  const stranger = new Person(server);
  const signIn = (phone: string) => stranger.post('/auth/verify', { phone, code: '135790' });
  const customer = new Person(server, (await signIn('0900000004')).token);
  return {
    db,
    server,
    stranger,
    customer,
    signIn,
    advance: (advanceMs: number) => stranger.post('/test/clock', { advanceMs }),
    topUp: (number: string) =>
      customer.call('POST', '/wallet/topup', { amount: 50_000, card: { ...CARD, number, save: true } }),
    answer: (url: string, decision: string) =>
      server.inject({
        method: 'POST',
        url,
        payload: `decision=${decision}`,
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
      }),
  };
}

test('the sample accounts have their roles, and the area holds the centre, every landmark and supplier', async () => {
  const { stranger, customer, signIn } = await startStandIn();
  const roles = [];
  for (const last of [1, 2, 3, 4]) roles.push((await signIn(`090000000${last}`)).user.role);
  expect(roles).toEqual(['operator', 'courier', 'courier', 'customer']);
  expect(await customer.get('/wallet')).toMatchObject({
    balance: SAMPLE_BALANCE,
    items: [{ amount: SAMPLE_BALANCE }],
  });
  expect(await customer.events()).toEqual([]);

  const { areas } = await stranger.get('/config');
  const corners = [10.74, 10.82].flatMap((lat) => [106.65, 106.72].map((lng) => ({ lat, lng })));
  const suppliers = (await customer.get('/products?limit=100')).items.map(({ supplier }) => supplier);
  expect(isServed([...corners, ...landmarks, ...suppliers], areas)).toBe(true);
  expect(isServed([{ lat: 11, lng: 106.7 }], areas)).toBe(false);
});

test('the sample products have pictures, gifts for each occasion, and a tea that is no gift', async () => {
  const { stranger, customer } = await startStandIn();
  const search = async (query: string) => (await customer.get(`/products?limit=100&${query}`)).items;
  for (const { photos } of await search('')) {
    expect((await stranger.call('GET', photos[0].replace('/api', ''))).headers['content-type']).toBe(
      'image/webp',
    );
  }
  for (const occasion of OCCASIONS) expect((await search(`tags=gift,${occasion}`)).length).toBeGreaterThan(3);
  const teas = await search('q=tea');
  expect(teas).toEqual(await search('q=tea&tags=tea'));
  expect(await search('q=tea&tags=gift')).toHaveLength(teas.length - 1);
  expect(await search('q=steak')).toMatchObject([{ giftable: false }]);
});

test('a second start adds nothing, and undoes nothing', async () => {
  const first = await startStandIn();
  await first.customer.placeAndPay(delivery({ paymentMethod: 'wallet' }));
  const { customer } = await startStandIn(first.db);
  expect(await customer.balance()).toBe(SAMPLE_BALANCE - 35_000);
  expect(await customer.get('/me/addresses')).toMatchObject({ items: { length: 2 } });
  expect((await customer.get('/products?q=steak')).items).toHaveLength(1);
});

test('moving the clock runs what falls due before it answers', async () => {
  const { customer, stranger, advance } = await startStandIn();
  const order = await customer.place(delivery());
  await advance(TIMINGS.searchMs / 2);
  expect((await customer.order(order)).status).toBe('searching');
  await advance(TIMINGS.searchMs / 2);
  expect((await customer.order(order)).status).toBe('failed');
  expect(await stranger.attempt('/test/clock', { advanceMs: -1 })).toBe('invalid_input');
});

test('each sandbox card does as it says, and its number is not kept', async () => {
  const { db, customer, topUp } = await startStandIn();
  expect((await topUp(SANDBOX_CARDS.succeeds)).body.status).toBe('done');
  expect((await topUp(SANDBOX_CARDS.declined)).body.code).toBe('card_declined');
  expect((await topUp(SANDBOX_CARDS.noFunds)).body.code).toBe('insufficient_funds');
  expect((await topUp('5555555555554444')).body.code).toBe('card_declined');
  expect(await customer.balance()).toBe(SAMPLE_BALANCE + 50_000);
  const books = await db.read.selectFrom('meta').select('value').where('key', 'like', 'sandbox%').execute();
  expect(books).toHaveLength(4);
  expect(JSON.stringify(books)).not.toMatch(new RegExp(`\\d{12}|${CARD.cvc}`));
});

test('a charge whose reply was lost counts once, after a restart', async () => {
  const first = await startStandIn();
  expect((await first.topUp(SANDBOX_CARDS.replyLost)).body.status).toBe('pending');
  await first.server.close();
  const { customer, advance } = await startStandIn(first.db);
  for (const ms of [60_000, 60_000]) await advance(ms);
  expect(await customer.balance()).toBe(SAMPLE_BALANCE + 50_000);
});

test("the bank's page approves or declines once, and the saved card asks again", async () => {
  const { db, server, customer, topUp, answer, advance } = await startStandIn();
  const { confirmUrl } = (await topUp(SANDBOX_CARDS.asksBank)).body;
  expect((await server.inject(confirmUrl)).body).toMatch(/50\.000.*Approve.*Decline/s);
  expect((await answer(confirmUrl, 'approve')).headers.location).toBe(confirmUrl);
  await answer(confirmUrl, 'decline');
  expect((await server.inject(confirmUrl)).body).toContain('Payment approved');
  await advance(5000);

  const { id: savedId } = await db.read.selectFrom('savedCards').select('id').executeTakeFirstOrThrow();
  const again = await customer.post('/wallet/topup', { amount: 70_000, card: { savedId } });
  await answer(again.confirmUrl, 'decline');
  await advance(5000);
  expect((await customer.get(`/payments/${again.id}`)).error).toBe('card_not_confirmed');
  expect(await customer.balance()).toBe(SAMPLE_BALANCE + 50_000);
  expect((await server.inject('/api/sandbox/confirm/none')).statusCode).toBe(404);
});

test('a voided key is never charged, and a done charge cannot be voided', async () => {
  const gateway = sandboxGateway(await testDatabase());
  const charge = (key: string, number: string) =>
    gateway.charge({ key, amount: 1000, card: { ...CARD, number } });
  expect(await gateway.lookUp('unseen')).toEqual({ status: 'not_found' });
  await gateway.void('unseen');
  expect(await charge('unseen', SANDBOX_CARDS.succeeds)).toEqual({ status: 'voided' });

  await charge('waiting', SANDBOX_CARDS.asksBank);
  await gateway.void('waiting');
  await gateway.confirm('waiting', true);
  expect(await gateway.lookUp('waiting')).toEqual({ status: 'voided' });

  await charge('paid', SANDBOX_CARDS.succeeds);
  expect((await gateway.void('paid')).status).toBe('done');
});
