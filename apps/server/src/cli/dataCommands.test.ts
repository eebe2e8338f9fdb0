import { readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { SOURCE_FILE } from '../city/import/keptSource';
import { MAP_FILE } from '../city/mapFile';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import { auditBooks } from '../testing/books';
import { emptyPostgres, postgresUrl } from '../testing/databases';
import { emptyFolder } from '../testing/folders';
import { makeHistory, readHistory } from '../testing/history';
import { CARD, Person } from '../testing/person';
import { runErrand } from '../testing/program';
import { startWorld } from '../testing/world';
import { DATABASE_FILE } from './installation';

async function worldIn(folder: string) {
  const db = await openSqlite(join(folder, DATABASE_FILE));
  onTestFinished(db.close);
  return startWorld({ db, codes: { kind: 'sent' } });
}

async function installationWithHistory() {
  const DATA_DIR = emptyFolder();
  const world = await worldIn(DATA_DIR);
  const people = await makeHistory(world);
  const run = (...args: string[]) => runErrand(args, { DATA_DIR }).ended;
  const peopleOn = ({ server }) =>
    Object.fromEntries(
      ['operator', 'customer', 'courier'].map((role) => [role, new Person(server, people[role].token)]),
    );
  return { DATA_DIR, world, people, run, peopleOn, told: await readHistory(people) };
}

const refusal = (words: string) => ({ code: 1, output: expect.stringContaining(words) });

describe('errand backup', () => {
  it('takes one moment of a busy installation, with its map, for its owner alone', async () => {
    const { DATA_DIR, world, run, peopleOn, told } = await installationWithHistory();
    for (const name of [MAP_FILE, SOURCE_FILE]) writeFileSync(join(DATA_DIR, name), name);
    const savers = await Promise.all(Array.from({ length: 4 }, () => world.customer(10_000)));
    const takenBefore = world.bank.taken;
    let busy = true;
    const load = savers.map(async (saver) => {
      for (let n = 0; busy && n < 20_000; n += 1)
        await saver.post('/wallet/topup', { amount: 10_000, card: CARD });
    });
    const folder = join(emptyFolder(), 'backup');
    const outcome = await run('backup', folder);
    busy = false;
    await Promise.all(load);
    expect(outcome.code).toBe(0);
    expect(['.', ...readdirSync(folder)].map((name) => statSync(join(folder, name)).mode & 0o777)).toEqual([
      0o700, 0o600, 0o600, 0o600,
    ]);
    for (const name of [MAP_FILE, SOURCE_FILE]) expect(readFileSync(join(folder, name), 'utf8')).toBe(name);

    const restored = await worldIn(folder);
    const { '/operator/users': _savers, ...unchanged } = told;
    expect(await readHistory(peopleOn(restored))).toMatchObject(unchanged);
    const { read } = restored.services.db;
    const charges = await read.selectFrom('charges').select('amount').where('status', '=', 'done').execute();
    const cardsCharged = charges.reduce((sum, { amount }) => sum + amount, 0);
    expect(cardsCharged).toBeGreaterThan(takenBefore);
    expect(cardsCharged).toBeLessThan(world.bank.taken);
    const firstStock = { [told['/products'].items[0].id]: 5 };
    await auditBooks(restored.services, { cardsCharged, firstStock });
  });

  it('overwrites nothing, and makes no backup of nothing', async () => {
    const { DATA_DIR, run } = await installationWithHistory();
    const folder = emptyFolder();
    writeFileSync(join(folder, DATABASE_FILE), 'an older backup');
    expect(await run('backup', folder)).toEqual(refusal('is not empty'));
    expect(readFileSync(join(folder, DATABASE_FILE), 'utf8')).toBe('an older backup');
    const backUp = (env) => runErrand(['backup', emptyFolder()], env).ended;
    expect(await backUp({ DATA_DIR: emptyFolder() })).toEqual(refusal('no database'));
    expect(await backUp({ DATA_DIR, DATABASE_URL: 'postgres://127.0.0.1/unused' })).toEqual(
      refusal('pg_dump'),
    );
  });
});

describe.runIf(postgresUrl)('errand copy-to', () => {
  async function emptyTarget() {
    const url = await emptyPostgres();
    const client = new pg.Client(url);
    await client.connect();
    onTestFinished(() => client.end());
    const rows = async (query: string) => (await client.query(query)).rows;
    return { url, rows, tables: () => rows(`select tablename from pg_tables where schemaname = 'public'`) };
  }

  it('moves every row, so that the same tokens read the same orders, balances and photos', async () => {
    const { DATA_DIR, world, people, run, peopleOn } = await installationWithHistory();
    const { customer, courier, orders } = people;
    await customer.post(`/orders/${orders[2].id}/messages`, { text: 'Sample message' });
    await courier.ride(await courier.order(orders[2]), 'delivered');
    await courier.step(orders[3], 'accepted');
    await courier.post(`/orders/${orders[3].id}/release`, { reason: 'Rain' });
    await customer.post('/wallet/withdrawals', {
      amount: 10_000,
      bankBin: '970436',
      account: '1',
      name: 'A',
    });
    const feed = new Person(world.server, world.services.bankSecret);
    await feed.post('/bank/transfers', { id: 'sample', amount: 50_000, memo: 'Sample' });
    await world.wait(0);
    // More rows than one batch holds.
    for (let n = 0; n < 25; n += 1) await people.customer.photo();
    const told = await readHistory(people);
    await world.services.db.close();
    const { url, rows } = await emptyTarget();
    expect(await run('copy-to', url)).toMatchObject({ code: 0 });

    const file = new Sqlite(join(DATA_DIR, DATABASE_FILE));
    onTestFinished(() => void file.close());
    const tables = file.prepare(
      `select name from sqlite_schema where type = 'table' and name not like 'kysely%'`,
    );
    const sorted = (list: unknown[]) => list.map((row) => JSON.stringify(row)).sort();
    for (const table of tables.pluck().all()) {
      const all = `select * from "${table}"`;
      expect(file.prepare(all).get(), `a sample row in ${table}`).toBeDefined();
      expect(sorted(await rows(all)), all).toEqual(sorted(file.prepare(all).all()));
    }

    const db = await openPostgres(url);
    onTestFinished(db.close);
    expect(await readHistory(peopleOn(await startWorld({ db })))).toEqual(told);
  });

  it('leaves the target as it was if the source is in use, a row fails, or it is not empty', async () => {
    const { world, run, DATA_DIR } = await installationWithHistory();
    const { url, rows, tables } = await emptyTarget();
    expect(await run('copy-to', url)).toEqual(refusal('Stop its server'));

    await world.services.db.close();
    new Sqlite(join(DATA_DIR, DATABASE_FILE)).exec(`update photos set "createdAt" = 'never'`).close();
    expect(await run('copy-to', url)).toEqual(refusal('Nothing was copied'));
    expect(await tables()).toEqual([]);

    await rows('create table guests (name text)');
    expect(await run('copy-to', url)).toEqual(refusal('is not empty'));
    expect(await tables()).toEqual([{ tablename: 'guests' }]);
  });
});
