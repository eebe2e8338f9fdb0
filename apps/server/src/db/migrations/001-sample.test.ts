import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { auditBooks } from '../../testing/books';
import { emptyFolder } from '../../testing/folders';
import { readHistory } from '../../testing/history';
import { Person } from '../../testing/person';
import { startWorld } from '../../testing/world';
import { openSqlite } from '../sqlite';

async function migratedSample() {
  const path = join(emptyFolder(), 'errand.sqlite');
  new Sqlite(path).exec(readFileSync(new URL('001-sample.sql', import.meta.url), 'utf8')).close();
  const db = await openSqlite(path);
  onTestFinished(db.close);
  return db;
}

it('gives an old database the schema of a new one, so no released migration was edited', async () => {
  const fresh = await openSqlite(':memory:');
  onTestFinished(fresh.close);
  const schemaOf = async ({ read }) => {
    const rows = await read.selectFrom('sqlite_schema').select('sql').orderBy('name').execute();
    return rows.map(({ sql }) => sql?.replace(/\s/g, ''));
  };
  expect(await schemaOf(await migratedSample())).toEqual(await schemaOf(fresh));
});

// The world also holds every reply to its route's schema, which is what finds a stored order in an outdated shape.
it('migrates a database of the first schema, reads it whole and carries on', async () => {
  const db = await migratedSample();
  const { server, services } = await startWorld({ db });
  const [operator, customer, courier] = ['operator', 'customer', 'courier'].map(
    (role) => new Person(server, `sample-${role}`),
  );

  const told = await readHistory({ operator, customer, courier });
  const orders = told['/orders'].items.toReversed();
  expect(orders).toMatchObject([
    { type: 'gift', status: 'delivered', note: 'Chúc mừng 🎁', thanks: 'Cảm ơn', review: { stars: 5 } },
    { type: 'collect', status: 'delivered', settlement: { status: 'returned', amount: 200_000 } },
    { type: 'purchase', status: 'delivering', goodsActual: 290_000, amountDue: 90_000, flagged: true },
    { type: 'shop', status: 'searching', total: 285_000 },
    { type: 'delivery', status: 'cancelled', endCause: 'customer' },
    { type: 'delivery', status: 'draft', pendingPayment: { confirmUrl: expect.any(String) } },
  ]);
  expect(told).toMatchObject({
    '/wallet': { balance: 670_000, items: { length: 8 } },
    '/me/addresses': { items: [{ label: 'Nhà' }] },
    '/me/cards': { items: [{ last4: '4242' }] },
    '/events': { items: { length: 6 } },
    '/products': { items: [{ name: 'Trà sen', stock: 4, available: 3 }] },
    '/couriers/me': { jobId: orders[2].id },
    '/couriers/jobs': { items: [{ id: orders[3].id }] },
    '/couriers/account': { net: -125_000 },
    [new URL(orders[0].linkUrl).pathname]: { status: 'delivered', thanked: true },
  });
  expect(Object.values(told.photos).map(({ status }) => status)).toEqual(Array(7).fill(200));

  await courier.ride(orders[2], 'delivered');
  await customer.post('/payments', { orderId: orders[2].id, method: 'wallet' });
  await customer.post(`/orders/${orders[3].id}/cancel`);
  const firstStock = { [told['/products'].items[0].id]: 5 };
  await auditBooks(services, { cardsCharged: 1_285_000, firstStock });
});
