import { expect, test } from 'vitest';
import { testDatabase } from '../testing/databases';
import { firstValueOf } from './meta';
import { openSqlite } from './sqlite';

test('a failed transaction undoes its own work and signals, and no one else’s', async () => {
  const db = await testDatabase();
  const woken: string[] = [];
  const keys = Array.from({ length: 150 }, (_, index) => `key ${index}`);
  const lastWoken = new Promise<void>((resolve) => db.signals.listen('last', resolve));
  for (const key of keys) db.signals.listen(key, () => woken.push(key));

  const outcomes = await Promise.allSettled(
    keys.map((key, index) =>
      db.transact(async ({ sql, signal }) => {
        await sql.insertInto('meta').values({ key, value: '' }).execute();
        signal(key);
        if (index % 3 === 0) throw new Error('Refused');
      }),
    ),
  );
  await db.transact(async ({ signal }) => signal('last'));
  await lastWoken;

  const kept = keys.filter((_, index) => index % 3 !== 0).sort();
  expect(keys.filter((_, index) => outcomes[index]!.status === 'fulfilled').sort()).toEqual(kept);
  const stored = await db.read.selectFrom('meta').select('key').where('key', 'like', 'key %').execute();
  expect(stored.map((row) => row.key).sort()).toEqual(kept);
  expect(woken.sort()).toEqual(kept);
});

test('a read never sees work that is then undone', async () => {
  const db = await testDatabase();
  const undone = db.transact(async ({ sql }) => {
    await sql.insertInto('meta').values({ key: 'ghost', value: '' }).execute();
    await sql.selectFrom('meta').selectAll().execute();
    throw new Error('Refused');
  });
  let over = false;
  void undone.catch(() => (over = true));
  while (!over) {
    expect(await db.read.selectFrom('meta').selectAll().where('key', '=', 'ghost').execute()).toEqual([]);
    await new Promise(setImmediate);
  }
});

test('on SQLite, a transaction inside another fails at once and does not hang', async () => {
  const db = await openSqlite(':memory:');
  await expect(db.transact(() => firstValueOf(db, 'inner', ''))).rejects.toThrow('inside another');
  expect(await firstValueOf(db, 'later', 'works')).toBe('works');
  await db.close();
});
