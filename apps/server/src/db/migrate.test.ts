import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { emptyPostgres, postgresUrl } from '../testing/databases';
import { emptyFolder } from '../testing/folders';
import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

async function migrateFurther(db: Database) {
  await db.transact((tx) =>
    sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`.execute(tx.sql),
  );
  await db.close();
}

it('refuses a SQLite file of a newer program, and changes no byte', async () => {
  const path = join(emptyFolder(), 'errand.sqlite');
  await migrateFurther(await openSqlite(path));
  const before = readFileSync(path);
  await expect(openSqlite(path)).rejects.toThrow('newer Errand');
  expect(readFileSync(path).equals(before)).toBe(true);
});

it.runIf(postgresUrl)('refuses a PostgreSQL database of a newer program, without writing', async () => {
  const url = new URL(await emptyPostgres());
  await migrateFurther(await openPostgres(url.href));
  // Any write would now fail with another message.
  url.searchParams.set('options', '-c default_transaction_read_only=on');
  await expect(openPostgres(url.href)).rejects.toThrow('newer Errand');
});
