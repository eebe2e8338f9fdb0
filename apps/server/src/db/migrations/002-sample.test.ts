import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { hasEnded, isOnTheRoad } from '@errand/core';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, SqliteDialect, sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { auditBooks } from '../../testing/books';
import { emptyPostgres, postgresUrl } from '../../testing/databases';
import { emptyFolder } from '../../testing/folders';
import { CARD, Person } from '../../testing/person';
import { SHOP } from '../../testing/requests';
import { startWorld } from '../../testing/world';
import { connectPatiently, openPostgres } from '../postgres';
import { openSqlite } from '../sqlite';
import { firstSchema } from './001-first-schema';
import { addressDirections } from './002-address-directions';
import released from './002-sample.json';

const ROWS = readFileSync(new URL('002-sample.sql', import.meta.url), 'utf8');

async function migrateAsReleased(db, dialect) {
  const migrations = {
    '001-first-schema': firstSchema(dialect),
    '002-address-directions': addressDirections,
  };
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  expect(error).toBeUndefined();
}

async function openReleased() {
  if (postgresUrl) {
    const url = await emptyPostgres();
    const old = connectPatiently(url);
    await migrateAsReleased(old, 'postgres');
    await sql.raw(ROWS.replace(/X'([0-9a-f]+)'\)/g, "'\\x$1')")).execute(old);
    await old.destroy();
    return openPostgres(url);
  }
  const path = join(emptyFolder(), 'errand.sqlite');
  const file = new Sqlite(path);
  await migrateAsReleased(new Kysely({ dialect: new SqliteDialect({ database: file }) }), 'sqlite');
  file.exec(ROWS).close();
  return openSqlite(path);
}

async function upgradedWorld() {
  const db = await openReleased();
  onTestFinished(() => db.close());
  const world = await startWorld({ db, publicUrl: 'https://errand.example' });
  world.skip(released.now - world.now());
  const people = Object.fromEntries(
    Object.entries(released.people).map(([label, { id, token }]) => [
      label,
      Object.assign(new Person(world.server, token), { id }),
    ]),
  );
  const withId = (id: string) => Object.values(people).find((person) => person.id === id);
  const audit = () =>
    auditBooks(world.services, {
      cardsCharged: released.cardsCharged + world.bank.taken,
      firstStock: released.firstStock,
    });
  return {
    world,
    people,
    withId,
    audit,
    order: (label: string) => people.operator.order({ id: released.orderIds[label] }),
  };
}

/** Signed paths and hosts are of the moment. */
const lasting = (told: unknown) =>
  JSON.parse(
    JSON.stringify(told)
      .replace(/\?until=[^"]+/g, '')
      .replace(/"https?:\/\/[^/"]+\/track/g, '"/track'),
  );

it('tells everyone what the release told them, but for the cash that couriers hold', async () => {
  const { people, withId, audit, order } = await upgradedWorld();
  await audit();

  for (const [label, before] of Object.entries(released.orders)) {
    const reader = before.customer ? withId(before.customerId) : people.operator;
    if (label === 'of-deleted-customer') continue;
    expect(lasting(await reader.order(before)), label).toMatchObject(lasting(before));
  }
  for (const [label, before] of Object.entries(released.wallets)) {
    const { balance, items } = await people[label].get('/wallet?limit=100');
    expect({ balance, items }, label).toMatchObject({ balance: before.balance, items: before.items });
  }
  expect((await people.operator.get('/operator/settlements?limit=100')).items).toMatchObject(
    released.settlements,
  );
  for (const [label, before] of Object.entries(released.courierAccounts)) {
    const { net, items } = await people[label].get('/couriers/account?limit=100');
    const inHand = released.settlements.filter(
      ({ courierId, status }) => courierId === people[label].id && status !== 'returned',
    );
    expect(net, label).toBe(inHand.reduce((sum, { amount }) => sum + amount, before.net));
    for (const { orderId, kind, amount, settledAt } of before.items) {
      const entry = items.find((entry) => entry.orderId === orderId && entry.kind === kind);
      expect([entry.amount, entry.settledAt], label).toEqual([amount, settledAt]);
    }
  }

  const erased = await order('of-deleted-customer');
  expect(
    [erased.review.comment, ...erased.problems.map(({ reason }) => reason || undefined)].filter(Boolean),
  ).toEqual([]);
  expect((await order('of-deleted-courier')).courier.phone).toBeUndefined();
  const { items } = await people.operator.get('/operator/users?limit=100');
  expect(items.filter(({ deleted }) => deleted)).toMatchObject([
    { id: released.people['deleted-customer'].id },
  ]);
});

it('repeats nothing for a key that the release took', async () => {
  const { people, audit } = await upgradedWorld();
  const books = await people.operator.get('/operator/books');
  for (const { who, path, key, body } of released.keyedRequests) {
    if (who !== 'deleted-customer') await people[who].post(path, body, key);
  }
  expect(await people.operator.get('/operator/books')).toEqual(books);
  await audit();
});

it('finishes every order that was unfinished, and all money that was open', async () => {
  const { world, people, withId, audit, order } = await upgradedWorld();
  const { operator } = people;
  await world.wait(0);
  const free = people['settled-courier'];
  await free.post('/couriers/online', { online: true, ...SHOP });

  for (const label of Object.keys(released.orderIds)) {
    let job = await order(label);
    if (job.status === 'draft' && !job.pendingPayment) {
      await withId(job.customerId).post('/payments', { orderId: job.id, method: 'wallet' });
      job = await order(label);
    }
    if (label === 'cant-deliver') {
      await withId(job.customerId).post(`/orders/${job.id}/decision`, {
        stopId: job.stops.at(-1).id,
        choice: 'return',
      });
    }
    if (job.status !== 'draft' && !hasEnded(job.status)) {
      const courier = isOnTheRoad(job.status) ? withId(job.courierId) : free;
      const amounts = { goodsActual: job.goodsEstimate || undefined, collectedAmount: job.collectAmount };
      await courier.ride(job, label === 'cant-deliver' ? 'failed' : 'delivered', amounts);
    }
    job = await order(label);
    for (const { id, status } of job.claims) {
      if (status === 'open')
        await operator.post(`/operator/orders/${job.id}/claims/${id}`, {
          decision: 'book',
          reason: 'Sample',
        });
    }
    const { settlement, amountDue } = await order(label);
    if (settlement?.left)
      await operator.post(`/operator/settlements/${job.id}/return`, {
        via: 'wallet',
        amount: settlement.left,
      });
    if (amountDue)
      await withId(job.customerId).post('/payments', { orderId: job.id, method: 'card', card: CARD });
  }

  // The gateway never saw the two pending charges, so they are voided, and the draft that waited for one expires.
  for (const _round of [1, 2]) await world.wait(31 * 60_000);
  expect((await operator.get('/operator/orders?scope=active')).items).toEqual([]);
  const open = (await operator.get('/operator/books')).accounts.filter(({ kind }) =>
    ['order', 'due', 'collected'].includes(kind),
  );
  expect(open.map(({ balance }) => balance)).toEqual([0, 0, 0]);
  await audit();
});

it('finds a released order by its code and by its contacts', async () => {
  const { people, order } = await upgradedWorld();
  const { id, stops } = await order('delivery-delivered');
  const { contactName, contactPhone } = stops.at(-1);
  for (const q of [id.slice(-6), contactName, contactPhone]) {
    const { items } = await people.operator.get(
      `/operator/orders?${new URLSearchParams({ q, limit: '100' })}`,
    );
    expect(
      items.map((found) => found.id),
      q,
    ).toContain(id);
  }
});
