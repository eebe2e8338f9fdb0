import { join } from 'node:path';
import { LIMITS } from '@errand/core';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startDatabaseLink } from '../testing/databaseLink';
import { emptyPostgres, postgresUrl } from '../testing/databases';
import { emptyFolder } from '../testing/folders';
import { delivery } from '../testing/requests';
import { startWorld } from '../testing/world';
import { openPostgres } from './postgres';
import { prepared } from './prepared';
import { openSqlite } from './sqlite';
import type { Tables } from './tables';

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };
/** Long enough for a read to note that its session was used. */
const TWO_HOURS = 2 * 3_600_000;

describe('SQLite', () => {
  async function worldInFile() {
    const path = join(emptyFolder(), 'errand.sqlite');
    const db = await openSqlite(path);
    onTestFinished(db.close);
    const world = await startWorld({ db });
    return { path, world, customer: await world.customer(), run: (text) => sql.raw(text).execute(db.read) };
  }

  it('with no room left fails health and writes, answers reads, and recovers', async () => {
    const { world, customer, run } = await worldInFile();
    const health = async () => (await world.stranger.call('GET', '/health')).status;
    expect(await health()).toBe(200);
    await run('pragma max_page_count = 1');
    const order = { ...delivery({ note: '📦'.repeat(LIMITS.noteCharacters) }), agreedTotal: 35_000 };
    const replies = [];
    while (replies.length < LIMITS.activeOrders) replies.push(await customer.call('POST', '/orders', order));
    expect(replies.at(-1)).toMatchObject(UNAVAILABLE);
    expect(await health()).toBe(503);
    const { items } = await customer.get('/orders');
    expect(items).toHaveLength(replies.filter(({ status }) => status === 200).length);

    await run('pragma max_page_count = 100000');
    await expect.poll(health, { timeout: 10_000 }).toBe(200);
    await customer.post('/orders', order);
  });

  it('that takes no write at all still answers a read that would have noted its session', async () => {
    const { world, customer, run } = await worldInFile();
    await run('pragma query_only = on');
    world.skip(TWO_HOURS);
    expect((await customer.call('GET', '/me')).status).toBe(200);
    expect(await world.stranger.call('GET', '/health')).toMatchObject(UNAVAILABLE);
  });

  it("makes only writes wait for another process's lock", async () => {
    const { path, world, customer, run } = await worldInFile();
    // Any waiting that SQLite did itself would stop the reads below for that long.
    expect((await run('pragma busy_timeout')).rows).toEqual([{ timeout: 0 }]);
    const other = new Sqlite(path).exec('BEGIN IMMEDIATE');
    const renamed = vi.fn();
    const renaming = customer.patch('/me', { name: 'Linh' }).then(renamed);
    world.skip(TWO_HOURS);
    for (const path of ['/me', '/orders', '/config', '/health']) await customer.get(path);
    expect(renamed).not.toHaveBeenCalled();
    other.close();
    await renaming;
    expect((await customer.get('/me')).name).toBe('Linh');
  });
});

describe.runIf(postgresUrl)('PostgreSQL', () => {
  async function linked(patience?: Parameters<typeof openPostgres>[1]) {
    const link = await startDatabaseLink(await emptyPostgres());
    onTestFinished(link.close);
    const db = await openPostgres(link.url, patience);
    onTestFinished(db.close);
    return { link, db };
  }
  const insertMeta = prepared((db, row: Tables['meta']) => db.insertInto('meta').values(row));

  it('that falls silent gives 503 to reads, writes and health, and then serves again', async () => {
    const { link, db } = await linked({ connectionTimeoutMillis: 2000, query_timeout: 2000 });
    const customer = await (await startWorld({ db })).customer();
    link.silent = true;
    const calls = [
      ['GET', '/orders'],
      ['GET', '/health'],
      ['POST', '/auth/verify', { phone: '0905550142', code: '123456' }],
    ];
    const replies = await Promise.all([...calls, ...calls].map((call) => customer.call(...call)));
    for (const reply of replies) expect(reply).toMatchObject(UNAVAILABLE);
    link.silent = false;
    await expect
      .poll(async () => (await customer.call('GET', '/health')).status, { timeout: 10_000 })
      .toBe(200);
    await customer.place(delivery());
  });

  it('is greeted with no startup parameter that a pooler would refuse', async () => {
    const { link, db } = await linked();
    const { rows } = await db.transact((inner) =>
      sql`show idle_in_transaction_session_timeout`.execute(inner.sql),
    );
    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
    const names = link.greetings.flatMap((text) =>
      text
        .slice(8, -2)
        .split('\0')
        .filter((_, index) => index % 2 === 0),
    );
    expect([...new Set(names)].sort()).toEqual(['client_encoding', 'database', 'user']);
  });

  it('fails a transaction, in its own words, for a write that was not waited for', async () => {
    const { db } = await linked();
    const signalled = vi.fn();
    db.signals.listen('topic', signalled);
    for (const readsAfter of [true, false]) {
      const twice = db.transact(async (inner) => {
        await insertMeta(inner.sql, { key: 'twice', value: '' });
        await insertMeta(inner.sql, { key: 'twice', value: '' });
        inner.signal('topic');
        if (readsAfter) await inner.sql.selectFrom('meta').selectAll().execute();
      });
      await expect(twice).rejects.toThrow('duplicate key');
    }
    expect(await db.read.selectFrom('meta').selectAll().where('key', '=', 'twice').execute()).toEqual([]);
    expect(signalled).not.toHaveBeenCalled();
  });

  it("lets an order commit while a nearby courier's events are locked, and tells him afterwards", async () => {
    const { db } = await linked();
    const world = await startWorld({ db });
    const [customer, courier] = [await world.customer(), await world.courier()];
    const { cursor } = await courier.get('/events');
    let placing;
    await db.transact(async (inner) => {
      await inner.sql
        .updateTable('eventCursors')
        .set({ seq: cursor })
        .where('userId', '=', courier.id)
        .execute();
      placing = Promise.all([customer.place(delivery()), customer.place(delivery())]);
      await expect.poll(async () => (await customer.get('/orders')).items, { timeout: 5000 }).toHaveLength(2);
    });
    await placing;
    expect((await courier.get(`/events?since=${cursor}`)).items).toMatchObject([
      { kind: 'job', seq: cursor + 1 },
      { kind: 'job', seq: cursor + 2 },
    ]);
  });

  it('sends reads that come together in one packet, and fails only the one that is at fault', async () => {
    const { link, db } = await linked();
    const divide = prepared((inner, { by }) => inner.selectNoFrom(sql`12 / ${by}::int`.as('share')));
    link.sent.length = 0;
    const outcomes = await Promise.allSettled([3, 0, 4].map((by) => divide(db.read, { by })));
    expect(outcomes.map(({ value, reason }) => value?.[0].share ?? reason.message)).toEqual([
      4,
      'division by zero',
      3,
    ]);
    expect(link.sent).toHaveLength(1);
  });

  it('compiles a prepared query once for all transactions, which wait for none of their writes', async () => {
    const { link, db } = await linked();
    const build = vi.fn((inner, row) => inner.insertInto('meta').values(row));
    const insert = prepared(build);
    await db.transact((inner) => insert(inner.sql, { key: 'first', value: '' }));
    link.sent.length = 0;
    await db.transact(async (inner) => {
      await inner.lock(() => inner.sql.selectFrom('meta').select('key'));
      await insert(inner.sql, { key: 'second', value: '' });
      inner.signal('topic');
      // The link runs in this process, so it has had no turn unless an answer was awaited.
      expect(link.sent).toEqual([]);
    });
    expect(build).toHaveBeenCalledOnce();
    // Inside the transaction, a notification would take a lock that all of them share.
    await vi.waitFor(() => expect(link.sent.join()).toMatch(/commit.*pg_notify/s));
  });
});
